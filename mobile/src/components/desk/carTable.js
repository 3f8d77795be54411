import { demurrageOf } from '@domain/demurrage';
import { spotIdOf, spotName } from '@domain/rail/layout';
import { CAR_STATES, carState, HOLD_KINDS, LOAD_STATES } from '@domain/rail/vocabulary';
import { isPending } from '../../hooks/data';
import { formatDate, formatDateTime, formatMoney, plural } from '../../utils/format';
import { ListCard, PendingBadge, Pill, Row, Text } from '../kit';

/** A car with everything that the table shows or sorts by, in words. */
export function carRow(records, car, now) {
  const whereabouts = car.locationUnknown ? 'Location unknown' : null;
  return {
    ...car,
    state: CAR_STATES[carState(car)],
    customer: records.get('customers', car.customerId)?.name,
    commodity: records.get('commodities', car.commodityId)?.name,
    where: spotIdOf(car) ? spotName(records, spotIdOf(car)) : whereabouts,
    demurrage: demurrageOf(records, car, now),
    pending: isPending(car.id),
  };
}

function demurrageWords({ demurrage, arrivedAt, releasedAt }) {
  if (!demurrage) return arrivedAt ? { text: 'Not billable: no contract' } : { text: null };
  const { level, days, charge, freeUntil } = demurrage;
  if (level === 'over') return { text: `${formatMoney(charge)}, ${plural(days, 'day')}`, tone: 'red' };
  if (releasedAt) return { text: 'No charge' };
  return { text: `Free to ${formatDateTime(freeUntil)}`, tone: level === 'soon' ? 'amber' : undefined };
}

const pillsOf = (row) =>
  [
    row.state,
    row.holdKind && { label: HOLD_KINDS[row.holdKind].label, tone: 'red' },
    row.unNumber && { label: row.unNumber, tone: 'red', icon: 'warning' },
  ].filter(Boolean);

const arrivalWords = ({ arrivedAt, etaAt }) =>
  arrivedAt ? formatDateTime(arrivedAt) : etaAt && `ETA ${formatDateTime(etaAt)}`;

function StateCell({ row }) {
  return (
    <Row wrap gap="xs">
      {pillsOf(row).map(({ label, tone, icon }) => (
        <Pill key={label} {...{ label, tone, icon }} />
      ))}
      <PendingBadge pending={row.pending} />
    </Row>
  );
}

function DemurrageCell({ row }) {
  const { text, tone } = demurrageWords(row);
  return (
    <Text variant={tone ? 'label' : 'secondary'} tone={tone}>
      {text ?? '—'}
    </Text>
  );
}

/** The server sorts departed cars, which it pages, and only by their own fields. */
export function carColumns({ departed }) {
  const sortable = !departed;
  return [
    { key: 'carNumber', title: 'Car', sortable: true, width: 144 },
    {
      key: 'state',
      title: 'State',
      sortable,
      sortValue: (row) => row.state.label,
      render: (row) => <StateCell row={row} />,
    },
    departed
      ? { key: 'departedAt', title: 'Departed', sortable: true, render: (row) => formatDateTime(row.departedAt) }
      : { key: 'where', title: 'Where', sortable, flex: 1.2 },
    { key: 'customer', title: 'Customer', sortable, flex: 1.2 },
    { key: 'commodity', title: 'Commodity', sortable },
    { key: 'arrivedAt', title: 'Arrived', sortable: true, flex: 1.05, render: arrivalWords },
    sortable && { key: 'dueOutDate', title: 'Due out', sortable, render: (row) => formatDate(row.dueOutDate) },
    {
      key: 'demurrage',
      title: 'Demurrage',
      sortable,
      flex: 1.2,
      sortValue: (row) => row.demurrage && Number(row.demurrage.charge),
      render: (row) => <DemurrageCell row={row} />,
    },
  ];
}

export function CarCard({ row, onPress }) {
  const times = [
    row.arrivedAt ? `Arrived ${arrivalWords(row)}` : arrivalWords(row),
    row.departedAt
      ? `departed ${formatDateTime(row.departedAt)}`
      : row.dueOutDate && `due out ${formatDate(row.dueOutDate)}`,
  ];
  return (
    <ListCard
      title={row.carNumber}
      subtitle={[row.customer, row.commodity, LOAD_STATES[row.loadState]?.label].filter(Boolean).join(' · ')}
      pills={pillsOf(row)}
      pending={row.pending}
      rows={[
        { icon: 'location-outline', text: row.where },
        { icon: 'calendar-outline', text: times.filter(Boolean).join(', ') },
        { icon: 'timer-outline', ...demurrageWords(row) },
      ]}
      onPress={onPress}
    />
  );
}
