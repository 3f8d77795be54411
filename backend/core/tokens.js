import { timingSafeEqual } from 'node:crypto';
import { errors, jwtVerify, SignJWT } from 'jose';
import { LRUCache } from 'lru-cache';

export function createTokens(secrets, settings) {
  // Checking a signature costs more than most requests do.
  const verified = new LRUCache({ max: 10_000 });

  async function claimsOf(token) {
    try {
      const { payload } = await jwtVerify(token, secrets.accessTokenKey, { algorithms: ['HS256'] });
      verified.set(token, payload);
      return payload;
    } catch (error) {
      if (error instanceof errors.JOSEError) return null;
      throw error;
    }
  }

  /** Nothing of a refresh token is stored: it follows from its sign-in and how often that was refreshed. */
  function refreshToken({ id, generation }) {
    const name = `${id}.${generation}`;
    return `${name}.${secrets.digest('refresh token', name)}`;
  }

  return {
    refreshToken,

    accessToken: (session) =>
      new SignJWT({ sid: session.id })
        .setProtectedHeader({ alg: 'HS256' })
        .setSubject(session.accountId)
        .setExpirationTime(Math.floor(Date.now() / 1000) + settings.accessTokenSeconds)
        .sign(secrets.accessTokenKey),

    /** The sign-in that an access token belongs to, or null when it is false or has expired. */
    async sessionIdOf(token) {
      const claims = verified.get(token) ?? (await claimsOf(token));
      return claims && claims.exp * 1000 > Date.now() ? claims.sid : null;
    },

    /** `{id, generation}` of a true refresh token, or null. */
    readRefreshToken(token) {
      const [id, generation] = token.split('.');
      const session = { id, generation: Number(generation) };
      const [given, expected] = [token, refreshToken(session)].map((text) => Buffer.from(text));
      return given.length === expected.length && timingSafeEqual(given, expected) ? session : null;
    },
  };
}
