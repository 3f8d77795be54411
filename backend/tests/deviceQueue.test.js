import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { actionIdOf } from '../../domain/actions/define.js';
import { placeCar } from '../../domain/actions/placement.js';
import { departCar, releaseCar, updateCar } from '../../domain/actions/railcars.js';
import { carOn, liveCar, spotIdOf } from '../../domain/rail/layout.js';
import { createCompany } from './support/company.js';
import { openDevice } from './support/device.js';
import { useServer } from './support/server.js';

const server = useServer();

const boardOf = ({ engine }, track) => track.spots.map((spot) => carOn(engine.records, spot.id)?.carNumber ?? null);
const place = ({ engine }, spot, carNumber) => engine.perform(placeCar, { id: spot.id, carNumber, fromSpotId: null });

async function yardWithDevice(t) {
  const yard = await createCompany(server);
  const track = await yard.addTrack(3);
  const device = await openDevice(await yard.addUser('crew'));
  t.after(() => device.engine.close());
  return { ...yard, track, device };
}

test('writes made without signal outlive restarts and unreadable cached records, and arrive in order', async (t) => {
  const { admin, track, device } = await yardWithDevice(t);
  device.online = false;
  const { result: car } = await place(device, track.spots[0], 'ABCX 1');
  await device.engine.perform(placeCar, { id: track.spots[2].id, railcarId: car.id, fromSpotId: track.spots[0].id });
  await device.restart();
  await device.restart();
  assert.deepEqual(boardOf(device, track), [null, null, 'ABCX 1']);
  assert.ok(device.engine.pendingIds.has(car.id));

  for (const key of device.storage.values.keys())
    if (key.startsWith('records/')) device.storage.values.set(key, 'x'.repeat(3e6));
  await device.restart();
  device.online = true;
  await device.engine.sync();
  const { items } = await admin.get(`/railcars/${car.id}/events`);
  assert.deepEqual(
    items.map((event) => event.kind),
    ['arrived', 'placed', 'moved'],
  );
  assert.equal(items[1].at, car.placedAt);
  assert.equal(device.engine.pendingIds.size, 0);
});

test('a write whose reply is lost shows once throughout, and is applied once', async (t) => {
  const { admin, track, device } = await yardWithDevice(t);
  device.fault = ({ method }) => method === 'POST' && 'lose reply';
  const { result: car } = await place(device, track.spots[1], 'ABCX 2');
  await device.engine.sync();
  await device.engine.sync({ catchUp: true });
  await device.engine.save();
  await device.restart();
  assert.deepEqual(boardOf(device, track), [null, 'ABCX 2', null]);
  device.fault = () => null;
  await device.engine.sync();
  assert.equal((await admin.get(`/railcars/${car.id}/events`)).items.length, 2);
  assert.equal(device.engine.unsent.length, 0);
});

test('a refusal stays visible while the rest go on, with the car that the server already had', async (t) => {
  const { admin, track, device, addCar } = await yardWithDevice(t);
  device.online = false;
  await place(device, track.spots[0], 'ABCX 3');
  const { result: made } = await place(device, track.spots[1], 'ABCX 4');
  await device.engine.perform(updateCar, { id: made.id, seals: 'S-9' });
  await admin.post(`/spots/${track.spots[0].id}/place`, { carNumber: 'OTHX 5' });
  const known = await addCar({ carNumber: 'ABCX 4' });
  device.online = true;
  await device.engine.sync();
  await device.engine.sync();
  const refused = device.engine.queue.filter((entry) => entry.error);
  assert.deepEqual(
    refused.map(({ error }) => [error.message, error.details.carNumber]),
    [['Spot taken — refresh', 'OTHX 5']],
  );
  assert.equal((await admin.get(`/railcars/${known.id}`)).seals, 'S-9');
  assert.deepEqual(boardOf(device, track), ['OTHX 5', 'ABCX 4', null]);
});

test('a refused action that is tried again keeps its ids, so that the actions after it can follow', async (t) => {
  const { admin, track, device } = await yardWithDevice(t);
  device.online = false;
  const placed = await place(device, track.spots[0], 'ABCX 6');
  const released = await device.engine.perform(releaseCar, { id: placed.result.id });
  await device.engine.sync();
  Object.assign(device, { online: true, fault: ({ url }) => url.endsWith('/place') && 409 });
  await device.engine.sync();
  assert.equal(device.engine.queue.filter((entry) => entry.error).length, 2);
  device.fault = () => null;
  for (const { key } of [placed, released]) await device.engine.retry(key);
  await device.engine.sync();
  assert.equal((await admin.get(`/railcars/${placed.result.id}`)).status, 'released');
  assert.ok(!device.engine.queue.some((entry) => entry.error));
});

test('an action that another tab has dismissed is not sent', async (t) => {
  const { track, device, numbersOn } = await yardWithDevice(t);
  device.online = false;
  const { key } = await place(device, track.spots[0], 'ABCX 7');
  await device.engine.sync();
  await device.engine.store.removeActions([{ key }]);
  device.online = true;
  await device.engine.sync();
  assert.deepEqual([await numbersOn(track), boardOf(device, track)], Array(2).fill([null, null, null]));
});

test('a write that was done is not shown as refused when its resend is', async (t) => {
  const { admin, track, device } = await yardWithDevice(t);
  device.fault = ({ method }) => method === 'POST' && 'lose reply';
  await place(device, track.spots[0], 'ABCX 8');
  await device.engine.sync();
  await admin.patch(`/users/${device.engine.user.id}`, { role: 'viewer' });
  device.fault = () => null;
  await device.engine.sync({ catchUp: true });
  assert.deepEqual([device.engine.unsent, device.engine.queue.filter((entry) => entry.error)], [[], []]);
});

test('3 devices and 1,000 actions on a bad network: each is applied once or refused, and all boards agree', async (t) => {
  const draws = fc.sample(fc.noBias(fc.nat(1e9)), { seed: 20270106, numRuns: 40_000 });
  let drawn = 0;
  const pick = (list) => list[draws[drawn++ % draws.length] % list.length];
  const yard = await createCompany(server);
  const track = await yard.addTrack(24);
  const numbers = Array.from({ length: 30 }, (_, index) => `SIMX ${index + 1}`);
  const faults = ['lose request', 'lose reply', 503, 401, ...Array(16).fill(null)];
  const devices = [];
  while (devices.length < 3) devices.push(await openDevice(await yard.addUser('crew')));
  t.after(() => devices.forEach((device) => device.engine.close()));
  for (const device of devices) device.fault = () => pick(faults);

  function nextAction({ records }) {
    const [carNumber, spot] = [pick(numbers), pick(track.spots)];
    const car = liveCar(records, carNumber);
    if (!car) return [placeCar, { id: spot.id, carNumber, fromSpotId: null }];
    const move = [placeCar, { id: spot.id, railcarId: car.id, fromSpotId: spotIdOf(car) }];
    return pick([move, move, [releaseCar, { id: car.id }], [departCar, { id: car.id }]]);
  }

  const queued = [];
  while (queued.length < 1000) {
    const device = pick(devices);
    const happening = pick([...Array(26).fill('work'), 'signal', 'signal', 'restart', 'save']);
    if (happening === 'signal') device.online = pick([true, true, false]);
    if (happening === 'restart') await device.restart();
    if (happening === 'save') await device.engine.save();
    try {
      queued.push({ device, ...(await device.engine.perform(...nextAction(device.engine))) });
    } catch (error) {
      assert.equal(error.name, 'RuleError');
    }
    await device.engine.sync({ catchUp: pick([true, false, false]) });
  }

  for (const device of devices) Object.assign(device, { online: true, fault: () => null });
  for (const device of [...devices, ...devices]) await device.engine.sync({ catchUp: true });
  const writes = await server.app.db
    .selectFrom('writes')
    .select('actionId')
    .where('companyId', '=', yard.company.id)
    .execute();
  const applied = writes.map((write) => write.actionId);
  for (const { device, key } of queued) {
    const times = applied.filter((actionId) => actionId === actionIdOf(device.engine.user.id, key)).length;
    const refused = device.engine.queue.some((entry) => entry.key === key && entry.error);
    assert.equal(times, refused ? 0 : 1);
  }
  assert.ok(applied.length > 300);
  const { spots } = await yard.admin.get(`/tracks/${track.id}`);
  const served = spots.map((spot) => (spot.railcar ?? spot.standingRailcar)?.carNumber ?? null);
  for (const device of devices) assert.deepEqual(boardOf(device, track), served);
});
