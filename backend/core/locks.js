import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import { toInstant } from '../../domain/calendar.js';

// A dead process's lock must outlast the last request that it sent, on which QuickBooks may work for 120 s.
const LEASE_MS = 150_000;
const RENEW_MS = 15_000;
const LONGEST_PAUSE_MS = 1000;

const expiry = () => toInstant(Date.now() + LEASE_MS);

/** Runs `work` alone across all processes. It is for outside calls, during which no transaction may stay open. */
export async function withLock({ db, log }, name, work) {
  const holder = randomUUID();
  const take = () =>
    db
      .insertInto('locks')
      .values({ name, holder, expiresAt: expiry() })
      .onConflict((conflict) =>
        conflict
          .column('name')
          .doUpdateSet({ holder, expiresAt: expiry() })
          .where('locks.expiresAt', '<', toInstant(Date.now())),
      )
      .returning('holder')
      .executeTakeFirst();
  const ours = (query) => query.where('name', '=', name).where('holder', '=', holder).execute();

  for (let pause = 20; !(await take()); pause = Math.min(pause * 2, LONGEST_PAUSE_MS)) await sleep(pause);
  const renew = () =>
    ours(db.updateTable('locks').set({ expiresAt: expiry() })).catch((err) => log.warn({ err }, 'lock not renewed'));
  const renewing = setInterval(renew, RENEW_MS).unref();
  try {
    return await work();
  } finally {
    clearInterval(renewing);
    await ours(db.deleteFrom('locks'));
  }
}
