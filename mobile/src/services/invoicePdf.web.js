import { saveServerFile } from './serverFiles';

export const shareInvoicePdf = (invoiceId, { fileName }) =>
  saveServerFile(`/invoices/${invoiceId}/pdf`, { name: `${fileName}.pdf` });

/** A mail link cannot carry a file, so the PDF is downloaded for the user to attach. */
export async function mailInvoiceFromDevice(invoiceId, content, to) {
  await shareInvoicePdf(invoiceId, content);
  const [address, subject, body] = [to ?? '', content.mail.subject, content.mail.text].map(encodeURIComponent);
  window.open(`mailto:${address}?subject=${subject}&body=${body}`, '_blank', 'noopener');
}
