import { addTime, DAY, MINUTE } from './calendar.js';
import { decimal, toAmount } from './decimal.js';

export const coversDate = (contract, date) =>
  contract.startDate <= date && (contract.endDate === null || date <= contract.endDate);

export const contractOn = (records, customerId, date) =>
  records.by('contracts', 'customerId', customerId).find((contract) => coversDate(contract, date)) ?? null;

/** Whole minutes count, in 24-hour days. */
export function chargeableDays(arrivedAt, until, freeDays) {
  const minutes = Math.floor((Date.parse(until) - Date.parse(arrivedAt)) / MINUTE);
  return Math.max(0, Math.ceil((minutes * MINUTE) / DAY) - freeDays);
}

/** When chargeable day `index` begins; day 0 begins as the free time ends. */
export const chargeableDayStart = (arrivedAt, freeDays, index) => addTime(arrivedAt, (freeDays + index) * DAY);

/**
 * What a visit owes at `now`, or null when it is not billable.
 * `level` is "over" once a day is charged, "soon" in the last 24 hours of running free time, and otherwise "free".
 */
export function demurrageOf(records, car, now) {
  const contract = car.arrivedAt && car.billedCustomerId && contractOn(records, car.billedCustomerId, car.arrivedOn);
  if (!contract) return null;
  const { freeDays, demurrageRate } = contract;
  const days = chargeableDays(car.arrivedAt, car.releasedAt ?? now, freeDays);
  const freeUntil = chargeableDayStart(car.arrivedAt, freeDays, 0);
  const endsSoon = !car.releasedAt && Date.parse(freeUntil) - Date.parse(now) <= DAY;
  const level = days > 0 ? 'over' : endsSoon ? 'soon' : 'free';
  const charge = toAmount(decimal(demurrageRate).times(days));
  return { days, charge, level, freeUntil, freeDays, rate: demurrageRate, contractId: contract.id };
}
