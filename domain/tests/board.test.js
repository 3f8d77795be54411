import assert from 'node:assert/strict';
import { test } from 'node:test';
import { shoveMoves, spotsForCut } from '../rail/arrangements.js';
import { carsOffSpot, likelyMeant } from '../rail/queue.js';
import { suggestSpots } from '../rail/suggestions.js';
import { Draft } from '../records/Draft.js';
import { RecordSet } from '../records/RecordSet.js';

const NOW = '2026-03-10T12:00:00.000Z';

/** One track from a picture: "." is empty, "x" is out of service, and a capital letter is a car. */
function yardOf(picture, openEnd = 'low') {
  const records = new Draft(new RecordSet(), 'company', 0);
  const addCar = (id, more) =>
    records.add('railcars', { id, yardId: 'yard', carNumber: `TYDX ${id}`, status: 'inbound', ...more });
  records.add('tracks', { id: 't', yardId: 'yard', name: 'Track 1', spotCount: picture.length, openEnd, sortOrder: 1 });
  [...picture].forEach((mark, index) => {
    const position = index + 1;
    records.add('spots', {
      id: `s${position}`,
      trackId: 't',
      position,
      outOfService: mark === 'x',
      commodityKinds: [],
    });
    if (/[A-Z]/.test(mark)) addCar(mark, { status: 'placed', spotId: `s${position}`, trackId: 't' });
  });
  return { records, addCar, spot: (position) => records.get('spots', `s${position}`) };
}

const suggested = (records, car) => suggestSpots(records, car, NOW).map(({ spot }) => spot.position);

test('a cut runs upward past closed spots, else downward, and never through another car', () => {
  const { records, spot } = yardOf('..x.A..');
  const cutFrom = (position, cars) => spotsForCut(records, cars, spot(position))?.map((one) => one.position);
  assert.deepEqual(cutFrom(1, [{}, {}, {}]), [1, 2, 4]);
  assert.deepEqual(cutFrom(4, [{}, {}, {}]), [4, 2, 1]);
  assert.equal(cutFrom(6, [{}, {}, {}]), undefined);
  assert.deepEqual(cutFrom(4, [{ id: 'A' }, {}, {}]), [4, 5, 6]);
});

test('a shove moves the coupled cars as far as the first gap, and not off the track', () => {
  const { records, spot } = yardOf('ABx.C');
  assert.deepEqual(shoveMoves(records, spot(1), 1), [
    { railcarId: 'A', fromSpotId: 's1', spotId: 's2' },
    { railcarId: 'B', fromSpotId: 's2', spotId: 's4' },
  ]);
  assert.equal(shoveMoves(records, spot(2), -1), null);
  assert.deepEqual(shoveMoves(records, spot(2), -1, { id: 'A' }), [{ railcarId: 'B', fromSpotId: 's2', spotId: 's1' }]);
});

test('suggestions prefer reachable spots, then dedicated ones, then those deepest in', () => {
  const { records, addCar } = yardOf('...A.');
  records.add('commodities', { id: 'boards', name: 'Boards', kind: 'lumber' });
  const car = addCar('1', { commodityId: 'boards' });
  assert.deepEqual(suggested(records, car), [3, 2, 1]);

  records.patch('spots', 's1', { commodityKinds: ['lumber'] });
  records.patch('spots', 's2', { commodityKinds: ['steel'] });
  assert.deepEqual(
    suggestSpots(records, car, NOW).map(({ spot, reason }) => [spot.position, reason]),
    [
      [1, 'Serves Boards · No car in the way'],
      [3, 'No car in the way'],
      [5, 'Behind 1 car'],
    ],
  );
});

test('nothing is suggested under a blue flag, and hazmat only where it is allowed', () => {
  const { records, addCar } = yardOf('...', 'high');
  records.patch('spots', 's2', { hazmatAllowed: true });
  const car = addCar('1', { unNumber: 'UN1203' });
  assert.deepEqual(suggested(records, car), [2]);
  records.add('users', { id: 'crew', name: 'Day Crew' });
  records.add('blueFlags', { id: 'flag', yardId: 'yard', trackId: 't', userId: 'crew', raisedAt: NOW });
  assert.deepEqual(suggested(records, car), []);
});

test('waiting cars are ordered by the end of free time, and expected ones by ETA', () => {
  const { records, addCar } = yardOf('A');
  for (const [customerId, freeDays] of Object.entries({ short: 1, long: 9 })) {
    records.add('contracts', { id: customerId, customerId, startDate: '2026-01-01', freeDays, demurrageRate: '50' });
  }
  const arrived = (day) => ({ arrivedAt: `2026-03-0${day}T12:00:00.000Z`, arrivedOn: `2026-03-0${day}` });
  addCar('1', arrived(1));
  addCar('2', { ...arrived(5), billedCustomerId: 'long' });
  addCar('3', { ...arrived(9), billedCustomerId: 'short' });
  addCar('4');
  addCar('5', { etaAt: NOW });
  const { waiting, expected } = carsOffSpot(records, 'yard', NOW);
  assert.deepEqual(
    [waiting, expected].map((cars) => cars.map((car) => car.id).join()),
    ['3,2,1', '5,4'],
  );
});

test('a number one slip from a known car is questioned, unless it is in the yard itself', () => {
  const { records, addCar } = yardOf('.');
  const cars = [addCar('1234'), addCar('1235')];
  const meant = (digits) => likelyMeant(records, cars, `TYDX ${digits}`).map((car) => car.id);
  for (const slip of ['1243', '2134', '1934', '134', '12334']) assert.deepEqual(meant(slip), ['1234'], slip);
  for (const other of ['4321', '1994', '1235']) assert.deepEqual(meant(other), [], other);
});
