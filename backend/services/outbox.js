import { randomUUID } from 'node:crypto';
import { toInstant } from '../../domain/calendar.js';
import { createMailTransport } from './mail.js';

const SWEEP_MS = 60_000;
const ABANDONED_MS = 10 * 60_000;
const INTERRUPTED = 'The server stopped while sending it, so it may not have arrived';

const reasonOf = (error) =>
  error.response ? `The mail server answered: ${error.response}` : 'The mail server could not be reached';

/**
 * Mail leaves only after the write that asked for it is on disk. A row is claimed before it is sent and is never claimed
 * again, so nothing goes twice, even from several processes.
 */
export function createOutbox({ settings, db, secrets, log }) {
  const transport = settings.smtpUrl ? createMailTransport(settings) : null;
  const kinds = new Map([['plain', { compose: (message) => message }]]);
  const running = new Set();
  let timer;

  function track(work) {
    const promise = work.catch((error) => log.error({ err: error }, 'the outbox failed'));
    running.add(promise);
    promise.then(() => running.delete(promise));
  }

  const detailsOf = (row) => JSON.parse(secrets.open(row.sealed));

  async function finish(row, outcome) {
    await kinds.get(row.kind).settle?.(detailsOf(row), outcome);
    await db.deleteFrom('outbox').where('id', '=', row.id).execute();
  }

  async function deliver(id) {
    const claim = db.updateTable('outbox').set({ claimedAt: toInstant(Date.now()) });
    const row = await claim.where('id', '=', id).where('claimedAt', 'is', null).returningAll().executeTakeFirst();
    if (!row) return;
    const outcome = { error: null };
    try {
      outcome.message = await kinds.get(row.kind).compose(detailsOf(row));
      if (outcome.message) await transport.send(outcome.message);
    } catch (error) {
      log.warn({ kind: row.kind, reason: error.message }, 'an e-mail was not sent');
      outcome.error = outcome.message ? reasonOf(error) : 'The e-mail could not be put together';
    }
    await finish(row, outcome);
  }

  /** Picks up what a stopped process left behind. */
  async function sweep() {
    for (const row of await db.selectFrom('outbox').selectAll().orderBy('queuedAt').execute()) {
      if (!row.claimedAt) await deliver(row.id);
      else if (Date.parse(row.claimedAt) < Date.now() - ABANDONED_MS) await finish(row, { error: INTERRUPTED });
    }
  }

  /** Inside a write, and only when `enabled`. With no `kind`, `details` is the message: `{to, subject, text}`. */
  async function queue(tx, details, kind = 'plain') {
    // Sealed, since a message may hold a sign-in link.
    const row = { id: randomUUID(), kind, sealed: secrets.seal(JSON.stringify(details)), queuedAt: tx.now };
    await tx.db.insertInto('outbox').values(row).execute();
    tx.afterCommit(() => track(deliver(row.id)));
  }

  return {
    enabled: Boolean(transport),

    /** `compose(details)` makes the message, or null, as it is sent, and `settle(details, {message, error})` hears how it went. */
    define: (kind, handlers) => kinds.set(kind, handlers),

    queue,

    /** For mail that belongs to no company's write. */
    queueAlone: (details, kind) =>
      queue({ db, now: toInstant(Date.now()), afterCommit: (run) => run() }, details, kind),

    start() {
      if (!transport) return;
      track(sweep());
      timer = setInterval(() => track(sweep()), SWEEP_MS).unref();
    },

    async stop() {
      clearInterval(timer);
      await Promise.all(running);
      transport?.close();
    },
  };
}
