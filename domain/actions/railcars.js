import { z } from 'zod';
import { changeCar, requireCan } from '../rail/changeCar.js';
import { correct } from '../rail/corrections.js';
import { carView } from '../rail/views.js';
import { arrive, depart, editDetails, release, startVisit, VOIDED } from '../rail/visits.js';
import { CAR_TYPES, HOLD_KINDS, LOAD_STATES } from '../rail/vocabulary.js';
import * as shapes from '../shapes.js';
import { defineAction } from './define.js';

const { carNumber, choice, date, flag, id, instant, integer, list, longText, optional, text, whenAndWhere } = shapes;

const unNumber = text()
  .transform((value) => value.toUpperCase().replace(/[\s-]/g, ''))
  .refine((value) => /^(UN|NA)?\d{4}$/.test(value), 'Use four digits, like UN1203')
  .transform((value) => (value.length === 4 ? `UN${value}` : value));

export const carDetails = {
  shipmentId: optional(id),
  customerId: optional(id),
  commodityId: optional(id),
  carType: optional(choice(CAR_TYPES)),
  lengthFeet: optional(integer(10, 400)),
  loadState: optional(choice(LOAD_STATES)),
  seals: optional(text()),
  unNumber: optional(unNumber),
  etaAt: optional(instant),
  dueOutDate: optional(date),
  holdKind: optional(choice(HOLD_KINDS)),
  holdReason: optional(text(500)),
  notes: optional(longText),
};

export const carName = (records, railcarId) => records.get('railcars', railcarId)?.carNumber ?? 'a car';

export const carsName = (records, railcarIds) =>
  railcarIds.length === 1 ? carName(records, railcarIds[0]) : `${railcarIds.length} cars`;

/** `actionId` is what Undo names. */
export const carReply = (records, car, act) => ({
  ...carView(records, car, act.now),
  actionId: act.id,
  warnings: act.warnings,
});

export const carsReply = (records, cars, act) => ({
  railcars: cars.map((car) => carView(records, car, act.now)),
  actionId: act.id,
  warnings: act.warnings,
});

/** An action on the car in the path. `change(records, car, act, input)` gives the changed car. */
const onCar = ({ verb, fields, change, ...action }) =>
  defineAction({
    permission: 'cars.work',
    returns: 'carResult',
    shape: z.object({ ...fields, ...whenAndWhere }),
    describe: (records, input) => `${verb} ${carName(records, input.id)}`,
    apply: (records, input, act) =>
      carReply(records, change(records, records.need('railcars', input.id), act, input), act),
    ...action,
  });

/** The same for many cars: all of them or none. */
const onCars = ({ verb, change, ...action }) =>
  defineAction({
    permission: 'cars.work',
    returns: 'carsResult',
    shape: z.object({ railcarIds: list(id).min(1, 'Choose a car'), ...whenAndWhere }),
    describe: (records, input) => `${verb} ${carsName(records, input.railcarIds)}`,
    apply(records, { railcarIds }, act) {
      const cars = [...new Set(railcarIds)].map((carId) => change(records, records.need('railcars', carId), act));
      return carsReply(records, cars, act);
    },
    ...action,
  });

export const addCar = defineAction({
  route: 'POST /railcars',
  status: 201,
  permission: 'cars.work',
  summary: 'Add a car that has arrived or, with a null arrivedAt, is expected',
  returns: 'carResult',
  shape: z.object({
    id: optional(id),
    yardId: id,
    carNumber,
    arrivedAt: optional(instant),
    ...carDetails,
    ...whenAndWhere,
  }),
  describe: (records, input) => `Add ${input.carNumber}`,
  apply: (records, input, act) => carReply(records, startVisit(records, input, act), act),
});

export const updateCar = onCar({
  route: 'PATCH /railcars/:id',
  summary: "Change a car's details",
  verb: 'Change',
  fields: { carNumber: carNumber.optional(), ...carDetails },
  change: (records, car, act, input) => editDetails(records, car, input, act),
});

export const arriveCar = onCar({
  route: 'POST /railcars/:id/arrive',
  summary: 'Mark an expected car as arrived; `typed` says that a person entered the time',
  verb: 'Record the arrival of',
  fields: { typed: flag.optional() },
  change: arrive,
});

export const releaseCar = onCar({
  route: 'POST /railcars/:id/release',
  summary: 'Release a car to the railroad',
  verb: 'Release',
  change: release,
});

export const departCar = onCar({
  route: 'POST /railcars/:id/depart',
  summary: 'Record that the railroad pulled a car',
  verb: 'Depart',
  change: depart,
});

export const removeCar = onCar({
  route: 'POST /railcars/:id/remove',
  summary: 'Remove an expected car that is not coming',
  verb: 'Remove',
  change(records, car, act) {
    requireCan(car, 'remove');
    return changeCar(records, car, VOIDED, { kind: 'removed' }, act);
  },
});

export const correctCar = onCar({
  route: 'POST /railcars/:id/correct',
  permission: 'cars.correct',
  summary: "Correct a car's times, or whose demurrage it is",
  verb: 'Correct',
  fields: {
    arrivedAt: optional(instant),
    placedAt: optional(instant),
    releasedAt: optional(instant),
    departedAt: optional(instant),
    billedCustomerId: optional(id),
    reason: text(500),
  },
  change: (records, car, act, input) => correct(records, car, input, act),
});

export const arriveCars = onCars({
  route: 'POST /railcars/arrive',
  summary: 'Mark several expected cars as arrived',
  verb: 'Record the arrival of',
  change: arrive,
});

export const releaseCars = onCars({
  route: 'POST /railcars/release',
  summary: 'Release several cars',
  verb: 'Release',
  change: release,
});

export const departCars = onCars({
  route: 'POST /railcars/depart',
  summary: 'Depart several cars',
  verb: 'Depart',
  change: depart,
});
