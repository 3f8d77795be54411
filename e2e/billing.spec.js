import { readFile } from 'node:fs/promises';
import { at, newAccount } from '../backend/tests/support/billing.js';
import { createCompany } from '../backend/tests/support/company.js';
import { startServer } from '../backend/tests/support/server.js';
import { startSmtpServer } from '../backend/tests/support/smtp.js';
import { expect, goOffline, goOnline, test } from './support/index.js';

const mailTest = test.extend({
  async mail({}, use) {
    const smtp = await startSmtpServer();
    const server = await startServer({ env: smtp.env });
    await use({ smtp, company: await createCompany(server) });
    await server.stop();
    await smtp.close();
  },
});

const button = (page, name) => page.getByRole('button', { name, exact: true });
const shown = (page, text) => page.getByText(text, { exact: true }).filter({ visible: true }).first();

for (const screen of ['phone', 'desk']) {
  test(`a clerk sets up a commodity, a customer and a contract on a ${screen}`, async ({ company, openApp }) => {
    const clerk = await company.addUser('clerk');
    const page = await openApp(clerk, { path: 'commodities', screen });
    await button(page, 'New commodity').click();
    await page.getByLabel('Name', { exact: true }).fill('Cedar boards');
    await shown(page, 'Lumber').click();
    await shown(page, 'Bundle').click();
    await button(page, 'Save').click();
    await expect.poll(async () => (await clerk.get('/commodities')).items.length).toBe(1);

    await page.goto('customers');
    await button(page, 'New customer').click();
    await page.getByLabel('Name', { exact: true }).fill('Bélanger Bois');
    await button(page, 'Save').click();
    await button(page, 'Add contract').click();
    await page.getByLabel('Free days').fill('3');
    await page.getByLabel('Demurrage rate').fill('50');
    await page.getByLabel('Storage rate').fill('310');
    await button(page, 'Add rate').click();
    await page.getByRole('button', { name: /^Commodity/ }).click();
    await shown(page, 'Cedar boards').click();
    await page.getByLabel('Rate', { exact: true }).fill('8.50');
    await button(page, 'Save contract').click();
    await expect(shown(page, '1 handling rate')).toBeVisible();

    await shown(page, '1 handling rate').click();
    await page.getByLabel('Free days').fill('4');
    await button(page, 'Save contract').click();
    await expect
      .poll(async () => (await clerk.get('/contracts')).items)
      .toMatchObject([{ freeDays: 4, storageBasis: 'prorated', rates: [{ unit: 'bundle' }] }]);
    await page.goto('customers');
    await expect(shown(page, 'Under contract')).toBeVisible();
  });

  test(`ten days of a 31-day month at 310 are invoiced at 100.00 on a ${screen}`, async ({ company, openApp }) => {
    const account = await newAccount(company, { name: 'Łódź Stal' });
    await account.contract();
    await account.ship(await account.receive(5, at('2026-01-05'), 'HT-77'), 5, at('2026-01-15'));

    const page = await openApp(company.admin, { path: 'invoices', screen });
    await button(page, 'Generate invoice').click();
    await page.getByRole('button', { name: /^Customer\b/ }).click();
    await shown(page, 'Łódź Stal').click();
    await page.getByLabel('From', { exact: true }).fill('2026-01-01');
    await page.getByLabel('To', { exact: true }).fill('2026-01-31');
    await expect(page.getByText(/10 of 31 days/)).toBeVisible();
    await expect(shown(page, '$100.00')).toBeVisible();

    await button(page, 'Save draft').click();
    await expect(button(page, 'Share PDF')).toBeVisible();
    await button(page, 'Finalize').click();
    await expect(shown(page, 'Finalize for $120.00?')).toBeVisible();
    await button(page, 'Finalize').last().click();
    await expect(shown(page, 'INV-00001')).toBeVisible();

    const [download] = await Promise.all([page.waitForEvent('download'), button(page, 'Share PDF').click()]);
    expect(download.suggestedFilename()).toBe('INV-00001.pdf');
    expect(await readFile(await download.path(), 'latin1')).toMatch(/^%PDF-/);
    await button(page, 'Email').click();
    await expect(shown(page, 'Send it from your own mail?')).toBeVisible();
    await page.goto('invoices');
    await expect(shown(page, 'INV-00001')).toBeVisible();
  });
}

test('crew read a contract without its edit controls, and the server forbids a write', async ({ company, openApp }) => {
  const customer = await company.addCustomer();
  const contract = await company.addContract(customer);
  const crew = await company.addUser('crew');
  const page = await openApp(crew, { path: `customers/${customer.id}` });
  await expect(shown(page, 'Current')).toBeVisible();
  await expect(page.getByRole('button', { name: /Add contract|Edit customer|Delete/ })).toHaveCount(0);
  await shown(page, 'Current').click();
  await expect(shown(page, 'Handling')).toBeVisible();
  await expect(page.getByRole('textbox')).toHaveCount(0);
  await expect(page.getByRole('button', { name: /Save|Add rate|Delete/ })).toHaveCount(0);

  const { status, body } = await crew.request('PATCH', `/contracts/${contract.id}`, { freeDays: 9 });
  expect([status, body.error.code]).toEqual([403, 'forbidden']);
});

test('a draft saved without signal is worked out later, and a missing rate stops Finalize', async ({
  company,
  openApp,
}) => {
  const account = await newAccount(company);
  await account.contract({ rates: [] });
  await account.receive(5, at('2026-01-22'));
  const page = await openApp(company.admin, { path: `generate-invoice?customerId=${account.customer.id}` });
  await page.getByLabel('From', { exact: true }).fill('2026-01-01');
  await page.getByLabel('To', { exact: true }).fill('2026-01-31');
  await button(page, 'Save draft').click();
  await expect(button(page, 'Share PDF')).toBeVisible();
  await expect(shown(page, 'No rate for commodity')).toBeVisible();
  await button(page, 'Finalize').click();
  await expect(page.getByText(/^Finalize for/)).toBeVisible();
  await button(page, 'Finalize').last().click();
  await expect(page.getByText('No rate for commodity').filter({ visible: true })).toHaveCount(2);
  await expect(shown(page, 'Draft')).toBeVisible();
  await page.getByRole('button', { name: /Dismiss|Close/ }).click();
  await button(page, 'Delete draft').click();
  await button(page, 'Delete').click();
  await expect.poll(async () => (await company.admin.get('/invoices')).items).toEqual([]);

  await page.goto(`generate-invoice?customerId=${account.customer.id}`);
  await page.getByLabel('From', { exact: true }).fill('2026-01-01');
  await goOffline(page);
  await page.getByLabel('To', { exact: true }).fill('2026-01-31');
  await button(page, 'Save draft').click();
  await expect(shown(page, 'Waiting for the server')).toBeVisible();
  await goOnline(page);
  await expect(shown(page, '$100.00')).toBeVisible();
});

mailTest('a refused e-mail shows why, and the next one marks the invoice as sent', async ({ mail, openApp }) => {
  const account = await newAccount(mail.company);
  const { id } = await account.issue(['2026-01-01', '2026-01-31']);
  mail.smtp.refuse('nobody@example.com');
  const page = await openApp(mail.company.admin, { path: `invoices/${id}` });
  async function sendTo(address) {
    await button(page, 'Email').click();
    await page.getByLabel('To', { exact: true }).fill(address);
    await button(page, 'Send').click();
  }
  await sendTo('nobody@example.com');
  await expect(page.getByText(/No such mailbox/)).toBeVisible();
  await sendTo('payables@example.com');
  await expect(shown(page, 'Sent')).toBeVisible();
  expect((await mail.smtp.messageTo('payables@example.com')).attachments[0].filename).toBe('INV-00001.pdf');
});
