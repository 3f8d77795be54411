import { z } from 'zod';
import { COMMODITY_KINDS, UNITS } from '../commodities.js';
import { invalid } from '../errors.js';
import { choice, email, flag, list, longText, name, optional, text } from '../shapes.js';
import { defineCreate, defineDelete, defineUpdate, refuseRepeat } from './define.js';

const permission = 'customers.manage';

export const contact = z.object({ name, role: optional(name), email: optional(email), phone: optional(text(40)) });

const customer = {
  table: 'customers',
  permission,
  fields: {
    name,
    billingEmail: optional(email),
    accountingRef: optional(text(100)),
    notes: optional(longText),
    contacts: list(contact, 50).optional(),
    checklist: list(text(), 50).optional(),
    active: flag.optional(),
  },
  check: (records, row) => refuseRepeat(records.all('customers'), row, 'name', 'Another customer has that name'),
};

export const addCustomer = defineCreate({ ...customer, defaults: { active: true } });
export const updateCustomer = defineUpdate(customer);
export const deleteCustomer = defineDelete({ table: 'customers', permission });

const isRated = (records, { id }) =>
  records.all('contracts').some(({ rates }) => rates.some((rate) => rate.commodityId === id));

const commodity = {
  table: 'commodities',
  permission,
  fields: { name, kind: choice(COMMODITY_KINDS), unit: choice(UNITS), active: flag.optional() },
  check(records, row, act, before) {
    refuseRepeat(records.all('commodities'), row, 'name', 'Another commodity has that name');
    if (!before || before.unit === row.unit) return;
    // Stored quantities and rates would silently change their meaning.
    if (isRated(records, row) || records.everBy('shipmentLines', 'commodityId', row.id).length) {
      throw invalid('Shipments or rates already use this unit. Add a new commodity instead', 'unit');
    }
  },
};

export const addCommodity = defineCreate({ ...commodity, defaults: { active: true } });
export const updateCommodity = defineUpdate(commodity);
export const deleteCommodity = defineDelete({
  table: 'commodities',
  permission,
  check(records, row) {
    if (isRated(records, row)) throw invalid('A contract has a rate for this commodity. Deactivate it instead');
  },
});
