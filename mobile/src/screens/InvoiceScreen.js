import { deleteInvoice, finalizeInvoice } from '@domain/actions/invoices';
import { INVOICE_STATUSES, invoiceName } from '@domain/billing/vocabulary';
import { periodText } from '@domain/billing/wording';
import { BillNotices } from '../components/billing/BillNotices';
import { InvoiceDelivery, MailBanner } from '../components/billing/InvoiceDelivery';
import { InvoiceLines, InvoiceTotals } from '../components/billing/InvoiceLines';
import { kindsText } from '../components/billing/invoiceText';
import { InvoicePush } from '../components/connections/InvoicePush';
import { Button, Card, confirm, Facts, PendingBadge, Pill, Row, Screen } from '../components/kit';
import {
  perform,
  performAndWait,
  useCan,
  useCompany,
  useRecord,
  useRecords,
  useServerQuery,
  withPending,
} from '../hooks/data';
import { formatDateTime, formatMoney } from '../utils/format';

const AWAITING_LINES = {
  empty: {
    icon: 'cloud-upload-outline',
    title: 'Waiting for the server',
    message: 'The lines show here once it has worked them out.',
  },
};

function Summary({ invoice, customer, children }) {
  const { status, pending, finalizedAt, sentAt } = invoice;
  const pills = (
    <Row wrap gap="xs">
      <PendingBadge pending={Boolean(pending)} />
      <Pill {...INVOICE_STATUSES[status]} />
    </Row>
  );
  return (
    <Card title={invoice.parties?.customerName ?? customer.name} right={pills}>
      <Facts
        facts={[
          { label: 'Period', value: periodText(invoice) },
          { label: 'Charges', value: kindsText(invoice) },
          finalizedAt && { label: 'Finalized', value: formatDateTime(finalizedAt) },
          sentAt && { label: 'Sent', value: formatDateTime(sentAt) },
        ]}
      />
      {children}
    </Card>
  );
}

export default function InvoiceScreen({ navigation, route }) {
  const { id } = route.params;
  const mayManage = useCan('invoices.manage');
  const record = useRecord('invoices', id);
  const invoice = useRecords(() => withPending(record.data), [record.data]);
  // A draft has no total, and is unknown to the server, until it has been sent.
  const awaitingLines = invoice?.total === null;
  const { data: loaded, loading, error, refetch } = useServerQuery(`/invoices/${id}`, { enabled: !awaitingLines });
  const customer = useRecords((records) => records.get('customers', invoice?.customerId), [invoice?.customerId]);
  const company = useCompany();
  if (!invoice || !customer) return <Screen loading={!error} error={error} onRetry={refetch} />;

  async function finalize() {
    const title = invoice.total ? `Finalize for ${formatMoney(invoice.total)}?` : 'Finalize this invoice?';
    const message = 'It takes the next invoice number, and can no longer be changed or deleted.';
    if (await confirm({ title, message, confirmLabel: 'Finalize' })) await performAndWait(finalizeInvoice, { id });
  }

  async function remove() {
    if (!(await confirm({ title: 'Delete this draft?', confirmLabel: 'Delete', danger: true }))) return;
    await perform(deleteInvoice, { id });
    navigation.goBack();
  }

  const isOpen = mayManage && !invoice.finalizedAt;
  const header = (
    <>
      <Summary invoice={invoice} customer={customer}>
        {loaded ? (
          <InvoiceDelivery invoice={{ ...loaded, ...invoice, lines: loaded.lines }} {...{ company, customer }} />
        ) : null}
      </Summary>
      <MailBanner mail={invoice.mail} />
      <InvoicePush invoice={invoice} company={company} />
      {invoice.finalizedAt ? null : <BillNotices {...invoice} />}
      {loaded ? <InvoiceTotals {...loaded} /> : null}
    </>
  );
  return (
    <Screen
      scroll={false}
      title={invoiceName(invoice)}
      actions={[isOpen && { label: 'Delete draft', icon: 'trash-outline', onPress: remove }]}
      footer={isOpen && <Button title="Finalize" icon="lock-closed" disabled={invoice.pending} onPress={finalize} />}
    >
      <InvoiceLines
        lines={loaded?.lines}
        {...{ header, loading, error }}
        onRetry={refetch}
        {...(awaitingLines && AWAITING_LINES)}
      />
    </Screen>
  );
}
