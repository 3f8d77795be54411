import { stringify } from 'csv-stringify/sync';

export const CSV_CONTENT_TYPE = 'text/csv; charset=utf-8';

const NEGATIVE_NUMBER = /^-\d+(\.\d+)?$/;

/**
 * CSV that a spreadsheet opens safely: accents survive, and text that looks like a formula gets a leading apostrophe.
 * `columns` is a list of `{ header, value(row) }`.
 */
export function toCsv(columns, rows) {
  const cells = rows.map((row) => columns.map(({ value }) => value(row)));
  return stringify([columns.map(({ header }) => header), ...cells], {
    bom: true,
    record_delimiter: 'windows',
    quoted_match: /[\r\n]/,
    cast: { string: (value) => ({ value, escape_formulas: !NEGATIVE_NUMBER.test(value) }) },
  });
}
