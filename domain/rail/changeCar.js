import { localDate } from '../calendar.js';
import { invalid } from '../errors.js';
import { TABLES } from '../tables/index.js';
import { carFollowers } from './followers.js';
import { spotIdOf } from './layout.js';
import { CAR_STATES, carCan, carState } from './vocabulary.js';

export function requireCan(car, verb) {
  if (carCan(car, verb)) return;
  const state = CAR_STATES[carState(car)].label.toLowerCase();
  throw invalid(carState(car) === 'expected' ? `${car.carNumber} has not arrived yet` : `${car.carNumber} is ${state}`);
}

/** Adds the fields that follow from others. */
function withDerived(records, before, fields) {
  const car = { ...before, ...fields };
  const derived = { trackId: spotIdOf(car) && records.need('spots', spotIdOf(car)).trackId };
  if (car.arrivedAt !== before.arrivedAt) {
    derived.arrivedOn = car.arrivedAt && localDate(car.arrivedAt, records.company.timezone);
  }
  // Once its clock runs, a visit's demurrage stays with its first customer.
  if (car.customerId !== before.customerId && !(before.arrivedAt && before.billedCustomerId)) {
    derived.billedCustomerId = car.customerId;
  }
  return { ...derived, ...fields };
}

function differences(car, fields) {
  const before = {};
  const after = {};
  for (const name in fields) {
    if (fields[name] === car[name]) continue;
    before[name] = car[name];
    after[name] = fields[name];
  }
  return { before, after };
}

const carFields = (fields) =>
  Object.fromEntries(
    Object.entries(fields).filter(([name, value]) => value !== undefined && name in TABLES.railcars.blank),
  );

function appendEvent(records, before, car, event, act) {
  const saved = records.add('railcarEvents', {
    id: act.newId(`${car.id} event ${car.eventCount}`),
    railcarId: car.id,
    carNumber: car.carNumber,
    yardId: car.yardId,
    number: car.eventCount,
    actionId: act.id,
    at: act.at,
    recordedAt: act.now,
    byUserId: act.user.id,
    fromSpotId: before && spotIdOf(before),
    toSpotId: spotIdOf(car),
    lat: act.lat,
    lng: act.lng,
    ...event,
  });
  for (const follow of carFollowers()) follow(records, { before, car, event: saved }, act);
  return records.get('railcars', car.id);
}

/** The one way to make a car. `event` has `kind`, and may have `at`. */
export function createCar(records, id, fields, event, act) {
  const { blank } = TABLES.railcars;
  const { after } = differences(blank, withDerived(records, blank, carFields(fields)));
  const car = records.add('railcars', { ...after, id, createdAt: act.now, eventCount: 1, lastActionId: act.id });
  return appendEvent(records, null, car, { ...event, after }, act);
}

/** The one way to change a car: it also appends `event`, which has `kind` and may have `at` and `reason`. */
export function changeCar(records, { id }, fields, event, act) {
  const before = records.need('railcars', id);
  const changes = differences(before, withDerived(records, before, carFields(fields)));
  const car = records.patch('railcars', id, {
    ...changes.after,
    eventCount: before.eventCount + 1,
    lastActionId: act.id,
  });
  return appendEvent(records, before, car, { ...event, ...changes }, act);
}

/** Like `changeCar`, but leaves no event when nothing differs. */
export function changeCarIfDifferent(records, { id }, fields, event, act) {
  const car = records.need('railcars', id);
  const differs = Object.entries(carFields(fields)).some(([name, value]) => car[name] !== value);
  return differs ? changeCar(records, car, fields, event, act) : car;
}
