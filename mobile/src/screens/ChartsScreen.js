import { useState } from 'react';
import { addDays } from '@domain/calendar';
import { sum } from '@domain/decimal';
import { BarChart } from '../components/desk/BarChart';
import {
  Card,
  Chips,
  Columns,
  DateField,
  ErrorState,
  Loading,
  ProgressBar,
  Row,
  Screen,
  Stack,
  Text,
} from '../components/kit';
import { useServerQuery, useYard } from '../hooks/data';
import { formatMoney, inCompanyZone, plural, today } from '../utils/format';

const SPANS = [
  { value: 7, label: '7 days' },
  { value: 30, label: '30 days' },
  { value: 91, label: '13 weeks' },
  { value: 364, label: 'A year' },
];

const lastDays = (days) => ({ days, from: addDays(today(), 1 - days), to: today() });

function Dwell({ dwell }) {
  return (
    <Card title="Dwell time by customer">
      <Text variant="label">
        {dwell.length ? 'Average from arrival to release' : 'No car was released in this period.'}
      </Text>
      {dwell.map(({ customerId, name, cars, averageDays }) => (
        <Stack key={customerId ?? 'none'} gap="xs">
          <Row between wrap>
            <Text variant="strong">{name}</Text>
            <Text variant="secondary">{`${plural(averageDays, 'day')}, ${plural(cars, 'car')}`}</Text>
          </Row>
          <ProgressBar
            value={averageDays}
            max={dwell[0].averageDays}
            tone="sky"
            label={`Dwell time of ${name}`}
            showLabel={false}
          />
        </Stack>
      ))}
    </Card>
  );
}

function Charts({ figures: { periods, daysPerPeriod, spotCount, dwell } }) {
  const total = (field) => sum(periods.map((period) => period[field]));
  const labelOf = ({ date }) => `${daysPerPeriod > 1 ? 'Week of ' : ''}${inCompanyZone(date).toFormat('LLL d')}`;
  const chart = { points: periods, labelOf };
  const share = spotCount ? Math.round((100 * total('occupied')) / (periods.length * spotCount)) : 0;
  return (
    <>
      <Columns>
        <BarChart
          {...chart}
          title="Spot occupancy"
          summary={`${share}% of ${plural(spotCount, 'spot')} on average`}
          max={spotCount}
          format={(count) => plural(count, 'spot')}
          series={[{ label: 'taken', tone: 'green', value: (period) => period.occupied }]}
        />
        <BarChart
          {...chart}
          title="Cars in and out"
          summary={`${total('carsIn')} in, ${total('carsOut')} out`}
          series={[
            { label: 'in', tone: 'sky', value: (period) => period.carsIn },
            { label: 'out', tone: 'amber', value: (period) => period.carsOut },
          ]}
        />
      </Columns>
      <Columns>
        <BarChart
          {...chart}
          title="Demurrage"
          summary={`${formatMoney(total('demurrage'))} in all`}
          format={formatMoney}
          series={[{ label: '', tone: 'red', value: (period) => period.demurrage }]}
        />
        <Dwell dwell={dwell} />
      </Columns>
    </>
  );
}

export default function ChartsScreen() {
  const yard = useYard();
  const [{ days, from, to }, setPeriod] = useState(() => lastDays(30));
  const { data, error, refetch } = useServerQuery(`/yards/${yard.id}/figures`, { params: { from, to } });
  const setDate = (field) => (date) => date && setPeriod({ from, to, [field]: date });
  let body = data ? <Charts figures={data} /> : <Loading />;
  if (error && !data) body = error.fields ? null : <ErrorState error={error} onRetry={refetch} />;
  return (
    <Screen subtitle={yard.name}>
      <Card>
        <Chips scroll label="Period" options={SPANS} value={days} onChange={(span) => setPeriod(lastDays(span))} />
        <Columns always>
          <DateField label="From" value={from} onChange={setDate('from')} error={error?.fields?.from} />
          <DateField label="To" value={to} onChange={setDate('to')} error={error?.fields?.to} />
        </Columns>
      </Card>
      {body}
    </Screen>
  );
}
