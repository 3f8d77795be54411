import { errorIn, unclearReply } from './faults.js';
import { exchange } from './http.js';

const MINOR_VERSION = '75';
const PAGE_SIZE = 1000;

export const quoted = (text) => `'${text.replace(/[\\']/g, '\\$&')}'`;

/** The REST API of one QuickBooks company. `accessToken(rejected)` gives a token other than the rejected one. */
export function quickBooksClient({ apiUrl, realmId, accessToken, timeoutMs }) {
  async function call(path, { query, body } = {}) {
    const parameters = new URLSearchParams({ ...query, minorversion: MINOR_VERSION });
    const send = (token) =>
      exchange(`${apiUrl}/v3/company/${encodeURIComponent(realmId)}/${path}?${parameters}`, {
        method: body ? 'POST' : 'GET',
        headers: { authorization: `Bearer ${token}`, ...(body && { 'content-type': 'application/json' }) },
        body,
        timeoutMs,
      });

    const token = await accessToken();
    let reply = await send(token);
    if (reply.status === 401) reply = await send(await accessToken(token));
    const error = errorIn(reply);
    if (error) throw error;
    return reply;
  }

  async function unwrapped(key, path, options) {
    const { json, traceId } = await call(path, options);
    if (!json[key]) throw unclearReply({ traceId });
    return json[key];
  }

  return {
    read: unwrapped,

    async query(entity, condition) {
      const rows = [];
      let page;
      do {
        const query = `SELECT * FROM ${entity} WHERE ${condition} STARTPOSITION ${rows.length + 1} MAXRESULTS ${PAGE_SIZE}`;
        page = (await unwrapped('QueryResponse', 'query', { query: { query } }))[entity] ?? [];
        rows.push(...page);
      } while (page.length === PAGE_SIZE);
      return rows;
    },

    async create(entity, body, requestId) {
      const record = await unwrapped(entity, entity.toLowerCase(), { body, query: { requestid: requestId } });
      if (!record.Id) throw unclearReply();
      return record;
    },
  };
}
