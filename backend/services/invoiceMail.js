import { changeInvoice } from '../../domain/actions/invoices.js';
import { invoiceContent } from '../../domain/billing/content.js';
import { invoiceWithParties } from '../crud/invoices.js';
import { invoicePdf } from './invoiceFiles.js';

/** The outbox's handlers for an invoice's e-mail. The invoice's `mail` field tells every device how it went. */
export const invoiceMail = (ledger) => ({
  async compose({ companyId, invoiceId, to, replyTo }) {
    const { invoice, company, customer } = await ledger.read(companyId, (tx) => invoiceWithParties(tx, invoiceId));
    const content = invoiceContent(invoice, company, customer);
    const attachments = [{ filename: `${content.fileName}.pdf`, content: await invoicePdf(content) }];
    return { to, replyTo, ...content.mail, attachments, isFinal: Boolean(invoice.finalizedAt) };
  },

  settle: ({ companyId, invoiceId, mailId }, { message, error }) =>
    ledger.write({ companyId, name: 'invoice mailed' }, (tx) =>
      tx.run((records) => {
        const invoice = records.get('invoices', invoiceId);
        if (!invoice) return;
        const isLatest = invoice.mail.id === mailId;
        changeInvoice(records, invoiceId, {
          ...(isLatest && { mail: { ...invoice.mail, state: error ? 'failed' : 'sent', error } }),
          ...(!error && message.isFinal && { sentAt: tx.now }),
        });
      }),
    ),
});
