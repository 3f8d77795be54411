import { quickBooksBooks } from './books.js';
import { quickBooksClient } from './client.js';
import { REQUEST_TIMEOUT_MS } from './http.js';
import { quickBooksOAuth } from './oauth.js';

function endpointsFor({ environment, standInUrl }) {
  const apiHost = environment === 'sandbox' ? 'sandbox-quickbooks.api.intuit.com' : 'quickbooks.api.intuit.com';
  return {
    authorize: `${standInUrl ?? 'https://appcenter.intuit.com'}/connect/oauth2`,
    token: `${standInUrl ?? 'https://oauth.platform.intuit.com'}/oauth2/v1/tokens/bearer`,
    revoke: `${standInUrl ?? 'https://developer.api.intuit.com'}/v2/oauth2/tokens/revoke`,
    api: standInUrl ?? `https://${apiHost}`,
  };
}

/** The adapter for QuickBooks Online. docs/connections.md describes the interface that it fills. */
export function quickBooksOnline({ clientId, clientSecret, environment, standInUrl, timeoutMs = REQUEST_TIMEOUT_MS }) {
  const endpoints = endpointsFor({ environment, standInUrl });
  return {
    isStandIn: Boolean(standInUrl),
    ...quickBooksOAuth({ clientId, clientSecret, endpoints, timeoutMs }),
    openBooks: ({ booksId: realmId, accessToken }) =>
      quickBooksBooks(quickBooksClient({ apiUrl: endpoints.api, realmId, accessToken, timeoutMs }), realmId),
  };
}
