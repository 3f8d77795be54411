import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, before, beforeEach, test } from 'node:test';
import { quickBooksOnline } from '../services/accounting/quickbooks/index.js';
import { FAULT_SHAPES, validationFault } from './support/quickbooks/faults.js';
import { CLIENT } from './support/quickbooks/grants.js';
import { startQuickBooksStandIn } from './support/quickbooks/standIn.js';

const redirectUri = 'http://127.0.0.1/return';
let standIn, quickBooks, company, consent, tokens, books;

before(async () => {
  standIn = await startQuickBooksStandIn();
  quickBooks = quickBooksOnline({ ...CLIENT, standInUrl: standIn.url });
});
after(() => standIn.close());

const open = (adapter) => adapter.openBooks({ booksId: consent.realmId, accessToken: async () => tokens.accessToken });

beforeEach(async () => {
  company = standIn.useCompany();
  consent = await standIn.allow(quickBooks.authorizationUrl({ state: 'state', redirectUri }));
  tokens = await quickBooks.exchangeCode({ code: consent.code, redirectUri });
  books = open(quickBooks);
});

const line = (qty, rate, amount, kind = 'handling') => ({ kind, description: 'Work', qty, rate, amount });

async function prepare(lines, { taxCode } = {}) {
  const dates = { date: '2026-11-02', periodStart: '2026-10-01', periodEnd: '2026-10-31' };
  const invoice = { id: randomUUID(), number: 'TY-000123', currency: 'USD', lines, ...dates };
  const request = books.invoiceRequest(invoice, {
    rules: await books.invoicingRules('USD'),
    customerRef: await books.matchCustomer({ name: 'Ridge Lumber' }, 'USD'),
    itemRefs: { handling: await books.matchItem('handling', '32'), storage: await books.matchItem('storage', '32') },
    taxCode,
  });
  return { invoice, request };
}

const sentLines = () =>
  company.Invoice[0].Line.filter((sent) => sent.SalesItemLineDetail).map(({ Amount, SalesItemLineDetail: detail }) => [
    detail.Qty,
    detail.UnitPrice,
    Amount,
  ]);

test('a line keeps its quantity and rate only where they multiply out exactly', async () => {
  const lines = [line('128.35', '14.50', '1861.08'), line('10', '310', '100.00', 'storage'), line('-2', '5', '-10.00')];
  const receipt = await books.sendInvoice((await prepare(lines)).request);
  assert.deepEqual(receipt, { id: company.Invoice[0].Id, total: '1951.08' });
  assert.deepEqual(sentLines(), [
    [128.35, 14.5, 1861.08],
    [1, 100, 100],
    [-2, 5, -10],
  ]);
  assert.equal(standIn.callsTo('invoice').at(-1).query.get('minorversion'), '75');
});

test('an invoice too long for QuickBooks goes as one line for each kind of charge', async () => {
  const lines = [...Array(750).fill(line('1', '0.10', '0.10')), line('1', '7', '7.00', 'storage')];
  await books.sendInvoice((await prepare(lines)).request);
  assert.deepEqual(sentLines(), [
    [1, 75, 75],
    [1, 7, 7],
  ]);
});

test('a company outside the United States gets its tax code', async () => {
  company.country = 'CA';
  const lines = [line('1', '5', '5.00')];
  await assert.rejects(books.sendInvoice((await prepare(lines)).request), { outcome: 'refused', message: /GST/ });
  await books.sendInvoice((await prepare(lines, { taxCode: '7' })).request);
  assert.equal(company.Invoice[0].GlobalTaxCalculation, 'TaxExcluded');
});

test('an invoice is found again by its marker, also past the first page and when QuickBooks numbers it', async () => {
  company.customNumbers = false;
  const { invoice, request } = await prepare([line('1', '5', '5.00')]);
  company.Invoice.push(...Array(1000).fill({ Id: '1', DocNumber: invoice.number, TxnDate: invoice.date }));
  assert.equal(await books.findInvoice(invoice), null);
  const receipt = await books.sendInvoice(request);
  assert.notEqual(company.Invoice.at(-1).DocNumber, invoice.number);
  assert.deepEqual(await books.findInvoice(invoice), receipt);
});

test('no form of fault passes for success or for "no rows"', async () => {
  const cases = [
    [FAULT_SHAPES.usual, 'refused', /period has closed/],
    [FAULT_SHAPES.withStatus200, 'refused', /Subscription has ended/],
    [FAULT_SHAPES.insideQuery, 'refused', /Error processing query/],
    [FAULT_SHAPES.xml, 'unknown', /busy/],
    [{ ...FAULT_SHAPES.xml, status: 403 }, 'unknown', /busy/],
    [FAULT_SHAPES.html, 'unknown', /no clear answer/],
    [{ ...FAULT_SHAPES.usual, status: 500 }, 'unknown', /no clear answer/],
    [validationFault('600', 'Duplicate Request ID'), 'unknown', /no clear answer/],
    [{ json: {} }, 'unknown', /no clear answer/],
  ];
  for (const [reply, outcome, message] of cases) {
    standIn.next('query', { reply });
    await assert.rejects(books.incomeAccounts(), { outcome, message });
  }
  standIn.next('invoice', { reply: { json: { Invoice: {} } } });
  await assert.rejects(books.sendInvoice({ id: 'one', body: '{}' }), { outcome: 'unknown' });
  standIn.expireAccessTokens();
  await assert.rejects(books.incomeAccounts(), { outcome: 'reconnect' });
});

test('a reply that never comes is an unknown outcome', async () => {
  standIn.next('query', { holdReply: () => new Promise(() => {}) });
  const impatient = open(quickBooksOnline({ ...CLIENT, standInUrl: standIn.url, timeoutMs: 500 }));
  await assert.rejects(impatient.incomeAccounts(), { outcome: 'unknown', message: /did not answer/ });
});

test('customers are matched by their cleaned name, which stays text in the query', async () => {
  const name = "O'Neil: Aciérie \\' OR\tSons";
  const id = await books.matchCustomer({ name, billingEmail: 'pay@example.com' }, 'USD');
  assert.equal(await books.matchCustomer({ name: name.toUpperCase() }, 'USD'), id);
  assert.deepEqual(
    company.Customer.map((customer) => [customer.DisplayName, customer.PrimaryEmailAddr.Address]),
    [["O'Neil Aciérie \\' OR Sons", 'pay@example.com']],
  );
});

test("a customer with a vendor's name gets a suffix, once", async () => {
  company.Vendor.push({ DisplayName: 'Valley Rail' });
  const id = await books.matchCustomer({ name: 'Valley Rail' }, 'USD');
  assert.equal(await books.matchCustomer({ name: 'Valley Rail' }, 'USD'), id);
  assert.equal(company.Customer[0].DisplayName, 'Valley Rail (customer)');
});

test('an unknown, inactive or foreign-currency customer and foreign books are refused by name', async () => {
  company.Customer.push(
    { Id: '7', DisplayName: 'Old Mill', Active: false },
    { Id: '8', DisplayName: 'North Mill', CurrencyRef: { value: 'CAD' } },
  );
  const match = (accountingRef) => books.matchCustomer({ name: 'Mill', accountingRef }, 'USD');
  await assert.rejects(match('9'), /no customer 9/);
  await assert.rejects(match('7'), /Old Mill is inactive/);
  await assert.rejects(match('8'), /North Mill in CAD/);
  await assert.rejects(books.invoicingRules('CAD'), /keeps its books in USD/);
});

test('a rotated refresh token and a used code are dead', async () => {
  const renewed = await quickBooks.refresh(tokens.refreshToken);
  assert.notEqual(renewed.refreshToken, tokens.refreshToken);
  await assert.rejects(quickBooks.refresh(tokens.refreshToken), { outcome: 'reconnect' });
  await assert.rejects(quickBooks.exchangeCode({ code: consent.code, redirectUri }), { outcome: 'reconnect' });
});
