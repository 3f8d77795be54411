import { sectionsOf } from '@domain/billing/content';
import { countText } from '@domain/billing/wording';
import { useMemo } from 'react';
import { formatMoney } from '../../utils/format';
import { Card, DataList, Pill, Row, Stack, StatBoxes, Text } from '../kit';

const Description = ({ line }) => (
  <Stack gap="xs">
    {line.adjustsInvoiceId ? <Pill tone="amber" label="Adjustment" /> : null}
    <Text variant="strong">{line.label}</Text>
    <Text variant="secondary">{line.working}</Text>
  </Stack>
);

const COLUMNS = [
  { key: 'description', title: 'Description', render: (line) => <Description line={line} /> },
  { key: 'qty', title: 'Quantity', width: 150, align: 'right', render: ({ qty, unit }) => countText(qty, unit) },
  { key: 'rate', title: 'Rate', width: 120, align: 'right', render: ({ rate }) => formatMoney(rate) },
  { key: 'amount', title: 'Amount', width: 140, align: 'right', render: ({ amount }) => formatMoney(amount) },
];

const LineCard = ({ line }) => (
  <Card>
    <Description line={line} />
    <Row between>
      <Text>{countText(line.qty, line.unit)}</Text>
      <Text variant="code">{formatMoney(line.amount)}</Text>
    </Row>
  </Card>
);

const renderCard = (line) => <LineCard line={line} />;
const keyOf = (line) => line.position;

export function InvoiceTotals({ lines, total }) {
  const sections = useMemo(() => sectionsOf(lines), [lines]);
  const subtotals = sections.map(({ title, subtotal }) => ({ label: title, value: formatMoney(subtotal) }));
  return <StatBoxes stats={[...subtotals, { label: 'Total', value: formatMoney(total), tone: 'green' }]} />;
}

/** The lines of a preview or an invoice, as the scrolling body of a screen. It takes a DataList's props. */
export function InvoiceLines({ lines, ...props }) {
  return (
    <DataList
      items={lines}
      keyOf={keyOf}
      columns={COLUMNS}
      renderCard={renderCard}
      empty={{ icon: 'receipt-outline', title: 'No charges', message: 'Nothing in this period bears a charge.' }}
      {...props}
    />
  );
}
