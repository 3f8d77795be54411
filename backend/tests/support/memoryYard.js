import { randomUUID } from 'node:crypto';
import { Act } from '../../../domain/actions/define.js';
import { ACTIONS } from '../../../domain/actions/index.js';
import { Draft } from '../../../domain/records/Draft.js';
import { RecordSet } from '../../../domain/records/RecordSet.js';

/** A company with one yard that lives in memory and is changed through the real actions. Set `now` to move its clock. */
export function memoryYard(now) {
  const companyId = randomUUID();
  const records = new Draft(new RecordSet(), companyId, 1);
  const add = (table, fields) => records.add(table, { id: randomUUID(), ...fields });
  add('companies', { id: companyId, name: 'Cedar Transload', timezone: 'America/Chicago', currency: 'USD' });
  const user = add('users', { name: 'Office Clerk', role: 'admin', active: true });
  const yard = {
    now,
    records,
    add,
    yardId: add('yards', { name: 'Main yard' }).id,
    act: (input) => new Act({ id: randomUUID(), user, now: yard.now }, input),
    perform: (name, input) => ACTIONS[name].apply(records, input, yard.act(input)),
    addTrack: (fields) => yard.perform('addTrack', { yardId: yard.yardId, ...fields }),
    addCar: (carNumber, fields) => yard.perform('addCar', { yardId: yard.yardId, carNumber, ...fields }),
    place: (car, spot) => yard.perform('placeCar', { id: spot.id, railcarId: car.id }),
    addCustomer(name, freeDays) {
      const customerId = add('customers', { name, active: true }).id;
      add('contracts', { customerId, startDate: '2020-01-01', freeDays, demurrageRate: '50.00' });
      return customerId;
    },
  };
  return yard;
}
