import { invalid, notFound } from '../errors.js';
import { changeCar, requireCan } from './changeCar.js';
import { closure, protection, spotTaken, warningsFor } from './fit.js';
import { placedCarOn, spotExists, spotIdOf, spotName, standingCarOn } from './layout.js';
import { carMoved, depart, refuseBeforeLatestMove, refuseEarlierVisit, timeFor } from './visits.js';

function resolveMove(records, { railcarId, spotId, fromSpotId }) {
  const car = records.need('railcars', railcarId);
  const spot = spotId ? records.need('spots', spotId) : null;
  if (spot && !spotExists(records, spot)) throw notFound('spot');
  if (fromSpotId !== undefined && fromSpotId !== spotIdOf(car)) {
    const offSpot = car.status === 'departed' ? 'has departed' : 'is on no spot now';
    const where = spotIdOf(car) ? `is on ${spotName(records, spotIdOf(car))} now` : offSpot;
    throw carMoved(car, `${car.carNumber} ${where}`);
  }
  requireCan(car, 'place');
  if (spot && records.get('tracks', spot.trackId).yardId !== car.yardId) {
    throw invalid(`${car.carNumber} belongs to ${records.get('yards', car.yardId).name}`, 'railcarId');
  }
  return { car, spot };
}

function refuseConflicts(records, moves, act, asFound) {
  const leaving = new Set(moves.map(({ car }) => car.id));
  const claimed = new Map();
  for (const { car, spot } of moves) {
    const at = timeFor(car, act);
    refuseBeforeLatestMove(car, at);
    const refusal = (car.trackId && protection(records, car.trackId, at)) ?? (spot && closure(records, spot, at));
    if (refusal && !asFound) throw refusal;
    if (!spot) continue;
    const placed = placedCarOn(records, spot.id);
    const rival = claimed.get(spot.id) ?? (placed && !leaving.has(placed.id) ? placed : null);
    if (rival) throw spotTaken(spot.id, rival);
    claimed.set(spot.id, car);
  }
}

/** The arrival that a placement at `at` implies. */
function arrivalFor(records, car, at, act) {
  if (car.arrivedAt && car.arrivedAt <= at) return car.arrivedAt;
  if (car.arrivedAt && car.arrivalTyped) throw invalid(`${car.carNumber} had not arrived by then`, 'at');
  if (act.atGiven) refuseEarlierVisit(records, car.carNumber, at, 'at');
  return at;
}

function moveOne(records, car, spot, act, asFound) {
  const at = timeFor(car, act);
  const fields = { movedAt: at, locationUnknown: !spot && asFound };
  if (car.status === 'released') {
    if (at < car.arrivedAt) throw invalid(`${car.carNumber} had not arrived by then`, 'at');
    fields.standingSpotId = spot?.id ?? null;
  } else if (spot) {
    const arrivedAt = arrivalFor(records, car, at, act);
    Object.assign(fields, { status: 'placed', spotId: spot.id, arrivedAt, placedAt: car.placedAt ?? at });
  } else {
    Object.assign(fields, { status: 'inbound', spotId: null });
  }
  const onto = spotIdOf(car) || car.status === 'released' ? 'moved' : 'placed';
  const kind = spot ? onto : asFound ? 'not_found' : 'taken_off';
  changeCar(records, car, fields, { kind, at }, act);
}

/**
 * Moves cars as one step, checking only the end state: that gives place, move, swap, shove and take off spot.
 * `requested` is `[{railcarId, spotId, fromSpotId?}]`. A released car on a spot that is filled departs if it is in
 * `departStandingIds`, and otherwise stands nowhere. `asFound` records what a track check saw, which no flag or closed
 * spot refuses; a car that it takes off its spot is marked "location unknown". Gives the cars, in order.
 */
export function moveCars(records, requested, act, { departStandingIds = [], asFound = false } = {}) {
  if (new Set(requested.map((move) => move.railcarId)).size < requested.length) {
    throw invalid('A car is listed twice', 'moves');
  }
  const moves = requested
    .map((move) => resolveMove(records, move))
    .filter(({ car, spot }) => spotIdOf(car) !== (spot?.id ?? null));
  refuseConflicts(records, moves, act, asFound);

  for (const id of departStandingIds) records.need('railcars', id);
  for (const { spot } of moves) {
    const standing = spot && standingCarOn(records, spot.id);
    if (!standing || moves.some(({ car }) => car.id === standing.id)) continue;
    if (departStandingIds.includes(standing.id)) depart(records, standing, act);
    else moveOne(records, standing, null, act, asFound);
  }
  for (const { car, spot } of moves) moveOne(records, car, spot, act, asFound);
  for (const { car, spot } of moves) {
    const warnings = spot ? warningsFor(records, records.get('railcars', car.id), spot) : [];
    for (const { code, message } of warnings) act.warn(code, message);
  }
  return requested.map(({ railcarId }) => records.get('railcars', railcarId));
}
