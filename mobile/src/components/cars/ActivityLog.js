import { useRecords, useServerList } from '../../hooks/data';
import { DataList, ListCard } from '../kit';
import { eventText } from './eventText';

const COLUMNS = [
  { key: 'carNumber', title: 'Car', width: 150 },
  { key: 'title', title: 'What', width: 160 },
  { key: 'detail', title: 'Detail', flex: 3 },
  { key: 'when', title: 'When', flex: 2 },
  { key: 'who', title: 'Who' },
];

export function ActivityLog({ yardId, header, onOpenCar }) {
  const { items, refetch, loadMore, ...list } = useServerList(`/yards/${yardId}/activity`);
  const rows = useRecords((records) => items.map((event) => ({ ...event, ...eventText(records, event) })), [items]);
  return (
    <DataList
      {...list}
      items={rows}
      onRetry={refetch}
      onLoadMore={loadMore}
      header={header}
      empty={{ icon: 'time-outline', title: 'Nothing has happened yet', message: 'Each change to a car shows here.' }}
      columns={COLUMNS}
      onPressRow={(row) => onOpenCar(row.railcarId)}
      renderCard={(row) => (
        <ListCard
          title={row.carNumber}
          subtitle={[row.when, row.who].filter(Boolean).join(' · ')}
          pills={[{ label: row.title, tone: row.tone }]}
          rows={[row.detail ? { text: row.detail } : null]}
          onPress={() => onOpenCar(row.railcarId)}
        />
      )}
    />
  );
}
