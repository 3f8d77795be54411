import { localDate } from '../calendar.js';
import { sum, toAmount } from '../decimal.js';
import { CHARGE_KINDS, invoiceName } from './vocabulary.js';
import { countText, dateText, numberText, periodText } from './wording.js';

export const describeLine = ({ label, working }) => `${label}: ${working}`;

/** An invoice's lines under their headings: each charge kind, and then the adjustments. */
export function sectionsOf(lines) {
  const titleOf = (line) => (line.adjustsInvoiceId ? 'Adjustments to earlier invoices' : CHARGE_KINDS[line.kind].label);
  return [...new Set(lines.map(titleOf))].map((title) => {
    const members = lines.filter((line) => titleOf(line) === title);
    return { title, lines: members, subtotal: toAmount(sum(members.map((line) => line.amount))) };
  });
}

/** The parties as an invoice names them. A final invoice keeps these, so that later edits never change it. */
export const partiesOf = (company, customer) => ({
  companyName: company.name,
  companyAddress: company.address,
  customerName: customer.name,
});

/** Every word of an invoice, for the server's PDF, the phone's PDF and the mail alike. */
export function invoiceContent(invoice, company, customer) {
  const { companyName, companyAddress, customerName } = invoice.parties ?? partiesOf(company, customer);
  const name = invoiceName(invoice);
  const title = invoice.number ? `Invoice ${name}` : name;
  const total = `${numberText(invoice.total)} ${company.currency}`;
  const date = invoice.finalizedAt && dateText(localDate(invoice.finalizedAt, company.timezone));
  const facts = [
    { label: 'Bill to', value: customerName },
    { label: 'Period', value: periodText(invoice) },
    { label: 'Date', value: date ?? 'Not final: do not pay' },
    { label: 'Total', value: total },
  ];
  return {
    title,
    fileName: invoice.number ? name : `draft-invoice-${invoice.periodStart}`,
    issuer: { name: companyName, address: companyAddress },
    facts,
    columns: [
      { name: 'description', header: 'Description', share: 11 },
      { name: 'quantity', header: 'Quantity', share: 3, align: 'right' },
      { name: 'rate', header: 'Rate', share: 2.5, align: 'right' },
      { name: 'amount', header: 'Amount', share: 3, align: 'right' },
    ],
    sections: sectionsOf(invoice.lines).map((section) => ({
      title: section.title,
      subtotal: `${section.title}: ${numberText(section.subtotal)}`,
      rows: section.lines.map((line) => ({
        description: `${line.label}\n${line.working}`,
        quantity: countText(line.qty, line.unit),
        rate: numberText(line.rate),
        amount: numberText(line.amount),
      })),
    })),
    total: `Total: ${total}`,
    mail: {
      subject: `${title} from ${companyName}`,
      text: [`${title} is attached.`, '', ...facts.map(({ label, value }) => `${label}: ${value}`), '', companyName]
        .concat(companyAddress ?? [])
        .join('\n'),
    },
  };
}
