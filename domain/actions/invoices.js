import { z } from 'zod';
import { refuseOverlap } from '../billing/periods.js';
import { CHARGE_KINDS, invoiceName, invoiceStatus } from '../billing/vocabulary.js';
import { periodText } from '../billing/wording.js';
import { daysBetween, localDate } from '../calendar.js';
import { invalid } from '../errors.js';
import { choice, date, email, id, list, optional } from '../shapes.js';
import { defineAction, defineDelete } from './define.js';

// Only the server can work out lines and numbers, so on a device these actions check what they can and stay pending.

const LONGEST_PERIOD_DAYS = 366;
const ALL_KINDS = Object.keys(CHARGE_KINDS);
const permission = 'invoices.manage';

export const invoicePeriod = z
  .object({
    id: optional(id),
    customerId: id,
    periodStart: date,
    periodEnd: date,
    kinds: optional(list(choice(ALL_KINDS)).min(1, 'Choose at least one')).transform((kinds) =>
      ALL_KINDS.filter((kind) => !kinds || kinds.includes(kind)),
    ),
  })
  .refine(({ periodStart, periodEnd }) => periodStart <= periodEnd, {
    path: ['periodEnd'],
    error: 'Ends before it starts',
  })
  .refine(({ periodStart, periodEnd }) => !(daysBetween(periodStart, periodEnd) >= LONGEST_PERIOD_DAYS), {
    path: ['periodEnd'],
    error: 'An invoice covers one year at most',
  });

/** Records what has happened to an invoice, and keeps its status in step. */
export function changeInvoice(records, invoiceId, fields) {
  const status = invoiceStatus({ ...records.need('invoices', invoiceId), ...fields });
  return records.patch('invoices', invoiceId, { ...fields, status });
}

function refuseUnlessDraft(invoice) {
  if (invoice.finalizedAt) throw invalid(`${invoiceName(invoice)} is final, and cannot be changed`);
}

function nameIn(records, input) {
  const invoice = records.get('invoices', input.id);
  if (!invoice) return 'an invoice';
  return invoice.number ? invoiceName(invoice) : `the draft for ${periodText(invoice)}`;
}

export const addInvoice = defineAction({
  route: 'POST /invoices',
  status: 201,
  permission,
  summary: 'Save a draft invoice for a customer and a period',
  shape: invoicePeriod,
  describe: (records, input) => `Draft an invoice for ${records.get('customers', input.customerId)?.name}`,
  apply(records, input, act) {
    records.need('customers', input.customerId);
    refuseOverlap(input, records.by('invoices', 'customerId', input.customerId));
    return records.add('invoices', { ...input, id: input.id ?? act.newId('invoices'), status: 'draft' });
  },
});

export const finalizeInvoice = defineAction({
  route: 'POST /invoices/:id/finalize',
  permission,
  summary: 'Recompute a draft, and lock and number it if its lines are unchanged',
  describe: (records, input) => `Finalize ${nameIn(records, input)}`,
  apply(records, input, act) {
    const invoice = records.need('invoices', input.id);
    refuseUnlessDraft(invoice);
    if (invoice.periodEnd > localDate(act.now, records.company.timezone)) {
      throw invalid('The period ends after today', 'periodEnd');
    }
    return changeInvoice(records, invoice.id, {});
  },
});

export const deleteInvoice = defineDelete({
  table: 'invoices',
  permission,
  summary: 'Delete a draft invoice',
  describe: (records, input) => `Delete ${nameIn(records, input)}`,
  check: (records, invoice) => refuseUnlessDraft(invoice),
});

export const emailInvoice = defineAction({
  route: 'POST /invoices/:id/email',
  permission,
  summary: "E-mail an invoice's PDF, by default to the customer's billing address",
  shape: z.object({ to: optional(email) }),
  describe: (records, input) => `E-mail ${nameIn(records, input)}`,
  apply(records, input, act) {
    const invoice = records.need('invoices', input.id);
    const to = input.to ?? records.need('customers', invoice.customerId).billingEmail;
    if (!to) throw invalid('This customer has no billing e-mail. Enter an address', 'to');
    return changeInvoice(records, invoice.id, { mail: { id: act.newId('mail'), to, state: 'queued', error: null } });
  },
});

export const markInvoiceSent = defineAction({
  route: 'POST /invoices/:id/mark-sent',
  permission,
  summary: 'Record that a final invoice was sent by other means',
  describe: (records, input) => `Mark ${nameIn(records, input)} as sent`,
  apply(records, input, act) {
    if (!records.need('invoices', input.id).finalizedAt) throw invalid('Finalize the invoice first');
    return changeInvoice(records, input.id, { sentAt: act.now });
  },
});
