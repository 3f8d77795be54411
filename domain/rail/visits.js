import { latest } from '../calendar.js';
import { invalid, RuleError } from '../errors.js';
import { changeCar, changeCarIfDifferent, createCar, requireCan } from './changeCar.js';
import { protection } from './fit.js';
import { liveCar } from './layout.js';

// A visit from its start to its end, apart from the moves in between.

/** A visit that never happened keeps its history, and nothing that a bill or a list would count. */
export const VOIDED = {
  voided: true,
  status: 'departed',
  spotId: null,
  standingSpotId: null,
  arrivedAt: null,
  placedAt: null,
  releasedAt: null,
  departedAt: null,
  shipmentId: null,
  customerId: null,
  billedCustomerId: null,
};

/** When the action happens to this car. With no time given, a device clock that ran a little ahead refuses nothing. */
export const timeFor = (car, act) =>
  act.atGiven ? act.at : latest(act.at, car.arrivedAt, car.movedAt, car.releasedAt);

export const carMoved = (car, message) =>
  new RuleError('car_moved', message, { details: { railcarId: car.id, carNumber: car.carNumber } });

export function refuseBeforeLatestMove(car, at) {
  if (car.movedAt && at < car.movedAt) throw carMoved(car, `${car.carNumber} was moved after that time`);
}

/** The departure of this number's latest finished visit, or null. */
export const lastDeparture = (records, carNumber) =>
  latest(...records.everBy('railcars', 'carNumber', carNumber).map((visit) => visit.departedAt));

export function refuseEarlierVisit(records, carNumber, at, field) {
  if (at < lastDeparture(records, carNumber)) {
    throw invalid(`${carNumber} departed after that time, so this belongs to its earlier visit`, field);
  }
}

export function refuseLiveNumber(records, carNumber) {
  const other = liveCar(records, carNumber);
  if (!other) return;
  const message = `${carNumber} is already on the list of ${records.get('yards', other.yardId).name}`;
  throw new RuleError('invalid', message, { fields: { carNumber: message }, details: { railcarId: other.id } });
}

/** Checks what the details refer to, and takes a new shipment's customer and commodity where none is given. */
function resolveDetails(records, car, details) {
  if (details.customerId) records.need('customers', details.customerId);
  if (details.commodityId) records.need('commodities', details.commodityId);
  const resolved = { ...details };
  if (details.holdKind === null) resolved.holdReason = null;
  if (details.holdKind && !(details.holdReason ?? car.holdReason)) throw invalid('Say why it is held', 'holdReason');
  if (!details.shipmentId || details.shipmentId === car.shipmentId) return resolved;

  const shipment = records.need('shipments', details.shipmentId);
  if (shipment.yardId !== car.yardId) throw invalid('That shipment belongs to another yard', 'shipmentId');
  const lines = [...records.everBy('shipmentLines', 'shipmentId', shipment.id)].sort((a, b) => a.position - b.position);
  resolved.customerId ??= shipment.customerId;
  resolved.commodityId ??= lines[0]?.commodityId;
  return resolved;
}

/** `arrivedAt` left out means at the action's time, null means expected, and a given one counts as typed. */
export function startVisit(records, { id, arrivedAt, ...details }, act) {
  const { yardId, carNumber } = details;
  records.need('yards', yardId);
  refuseLiveNumber(records, carNumber);
  const arrival = arrivedAt === undefined ? act.at : arrivedAt;
  act.refuseFuture(arrival, 'arrivedAt');
  if (arrivedAt || act.atGiven)
    refuseEarlierVisit(records, carNumber, arrival ?? act.at, arrivedAt ? 'arrivedAt' : 'at');
  const fields = {
    arrivalTyped: Boolean(arrivedAt),
    ...resolveDetails(records, { yardId }, details),
    status: 'inbound',
    arrivedAt: arrival,
  };
  const event = { kind: arrival ? 'arrived' : 'expected', at: arrival ?? act.at };
  return createCar(records, id ?? act.newId(carNumber), fields, event, act);
}

export function editDetails(records, car, details, act) {
  requireCan(car, 'edit');
  if (details.carNumber && details.carNumber !== car.carNumber && car.inPlay) {
    refuseLiveNumber(records, details.carNumber);
  }
  const fields = resolveDetails(records, car, details);
  return changeCarIfDifferent(records, car, fields, { kind: 'edited' }, act);
}

export function arrive(records, car, act, { typed = false } = {}) {
  requireCan(car, 'arrive');
  if (act.atGiven) refuseEarlierVisit(records, car.carNumber, act.at, 'at');
  return changeCar(records, car, { arrivedAt: act.at, arrivalTyped: typed }, { kind: 'arrived' }, act);
}

function refuseEarlyRelease(car, at) {
  if (at < car.arrivedAt) throw invalid(`${car.carNumber} had not arrived by then`, 'at');
  if (at < car.placedAt) throw invalid(`${car.carNumber} had not been placed by then`, 'at');
}

export function release(records, car, act) {
  const at = timeFor(car, act);
  // A release made without signal still stops the clock when someone has departed the car since.
  const replacesImplied = car.departedAt && car.releasedAt === car.departedAt && at < car.releasedAt;
  if (!replacesImplied) requireCan(car, 'release');
  refuseEarlyRelease(car, at);
  const stands = replacesImplied ? {} : { status: 'released', spotId: null, standingSpotId: car.spotId };
  return changeCar(records, car, { ...stands, releasedAt: at }, { kind: 'released', at }, act);
}

export function depart(records, car, act) {
  requireCan(car, 'depart');
  const at = timeFor(car, act);
  refuseEarlyRelease(car, at);
  if (at < car.releasedAt) throw invalid(`${car.carNumber} had not been released by then`, 'at');
  refuseBeforeLatestMove(car, at);
  const refusal = car.trackId && protection(records, car.trackId, at);
  if (refusal) throw refusal;
  const gone = { status: 'departed', spotId: null, standingSpotId: null, locationUnknown: false };
  const times = { releasedAt: car.releasedAt ?? at, departedAt: at };
  return changeCar(records, car, { ...gone, ...times }, { kind: 'departed', at }, act);
}
