import { z } from 'zod';
import * as actions from '../../domain/actions/invoices.js';
import { invoiceContent } from '../../domain/billing/content.js';
import { INVOICE_STATUSES } from '../../domain/billing/vocabulary.js';
import { invalid } from '../../domain/errors.js';
import { choice, id, optional } from '../../domain/shapes.js';
import { pageOf } from '../core/paging.js';
import * as invoices from '../crud/invoices.js';
import { matching, rowsOf } from '../crud/records.js';
import { notices, pageQuery, pageShape, recordShape } from '../schemas/common.js';
import { CSV_CONTENT_TYPE } from '../services/csv.js';
import { invoiceCsv, invoicePdf } from '../services/invoiceFiles.js';
import { invoiceMail } from '../services/invoiceMail.js';

const { addInvoice, deleteInvoice, emailInvoice, finalizeInvoice, invoicePeriod, markInvoiceSent } = actions;

const text = z.string();
const lines = z.array(z.looseObject({ kind: text, description: text, qty: text, rate: text.nullable(), amount: text }));
const record = recordShape('invoices');
const withLines = record.extend({ lines });
const filters = { customerId: optional(id), status: optional(choice(INVOICE_STATUSES)) };

function readRoutes(api, { ledger, outbox }) {
  api.read(
    '/invoices',
    { summary: 'List invoices, latest period first', query: { ...filters, ...pageQuery }, reply: pageShape(record) },
    ({ db, companyId }, { cursor, limit, ...values }) =>
      pageOf(
        matching(rowsOf(db, companyId, 'invoices'), values),
        { orderBy: ['periodEnd', 'id'], descending: true },
        { cursor, limit },
      ),
  );
  api.view(
    '/invoices/:id',
    { summary: 'One invoice with its lines', reply: withLines.extend({ canEmail: z.boolean() }) },
    async (tx, input) => ({ ...(await invoices.invoiceWithLines(tx, input.id)), canEmail: outbox.enabled }),
  );
  api.route(
    'POST',
    '/invoices/preview',
    {
      permission: addInvoice.permission,
      summary: "Work out a period's charges, and save nothing",
      body: invoicePeriod,
      reply: z.object({ lines, total: text, problems: notices, warnings: notices }),
    },
    ({ caller, body }) => ledger.read(caller.companyId, (tx) => invoices.previewInvoice(tx, body)),
  );

  function fileRoute(extension, type, summary, render) {
    api.read(`/invoices/:id/${extension}`, { summary }, async ({ companyId, reply }, input) => {
      const { invoice, company, customer } = await ledger.read(companyId, (tx) =>
        invoices.invoiceWithParties(tx, input.id),
      );
      const content = invoiceContent(invoice, company, customer);
      const file = await render({ content, invoice, company, customer });
      const disposition = `attachment; filename="${content.fileName}.${extension}"`;
      return reply.type(type).header('content-disposition', disposition).send(file);
    });
  }
  fileRoute('pdf', 'application/pdf', 'An invoice as a PDF', ({ content }) => invoicePdf(content));
  fileRoute('csv', CSV_CONTENT_TYPE, "An invoice's lines as CSV", ({ invoice, company, customer }) =>
    invoiceCsv(invoice, { customerName: invoice.parties?.customerName ?? customer.name, currency: company.currency }),
  );
}

export default function invoiceRoutes(api, app) {
  const { outbox } = app;
  readRoutes(api, app);

  api.action(addInvoice, {
    reply: withLines,
    work: async (tx, input) => invoices.fillDraft(tx, await tx.perform(addInvoice, input)),
  });
  api.action(finalizeInvoice, {
    reply: withLines,
    work: async (tx, input) => invoices.finalizeDraft(tx, await tx.perform(finalizeInvoice, input)),
  });
  api.action(deleteInvoice, {
    // A refusal takes the whole write back, lines included.
    work: (tx, input) => invoices.deleteLines(tx, input.id).then(() => tx.perform(deleteInvoice, input)),
  });
  api.action(markInvoiceSent, { reply: record });

  outbox.define('invoice', invoiceMail(app.ledger));
  api.action(emailInvoice, {
    reply: record,
    async work(tx, input) {
      const invoice = await tx.perform(emailInvoice, input);
      if (!outbox.enabled) throw invalid('This server has no mail service set up. Share the PDF instead');
      const { id: mailId, to } = invoice.mail;
      const details = { companyId: tx.companyId, invoiceId: invoice.id, mailId, to, replyTo: tx.user.email };
      await outbox.queue(tx, details, 'invoice');
      return invoice;
    },
  });
}
