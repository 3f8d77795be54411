import { INVOICE_STATUSES, invoiceName } from '@domain/billing/vocabulary';
import { periodText } from '@domain/billing/wording';
import { useState } from 'react';
import { customerOptions, kindsText } from '../components/billing/invoiceText';
import {
  Chips,
  DataList,
  FilterBar,
  ListCard,
  PendingBadge,
  Pill,
  Row,
  Screen,
  SearchPickerField,
} from '../components/kit';
import { useCan, useRecords } from '../hooks/data';
import { useInvoiceList } from '../hooks/useInvoiceList';
import { formatMoney } from '../utils/format';

const STATUS_FILTERS = [
  { value: null, label: 'All' },
  ...Object.entries(INVOICE_STATUSES).map(([value, { label }]) => ({ value, label })),
];

const pillsOf = ({ status, sentAt, mail }) =>
  [
    INVOICE_STATUSES[status],
    sentAt && status !== 'sent' && INVOICE_STATUSES.sent,
    mail?.state === 'failed' && { label: 'E-mail failed', tone: 'red' },
  ].filter(Boolean);

const columnsFor = (customerOf) => [
  { key: 'number', title: 'Invoice', flex: 2, render: invoiceName },
  { key: 'customer', title: 'Customer', flex: 3, render: customerOf },
  { key: 'period', title: 'Period', flex: 3, render: periodText },
  { key: 'kinds', title: 'Charges', flex: 2, render: kindsText },
  { key: 'total', title: 'Total', flex: 2, align: 'right', render: ({ total }) => formatMoney(total) },
  {
    key: 'status',
    title: 'Status',
    flex: 2,
    render: (invoice) => (
      <Row wrap gap="xs">
        {pillsOf(invoice).map((pill) => (
          <Pill key={pill.label} {...pill} />
        ))}
        <PendingBadge pending={Boolean(invoice.pending)} />
      </Row>
    ),
  },
];

export default function InvoicesScreen({ navigation, route }) {
  const customerId = route.params?.customerId;
  const mayManage = useCan('invoices.manage');
  const [status, setStatus] = useState(null);
  const customers = useRecords((records) => records.all('customers'), []);
  const list = useInvoiceList({ status, customerId });
  const customerOf = (invoice) => customers.find(({ id }) => id === invoice.customerId)?.name;
  const open = ({ id }) => navigation.navigate('Invoice', { id });
  const generate = { label: 'Generate invoice', onPress: () => navigation.navigate('GenerateInvoice', { customerId }) };

  return (
    <Screen scroll={false} fab={mayManage && generate}>
      <DataList
        {...list}
        columns={columnsFor(customerOf)}
        header={
          <FilterBar>
            <SearchPickerField
              label="Customer"
              placeholder="All customers"
              clearable
              options={customerOptions(customers)}
              value={customerId}
              onChange={(id) => navigation.setParams({ customerId: id ?? undefined })}
            />
            <Chips scroll label="Status" options={STATUS_FILTERS} value={status} onChange={setStatus} />
          </FilterBar>
        }
        empty={
          status || customerId
            ? { icon: 'search', title: 'No invoice matches' }
            : {
                icon: 'receipt-outline',
                title: 'No invoices yet',
                message: "An invoice bills a customer's handling, storage and demurrage for a period.",
              }
        }
        onPressRow={open}
        renderCard={(invoice) => (
          <ListCard
            title={invoiceName(invoice)}
            subtitle={customerOf(invoice)}
            pills={pillsOf(invoice)}
            pending={invoice.pending}
            rows={[
              { icon: 'calendar-outline', text: periodText(invoice) },
              { icon: 'cash-outline', text: invoice.total && `${formatMoney(invoice.total)} · ${kindsText(invoice)}` },
            ]}
            onPress={() => open(invoice)}
          />
        )}
      />
    </Screen>
  );
}
