import { coversDate } from '@domain/demurrage';
import { useNavigation } from '@react-navigation/native';
import { useRecords, withPending } from '../../hooks/data';
import { plural, today } from '../../utils/format';
import { Banner, ListCard, Section } from '../kit';
import { contractDates, demurrageTerms, storageTerms } from './contractText';

function standingOf(contract) {
  if (coversDate(contract, today())) return { label: 'Current', tone: 'green' };
  return contract.startDate > today() ? { label: 'Upcoming', tone: 'sky' } : { label: 'Ended', tone: 'grey' };
}

export function ContractsSection({ customerId, mayManage }) {
  const navigation = useNavigation();
  const contracts = useRecords(
    (records) => records.by('contracts', 'customerId', customerId).map(withPending),
    [customerId],
  );
  const newestFirst = [...contracts].sort((a, b) => b.startDate.localeCompare(a.startDate));
  const open = (id) => navigation.navigate('ContractForm', { customerId, id });
  return (
    <Section title="Contracts" action={mayManage && { label: 'Add contract', icon: 'add', onPress: () => open() }}>
      {contracts.some((contract) => coversDate(contract, today())) ? null : (
        <Banner
          title="No contract covers today"
          message="This customer's cars and goods cannot be billed without one."
        />
      )}
      {newestFirst.map((contract) => (
        <ListCard
          key={contract.id}
          title={contractDates(contract)}
          pills={[standingOf(contract)]}
          pending={contract.pending}
          rows={[
            { icon: 'time-outline', text: `Demurrage: ${demurrageTerms(contract)}` },
            { icon: 'cube-outline', text: `Storage: ${storageTerms(contract)}` },
            { icon: 'swap-horizontal', text: plural(contract.rates.length, 'handling rate') },
          ]}
          onPress={() => open(contract.id)}
        />
      ))}
    </Section>
  );
}
