import { defineTable } from './define.js';

// The lines stay on the server, since an invoice can have thousands. `status` always comes from `invoiceStatus`.
export const invoices = defineTable({
  noun: 'invoice',
  deviceLimit: 500,
  fields: {
    customerId: 'id',
    periodStart: 'date',
    periodEnd: 'date',
    kinds: 'list',
    status: 'text',
    // Null on a device until the server has worked it out.
    total: 'decimal?',
    problems: 'list',
    warnings: 'list',
    number: 'integer?',
    finalizedAt: 'instant?',
    // Kept from the moment of finalizing: the names that it was issued under, and what the next bill starts from.
    parties: 'object?',
    checkpoint: 'object?',
    // The latest e-mail: `{id, to, state, error}`, its state being queued, sent or failed.
    mail: 'object?',
    sentAt: 'instant?',
    accountingId: 'text?',
    syncedAt: 'instant?',
    syncError: 'text?',
    syncWarning: 'text?',
    // A push was asked for, and its outcome is not known yet.
    pushing: 'boolean',
  },
});
