import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import writeWorkbook from 'write-excel-file/node';
import { ListRefusal } from '../services/listReader/ListRefusal.js';
import { readList } from '../services/listReader/readList.js';

const SETTINGS = { timezone: 'America/Chicago', now: Date.parse('2027-01-20T15:00:00Z') };
const read = (text, options) => readList({ bytes: Buffer.from(text), ...SETTINGS, ...options });
const cars = async (text) => (await read(text)).rows.map((row) => row.carNumber ?? `${row.outcome} ${row.label}`);
const values = async (text, options) => (await read(text, options)).rows.map((row) => [row.carNumber, row.values]);

const SHEET = [
  ['Car number', 'Customer', 'Arrived'],
  ['WXYX 4410', 'Birch Mill', '2027-01-14 06:15'],
  ['BNSF 700212', 'Birch Mill', ''],
];
const CLEAN = [
  ['WXYX 4410', { customer: 'Birch Mill', arrivedAt: '2027-01-14T12:15:00.000Z' }],
  ['BNSF 700212', { customer: 'Birch Mill' }],
];
const joined = (rows, separator = ',', end = '\n') => rows.map((row) => row.join(separator)).join(end);

test('everyday variations of a sheet give the same rows', async () => {
  const variations = [
    ...[',', ';', '\t', '|', ' , '].map((separator) => joined(SHEET, separator)),
    `\ufeff${joined(SHEET, ',', '\r\n')}\r\n`,
    `sep=;\nWeek 3;;\n\n${joined(SHEET, ';', '\n;;\n')}\nTotal;2;`,
    joined(SHEET.map((row) => row.map((cell) => `"${cell}"`))),
    joined(SHEET.map((row) => row.toReversed())),
    joined(SHEET).replace('Car number', 'Reporting marks').replace('WXYX 4410', 'wxyx-0000004410'),
    joined(SHEET).replace('Car number', 'Asset'),
    joined(SHEET).replace('Car number', 'INIT,NO.').replace('WXYX ', 'WXYX,00').replace('BNSF ', 'BNSF,'),
  ];
  for (const text of variations) assert.deepEqual(await values(text), CLEAN, text);
});

test('date spellings', async () => {
  const spellings = [
    '1/14/2027 6:15',
    '14.01.2027 06:15',
    '1/14/27 6:15 AM',
    'Jan 14, 2027 6:15 a.m.',
    '14-JAN-27 0615',
  ];
  spellings.push('Thursday 14th January 06:15', '2027-01-14T12:15:00Z', '2027-01-14T07:15-05:00', '20270114 0615');
  spellings.push('01/14 06:15 CST', '2027/1/14 6:15:00', '46401.260417');
  for (const date of spellings) {
    assert.deepEqual(
      await values(`Car;Arrived\nWXYX 1;${date}`),
      [['WXYX 1', { arrivedAt: '2027-01-14T12:15:00.000Z' }]],
      date,
    );
  }
  for (const date of ['2027-02-30', 'soon', '2027-01-14 25:00', '27-01-14', '1/14/207']) {
    assert.equal((await read(`Car;Arrived\nWXYX 1;${date}`)).rows[0].outcome, 'error', date);
  }
});

test('a date that reads two ways asks, unless the list or the user settles it', async () => {
  const text = 'Car,ETA\nWXYX 1,02/03/2027';
  const asked = await read(text);
  assert.deepEqual(asked.dateQuestion, { text: '02/03/2027', mdy: '3 February', dmy: '2 March' });
  assert.equal(asked.rows[0].outcome, 'error');
  assert.match((await read(text, { dateOrder: 'mdy' })).rows[0].values.etaAt, /^2027-02-03/);
  assert.match((await read(`${text}\nWXYX 2,25/01/2027`)).rows[0].values.etaAt, /^2027-03-02/);
});

test('with no year, an event is the latest such date and an ETA the nearest', async () => {
  const [[, row]] = await values(
    'Initial,Number,State,Month,Day,Hour,Minute,Event,ETA\nWXYX,04410,IA,01,25,6,5,Y,Dec 30',
  );
  assert.deepEqual(row, { sightCode: 'Y', eventAt: '2026-01-25T12:05:00.000Z', etaAt: '2026-12-30T06:00:00.000Z' });
});

test('a row with a value missing gives its car, no time, and says so', async () => {
  const [row] = (await read('Initial,Number,City,State,Month,Day,Hour,Minute,Event\nWXYX,4410,IA,01,04,06,15,Y')).rows;
  assert.deepEqual([row.carNumber, row.values], ['WXYX 4410', {}]);
  assert.match(row.notes[0], /times and spot were not read/);
});

test('mail and pasted trace rows give their cars and nothing else', async () => {
  const mail = `Hello, Friday's job has 4 for you:\nWXYX 4410, wxyx4411 and  aok 28777\nDEFX 0120034 (residue)
    Ring 555 0199 or fax 555-0100 about PO 448812, UN 1203, by Jan 22.\n12 Mill Rd, Waterloo, IA 50701`;
  assert.deepEqual(await cars(mail), ['WXYX 4410', 'WXYX 4411', 'AOK 28777', 'DEFX 120034']);
  const trace =
    'WXYX004410 BRAMPTON ON 04 0615 L P MA 33871\nNS 471234 GARY IN 01 04 22 40 E D\nABCU 281440 SARNIA ON 04 0900 L U';
  assert.deepEqual(await cars(trace), ['WXYX 4410', 'NS 471234', 'skipped ABCU 281440']);
  assert.deepEqual(await cars('Car\nWXYX 1234567\nP&LE 834\nCSQU3054383'), [
    'error WXYX 1234567',
    'PLE 834',
    'skipped CSQU3054383',
  ]);
});

test('a workbook reads like its CSV, from the first sheet that has cars', async () => {
  const arrived = { value: new Date('2027-01-14T06:15:00Z'), type: Date, format: 'mm/dd/yyyy hh:mm' };
  const data = [
    ['Inbound'],
    [],
    ['Mark', 'Number', 'Customer', 'Arrived'],
    ['WXYX', 4410, 'Birch Mill', arrived],
    ['BNSF', 700212, 'Birch Mill'],
  ];
  const bytes = await writeWorkbook([
    { sheet: 'Notes', data: [['Read me']] },
    { sheet: 'Cars', data },
  ]).toBuffer();
  assert.deepEqual(await values(bytes), CLEAN);

  // Declare that one entry unpacks to 100 MB.
  bytes.writeUInt32LE(100 * 2 ** 20, bytes.indexOf('PK\x01\x02', 0, 'latin1') + 24);
  await assert.rejects(read(bytes), { tooLarge: true, message: /unpacks to more than 40 MB/ });
});

test('lists that cannot be read are refused with the reason', async () => {
  const rows = (count) => `Car\n${Array.from({ length: count }, (_, n) => `WXYX ${n + 1}`).join('\n')}`;
  assert.equal((await read(rows(10_000))).rows.length, 10_000);
  await assert.rejects(read(rows(10_001)), { tooLarge: true });
  await assert.rejects(read('Dear all,\nnothing today.'), /No car numbers/);
  await assert.rejects(read(Buffer.from([0x43, 0xe9, 0x0a])), /UTF-8/);
  await assert.rejects(read('Car,Customer\nWXYX 1,Birch\nWXYX 2,"Birch\nWXYX 3,Birch'), /never closed/);
});

test('damaged lists are read or refused, and never crash the reader', async () => {
  const workbook = await writeWorkbook(SHEET).toBuffer();
  const edit = fc.tuple(fc.nat(), fc.oneof(fc.nat(255), fc.constantFrom(...Buffer.from('",;\n\t 0/:-'))));
  const damaged = fc.tuple(fc.constantFrom(Buffer.from(joined(SHEET)), workbook), fc.array(edit, { maxLength: 8 }));
  const property = fc.asyncProperty(damaged, async ([original, edits]) => {
    const bytes = Buffer.from(original);
    for (const [at, byte] of edits) bytes[at % bytes.length] = byte;
    const list = await read(bytes).catch((error) => assert.ok(error instanceof ListRefusal, error));
    for (const row of list?.rows ?? []) assert.ok(row.carNumber || row.message);
  });
  await fc.assert(property, { seed: 6, numRuns: 400 });
});
