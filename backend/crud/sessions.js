import { randomUUID } from 'node:crypto';
import { DAY, toInstant } from '../../domain/calendar.js';
import { unauthenticated } from '../../domain/errors.js';
import { chunksOf } from '../core/ledger/rows.js';

// A session is one sign-in on one device. It lasts while it is refreshed.
export const SESSION_DAYS = 90;

const expiry = () => toInstant(Date.now() + SESSION_DAYS * DAY);

const CALLER = `select sessions."accountId", users.id as "userId", users."companyId", users.role, users.active
  from sessions left join users on users."authSubject" = sessions."accountId" where sessions.id = ?`;

/** Who an access token speaks for, read from the database each time. Before joining a company they have no role. */
export async function authenticate({ db, tokens, ledger }, accessToken) {
  const sessionId = accessToken && (await tokens.sessionIdOf(accessToken));
  const [caller] = sessionId ? await ledger.rows.query(db, CALLER, [sessionId]) : [];
  if (!caller || caller.active === false) throw unauthenticated();
  return { ...caller, sessionId };
}

export async function startSession(db, accountId) {
  const session = { id: randomUUID(), accountId, generation: 1, expiresAt: expiry() };
  await db.insertInto('sessions').values(session).execute();
  return session;
}

export const endSession = (db, id) => db.deleteFrom('sessions').where('id', '=', id).execute();

/** A reset that lands while the old password is being checked must not leave that sign-in alive. */
export function startPasswordSession(db, { id, passwordHash }) {
  return db.transaction().execute(async (trx) => {
    // An update, for the lock that it takes on the account's row.
    const { numUpdatedRows } = await trx
      .updateTable('accounts')
      .set({ passwordHash })
      .where('id', '=', id)
      .where('passwordHash', '=', passwordHash)
      .executeTakeFirst();
    if (!numUpdatedRows) throw unauthenticated('Wrong e-mail address or password');
    return startSession(trx, id);
  });
}

export const endSessionsOf = (db, accountId, keptId = '') =>
  db.deleteFrom('sessions').where('accountId', '=', accountId).where('id', '!=', keptId).execute();

/** The session after a refresh with `presented`, which is `{id, generation}`. */
export async function rotateSession(db, presented) {
  const rotated = await db
    .updateTable('sessions')
    .set({ generation: presented.generation + 1, expiresAt: expiry() })
    .where('id', '=', presented.id)
    // The live token's parent gets the live token again, as the first reply may have been lost.
    // A token ahead of the stored one is true too: the database has been restored from before it was issued.
    .where('generation', '<=', presented.generation + 1)
    .where('expiresAt', '>', new Date().toISOString())
    .returningAll()
    .executeTakeFirst();
  if (rotated) return rotated;
  await endSession(db, presented.id);
  throw unauthenticated();
}

/** Those of `ids` that have not ended. */
export async function liveSessions(db, ids) {
  const live = new Set();
  for (const chunk of chunksOf(ids, 500)) {
    const rows = await db
      .selectFrom('sessions')
      .innerJoin('users', 'users.authSubject', 'sessions.accountId')
      .select('sessions.id')
      .where('sessions.id', 'in', chunk)
      .where('users.active', '=', true)
      .execute();
    for (const { id } of rows) live.add(id);
  }
  return live;
}
