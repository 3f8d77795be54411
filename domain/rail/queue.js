import { demurrageOf } from '../demurrage.js';
import { liveCar, spotIdOf } from './layout.js';
import { carState } from './vocabulary.js';

// Sorts after every instant.
const LAST = '9';

/** A yard's cars that are on no spot, most urgent first. */
export function carsOffSpot(records, yardId, now) {
  const cars = records.by('railcars', 'yardId', yardId).filter((car) => !spotIdOf(car));
  const inState = (state, urgency) =>
    cars
      .filter((car) => carState(car) === state)
      .map((car) => ({ car, key: `${urgency(car)} ${car.carNumber}` }))
      .sort((a, b) => (a.key < b.key ? -1 : 1))
      .map(({ car }) => car);
  return {
    waiting: inState('waiting', (car) => `${demurrageOf(records, car, now)?.freeUntil ?? LAST} ${car.arrivedAt}`),
    expected: inState('expected', (car) => car.etaAt ?? LAST),
    released: inState('released', (car) => car.releasedAt),
  };
}

/** One character wrong, missing or extra, or two neighbours swapped. */
function isOneSlipAway(a, b) {
  if (a === b) return false;
  let at = 0;
  while (a[at] === b[at]) at += 1;
  const sameAfter = (skipA, skipB) => a.slice(at + skipA) === b.slice(at + skipB);
  const swapped = a[at] === b[at + 1] && a[at + 1] === b[at] && sameAfter(2, 2);
  return swapped || sameAfter(1, 1) || sameAfter(1, 0) || sameAfter(0, 1);
}

/** Those of `cars` that an unknown number may be a slip for. */
export const likelyMeant = (records, cars, carNumber) =>
  liveCar(records, carNumber) ? [] : cars.filter((car) => isOneSlipAway(car.carNumber, carNumber));
