import { expect, expectAccessible, hoursAgo, test } from './support/index.js';

test('a car 5 days in on 3 free days at 50 shows 2 days and 100, and can be released and corrected', async ({
  company,
  openApp,
}) => {
  const { admin, yard } = company;
  const customer = await company.addCustomer();
  await company.addContract(customer);
  await admin.patch(`/yards/${yard.id}`, { serviceDays: [3], cutoffTime: '15:00' });
  const { spots } = await company.addTrack(2);
  // A little under 5 days, since the third chargeable day begins a minute after.
  const car = await company.addCar({ customerId: customer.id, arrivedAt: hoursAgo(119.5) });
  const near = await company.addCar({ customerId: customer.id, arrivedAt: hoursAgo(60) });
  await company.place(spots[1], car, { at: hoursAgo(100) });
  await company.place(spots[0], near);

  const page = await openApp(admin, { path: 'home' });
  const shown = (text) => page.getByText(text, { exact: true }).filter({ visible: true });
  await expect(shown('Free time ends within 24 hours')).toBeVisible();
  await shown('2 days over · $100.00').click();
  await expect(shown('2 days')).toBeVisible();
  await expect(shown('$100.00')).toBeVisible();
  await expect(shown(`Behind 1 car: ${near.carNumber}`)).toBeVisible();
  await expect(shown("Release by Tue 15:00 to make Wednesday's pull")).toBeVisible();
  await expectAccessible(page);

  await page.getByRole('button', { name: 'Release', exact: true }).click();
  await expect(shown('Released, awaiting pull')).toBeVisible();
  await page.getByRole('button', { name: 'Undo' }).click();
  await expect(shown('On spot')).toBeVisible();

  await page.getByRole('button', { name: 'Correct', exact: true }).click();
  await page
    .getByLabel('Arrived')
    .first()
    .fill(`${hoursAgo(240).slice(0, 10)}T08:00`);
  await page.getByLabel('Reason').fill('Gate log');
  await page.getByRole('button', { name: 'Save correction' }).click();
  await expect(page.getByText(/Reason: Gate log/)).toBeVisible();
  await expect(shown('$100.00')).toHaveCount(0);

  await page.getByRole('button', { name: 'It happened earlier' }).click();
  await page.getByLabel('When').fill(`${hoursAgo(48).slice(0, 10)}T08:00`);
  await page.getByRole('button', { name: 'Save', exact: true }).click();
  await expect(shown('Released, awaiting pull')).toBeVisible();
  await expect(page.getByText(/08:00 \(entered/)).toBeVisible();

  await page.getByRole('button', { name: 'Move on the board' }).click();
  await expect(shown(`Placing ${car.carNumber}`)).toBeVisible();
});

test('a clerk adds a car, holds it, departs it and finds it in history', async ({ company, openApp }) => {
  await company.addCar({ carNumber: 'OLDX 7', arrivedAt: hoursAgo(48) });
  const page = await openApp(await company.addUser('clerk'), { path: 'railcar-form', screen: 'desk' });
  const shown = (text) => page.getByText(text, { exact: true }).filter({ visible: true });
  const press = (name) => page.getByRole('button', { name, exact: true }).click();

  await page.getByLabel('Car number').fill('12');
  await press('Add car');
  await expect(page.getByText(/Use 2 to 4 letters/)).toBeVisible();
  await page.getByLabel('Car number').fill('cn-020035');
  await press('Add car');
  await expect(shown('Not billable: no contract')).toBeVisible();

  await press('Edit');
  await page.getByLabel(/^Hold/).selectOption({ label: 'Bad order' });
  await page.getByLabel('Why it is held').fill('Cracked wheel');
  await press('Save');
  await expect(page.getByText(/Hold reason: Cracked wheel/)).toBeVisible();
  await press('Depart');
  await expect(page.getByText(/^Pulled /)).toBeVisible();

  await page.goto('history');
  await expect(shown('Departed')).toBeVisible();
  await shown('Past board').click();
  await expect(shown('OLDX 7')).toBeVisible();
  await expect(shown('CN 20035')).toHaveCount(0);
});
