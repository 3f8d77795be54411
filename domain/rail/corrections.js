import { latest } from '../calendar.js';
import { invalid } from '../errors.js';
import { changeCarIfDifferent, requireCan } from './changeCar.js';

export const CAR_TIMES = {
  arrivedAt: { label: 'Arrived' },
  placedAt: { label: 'Placed' },
  releasedAt: { label: 'Released' },
  departedAt: { label: 'Departed' },
};

function refuseDisorder(car, changed) {
  const names = Object.keys(CAR_TIMES).filter((name) => car[name]);
  names.slice(1).forEach((name, index) => {
    const previous = names[index];
    if (car[previous] <= car[name]) return;
    const [early, late] = [previous, name].map((time) => CAR_TIMES[time].label);
    throw invalid(`${early} cannot be after ${late.toLowerCase()}`, changed[name] ? name : previous);
  });
}

/** The same car cannot be here twice at once: both visits would be billed. */
function refuseOverlap(records, car) {
  const overlaps = (other) =>
    other.id !== car.id &&
    other.arrivedAt &&
    !(other.departedAt && other.departedAt <= car.arrivedAt) &&
    !(car.departedAt && car.departedAt <= other.arrivedAt);
  if (car.arrivedAt && records.everBy('railcars', 'carNumber', car.carNumber).some(overlaps)) {
    throw invalid(`That overlaps another visit of ${car.carNumber}`, 'arrivedAt');
  }
}

/** Changes times that a visit already has, or whose demurrage it is. */
export function correct(records, car, { reason, billedCustomerId, ...input }, act) {
  requireCan(car, 'edit');
  const times = {};
  for (const name in CAR_TIMES) {
    if (!input[name] || input[name] === car[name]) continue;
    if (!car[name]) throw invalid('This has not happened yet, so there is no time to correct', name);
    act.refuseFuture(input[name], name);
    times[name] = input[name];
  }
  const corrected = { ...car, ...times };
  refuseDisorder(corrected, times);
  refuseOverlap(records, corrected);
  if (billedCustomerId) records.need('customers', billedCustomerId);

  const fields = { ...times, billedCustomerId };
  if (times.arrivedAt) fields.arrivalTyped = true;
  if (times.placedAt)
    fields.movedAt = car.movedAt === car.placedAt ? times.placedAt : latest(car.movedAt, times.placedAt);
  return changeCarIfDifferent(records, car, fields, { kind: 'corrected', reason }, act);
}
