import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import { Kysely, PostgresDialect } from 'kysely';
import pg from 'pg';
import { LISTENER_NAME, postgresUpkeep } from './postgresUpkeep.js';

const CHANNEL = 'yard_changes';
const POOL_SIZE = 20;
const MAX_PREPARED = 400;
const NOTICES_PER_MESSAGE = 50;

const encode = (value) => (value !== null && typeof value === 'object' ? JSON.stringify(value) : value);

// Counts and change counters are 64-bit, and far below where a JavaScript number stops being exact.
const types = { getTypeParser: (oid) => (oid === pg.types.builtins.INT8 ? Number : pg.types.getTypeParser(oid)) };

/** A pool as Kysely wants it, whose clients prepare each statement once. */
function preparingPool(pool) {
  const names = new Map();
  const nameOf = (text, values) => {
    if (values.length && !names.has(text) && names.size < MAX_PREPARED) names.set(text, `s${names.size}`);
    return names.get(text);
  };
  return {
    end: () => pool.end(),
    async connect() {
      const client = await pool.connect();
      return {
        query: (text, values) => client.query({ name: nameOf(text, values), text, values: values.map(encode) }),
        release: () => client.release(),
      };
    },
  };
}

export function openPostgres(connectionString, log) {
  const options = {
    connectionString,
    types,
    connectionTimeoutMillis: 10_000,
    keepAlive: true,
    keepAliveInitialDelayMillis: 10_000,
  };
  const pool = new pg.Pool({ ...options, max: POOL_SIZE });
  const report = (error) => log.warn({ err: error }, 'database connection lost');
  pool.on('error', report);
  // A query in flight reports its own failure; an error with no listener would end the process.
  pool.on('connect', (client) => client.on('error', () => {}));
  const db = new Kysely({ dialect: new PostgresDialect({ pool: preparingPool(pool) }) });

  const sender = randomUUID();
  const untold = new Set();
  let telling = null;
  let listener = null;
  let closed = false;

  // Sent after the commit and in bunches: NOTIFY inside a write would make all companies commit one at a time.
  async function tell() {
    while (untold.size) {
      const companyIds = [...untold].slice(0, NOTICES_PER_MESSAGE);
      for (const id of companyIds) untold.delete(id);
      await pool.query('select pg_notify($1, $2)', [CHANNEL, JSON.stringify({ sender, companyIds })]).catch(report);
      await sleep(10);
    }
    telling = null;
  }

  /** `onChange(companyId)` hears of other processes' writes; `onChange(null)` means that any may have been missed. */
  async function listen(onChange) {
    const client = new pg.Client({ ...options, application_name: LISTENER_NAME });
    listener = client;
    client.on('error', report);
    client.on('notification', ({ payload }) => {
      const notice = JSON.parse(payload);
      if (notice.sender !== sender) notice.companyIds.forEach((id) => onChange(id));
    });
    client.once('end', async () => {
      await sleep(500, null, { ref: false });
      if (!closed) listen(onChange).catch(report);
    });
    await client.connect();
    await client.query(`listen ${CHANNEL}`);
    onChange(null);
  }

  return {
    ...postgresUpkeep,
    kind: 'postgres',
    db,
    // Text then sorts as it does in SQLite, whatever the server's locale.
    textType: 'text collate "C"',
    placeholder: (number) => `$${number}`,
    laneOf: (companyId) => companyId,
    listen,
    notify(companyId) {
      untold.add(companyId);
      telling ??= tell();
    },
    async close() {
      closed = true;
      await Promise.all([telling, listener?.end()]);
      await db.destroy();
    },
  };
}
