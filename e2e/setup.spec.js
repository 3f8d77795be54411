import { expect, expectAccessible, goOffline, goOnline, test, waitUntilInstalled } from './support/index.js';

const button = (page, name) => page.getByRole('button', { name, exact: true });
const field = (page, name) => page.getByRole('textbox', { name, exact: true });
const choice = (page, group, name) =>
  page.getByRole('radiogroup', { name: group }).getByRole('radio', { name, exact: true });

test('tracks are reordered, resized, set up by range, retired and brought back', async ({ openApp, company }) => {
  const lumber = await company.addTrack(6, { name: 'Lumber spur' });
  await company.addTrack(2, { name: 'Old lead' });
  await company.place(lumber.spots[4], await company.addCar({ carNumber: 'ABCX 123456' }));
  const tracks = async () => (await company.admin.get(`/tracks?yardId=${company.yard.id}`)).items;
  const names = async () => (await tracks()).map((track) => track.name);
  const page = await openApp(company.admin, { path: 'setup/tracks' });

  await button(page, 'Move Old lead up').click();
  await expect.poll(names).toEqual(['Old lead', 'Lumber spur']);
  await expectAccessible(page);

  await page.getByRole('button', { name: /^Lumber spur/ }).click();
  await button(page, 'Edit track').click();
  await field(page, 'Track name').fill('Lumber 1');
  await field(page, 'Number of spots').fill('4');
  await button(page, 'Save').click();
  await expect(page.getByRole('alert')).toContainText('ABCX 123456 stands on spot 5');
  await field(page, 'Number of spots').fill('5');
  await choice(page, 'Open end', 'Open at both ends').click();
  await button(page, 'Save').click();

  await button(page, 'Change a range').click();
  await field(page, 'From spot').fill('2');
  await field(page, 'To spot').fill('3');
  await choice(page, 'Service', 'Out of service').click();
  await choice(page, 'Commodities served', 'Only some').click();
  await page.getByRole('checkbox', { name: 'Lumber' }).click();
  await expectAccessible(page);
  await button(page, 'Save').click();
  await page.getByRole('button', { name: /^Spot 2/ }).click();
  await field(page, 'Label').fill('Door B');
  await button(page, 'Save').click();

  const plain = { label: null, outOfService: false, commodityKinds: [] };
  const closed = { label: null, outOfService: true, commodityKinds: ['lumber'] };
  await expect
    .poll(async () => (await tracks())[1])
    .toMatchObject({
      name: 'Lumber 1',
      openEnd: 'both',
      spots: [plain, { ...closed, label: 'Door B' }, closed, plain, plain],
    });

  await page.goBack();
  await page.getByRole('button', { name: /^Old lead/ }).click();
  await button(page, 'Retire track').click();
  await button(page, 'Retire').click();
  await expect.poll(names).toEqual(['Lumber 1']);
  await button(page, 'Bring back Old lead').click();
  await expect.poll(names).toEqual(['Old lead', 'Lumber 1']);
});

test('a second yard gets its railroad service, and stays chosen after a reload', async ({ openApp, company }) => {
  const page = await openApp(company.admin, { path: 'setup/yards', screen: 'desk' });
  await button(page, 'Add yard').click();
  await field(page, 'Yard name').fill('River yard');
  await page.goBack();
  await button(page, 'Keep editing').click();
  await page.getByRole('checkbox', { name: 'Wed' }).click();
  await page.getByLabel('Release cut-off').fill('15:00');
  await field(page, 'Latitude').fill('141');
  await button(page, 'Save').click();
  await expect(page.getByRole('alert')).toContainText('Enter a number from -90 to 90');
  await field(page, 'Latitude').fill('');
  await button(page, 'Save').click();
  await expect
    .poll(async () => (await company.admin.get('/yards')).items.find((yard) => yard.name === 'River yard'))
    .toMatchObject({ lat: null, serviceDays: [3], cutoffTime: '15:00' });

  await page.getByRole('button', { name: /^Switch yard/ }).click();
  await button(page, 'River yard').click();
  await expect(button(page, 'Switch yard: River yard')).toBeVisible();
  await page.reload();
  await expect(button(page, 'Switch yard: River yard')).toBeVisible();
});

test('the installed app starts with no network, and warns before unsent work is left', async ({ openApp, company }) => {
  const page = await openApp(company.admin);
  await expect(page.getByText('Add your first track')).toBeVisible();
  await waitUntilInstalled(page);
  await goOffline(page);

  await page.goto('setup/tracks/new');
  await field(page, 'Track name').fill('Pellet track');
  await field(page, 'Number of spots').fill('4');
  await button(page, 'Add track').click();
  await expect(page.getByText('Pellet track added')).toBeVisible();

  await page.goto('settings');
  await button(page, 'Sign out').click();
  await expect(page.getByRole('heading', { name: '1 change not sent yet' })).toBeVisible();
  await button(page, 'Stay signed in').click();

  await goOnline(page);
  await expect(page.getByText('Everything is sent')).toBeVisible();
  const { items } = await company.admin.get(`/tracks?yardId=${company.yard.id}`);
  expect(items.map((track) => track.name)).toEqual(['Pellet track']);
});
