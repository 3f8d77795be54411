import { invoiceHtml } from '@domain/billing/html';
import { File } from 'expo-file-system';
import * as Print from 'expo-print';
import { saveFile } from './deviceFiles';

const PAGE_MARGINS = { top: 48, right: 48, bottom: 48, left: 48 };

/** Prints on the phone, so an invoice that has been opened can be shared without signal. */
export async function shareInvoicePdf(invoiceId, content) {
  const { uri } = await Print.printToFileAsync({ html: invoiceHtml(content), margins: PAGE_MARGINS });
  const printed = new File(uri);
  const bytes = await printed.bytes();
  printed.delete();
  await saveFile({ name: `${content.fileName}.pdf`, type: 'application/pdf', content: bytes });
}

/** The share sheet lists the phone's mail apps, and attaches the PDF itself. */
export const mailInvoiceFromDevice = shareInvoicePdf;
