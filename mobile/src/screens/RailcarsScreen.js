import { useState } from 'react';
import { carFilter } from '@domain/rail/carFilter';
import { CAR_STATES, carState } from '@domain/rail/vocabulary';
import { CarBatchBar } from '../components/desk/CarBatchBar';
import { CarCard, carColumns, carRow } from '../components/desk/carTable';
import {
  Chips,
  Columns,
  CountCard,
  DataList,
  FilterBar,
  Grid,
  Screen,
  SelectField,
  useIsWide,
} from '../components/kit';
import { useCan, useNow, useRecords, useServerList, useYard } from '../hooks/data';
import { saveServerFile } from '../services/serverFiles';
import { today } from '../utils/format';

const CURRENT = 'current';
const STATE_ICONS = {
  expected: 'time-outline',
  waiting: 'hourglass-outline',
  placed: 'train-outline',
  released: 'exit-outline',
};

const optionsOf = (rows) =>
  rows.map(({ id, name }) => ({ value: id, label: name })).sort((a, b) => a.label.localeCompare(b.label));

function emptyState({ filtered, departed, search }) {
  if (!filtered) {
    return {
      icon: 'train-outline',
      title: 'No cars yet',
      message: 'Add one, place one on the Tracks board, or import the railroad’s list.',
    };
  }
  return {
    icon: 'search',
    title: 'No car matches',
    action: !departed && { label: 'Look among departed cars', onPress: search },
  };
}

export default function RailcarsScreen({ navigation, route }) {
  const yard = useYard();
  const records = useRecords((all) => all);
  const now = useNow();
  const wide = useIsWide();
  const mayWork = useCan('cars.work');
  const mayImport = useCan('railDesk.manage');
  const [view, setView] = useState(route.params?.state ?? CURRENT);
  const [filters, setFilters] = useState({ q: '', customerId: null, commodityId: null });
  const [departedSort, setDepartedSort] = useState({ key: 'departedAt', direction: 'desc' });
  const [selected, setSelected] = useState([]);

  const departed = view === 'departed';
  const query = { yardId: yard.id, ...Object.fromEntries(Object.entries(filters).filter(([, value]) => value)) };
  const state = view === CURRENT ? undefined : view;
  // Cars in the yard come from the device, so the list works without signal.
  const current = records.by('railcars', 'yardId', yard.id).filter(carFilter(filters));
  const history = useServerList('/railcars', {
    params: { ...query, status: 'departed', sort: departedSort.key, direction: departedSort.direction },
    enabled: departed,
  });
  const cars = departed ? history.items : current.filter(carFilter({ state }));
  const rows = cars.map((car) => carRow(records, car, now));
  const chosen = departed ? [] : cars.filter((car) => selected.includes(car.id));

  const customers = optionsOf(records.all('customers'));
  const commodities = optionsOf(records.all('commodities'));
  const countOf = (value) => current.filter((car) => carState(car) === value).length;
  const views = [
    { value: CURRENT, label: 'Current', count: current.length },
    ...(wide
      ? []
      : Object.keys(STATE_ICONS).map((value) => ({ value, label: CAR_STATES[value].label, count: countOf(value) }))),
    { value: 'departed', label: 'Departed' },
  ];
  const bind = (name) => ({ value: filters[name], onChange: (value) => setFilters({ ...filters, [name]: value }) });
  const open = ({ id }) => navigation.navigate('Railcar', { id });
  const exportCsv = () =>
    saveServerFile('/railcars/export', { name: `railcars-${today()}.csv`, params: { ...query, state } });

  const header = (
    <>
      {wide ? (
        <Grid>
          {Object.entries(STATE_ICONS).map(([value, icon]) => (
            <CountCard
              key={value}
              label={CAR_STATES[value].label}
              tone={CAR_STATES[value].tone}
              icon={icon}
              value={countOf(value)}
              selected={view === value}
              onPress={() => setView(view === value ? CURRENT : value)}
            />
          ))}
        </Grid>
      ) : null}
      <FilterBar search={{ label: 'Car number or its last digits', ...bind('q') }}>
        <Columns always>
          <SelectField label="Customer" placeholder="All customers" options={customers} {...bind('customerId')} />
          <SelectField label="Commodity" placeholder="All commodities" options={commodities} {...bind('commodityId')} />
        </Columns>
        <Chips label="State" scroll={!wide} options={views} value={view} onChange={setView} />
      </FilterBar>
    </>
  );
  const source = departed
    ? {
        ...history,
        onRetry: history.refetch,
        onLoadMore: history.loadMore,
        sort: departedSort,
        onSort: setDepartedSort,
      }
    : mayWork && { selected, onSelect: setSelected, labelOf: (row) => row.carNumber };
  const filtered = Boolean(state) || Object.keys(query).length > 1;

  return (
    <Screen
      scroll={false}
      width="full"
      subtitle={yard.name}
      fab={mayWork && { label: 'Add railcar', onPress: () => navigation.navigate('RailcarForm') }}
      actions={[
        mayImport && {
          label: 'Import cars',
          icon: 'cloud-upload-outline',
          onPress: () => navigation.navigate('ImportCars'),
        },
        { label: 'Export CSV', icon: 'download-outline', onPress: exportCsv },
      ]}
      footer={
        chosen.length > 0 && (
          <CarBatchBar cars={chosen} {...{ customers, commodities }} onClear={() => setSelected([])} />
        )
      }
    >
      <DataList
        {...source}
        items={rows}
        header={header}
        defaultSort={{ key: 'carNumber', direction: 'asc' }}
        columns={carColumns({ departed })}
        empty={emptyState({ filtered, departed, search: () => setView('departed') })}
        onPressRow={open}
        renderCard={(row) => <CarCard row={row} onPress={() => open(row)} />}
      />
    </Screen>
  );
}
