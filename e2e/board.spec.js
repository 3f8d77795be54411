import { expect, expectAccessible, goOffline, goOnline, hoursAgo, test } from './support/index.js';

const button = (page, name) => page.getByRole('button', { name, exact: typeof name === 'string' });
const spot = (page, position, holding = '') => button(page, new RegExp(`^Track 1, spot ${position}: ${holding}`));
const expectOn = (company, track, numbers) => expect.poll(() => company.numbersOn(track)).toEqual(numbers);

async function addWaiting(company, count) {
  const cars = [];
  for (let n = 1; n <= count; n += 1)
    cars.push(await company.addCar({ carNumber: `WAIT ${n}`, arrivedAt: hoursAgo(20 - n) }));
  return cars;
}

/** Gives the number of taps made. */
async function tap(...targets) {
  for (const target of targets) await target.click();
  return targets.length;
}

for (const screen of ['phone', 'desk']) {
  test(`${screen}: a taken spot refuses a second car, and both devices end up agreeing`, async ({
    company,
    openApp,
  }) => {
    const track = await company.addTrack(5);
    const page = await openApp(company.admin, { path: 'tracks', screen });
    const other = await openApp(await company.addUser('crew'), { path: 'tracks', screen });
    await spot(other, 2, 'Empty').click();
    await other.getByLabel('Car number').fill('ZZZX 9');

    await spot(page, 2, 'Empty').click();
    await page.getByLabel('Car number').fill('abcx123456');
    await button(page, 'Place ABCX 123456').click();
    await expect(spot(page, 2, 'ABCX 123456')).toBeVisible();

    await expect(other.getByText('ABCX 123456 is on this spot now')).toBeVisible();
    await button(other, 'Place ZZZX 9').click();
    await expect(other.getByText('Spot taken — refresh')).toBeVisible();
    await tap(button(other, 'Close'));
    await expect(spot(other, 2, 'ABCX 123456')).toBeVisible();

    await goOffline(other);
    await spot(other, 3).click();
    await other.getByLabel('Car number').fill('ZZZX 9');
    await button(other, 'Place ZZZX 9').click();
    await expect(spot(other, 3, 'ZZZX 9')).toContainText('Pending');
    await tap(spot(page, 2), button(page, 'Move'), spot(page, 3));
    await expectOn(company, track, [null, null, 'ABCX 123456', null, null]);
    await goOnline(other);
    await expect(other.getByText('Spot taken — refresh').first()).toBeVisible();
    await expect(spot(other, 3, 'ABCX 123456')).toBeVisible();
    await expectAccessible(page);
  });
}

test('a waiting car takes 3 taps, and a cut of 8 at most 12', async ({ company, openApp }) => {
  const track = await company.addTrack(9);
  const numbers = (await addWaiting(company, 9)).map((car) => car.carNumber);
  const page = await openApp(await company.addUser('crew'), { path: 'tracks' });
  const car = (number) => button(page, new RegExp(`^${number}`));

  const waitingList = page.getByRole('radio', { name: /^Waiting/ });
  expect(await tap(waitingList, car('WAIT 9'), button(page, /^Suggested/).first())).toBeLessThanOrEqual(3);
  await expectOn(company, track, [...Array(8).fill(null), 'WAIT 9']);

  await page.getByRole('radio', { name: 'On tracks' }).click();
  expect(await tap(spot(page, 1), ...numbers.slice(0, 8).map(car), button(page, 'Place 8 cars'))).toBeLessThanOrEqual(
    12,
  );
  await expectOn(company, track, numbers);

  await button(page, 'Undo').click();
  await expectOn(company, track, [...Array(8).fill(null), 'WAIT 9']);
});

test('a desk types a cut, drags, swaps, shoves, releases and finds cars', async ({ company, openApp }) => {
  const track = await company.addTrack(4);
  await company.addCar({ carNumber: 'ABCX 1234', arrivedAt: null });
  const page = await openApp(company.admin, { path: 'tracks', screen: 'desk' });

  await spot(page, 1).click();
  const field = page.getByLabel('Car number');
  await field.fill('new 1');
  await field.press('Enter');
  await expect(field).toBeFocused();
  await page.keyboard.type('abcx 1243');
  await tap(button(page, /Did you mean ABCX 1234/), button(page, 'Place 2 cars'));
  await expectOn(company, track, ['NEW 1', 'ABCX 1234', null, null]);

  await spot(page, 1).dragTo(spot(page, 2));
  await button(page, 'Swap with ABCX 1234').click();
  await expectOn(company, track, ['ABCX 1234', 'NEW 1', null, null]);

  await tap(spot(page, 1), button(page, 'Shove toward the last spot'));
  await expectOn(company, track, [null, 'ABCX 1234', 'NEW 1', null]);

  await spot(page, 3).press('Enter');
  await expect(page.getByText('Behind 1 car: ABCX 1234')).toBeVisible();
  await button(page, 'Move').press('Enter');
  await spot(page, 4, 'Empty, Fits').press('Enter');
  await expectOn(company, track, [null, 'ABCX 1234', null, 'NEW 1']);

  await tap(button(page, 'Select cars'), spot(page, 2), spot(page, 4), button(page, 'Release'));
  await expect(spot(page, 4, 'NEW 1')).toContainText('Released');
  await tap(spot(page, 4), button(page, 'Place a car here'));
  await field.fill('NEW 2');
  await tap(button(page, 'Place NEW 2'), button(page, 'Yes, it has departed'));
  await expectOn(company, track, [null, null, null, 'NEW 2']);

  await page.getByLabel('Find a car by its last digits').fill('34');
  await expect(spot(page, 4)).toBeHidden();
  await expect(spot(page, 2, 'ABCX 1234')).toBeVisible();
});

test('a blue flag binds at once, says when it is unsent, and holds all but an earlier move', async ({
  company,
  openApp,
}) => {
  const track = await company.addTrack(2);
  await addWaiting(company, 1);
  const crew = await openApp(await company.addUser('crew', 'Day Crew'), { path: 'tracks' });
  const desk = await openApp(company.admin, { path: 'tracks', screen: 'desk' });

  await expect(spot(crew, 1)).toBeVisible();
  await goOffline(crew);
  await button(crew, 'Raise flag on Track 1').click();
  await expect(crew.getByText(/Not sent yet/)).toBeVisible();
  await goOnline(crew);
  await expect(desk.getByText('Blue flag on Track 1')).toBeVisible();
  await expect(crew.getByText(/Not sent yet/)).toBeHidden();

  await tap(button(desk, /^WAIT 1/), spot(desk, 1, 'Empty, Blue flag'));
  await expect(desk.getByText('Track 1 is under a blue flag (Day Crew)')).toBeVisible();
  await expectAccessible(desk);

  await button(desk, 'Dismiss').click();
  await tap(button(desk, 'Set the time'), button(desk, 'It happened earlier'));
  const anHourAgo = new Date(hoursAgo(1)).toLocaleString('sv', { timeZone: company.company.timezone });
  await desk.getByLabel('When it happened').fill(anHourAgo.slice(0, 16).replace(' ', 'T'));
  await tap(button(desk, 'Done'), spot(desk, 1, 'Empty, Fits'));
  await expectOn(company, track, ['WAIT 1', null]);

  await tap(button(crew, 'Take down'), button(crew, 'Take it down'));
  await expect(desk.getByText('Blue flag on Track 1')).toBeHidden();
});
