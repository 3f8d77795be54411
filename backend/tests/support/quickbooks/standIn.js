import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { createServer } from 'node:http';
import { text } from 'node:stream/consumers';
import { creators, newCompany, runQuery } from './company.js';
import { FAULT_SHAPES } from './faults.js';
import { answerConsent, CLIENT, consentPage, issueTokens, mayEnter, revoke } from './grants.js';

// Too large for a JavaScript number, as real ones can be.
const FIRST_REALM = '9341452890123456789';

function answerApi(state, request) {
  const [, realmId, resource] = /^\/v3\/company\/(\d+)\/(\w+)/.exec(request.path) ?? [];
  if (!mayEnter(state, realmId, request)) return FAULT_SHAPES.lowerCase;
  const company = state.companies[realmId];

  if (resource === 'query') return runQuery(company, request.query.get('query'));
  if (resource === 'companyinfo')
    return { json: { CompanyInfo: { CompanyName: company.name, Country: company.country } } };
  if (resource === 'preferences') {
    const CurrencyPrefs = { HomeCurrency: { value: company.currency }, MultiCurrencyEnabled: false };
    return { json: { Preferences: { CurrencyPrefs, SalesFormsPrefs: { CustomTxnNumbers: company.customNumbers } } } };
  }
  // Refusals are replayed too, which is the worse of the two things that QuickBooks might do.
  const requestId = request.query.get('requestid') ?? randomUUID();
  return (company.repliesByRequestId[requestId] ??= creators[resource](company, JSON.parse(request.body)));
}

function answer(state, request) {
  const routes = {
    '/connect/oauth2': () => consentPage(request),
    '/connect/oauth2/allow': () => answerConsent(state, request, true),
    '/connect/oauth2/deny': () => answerConsent(state, request, false),
    '/oauth2/v1/tokens/bearer': () => issueTokens(state, request),
    '/v2/oauth2/tokens/revoke': () => revoke(state, request),
  };
  return routes[request.path]?.() ?? answerApi(state, request);
}

/**
 * A loopback server that behaves as QuickBooks Online is documented and reported to. It shows that the adapter agrees
 * with those descriptions, not that it agrees with Intuit.
 */
export async function startQuickBooksStandIn() {
  const state = { realmId: FIRST_REALM, companies: { [FIRST_REALM]: newCompany() }, grants: [] };
  const requests = [];
  const mishaps = [];

  const server = createServer(async (incoming, outgoing) => {
    const { pathname: path, searchParams: query } = new URL(incoming.url, 'http://stand-in');
    const request = { path, query, headers: incoming.headers, body: await text(incoming) };
    requests.push(request);
    const due = mishaps.findIndex((mishap) => path.endsWith(`/${mishap.resource}`));
    const mishap = due < 0 ? {} : mishaps.splice(due, 1)[0];

    const reply = mishap.reply ?? answer(state, request);
    await mishap.holdReply?.();
    if (mishap.dropReply) return outgoing.destroy();
    const sent = mishap.replaceReply ?? reply;
    outgoing.writeHead(sent.status ?? 200, {
      'content-type': sent.type ?? 'application/json',
      intuit_tid: randomUUID(),
      ...(sent.location && { location: sent.location }),
    });
    outgoing.end(sent.text ?? JSON.stringify({ ...sent.json, time: new Date().toISOString() }));
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const url = `http://127.0.0.1:${server.address().port}`;

  return {
    url,
    /** The server settings that point at this stand-in. */
    env: {
      QUICKBOOKS_CLIENT_ID: CLIENT.clientId,
      QUICKBOOKS_CLIENT_SECRET: CLIENT.clientSecret,
      QUICKBOOKS_STAND_IN_URL: url,
    },
    grants: state.grants,

    /** The company that the next consent connects. */
    get company() {
      return state.companies[state.realmId];
    },

    /** Makes later consents connect a new company, or with `realmId` an earlier one. */
    useCompany({
      realmId = String(BigInt(FIRST_REALM) + BigInt(Object.keys(state.companies).length)),
      ...fields
    } = {}) {
      state.realmId = realmId;
      return (state.companies[realmId] ??= newCompany({ realmId, ...fields }));
    },

    /**
     * Upsets the next call to a resource (`invoice`, `query`, `bearer` and so on). `reply` answers without doing the
     * work. The others do the work first: `replaceReply` answers something else, `dropReply` cuts the connection, and
     * `holdReply` is a function whose promise is awaited before answering.
     */
    next: (resource, mishap) => mishaps.push({ resource, ...mishap }),

    callsTo: (resource) => requests.filter((request) => request.path.endsWith(`/${resource}`)),

    expireAccessTokens: () => state.grants.forEach((grant) => (grant.accessToken = randomUUID())),

    /** What pressing Allow sends back: `code`, `state` and `realmId`. */
    async allow(authorizationUrl) {
      const response = await fetch(`${url}/connect/oauth2/allow${new URL(authorizationUrl).search}`, {
        redirect: 'manual',
      });
      return Object.fromEntries(new URL(response.headers.get('location')).searchParams);
    },

    async close() {
      server.closeAllConnections();
      await once(server.close(), 'close');
    },
  };
}
