import assert from 'node:assert/strict';
import { test } from 'node:test';
import sharp from 'sharp';
import { demurrageWatch } from '../../domain/rail/demurrageWatch.js';
import { carRecordPdf } from '../services/railDocuments/carRecordPdf.js';
import { memoryYard } from './support/memoryYard.js';

test('the watch gives charges now and as the next service day begins', () => {
  // A Wednesday, 09:00 in the yard. The railroad comes next on Saturday.
  const yard = memoryYard('2027-01-06T15:00:00.000Z');
  yard.records.patch('yards', yard.yardId, { serviceDays: [3, 6] });
  const customerId = yard.addCustomer('Birch Mill', 3);
  const arrivedAt = '2027-01-01T15:00:00.000Z';
  yard.addCar('WXYX 1', { customerId, arrivedAt });
  yard.perform('releaseCar', { id: yard.addCar('WXYX 2', { customerId, arrivedAt }).id });
  yard.addCar('WXYX 3');

  const watch = demurrageWatch(yard.records, yard.yardId, yard.now);
  assert.equal(watch.serviceDate, '2027-01-09');
  assert.deepEqual(
    watch.cars.map(({ accrued, projected }) => [accrued.charge, projected.charge]),
    [
      ['100.00', '250.00'],
      ['100.00', '100.00'],
    ],
  );
  assert.deepEqual(watch.customers, [
    { id: customerId, name: 'Birch Mill', cars: 2, accrued: '200.00', projected: '350.00' },
  ]);
  assert.deepEqual(
    watch.unbillable.map((car) => car.carNumber),
    ['WXYX 3'],
  );
});

test('a car record stays on one page however much happened to the car', async () => {
  const yard = memoryYard('2027-03-06T15:00:00.000Z');
  const customerId = yard.addCustomer('Birch Mill and Lumber Wholesalers '.repeat(3), 3);
  const { id } = yard.addCar('WXYX 1', { customerId, arrivedAt: '2027-01-01T15:00:00.000Z' });
  for (let n = 10; n < 20; n += 1) {
    yard.perform('correctCar', {
      id,
      arrivedAt: `2027-01-01T15:${n}:00.000Z`,
      reason: 'The notice says so. '.repeat(25),
    });
    yard.perform('updateCar', { id, seals: `${n}12345, `.repeat(20) });
  }
  const missed = Array.from({ length: 9 }, () => ({
    kind: 'missed',
    after: {},
    reason: 'Not placed on Wednesday 27 January 2027',
  }));
  const events = [...yard.records.everBy('railcarEvents', 'railcarId', id), ...missed];
  const jpeg = await sharp({ create: { width: 300, height: 400, channels: 3, background: 'grey' } })
    .jpeg()
    .toBuffer();
  const photos = [1, 2, 3, 4].map(() => ({ jpeg, takenAt: yard.now }));

  const pdf = await carRecordPdf(
    yard.records,
    { car: yard.records.get('railcars', id), events, photos, photoCount: 9 },
    yard.now,
  );
  assert.equal(pdf.toString('latin1').match(/\/Type \/Page\b/g).length, 1);
});
