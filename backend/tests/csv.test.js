import assert from 'node:assert/strict';
import { test } from 'node:test';
import { parse } from 'csv-parse/sync';
import { toCsv } from '../services/csv.js';

const roundTrip = (values) =>
  parse(toCsv([{ header: 'Value', value: (value) => value }], values), { bom: true, from: 2 }).flat();

test('text that a spreadsheet would run as a formula stays text', () => {
  const formulas = ['=SUM(A1:A9)', '+1+1', '-2+3', '@total', '\t=1'];
  assert.deepEqual(
    roundTrip(formulas),
    formulas.map((formula) => `'${formula}`),
  );
});

test('credits stay numbers, and commas, quotes, line breaks and accents survive', () => {
  const values = ['-100.00', 'Łódź, "Stal"', 'two\nlines'];
  assert.deepEqual(roundTrip(values), values);
});
