import { useState } from 'react';
import { compareCodes } from '@domain/goods/locations.js';
import { TABLES } from '@domain/tables/index.js';
import { itemView } from '../components/goods/common';
import { ActionRow, DataList, FilterBar, PendingBadge, Screen, Stack, Text } from '../components/kit';
import { usePending, useOnline, useRecords, useServerList, useYard } from '../hooks/data';
import { saveServerFile } from '../services/serverFiles';
import { formatDate, formatQuantity, today } from '../utils/format';

const amountOf = (item) => formatQuantity(item.quantity, item.commodity.unit);

const COLUMNS = [
  { key: 'code', title: 'Location' },
  {
    key: 'commodity',
    title: 'Commodity',
    flex: 2,
    sortable: true,
    sortValue: (item) => item.commodity.name,
    render: (item) => item.commodity.name,
  },
  {
    key: 'customer',
    title: 'Customer',
    flex: 2,
    sortable: true,
    sortValue: (item) => item.customer.name,
    render: (item) => item.customer.name,
  },
  { key: 'lot', title: 'Lot', sortable: true },
  { key: 'receivedAt', title: 'Received', sortable: true, render: (item) => formatDate(item.receivedAt) },
  { key: 'quantity', title: 'Quantity', align: 'right', render: amountOf },
];

const byLocation = (records, items, query) =>
  items
    .map((item) => itemView(records, item))
    .filter((item) =>
      [item.customer.name, item.commodity.name, item.lot, item.code].join('\n').toLowerCase().includes(query),
    )
    .sort((a, b) => compareCodes(a.code, b.code) || a.receivedAt.localeCompare(b.receivedAt))
    .map((item, index, sorted) => ({ ...item, opensGroup: sorted[index - 1]?.code !== item.code }));

function ItemRow({ item, onPress }) {
  const pending = usePending(item.id);
  const amount = (
    <Stack gap="xs">
      <Text variant="strong" align="right">
        {amountOf(item)}
      </Text>
      <PendingBadge pending={pending} />
    </Stack>
  );
  return (
    <Stack gap="sm">
      {item.opensGroup ? <Text variant="heading">{item.code}</Text> : null}
      <ActionRow
        title={item.commodity.name}
        subtitle={[item.customer.name, item.lot && `Lot ${item.lot}`].filter(Boolean).join(' · ')}
        right={amount}
        onPress={onPress}
      />
    </Stack>
  );
}

export default function InventoryScreen({ navigation }) {
  const yard = useYard();
  const online = useOnline();
  const [typed, setTyped] = useState('');
  const q = typed.trim().toLowerCase();
  // A device holds only so many items. Past that, the server has the whole list.
  const fromServer = useRecords(
    (records) => online && records.all('items').length >= TABLES.items.deviceLimit,
    [online],
  );
  const {
    items: fetched,
    refetch,
    loadMore,
    ...paging
  } = useServerList('/inventory', { params: { yardId: yard.id, q: q || undefined, limit: 200 }, enabled: fromServer });
  const items = useRecords(
    (records) => byLocation(records, fromServer ? fetched : records.by('items', 'yardId', yard.id), q),
    [fromServer, fetched, yard.id, q],
  );
  const exportStock = () =>
    saveServerFile('/inventory/export', { name: `Stock ${today()}.csv`, params: { yardId: yard.id } });
  const open = ({ id }) => navigation.navigate('Item', { id });

  return (
    <Screen
      scroll={false}
      subtitle={yard.name}
      actions={[{ label: 'Export stock', icon: 'download-outline', onPress: exportStock }]}
    >
      <DataList
        items={items}
        {...(fromServer && { ...paging, onRetry: refetch, onLoadMore: loadMore })}
        header={
          <FilterBar search={{ label: 'Customer, commodity, lot or location', value: typed, onChange: setTyped }} />
        }
        empty={{
          icon: 'cube-outline',
          title: q ? 'Nothing matches' : 'Nothing in stock',
          message: q ? 'Try another search.' : 'Goods appear here when an inbound shipment is received.',
        }}
        columns={COLUMNS}
        onPressRow={open}
        renderCard={(item) => <ItemRow item={item} onPress={() => open(item)} />}
      />
    </Screen>
  );
}
