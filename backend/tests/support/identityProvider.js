import { generateKeyPairSync, randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { createServer } from 'node:http';
import { text } from 'node:stream/consumers';
import Provider from 'oidc-provider';

const CLIENT = { clientId: 'transload-yard', clientSecret: 'provider-secret' };
const TEN_MINUTES = 600;

// The package's own development pages load a font from Google.
const LOGIN_PAGE = `<!doctype html><html lang="en"><title>Test provider</title>
<form method="post"><label>Login <input name="login"></label><button>Continue</button></form>`;

async function interact(provider, request, response) {
  if (request.method === 'GET') return response.setHeader('content-type', 'text/html').end(LOGIN_PAGE);
  const accountId = new URLSearchParams(await text(request)).get('login');
  const grant = new provider.Grant({ accountId, clientId: CLIENT.clientId });
  grant.addOIDCScope('openid email profile');
  const result = { login: { accountId }, consent: { grantId: await grant.save() } };
  return provider.interactionFinished(request, response, result);
}

/** A real OpenID Connect provider on loopback. `people` maps a login, which is also the subject, to its claims. */
export async function startIdentityProvider({ redirectUri }) {
  const server = createServer();
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const issuer = `http://127.0.0.1:${server.address().port}`;
  const people = new Map();

  const provider = new Provider(issuer, {
    clients: [{ client_id: CLIENT.clientId, client_secret: CLIENT.clientSecret, redirect_uris: [redirectUri] }],
    jwks: { keys: [generateKeyPairSync('rsa', { modulusLength: 2048 }).privateKey.export({ format: 'jwk' })] },
    cookies: { keys: [randomUUID()], long: { sameSite: 'lax' } },
    claims: { email: ['email', 'email_verified'], profile: ['name'] },
    features: { devInteractions: { enabled: false } },
    pkce: { required: () => true },
    ttl: Object.fromEntries(
      ['AccessToken', 'Grant', 'IdToken', 'Interaction', 'Session'].map((kind) => [kind, TEN_MINUTES]),
    ),
    findAccount: (_context, sub) => ({ accountId: sub, claims: () => ({ sub, ...people.get(sub) }) }),
    renderError: (context, error) => (context.body = JSON.stringify(error)),
  });
  const handle = provider.callback();
  server.on('request', (request, response) =>
    request.url.startsWith('/interaction/') ? interact(provider, request, response) : handle(request, response),
  );

  return {
    settings: { issuer, ...CLIENT },
    people,

    /** Does what a browser would, and gives the query with which the provider sends it back. */
    async logIn(authorizationUrl, login) {
      const cookies = new Map();
      let url = new URL(authorizationUrl);
      while (url.origin === issuer) {
        const response = await fetch(url, {
          redirect: 'manual',
          headers: { cookie: [...cookies.values()].join('; ') },
          ...(url.pathname.startsWith('/interaction/') && { method: 'POST', body: new URLSearchParams({ login }) }),
        });
        if (!response.headers.has('location')) throw new Error(await response.text());
        for (const cookie of response.headers.getSetCookie()) cookies.set(cookie.split('=')[0], cookie.split(';')[0]);
        url = new URL(response.headers.get('location'), url);
      }
      return Object.fromEntries(url.searchParams);
    },

    async close() {
      server.closeAllConnections();
      await once(server.close(), 'close');
    },
  };
}
