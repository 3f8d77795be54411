import { addDays, latest } from '../calendar.js';
import { invalid } from '../errors.js';
import { monthOf, overlap, periodSpan } from './spans.js';
import { CHARGE_KINDS, invoiceName } from './vocabulary.js';
import { periodText, spanText } from './wording.js';

const kindsText = (kinds) => kinds.map((kind) => CHARGE_KINDS[kind].label.toLowerCase()).join(', ');

/** Says which of the customer's `invoices`, drafts included, already covers some of a period; null when none does. */
export function overlapMessage(period, invoices) {
  for (const other of invoices) {
    const shared = period.kinds.filter((kind) => other.kinds.includes(kind));
    if (!shared.length || !overlap(periodSpan(period), periodSpan(other))) continue;
    const name = other.number ? invoiceName(other) : 'A draft';
    return `${name} already covers ${kindsText(shared)} for ${periodText(other)}`;
  }
  return null;
}

export function refuseOverlap(period, invoices) {
  const message = overlapMessage(period, invoices);
  if (message) throw invalid(message, 'periodStart');
}

/**
 * Warns of dates just before a period that no invoice covers: their charges are on no bill until one does.
 * `firstWorkOn` is the date of the customer's first goods or car.
 */
export function gapWarnings(period, invoices, firstWorkOn) {
  const kindsByGapStart = new Map();
  for (const kind of period.kinds) {
    const earlier = invoices.filter((other) => other.kinds.includes(kind) && other.periodStart < period.periodStart);
    const from = firstWorkOn && latest(firstWorkOn, ...earlier.map((other) => addDays(other.periodEnd, 1)));
    if (from && from < period.periodStart) kindsByGapStart.set(from, [...(kindsByGapStart.get(from) ?? []), kind]);
  }
  const to = addDays(period.periodStart, -1);
  return [...kindsByGapStart].map(([from, kinds]) => ({
    code: 'unbilled_dates',
    message: `No invoice covers ${kindsText(kinds)} for ${spanText({ from, to })}`,
  }));
}

/** From the day after the customer's last invoice to the end of that month; last month for a first invoice. */
export function nextPeriod(invoices, today) {
  const lastEnd = latest(...invoices.map((invoice) => invoice.periodEnd));
  const periodStart = lastEnd ? addDays(lastEnd, 1) : monthOf(addDays(monthOf(today).from, -1)).from;
  const monthEnd = monthOf(periodStart).to;
  return { periodStart, periodEnd: periodStart <= today && today < monthEnd ? today : monthEnd };
}
