export const DEVICE = 'web';

const KEY = 'provider-visit';

// The tab itself goes to the provider and comes back with the answer in its address. A pop-up would be blocked for
// opening after a network call, and cut off from this page by providers that isolate their window.
export async function openProvider(request, url) {
  sessionStorage.setItem(KEY, JSON.stringify({ state: request.state, codeVerifier: request.codeVerifier }));
  window.location.assign(url);
  return null;
}

export function takeVisit() {
  const taken = JSON.parse(sessionStorage.getItem(KEY));
  sessionStorage.removeItem(KEY);
  return taken;
}
