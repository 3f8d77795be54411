import { emailInvoice, markInvoiceSent } from '@domain/actions/invoices';
import { invoiceContent } from '@domain/billing/content';
import { useState } from 'react';
import { perform, useCan } from '../../hooks/data';
import { mailInvoiceFromDevice, shareInvoicePdf } from '../../services/invoicePdf';
import { saveServerFile } from '../../services/serverFiles';
import { Banner, Button, confirm, EmailField, FormSheet, Row, useShapeForm } from '../kit';

function EmailSheet({ invoice, customer, onClose }) {
  const form = useShapeForm({
    shape: emailInvoice.shape,
    defaultValues: { to: invoice.mail?.to ?? customer.billingEmail },
    async onSubmit({ to }) {
      await perform(emailInvoice, { id: invoice.id, to });
      onClose();
    },
  });
  const subtitle = invoice.finalizedAt ? 'The PDF is attached.' : 'The attached PDF is marked as a draft.';
  return (
    <FormSheet form={form} title="Email invoice" subtitle={subtitle} submitLabel="Send" onClose={onClose}>
      <EmailField name="to" label="To" />
    </FormSheet>
  );
}

export function MailBanner({ mail }) {
  if (mail?.state === 'failed') {
    return <Banner tone="red" title={`The e-mail to ${mail.to} was not sent`} message={mail.error} />;
  }
  if (mail?.state !== 'queued') return null;
  return <Banner tone="sky" icon="mail-outline" title={`Waiting to be e-mailed to ${mail.to}`} />;
}

/** The ways an invoice leaves the app. `invoice` has its lines and `canEmail`. */
export function InvoiceDelivery({ invoice, company, customer }) {
  const mayManage = useCan('invoices.manage');
  const [emailing, setEmailing] = useState(false);
  const { id } = invoice;
  const content = () => invoiceContent(invoice, company, customer);

  async function emailFromDevice() {
    const handOver = await confirm({
      title: 'Send it from your own mail?',
      message: 'This server has no mail service set up. You get the PDF to send from your own mail app.',
      confirmLabel: 'Continue',
    });
    if (!handOver) return;
    await mailInvoiceFromDevice(id, content(), customer.billingEmail);
    if (!invoice.finalizedAt) return;
    const sent = await confirm({ title: 'Did you send it?', confirmLabel: 'Mark as sent', cancelLabel: 'Not yet' });
    if (sent) await perform(markInvoiceSent, { id });
  }

  const email = invoice.canEmail ? () => setEmailing(true) : emailFromDevice;
  const exportCsv = () => saveServerFile(`/invoices/${id}/csv`, { name: `${content().fileName}.csv` });
  return (
    <Row wrap>
      <Button
        small
        variant="secondary"
        icon="share-outline"
        title="Share PDF"
        onPress={() => shareInvoicePdf(id, content())}
      />
      {mayManage ? <Button small variant="secondary" icon="mail-outline" title="Email" onPress={email} /> : null}
      <Button small variant="secondary" icon="download-outline" title="Export CSV" onPress={exportCsv} />
      {emailing ? <EmailSheet invoice={invoice} customer={customer} onClose={() => setEmailing(false)} /> : null}
    </Row>
  );
}
