import { inZone } from '../calendar.js';
import { UNITS } from '../commodities.js';

// An invoice reads the same on every device, so nothing here depends on a locale.
const MONTHS = ['Jan', 'Feb', 'Mar', 'Apr', 'May', 'Jun', 'Jul', 'Aug', 'Sep', 'Oct', 'Nov', 'Dec'];
const BILLED_UNITS = { ...UNITS, day: { label: 'day', plural: 'days' }, month: { label: 'month', plural: 'months' } };

const monthName = (date) => MONTHS[Number(date.slice(5, 7)) - 1];
const dayText = (date) => `${monthName(date)} ${Number(date.slice(8))}`;

export const monthText = (date) => `${monthName(date)} ${date.slice(0, 4)}`;
export const dateText = (date) => `${dayText(date)}, ${date.slice(0, 4)}`;

export function spanText({ from, to }) {
  if (from === to) return dateText(from);
  return `${from.slice(0, 4) === to.slice(0, 4) ? dayText(from) : dateText(from)} to ${dateText(to)}`;
}

export const periodText = ({ periodStart, periodEnd }) => spanText({ from: periodStart, to: periodEnd });

export function instantText(instant, zone) {
  const local = inZone(instant, zone).toISO();
  return `${dateText(local.slice(0, 10))} ${local.slice(11, 16)}`;
}

/** Groups the thousands of a decimal string. */
export const numberText = (value) => value.replace(/\d+/, (whole) => whole.replace(/\B(?=(\d{3})+$)/g, ','));

export function countText(count, unit) {
  const { label, plural } = BILLED_UNITS[unit];
  const digits = String(count);
  return `${numberText(digits)} ${/^-?1$/.test(digits) ? label : plural}`;
}

export const rateText = (rate, unit) => `${numberText(rate)} per ${BILLED_UNITS[unit].label}`;

/** Names the first few of a long list, and counts the rest. */
export const listText = (names, most = 4) =>
  names.length > most ? `${names.slice(0, most).join('; ')} and ${names.length - most} more` : names.join('; ');
