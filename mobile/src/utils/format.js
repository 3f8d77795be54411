import Big from 'big.js';
import { DateTime } from 'luxon';

const LOCALE = 'en-US';
export const NO_VALUE = '—';

let zone = 'system';
let currencySign = '$';

/** Makes every date, time and amount show in the company's zone and currency. */
export function setCompanyFormat({ timezone, currency }) {
  zone = timezone;
  currencySign = new Intl.NumberFormat(LOCALE, { style: 'currency', currency }).format(0).replace(/[\d.,]/g, '');
}

export const companyZone = () => zone;

/** An ISO instant or a 'YYYY-MM-DD' date as a Luxon time in the company's zone. */
export const inCompanyZone = (iso) => DateTime.fromISO(iso, { zone, locale: LOCALE });

export const today = () => DateTime.now().setZone(zone).toISODate();

const orDash =
  (format) =>
  (value, ...rest) =>
    value == null || value === '' ? NO_VALUE : format(value, ...rest);

export const formatDate = orDash((iso) => inCompanyZone(iso).toFormat('LLL d, yyyy'));
export const formatTime = orDash((iso) => inCompanyZone(iso).toFormat('HH:mm'));
export const formatDayTime = orDash((iso) => inCompanyZone(iso).toFormat('ccc HH:mm'));

export const formatDateTime = orDash((iso) => {
  const time = inCompanyZone(iso);
  return time.toFormat(time.year === new Date().getFullYear() ? 'LLL d, HH:mm' : 'LLL d, yyyy, HH:mm');
});

export const plural = (count, one, many = `${one}s`) => `${formatNumber(count)} ${Number(count) === 1 ? one : many}`;

export function formatDuration(milliseconds) {
  const minutes = Math.floor(Math.abs(milliseconds) / 60_000);
  if (minutes < 60) return `${minutes} min`;
  if (minutes < 48 * 60) return `${Math.floor(minutes / 60)} h`;
  return plural(Math.floor(minutes / (24 * 60)), 'day');
}

export const formatAgo = orDash((instant, now = Date.now()) => {
  const elapsed = new Date(now) - new Date(instant);
  if (Math.abs(elapsed) < 60_000) return 'just now';
  return elapsed > 0 ? `${formatDuration(elapsed)} ago` : `in ${formatDuration(elapsed)}`;
});

const groupThousands = (digits) => digits.replace(/\d+/, (whole) => whole.replace(/\B(?=(\d{3})+$)/g, ','));

export const formatNumber = orDash((decimal) => groupThousands(new Big(decimal).toFixed()));

/** Two places at least; a rate with more keeps them. */
export const formatMoney = orDash((decimal) => {
  const amount = new Big(decimal);
  const digits = amount.round(2).eq(amount) ? amount.abs().toFixed(2) : amount.abs().toFixed();
  return `${amount.lt(0) ? '-' : ''}${currencySign}${groupThousands(digits)}`;
});

export const formatQuantity = orDash((decimal, unit) => (unit ? plural(decimal, unit) : formatNumber(decimal)));

/** 'open_lot' as 'Open lot'. */
export const humanize = orDash((code) => code[0].toUpperCase() + code.slice(1).replaceAll('_', ' '));
