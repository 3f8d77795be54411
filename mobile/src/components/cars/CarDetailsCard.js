import { CAR_TYPES, carLength, LOAD_STATES } from '@domain/rail/vocabulary.js';
import { useRecords } from '../../hooks/data';
import { formatDate } from '../../utils/format';
import { Card, Facts } from '../kit';

export function CarDetailsCard({ car, action }) {
  const facts = useRecords(
    (records) => [
      { label: 'Customer', value: records.get('customers', car.customerId)?.name },
      { label: 'Commodity', value: records.get('commodities', car.commodityId)?.name },
      { label: 'Type', value: CAR_TYPES[car.carType]?.label },
      { label: 'Length', value: `${car.lengthFeet ? '' : 'About '}${carLength(car)} ft` },
      { label: 'Load', value: LOAD_STATES[car.loadState]?.label },
      { label: 'Due out', value: formatDate(car.dueOutDate) },
      { label: 'Seals', value: car.seals },
      { label: 'Yard', value: records.get('yards', car.yardId).name },
      car.notes && { label: 'Notes', value: car.notes, full: true },
    ],
    [car],
  );
  return (
    <Card title="Details" action={action}>
      <Facts facts={facts} />
    </Card>
  );
}
