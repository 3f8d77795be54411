import { randomUUID } from 'node:crypto';
import { EventEmitter } from 'node:events';
import { actionIdOf } from '../../../domain/actions/define.js';
import { forbidden, invalid, RuleError, unauthenticated } from '../../../domain/errors.js';
import { can } from '../../../domain/permissions.js';
import { createLanes } from './lanes.js';
import { createMemory } from './memory.js';
import { createRows, netChanges } from './rows.js';
import { Transaction } from './Transaction.js';

// Both statements lock the counter's row, which lines up a company's work on either database and across processes.
const BUMP = `insert into counters ("companyId", seq, epoch) values (?, 1, ?)
  on conflict ("companyId") do update set seq = counters.seq + 1 returning seq, epoch`;
const READ_COUNTER = 'select seq, epoch from counters where "companyId" = ?';
const FIND_WRITE = 'select seq, fingerprint, reply from writes where "companyId" = ? and "actionId" = ?';

/** Thrown to take back the counter's bump when a key is known. */
class Replay {
  constructor(write) {
    this.write = write;
  }
}

function changesOf({ journal, set }) {
  const [ids, rows, removed] = [{}, {}, {}];
  for (const [table, changes] of netChanges(journal, set)) {
    ids[table] = changes.map(({ id }) => id);
    rows[table] = changes.filter(({ after }) => after).map(({ after }) => after);
    if (rows[table].length < changes.length) removed[table] = changes.filter(({ after }) => !after).map(({ id }) => id);
  }
  return { ids, rows, removed };
}

/** The one way in for every write to a company's records. It emits "change" with (companyId, changes) after each. */
export function createLedger(database, secrets, log) {
  const rows = createRows(database);
  const memory = createMemory(rows);
  const enqueue = createLanes(database.db);
  const events = new EventEmitter();
  const readCounter = database.kind === 'postgres' ? `${READ_COUNTER} for share` : READ_COUNTER;

  const inLane = (companyId, run) =>
    enqueue(database.laneOf(companyId), { run, onLost: () => memory.forget(companyId) });

  /** Lends the company's rows as of `before` to `use`, and keeps them as of `after` unless it fails. */
  async function withTransaction(db, { companyId, actionId, before, after }, use) {
    const set = await memory.at(db, companyId, before);
    const tx = new Transaction({ db, rows, set, companyId, actionId, ...after });
    let counter = before;
    try {
      const result = await use(tx);
      counter = after;
      return result;
    } catch (error) {
      tx.records.rollBack();
      throw error;
    } finally {
      tx.records.tidy();
      memory.keep(companyId, set, counter);
    }
  }

  async function runWrite(db, request, work) {
    const { companyId, userId, permission, key, name, fingerprint, secretReply } = request;
    const actionId = key ? actionIdOf(userId, key) : randomUUID();
    const [after] = await rows.query(db, BUMP, [companyId, randomUUID()]);
    const before = { seq: after.seq - 1, epoch: after.epoch };

    return withTransaction(db, { companyId, actionId, before, after }, async (tx) => {
      tx.user = tx.records.set.get('users', userId) ?? null;
      // Read again under the lock, so that a change of role holds from the very next write.
      if (permission && !tx.user?.active) throw unauthenticated();
      if (permission && !can(tx.user.role, permission)) throw forbidden();
      const [known] = key ? await rows.query(db, FIND_WRITE, [companyId, actionId]) : [];
      if (known) throw new Replay(known);

      const value = await work(tx);
      const refused = value instanceof RuleError;
      const body = refused ? null : JSON.stringify(value ?? {});
      const keeps = key && !refused;
      const { ids, ...changed } = changesOf(tx.records);
      await rows.insert(db, 'writes', [
        {
          companyId,
          seq: after.seq,
          actionId: refused ? randomUUID() : actionId,
          name,
          userId: userId ?? null,
          recordedAt: tx.now,
          changed: ids,
          fingerprint: keeps ? fingerprint : null,
          reply: keeps ? (secretReply ? secrets.seal(body) : body) : null,
        },
      ]);
      const changes = { from: before.seq, ...after, ...changed, actionIds: refused ? [] : [actionId] };
      return { value, body, changes, callbacks: tx.callbacks };
    });
  }

  function replay({ seq, fingerprint, reply }, request) {
    if (reply === null) throw invalid('That was already done, too long ago to repeat its reply');
    if (fingerprint !== request.fingerprint) throw invalid('That Idempotency-Key was used for another request');
    const body = request.secretReply ? secrets.open(reply) : reply;
    return { value: JSON.parse(body), body, seq, replayed: true };
  }

  return Object.assign(events, {
    rows,

    /**
     * Runs `work(tx)` as one write, and gives `{value, body, seq, replayed}` once it is on disk.
     * `request` has `companyId` and `name`, and may have `userId`, `permission`, `key` with `fingerprint`, and
     * `secretReply`. Work that returns a RuleError, in place of throwing it, is committed and then refused.
     */
    async write(request, work) {
      let result;
      try {
        result = await inLane(request.companyId, (db) => runWrite(db, request, work));
      } catch (thrown) {
        if (thrown instanceof Replay) return replay(thrown.write, request);
        throw thrown;
      }
      const { value, body, changes, callbacks } = result;
      events.emit('change', request.companyId, changes);
      database.notify(request.companyId);
      for (const callback of callbacks) {
        Promise.resolve()
          .then(callback)
          .catch((error) => log.error({ err: error }, 'work after a commit failed'));
      }
      if (value instanceof RuleError) throw value;
      return { value, body, seq: changes.seq, replayed: false };
    },

    /** Runs `read(tx)` on the company's records as they stand. It holds up the company's writes, so keep it short. */
    read: (companyId, read) =>
      inLane(companyId, async (db) => {
        const [counter] = await rows.query(db, readCounter, [companyId]);
        return withTransaction(db, { companyId, before: counter, after: counter }, read);
      }),

    /** `{seq, epoch}`: where the company's records stand. */
    counter: async (companyId, db = database.db) => (await rows.query(db, READ_COUNTER, [companyId]))[0],
  });
}
