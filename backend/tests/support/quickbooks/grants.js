import { randomUUID } from 'node:crypto';

export const CLIENT = { clientId: 'stand-in-client', clientSecret: 'stand-in-secret' };

const BASIC = `Basic ${Buffer.from(`${CLIENT.clientId}:${CLIENT.clientSecret}`).toString('base64')}`;
const DEAD_GRANT = { status: 400, json: { error: 'invalid_grant' } };
const WRONG_CLIENT = { status: 401, json: { error: 'invalid_client' } };

export function consentPage({ query }) {
  if (query.get('client_id') !== CLIENT.clientId || query.get('scope') !== 'com.intuit.quickbooks.accounting') {
    return { status: 400, type: 'text/plain', text: 'Unknown client or scope' };
  }
  const link = (answer) => `/connect/oauth2/${answer}?${String(query).replaceAll('&', '&amp;')}`;
  return {
    type: 'text/html; charset=utf-8',
    text: `<!doctype html><html lang="en"><meta name="viewport" content="width=device-width">
<title>QuickBooks stand-in</title><body style="font: 18px/1.5 system-ui; margin: 2em">
<h1>QuickBooks stand-in</h1><p>This page runs on the same computer as the yard. Nothing is sent to Intuit.</p>
<p><a href="${link('allow')}">Allow</a> &nbsp; <a href="${link('deny')}">Deny</a></p>`,
  };
}

export function answerConsent(state, { query }, isAllowed) {
  const [code, redirectUri] = [randomUUID(), query.get('redirect_uri')];
  if (isAllowed) state.grants.push({ code, redirectUri, realmId: state.realmId });
  const answer = isAllowed ? { code, realmId: state.realmId } : { error: 'access_denied' };
  return { status: 302, location: `${redirectUri}?${new URLSearchParams({ ...answer, state: query.get('state') })}` };
}

/** Takes the harshest reading: every refresh rotates, the old value dies at once, and a reused code ends its grant. */
export function issueTokens(state, { headers, body }) {
  if (headers.authorization !== BASIC) return WRONG_CLIENT;
  const form = new URLSearchParams(body);
  const isRefresh = form.get('grant_type') === 'refresh_token';
  const grant = state.grants.find((each) =>
    isRefresh
      ? each.refreshToken === form.get('refresh_token')
      : each.code === form.get('code') && each.redirectUri === form.get('redirect_uri'),
  );
  if (grant?.refreshToken && !isRefresh) grant.isRevoked = true;
  if (!grant || grant.isRevoked) return DEAD_GRANT;

  Object.assign(grant, { accessToken: `access-${randomUUID()}`, refreshToken: `refresh-${randomUUID()}` });
  return {
    json: {
      access_token: grant.accessToken,
      refresh_token: grant.refreshToken,
      token_type: 'bearer',
      expires_in: 3600,
      x_refresh_token_expires_in: 8726400,
    },
  };
}

export function revoke(state, { headers, body }) {
  if (headers.authorization !== BASIC) return WRONG_CLIENT;
  const { token } = JSON.parse(body);
  const grant = state.grants.find((each) => [each.accessToken, each.refreshToken].includes(token));
  if (!grant) return DEAD_GRANT;
  grant.isRevoked = true;
  return { type: 'text/plain', text: '' };
}

export const mayEnter = (state, realmId, { headers }) =>
  state.grants.some(
    (grant) => !grant.isRevoked && grant.realmId === realmId && headers.authorization === `Bearer ${grant.accessToken}`,
  );
