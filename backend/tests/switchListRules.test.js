import assert from 'node:assert/strict';
import { test } from 'node:test';
import { listText } from '../../domain/switching/listText.js';
import { memoryYard } from './support/memoryYard.js';

/** Spots 1 and 3 hold released cars and spot 2 one that stays; the list pulls both and fills spots 3 and 4. */
function setUp() {
  const yard = memoryYard('2027-01-06T15:00:00.000Z');
  const track = yard.addTrack({ name: 'Track 1', spotCount: 4 });
  const cars = [1, 2, 3, 4, 5].map((n) => yard.addCar(`WXYX ${n}`));
  yard.perform('updateCar', { id: cars[4].id, unNumber: 'UN1203', carType: 'tank', loadState: 'loaded' });
  for (const n of [0, 1, 2]) yard.place(cars[n], track.spots[n]);
  yard.perform('releaseCars', { railcarIds: [cars[0].id, cars[2].id] });
  const contents = {
    serviceDate: '2027-01-06',
    pulls: [0, 2].map((n) => ({ railcarId: cars[n].id })),
    places: [3, 4].map((n) => ({ railcarId: cars[n].id, spotId: track.spots[n - 1].id })),
  };
  const { id } = yard.perform('addSwitchList', { yardId: yard.yardId, ...contents });
  const work = (...ticked) => yard.perform('workSwitchList', { id, done: ticked.map((n) => cars[n].id) });
  return { yard, track, cars, id, contents, work };
}

test('a sent list keeps its words and cannot be changed or deleted', () => {
  const { yard, track, cars, id, contents } = setUp();
  yard.add('blueFlags', { trackId: track.id, userId: yard.act().user.id, raisedAt: yard.now });
  const sent = yard.perform('sendSwitchList', { id });
  yard.perform('updateCar', { id: cars[4].id, loadState: 'empty' });
  assert.deepEqual(listText(yard.records, sent).trimEnd().split('\n').slice(3), [
    'Blue flag on Track 1 (Office Clerk): to be cleared before the track is worked',
    '',
    'Track 1, from spot 1',
    '  PULL   WXYX 1       Spot 1',
    '  PULL   WXYX 3       Spot 3',
    '  PLACE  WXYX 5       Spot 4 - Loaded, Tank car, HAZMAT UN1203',
    '  PLACE  WXYX 4       Spot 3',
    '  RESPOT WXYX 2       Spot 2',
  ]);
  assert.throws(() => yard.perform('replaceSwitchList', { id, ...contents }), /cannot be changed/);
  assert.throws(() => yard.perform('deleteSwitchList', { id }), /cannot be changed/);
});

test('ticking off updates the board, and logs as missed only what the board does not show done', () => {
  const { yard, track, cars, work } = setUp();
  yard.perform('departCar', { id: cars[0].id });
  const { lines } = work(2, 3);
  assert.deepEqual(
    lines.map((line) => line.outcome),
    ['done', 'done', 'missed', 'done', null],
  );
  const now = cars.map(({ id }) => yard.records.get('railcars', id));
  assert.deepEqual(
    now.map((car) => car.status),
    ['departed', 'placed', 'departed', 'placed', 'inbound'],
  );
  assert.equal(now[3].spotId, track.spots[2].id);
  const { kind, reason } = yard.records.everBy('railcarEvents', 'railcarId', cars[4].id).at(-1);
  assert.deepEqual([kind, reason], ['missed', 'Not placed on Wednesday 6 January 2027']);
  assert.throws(() => work(4), /ticked off already/);
});

test('a placement cannot be ticked while the car on its spot was not pulled', () => {
  assert.throws(() => setUp().work(3), /unless WXYX 3 was pulled/);
});
