import assert from 'node:assert/strict';
import { test } from 'node:test';
import { liveCar } from '../../domain/rail/layout.js';
import { applyRows } from '../services/listImport/applyRows.js';
import { decideRows } from '../services/listImport/decideRows.js';
import { readList } from '../services/listReader/readList.js';
import { memoryYard } from './support/memoryYard.js';

const TRACE = 'Car,Event,Date\n';

function setUp() {
  const yard = memoryYard('2027-01-20T15:00:00.000Z');
  const { records, yardId } = yard;
  const { spots } = yard.addTrack({ name: 'Track 1', spotCount: 3 });
  async function importText(text) {
    const list = await readList({ bytes: Buffer.from(text), timezone: 'America/Chicago', now: Date.parse(yard.now) });
    const rows = decideRows(records, yardId, list.rows, yard.now);
    applyRows(records, yardId, rows, yard.act());
    return rows;
  }
  const outcomes = async (text) => (await importText(text)).map((row) => row.outcome).join(' ');
  return { yard, spots, importText, outcomes, car: (number) => liveCar(records, `WXYX ${number}`) };
}

test('only Y and Z start a clock, and the same list again changes nothing', async () => {
  const { outcomes, car } = setUp();
  const list = `${TRACE}WXYX 1,D,2027-01-14 05:00\nWXYX 1,Y,2027-01-14 06:15\nWXYX 1,Y,2027-01-15 06:15
    WXYX 2,Z,2027-01-15 10:00\nWXYX 3,D,2027-01-15 10:00\nWXYX 4,W,2027-01-15 10:00\nWXYX 5,Y,2027-02-15 10:00`;
  assert.equal(await outcomes(list), 'skipped created skipped created created skipped error');
  assert.deepEqual(
    [1, 2, 3].map((n) => car(n).arrivedAt),
    ['2027-01-14T12:15:00.000Z', '2027-01-15T16:00:00.000Z', null],
  );
  assert.equal(car(4), null);
  assert.equal(await outcomes(list), 'skipped unchanged skipped unchanged unchanged skipped error');
});

test('Y replaces an arrival that nobody typed; Z and typed times do not give way', async () => {
  const { yard, importText, car } = setUp();
  yard.addCar('WXYX 1');
  yard.addCar('WXYX 2');
  yard.addCar('WXYX 3', { arrivedAt: '2027-01-19T10:00:00.000Z' });
  const rows = await importText(
    `${TRACE}WXYX 1,Y,2027-01-18 06:00\nWXYX 2,Z,2027-01-18 06:00\nWXYX 3,Y,2027-01-18 06:00`,
  );
  assert.deepEqual(
    [1, 2, 3].map((n) => car(n).arrivedAt),
    ['2027-01-18T12:00:00.000Z', yard.now, '2027-01-19T10:00:00.000Z'],
  );
  assert.match(rows[2].message, /as a person entered it/);
});

test('W and X are only proposed, and a row from before a departure starts no visit', async () => {
  const { yard, importText, outcomes, car } = setUp();
  const { id } = yard.addCar('WXYX 1', { arrivedAt: '2027-01-14T10:00:00.000Z' });
  const [row] = await importText(`${TRACE}WXYX 1,W,2027-01-18 06:00`);
  assert.deepEqual(row.proposal, { verb: 'release', railcarId: id, at: '2027-01-18T12:00:00.000Z' });
  assert.equal(car(1).releasedAt, null);

  yard.perform('departCar', { id, at: '2027-01-19T10:00:00.000Z' });
  assert.equal(await outcomes(`${TRACE}WXYX 1,Y,2027-01-15 06:00\nWXYX 1,D,2027-01-13 06:00`), 'skipped skipped');
  assert.equal(await outcomes(`${TRACE}WXYX 1,Y,2027-01-20 06:00`), 'created');
});

test('a list loads the board, points out names that it does not know, and never doubles a spot', async () => {
  const { yard, spots, importText, car } = setUp();
  const customerId = yard.addCustomer('Birch Mill, Inc.', 3);
  const rows = await importText(
    'Car,Customer,Track,Spot\nWXYX 1,BIRCH MILL INC,1,2\nWXYX 2,Nobody,track 1,03\nWXYX 3,,1,2\nWXYX 4,,9,1\nWXYX 5,,1,4',
  );
  assert.deepEqual(
    rows.map((row) => row.outcome),
    ['created', 'created', 'error', 'error', 'error'],
  );
  assert.deepEqual(
    [car(1).customerId, car(1).spotId, car(2).customerId, car(2).spotId],
    [customerId, spots[1].id, null, spots[2].id],
  );
  assert.match(rows[1].message, /"Nobody" is not one of your customers/);
  assert.match(rows[2].message, /taken by WXYX 1/);
  assert.equal(car(3), null);
});
