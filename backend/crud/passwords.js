import { invalid } from '../../domain/errors.js';
import { accountByEmail, hashPassword, hasPassword, userOf } from './accounts.js';
import { companyLoginOf } from './companyLogin.js';
import { issueToken, spendToken } from './oneTimeTokens.js';
import { endSessionsOf } from './sessions.js';

const RESET = 'password reset';

export const accountById = (db, id) => db.selectFrom('accounts').selectAll().where('id', '=', id).executeTakeFirst();

/** Ends every sign-in but `keptSessionId`, and every link that is still open. `db` is a transaction. */
async function replacePassword(db, accountId, passwordHash, keptSessionId) {
  // An account made by company login has no address to sign in with until now.
  const email = (await accountById(db, accountId)).email ?? (await userOf(db, accountId)).email;
  await db.updateTable('accounts').set({ email, passwordHash }).where('id', '=', accountId).execute();
  await endSessionsOf(db, accountId, keptSessionId);
  await db.deleteFrom('oneTimeTokens').where('accountId', '=', accountId).execute();
}

/** The account that signs in with this address, or else those made by company login for users who have it. */
async function accountsFor(db, email) {
  const account = await accountByEmail(db, email);
  if (account) return [account];
  return db
    .selectFrom('accounts')
    .innerJoin('users', 'users.authSubject', 'accounts.id')
    .selectAll('accounts')
    .where('users.email', '=', email)
    .execute();
}

export async function changePassword(db, { account, sessionId }, { currentPassword, password }) {
  if (!(await hasPassword(account, currentPassword))) throw invalid('That is not your password', 'currentPassword');
  const passwordHash = await hashPassword(password);
  await db.transaction().execute((trx) => replacePassword(trx, account.id, passwordHash, sessionId));
}

/** Null when nobody may reset by that address. While company login works for someone, the company keeps control. */
export async function issueResetToken(app, email) {
  for (const account of await accountsFor(app.db, email)) {
    const user = await userOf(app.db, account.id);
    const mayReset = account.passwordHash || !(await companyLoginOf(app.db, user.companyId, account.id))?.isLinked;
    if (user.active && mayReset) return issueToken(app, RESET, account.id);
  }
  return null;
}

export async function resetByToken({ db, secrets }, { token, password }) {
  const passwordHash = await hashPassword(password);
  await db.transaction().execute(async (trx) => {
    const accountId = await spendToken({ db: trx, secrets }, RESET, token);
    if (!accountId) throw invalid('This link has been used or has expired. Ask for a new one on Sign in');
    await replacePassword(trx, accountId, passwordHash);
  });
}

/** For the server's operator, who needs no link. */
export async function resetPassword(db, { email, password }) {
  const accounts = await accountsFor(db, email);
  if (!accounts.length) throw invalid(`No account has the address ${email}`, 'email');
  if (accounts.length > 1) throw invalid(`${email} signs in to several companies by company login`, 'email');
  const passwordHash = await hashPassword(password);
  await db.transaction().execute((trx) => replacePassword(trx, accounts[0].id, passwordHash));
}
