import { LIST_FIELDS } from '../../../domain/lists/columns.js';
import { clockText, isBlank, provenOrder, resolveDate, splitDate } from './dates.js';

const LOAD_STATES = [
  ['loaded', /^(l|ld|lds|load|loaded|full|1|y|yes|true)$/i],
  ['empty', /^(e|mt|mty|empty|residue|0|n|no|false)$/i],
  ['part', /^(p|part|partial|part(ly|ially)?[ -]?load(ed)?)$/i],
];
const SIGHT_WORDS = [
  ['Y', /^(y\b|constructive|cp$|pcon$)/i],
  ['Z', /^(z\b|actual(ly)? place|placed?( actual)?$|pact$|spotted)/i],
  ['W', /^(w\b|released?\b)/i],
  ['X', /^(x\b|pull(ed)?\b)/i],
];
const TIMED_CODES = ['W', 'X', 'Y', 'Z'];
const DATES = {
  eta: { key: 'etaAt', clock: 'etaTime' },
  arrival: { key: 'arrivedAt', clock: 'arrivalTime', past: true },
  placed: { key: 'placedAt', past: true },
  released: { key: 'releasedAt', past: true },
  departed: { key: 'departedAt', past: true },
  dueOut: { key: 'dueOutDate' },
  eventDate: { key: 'eventAt', clock: 'eventTime', past: true },
};
const TEXT_FIELDS = ['customer', 'commodity', 'track', 'spot', 'carType', 'lengthFeet', 'unNumber'];
const MONTH_NAMES = 'Jan Feb Mar Apr May Jun Jul Aug Sep Oct Nov Dec'.split(' ');

const quoted = (text) => `"${text.slice(0, 40)}"`;
const wholeNumber = (text) => text.replace(/^(\d+)[.,]0+$/, '$1');
const word = (text) => wholeNumber(text).replace(/\.$/, '');
const sightCodeOf = (text) => SIGHT_WORDS.find(([, words]) => words.test(text))?.[0] ?? text.toUpperCase().slice(0, 20);

function writtenDate(cell, field) {
  const clockField = DATES[field].clock;
  let date = cell(field);
  let clock = clockField && cell(clockField) && clockText(cell(clockField));
  if (field === 'eventDate') {
    const [year, month, day, hour, minute] = ['Year', 'Month', 'Day', 'Hour', 'Minute'].map((part) =>
      wholeNumber(cell(`event${part}`)),
    );
    if (!date && (month || day)) date = `${day} ${MONTH_NAMES[month - 1] ?? month} ${year}`.trim();
    if (!clock && hour) clock = hour.length > 2 ? clockText(hour) : `${hour}:${minute.padStart(2, '0')}`;
  }
  return date && clock ? `${date.replace(/[ T]0?0:00(:00)?$/, '')} ${clock}` : date;
}

function readPlainValues(row, cell) {
  for (const field of TEXT_FIELDS) if (cell(field)) row.values[field] = wholeNumber(cell(field).replace(/\s+/g, ' '));
  if (cell('sightCode')) row.values.sightCode = sightCodeOf(cell('sightCode'));
  if (!cell('loadState')) return;
  const state = LOAD_STATES.find(([, words]) => words.test(word(cell('loadState'))));
  if (state) row.values.loadState = state[0];
  else row.notes.push(`Load state ${quoted(cell('loadState'))} is not loaded, part or empty, and was left out.`);
}

/**
 * Fills each row's `values` from its `cells`. A row with a date that cannot be read becomes an error.
 * Gives the date order that was used and, when there is none and one is needed, the question to ask.
 */
export function readValues(rows, mapping, { timezone, now, dateOrder }) {
  const splits = new Map();
  const written = [];
  for (const row of rows) {
    const cell = (field) => (isBlank(row.cells[mapping[field]]) ? '' : row.cells[mapping[field]]);
    readPlainValues(row, cell);
    for (const field of Object.keys(DATES)) {
      const text = writtenDate(cell, field);
      if (!text) continue;
      if (!splits.has(text)) splits.set(text, splitDate(text));
      written.push({ row, field, text });
    }
  }

  const order = dateOrder ?? provenOrder([...splits.values()]);
  const resolved = new Map();
  let dateQuestion = null;
  for (const { row, field, text } of written) {
    const { key, past = false } = DATES[field];
    const id = `${past}${text}`;
    if (!resolved.has(id)) resolved.set(id, resolveDate(splits.get(text), { timezone, now, order, past }));
    const { time, hasClock, ambiguous } = resolved.get(id);
    // The date of a sighting on the road sets no time; it only tells this visit from an earlier one.
    const setsTime = field !== 'eventDate' || TIMED_CODES.includes(row.values.sightCode);
    const subject = `${LIST_FIELDS[field]} ${quoted(text)}`;
    if (time) {
      row.values[key] = field === 'dueOut' ? time.toISODate() : new Date(time.toMillis()).toISOString();
      if (past && setsTime && !hasClock) row.notes.push(`${subject} has no time of day, so midnight is used.`);
      continue;
    }
    if (!setsTime && !ambiguous) continue;
    row.outcome = 'error';
    row.message ??= ambiguous
      ? `${subject} could be ${ambiguous.mdy} or ${ambiguous.dmy}. Choose the date order.`
      : `${subject} is not a date. Write it like 2027-01-25 14:30.`;
    if (ambiguous) dateQuestion ??= { text, ...ambiguous };
  }
  return { dateOrder: order, dateQuestion };
}
