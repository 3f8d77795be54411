import assert from 'node:assert/strict';
import { test } from 'node:test';
import { CAR_TIMES } from '../../domain/rail/corrections.js';
import { spotIdOf } from '../../domain/rail/layout.js';
import { seededRandom } from '../services/switchPlanner/random.js';
import { ago, createRailYard } from './support/railYard.js';
import { useServer } from './support/server.js';

const STEPS = 250;
const NUMBERS = Array.from({ length: 7 }, (_, index) => `RAND ${index + 1}`);
const REBUILT = ['carNumber', 'status', 'spotId', 'standingSpotId', 'trackId', 'seals', ...Object.keys(CAR_TIMES)];

const server = useServer();

const factsOf = (car) => Object.fromEntries(REBUILT.map((name) => [name, car[name] ?? null]));
const snapshotOf = (cars) => Object.fromEntries(cars.map((car) => [car.id, factsOf(car)]));
const assertUnique = (values) => assert.deepEqual(values, [...new Set(values)]);

/** A random request as `[kind, path, body]`. Many are refused, as they would be in a yard. */
function randomRequest({ next, pick }, { yardId, spots, cars, actionIds, step }) {
  const live = cars.filter((car) => car.status !== 'departed').sort((a, b) => a.carNumber.localeCompare(b.carNumber));
  const at = ago(STEPS - step + (next() < 0.2 ? pick([3, 20]) : 0));
  const [car, other] = [pick(live), pick(live)];
  const kind = car ? pick(['add', 'place', 'place', 'swap', 'arrange', 'release', 'depart', 'undo', 'undo']) : 'add';
  const moves = (...spotIds) => [car, other].map(({ id }, index) => ({ railcarId: id, spotId: spotIds[index] }));
  const spot = pick(spots);
  const requests = {
    add: () => ['/railcars', { yardId, carNumber: pick(NUMBERS), arrivedAt: pick([null, at]), seals: `S${step}` }],
    place: () => [
      `/spots/${spot.id}/place`,
      {
        carNumber: pick(NUMBERS),
        departStandingId: pick([null, live.find((one) => one.standingSpotId === spot.id)?.id]),
      },
    ],
    swap: () => ['/railcars/arrange', { moves: moves(spotIdOf(other), spotIdOf(car)) }],
    arrange: () => ['/railcars/arrange', { moves: moves(spot.id, pick([null, pick(spots).id])) }],
    release: () => [`/railcars/${car.id}/release`],
    depart: () => [`/railcars/${car.id}/depart`],
    undo: () => [`/actions/${pick(actionIds.slice(-3))}/undo`],
  };
  const [path, body] = requests[kind]();
  return [kind, path, { ...body, at }];
}

function assertSound(cars) {
  assertUnique(cars.map(spotIdOf).filter(Boolean));
  assertUnique(cars.filter((car) => car.status !== 'departed').map((car) => car.carNumber));
  for (const car of cars) {
    assert.equal(Boolean(car.spotId), car.status === 'placed');
    assert.ok(!car.standingSpotId || car.status === 'released');
    const times = Object.keys(CAR_TIMES)
      .map((name) => car[name])
      .filter(Boolean);
    assert.deepEqual(times, times.toSorted());
  }
}

async function assertHistoryRebuilds(yard, cars) {
  const rebuilt = [];
  for (const { id } of cars) {
    rebuilt.push(Object.assign({ id }, ...(await yard.eventsOf({ id })).map((event) => event.after)));
  }
  assert.deepEqual(snapshotOf(rebuilt), snapshotOf(cars));
  const { items: tracks } = await yard.admin.get(`/tracks?yardId=${yard.yard.id}`);
  for (const spot of tracks.flatMap((track) => track.spots)) {
    assert.equal((spot.railcar ?? spot.standingRailcar)?.id, rebuilt.find((car) => spotIdOf(car) === spot.id)?.id);
  }
}

for (const seed of [1, 2]) {
  test(`random work keeps one car to a spot, and history rebuilds the board (seed ${seed})`, async () => {
    const random = seededRandom(seed);
    const yard = await createRailYard(server);
    const spots = [...(await yard.addTrack(3)).spots, ...(await yard.addTrack(3)).spots];
    const history = [];
    const accepted = new Set();
    let cars = [];

    for (let step = 0; step < STEPS; step++) {
      const actionIds = history.map((entry) => entry.actionId);
      const [kind, path, body] = randomRequest(random, { yardId: yard.yard.id, spots, cars, actionIds, step });
      const reply = await yard.attempt(path, body);
      const before = snapshotOf(cars);
      cars = (await yard.admin.get('/railcars?limit=200')).items;
      assertSound(cars);
      if (reply.status >= 400) {
        assert.ok([404, 409, 422].includes(reply.status), `${path}: ${JSON.stringify(reply.body)}`);
        assert.deepEqual(snapshotOf(cars), before, 'a refusal changes nothing');
        continue;
      }
      const last = history.at(-1);
      if (last && path.includes(last.actionId)) assert.deepEqual(snapshotOf(cars), last.before, 'Undo restores all');
      history.push({ actionId: reply.body.actionId, before });
      accepted.add(kind);
      if (history.length % 40 === 0) await assertHistoryRebuilds(yard, cars);
    }
    await assertHistoryRebuilds(yard, cars);
    assert.equal(accepted.size, 7, 'every kind of action was accepted at least once');
  });
}
