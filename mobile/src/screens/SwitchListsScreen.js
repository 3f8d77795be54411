import { countLines, LIST_STATUSES } from '@domain/switching/lines';
import { serviceDayName } from '@domain/switching/listText';
import { DataList, ListCard, PendingBadge, Pill, Row, Screen } from '../components/kit';
import { isPending, useCan, useRecords, useServerList, useYard } from '../hooks/data';

const missedOn = (list) => list.lines.filter((line) => line.outcome === 'missed').length;
const FIGURES = [
  { key: 'pull', title: 'Pull', render: (list) => countLines(list.lines, 'pull') },
  { key: 'place', title: 'Place', render: (list) => countLines(list.lines, 'place') },
  { key: 'missed', title: 'Missed', render: (list) => (list.status === 'worked' ? missedOn(list) : '—') },
];

export default function SwitchListsScreen({ navigation }) {
  const yard = useYard();
  const records = useRecords((all) => all);
  const mayPlan = useCan('railDesk.manage');
  const {
    items: fetched,
    refetch,
    loadMore,
    ...paging
  } = useServerList('/switch-lists', { params: { yardId: yard.id, status: 'worked' } });
  // Open lists are on the device, so crew have them without signal.
  const onDevice = [...records.everBy('switchLists', 'yardId', yard.id)];
  const lists = [...onDevice, ...fetched.filter((list) => !records.get('switchLists', list.id))].sort(
    (a, b) =>
      b.inPlay - a.inPlay || b.serviceDate.localeCompare(a.serviceDate) || b.createdAt.localeCompare(a.createdAt),
  );
  const open = ({ id }) => navigation.navigate('SwitchList', { id });
  const plan = mayPlan && {
    label: 'Plan the switch',
    icon: 'git-branch',
    onPress: () => navigation.navigate('SwitchPlan'),
  };

  return (
    <Screen
      scroll={false}
      subtitle={yard.name}
      fab={plan}
      actions={[
        mayPlan && {
          label: 'Import cars',
          icon: 'cloud-upload-outline',
          onPress: () => navigation.navigate('ImportCars'),
        },
      ]}
    >
      <DataList
        {...paging}
        onRetry={refetch}
        onLoadMore={loadMore}
        items={lists}
        empty={{
          icon: 'git-branch-outline',
          title: 'No switch lists yet',
          message: mayPlan
            ? 'Plan the railroad’s next visit, and save it as a list.'
            : 'The office makes one before each visit of the railroad.',
        }}
        columns={[
          { key: 'serviceDate', title: 'Service date', flex: 3, render: (list) => serviceDayName(list.serviceDate) },
          {
            key: 'status',
            title: 'Status',
            flex: 2,
            render: (list) => (
              <Row>
                <Pill {...LIST_STATUSES[list.status]} />
                <PendingBadge pending={isPending(list.id)} />
              </Row>
            ),
          },
          ...FIGURES,
        ]}
        onPressRow={open}
        renderCard={(list) => (
          <ListCard
            title={serviceDayName(list.serviceDate)}
            pills={[LIST_STATUSES[list.status]]}
            pending={isPending(list.id)}
            stats={FIGURES.map(({ title, render }) => ({ label: title, value: render(list) }))}
            onPress={() => open(list)}
          />
        )}
      />
    </Screen>
  );
}
