import { DateTime, IANAZone } from 'luxon';

// Instants are UTC ISO strings and dates are YYYY-MM-DD, so both sort and compare as text.
export const MINUTE = 60_000;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

export const toInstant = (milliseconds) => new Date(milliseconds).toISOString();
export const addTime = (instant, milliseconds) => toInstant(Date.parse(instant) + milliseconds);
export const latest = (...values) => values.reduce((best, value) => (value && !(best > value) ? value : best), null);

export const isTimeZone = (zone) => IANAZone.isValidZone(zone);
export const inZone = (instant, zone) => DateTime.fromMillis(Date.parse(instant), { zone });
export const localDate = (instant, zone) => inZone(instant, zone).toISODate();
export const localInstant = (date, time, zone) => toInstant(DateTime.fromISO(`${date}T${time}`, { zone }).toMillis());
export const startOfDate = (date, zone) => localInstant(date, '00:00', zone);
export const addDays = (date, days) => addTime(date, days * DAY).slice(0, 10);
export const daysBetween = (from, to) => (Date.parse(to) - Date.parse(from)) / DAY;

/** 1 is Monday and 7 is Sunday. */
export const weekdayOf = (date) => new Date(date).getUTCDay() || 7;
