export async function up(schema, db) {
  await db.schema.alterTable('contracts').addColumn('billedThrough', 'text').execute();

  await schema.records('invoices', {
    customerId: 'id -> customers',
    periodStart: 'date',
    periodEnd: 'date',
    kinds: 'list',
    status: 'text',
    total: 'decimal?',
    problems: 'list',
    warnings: 'list',
    number: 'integer?',
    finalizedAt: 'instant?',
    parties: 'object?',
    checkpoint: 'object?',
    mail: 'object?',
    sentAt: 'instant?',
    accountingId: 'text?',
    syncedAt: 'instant?',
    syncError: 'text?',
    syncWarning: 'text?',
    pushing: 'boolean',
  });
  await schema.companyIndex('invoices', ['number'], { unique: true });
  await schema.companyIndex('invoices', ['customerId']);
  await schema.companyIndex('invoices', ['periodEnd', 'id']);

  await schema.table(
    'invoiceLines',
    {
      companyId: 'id',
      invoiceId: 'id -> invoices',
      position: 'integer',
      kind: 'text',
      key: 'text',
      subjectId: 'id',
      adjustsInvoiceId: 'id?',
      label: 'text',
      working: 'text',
      qty: 'decimal',
      unit: 'text',
      rate: 'decimal?',
      amount: 'decimal',
    },
    ['companyId', 'invoiceId', 'position'],
  );
  await schema.companyIndex('invoiceLines', ['subjectId']);

  // What backend/crud/billableWork.js looks up.
  await schema.companyIndex('movements', ['customerId', 'at']);
  await schema.companyIndex('movements', ['customerId', 'version']);
  await schema.companyIndex('movements', ['customerId', 'shipmentLineId']);
  await schema.companyIndex('items', ['customerId', 'rootItemId']);
  await schema.companyIndex('items', ['customerId', 'shippedAt']);
  await schema.companyIndex('railcars', ['billedCustomerId', 'releasedAt']);
  await schema.companyIndex('railcars', ['billedCustomerId', 'arrivedAt']);
  await schema.companyIndex('railcars', ['version']);

  await schema.table('outbox', { id: 'id', kind: 'text', sealed: 'text', queuedAt: 'instant', claimedAt: 'instant?' });
}
