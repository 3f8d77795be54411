import { invoiceName } from '../billing/vocabulary.js';
import { invalid } from '../errors.js';
import { defineAction } from './define.js';
import { changeInvoice } from './invoices.js';

/** This only records the wish. The server sends the invoice after the write, and then clears `pushing`. */
export const pushInvoice = defineAction({
  route: 'POST /invoices/:id/push',
  permission: 'invoices.manage',
  summary: 'Send a final invoice to the accounting package',
  describe(records, input) {
    const invoice = records.get('invoices', input.id);
    return `Push ${invoice?.number ? invoiceName(invoice) : 'an invoice'} to accounting`;
  },
  apply(records, input) {
    const invoice = records.need('invoices', input.id);
    if (invoice.accountingId) return invoice;
    if (!invoice.finalizedAt) throw invalid('Finalize the invoice first');
    if (!records.company.accountingConnected) throw invalid('An Admin must first connect QuickBooks in Settings');
    return changeInvoice(records, invoice.id, { pushing: true, syncError: null });
  },
});
