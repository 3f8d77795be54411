import { useRecords } from '../../hooks/data';
import { Card, Facts, Text } from '../kit';
import { contractDates, demurrageTerms, handlingTerms, storageTerms } from './contractText';

export function HandlingRateList({ rates }) {
  const commodities = useRecords((records) => records.all('commodities'), []);
  const nameOf = ({ commodityId }) => commodities.find(({ id }) => id === commodityId)?.name;
  return rates.map((rate, index) => (
    <Facts key={index} facts={[{ label: nameOf(rate), value: handlingTerms(rate), full: true }]} />
  ));
}

export function ChargeFacts({ contract }) {
  return (
    <Facts
      facts={[
        { label: 'Demurrage', value: demurrageTerms(contract), full: true },
        { label: 'Storage, for each item', value: storageTerms(contract), full: true },
      ]}
    />
  );
}

/** A contract for those who may only read it. */
export function ContractTerms({ contract }) {
  return (
    <>
      <Card title={contractDates(contract)}>
        <ChargeFacts contract={contract} />
      </Card>
      <Card title="Handling">
        <HandlingRateList rates={contract.rates} />
        {contract.rates.length ? null : <Text variant="secondary">No handling rates.</Text>}
      </Card>
    </>
  );
}
