export async function up(schema) {
  await schema.records('customers', {
    name: 'text',
    billingEmail: 'text?',
    accountingRef: 'text?',
    notes: 'text?',
    contacts: 'list',
    checklist: 'list',
    active: 'boolean',
  });
  await schema.records('commodities', { name: 'text', kind: 'text', unit: 'text', active: 'boolean' });
  await schema.records('contracts', {
    customerId: 'id -> customers',
    startDate: 'date',
    endDate: 'date?',
    storageRate: 'decimal',
    storageBasis: 'text',
    freeDays: 'integer',
    demurrageRate: 'decimal',
    rates: 'list',
  });
}
