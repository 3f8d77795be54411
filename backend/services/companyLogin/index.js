import { createHash, timingSafeEqual } from 'node:crypto';
import { MINUTE } from '../../../domain/calendar.js';
import { invalid } from '../../../domain/errors.js';
import { findProvider } from '../../crud/companyLogin.js';
import { readState, returnUrlFor, writeState } from '../providerReturn.js';
import { AddressRefused, createGuardedFetch } from './guardedFetch.js';
import { discoverProvider } from './identityProvider.js';

const VISIT_MS = 15 * MINUTE;

const sha256 = (text) => createHash('sha256').update(text).digest();

/** Nothing is stored between `start` and `finish`: the state is signed, so any process can finish a visit. */
export function createCompanyLogin({ db, secrets, settings, log }) {
  const allowLoopback = settings.ssoAllowLoopback;
  const network = { allowLoopback, guardedFetch: createGuardedFetch({ allowLoopback }) };

  const discover = ({ issuer, clientId, sealedSecret }) =>
    discoverProvider({ issuer, clientId, clientSecret: sealedSecret && secrets.open(sealedSecret) }, network);

  // Only the message is logged: the library's errors carry the provider's whole reply, tokens included.
  const failing = (message, field) => (error) => {
    log.warn({ reason: error.message, cause: error.cause?.message, code: error.error }, 'company login failed');
    const isRefused = field && error.cause instanceof AddressRefused;
    throw invalid(isRefused ? 'Use a public https address' : message, field);
  };

  function proofOf({ companyId, issuer, clientId }, { codeChallenge, accountId = null }, expiresAt) {
    const signed = JSON.stringify([companyId, issuer, clientId, codeChallenge, accountId, expiresAt]);
    return `${expiresAt}.${secrets.digest('company login', signed)}`;
  }
  const nonceOf = (proof) => secrets.digest('company login nonce', proof);

  return {
    /** What an Admin typed, as it is to be stored, once the provider has answered. */
    async check(companyId, { loginName, issuer, clientId, clientSecret }) {
      const saved = await findProvider(db, { companyId });
      // Nobody can read a saved secret, so it must not follow a changed address either.
      const kept = saved?.issuer === issuer && saved.clientId === clientId ? saved.sealedSecret : null;
      const provider = { loginName, issuer, clientId, sealedSecret: clientSecret ? secrets.seal(clientSecret) : kept };
      const problem = 'No OpenID Connect provider answers as this issuer. Use the exact https address that yours gives';
      const found = await discover(provider).catch(failing(problem, 'issuer'));
      return { ...provider, issuer: found.issuer };
    },

    /** With `accountId` the visit links that account; without, it signs in. */
    async start(provider, visit) {
      const proof = proofOf(provider, visit, Date.now() + VISIT_MS);
      const purpose = visit.accountId ? 'link' : 'signIn';
      const state = writeState({ device: visit.device, purpose, audience: provider.companyId, proof });
      const redirectUri = returnUrlFor(settings, provider.companyId);
      const authorizationUrl = await discover(provider)
        .then((found) =>
          found.authorizationUrl({ redirectUri, state, nonce: nonceOf(proof), codeChallenge: visit.codeChallenge }),
        )
        .catch(failing("Your company's login is not answering. Try again in a minute"));
      return { authorizationUrl, state };
    },

    /** Gives `{companyId, issuer, subject, email, name}`. */
    async finish({ state, ...answer }, accountId) {
      const { audience: companyId = '', proof } = readState(state);
      const provider = await findProvider(db, { companyId });
      const expiresAt = Number.parseInt(proof, 10);
      // The verifier is checked here too, because some providers ignore it.
      const visit = { codeChallenge: sha256(answer.codeVerifier).toString('base64url'), accountId };
      const isOurs = provider && timingSafeEqual(sha256(proof), sha256(proofOf(provider, visit, expiresAt)));
      if (!isOurs || expiresAt < Date.now()) throw invalid('This sign-in has expired. Try again');

      const redirectUri = returnUrlFor(settings, companyId);
      const person = await discover(provider)
        .then((found) => found.identify({ ...answer, redirectUri, nonce: nonceOf(proof) }))
        .catch(
          failing(
            "Your company's login did not confirm who you are. Try again, or ask your Admin to check its settings",
          ),
        );
      return { ...person, companyId, issuer: provider.issuer };
    },
  };
}
