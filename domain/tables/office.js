import { defineTable } from './define.js';

export const companies = defineTable({
  noun: 'company',
  resident: true,
  fields: { name: 'text', timezone: 'text', currency: 'text', address: 'text?', accountingConnected: 'boolean' },
});

// `authSubject` is the account that signs in as this user; it is null while the invitation is open.
export const users = defineTable({
  noun: 'user',
  resident: true,
  fields: { authSubject: 'text?', name: 'text', email: 'text', role: 'text', active: 'boolean' },
});

export const customers = defineTable({
  noun: 'customer',
  resident: true,
  fields: {
    name: 'text',
    billingEmail: 'text?',
    accountingRef: 'text?',
    notes: 'text?',
    contacts: 'list',
    checklist: 'list',
    active: 'boolean',
  },
});

export const commodities = defineTable({
  noun: 'commodity',
  resident: true,
  fields: { name: 'text', kind: 'text', unit: 'text', active: 'boolean' },
});

export const contracts = defineTable({
  noun: 'contract',
  resident: true,
  fields: {
    customerId: 'id',
    startDate: 'date',
    endDate: 'date?',
    storageRate: 'decimal',
    storageBasis: 'text',
    freeDays: 'integer',
    demurrageRate: 'decimal',
    rates: 'list',
    // The last date that a final invoice has billed under it. From then on its rates are fixed.
    billedThrough: 'date?',
  },
});
