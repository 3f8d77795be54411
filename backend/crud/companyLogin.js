import { invalid } from '../../domain/errors.js';
import { name as nameShape } from '../../domain/shapes.js';
import { createAccount } from './accounts.js';

/** `by` is `{companyId}` or `{loginName}`. */
export const findProvider = (db, by) =>
  db
    .selectFrom('loginProviders')
    .selectAll()
    .where((eb) => eb.and(by))
    .executeTakeFirst();

export async function saveProvider({ db, companyId }, provider) {
  const namesake = await findProvider(db, { loginName: provider.loginName });
  if (namesake && namesake.companyId !== companyId) throw invalid('Another company has that name', 'loginName');
  await db
    .insertInto('loginProviders')
    .values({ companyId, ...provider })
    .onConflict((conflict) => conflict.column('companyId').doUpdateSet(provider))
    .execute();
}

// Identities are kept, so that turning the same provider on again needs no new links.
export const removeProvider = ({ db, companyId }) =>
  db.deleteFrom('loginProviders').where('companyId', '=', companyId).execute();

const findIdentity = (db, by) =>
  db
    .selectFrom('loginIdentities')
    .select('accountId')
    .where((eb) => eb.and(by))
    .executeTakeFirst();

/** `{loginName, isLinked}` for one account, or null when its company has no provider. */
export async function companyLoginOf(db, companyId, accountId) {
  const provider = companyId && (await findProvider(db, { companyId }));
  if (!provider) return null;
  const identity = await findIdentity(db, { companyId, issuer: provider.issuer, accountId });
  return { loginName: provider.loginName, isLinked: Boolean(identity) };
}

export async function linkIdentity(db, { companyId, issuer, subject }, accountId) {
  const holder = await findIdentity(db, { companyId, issuer, subject });
  if (holder && holder.accountId !== accountId) throw invalid('That work account is linked to someone else');
  if (!holder) await db.insertInto('loginIdentities').values({ companyId, issuer, subject, accountId }).execute();
}

async function spendInvitation(tx, email) {
  const user = await tx.run((records) => records.by('users', 'email', email)[0]);
  if (!user?.active) return null;
  const { numDeletedRows } = await tx.db
    .deleteFrom('invitations')
    .where('companyId', '=', tx.companyId)
    .where('userId', '=', user.id)
    .where('expiresAt', '>', tx.now)
    .executeTakeFirst();
  return numDeletedRows ? user : null;
}

/**
 * The account of someone whom a company's provider vouches for. The address that it claims for them only ever opens
 * that company's own invitation, and the account made then has no address, so it neither finds nor blocks another.
 */
export async function accountIdFor({ db, ledger }, identity) {
  const { companyId, issuer, subject, email } = identity;
  const known = await findIdentity(db, { companyId, issuer, subject });
  if (known) return known.accountId;

  const { value } = await ledger.write({ companyId, name: 'join by company login' }, async (tx) => {
    const user = email && (await spendInvitation(tx, email));
    if (!user) {
      throw invalid(
        'No invitation is open for this work account. Ask your Admin for one, or sign in with your password and link it in Settings',
      );
    }
    const name = nameShape.safeParse(identity.name).data ?? user.name;
    const account = await createAccount(tx.db, { email: null, name, passwordHash: null });
    await linkIdentity(tx.db, identity, account.id);
    return tx.run((records) => records.patch('users', user.id, { name, authSubject: account.id }));
  });
  return value.authSubject;
}
