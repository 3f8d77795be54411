// Plain Playwright helpers, which the benchmarks use too.
export const SCREENS = {
  phone: { viewport: { width: 390, height: 844 }, hasTouch: true },
  tablet: { viewport: { width: 820, height: 1180 }, hasTouch: true },
  desk: { viewport: { width: 1440, height: 900 } },
};

/** Signs in as the web app does, which leaves the refresh cookie from which the app restores its session. */
export async function signInContext(context, serverUrl, { email, password }) {
  const reply = await context.request.post(`${serverUrl}/auth/sign-in`, {
    headers: { 'x-client': 'web' },
    data: { email, password },
  });
  if (!reply.ok()) throw new Error(`Could not sign in as ${email}: ${await reply.text()}`);
}

/** Waits until the service worker holds the app, after which the page reloads without a network. */
export const waitUntilInstalled = (page) =>
  page.waitForFunction(async () => (await navigator.serviceWorker.ready).active.state === 'activated');
