import { invalid } from '../errors.js';
import { carOn, placedCarOn, spotIdOf, spotsOf } from './layout.js';

// Turns what a person means (set a cut, swap, shove) into the moves of one write.

export const moveTo = (car, spotId) => ({ railcarId: car.id, spotId, fromSpotId: spotIdOf(car) });

/** `start`, and the spots in service beyond it. `direction` is 1 for higher spots and -1 for lower. */
function spotsFrom(records, start, direction) {
  const spots = spotsOf(records, records.get('tracks', start.trackId)).filter(
    (spot) => spot.id === start.id || (!spot.outOfService && Math.sign(spot.position - start.position) === direction),
  );
  return direction > 0 ? spots : spots.reverse();
}

/** A spot for each car of a cut, from `start` upward or else downward. Null when neither way has room. */
export function spotsForCut(records, cars, start) {
  const isOpen = (spot) => {
    const placed = placedCarOn(records, spot.id);
    return !placed || cars.some((car) => car.id === placed.id);
  };
  const runs = [1, -1].map((direction) => spotsFrom(records, start, direction).slice(0, cars.length));
  return runs.find((run) => run.length === cars.length && run.every(isOpen)) ?? null;
}

export const noRoomForCut = (count, start) => invalid(`No room for ${count} cars in a row from spot ${start.position}`);

export const swapMoves = (car, other) => [moveTo(car, spotIdOf(other)), moveTo(other, spotIdOf(car))];

/**
 * Pushes the car on `start`, and those coupled ahead of it, one spot along. `leaving` is a car that gives up its spot in
 * the same write. Null when the cars would run off the track.
 */
export function shoveMoves(records, start, direction, leaving) {
  const spots = spotsFrom(records, start, direction);
  const gap = spots.findIndex((spot) => [undefined, leaving?.id].includes(carOn(records, spot.id)?.id));
  if (gap < 1) return null;
  return spots.slice(0, gap).map((spot, index) => moveTo(carOn(records, spot.id), spots[index + 1].id));
}
