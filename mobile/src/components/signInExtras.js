/** Other ways in, shown under the Sign in button. */
export const SIGN_IN_EXTRAS = [];
