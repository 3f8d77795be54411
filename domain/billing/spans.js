import { addDays, addTime, daysBetween, HOUR, inZone, localDate, MINUTE, startOfDate } from '../calendar.js';

// A span is `{from, to}`: local dates, both included.

export const END_OF_TIME = '2999-12-31';

export const periodSpan = ({ periodStart, periodEnd }) => ({ from: periodStart, to: periodEnd });
export const contractSpan = ({ startDate, endDate }) => ({ from: startDate, to: endDate ?? END_OF_TIME });
export const holds = ({ from, to }, date) => from <= date && date <= to;
export const lengthOf = ({ from, to }) => daysBetween(from, to) + 1;

/** The dates that two spans share, or null. */
export function overlap(a, b) {
  const shared = { from: a.from > b.from ? a.from : b.from, to: a.to < b.to ? a.to : b.to };
  return shared.from <= shared.to ? shared : null;
}

export function monthOf(date) {
  const [year, month] = date.split('-').map(Number);
  const lastDay = new Date(Date.UTC(year, month, 0)).getUTCDate();
  return { from: `${date.slice(0, 8)}01`, to: `${date.slice(0, 8)}${lastDay}` };
}

/** The whole calendar months that a span touches. */
export function monthsOf(span) {
  const months = [monthOf(span.from)];
  while (months.at(-1).to < span.to) months.push(monthOf(addDays(months.at(-1).to, 1)));
  return months;
}

/** The same dates as the fewest spans, in order. */
export function mergeSpans(spans) {
  const merged = [];
  for (const { from, to } of [...spans].sort((a, b) => a.from.localeCompare(b.from))) {
    const last = merged.at(-1);
    if (!last || daysBetween(last.to, from) > 1) merged.push({ from, to });
    else if (to > last.to) last.to = to;
  }
  return merged;
}

/** The parts of `span` that none of `covers` reaches. */
export function gapsIn(span, covers) {
  const gaps = [];
  let { from } = span;
  for (const cover of mergeSpans(covers.map((other) => overlap(other, span)).filter(Boolean))) {
    if (from < cover.from) gaps.push({ from, to: addDays(cover.from, -1) });
    from = addDays(cover.to, 1);
  }
  return from <= span.to ? [...gaps, { from, to: span.to }] : gaps;
}

/** Two instants that enclose a span, with an hour to spare for a midnight that the clocks repeat. */
export const instantsAround = ({ from, to }, zone) => [
  addTime(startOfDate(from, zone), -HOUR),
  addTime(startOfDate(addDays(to, 1), zone), HOUR),
];

/** Gives a quick `localDate` for one zone: it asks the time zone database once a day, except when the clocks change. */
export function localDatesIn(zone) {
  const steadyOffsets = new Map();
  return (instant) => {
    const utcDate = instant.slice(0, 10);
    if (!steadyOffsets.has(utcDate)) {
      const [first, last] = [utcDate, addDays(utcDate, 1)].map((midnight) => inZone(midnight, zone).offset);
      steadyOffsets.set(utcDate, first === last ? first : null);
    }
    const offset = steadyOffsets.get(utcDate);
    return offset === null ? localDate(instant, zone) : addTime(instant, offset * MINUTE).slice(0, 10);
  };
}
