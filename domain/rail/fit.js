import { RuleError } from '../errors.js';
import { carsOnTrack, feetUsed, flagsOn, inTheWay, placedCarOn, positionOf, spotName } from './layout.js';
import { carLength, HOLD_KINDS } from './vocabulary.js';

// Why a car may not, or should not, go on a spot. Apart from the act, so that the board can say it beforehand.

export const spotTaken = (spotId, car) =>
  new RuleError('spot_taken', 'Spot taken — refresh', {
    details: { spotId, railcarId: car.id, carNumber: car.carNumber },
  });

/** The refusal for moving a car on or off a track at `at`, or null. */
export function protection(records, trackId, at) {
  const flags = flagsOn(records, trackId).filter((flag) => at >= flag.raisedAt);
  if (!flags.length) return null;
  const owners = flags.map((flag) => records.get('users', flag.userId).name).join(', ');
  return new RuleError('track_protected', `${records.get('tracks', trackId).name} is under a blue flag (${owners})`);
}

/** The refusal that any car would meet on this spot whether or not it is empty, or null. */
export function closure(records, spot, at) {
  const outOfService = () => new RuleError('spot_out_of_service', `${spotName(records, spot.id)} is out of service`);
  return protection(records, spot.trackId, at) ?? (spot.outOfService ? outOfService() : null);
}

/** The refusal for putting this one car on this spot, or null. */
export function refusalFor(records, car, spot, at) {
  const other = placedCarOn(records, spot.id);
  return closure(records, spot, at) ?? (other && other.id !== car.id ? spotTaken(spot.id, other) : null);
}

export const servesKind = (spot, kind) => !kind || !spot.commodityKinds.length || spot.commodityKinds.includes(kind);
export const allowsHazmat = (spot, car) => !car.unNumber || spot.hazmatAllowed;

/** Released cars leave first, and cars with no due-out date last. */
export const dueOrder = (car) => (car.status === 'released' ? '0' : (car.dueOutDate ?? '9'));

/** Those of `others` that are due out sooner than `car`, and would have one more blocker with it at `position`. */
function buriedBy(records, car, track, position, others) {
  const sooner = others.filter((other) => dueOrder(other) < dueOrder(car));
  if (!sooner.length) return [];
  const without = others.map((other) => positionOf(records, other));
  const blockerCount = (positions, at) =>
    inTheWay(
      track.openEnd,
      positions.filter((taken) => taken < at),
      positions.filter((taken) => taken > at),
    ).length;
  return sooner.filter((other) => {
    const at = positionOf(records, other);
    return blockerCount([...without, position], at) > blockerCount(without, at);
  });
}

/** What is unwise but allowed about `car` standing on `spot`, as `{code, message}`. */
export function warningsFor(records, car, spot) {
  const warnings = [];
  const warn = (code, message) => warnings.push({ code, message });
  const track = records.get('tracks', spot.trackId);
  const commodity = car.commodityId && records.get('commodities', car.commodityId);
  // A released car on the spot itself makes way.
  const others = carsOnTrack(records, track.id).filter(
    (other) => other.id !== car.id && other.standingSpotId !== spot.id,
  );

  if (!servesKind(spot, commodity?.kind)) {
    warn('commodity_not_served', `${spotName(records, spot.id)} does not serve ${commodity.name}`);
  }
  if (!allowsHazmat(spot, car)) warn('hazmat_not_allowed', `${spotName(records, spot.id)} is not meant for hazmat`);
  const excess = track.lengthFeet ? feetUsed(others) + carLength(car) - track.lengthFeet : 0;
  if (excess > 0) warn('over_length', `${track.name} is ${excess} ft over its length`);
  if (car.holdKind) warn('on_hold', `${car.carNumber} is on hold: ${HOLD_KINDS[car.holdKind].label.toLowerCase()}`);
  const [first, ...more] = buriedBy(records, car, track, spot.position, others);
  if (first) {
    const buried = more.length ? `${first.carNumber} and ${more.length} more` : first.carNumber;
    warn('buries_car', `${car.carNumber} buries ${buried}, due out sooner`);
  }
  return warnings;
}
