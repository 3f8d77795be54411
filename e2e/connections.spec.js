import { finalInvoice } from '../backend/tests/support/accounting.js';
import { startIdentityProvider } from '../backend/tests/support/identityProvider.js';
import { FAULT_SHAPES } from '../backend/tests/support/quickbooks/faults.js';
import { startQuickBooksStandIn } from '../backend/tests/support/quickbooks/standIn.js';
import { startServer } from '../backend/tests/support/server.js';
import { startSmtpServer } from '../backend/tests/support/smtp.js';
import { test as base, expect, expectAccessible, PASSWORD, uniqueEmail } from './support/index.js';

const running = (start) => [
  async ({}, use) => {
    const service = await start();
    await use(service);
    await service.close();
  },
  { scope: 'worker' },
];

const test = base.extend({
  quickBooks: running(startQuickBooksStandIn),
  smtp: running(startSmtpServer),
  server: [
    async ({ quickBooks, smtp }, use) => {
      const server = await startServer({ env: { ...quickBooks.env, ...smtp.env, SSO_ALLOW_LOOPBACK: 'on' } });
      await use(server);
      await server.stop();
    },
    { scope: 'worker' },
  ],
});

const press = (page, name) => page.getByRole('button', { name }).click();
const field = (page, label) => page.getByLabel(label, { exact: true }).filter({ visible: true });
const shown = (page, text) => page.getByText(text).filter({ visible: true }).first();

test('check 10: an Admin connects QuickBooks; a refused push shows why, and the next is synced', async ({
  company,
  openApp,
  quickBooks,
}) => {
  const invoice = await finalInvoice(company, { name: 'Ridge Lumber' });
  const desk = await openApp(company.admin, { path: 'settings', screen: 'desk' });
  await press(desk, /Accounting/);
  await expect(shown(desk, 'Nothing is sent to Intuit')).toBeVisible();
  await press(desk, 'Connect QuickBooks');
  await desk.getByRole('link', { name: 'Deny' }).click();
  await expect(shown(desk, 'cancelled or refused')).toBeVisible();
  await press(desk, 'Connect QuickBooks');
  await desk.getByRole('link', { name: 'Allow' }).click();
  await expect(shown(desk, 'can be pushed to Stand-in Books')).toBeVisible();
  await expect(desk).toHaveURL(/\/app\/accounting$/);
  await field(desk, 'Income account').selectOption({ label: 'Sales of Product Income' });
  await press(desk, 'Save');
  await expect(shown(desk, 'Saved')).toBeVisible();
  await expectAccessible(desk);

  const phone = await openApp(await company.addUser('clerk'), { path: `invoices/${invoice.id}` });
  quickBooks.next('invoice', { reply: FAULT_SHAPES.usual });
  await press(phone, 'Push to accounting');
  await expect(shown(phone, 'Sync failed')).toBeVisible();
  await expect(shown(phone, 'The account period has closed')).toBeVisible();

  await press(phone, 'Push again');
  await expect(shown(phone, 'QuickBooks id')).toBeVisible();
  const { Invoice, Item } = quickBooks.company;
  expect([Invoice.length, Item[0].IncomeAccountRef.value]).toEqual([1, '31']);
  await expect(shown(phone, new RegExp(`^${Invoice[0].Id}$`))).toBeVisible();
  expect(await company.admin.get(`/invoices/${invoice.id}`)).toMatchObject({
    status: 'synced',
    accountingId: Invoice[0].Id,
  });
});

test('an Admin sets up company login and links to it, and only invited people get in', async ({ company, openApp }) => {
  const provider = await startIdentityProvider(await company.admin.get('/company-login'));
  async function logIn(page, login) {
    await field(page, 'Login').fill(login);
    await press(page, 'Continue');
  }

  try {
    const desk = await openApp(company.admin, { path: 'settings', screen: 'desk' });
    await expect(shown(desk, 'Not connected')).toBeVisible();
    await press(desk, /^Company login/);
    await field(desk, 'Issuer').fill(`${provider.settings.issuer}/elsewhere`);
    await field(desk, 'Client id').fill(provider.settings.clientId);
    await field(desk, 'Client secret').fill(provider.settings.clientSecret);
    await field(desk, 'Company login name').fill('Cedar-Reload');
    await press(desk, 'Check and save');
    await expect(shown(desk, 'No OpenID Connect provider answers')).toBeVisible();
    await field(desk, 'Issuer').fill(provider.settings.issuer);
    await press(desk, 'Check and save');
    await press(desk, /How you sign in/);
    await press(desk, 'Link my work account');
    await logIn(desk, 'owner');
    await expect(shown(desk, /^Linked$/)).toBeVisible();

    const { user } = await company.admin.post('/users/invite', { email: uniqueEmail(), role: 'clerk' });
    provider.people.set('office', { email: user.email, name: 'Office Clerk' });
    provider.people.set('claimant', { email: company.admin.email });
    const phone = await openApp(null);
    await press(phone, 'Use company login');
    await field(phone, 'Company login name').fill('cedar-reload');
    await press(phone, 'Continue');
    await logIn(phone, 'claimant');
    await expect(shown(phone, 'No invitation is open')).toBeVisible();
    await expect(field(phone, 'Company login name')).toHaveValue('cedar-reload');
    await expectAccessible(phone);

    // The provider asks before it swaps one person's session for another's.
    await phone.context().clearCookies();
    await press(phone, 'Continue');
    await logIn(phone, 'office');
    await expect(shown(phone, 'Office Clerk')).toBeVisible();
    await phone.goto('settings');
    await expect(shown(phone, user.email)).toBeVisible();

    const stranger = await openApp(null, { path: 'company-login?code=planted&state=planted' });
    await expect(shown(stranger, 'not started here')).toBeVisible();
  } finally {
    await provider.close();
  }
});

test('a forgotten password is reset by mail, and changed in Settings', async ({ company, openApp, smtp }) => {
  const { email } = company.admin;
  const page = await openApp(null);
  await press(page, 'Forgot your password?');
  await field(page, 'E-mail').fill(email);
  await press(page, 'Send the link');
  await expect(shown(page, 'Check your mail')).toBeVisible();

  await page.goto(/http\S+/.exec((await smtp.messageTo(email)).text)[0]);
  await field(page, 'New password').fill('gondola-frog-switch-12');
  await press(page, 'Save password');
  await field(page, 'E-mail').fill(email);
  await field(page, 'Password').fill('gondola-frog-switch-12');
  await press(page, /^Sign in$/);
  await expect(shown(page, 'Yard Owner')).toBeVisible();

  await page.goto('ways-in');
  await field(page, 'Current password').fill(PASSWORD);
  await field(page, 'New password').fill('boxcar-ballast-lantern-3');
  await press(page, 'Change password');
  await expect(shown(page, 'That is not your password')).toBeVisible();
  await field(page, 'Current password').fill('gondola-frog-switch-12');
  await press(page, 'Change password');
  await expect(shown(page, 'Your other devices are signed out')).toBeVisible();
  await expect(field(page, 'New password')).toHaveValue('');
});
