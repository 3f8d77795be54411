import { OtherWaysIn } from './connections/OtherWaysIn';

/** Other ways in, shown under the Sign in button. */
export const SIGN_IN_EXTRAS = [OtherWaysIn];
