import { addTime, DAY } from '../../domain/calendar.js';
import { invalid } from '../../domain/errors.js';
import { randomToken } from '../core/secrets.js';
import { accountByEmail, createAccount, hashPassword, hasPassword, userOf } from './accounts.js';

export const INVITATION_DAYS = 14;

const usedUp = () => invalid('This invitation has been used or has expired. Ask your Admin for a new link', 'token');

export async function issueInvitation(tx, secrets, userId) {
  const token = randomToken();
  const link = { tokenHash: secrets.digest('invitation', token), expiresAt: addTime(tx.now, INVITATION_DAYS * DAY) };
  await tx.db
    .insertInto('invitations')
    .values({ companyId: tx.companyId, userId, ...link })
    .onConflict((conflict) => conflict.columns(['companyId', 'userId']).doUpdateSet(link))
    .execute();
  return token;
}

/** The open invitation of a token, with the invited user's `email`. */
export async function findInvitation({ db, secrets }, token) {
  const invitation = await db
    .selectFrom('invitations')
    .innerJoin('users', (join) =>
      join.onRef('users.companyId', '=', 'invitations.companyId').onRef('users.id', '=', 'invitations.userId'),
    )
    .select(['invitations.companyId', 'userId', 'tokenHash', 'email'])
    .where('tokenHash', '=', secrets.digest('invitation', token))
    .where('expiresAt', '>', new Date().toISOString())
    .where('active', '=', true)
    .executeTakeFirst();
  if (!invitation) throw usedUp();
  return invitation;
}

/** Gives the account's id. An account that already exists joins only with its own password, and only if it is free. */
export async function acceptInvitation({ db, ledger }, { companyId, userId, tokenHash, email }, { name, password }) {
  const existing = await accountByEmail(db, email);
  if (existing && !(await hasPassword(existing, password))) {
    throw invalid('This e-mail address already has an account. Enter its password to join', 'password');
  }
  if (existing && (await userOf(db, existing.id)).companyId) {
    throw invalid('This e-mail address already belongs to a company. Ask for an invitation to another address');
  }
  const passwordHash = existing ? null : await hashPassword(password);

  const { value } = await ledger.write({ companyId, userId, name: 'accept invitation' }, async (tx) => {
    const used = await tx.db.deleteFrom('invitations').where('tokenHash', '=', tokenHash).executeTakeFirst();
    if (!used.numDeletedRows) throw usedUp();
    const account = existing ?? (await createAccount(tx.db, { email, name, passwordHash }));
    return tx.run((records) => records.patch('users', userId, { name, authSubject: account.id }));
  });
  return value.authSubject;
}
