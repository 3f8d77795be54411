import { PHONE_RETURN_URL, VISIT_PATHS } from '../../domain/connections.js';
import { invalid } from '../../domain/errors.js';

// An OAuth state here is "place.audience.proof": where the answer goes on to, and the one provider that may give it.

export const ACCOUNTING = 'accounting';

export const returnUrlFor = ({ publicUrl }, audience) => `${publicUrl}/auth/return/${audience}`;

export const writeState = ({ device, purpose, audience, proof }) =>
  [device === 'phone' ? device : purpose, audience, proof].join('.');

export function readState(state) {
  const [place, audience, ...proof] = state.split('.');
  return { place, audience, proof: proof.join('.') };
}

/**
 * Where a provider's answer goes on to. Each provider has its own return address: otherwise one company's could pass
 * the user along to another's, and be handed the code that comes back.
 */
export function onwardUrl({ publicUrl }, audience, answer) {
  const { place, audience: expected } = readState(answer.state);
  const query = new URLSearchParams(Object.entries(answer).filter(([, value]) => value));
  if (audience === expected && place === 'phone') return `${PHONE_RETURN_URL}?${query}`;
  if (audience === expected && Object.hasOwn(VISIT_PATHS, place))
    return `${publicUrl}/app/${VISIT_PATHS[place]}?${query}`;
  throw invalid('This sign-in was not started here. Go back to the app and try again');
}
