import { ContractForm } from '../components/customers/ContractForm';
import { ContractTerms } from '../components/customers/ContractTerms';
import { Screen } from '../components/kit';
import { useCan, useRecords } from '../hooks/data';

export default function ContractFormScreen({ route }) {
  const { customerId, id } = route.params;
  const customer = useRecords((records) => records.get('customers', customerId), [customerId]);
  const contract = useRecords((records) => records.get('contracts', id), [id]);
  const mayManage = useCan('customers.manage');

  if (mayManage && customer && (contract || !id)) {
    return <ContractForm key={id} customer={customer} contract={contract} />;
  }
  if (!contract) return <Screen empty={{ icon: 'document-text-outline', title: 'There is no such contract' }} />;
  return (
    <Screen width="form" subtitle={customer?.name}>
      <ContractTerms contract={contract} />
    </Screen>
  );
}
