import * as openid from 'openid-client';

const TIMEOUT_SECONDS = 6;

function clientAuthentication(clientSecret) {
  if (!clientSecret) return openid.None();
  return (server, ...request) => {
    // Basic is the standard's default, and the one that providers register new clients with.
    const takesBasic = server.token_endpoint_auth_methods_supported?.includes('client_secret_basic') ?? true;
    return (takesBasic ? openid.ClientSecretBasic : openid.ClientSecretPost)(clientSecret)(server, ...request);
  };
}

/** Reads a company's OpenID Connect provider. Everything that it fetches goes through `guardedFetch`. */
export async function discoverProvider({ issuer, clientId, clientSecret }, { guardedFetch, allowLoopback }) {
  const configuration = await openid.discovery(new URL(issuer), clientId, {}, clientAuthentication(clientSecret), {
    [openid.customFetch]: guardedFetch,
    timeout: TIMEOUT_SECONDS,
    execute: [openid.enableNonRepudiationChecks, ...(allowLoopback ? [openid.allowInsecureRequests] : [])],
  });
  const published = configuration.serverMetadata();
  // The library lets Microsoft's any-tenant address through, where a stranger's tenant could claim an invitation.
  if (new URL(published.issuer).href !== new URL(issuer).href) throw new Error('The provider names another issuer');

  return {
    issuer: published.issuer,

    authorizationUrl({ redirectUri, state, nonce, codeChallenge }) {
      const url = openid.buildAuthorizationUrl(configuration, {
        redirect_uri: redirectUri,
        scope: 'openid email profile',
        code_challenge: codeChallenge,
        code_challenge_method: 'S256',
        // A shared yard tablet must not sign the next person in as the last one.
        prompt: 'login',
        state,
        nonce,
      });
      return url.href;
    },

    async identify({ redirectUri, code, iss, codeVerifier, nonce }) {
      const callback = new URL(`${redirectUri}?${new URLSearchParams({ code, ...(iss && { iss }) })}`);
      const tokens = await openid.authorizationCodeGrant(configuration, callback, {
        pkceCodeVerifier: codeVerifier,
        expectedNonce: nonce,
      });
      const claims = tokens.claims();
      const needsUserInfo = !claims.email && published.userinfo_endpoint;
      const profile = needsUserInfo
        ? await openid.fetchUserInfo(configuration, tokens.access_token, claims.sub)
        : claims;
      // Microsoft Entra never sends email_verified, so only an explicit "no" counts against the address.
      const hasEmail = typeof profile.email === 'string' && String(profile.email_verified) !== 'false';
      return {
        subject: claims.sub,
        email: hasEmail ? profile.email.toLowerCase() : null,
        name: typeof profile.name === 'string' ? profile.name : null,
      };
    },
  };
}
