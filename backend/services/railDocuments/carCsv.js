import { inZone } from '../../../domain/calendar.js';
import { demurrageOf } from '../../../domain/demurrage.js';
import { LIST_FIELDS } from '../../../domain/lists/columns.js';
import { spotIdOf } from '../../../domain/rail/layout.js';
import { CAR_STATES, CAR_TYPES, carState, HOLD_KINDS, LOAD_STATES } from '../../../domain/rail/vocabulary.js';
import { toCsv } from '../csv.js';

const TEMPLATE_FIELDS =
  'carNumber customer commodity loadState eta arrival track spot dueOut carType lengthFeet unNumber';

/** Headings only: an example row would be imported by whoever forgot to delete it. */
export const importTemplate = () =>
  toCsv(
    TEMPLATE_FIELDS.split(' ').map((field) => ({ header: LIST_FIELDS[field] })),
    [],
  );

/** Under the importer's own headings and in the company's time zone, so that the file imports back unchanged. */
export function carCsv(records, cars, now) {
  const time = (field) => (car) =>
    car[field] && inZone(car[field], records.company.timezone).toFormat('yyyy-MM-dd HH:mm');
  const name = (table, field) => (car) => records.get(table, car[field])?.name;
  const columns = [
    [LIST_FIELDS.carNumber, (car) => car.carNumber],
    ['Status', (car) => CAR_STATES[carState(car)].label],
    [LIST_FIELDS.customer, name('customers', 'customerId')],
    [LIST_FIELDS.commodity, name('commodities', 'commodityId')],
    [LIST_FIELDS.loadState, (car) => LOAD_STATES[car.loadState]?.label],
    [LIST_FIELDS.track, name('tracks', 'trackId')],
    [LIST_FIELDS.spot, (car) => records.get('spots', spotIdOf(car))?.position],
    [LIST_FIELDS.eta, time('etaAt')],
    [LIST_FIELDS.arrival, time('arrivedAt')],
    [LIST_FIELDS.placed, time('placedAt')],
    [LIST_FIELDS.released, time('releasedAt')],
    [LIST_FIELDS.departed, time('departedAt')],
    [LIST_FIELDS.dueOut, (car) => car.dueOutDate],
    [LIST_FIELDS.carType, (car) => CAR_TYPES[car.carType]?.label],
    [LIST_FIELDS.lengthFeet, (car) => car.lengthFeet],
    [LIST_FIELDS.unNumber, (car) => car.unNumber],
    ['Seals', (car) => car.seals],
    ['Hold', (car) => HOLD_KINDS[car.holdKind]?.label],
    ['Demurrage days', (car) => car.demurrage?.days],
    ['Demurrage charge', (car) => car.demurrage?.charge],
  ];
  return toCsv(
    columns.map(([header, value]) => ({ header, value })),
    cars.map((car) => ({ ...car, demurrage: demurrageOf(records, car, now) })),
  );
}
