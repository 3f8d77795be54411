import { parse } from 'csv-parse/sync';
import readWorkbook from 'read-excel-file/universal';
import yauzl from 'yauzl';
import { LIST_LIMITS } from '../../../domain/lists/columns.js';
import { ListRefusal, tooManyRows } from './ListRefusal.js';

// Turns bytes into records, `{ line, cells }`, with every cell as trimmed text and no empty records.

export const SEPARATORS = [',', ';', '\t', '|'];
export const MAX_COLUMNS = 200;
/** Room above the row limit for a title, a header and a footer. */
export const MAX_RECORDS = LIST_LIMITS.rows + 50;

// An apostrophe in front is how spreadsheets, and our own export, keep text from being taken for a formula.
const tidy = (text) =>
  text
    .normalize('NFKC')
    .replace(/[\u200b\u200e\u200f\ufeff]/g, '')
    .replace(/[^\S\n]+/g, ' ')
    .trim()
    .replace(/^'(?=[=+\-@\d])|^="(.*)"$/, '$1');

export function decodeText(bytes) {
  const refusal = new ListRefusal('This is not a CSV, XLSX or text file in UTF-8. Save it as "CSV UTF-8" or as XLSX.');
  let text;
  try {
    text = new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch {
    throw refusal;
  }
  if (text.includes('\0')) throw refusal;
  return text.replace(/\r+\n?/g, '\n').replace(/[\u2010-\u2015\u2212]/g, (dash) => (dash === '—' ? dash : '-'));
}

/** With `sample`, reads only the first records and passes over broken quoting. */
export function splitRecords(text, delimiter, { sample = false } = {}) {
  try {
    return parse(sample ? text.slice(0, 50_000) : text, {
      delimiter,
      to: sample ? 100 : MAX_RECORDS + 1,
      ltrim: delimiter !== '\t',
      relax_quotes: true,
      relax_column_count: true,
      skip_empty_lines: true,
      skip_records_with_empty_values: true,
      skip_records_with_error: sample,
      on_record: (cells, { lines }) => ({ line: lines, cells: cells.map(tidy) }),
    });
  } catch {
    throw new ListRefusal('A quotation mark in this file is never closed. Remove it, or save the file again.');
  }
}

export const isWorkbook = (bytes) => bytes[0] === 0x50 && bytes[1] === 0x4b && bytes[2] === 3 && bytes[3] === 4;

// The workbook reader sizes its buffers from these same figures, so an archive cannot unpack to more than it declares.
const declaredSize = (bytes) =>
  new Promise((resolve, reject) => {
    yauzl.fromBuffer(Buffer.from(bytes), (error, archive) => {
      if (error) return reject(error);
      let size = 0;
      archive.on('entry', (entry) => (size += entry.uncompressedSize));
      archive.on('end', () => resolve(size)).on('error', reject);
    });
  });

function cellText(value) {
  if (!(value instanceof Date)) return tidy(String(value ?? ''));
  if (Number.isNaN(value.getTime())) return 'not a date';
  // A workbook's dates have no zone, and come with their wall-clock time in the UTC fields.
  const [day, clock] = new Date(Math.round(value / 1000) * 1000).toISOString().slice(0, 19).split('T');
  if (day < '1905') return clock;
  return clock === '00:00:00' ? day : `${day} ${clock}`;
}

/** Every sheet of a workbook, as `{ name, records }`. */
export async function readSheets(bytes) {
  const unreadable = () => {
    throw new ListRefusal('This workbook cannot be read. Open it and save it again as XLSX or CSV.');
  };
  if ((await declaredSize(bytes).catch(unreadable)) > LIST_LIMITS.unpackedMegabytes * 2 ** 20) {
    const message = `This workbook unpacks to more than ${LIST_LIMITS.unpackedMegabytes} MB. Save only the car list.`;
    throw new ListRefusal(message, { tooLarge: true });
  }
  const sheets = await readWorkbook(new Blob([bytes])).catch(unreadable);
  return sheets.map(({ sheet, data }) => ({
    name: sheet,
    records: data
      .map((row, index) => ({ line: index + 1, cells: row.map(cellText) }))
      .filter(({ cells }) => cells.some(Boolean)),
  }));
}

export function checkRecordCount(records) {
  if (records.length > MAX_RECORDS) throw tooManyRows();
}
