import { DateTime } from 'luxon';

const MONTHS = ['jan', 'feb', 'mar', 'apr', 'may', 'jun', 'jul', 'aug', 'sep', 'oct', 'nov', 'dec'];
const MONTH_NAME =
  /(?<![a-z])(jan(?:uary)?|feb(?:ruary)?|mar(?:ch)?|apr(?:il)?|may|june?|july?|aug(?:ust)?|sep(?:t|tember)?|oct(?:ober)?|nov(?:ember)?|dec(?:ember)?)(?![a-z])/;
const FILLER =
  /\b(?:(?:mon|tues?|wed(?:nes)?|thu(?:rs?)?|fri|sat(?:ur)?|sun)(?:day)?|at|of|hrs?)\b\.?|(?<=\d)(?:st|nd|rd|th)\b/g;
const ZONE_HOURS = { z: 0, utc: 0, gmt: 0, est: -5, edt: -4, cst: -6, cdt: -5, mst: -7, mdt: -6, pst: -8, pdt: -7 };
const ZONE =
  /(?<=[\d m])(z|utc|gmt|[ecmp][sd]t)$|(?<=:\d\d(?:\.\d+)? ?(?:[ap]m ?)?)(?:utc|gmt)?([+-]\d\d)(?::?(\d\d))?$/;
const CLOCK = /(?<!\d)(\d{1,2})(?:[:h](\d\d)(?::(\d\d)(?:[.,]\d+)?)? ?([ap]m)?|(?:\.(\d\d))? ?([ap]m))(?![\da-z])/;
const FOUR_DIGIT_CLOCK = /^(.*\d.*[ t])([01]\d|2[0-3])([0-5]\d)$/;
const NO_VALUE = /^(?:-+|–|—|\?+|n\/?a|#n\/a|tb[adc]|none|null|unknown)$/i;
const SPREADSHEET_EPOCH = Date.UTC(1899, 11, 30);
const YEARS = { back: 10, ahead: 3 };

export const isBlank = (text) => !text || NO_VALUE.test(text);

function takeZone(text) {
  const found = ZONE.exec(text);
  if (!found) return { rest: text };
  const [, name, hours, minutes = '00'] = found;
  const zone = name ? `UTC${ZONE_HOURS[name] < 0 ? ZONE_HOURS[name] : ''}` : `UTC${hours}:${minutes}`;
  return { zone, rest: text.slice(0, found.index).trim() };
}

function takeClock(text) {
  const found = CLOCK.exec(text);
  if (!found) return null;
  const half = found[4] ?? found[6];
  const hour = Number(found[1]);
  if (half && (hour < 1 || hour > 12)) return null;
  const clock = {
    hour: half ? (hour % 12) + (half === 'pm' ? 12 : 0) : hour,
    minute: Number(found[2] ?? found[5] ?? 0),
    second: Number(found[3] ?? 0),
  };
  const before = text.slice(0, found.index).replace(/(?<=\d)t$/, '');
  return { clock, rest: `${before} ${text.slice(found.index + found[0].length)}` };
}

const fullYear = (year) => (year === undefined ? undefined : Number(year) + (year.length === 2 ? 2000 : 0));
const isYear = (part) => part === undefined || part.length === 2 || part.length === 4;

/** Every way to read the calendar part: none, one, or a month-first and a day-first one. */
function calendarReadings(text) {
  const name = MONTH_NAME.exec(text)?.[0];
  const rest = name ? text.replace(MONTH_NAME, ' ') : text;
  if (/[^\d\s,./-]/.test(rest)) return [];
  const parts = /^\s*(20\d\d)(\d\d)(\d\d)\s*$/.exec(rest)?.slice(1) ?? rest.match(/\d+/g) ?? [];
  const date = (year, month, day, order) => ({ year: fullYear(year), month: Number(month), day: Number(day), order });
  if (name) {
    const [day, year] = parts[0]?.length === 4 ? parts.toReversed() : parts;
    const valid = day?.length <= 2 && parts.length <= 2 && isYear(year);
    return valid ? [date(year, MONTHS.indexOf(name.slice(0, 3)) + 1, day)] : [];
  }
  if (parts.length === 3 && parts[0].length === 4) return [date(...parts)];
  const [first, second, year] = parts;
  if (parts.length < 2 || parts.length > 3 || first.length > 2 || second.length > 2 || !isYear(year)) return [];
  if (Number(first) === Number(second)) return [date(year, first, second)];
  return [date(year, first, second, 'mdy'), date(year, second, first, 'dmy')].filter(({ month }) => month <= 12);
}

/** A spreadsheet's own count of days, which shows when a date cell has lost its format. */
function spreadsheetDate(text) {
  if (!/^[45]\d{4}([.,]\d+)?$/.test(text)) return text;
  const seconds = Math.round(Number(text.replace(',', '.')) * 86_400);
  return new Date(SPREADSHEET_EPOCH + seconds * 1000).toISOString().slice(0, text.length > 5 ? 19 : 10);
}

/** Splits a written date into `{ readings, clock, zone }` without deciding anything. */
export function splitDate(written) {
  if (written.length > 80) return { readings: [] };
  const text = spreadsheetDate(written)
    .toLowerCase()
    .replace(/([ap])\.m\.?/, '$1m')
    .replace(FILLER, ' ')
    .replace(/\s+/g, ' ')
    .trim();
  const { zone, rest } = takeZone(text);
  const timed = takeClock(rest);
  if (timed) return { readings: calendarReadings(timed.rest), clock: timed.clock, zone };

  // In "Jan 5 2027" the four digits are a year; in "Jan 5 0615" and "2027-01-05 2027" they are a time.
  const readings = calendarReadings(rest);
  const [, day, hour, minute] = FOUR_DIGIT_CLOCK.exec(rest) ?? [];
  if (!day || (readings.length && hour === '20')) return { readings, zone };
  const clock = { hour: Number(hour), minute: Number(minute), second: 0 };
  return { readings: calendarReadings(day.replace(/(?<=\d)t$/, '')), clock, zone };
}

/** A time of day from a column of its own, where "615" has lost its zero, as text that can follow a date. */
export function clockText(written) {
  if (/^0[.,]\d{3,}$/.test(written)) {
    return new Date(Math.round(Number(written.replace(',', '.')) * 86_400) * 1000).toISOString().slice(11, 19);
  }
  const digits = /^\d{1,4}$/.test(written) ? written.padStart(4, '0') : /^\d{1,2}\.\d\d$/.test(written) && written;
  return digits ? digits.replace(/\.?(\d\d)$/, ':$1') : written;
}

/** The order that a list's own dates prove, as 25/01 does, or null when they prove none or both. */
export function provenOrder(splitDates) {
  const orders = new Set(splitDates.filter(({ readings }) => readings.length === 1).map((d) => d.readings[0].order));
  orders.delete(undefined);
  return orders.size === 1 ? [...orders][0] : null;
}

/**
 * Gives `{ time, hasClock }`, `{ ambiguous: { mdy, dmy } }` with both readings in words, or `{ unreadable: true }`.
 * A date with no year is the latest that is not in the future when `past` is set, and otherwise the nearest.
 */
export function resolveDate({ readings, clock, zone }, { timezone, now, order, past }) {
  if (readings.length === 2 && !order) {
    const inWords = ({ month, day }) => DateTime.utc(2000, month, day).toFormat('d MMMM', { locale: 'en-US' });
    if (readings.some(({ month, day }) => !month || !day)) return { unreadable: true };
    return { ambiguous: Object.fromEntries(readings.map((reading) => [reading.order, inWords(reading)])) };
  }
  const reading = readings.length === 2 ? readings.find((each) => each.order === order) : readings[0];
  if (!reading) return { unreadable: true };

  const thisYear = new Date(now).getUTCFullYear();
  const inYear = (year) =>
    DateTime.fromObject({ year, month: reading.month, day: reading.day, ...clock }, { zone: zone ?? timezone });
  const years = reading.year === undefined ? [thisYear + 1, thisYear, thisYear - 1, thisYear - 2] : [reading.year];
  const [time] = years
    .filter((year) => year >= thisYear - YEARS.back && year <= thisYear + YEARS.ahead)
    .map(inYear)
    .filter((each) => each.isValid && (reading.year !== undefined || !past || each <= now))
    .sort((a, b) => Math.abs(a - now) - Math.abs(b - now));
  return time ? { time, hasClock: Boolean(clock) } : { unreadable: true };
}
