import { LIST_LIMITS } from '../../../domain/lists/columns.js';
import { carsInLine, markStrength, readCarNumber } from './carsInText.js';
import { carText, findLayout } from './layout.js';
import { ListRefusal, tooManyRows } from './ListRefusal.js';
import { readValues } from './rowValues.js';
import { checkRecordCount, decodeText, isWorkbook, readSheets, SEPARATORS, splitRecords } from './sheets.js';

const SHIFTED = 'This row has more or fewer values than the header, so its times and spot were not read.';
// A name that slid into the wrong column matches nothing and is pointed out; a time that slid would be believed.
const SAFE_WHEN_SHIFTED = ['carNumber', 'carMark', 'customer', 'commodity'];
const MAX_IGNORED_SHOWN = 50;

const newRow = (line, car) => ({ line, values: {}, notes: [], ...car });
const lineOf = ({ line, cells }) => ({ line, text: cells.filter(Boolean).join(', ') });
const countCars = (list) => list.rows.filter((row) => row.carNumber).length;

function readLines(lines) {
  const list = { columns: [], rows: [], ignored: [] };
  for (const { line, text } of lines) {
    const cars = carsInLine(text, { most: LIST_LIMITS.rows + 1 });
    if (cars.length === 0) list.ignored.push({ line, text });
    for (const car of cars) list.rows.push(newRow(line, car));
    if (list.rows.length > LIST_LIMITS.rows) throw tooManyRows();
  }
  return list;
}

function shiftTest(header, body) {
  if (!header) return () => false;
  const named = header.cells.findLastIndex(Boolean) + 1;
  // Some programs end every row, but not the header, with a separator.
  const padded = body.filter(({ cells }) => cells.length > header.cells.length && !cells.at(-1)).length;
  const most = header.cells.length + (padded > body.length / 2 ? 1 : 0);
  return (cells) => cells.length < named || cells.length > most || cells.slice(header.cells.length).some(Boolean);
}

function checkNoSwallowedRows({ line, cells }) {
  const inner = cells.flatMap((cell) => cell.split('\n').slice(1, 20));
  if (inner.some((text) => /^"?[a-z]{2,4}[\s",;|-]*\d{3,}"?[,;|]/i.test(text))) {
    throw new ListRefusal(`A stray quotation mark joins several rows into one, ending on line ${line}. Remove it.`);
  }
}

function readTable(records, layout, options) {
  const mapping = options.mapping ?? layout.mapping;
  const header = records[layout.headerIndex];
  const body = records.slice(layout.headerIndex + 1);
  const isShifted = shiftTest(header, body);
  const safeColumns = SAFE_WHEN_SHIFTED.map((field) => mapping[field]);
  const readsMore = Object.keys(mapping).some((field) => !SAFE_WHEN_SHIFTED.includes(field));
  const ignored = records.slice(0, Math.max(0, layout.headerIndex)).map(lineOf);
  const rows = [];
  const headerText = header && lineOf(header).text;

  for (const record of body) {
    checkNoSwallowedRows(record);
    const { line, cells } = record;
    const { text } = lineOf(record);
    const car = readCarNumber(carText(cells, mapping));
    const lone = cells.filter(Boolean).length === 1;
    const shifted = isShifted(cells);
    const clear = car.carNumber ? !lone || markStrength(car.carNumber) > 0 : car.outcome === 'skipped';
    if (clear) {
      const usable = shifted ? cells.map((cell, index) => (safeColumns.includes(index) ? cell : '')) : cells;
      rows.push({ ...newRow(line, car), cells: usable, notes: shifted && readsMore && !lone ? [SHIFTED] : [] });
      continue;
    }
    const [found] = lone || shifted ? carsInLine(cells.join(' '), { most: 1 }) : [];
    const isRemark = lone && (car.carNumber || !/^[\p{L}&]*[ .-]*\d\S*$/u.test(text));
    if (found) rows.push(newRow(line, { ...found, notes: layout.headings.length > 1 ? [SHIFTED] : [] }));
    else if (isRemark || text === headerText || /^((sub|grand )?totals?\b|[-=:, ]+$)/i.test(text)) {
      ignored.push({ line, text });
    } else rows.push(newRow(line, car));
  }
  if (rows.length > LIST_LIMITS.rows) throw tooManyRows();

  const readable = rows.filter((row) => row.carNumber && row.cells);
  const dates = readValues(readable, mapping, options);
  const columns = layout.headings.map((heading, index) => ({
    heading: heading.slice(0, 60),
    field: Object.keys(mapping).find((field) => mapping[field] === index) ?? null,
    samples: body.slice(0, 3).map(({ cells }) => (cells[index] ?? '').slice(0, 40)),
  }));
  return { columns, rows: rows.map(({ cells: _cells, ...row }) => row), ignored, ...dates };
}

/** Records under a real header are a table. Without one they may be sentences that happen to hold commas. */
function readRecords(records, layout, lines, options) {
  if (!layout) return readLines(lines());
  checkRecordCount(records);
  const table = readTable(records, layout, options);
  const hasHeader = Object.keys(layout.mapping).length > 1 && layout.headerIndex >= 0;
  if (options.mapping || (hasHeader && countCars(table) > 0)) return table;
  const prose = readLines(lines());
  const tidier = countCars(prose) === countCars(table) && layout.headerIndex < 0 && hasUnreadRows(table, prose);
  return countCars(prose) > countCars(table) || tidier ? prose : table;
}

const hasUnreadRows = (table, prose) => table.rows.length > prose.rows.length && table.columns.length > 1;

function readText(text, options) {
  const [best] = SEPARATORS.map((separator) => {
    const layout = findLayout(splitRecords(text, separator, { sample: true }));
    return { separator, layout, fields: layout ? Object.keys(layout.mapping).length : 0 };
  })
    .filter(({ layout }) => layout)
    .sort((a, b) => b.layout.score - a.layout.score || b.fields - a.fields);
  const lines = () => {
    const written = text.split('\n').flatMap((each, index) => (each.trim() ? [{ line: index + 1, text: each }] : []));
    checkRecordCount(written);
    return written.map(({ line, text: each }) => ({ line, text: each.replace(/\s+/g, ' ').trim() }));
  };
  return readRecords(best && splitRecords(text, best.separator), best?.layout, lines, options);
}

async function readWorkbook(bytes, options) {
  const sheets = (await readSheets(bytes)).map((sheet) => ({ ...sheet, layout: findLayout(sheet.records) }));
  const withCars = sheets.filter(({ layout }) => layout?.score >= 1);
  const sheet = withCars.find(({ name }) => name === options.sheet) ?? withCars[0] ?? sheets[0];
  if (!sheet) throw new ListRefusal('This workbook has no sheets.');
  const list = readRecords(sheet.records, sheet.layout, () => sheet.records.map(lineOf), options);
  return { ...list, sheet: sheet.name, sheets: withCars.map(({ name }) => name) };
}

/**
 * Reads a car list from the bytes of a CSV, XLSX or text file. It knows nothing of the yard.
 *
 * Options: `timezone`, `now` (ms), and what the user chose: `mapping` (`{ field: column }`), `dateOrder`, `sheet`.
 * Each row is `{ line, carNumber, values, notes }`; one that cannot be used also has `outcome` and `message`.
 * `ignored` lists the lines that name no car, such as a title or a greeting.
 */
export async function readList({ bytes, ...options }) {
  const list = isWorkbook(bytes) ? await readWorkbook(bytes, options) : readText(decodeText(bytes), options);
  if (list.rows.length === 0) {
    throw new ListRefusal('No car numbers were found. A car number looks like TTZX 86412.');
  }
  return {
    sheet: null,
    sheets: [],
    dateOrder: null,
    dateQuestion: null,
    ...list,
    ignoredCount: list.ignored.length,
    ignored: list.ignored.slice(0, MAX_IGNORED_SHOWN).map(({ line, text }) => ({ line, text: text.slice(0, 200) })),
  };
}
