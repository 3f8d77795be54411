import { z } from 'zod';
import { forbidden, invalid } from '../../domain/errors.js';
import { can, PERMISSIONS } from '../../domain/permissions.js';
import { id } from '../../domain/shapes.js';
import { TABLES } from '../../domain/tables/index.js';
import { pageOf } from '../core/paging.js';
import { matching, needRow, rowsOf } from '../crud/records.js';
import { authenticate } from '../crud/sessions.js';
import { errorShape, pageQuery, pageShape, recordShape } from '../schemas/common.js';

// Besides the permission table: routes that need no sign-in, and routes that need one but no company.
const ANYONE = 'anyone';
const SIGNED_IN = 'signedIn';
const MAX_KEY_LENGTH = 200;

/** A route that names no permission stops the server from starting. */
export function requirePermission({ method, url, config }) {
  if (![ANYONE, SIGNED_IN, ...Object.keys(PERMISSIONS)].includes(config?.permission)) {
    throw new Error(`${method} ${url} names no known permission`);
  }
}

function pathShape(path) {
  const names = [...path.matchAll(/:(\w+)/g)].map(([, name]) => name);
  return names.length ? z.object(Object.fromEntries(names.map((name) => [name, id]))) : undefined;
}

function idempotencyKey(request) {
  const key = request.headers['idempotency-key'];
  if (key?.length > MAX_KEY_LENGTH) throw invalid(`An Idempotency-Key has at most ${MAX_KEY_LENGTH} characters`);
  return key || undefined;
}

/** How the files of this folder declare routes. See "Routes" in docs/architecture.md. */
export function createToolkit(app, tag) {
  const guard = (permission) => async (request) => {
    const [, token] = /^Bearer (.+)$/i.exec(request.headers.authorization ?? '') ?? [];
    request.caller = await authenticate(app, token);
    if (permission !== SIGNED_IN && !can(request.caller.role, permission)) throw forbidden();
  };

  /**
   * Any route. `handler(request, reply)` finds `request.caller`, and its validated params, query and body.
   * An upload gives `form`, the shape of the fields before its `file`, in place of `body`.
   */
  function route(method, path, { permission, summary, query, body, form, reply, status = 200, options }, handler) {
    const parts = { params: pathShape(path), querystring: query && z.object(query), body };
    const schema = {
      summary,
      tags: [tag],
      security: permission === ANYONE ? [] : [{ bearer: [] }],
      response: { [status]: reply ?? z.unknown(), default: errorShape },
      ...Object.fromEntries(Object.entries(parts).filter(([, shape]) => shape)),
      ...options?.schema,
    };
    app.routeTable.push({ method, path, permission, form, ...parts });
    app.route({
      ...options,
      method,
      url: path,
      schema,
      config: { ...options?.config, permission, form },
      onRequest: permission === ANYONE ? [] : [guard(permission)],
      handler: (request, response) => handler(request, response.code(status)),
    });
  }

  /** A GET for every role. `handler({db, companyId, ...}, input)` gets the query and the path's ids as `input`. */
  const read = (path, description, handler) =>
    route('GET', path, { permission: 'read', ...description }, (request, reply) => {
      const { caller, query, params } = request;
      return handler({ db: app.db, companyId: caller.companyId, caller, request, reply }, { ...query, ...params });
    });

  /** A GET whose `handler(tx, input)` works on the company's records, as a write does. */
  const view = (path, description, handler) =>
    read(path, description, ({ companyId }, input) => app.ledger.read(companyId, (tx) => handler(tx, input)));

  /**
   * A write through the ledger. `work(tx, input, prepared)` holds the company's lock, so slow things go in
   * `prepare(request, input)` before it, which for an upload gives a `fingerprint` of its content, and outside calls in
   * `after({value, replayed}, request)`, whose result is then the reply.
   */
  function write(method, path, { prepare, after, secretReply, companyOf, ...description }, work) {
    const name = `${method} ${path}`;
    const permission = description.permission === SIGNED_IN ? undefined : description.permission;
    route(method, path, description, async (request, reply) => {
      const { caller } = request;
      const input = {
        ...(description.query && request.query),
        ...(description.body && request.body),
        ...request.params,
      };
      const key = idempotencyKey(request);
      const prepared = await prepare?.(request, input);
      const fingerprint = key && app.secrets.digest(name, JSON.stringify([input, prepared?.fingerprint]));
      const companyId = caller.companyId ?? companyOf(caller);
      const userId = caller.userId ?? caller.accountId;
      const entry = { companyId, userId, permission, name, key, fingerprint, secretReply };
      const result = await app.ledger.write(entry, (tx) => work(tx, input, prepared, caller));
      reply.header('x-change', result.seq).type('application/json; charset=utf-8');
      return after ? after(result, request) : result.body;
    });
  }

  /** The route of a domain action. Give `work` where the server does more than the device can. */
  function action(definition, { work = (tx, input) => tx.perform(definition, input), ...description } = {}) {
    const { method, path, permission, summary, status, shape, returns } = definition;
    const reply = returns in TABLES ? recordShape(returns) : undefined;
    const body = method === 'DELETE' ? undefined : shape;
    write(method, path, { permission, summary, status, body, reply, ...description }, work);
  }

  /** GET /things and GET /things/:id for a plain table. Each of `filters` is a column and a query parameter. */
  function records(table, { path = `/${table}`, filters = {}, ...order }) {
    const { noun } = TABLES[table];
    const record = recordShape(table);
    read(
      path,
      { summary: `List ${noun} records`, query: { ...filters, ...pageQuery }, reply: pageShape(record) },
      ({ db, companyId }, { cursor, limit, ...values }) =>
        pageOf(matching(rowsOf(db, companyId, table), values), order, { cursor, limit }),
    );
    read(`${path}/:id`, { summary: `One ${noun}`, reply: record }, ({ db, companyId }, input) =>
      needRow(db, companyId, table, input.id),
    );
  }

  return { route, read, view, write, action, records };
}
