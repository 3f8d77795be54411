import { deleteCustomer } from '@domain/actions/customers';
import { useState } from 'react';
import { ContactsCard } from '../components/customers/ContactsCard';
import { ContractsSection } from '../components/customers/ContractsSection';
import { CustomerSheet } from '../components/customers/CustomerSheet';
import { CustomerChecklist } from '../components/goods/Checklists';
import { StockCard } from '../components/goods/StockCard';
import { ActionRow, Button, Card, Columns, confirm, Facts, PendingBadge, Screen, Stack } from '../components/kit';
import { perform, useCan, useRecords, withPending } from '../hooks/data';

export default function CustomerScreen({ navigation, route }) {
  const { id } = route.params;
  const customer = useRecords((records) => withPending(records.get('customers', id)), [id]);
  const mayManage = useCan('customers.manage');
  const [editing, setEditing] = useState(false);
  if (!customer) return <Screen empty={{ icon: 'people-outline', title: 'This customer no longer exists' }} />;

  async function remove() {
    const message = 'A customer with cars, goods, contracts or invoices cannot be deleted. Deactivate it instead.';
    if (!(await confirm({ title: `Delete ${customer.name}?`, message, confirmLabel: 'Delete', danger: true }))) return;
    await perform(deleteCustomer, { id });
    navigation.goBack();
  }

  return (
    <Screen
      title={customer.name}
      subtitle={customer.active ? undefined : 'Inactive'}
      actions={[mayManage && { label: 'Edit customer', icon: 'create-outline', onPress: () => setEditing(true) }]}
    >
      <Columns>
        <Stack gap="lg">
          <Card title="Details" right={<PendingBadge pending={Boolean(customer.pending)} />}>
            <Facts
              facts={[
                { label: 'Billing e-mail', value: customer.billingEmail, full: true },
                { label: 'Accounting reference', value: customer.accountingRef, full: true },
                { label: 'Notes', value: customer.notes, full: true },
              ]}
            />
          </Card>
          <ContactsCard customer={customer} mayManage={mayManage} />
          <CustomerChecklist customer={customer} mayManage={mayManage} />
        </Stack>
        <Stack gap="lg">
          <ContractsSection customerId={id} mayManage={mayManage} />
          <StockCard customer={customer} />
          <ActionRow
            icon="receipt-outline"
            title="Invoices"
            onPress={() => navigation.navigate('Invoices', { customerId: id })}
          />
          {mayManage ? <Button small variant="dangerOutline" title="Delete customer" onPress={remove} /> : null}
        </Stack>
      </Columns>
      {editing ? <CustomerSheet customer={customer} onClose={() => setEditing(false)} /> : null}
    </Screen>
  );
}
