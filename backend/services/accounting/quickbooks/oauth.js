import { AccountingError } from '../accountingError.js';
import { exchange } from './http.js';

const SCOPE = 'com.intuit.quickbooks.accounting';

// Intuit's intuit-oauth package is not used: its token calls have no timeout and are retried, and a code or a
// refresh token that is sent twice can cost the whole grant.
export function quickBooksOAuth({ clientId, clientSecret, endpoints, timeoutMs }) {
  const authorization = `Basic ${Buffer.from(`${clientId}:${clientSecret}`).toString('base64')}`;

  async function requestTokens(parameters) {
    const { status, json, traceId } = await exchange(endpoints.token, {
      headers: { authorization },
      body: new URLSearchParams(parameters),
      timeoutMs,
    });
    if (status === 200 && json?.access_token && json.refresh_token) {
      return { accessToken: json.access_token, refreshToken: json.refresh_token, lifetimeSeconds: json.expires_in };
    }
    const details = { code: json?.error, traceId };
    if (json?.error === 'invalid_grant') {
      throw new AccountingError('reconnect', 'QuickBooks no longer accepts this connection.', details);
    }
    if (json?.error === 'invalid_client') {
      throw new AccountingError('refused', "QuickBooks does not accept this server's client id and secret.", details);
    }
    throw new AccountingError('unknown', 'QuickBooks could not sign us in. Try again in a few minutes.', details);
  }

  return {
    authorizationUrl({ state, redirectUri }) {
      const query = { client_id: clientId, response_type: 'code', scope: SCOPE, redirect_uri: redirectUri, state };
      return `${endpoints.authorize}?${new URLSearchParams(query)}`;
    },

    exchangeCode: ({ code, redirectUri }) =>
      requestTokens({ grant_type: 'authorization_code', code, redirect_uri: redirectUri }),

    refresh: (refreshToken) => requestTokens({ grant_type: 'refresh_token', refresh_token: refreshToken }),

    async revoke(token) {
      const { status, traceId } = await exchange(endpoints.revoke, {
        headers: { authorization, 'content-type': 'application/json' },
        body: JSON.stringify({ token }),
        timeoutMs,
      });
      if (status !== 200) throw new AccountingError('refused', 'QuickBooks did not end the connection.', { traceId });
    },
  };
}
