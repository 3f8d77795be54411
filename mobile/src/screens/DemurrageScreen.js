import { useState } from 'react';
import { demurrageWatch } from '@domain/rail/demurrageWatch';
import { CAR_STATES, carState } from '@domain/rail/vocabulary';
import { Banner, CountCard, DataList, Grid, ListCard, Pill, Screen, Segmented } from '../components/kit';
import { useNow, useRecords, useYard } from '../hooks/data';
import { formatDateTime, formatMoney, inCompanyZone, plural } from '../utils/format';

const VIEWS = [
  { value: 'cars', label: 'By car' },
  { value: 'customers', label: 'By customer' },
];
const LEVEL_TONES = { over: 'red', soon: 'amber', free: 'green' };

const levelPill = ({ level, days }) => ({
  tone: LEVEL_TONES[level],
  label: { over: `${plural(days, 'day')} over`, soon: 'Last free day', free: 'In free time' }[level],
});

const moneyColumns = (byThen) =>
  [
    ['accrued', 'Accrued now'],
    ['projected', byThen],
  ].map(([key, title]) => ({
    key,
    title,
    align: 'right',
    sortable: true,
    sortValue: (row) => Number(row[key]),
    render: (row) => formatMoney(row[key]),
  }));

export default function DemurrageScreen({ navigation }) {
  const yard = useYard();
  const records = useRecords((all) => all);
  const now = useNow();
  const [view, setView] = useState('cars');
  const { serviceDate, total, cars, customers, unbillable } = demurrageWatch(records, yard.id, now);
  const byThen = serviceDate ? `By ${inCompanyZone(serviceDate).toFormat('ccc, LLL d')}` : 'By tomorrow';
  const money = moneyColumns(byThen);
  const moneyStats = (row) => money.map(({ title, render }) => ({ label: title, value: render(row) }));
  const countAt = (level) => cars.filter(({ accrued }) => accrued.level === level).length;
  const openCar = ({ id }) => navigation.navigate('Railcar', { id });

  const byCar = {
    items: cars.map(({ car, accrued, projected }) => ({
      id: car.id,
      carNumber: car.carNumber,
      customer: records.get('customers', car.billedCustomerId).name,
      state: CAR_STATES[carState(car)].label,
      freeUntil: accrued.freeUntil,
      level: levelPill(accrued),
      accrued: accrued.charge,
      projected: projected.charge,
    })),
    columns: [
      { key: 'carNumber', title: 'Car', sortable: true },
      { key: 'customer', title: 'Customer', sortable: true, flex: 1.4 },
      { key: 'state', title: 'State', sortable: true, flex: 0.8 },
      { key: 'freeUntil', title: 'Free until', sortable: true, render: (row) => formatDateTime(row.freeUntil) },
      { key: 'level', title: 'Clock', render: (row) => <Pill {...row.level} /> },
      ...money,
    ],
    onPressRow: openCar,
    renderCard: (row) => (
      <ListCard
        title={row.carNumber}
        subtitle={`${row.customer} · ${row.state} · free until ${formatDateTime(row.freeUntil)}`}
        pills={[row.level]}
        stats={moneyStats(row)}
        onPress={() => openCar(row)}
      />
    ),
  };
  const byCustomer = {
    items: customers,
    defaultSort: { key: 'projected', direction: 'desc' },
    columns: [
      { key: 'name', title: 'Customer', sortable: true, flex: 2 },
      { key: 'cars', title: 'Cars', sortable: true },
      ...money,
    ],
    renderCard: (row) => <ListCard title={row.name} subtitle={plural(row.cars, 'car')} stats={moneyStats(row)} />,
  };

  const named = unbillable.slice(0, 6).map((car) => car.carNumber);
  const header = (
    <>
      <Grid>
        <CountCard label="Accrued now" value={formatMoney(total.accrued)} />
        <CountCard
          label={byThen}
          value={formatMoney(total.projected)}
          hint={serviceDate ? 'The next service day' : 'No service days are set'}
        />
        <CountCard label="Past free time" value={countAt('over')} icon="alert-circle-outline" tone="red" />
        <CountCard label="On their last free day" value={countAt('soon')} icon="timer-outline" tone="amber" />
      </Grid>
      {unbillable.length > 0 ? (
        <Banner
          tone="grey"
          title={`Not billable: no contract (${plural(unbillable.length, 'car')})`}
          message={`${named.join(', ')}${unbillable.length > named.length ? ' and more' : ''}`}
        />
      ) : null}
      <Segmented label="Show" options={VIEWS} value={view} onChange={setView} />
    </>
  );
  return (
    <Screen scroll={false} subtitle={`Cars now in ${yard.name}`}>
      <DataList
        {...(view === 'cars' ? byCar : byCustomer)}
        header={header}
        empty={{
          icon: 'timer-outline',
          title: 'No clock is running',
          message: 'Cars show here once they arrive for a customer with a contract.',
        }}
      />
    </Screen>
  );
}
