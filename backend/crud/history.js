import { standingAt } from '../../domain/rail/pastBoard.js';
import { pageOf } from '../core/paging.js';
import { needRow, rowsOf } from './records.js';

export async function carEvents({ db, companyId }, { id }) {
  await needRow(db, companyId, 'railcars', id);
  return rowsOf(db, companyId, 'railcarEvents').where('railcarId', '=', id).orderBy('number').execute();
}

export async function yardActivity({ db, companyId }, { id, ...page }) {
  await needRow(db, companyId, 'yards', id);
  const events = rowsOf(db, companyId, 'railcarEvents').where('yardId', '=', id);
  return pageOf(events, { orderBy: ['at', { name: 'number', numeric: true }, 'id'], descending: true }, page);
}

export async function pastBoard({ db, companyId }, { id, at }) {
  await needRow(db, companyId, 'yards', id);
  const present = rowsOf(db, companyId, 'railcars')
    .where('yardId', '=', id)
    .where('arrivedAt', '<=', at)
    .where((row) => row.or([row('departedAt', 'is', null), row('departedAt', '>', at)]));
  const cars = await present.orderBy('carNumber').execute();
  const events = await rowsOf(db, companyId, 'railcarEvents')
    .where('railcarId', 'in', present.clearSelect().select('id'))
    .orderBy('number')
    .execute();
  const eventsOf = new Map(cars.map((car) => [car.id, []]));
  for (const event of events) eventsOf.get(event.railcarId)?.push(event);
  return cars.map((car) => standingAt(car, eventsOf.get(car.id), at));
}
