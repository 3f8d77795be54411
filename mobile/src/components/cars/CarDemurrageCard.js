import { demurrageOf } from '@domain/demurrage.js';
import { nextPull } from '@domain/rail/serviceDays.js';
import { carCan } from '@domain/rail/vocabulary.js';
import { useNow, useRecords } from '../../hooks/data';
import { formatDateTime, formatDayTime, formatMoney, inCompanyZone, plural } from '../../utils/format';
import { Card, Facts, InfoRow, StatBoxes, Text } from '../kit';
import { DEMURRAGE_TONES, NOT_BILLABLE } from './DemurragePill';

function Charges({ demurrage, customer }) {
  const tone = DEMURRAGE_TONES[demurrage.level];
  return (
    <>
      <StatBoxes
        stats={[
          { label: 'Past free time', value: plural(demurrage.days, 'day'), tone },
          { label: 'Charge', value: formatMoney(demurrage.charge), tone },
        ]}
      />
      <Facts
        facts={[
          { label: 'Free until', value: formatDateTime(demurrage.freeUntil) },
          { label: 'Billed to', value: customer.name },
          { label: 'Free time', value: plural(demurrage.freeDays, 'day') },
          { label: 'Rate', value: `${formatMoney(demurrage.rate)} a day` },
        ]}
      />
    </>
  );
}

export const pullAdvice = ({ releaseBy, serviceDate }) =>
  `Release by ${formatDayTime(releaseBy)} to make ${inCompanyZone(serviceDate).toFormat('cccc')}'s pull`;

export function CarDemurrageCard({ car }) {
  const now = useNow();
  const { demurrage, customer, pull } = useRecords(
    (records) => ({
      demurrage: demurrageOf(records, car, now),
      customer: records.get('customers', car.billedCustomerId),
      pull: carCan(car, 'release') && nextPull(records.get('yards', car.yardId), records.company.timezone, now),
    }),
    [car, now],
  );
  if (!car.arrivedAt) return null;
  return (
    <Card title="Demurrage">
      {demurrage ? (
        <Charges demurrage={demurrage} customer={customer} />
      ) : (
        <>
          <Text variant="strong">{NOT_BILLABLE}</Text>
          <Text variant="secondary">
            {customer ? `${customer.name} has no contract for the day of arrival.` : 'This car has no customer yet.'}
          </Text>
        </>
      )}
      {pull ? <InfoRow icon="train-outline" text={pullAdvice(pull)} /> : null}
    </Card>
  );
}
