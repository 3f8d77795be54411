import { COMMODITY_KINDS } from '@domain/commodities';
import { useState } from 'react';
import { CommoditySheet } from '../components/customers/CommoditySheet';
import { DataList, ListCard, PendingBadge, Pill, Row, Screen } from '../components/kit';
import { useCan, useRecords, withPending } from '../hooks/data';
import { humanize } from '../utils/format';

const INACTIVE = { label: 'Inactive', tone: 'grey' };

const COLUMNS = [
  { key: 'name', title: 'Commodity', flex: 2, sortable: true },
  { key: 'kind', title: 'Kind', sortable: true, render: ({ kind }) => COMMODITY_KINDS[kind].label },
  { key: 'unit', title: 'Unit', sortable: true, render: ({ unit }) => humanize(unit) },
  {
    key: 'active',
    title: 'Status',
    render: ({ active, pending }) => (
      <Row wrap>
        <Pill {...(active ? { label: 'Active', tone: 'green' } : INACTIVE)} />
        <PendingBadge pending={Boolean(pending)} />
      </Row>
    ),
  },
];

export default function CommoditiesScreen() {
  const mayManage = useCan('customers.manage');
  const commodities = useRecords((records) => records.all('commodities').map(withPending), []);
  const [sheet, setSheet] = useState(null);
  const edit = (commodity) => setSheet({ commodity });

  return (
    <Screen scroll={false} fab={mayManage && { label: 'New commodity', onPress: () => edit() }}>
      <DataList
        items={commodities}
        columns={COLUMNS}
        defaultSort={{ key: 'name', direction: 'asc' }}
        empty={{
          icon: 'pricetags-outline',
          title: 'No commodities yet',
          message: 'List what the yard handles, and the unit that each is counted in.',
        }}
        onPressRow={mayManage ? edit : undefined}
        renderCard={(commodity) => (
          <ListCard
            title={commodity.name}
            subtitle={`${COMMODITY_KINDS[commodity.kind].label}, by the ${commodity.unit}`}
            pills={[!commodity.active && INACTIVE]}
            pending={commodity.pending}
            onPress={mayManage ? () => edit(commodity) : undefined}
          />
        )}
      />
      {sheet ? <CommoditySheet commodity={sheet.commodity} onClose={() => setSheet(null)} /> : null}
    </Screen>
  );
}
