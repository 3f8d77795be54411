/** The web app is served by the API's own server. */
export const SERVER_URL = window.location.origin;
