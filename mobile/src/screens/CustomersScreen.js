import { contractOn } from '@domain/demurrage';
import { useState } from 'react';
import { CustomerSheet } from '../components/customers/CustomerSheet';
import { storageTerms } from '../components/customers/contractText';
import { DataList, FilterBar, ListCard, PendingBadge, Pill, Row, Screen } from '../components/kit';
import { useCan, useRecords, withPending } from '../hooks/data';
import { today } from '../utils/format';

const standingOf = ({ active, contract }) => {
  if (!active) return { label: 'Inactive', tone: 'grey' };
  return contract ? { label: 'Under contract', tone: 'green' } : { label: 'No contract today', tone: 'amber' };
};

const COLUMNS = [
  { key: 'name', title: 'Customer', flex: 3, sortable: true },
  { key: 'billingEmail', title: 'Billing e-mail', flex: 3 },
  { key: 'storage', title: 'Storage', flex: 3, render: ({ contract }) => contract && storageTerms(contract) },
  {
    key: 'standing',
    title: 'Status',
    flex: 2,
    render: (customer) => (
      <Row wrap>
        <Pill {...standingOf(customer)} />
        <PendingBadge pending={customer.pending} />
      </Row>
    ),
  },
];

export default function CustomersScreen({ navigation }) {
  const mayManage = useCan('customers.manage');
  const [search, setSearch] = useState('');
  const [adding, setAdding] = useState(false);
  const customers = useRecords(
    (records) =>
      records
        .all('customers')
        .map((customer) => ({ ...withPending(customer), contract: contractOn(records, customer.id, today()) })),
    [],
  );
  const found = customers.filter(({ name }) => name.toLowerCase().includes(search.trim().toLowerCase()));
  const open = ({ id }) => navigation.navigate('Customer', { id });
  const add = mayManage && { label: 'New customer', onPress: () => setAdding(true) };

  return (
    <Screen scroll={false} fab={add}>
      <DataList
        items={found}
        columns={COLUMNS}
        defaultSort={{ key: 'name', direction: 'asc' }}
        header={customers.length > 0 && <FilterBar search={{ value: search, onChange: setSearch }} />}
        empty={
          search
            ? { icon: 'search', title: 'No customer matches' }
            : {
                icon: 'people-outline',
                title: 'No customers yet',
                message: 'Cars and goods are billed to a customer, under a contract.',
              }
        }
        onPressRow={open}
        renderCard={(customer) => (
          <ListCard
            title={customer.name}
            pills={[standingOf(customer)]}
            pending={customer.pending}
            rows={[{ icon: 'mail-outline', text: customer.billingEmail }]}
            onPress={() => open(customer)}
          />
        )}
      />
      {adding ? <CustomerSheet onClose={() => setAdding(false)} onAdded={open} /> : null}
    </Screen>
  );
}
