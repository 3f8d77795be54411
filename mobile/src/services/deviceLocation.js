import { requestFix } from './locationFix';

const FRESH_MS = 120_000;
const REFRESH_MS = 20_000;

let fix = null;
let askedAt = 0;

/** The last fresh `{lat, lng}`, or nothing. It never waits: it asks for a new fix for the next action. */
export function currentPlace() {
  if (Date.now() - askedAt > REFRESH_MS) {
    askedAt = Date.now();
    requestFix().then(
      (position) => (fix = position),
      () => (fix = null),
    );
  }
  const isFresh = fix && Date.now() - fix.timestamp < FRESH_MS;
  return isFresh ? { lat: fix.coords.latitude, lng: fix.coords.longitude } : {};
}
