import { addDays, localDate, startOfDate } from '../calendar.js';
import { sum, toAmount } from '../decimal.js';
import { demurrageOf } from '../demurrage.js';
import { nextServiceDate } from './serviceDays.js';

const totalsOf = (rows) => ({
  cars: rows.length,
  accrued: toAmount(sum(rows.map((row) => row.accrued.charge))),
  projected: toAmount(sum(rows.map((row) => row.projected.charge))),
});

/**
 * What the cars in a yard owe now, and will owe as the next service day begins if nobody releases them.
 * A yard with no service days looks to tomorrow. Cars with no contract are listed apart, never as 0.
 */
export function demurrageWatch(records, yardId, now) {
  const { timezone } = records.company;
  const tomorrow = addDays(localDate(now, timezone), 1);
  const serviceDate = nextServiceDate(records.get('yards', yardId), tomorrow);
  const then = startOfDate(serviceDate ?? tomorrow, timezone);
  const all = records
    .by('railcars', 'yardId', yardId)
    .filter((car) => car.arrivedAt)
    .map((car) => ({ car, accrued: demurrageOf(records, car, now), projected: demurrageOf(records, car, then) }));
  const cars = all.filter((row) => row.accrued).sort((a, b) => a.accrued.freeUntil.localeCompare(b.accrued.freeUntil));
  const customers = [...new Set(cars.map(({ car }) => car.billedCustomerId))].map((id) => ({
    id,
    name: records.get('customers', id).name,
    ...totalsOf(cars.filter(({ car }) => car.billedCustomerId === id)),
  }));
  const unbillable = all.filter((row) => !row.accrued).map((row) => row.car);
  return { serviceDate, total: totalsOf(cars), cars, customers, unbillable };
}
