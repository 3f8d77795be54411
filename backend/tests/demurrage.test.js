import assert from 'node:assert/strict';
import { before, describe, test } from 'node:test';
import { assertRefusal } from './support/company.js';
import { ago, createRailYard } from './support/railYard.js';
import { useServer } from './support/server.js';
import { addTime, DAY, MINUTE } from '../../domain/calendar.js';

const server = useServer();
describe('demurrage', () => {
  let yard;
  before(async () => {
    yard = await createRailYard(server);
  });

  async function contracted(terms) {
    const customer = await yard.addCustomer();
    await yard.addContract(customer, terms);
    return customer;
  }
  const owed = ({ demurrage }) => demurrage && [demurrage.days, demurrage.charge, demurrage.level];

  test('whole minutes count, in 24-hour days', async () => {
    const { id: customerId } = await contracted();
    const arrivedAt = ago(200);
    for (const [stay, expected] of [
      [3 * DAY, [0, '0.00', 'free']],
      [3 * DAY + MINUTE, [1, '50.00', 'over']],
      [5 * DAY, [2, '100.00', 'over']],
      [5 * DAY + 20_000, [2, '100.00', 'over']],
      [5 * DAY + MINUTE, [3, '150.00', 'over']],
    ]) {
      const car = await yard.addCar({ customerId, arrivedAt });
      assert.deepEqual(owed(await yard.step('release', car, { at: addTime(arrivedAt, stay) })), expected);
    }
  });

  test('a running clock is amber in its last 24 hours, then red; an expected car has none', async () => {
    const { id: customerId } = await contracted();
    const after = async (arrivedAt) => owed(await yard.addCar({ customerId, arrivedAt }));
    assert.deepEqual(await after(ago(47)), [0, '0.00', 'free']);
    assert.deepEqual(await after(ago(49)), [0, '0.00', 'soon']);
    assert.deepEqual(await after(ago(119)), [2, '100.00', 'over']);
    assert.equal(await after(null), null);
  });

  test('a release on day 3 that syncs on day 5 owes nothing, even after someone departed the car', async () => {
    const car = await yard.addCar({ customerId: (await contracted()).id, arrivedAt: ago(119) });
    assert.deepEqual(owed(await yard.step('depart', car)), [2, '100.00', 'over']);
    const released = await yard.step('release', car, { at: ago(50) });
    assert.deepEqual([released.status, ...owed(released)], ['departed', 0, '0.00', 'free']);
    const event = (await yard.eventsOf(car)).at(-1);
    assert.ok(event.at === ago(50) && event.recordedAt > ago(1));
  });

  test('the contract is that of the local date of arrival, and without one there is no figure', async () => {
    const customer = await contracted({ startDate: '2024-01-01', endDate: '2024-01-31' });
    await yard.addContract(customer, { startDate: '2024-02-01', demurrageRate: 75 });
    const rateFor = async (arrivedAt) => (await yard.addCar({ customerId: customer.id, arrivedAt })).demurrage?.rate;
    // Midnight in Chicago is 06:00 UTC.
    assert.equal(Number(await rateFor('2024-02-01T05:59:00.000Z')), 50);
    assert.equal(Number(await rateFor('2024-02-01T06:00:00.000Z')), 75);
    assert.equal(await rateFor('2023-12-31T12:00:00.000Z'), undefined);
    assert.equal((await yard.addCar({ arrivedAt: ago(119) })).demurrage, null);
  });

  test('demurrage stays with the first customer until the office moves it, with a reason', async () => {
    const [first, second] = [await contracted(), await contracted({ demurrageRate: 80 })];
    const car = await yard.addCar({ customerId: first.id, arrivedAt: ago(119) });
    const reloaded = await yard.admin.patch(`/railcars/${car.id}`, { customerId: second.id });
    assert.deepEqual([reloaded.billedCustomerId, reloaded.demurrage.charge], [first.id, '100.00']);
    assertRefusal(await yard.tryStep('correct', car, { billedCustomerId: second.id }), 422, 'invalid', 'reason');
    const moved = await yard.step('correct', car, { billedCustomerId: second.id, reason: 'Wrong waybill' });
    assert.equal(moved.demurrage.charge, '160.00');
  });
});
