import { latest } from '../calendar.js';
import { invalid, notFound } from '../errors.js';
import { changeCar } from './changeCar.js';
import { spotTaken } from './fit.js';
import { spotExists, spotIdOf, spotName } from './layout.js';
import { carMoved, VOIDED } from './visits.js';
import { EVENT_KINDS } from './vocabulary.js';

/** The fields of each car as they were before the events. */
function earlierFields(events) {
  const byCar = new Map();
  for (const event of [...events].sort((a, b) => b.number - a.number)) {
    byCar.set(event.railcarId, { ...byCar.get(event.railcarId), ...(event.before ?? { ...VOIDED, trackId: null }) });
  }
  return byCar;
}

function refuseClashes(records, car) {
  const spotId = spotIdOf(car);
  if (spotId) {
    if (!spotExists(records, records.get('spots', spotId))) throw invalid(`${spotName(records, spotId)} is gone`);
    const onSpot = [...records.by('railcars', 'spotId', spotId), ...records.by('railcars', 'standingSpotId', spotId)];
    const rival = onSpot.find((other) => other.id !== car.id);
    if (rival) throw spotTaken(spotId, rival);
  }
  // A later visit counts even when it is over: the two would overlap, and both be billed.
  const cameBack = (visit) =>
    visit.id !== car.id && (visit.inPlay || (car.arrivedAt && visit.departedAt > car.arrivedAt));
  if (car.inPlay && records.everBy('railcars', 'carNumber', car.carNumber).some(cameBack)) {
    throw invalid(`${car.carNumber} has come back since, so this cannot be undone`);
  }
}

/** Restores all that one action changed on cars, by appending to their history. Gives the cars. */
export function undo(records, actionId, act) {
  const events = records.everBy('railcarEvents', 'actionId', actionId);
  if (!events.length) throw notFound('action');
  if (!events.every(({ kind }) => EVENT_KINDS[kind].undoable)) throw invalid('That cannot be undone');

  const at = latest(act.at, ...events.map((event) => event.at));
  const cars = [...earlierFields(events)].map(([id, fields]) => {
    const car = records.need('railcars', id);
    if (car.lastActionId !== actionId)
      throw carMoved(car, `${car.carNumber} has changed since, so this cannot be undone`);
    const event = { kind: 'undone', at, undoesActionId: actionId };
    return changeCar(records, car, { billedCustomerId: car.billedCustomerId, ...fields }, event, act);
  });
  for (const car of cars) refuseClashes(records, car);
  return cars;
}
