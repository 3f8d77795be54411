import { describeLine } from '../../domain/billing/content.js';
import { CHARGE_KINDS, invoiceName } from '../../domain/billing/vocabulary.js';
import { toCsv } from './csv.js';
import { drawHeading, drawParagraph, drawTable, renderPdf } from './pdf.js';

/** Lays out `invoiceContent` as a PDF. */
export function invoicePdf({ title, issuer, facts, columns, sections, total }) {
  const tableColumns = columns.map((column) => ({ ...column, value: (row) => row[column.name] }));
  return renderPdf({ title, footer: `${title}, ${issuer.name}` }, async (doc) => {
    drawHeading(doc, title);
    drawParagraph(doc, issuer.name, { size: 12, bold: true, gap: 2 });
    drawParagraph(doc, issuer.address ?? '', { muted: true, gap: 14 });
    drawParagraph(doc, facts.map(({ label, value }) => `${label}: ${value}`).join('\n'), { gap: 18 });
    for (const section of sections) {
      drawHeading(doc, section.title, { level: 2 });
      await drawTable(doc, tableColumns, section.rows, { size: 8.5 });
      drawParagraph(doc, section.subtotal, { align: 'right', gap: 10 });
    }
    drawParagraph(doc, total, { size: 13, bold: true, align: 'right' });
  });
}

export function invoiceCsv(invoice, { customerName, currency }) {
  const columns = [
    { header: 'Invoice', value: () => invoiceName(invoice) },
    { header: 'Customer', value: () => customerName },
    { header: 'Period start', value: () => invoice.periodStart },
    { header: 'Period end', value: () => invoice.periodEnd },
    { header: 'Charge', value: (line) => CHARGE_KINDS[line.kind].label },
    { header: 'Description', value: describeLine },
    { header: 'Quantity', value: (line) => line.qty },
    { header: 'Unit', value: (line) => line.unit },
    { header: 'Rate', value: (line) => line.rate },
    { header: 'Amount', value: (line) => line.amount },
    { header: 'Currency', value: () => currency },
  ];
  return toCsv(columns, invoice.lines);
}
