import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import fs from 'node:fs';
import { after, test } from 'node:test';
import { localDate } from '../../domain/calendar.js';
import { connectQuickBooks, finalInvoice } from './support/accounting.js';
import { apiClient, assertRefusal, createCompany } from './support/company.js';
import { FAULT_SHAPES, validationFault } from './support/quickbooks/faults.js';
import { startQuickBooksStandIn } from './support/quickbooks/standIn.js';
import { scratchDatabaseUrl, scratchFolder, startServer, useServer } from './support/server.js';

const standIn = await startQuickBooksStandIn();
const server = useServer({ env: standIn.env });
after(standIn.close);

async function connected({ on = server, books: fields } = {}) {
  const books = standIn.useCompany(fields);
  const company = await createCompany(on);
  await connectQuickBooks(company.admin, standIn);
  const invoice = await finalInvoice(company, { name: 'Ridge Lumber' });
  const push = ({ id } = invoice, headers = {}) => company.admin.post(`/invoices/${id}/push`, {}, headers);
  const sent = () => standIn.callsTo('invoice').filter(({ path }) => path.includes(books.realmId));
  return { company, admin: company.admin, books, invoice, push, sent };
}

const requestIds = (calls) => new Set(calls.map(({ query }) => query.get('requestid')));

async function until(condition) {
  const signal = AbortSignal.timeout(20_000);
  while (!(await condition())) {
    signal.throwIfAborted();
    await new Promise((resolve) => setTimeout(resolve, 20));
  }
}

/** Servers that share one database and one secret, as several processes or a restart do. */
async function installation(t) {
  const env = { ...standIn.env, DATA_DIR: scratchFolder(), DATABASE_URL: await scratchDatabaseUrl() };
  const running = new Set();
  const stop = (each) => running.delete(each) && each.stop();
  t.after(async () => {
    await Promise.all([...running].map(stop));
    fs.rmSync(env.DATA_DIR, { recursive: true });
  });
  return { stop, start: (settings) => startServer({ env, settings }).then((each) => running.add(each) && each) };
}

test('a push makes the customer, the item and one invoice, and a repeat makes nothing', async () => {
  const { admin, books, invoice, push, sent } = await connected();
  const pushed = await push();
  const [made] = books.Invoice;
  assert.deepEqual(
    [pushed.status, pushed.accountingId, pushed.error, pushed.syncWarning],
    ['synced', made.Id, null, null],
  );
  assert.deepEqual(
    [made.TotalAmt, made.DocNumber, made.TxnDate],
    [100, 'INV-00001', localDate(invoice.finalizedAt, 'America/Chicago')],
  );
  assert.match(made.CustomerMemo.value, /2025-10-01 to 2025-10-31/);
  assert.deepEqual(
    books.Item.map((item) => [item.Name, item.IncomeAccountRef.value]),
    [['Transload demurrage', '32']],
  );
  assert.equal((await admin.get(`/customers/${invoice.customerId}`)).accountingRef, books.Customer[0].Id);

  assert.equal((await push()).accountingId, made.Id);
  assert.equal(sent().length, 1);
});

test('a refusal shows its reason, is not retried by a replay, and gets a new request id', async () => {
  const { books, invoice, push, sent } = await connected();
  books.Invoice.push({ Id: '9', DocNumber: 'INV-00001', PrivateNote: "Somebody else's" });
  const key = { 'idempotency-key': randomUUID() };
  for (const refused of [await push(invoice, key), await push(invoice, key)]) {
    assert.deepEqual([refused.status, refused.accountingId], ['sync_failed', null]);
    assert.match(refused.error, /Duplicate Document Number/);
  }
  assert.equal(sent().length, 1);

  books.Invoice.pop();
  assert.equal((await push()).status, 'synced');
  assert.equal(requestIds(sent()).size, 2);
});

test('a lost or garbled reply never makes a second invoice, even when QuickBooks forgets the request id', async () => {
  const { company, books, push } = await connected();
  const mishaps = [
    { dropReply: true },
    { replaceReply: FAULT_SHAPES.html },
    { replaceReply: validationFault('600', 'Duplicate') },
  ];
  for (const [index, mishap] of mishaps.entries()) {
    const invoice = await finalInvoice(company);
    books.customNumbers = index === 0;
    standIn.next('invoice', mishap);
    assert.equal((await push(invoice)).status, 'sync_failed');
    books.repliesByRequestId = {};
    assert.equal((await push(invoice)).accountingId, books.Invoice[index].Id);
    assert.equal(books.Invoice.length, index + 1);
  }
});

test('after an unknown outcome the same request is sent again, whatever has changed since', async () => {
  const { admin, push, sent } = await connected();
  standIn.next('invoice', { reply: FAULT_SHAPES.xml });
  assert.match((await push()).error, /busy/);
  await admin.patch('/accounting', { taxCode: 'TAX' });
  assert.equal((await push()).status, 'synced');
  assert.deepEqual([requestIds(sent()).size, sent()[1].body], [1, sent()[0].body]);
});

test('a slow push is answered as pending, and finishes by itself', async (t) => {
  const { admin, books, invoice, push } = await connected({
    on: await (await installation(t)).start({ pushReplyMs: 50 }),
  });
  let answer;
  standIn.next('invoice', { holdReply: () => new Promise((resolve) => (answer = resolve)) });
  for (const pending of [await push(), await push()])
    assert.deepEqual([pending.status, pending.pushing], ['final', true]);
  await until(() => answer);
  answer();
  await until(async () => (await admin.get(`/invoices/${invoice.id}`)).status === 'synced');
  assert.equal(books.Invoice.length, 1);
});

test('pushes through two servers at once refresh the token once and make each thing once', async (t) => {
  const { start } = await installation(t);
  const first = await start();
  // Only PostgreSQL serves several processes.
  const second = process.env.TEST_POSTGRES_URL ? await start() : first;
  const { company, admin, books, invoice } = await connected({ on: first, books: { customNumbers: false } });
  const invoices = [invoice, await finalInvoice(company)];
  standIn.expireAccessTokens();
  const refreshes = standIn.callsTo('bearer').length;

  const clients = [admin, apiClient(second.url, admin.token), admin];
  const replies = await Promise.all(
    clients.flatMap((client) => invoices.map(({ id }) => client.post(`/invoices/${id}/push`, {}))),
  );
  assert.deepEqual([...new Set(replies.map(({ status }) => status))], ['synced']);
  assert.deepEqual([books.Invoice.length, books.Item.length, standIn.callsTo('bearer').length - refreshes], [2, 1, 1]);
});

test('a restart takes up a push that died in flight, and renews an idle grant', async (t) => {
  const { start, stop } = await installation(t);
  const first = await start();
  const { company, admin, books, invoice, push } = await connected({ on: first, books: { customNumbers: false } });
  standIn.next('invoice', { dropReply: true });
  await push();
  const { db, ledger } = first.app;
  const longAgo = '2020-01-01T00:00:00.000Z';
  await ledger.write({ companyId: company.company.id, name: 'test' }, (tx) =>
    tx.run((records) => records.patch('invoices', invoice.id, { pushing: true })),
  );
  await db
    .insertInto('locks')
    .values({ name: `accounting push ${company.company.id}`, holder: randomUUID(), expiresAt: longAgo })
    .execute();
  await db.updateTable('accountingConnections').set({ renewedAt: longAgo }).execute();
  await stop(first);

  const second = await start();
  await until(
    async () => (await apiClient(second.url, admin.token).get(`/invoices/${invoice.id}`)).status === 'synced',
  );
  await until(
    async () => (await second.app.db.selectFrom('accountingConnections').selectAll().execute())[0].renewedAt > longAgo,
  );
  assert.equal(books.Invoice.length, 1);
});

test('a total that QuickBooks has changed is synced, and says so', async () => {
  const pushed = await (await connected({ books: { taxRate: '0.05' } })).push();
  assert.equal(pushed.status, 'synced');
  assert.match(pushed.syncWarning, /105\.00, not 100\.00/);
});

test("a clerk's reference picks the customer, and a removed item is matched afresh", async () => {
  const { company, admin, books, invoice, push } = await connected();
  await push(await finalInvoice(company));
  books.Item.pop();
  books.Customer.push({ Id: '7', DisplayName: 'Ridge Holdings' });
  await admin.patch(`/customers/${invoice.customerId}`, { accountingRef: '7' });
  assert.match((await push()).error, /item is inactive or unknown/);
  await push();
  assert.equal(books.Invoice[1].CustomerRef.value, '7');
});

test('with no obvious income account the Admin has to choose one', async () => {
  const Account = ['1', '2'].map((Id) => ({ Id, Name: `Sales ${Id}`, AccountType: 'Income' }));
  const { admin, books, push } = await connected({ books: { Account } });
  assert.match((await push()).error, /choose an income account/);
  assertRefusal(
    await admin.request('PATCH', '/accounting', { incomeAccountId: '3' }),
    422,
    'invalid',
    'incomeAccountId',
  );
  await admin.patch('/accounting', { incomeAccountId: '2' });
  await push();
  assert.equal(books.Item[0].IncomeAccountRef.value, '2');
});

test('a dead grant asks for a reconnect, which mends it', async () => {
  const { admin, push } = await connected();
  standIn.grants.at(-1).isRevoked = true;
  assert.match((await push()).error, /reconnect/);
  assert.equal((await admin.get('/accounting')).connection.needsReconnect, true);
  assert.equal((await connectQuickBooks(admin, standIn)).connection.needsReconnect, false);
  assert.equal((await push()).status, 'synced');
});

test('ids from one QuickBooks company are never used in another, and come back with it', async () => {
  const { company, admin, books, invoice, push } = await connected();
  await push(await finalInvoice(company));
  await admin.patch(`/customers/${invoice.customerId}`, { accountingRef: '50' });
  const reference = async () => (await admin.get(`/customers/${invoice.customerId}`)).accountingRef;

  const other = standIn.useCompany({ nextId: 700, Customer: [{ Id: '50', DisplayName: 'A Stranger' }] });
  await connectQuickBooks(admin, standIn);
  assert.equal(await reference(), null);
  await push();
  assert.deepEqual([other.Invoice[0].CustomerRef.value, other.Item.length], ['700', 1]);

  standIn.useCompany({ realmId: books.realmId });
  await connectQuickBooks(admin, standIn);
  assert.equal(await reference(), '50');
});

test('a consent is finished once, and only by the Admin who began it', async () => {
  const [{ admin }, stranger] = [await createCompany(server), await createCompany(server)];
  const { authorizationUrl } = await admin.post('/accounting/connection/start', { device: 'web' });
  const { realmId: booksId, ...answer } = await standIn.allow(authorizationUrl);
  const finish = (as) => as.request('POST', '/accounting/connection', { ...answer, booksId });
  assertRefusal(await finish(stranger.admin), 422, 'invalid');
  const replies = await Promise.all([finish(admin), finish(admin)]);
  assert.deepEqual(replies.map(({ status }) => status).sort(), [200, 422]);
  assert.ok(!standIn.grants.at(-1).isRevoked);
});

test('tokens are unreadable in the database, and disconnecting revokes them', async () => {
  const { company, admin, invoice } = await connected();
  const isConnected = async () => (await admin.get(`/companies/${company.company.id}`)).accountingConnected;
  const tables = ['accountingConnections', 'writes'].map((table) =>
    server.app.db.selectFrom(table).selectAll().execute(),
  );
  assert.doesNotMatch(JSON.stringify([await Promise.all(tables), await admin.get('/accounting')]), /access-|refresh-/);
  assert.equal(await isConnected(), true);

  assert.deepEqual(await admin.delete('/accounting/connection'), { revoked: true });
  assert.deepEqual([await isConnected(), standIn.grants.at(-1).isRevoked], [false, true]);
  assertRefusal(await admin.request('POST', `/invoices/${invoice.id}/push`, {}), 422, 'invalid');
});

test('a draft is not pushed, crew do not push, and a clerk does not connect', async () => {
  const { company, admin, invoice } = await connected();
  const period = { customerId: invoice.customerId, periodStart: '2025-11-01', periodEnd: '2025-11-30' };
  const draft = await admin.post('/invoices', period);
  assertRefusal(await admin.request('POST', `/invoices/${draft.id}/push`, {}), 422, 'invalid');
  assertRefusal(
    await (await company.addUser('crew')).request('POST', `/invoices/${invoice.id}/push`, {}),
    403,
    'forbidden',
  );
  assertRefusal(await (await company.addUser('clerk')).request('DELETE', '/accounting/connection'), 403, 'forbidden');
});
