import { sql } from 'kysely';
import { invalid } from '../../domain/errors.js';

const savedConnection = (db, companyId) =>
  db.selectFrom('accountingConnections').selectAll().where('companyId', '=', companyId).executeTakeFirst();

/** The row outlives a disconnect, to say which books the customers' references belong to. */
export async function liveConnection(db, companyId) {
  const connection = await savedConnection(db, companyId);
  return connection?.sealedTokens ? connection : null;
}

/** `which` names the company, and may name other values that must still hold. */
export const changeConnection = (db, which, fields) =>
  db
    .updateTable('accountingConnections')
    .set(fields)
    .where((eb) => eb.and(which))
    .execute();

export const connectionsIdleSince = (db, instant) =>
  db
    .selectFrom('accountingConnections')
    .selectAll()
    .where('sealedTokens', 'is not', null)
    .where('renewedAt', '<', instant)
    .execute();

export const invoicesBeingPushed = (db) =>
  db
    .selectFrom('invoices')
    .select(['companyId', 'id'])
    .where(sql`pushing = true`)
    .execute();

/** What is remembered about one set of books. `kind` is item, request, or customer while other books are connected. */
export function notesOn(db, { companyId, booksId }, kind) {
  const key = { companyId, booksId, kind };
  const matching = (subject) => (eb) => eb.and({ ...key, subject });
  return {
    async get(subject) {
      const note = await db.selectFrom('accountingNotes').select('value').where(matching(subject)).executeTakeFirst();
      return note && JSON.parse(note.value);
    },
    async add(subject, value) {
      await db
        .insertInto('accountingNotes')
        .values({ ...key, subject, value: JSON.stringify(value) })
        .execute();
      return value;
    },
    /** Without a subject, all of this kind. */
    forget: (subject) => db.deleteFrom('accountingNotes').where(matching(subject)).execute(),
  };
}

async function swapCustomerRefs(tx, from, to) {
  const [aside, back] = [from, to].map((books) => notesOn(tx.db, books, 'customer'));
  for (const { id, accountingRef } of await tx.run((records) => records.all('customers'))) {
    if (accountingRef) await aside.add(id, accountingRef);
    const restored = (await back.get(id)) ?? null;
    if (restored !== accountingRef)
      await tx.run((records) => records.patch('customers', id, { accountingRef: restored }));
  }
  await back.forget();
}

const markConnected = (tx, accountingConnected) =>
  tx.run((records) => records.patch('companies', tx.companyId, { accountingConnected }));

/** Gives the connection that this one replaces, if any. */
export async function saveConnection(tx, { booksId, booksName, sealedTokens, incomeAccounts }) {
  const { db, companyId } = tx;
  const earlier = await savedConnection(db, companyId);
  const kept = earlier?.booksId === booksId ? earlier : null;
  if (earlier && !kept) await swapCustomerRefs(tx, earlier, { companyId, booksId });

  const account =
    incomeAccounts.find(({ id }) => id === kept?.incomeAccountId) ??
    incomeAccounts.find(({ isForServices }) => isForServices || incomeAccounts.length === 1);
  const fields = {
    booksId,
    booksName,
    sealedTokens,
    renewedAt: tx.now,
    needsReconnect: false,
    incomeAccounts: JSON.stringify(incomeAccounts.map(({ id, name }) => ({ id, name }))),
    incomeAccountId: account?.id ?? null,
    taxCode: kept?.taxCode ?? null,
  };
  await db
    .insertInto('accountingConnections')
    .values({ companyId, ...fields })
    .onConflict((conflict) => conflict.column('companyId').doUpdateSet(fields))
    .execute();
  await markConnected(tx, true);
  return earlier;
}

/** Gives the sealed tokens that are now to be revoked, or null. */
export async function endConnection(tx) {
  const connection = await liveConnection(tx.db, tx.companyId);
  await changeConnection(tx.db, { companyId: tx.companyId }, { sealedTokens: null });
  await markConnected(tx, false);
  return connection?.sealedTokens ?? null;
}

export async function saveChoices({ db, companyId }, choices) {
  const connection = await liveConnection(db, companyId);
  if (!connection) throw invalid('Connect QuickBooks first');
  const { incomeAccountId, taxCode } = { ...connection, ...choices };
  if (incomeAccountId && !connection.incomeAccounts.some(({ id }) => id === incomeAccountId)) {
    throw invalid('Choose one from the list', 'incomeAccountId');
  }
  await changeConnection(db, { companyId }, { incomeAccountId, taxCode });
}
