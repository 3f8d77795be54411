import { addDays, DAY, daysBetween, startOfDate } from '../../domain/calendar.js';
import { decimal, toAmount } from '../../domain/decimal.js';
import { chargeableDayStart, demurrageOf } from '../../domain/demurrage.js';
import { carsOnTrack, spotsOf, tracksOf } from '../../domain/rail/layout.js';

const MOST_DAILY_BARS = 45;

function periodsOf(from, to, timezone) {
  const step = daysBetween(from, to) < MOST_DAILY_BARS ? 1 : 7;
  const periods = [];
  for (let date = from; date <= to; date = addDays(date, step)) {
    const next = [addDays(date, step), addDays(to, 1)].sort()[0];
    const [start, end] = [date, next].map((day) => startOfDate(day, timezone));
    periods.push({ date, start, end, carsIn: 0, carsOut: 0, demurrage: decimal(0) });
  }
  return { step, periods };
}

/** Cars on spots at the end of each period: today's count, with every later move taken back. */
function occupancyAt(periods, onSpotsNow, spotEvents) {
  const latestFirst = spotEvents.toSorted((a, b) => (a.at < b.at ? 1 : -1));
  let count = onSpotsNow;
  let next = 0;
  const counts = periods.toReversed().map(({ end }) => {
    for (; latestFirst[next]?.at >= end; next += 1) count += latestFirst[next].toSpotId ? -1 : 1;
    return Math.max(0, count);
  });
  return counts.reverse();
}

function dwellByCustomer(records, released) {
  const totals = new Map();
  for (const { billedCustomerId: id, arrivedAt, releasedAt } of released) {
    const { cars, days } = totals.get(id) ?? { cars: 0, days: 0 };
    totals.set(id, { cars: cars + 1, days: days + (Date.parse(releasedAt) - Date.parse(arrivedAt)) / DAY });
  }
  return [...totals]
    .map(([customerId, { cars, days }]) => ({
      customerId,
      name: records.get('customers', customerId)?.name ?? 'No customer',
      cars,
      averageDays: Math.round((10 * days) / cars) / 10,
    }))
    .sort((a, b) => b.averageDays - a.averageDays);
}

/**
 * The figures behind the charts, by day or, for a long span, by week. `visits` are the yard's cars that were here
 * during the span, and `spotEvents` its events since the span began that put a car onto a spot or took one off.
 */
export function yardFigures(records, { yardId, from, to }, { visits, spotEvents }, now) {
  const { step, periods } = periodsOf(from, to, records.company.timezone);
  const periodOf = (instant) => instant >= periods[0].start && periods.find(({ end }) => instant < end);
  for (const car of visits) {
    const [arrival, departure] = [periodOf(car.arrivedAt), periodOf(car.departedAt)];
    if (arrival) arrival.carsIn += 1;
    if (departure) departure.carsOut += 1;
    const { days = 0, freeDays, rate } = demurrageOf(records, car, now) ?? {};
    for (let day = 0; day < days; day += 1) {
      const period = periodOf(chargeableDayStart(car.arrivedAt, freeDays, day));
      if (period) period.demurrage = period.demurrage.plus(rate);
    }
  }
  const tracks = tracksOf(records, yardId);
  const onSpotsNow = tracks.flatMap((track) => carsOnTrack(records, track.id)).length;
  const occupied = occupancyAt(periods, onSpotsNow, spotEvents);
  const released = visits.filter((car) => periodOf(car.releasedAt));
  return {
    daysPerPeriod: step,
    spotCount: tracks.flatMap((track) => spotsOf(records, track)).length,
    periods: periods.map(({ date, start, carsIn, carsOut, demurrage }, n) => ({
      date,
      occupied: start > now ? 0 : occupied[n],
      carsIn,
      carsOut,
      demurrage: toAmount(demurrage),
    })),
    dwell: dwellByCustomer(records, released),
  };
}
