import { expect, expectAccessible, PASSWORD, test, uniqueEmail } from './support/index.js';

const button = (page, name) => page.getByRole('button', { name, exact: true });
const field = (page, name) => page.getByRole('textbox', { name, exact: true });

async function signIn(page, email, password = PASSWORD) {
  await field(page, 'E-mail').fill(email);
  await field(page, 'Password').fill(password);
  await field(page, 'Password').press('Enter');
}

for (const screen of ['phone', 'desk']) {
  test(`acceptance 1, ${screen}: a new company's creator is Admin and sees the setup prompts`, async ({ openApp }) => {
    const page = await openApp(null, { screen });
    await button(page, 'Create an account').click();
    await field(page, 'Your name').fill('Yard Owner');
    await field(page, 'E-mail').fill(uniqueEmail());
    await field(page, 'Password').fill('short');
    await button(page, 'Sign up').click();
    await expect(page.getByRole('alert')).toContainText('Use at least 10 characters');
    await expect(field(page, 'Your name')).toHaveValue('Yard Owner');
    await expectAccessible(page);
    await field(page, 'Password').fill(PASSWORD);
    await button(page, 'Sign up').click();

    await field(page, 'Company name').fill('Cedar Reload');
    await page.getByRole('button', { name: /^Time zone/ }).click();
    await field(page, 'Search').fill('chicago');
    await page.getByRole('button', { name: /^America\/Chicago/ }).click();
    await button(page, 'Create company').click();

    await expect(page.getByText('Add your first track')).toBeVisible();
    await expect(page.getByText('Add a location')).toBeVisible();
    await expect(page.getByText('Admin', { exact: true })).toBeVisible();
    await expectAccessible(page);

    await page.getByText('Add your first track').click();
    await field(page, 'Track name').fill('Lumber spur');
    await field(page, 'Number of spots').fill('201');
    await button(page, 'Add track').click();
    await expect(page.getByRole('alert')).toContainText('Enter a number from 1 to 200');
    await field(page, 'Number of spots').fill('5');
    await button(page, 'Add track').click();
    await expect(page.getByText('Add a location')).toBeVisible();
    await expect(page.getByText('Add your first track')).toHaveCount(0);
  });
}

test('an invited person joins by link, and follows changes to their role and standing', async ({
  openApp,
  company,
}) => {
  const admin = await openApp(company.admin, { path: 'setup/users', screen: 'desk' });
  await button(admin, 'Invite someone').click();
  await field(admin, 'E-mail').fill(uniqueEmail());
  await admin.getByRole('radio', { name: /^Viewer/ }).click();
  await expectAccessible(admin);
  await button(admin, 'Make invitation').click();
  const link = await admin.getByTestId('invite-link').innerText();
  await button(admin, 'Done').click();

  const guest = await openApp(null, { path: link });
  await field(guest, 'Your name').fill('Night Crew');
  await field(guest, 'Password').fill(PASSWORD);
  await button(guest, 'Join').click();
  await expect(guest.getByText('Viewer', { exact: true })).toBeVisible();
  await guest.goto('setup/users');
  await expect(guest.getByText('Not allowed')).toBeVisible();

  await admin.getByRole('button', { name: /^Night Crew/ }).click();
  await admin.getByRole('radio', { name: /^Admin/ }).click();
  await button(admin, 'Save').click();
  await expect(button(guest, 'Invite someone')).toBeVisible();

  await admin.getByRole('button', { name: /^Night Crew/ }).click();
  await button(admin, 'Deactivate').click();
  await admin
    .getByRole('dialog', { name: 'Deactivate Night Crew?' })
    .getByRole('button', { name: 'Deactivate' })
    .click();
  await expect(button(guest, 'Sign in')).toBeVisible();
});

test('a link opens after signing in, Back retraces the way, and signing out closes it', async ({
  openApp,
  company,
}) => {
  const track = await company.addTrack(3, { name: 'Steel lead' });
  const page = await openApp(null, { path: `setup/tracks/${track.id}`, screen: 'desk' });
  await signIn(page, company.admin.email, 'not-the-password');
  await expect(page.getByRole('alert')).toBeVisible();
  await signIn(page, company.admin.email);
  await expect(page.getByRole('heading', { name: 'Steel lead' })).toBeVisible();
  await expect(page).toHaveURL(`setup/tracks/${track.id}`);

  const menu = page.getByRole('navigation');
  await button(menu, 'Yards').click();
  await expect(page).toHaveURL('setup/yards');
  await button(menu, 'Settings').click();
  await expect(page).toHaveTitle('Settings · Transload Yard');
  await page.goBack();
  await expect(page.getByRole('heading', { name: 'Yards' })).toBeVisible();
  await page.goBack();
  await expect(page.getByRole('heading', { name: 'Steel lead' })).toBeVisible();
  await page.goForward();
  await expect(page.getByRole('heading', { name: 'Yards' })).toBeVisible();

  await button(menu, 'Settings').click();
  await button(page, 'Sign out').click();
  await expect(page).toHaveURL('sign-in');
  await signIn(page, company.admin.email);
  await expect(page).toHaveURL('home');
});
