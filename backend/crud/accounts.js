import { randomUUID } from 'node:crypto';
import { hash, verify } from '@node-rs/argon2';
import { invalid, unauthenticated } from '../../domain/errors.js';
import { violationOf } from '../core/database/index.js';

// An account is a way to sign in. A user is that person within a company.

export const hashPassword = (password) => hash(password.normalize('NFKC'));

export const accountByEmail = (db, email) =>
  db.selectFrom('accounts').selectAll().where('email', '=', email).executeTakeFirst();

export async function hasPassword(account, password) {
  if (account?.passwordHash) return verify(account.passwordHash, password.normalize('NFKC'));
  // The same work either way, so that the time taken does not tell who has an account.
  await hashPassword(password);
  return false;
}

export async function createAccount(db, { email, name, passwordHash }) {
  const account = { id: randomUUID(), email, name, passwordHash, createdAt: new Date().toISOString() };
  try {
    await db.insertInto('accounts').values(account).execute();
  } catch (error) {
    if (violationOf(error) !== 'unique') throw error;
    throw invalid('That e-mail address already has an account. Sign in instead', 'email');
  }
  return account;
}

export async function checkPassword(db, { email, password }) {
  const account = await accountByEmail(db, email);
  if (!(await hasPassword(account, password))) throw unauthenticated('Wrong e-mail address or password');
  return account;
}

/** The account's user or, before it has a company, one with no company and no role. */
export async function userOf(db, accountId) {
  const user = await db.selectFrom('users').selectAll().where('authSubject', '=', accountId).executeTakeFirst();
  if (user) return user;
  const { id, name, email } = await db
    .selectFrom('accounts')
    .selectAll()
    .where('id', '=', accountId)
    .executeTakeFirst();
  return { id, companyId: null, authSubject: id, name, email, role: null, active: true };
}
