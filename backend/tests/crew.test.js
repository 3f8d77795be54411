import assert from 'node:assert/strict';
import { test } from 'node:test';
import sharp from 'sharp';
import { assertRefusal, createCompany } from './support/company.js';
import { useServer } from './support/server.js';

const server = useServer();

async function yardWithTask() {
  const yard = await createCompany(server);
  const [crew, track, car] = [await yard.addUser('crew'), await yard.addTrack(3), await yard.addCar()];
  const link = { linkType: 'railcar', linkId: car.id, spotId: track.spots[1].id };
  const task = await yard.admin.post('/tasks', { title: 'Spot it', type: 'spot', assigneeId: crew.user.id, ...link });
  return { ...yard, crew, track, car, task };
}

test('completing a spot task places its car, and crew work only on their own tasks', async () => {
  const { crew, track, car, task, addUser, numbersOn } = await yardWithTask();
  assertRefusal(await (await addUser('crew')).request('POST', `/tasks/${task.id}/complete`), 403, 'forbidden');
  assertRefusal(await crew.request('DELETE', `/tasks/${task.id}`), 403, 'forbidden');
  assert.equal((await crew.post(`/tasks/${task.id}/start`)).status, 'in_progress');
  const done = await crew.post(`/tasks/${task.id}/complete`, { note: 'Chocked' });
  assert.deepEqual([done.status, done.note], ['done', 'Chocked']);
  assert.deepEqual(await numbersOn(track), [null, car.carNumber, null]);
});

test('placing the car from the board closes the task, and undoing opens it again', async () => {
  const { admin, track, car, task, place } = await yardWithTask();
  const { actionId } = await place(track.spots[1], car);
  const closed = await admin.get(`/tasks/${task.id}`);
  assert.deepEqual([closed.status, closed.completedBy], ['done', admin.user.id]);
  await admin.post(`/actions/${actionId}/undo`);
  assert.equal((await admin.get(`/tasks/${task.id}`)).status, 'open');
});

test('a track check applies its differences under a flag, and is refused when the track has changed', async () => {
  const { admin, crew, track, car, place, numbersOn } = await yardWithTask();
  await place(track.spots[0], car);
  await admin.post(`/tracks/${track.id}/blue-flags`);
  const walk = (shown, found) => ({
    spots: track.spots.map((spot, index) => ({
      spotId: spot.id,
      shownCarNumber: shown[index],
      carNumber: found[index],
    })),
  });
  const path = `/tracks/${track.id}/check`;
  const found = [null, null, 'NEWX 7'];
  const stale = assertRefusal(await crew.request('POST', path, walk([null, null, null], found)), 409, 'track_changed');
  assert.match(stale.message, new RegExp(`spot 1 has ${car.carNumber}`));
  await crew.post(path, walk([car.carNumber, null, null], found));
  assert.deepEqual(await numbersOn(track), found);
  const lost = await admin.get(`/railcars/${car.id}`);
  assert.deepEqual([lost.status, lost.locationUnknown], ['inbound', true]);
  assert.equal((await admin.get(`/tracks/${track.id}`)).lastCheckedBy, crew.user.id);
});

test('a failed inspection can put the car on a bad-order hold', async () => {
  const { crew, car } = await yardWithTask();
  const seen = { kind: 'arrival', sealsIntact: true, undamaged: false, placardsRight: true, loadState: 'loaded' };
  assert.equal((await crew.post(`/railcars/${car.id}/inspections`, { ...seen, hold: true })).passed, false);
  const held = await crew.get(`/railcars/${car.id}`);
  assert.deepEqual([held.holdKind, held.holdReason, held.loadState], ['bad_order', 'Damaged', 'loaded']);
});

test('only real images are stored, once, and only their company gets them', async () => {
  const { crew, anyone, car } = await yardWithTask();
  const image = await sharp({ create: { width: 40, height: 20, channels: 3, background: 'teal' } })
    .png()
    .toBuffer();
  function upload(bytes, headers) {
    const form = new FormData();
    form.append('ownerType', 'railcar');
    form.append('ownerId', car.id);
    form.append('file', new Blob([bytes], { type: 'image/png' }), 'car.png');
    return crew.request('POST', '/photos', form, headers);
  }
  assertRefusal(await upload('<svg xmlns="http://www.w3.org/2000/svg" width="1" height="1"/>'), 422, 'invalid', 'file');
  assertRefusal(await upload(Buffer.alloc(16 * 1024 * 1024)), 413, 'too_large');
  const { body: photo } = await upload(image, { 'idempotency-key': 'one' });
  await upload(image, { 'idempotency-key': 'one' });
  assert.equal((await crew.get(`/photos?ownerId=${car.id}`)).items.length, 1);
  const path = new URL(photo.url).pathname;
  assert.deepEqual((await crew.request('GET', path)).body, image);
  assertRefusal(await anyone.request('GET', path), 401, 'unauthenticated');
  assertRefusal(await (await createCompany(server)).admin.request('GET', path), 404, 'not_found');
});
