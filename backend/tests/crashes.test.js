import assert from 'node:assert/strict';
import { randomInt, randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { setTimeout as sleep } from 'node:timers/promises';
import { decimal } from '../../domain/decimal.js';
import { newAccount } from './support/billing.js';
import { apiClient, createCompany } from './support/company.js';
import { eventually } from './support/eventually.js';
import { allRows, newInstallation, withDatabaseOf } from './support/installation.js';
import { photoForm, samplePhoto } from './support/photos.js';
import { startProcess } from './support/process.js';

// `npm run test:kills` makes it 50.
const KILLS = Number(process.env.KILLS ?? 3);
const TONS = 1_000_000;

/** Each kind of write gives `{path, body}`, and `made`: the table and id of the row that it must leave. */
async function kindsOfWrite(company) {
  const { admin, yard } = company;
  const { spots } = await company.addTrack(2);
  const cars = [
    await company.place(spots[0], await company.addCar()),
    await company.place(spots[1], await company.addCar()),
  ];
  const account = await newAccount(company);
  const item = await account.receive(TONS);
  const { locationId } = await account.split(item, 1);
  let [serial, swaps] = [0, 0];
  return {
    addCar: (id) => ({
      made: 'railcars',
      path: '/railcars',
      body: { id, yardId: yard.id, carNumber: `KILX ${++serial}` },
    }),
    split: (id) => ({
      made: 'items',
      path: '/move',
      body: { itemId: item.id, toLocationId: locationId, quantity: 1, newItemId: id },
    }),
    swap() {
      swaps++;
      const move = (car, index) => ({
        railcarId: car.id,
        fromSpotId: spots[(index + swaps + 1) % 2].id,
        spotId: spots[(index + swaps) % 2].id,
      });
      return { path: '/railcars/arrange', body: { moves: cars.map(move) } };
    },
    async upload(id) {
      const photo = await samplePhoto(300);
      return {
        made: 'photos',
        path: '/photos',
        photo,
        body: photoForm({ id, ownerType: 'railcar', ownerId: cars[0].id }, photo),
      };
    },
    token: admin.token,
  };
}

function assertWhole(tables, acknowledged) {
  const { railcars, railcarEvents, items, movements, writes, counters } = tables;
  const ids = Object.fromEntries(
    Object.entries(tables).map(([table, rows]) => [table, new Set(rows.map(({ id }) => id))]),
  );
  const seqs = new Set(writes.map(({ seq }) => seq));
  for (const { made, id, seq } of acknowledged)
    assert.ok(seqs.has(seq) && (!made || ids[made].has(id)), `lost write ${seq}`);
  assert.equal(new Set(acknowledged.map(({ seq }) => seq)).size, acknowledged.length, 'a counter value was used again');
  assert.equal(writes.length, counters[0].seq);

  const events = new Map(railcarEvents.map((event) => [`${event.railcarId} ${event.number}`, event]));
  assert.equal(
    events.size,
    railcars.reduce((sum, car) => sum + car.eventCount, 0),
  );
  for (const car of railcars) assert.equal(events.get(`${car.id} ${car.eventCount}`).toSpotId, car.spotId);
  assert.equal(Number(items.reduce((sum, item) => sum.plus(item.quantity), decimal(0))), TONS);
  assert.equal(movements.length, items.length);
}

test(`${KILLS} kills during writes and uploads lose nothing acknowledged, and leave nothing half done`, async (t) => {
  const env = await newInstallation();
  let server = await startProcess(env);
  t.after(() => server.stop('SIGKILL'));
  const { token, ...kinds } = await kindsOfWrite(await createCompany(server));
  const acknowledged = [];
  const { addCar, split, swap, upload } = kinds;
  const devices = [addCar, addCar, split, split, swap, upload, upload].map((next) => ({ next, pending: null }));

  /** As the app does: a write that got no reply is sent again, with the same key. */
  async function sendNext(device) {
    const id = randomUUID();
    const write = (device.pending ??= { id, ...(await device.next(id)) });
    const reply = await apiClient(server.url, token)
      .request('POST', write.path, write.body, { 'idempotency-key': write.id })
      .catch(() => null);
    if (!reply) return false;
    assert.ok(reply.status < 300, `${write.path}: ${JSON.stringify(reply.body)}`);
    acknowledged.push({ ...write, body: null, seq: Number(reply.headers.get('x-change')) });
    device.pending = null;
    return true;
  }

  for (let kill = 0; kill < KILLS; kill++) {
    const before = acknowledged.length;
    const working = Promise.all(
      devices.map(async (device) => {
        while (await sendNext(device));
      }),
    );
    await Promise.race([working, eventually(() => assert.ok(acknowledged.slice(before).some(({ photo }) => photo)))]);
    await sleep(randomInt(150));
    await server.stop('SIGKILL');
    await working;
    server = await startProcess(env);
    assertWhole(await withDatabaseOf(env, allRows), acknowledged);
  }

  for (const device of devices) assert.ok(await sendNext(device));
  const tables = await withDatabaseOf(env, allRows);
  assertWhole(tables, acknowledged);
  const sent = (table) => acknowledged.filter(({ made }) => made === table);
  assert.deepEqual(
    [tables.railcars.length - 2, tables.items.length - 2, tables.photos.length],
    ['railcars', 'items', 'photos'].map((table) => sent(table).length),
  );
  for (const { id, photo } of sent('photos')) {
    assert.ok(
      (await apiClient(server.url, token).get(`/photos/${id}/file`)).equals(Buffer.from(await photo.arrayBuffer())),
    );
  }
  t.diagnostic(`${acknowledged.length} writes, ${sent('photos').length} of them uploads`);
});
