import assert from 'node:assert/strict';
import { before, describe, test } from 'node:test';
import { assertRefusal } from './support/company.js';
import { ago, createRailYard } from './support/railYard.js';
import { useServer } from './support/server.js';

const server = useServer();
describe('visits', () => {
  let yard;
  before(async () => {
    yard = await createRailYard(server);
  });

  const tryAdd = (fields) => yard.attempt('/railcars', { yardId: yard.yard.id, ...fields });

  test('every way of writing a number is one car, found by its last digits', async () => {
    assert.equal((await yard.addCar({ carNumber: 'cn-020035' })).carNumber, 'CN 20035');
    for (const carNumber of ['CN 0000020035', 'CN20035', 'c.n. 20035', 'CN 0', 'C 12', 'ABCDE 1', 'CN 1234567', '']) {
      assertRefusal(await tryAdd({ carNumber }), 422, 'invalid', 'carNumber');
    }
    assert.deepEqual(
      (await yard.admin.get('/railcars?q=0035')).items.map((car) => car.carNumber),
      ['CN 20035'],
    );
  });

  test('a car that comes back is a new visit, but never from before its departure', async () => {
    const first = await yard.addCar({ arrivedAt: ago(50) });
    const { carNumber } = first;
    const { spots } = await yard.addTrack(1);
    const departed = await yard.step('depart', first, { at: ago(20) });
    assert.deepEqual([departed.releasedAt, departed.departedAt], [ago(20), ago(20)]);
    assertRefusal(await tryAdd({ carNumber, arrivedAt: ago(21) }), 422, 'invalid', 'arrivedAt');
    assertRefusal(await yard.attempt(`/spots/${spots[0].id}/place`, { carNumber, at: ago(21) }), 422, 'invalid', 'at');
    const second = await yard.addCar({ carNumber, arrivedAt: ago(19) });
    assert.notEqual(second.id, first.id);
    assertRefusal(
      await yard.tryStep('correct', second, { arrivedAt: ago(21), reason: 'Typo' }),
      422,
      'invalid',
      'arrivedAt',
    );
  });

  test('times stay in order and out of the future', async () => {
    const { spots } = await yard.addTrack(1);
    assertRefusal(await tryAdd({ carNumber: 'SOON 1', arrivedAt: ago(-1) }), 422, 'invalid', 'arrivedAt');
    const car = await yard.addCar({ arrivedAt: ago(10) });
    await yard.place(spots[0], car, { at: ago(8) });
    for (const at of [ago(11), ago(9), ago(-1)])
      assertRefusal(await yard.tryStep('release', car, { at }), 422, 'invalid', 'at');
    await yard.step('release', car, { at: ago(6) });
    assertRefusal(await yard.tryStep('depart', car, { at: ago(7) }), 422, 'invalid', 'at');
    assert.equal((await yard.step('depart', car, { at: ago(-0.05) })).releasedAt, ago(6));
  });

  test('only an expected car can be removed, and it cannot be released', async () => {
    const expected = await yard.addCar({ arrivedAt: null });
    assertRefusal(await yard.tryStep('release', expected), 422, 'invalid');
    assertRefusal(await yard.tryStep('remove', await yard.addCar()), 422, 'invalid');
    await yard.step('remove', expected);
    assert.deepEqual((await yard.admin.get(`/railcars?q=${expected.carNumber}`)).items, []);
  });

  test("a car takes its shipment's customer and commodity, and its release warns until it is empty", async () => {
    const [customer, commodity] = [await yard.addCustomer(), await yard.addCommodity()];
    const { id: shipmentId } = await yard.admin.post('/shipments', {
      yardId: yard.yard.id,
      customerId: customer.id,
      direction: 'inbound',
      mode: 'rail',
      reference: 'BOL 1',
      expectedAt: ago(0),
      lines: [{ commodityId: commodity.id, quantity: 40 }],
    });
    const [full, empty] = [await yard.addCar({ shipmentId }), await yard.addCar({ shipmentId, loadState: 'empty' })];
    assert.deepEqual([full.customerId, full.commodityId], [customer.id, commodity.id]);
    assert.deepEqual(
      (await yard.step('release', full)).warnings.map(({ code }) => code),
      ['goods_remain'],
    );
    assert.deepEqual((await yard.step('release', empty)).warnings, []);
  });

  test('a hold needs a reason, which goes with it', async () => {
    assertRefusal(await tryAdd({ carNumber: 'HELD 1', holdKind: 'rejected' }), 422, 'invalid', 'holdReason');
    const car = await yard.addCar({ holdKind: 'rejected', holdReason: 'Wet load' });
    assert.equal((await yard.admin.patch(`/railcars/${car.id}`, { holdKind: null })).holdReason, null);
  });

  test('the office corrects a time with a reason, which history keeps and Undo does not touch', async () => {
    const [crew, clerk] = [await yard.addUser('crew'), await yard.addUser('clerk')];
    const car = await yard.addCar({ arrivedAt: ago(10) });
    await crew.post(`/railcars/${car.id}/release`, { at: ago(5) });
    const correct = (body, who = clerk) => yard.tryStep('correct', car, { reason: 'Gate log', ...body }, who);
    assertRefusal(await correct({ arrivedAt: ago(12) }, crew), 403, 'forbidden');
    assertRefusal(await correct({ arrivedAt: ago(12), reason: '' }), 422, 'invalid', 'reason');
    assertRefusal(await correct({ arrivedAt: ago(4) }), 422, 'invalid', 'arrivedAt');
    assertRefusal(await correct({ departedAt: ago(1) }), 422, 'invalid', 'departedAt');
    const { body } = await correct({ arrivedAt: ago(12) });
    const event = (await yard.eventsOf(car)).at(-1);
    assert.deepEqual(
      [event.kind, event.reason, event.byUserId, event.before.arrivedAt, event.after.arrivedAt],
      ['corrected', 'Gate log', clerk.user.id, ago(10), ago(12)],
    );
    assertRefusal(await yard.tryUndo(body), 422, 'invalid');
  });

  test('Undo restores every car of an action, and only adds to history', async () => {
    const { spots } = await yard.addTrack(1);
    const [standing, expected] = [await yard.addCar(), await yard.addCar({ arrivedAt: null })];
    await yard.place(spots[0], standing);
    await yard.step('release', standing);
    const placement = await yard.place(spots[0], expected, { departStandingId: standing.id });
    await yard.undo(placement);
    const [back, waiting] = [await yard.reload(standing), await yard.reload(expected)];
    assert.deepEqual([back.status, back.standingSpotId, back.departedAt], ['released', spots[0].id, null]);
    assert.deepEqual(
      [waiting.status, waiting.spotId, waiting.arrivedAt, waiting.placedAt],
      ['inbound', null, null, null],
    );
    assert.deepEqual(
      (await yard.eventsOf(expected)).map((event) => event.kind),
      ['expected', 'placed', 'undone'],
    );
    assertRefusal(await yard.tryUndo(placement), 409, 'car_moved');
  });

  test('Undo is refused once the car has changed, its spot is taken or its number has come back', async () => {
    const { spots } = await yard.addTrack(1);
    const car = await yard.addCar({ arrivedAt: ago(9) });
    const placement = await yard.place(spots[0], car, { at: ago(8) });
    const departure = await yard.step('depart', car, { at: ago(7) });
    assertRefusal(await yard.tryUndo(placement), 409, 'car_moved');
    const rival = await yard.place(spots[0], await yard.addCar());
    assertRefusal(await yard.tryUndo(departure), 409, 'spot_taken');
    await yard.undo(rival);

    const again = await yard.addCar({ carNumber: car.carNumber, arrivedAt: ago(6) });
    assertRefusal(await yard.tryUndo(departure), 422, 'invalid');
    await yard.step('depart', again);
    assertRefusal(await yard.tryUndo(departure), 422, 'invalid');
  });

  test('the activity log pages latest first, and the past board follows moves and corrections', async () => {
    const { id: yardId } = await yard.admin.post('/yards', { name: 'North' });
    const { spots } = await yard.addTrack(2, { yardId });
    const car = await yard.addCar({ yardId, arrivedAt: ago(50) });
    await yard.place(spots[0], car, { at: ago(40) });
    await yard.place(spots[1], car, { at: ago(30) });
    await yard.step('release', car, { at: ago(20) });
    await yard.step('depart', car, { at: ago(10) });

    const first = await yard.admin.get(`/yards/${yardId}/activity?limit=3`);
    const rest = await yard.admin.get(`/yards/${yardId}/activity?cursor=${first.nextCursor}`);
    assert.deepEqual(
      [...first.items, ...rest.items].map((event) => event.kind),
      ['departed', 'released', 'moved', 'placed', 'arrived'],
    );

    const boardAt = async (hours) =>
      (await yard.admin.get(`/yards/${yardId}/past-board?at=${ago(hours)}`)).items.map((row) => [
        row.state,
        row.spotId,
      ]);
    const [waiting, onFirst, standing] = [[['waiting', null]], [['placed', spots[0].id]], [['released', spots[1].id]]];
    assert.deepEqual(await Promise.all([55, 45, 35, 25, 15, 5].map(boardAt)), [
      [],
      waiting,
      onFirst,
      [['placed', spots[1].id]],
      standing,
      [],
    ]);
    await yard.step('correct', car, { placedAt: ago(46), departedAt: ago(4), reason: 'Gate log' });
    assert.deepEqual(await Promise.all([45, 5].map(boardAt)), [onFirst, standing]);

    const { admin: stranger } = await createRailYard(server);
    for (const path of [
      `/yards/${yardId}/activity`,
      `/yards/${yardId}/past-board?at=${ago(5)}`,
      `/railcars/${car.id}/events`,
    ]) {
      assertRefusal(await stranger.request('GET', path), 404, 'not_found');
    }
  });
});
