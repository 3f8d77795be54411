import { useState } from 'react';
import { addTime, DAY } from '@domain/calendar.js';
import { spotName } from '@domain/rail/layout.js';
import { CAR_STATES } from '@domain/rail/vocabulary.js';
import { serverNow, useRecords, useServerQuery } from '../../hooks/data';
import { DataList, DateTimeField, ListCard, Pill, Stack } from '../kit';

const COLUMNS = [
  { key: 'where', title: 'Where', flex: 2 },
  { key: 'carNumber', title: 'Car' },
  { key: 'state', title: 'State', render: (row) => <Pill {...pillOf(row)} /> },
];

const pillOf = ({ state }) => ({ label: CAR_STATES[state].label, tone: CAR_STATES[state].tone });

/** In the board's order, with the cars on no spot last. */
function rowsOf(records, cars) {
  const orderOf = ({ spotId }) => {
    const spot = records.get('spots', spotId);
    return spot ? [records.get('tracks', spot.trackId).sortOrder, spot.position] : [Number.MAX_SAFE_INTEGER, 0];
  };
  return cars
    .map((car) => ({ ...car, order: orderOf(car), where: car.spotId ? spotName(records, car.spotId) : 'On no spot' }))
    .sort((a, b) => a.order[0] - b.order[0] || a.order[1] - b.order[1]);
}

export function PastBoard({ yardId, header, onOpenCar }) {
  const [at, setAt] = useState(() => addTime(serverNow(), -DAY));
  const query = useServerQuery(`/yards/${yardId}/past-board`, { params: { at }, enabled: Boolean(at) });
  const rows = useRecords((records) => rowsOf(records, query.data?.items ?? []), [query.data]);
  return (
    <DataList
      items={rows}
      loading={query.loading}
      error={query.error}
      onRetry={query.refetch}
      header={
        <Stack>
          {header}
          <DateTimeField label="As it stood at" value={at} onChange={setAt} />
        </Stack>
      }
      empty={{ icon: 'train-outline', title: at ? 'No cars were in the yard then' : 'Choose a date and a time' }}
      columns={COLUMNS}
      onPressRow={(row) => onOpenCar(row.id)}
      renderCard={(row) => (
        <ListCard title={row.carNumber} subtitle={row.where} pills={[pillOf(row)]} onPress={() => onOpenCar(row.id)} />
      )}
    />
  );
}
