export const DEVICE = 'phone';

let visit = null;

/** Shows the provider's page in the system's sign-in browser. Gives its answer, or null if the user closed it. */
export async function openProvider(request, url) {
  visit = { state: request.state, codeVerifier: request.codeVerifier };
  const { params } = await request.promptAsync({}, { url });
  return params ?? null;
}

/** The visit that this device began, once. */
export function takeVisit() {
  const taken = visit;
  visit = null;
  return taken;
}
