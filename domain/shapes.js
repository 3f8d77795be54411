import { z } from 'zod';
import { CAR_NUMBER_HINT, parseCarNumber } from './carNumber.js';
import { decimal, toQuantity, toRate } from './decimal.js';

// The app parses an input before it queues it and the server parses it again, so every shape accepts its own output.

export const MAX_LIST = 500;

const saying = (message) => ({ error: ({ input }) => (input == null || input === '' ? 'Required' : message) });
const inLivingYears = (value) => value >= '1990' && value < '2200';

/** May be left out or null; blank text counts as null. */
export const optional = (shape) =>
  z.preprocess((value) => (typeof value === 'string' && !value.trim() ? null : value), shape.nullable()).optional();

export const id = z.guid(saying('Choose one from the list')).toLowerCase();
export const flag = z.boolean(saying('Use true or false'));

export const text = (max = 200) =>
  z
    .string(saying('Enter text'))
    .trim()
    .min(1, 'Required')
    .max(max, `Use at most ${max} characters`)
    .refine((value) => !/[\0\p{Surrogate}]/u.test(value), 'Remove the unreadable characters');

export const name = text(120);
export const longText = text(4000);
export const email = text(254).toLowerCase().check(z.email('Enter an e-mail address, like name@example.com'));

/** One of a list of values, or of an object's keys. */
export function choice(options) {
  const values = Array.isArray(options) ? options : Object.keys(options);
  return z.enum(values, saying(`Choose one of: ${values.join(', ')}`));
}

export const list = (shape, max = MAX_LIST) => z.array(shape, saying('Give a list')).max(max, `At most ${max} at once`);

export function number(min, max) {
  const message = `Enter a number from ${min} to ${max}`;
  const typed = (value) => (typeof value === 'string' && /^\s*-?\d+(\.\d+)?\s*$/.test(value) ? Number(value) : value);
  return z.preprocess(typed, z.number(saying(message)).min(min, message).max(max, message));
}

export const integer = (min, max) => number(min, max).refine(Number.isInteger, 'Enter a whole number');

export const date = z.iso.date(saying('Enter a date as YYYY-MM-DD')).refine(inLivingYears, 'Check the year');
export const timeOfDay = z.string(saying('Enter a time')).regex(/^([01]\d|2[0-3]):[0-5]\d$/, 'Enter a time like 15:00');

const withSeconds = (value) => (typeof value === 'string' ? value.replace(/(T\d\d:\d\d)(?=[Z+-])/, '$1:00') : value);
export const instant = z
  .preprocess(withSeconds, z.iso.datetime({ offset: true, ...saying('Enter a date and time with its zone') }))
  .refine(inLivingYears, 'Check the year')
  .transform((value) => new Date(value).toISOString());

export const carNumber = z.string(saying(CAR_NUMBER_HINT)).transform((value, context) => {
  const parsed = parseCarNumber(value);
  if (!parsed) context.addIssue({ code: 'custom', message: CAR_NUMBER_HINT });
  return parsed;
});

/** Gives `{value}` or `{problem}`. A comma is read only where it can mean just one thing. */
function readDecimal(input) {
  let typed = String(input).trim();
  if (/^-?[1-9]\d{0,2},\d{3}$/.test(typed)) {
    return { problem: `Write ${typed.replace(',', '')} or ${typed.replace(',', '.')}: the comma could mean either` };
  }
  typed = /^-?[1-9]\d{0,2}(,\d{3})+(\.\d*)?$/.test(typed) ? typed.replace(/,/g, '') : typed.replace(',', '.');
  if (!/^-?(\d+\.?\d*|\.\d+)$/.test(typed) || typed.length > 40) return { problem: 'Enter a number, like 12.5' };
  const value = decimal(typed);
  if (!value.round(4).eq(value)) return { problem: 'Use at most 4 decimal places' };
  return value.abs().gte('1e10') ? { problem: 'That number is too large' } : { value };
}

const exact = (format, problemWith) =>
  z.union([z.string(), z.number()], saying('Enter a number')).transform((input, context) => {
    const { value, problem = problemWith(value) } = input === '' ? { problem: 'Required' } : readDecimal(input);
    if (!problem) return format(value);
    context.addIssue({ code: 'custom', message: problem });
    return z.NEVER;
  });

const notNegative = (value) => (value.lt(0) ? 'Cannot be less than 0' : null);
export const quantity = exact(toQuantity, (value) => (value.gt(0) ? null : 'Must be more than 0'));
export const quantityOrZero = exact(toQuantity, notNegative);
export const rate = exact(toRate, notNegative);

export const latitude = number(-90, 90);
export const longitude = number(-180, 180);

/** Spread into the shape of every action on cars and goods. */
export const whenAndWhere = { at: optional(instant), lat: optional(latitude), lng: optional(longitude) };
