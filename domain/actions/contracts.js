import { z } from 'zod';
import { refuseChangeToBilled } from '../billing/contractTerms.js';
import { STORAGE_BASES } from '../billing/vocabulary.js';
import { dateText } from '../billing/wording.js';
import { UNITS } from '../commodities.js';
import { coversDate } from '../demurrage.js';
import { invalid } from '../errors.js';
import { choice, date, id, integer, list, optional, rate } from '../shapes.js';
import { defineCreate, defineDelete, defineUpdate } from './define.js';

const handlingRate = z.object({
  commodityId: id,
  unit: choice(UNITS),
  handlingRate: rate,
  direction: optional(choice(['inbound', 'outbound'])).default(null),
});

const terms = {
  startDate: date,
  endDate: optional(date),
  storageRate: rate,
  storageBasis: choice(STORAGE_BASES),
  freeDays: integer(0, 365),
  demurrageRate: rate,
  rates: list(handlingRate).optional(),
};

const compete = (a, b) =>
  a.commodityId === b.commodityId && a.unit === b.unit && (!a.direction || !b.direction || a.direction === b.direction);

function check(records, contract, act, before) {
  refuseChangeToBilled(before, contract);
  records.need('customers', contract.customerId);
  if (contract.endDate && contract.endDate < contract.startDate) throw invalid('Ends before it starts', 'endDate');
  const overlapping = records
    .by('contracts', 'customerId', contract.customerId)
    .find(
      (other) =>
        other.id !== contract.id && (coversDate(other, contract.startDate) || coversDate(contract, other.startDate)),
    );
  if (overlapping) {
    throw invalid(
      `Overlaps the contract that starts on ${dateText(overlapping.startDate)}. End that one first`,
      'startDate',
    );
  }
  contract.rates.forEach((entry, index) => {
    const { name } = records.need('commodities', entry.commodityId);
    if (contract.rates.slice(0, index).some((other) => compete(other, entry))) {
      throw invalid(`${name} already has a rate for this`, `rates.${index}.commodityId`);
    }
  });
}

const contract = { table: 'contracts', permission: 'customers.manage' };

export const addContract = defineCreate({ ...contract, fields: { customerId: id, ...terms }, check });
export const updateContract = defineUpdate({ ...contract, fields: terms, check });
export const deleteContract = defineDelete({
  ...contract,
  check(records, { billedThrough }) {
    if (billedThrough) throw invalid('A final invoice has used this contract. End it instead');
  },
});
