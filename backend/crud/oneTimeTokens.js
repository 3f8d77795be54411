import { HOUR, toInstant } from '../../domain/calendar.js';
import { randomToken } from '../core/secrets.js';

/** A token that works once, for an hour, and only for `purpose`. */
export async function issueToken({ db, secrets }, purpose, accountId) {
  const token = randomToken();
  await db
    .insertInto('oneTimeTokens')
    .values({ tokenHash: secrets.digest(purpose, token), accountId, expiresAt: toInstant(Date.now() + HOUR) })
    .execute();
  return token;
}

/** The account that the token was issued to, for the first caller only. */
export async function spendToken({ db, secrets }, purpose, token) {
  const spent = await db
    .deleteFrom('oneTimeTokens')
    .where('tokenHash', '=', secrets.digest(purpose, token))
    .where('expiresAt', '>', toInstant(Date.now()))
    .returning('accountId')
    .executeTakeFirst();
  return spent?.accountId;
}
