import { parseCarNumber } from '../../../domain/carNumber.js';
import { isContainerNumber, markStrength } from './carsInText.js';
import { fieldForHeading } from './headings.js';
import { MAX_COLUMNS } from './sheets.js';

const HEADER_SEARCH_ROWS = 40;
const SAMPLE_ROWS = 60;
const CAR_FIELDS = ['carNumber', 'carMark'];

/** The text of a row's car number, from one column or from two. */
export function carText(cells, { carNumber, carMark }) {
  // Spreadsheets dress a number up as 86,412 or 86412.0.
  const number = (cells[carNumber] ?? '').replace(/^(\d+)[.,]0{1,2}$/, '$1').replace(/^(\d{1,3})[,' ](\d{3})$/, '$1$2');
  const mark = cells[carMark] ?? '';
  return mark && !/^\p{L}/u.test(number) ? `${mark} ${number}`.trim() : number;
}

function strength(text) {
  if (text.length > 30) return 0;
  const carNumber = parseCarNumber(text);
  if (isContainerNumber(text)) return 1;
  return carNumber ? markStrength(carNumber) : 0;
}

function findHeader(records) {
  let best = { index: -1, known: 0 };
  for (const [index, { cells }] of records.slice(0, HEADER_SEARCH_ROWS).entries()) {
    if (cells.some((cell, n) => strength(cell) === 2 || strength(`${cell} ${cells[n + 1]}`) === 2)) break;
    const known = new Set(cells.map(fieldForHeading).filter(Boolean)).size;
    if (known > best.known) best = { index, known };
  }
  return best.index;
}

/** Contents decide. A heading only tips the balance between columns that both look like cars. */
function findCarColumns(rows, fields) {
  const indexes = fields.map((_, index) => index);
  const marks = indexes.filter((index) => fields[index] === 'carMark');
  const numbers = indexes.filter((index) => fields[index] === 'carNumber');
  const candidates = [
    ...indexes.map((carNumber) => ({ carNumber })),
    ...marks.slice(0, 2).flatMap((carMark) => numbers.slice(0, 3).map((carNumber) => ({ carMark, carNumber }))),
    ...indexes.slice(1).map((carNumber) => ({ carMark: carNumber - 1, carNumber })),
  ];
  let best = { score: 0 };
  for (const columns of candidates) {
    const named = Object.values(columns).map((index) => fields[index]);
    const weight = named.some((field) => field && !CAR_FIELDS.includes(field)) ? 0.4 : named.every(Boolean) ? 3 : 1;
    const score = weight * rows.reduce((sum, { cells }) => sum + strength(carText(cells, columns)), 0);
    if (score > best.score) best = { score, columns };
  }
  if (best.columns || numbers.length === 0) return best;
  return { score: 0.1, columns: { carNumber: numbers[0], ...(marks.length ? { carMark: marks[0] } : {}) } };
}

/** A time of day needs its date, so on its own a column headed "Arrival time" holds the whole moment. */
function settleDateColumns(mapping) {
  for (const [date, clock] of [
    ['arrival', 'arrivalTime'],
    ['eta', 'etaTime'],
    ['eventDate', 'eventTime'],
  ]) {
    if (clock in mapping && !(date in mapping) && !(date === 'eventDate' && 'eventDay' in mapping)) {
      mapping[date] = mapping[clock];
      delete mapping[clock];
    }
  }
  if ('sightCode' in mapping) return;
  if ('arrival' in mapping && !('arrivalTime' in mapping) && mapping.eventDate === mapping.arrival + 1) {
    mapping.arrivalTime = mapping.eventDate;
  }
  // Without a sight code nobody can tell what a bare "Date" is the date of.
  for (const field of Object.keys(mapping)) if (field.startsWith('event')) delete mapping[field];
}

/**
 * Finds the header and says which column holds which field: `{ headerIndex, headings, mapping, score }`, where
 * `mapping` is `{ field: column }` and `headerIndex` is -1 without a header. Gives null for records that are no table.
 */
export function findLayout(records) {
  let headerIndex = findHeader(records);
  const rows = records.slice(headerIndex + 1, headerIndex + 1 + SAMPLE_ROWS);
  const width = Math.max(0, ...[records[headerIndex], ...rows].map((record) => record?.cells.length ?? 0));
  if (width > MAX_COLUMNS) return null;
  const fields = Array.from({ length: width }, (_, index) => fieldForHeading(records[headerIndex]?.cells[index] ?? ''));
  const { score, columns } = findCarColumns(rows, fields);
  if (!columns) return null;

  if (headerIndex < 0) {
    // Headings that we do not know still help the user to map the columns.
    const above = rows.findIndex(({ cells }) => strength(carText(cells, columns))) - 1;
    const named = rows[above]?.cells.filter(Boolean) ?? [];
    if (named.length > 1 && !/\d/.test(carText(rows[above].cells, columns))) headerIndex = above;
  }
  const mapping = { ...columns };
  const taken = Object.values(columns);
  fields.forEach((field, index) => {
    if (field && !CAR_FIELDS.includes(field) && !taken.includes(index)) mapping[field] ??= index;
  });
  settleDateColumns(mapping);
  const headings = fields.map((_, index) => records[headerIndex]?.cells[index] ?? '');
  return { headerIndex, headings, mapping, score };
}
