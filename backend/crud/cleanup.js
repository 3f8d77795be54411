import { setImmediate as nextTurn } from 'node:timers/promises';
import { DAY, toInstant } from '../../domain/calendar.js';

export const KEY_DAYS = 90;

// Tables whose rows mean nothing after their `expiresAt`.
const EXPIRING = ['sessions', 'attempts', 'invitations', 'oneTimeTokens'];
const WRITES_A_STEP = 500;

/** Drops the stored replies of old writes and keeps the writes, which are the history. Gives how far it got. */
async function forgetKeys(db, companyId, after, before) {
  const later = (query, seq) => query.where('companyId', '=', companyId).where('seq', '>', seq);
  for (let seq = after; ; await nextTurn()) {
    const next = later(db.selectFrom('writes').select(['seq', 'recordedAt']), seq);
    const writes = await next.orderBy('seq').limit(WRITES_A_STEP).execute();
    const firstRecent = writes.findIndex(({ recordedAt }) => recordedAt >= before);
    const last = (firstRecent < 0 ? writes : writes.slice(0, firstRecent)).at(-1);
    if (!last) return seq;
    const forget = later(db.updateTable('writes').set({ fingerprint: null, reply: null }), seq);
    await forget.where('seq', '<=', last.seq).where('reply', 'is not', null).execute();
    seq = last.seq;
  }
}

/** Gives `cleanUp(now)`, which removes expired tokens and idempotency keys. Several processes may run it at once. */
export function createCleanup(db) {
  const forgottenUpTo = new Map();
  return async (now) => {
    for (const table of EXPIRING) await db.deleteFrom(table).where('expiresAt', '<', toInstant(now)).execute();
    for (const { companyId } of await db.selectFrom('counters').select('companyId').execute()) {
      const after = forgottenUpTo.get(companyId) ?? 0;
      forgottenUpTo.set(companyId, await forgetKeys(db, companyId, after, toInstant(now - KEY_DAYS * DAY)));
    }
  };
}
