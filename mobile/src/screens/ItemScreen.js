import { useState } from 'react';
import { MOVEMENT_KINDS } from '@domain/goods/vocabulary.js';
import { itemView } from '../components/goods/common';
import { AdjustSheet, MoveSheet } from '../components/goods/ItemSheets';
import {
  Button,
  Card,
  Columns,
  ErrorState,
  Facts,
  Loading,
  PendingBadge,
  Pill,
  Row,
  Screen,
  Text,
  Timeline,
} from '../components/kit';
import { useCan, usePending, useRecord, useRecords, useServerQuery } from '../hooks/data';
import { PhotoStrip } from '../components/crew/PhotoStrip';
import { formatDateTime, formatQuantity } from '../utils/format';

function entryOf(records, movement, unit) {
  const { label, tone } = MOVEMENT_KINDS[movement.kind];
  const [from, to] = [movement.fromLocationId, movement.toLocationId].map((id) => records.get('locations', id)?.code);
  const ends = [
    movement.kind === 'receive' && movement.carNumber,
    from,
    to,
    movement.kind === 'ship' && movement.carNumber,
  ];
  const details = [
    ends.filter(Boolean).join(' → '),
    movement.reference,
    movement.reason,
    records.get('users', movement.byUserId)?.name,
  ];
  return {
    key: movement.id,
    title: `${label} ${formatQuantity(movement.quantity, unit)}`,
    detail: details.filter(Boolean).join(' · '),
    time: formatDateTime(movement.at),
    tone,
  };
}

function History({ item, pending }) {
  const { data, loading, error, refetch } = useServerQuery(`/inventory/${item.id}/movements`, {
    params: { sinceReceipt: true },
    enabled: !pending,
  });
  const { unit } = item.commodity;
  const entries = useRecords(
    (records) => data?.items.map((movement) => entryOf(records, movement, unit)),
    [data, unit],
  );
  return (
    <Card title="History">
      {entries ? <Timeline items={entries} /> : null}
      {loading ? <Loading /> : null}
      {error && !pending ? <ErrorState error={error} onRetry={refetch} /> : null}
      {pending ? <Text variant="secondary">Your latest change appears here once it is sent.</Text> : null}
    </Card>
  );
}

export default function ItemScreen({ route }) {
  const { id } = route.params;
  const { data, loading, error, refetch } = useRecord('items', id, `/inventory/${id}`);
  const item = useRecords((records) => data && itemView(records, data), [data]);
  const pending = usePending(id);
  const mayMove = useCan('goods.work');
  const mayAdjust = useCan('goods.adjust');
  const [sheet, setSheet] = useState(null);
  if (!item) return <Screen loading={loading} error={error} onRetry={refetch} />;

  const buttons = (
    <>
      <Button title="Move" icon="arrow-forward" onPress={() => setSheet('move')} />
      {mayAdjust ? <Button variant="secondary" title="Adjust" onPress={() => setSheet('adjust')} /> : null}
    </>
  );
  return (
    <Screen
      title={item.commodity.name}
      subtitle={item.customer.name}
      footer={mayMove && !item.shippedAt ? buttons : null}
    >
      <Columns>
        <Card>
          <Row between wrap>
            <Text variant="title">{formatQuantity(item.quantity, item.commodity.unit)}</Text>
            <PendingBadge pending={pending} />
            {item.shippedAt ? <Pill label="Closed" tone="grey" /> : <Pill label="In stock" tone="green" />}
          </Row>
          <Facts
            facts={[
              { label: 'Location', value: item.code },
              item.lot && { label: 'Lot', value: item.lot },
              { label: 'Received', value: formatDateTime(item.receivedAt) },
              item.shippedAt && { label: 'Last goods left', value: formatDateTime(item.shippedAt) },
            ]}
          />
        </Card>
        <History item={item} pending={pending} />
      </Columns>
      <PhotoStrip ownerType="item" ownerId={item.id} />
      {sheet === 'move' ? <MoveSheet item={item} onClose={() => setSheet(null)} /> : null}
      {sheet === 'adjust' ? <AdjustSheet item={item} onClose={() => setSheet(null)} /> : null}
    </Screen>
  );
}
