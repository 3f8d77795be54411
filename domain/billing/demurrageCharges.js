import { decimal, toAmount } from '../decimal.js';
import { chargeableDays, chargeableDayStart, coversDate } from '../demurrage.js';
import { END_OF_TIME, holds, overlap } from './spans.js';
import { countText, instantText, rateText, spanText } from './wording.js';

/** The local date on which each of a car's chargeable days begins. */
function chargeableDates({ arrivedAt, releasedAt }, { freeDays }, { now, dateOf }) {
  const length = chargeableDays(arrivedAt, releasedAt ?? now, freeDays);
  return Array.from({ length }, (_, index) => dateOf(chargeableDayStart(arrivedAt, freeDays, index)));
}

/** One charge a visit, for its days that begin within `span`. A car is `{id, carNumber, arrivedAt, releasedAt}`. */
export function demurrageCharges(cars, span, context) {
  const { contracts, dateOf, timezone, problems } = context;
  const charges = [];
  for (const car of cars) {
    const held = { from: dateOf(car.arrivedAt), to: car.releasedAt ? dateOf(car.releasedAt) : END_OF_TIME };
    if (!overlap(held, span)) continue;
    const contract = contracts.find((candidate) => coversDate(candidate, held.from));
    if (!contract) {
      problems.unbillableCar(car, held.from);
      continue;
    }
    const dates = chargeableDates(car, contract, context).filter((date) => holds(span, date));
    if (!dates.length) continue;
    const days = { from: dates[0], to: dates.at(-1) };
    const released = car.releasedAt ? `released ${instantText(car.releasedAt, timezone)}` : 'not yet released';
    charges.push({
      kind: 'demurrage',
      key: `${car.id} ${contract.id}`,
      subjectId: car.id,
      contractId: contract.id,
      span: days,
      contractUsedOn: held.from,
      label: `Demurrage on ${car.carNumber}`,
      working:
        `Arrived ${instantText(car.arrivedAt, timezone)}, ${released}, ${countText(contract.freeDays, 'day')} free; ` +
        `${countText(dates.length, 'day')} (${spanText(days)}) at ${rateText(contract.demurrageRate, 'day')}`,
      qty: String(dates.length),
      unit: 'day',
      rate: contract.demurrageRate,
      amount: toAmount(decimal(contract.demurrageRate).times(dates.length)),
    });
  }
  return charges;
}
