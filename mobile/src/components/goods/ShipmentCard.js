import { useNavigation } from '@react-navigation/native';
import { DIRECTIONS, MODES, SHIPMENT_STATUSES } from '@domain/goods/vocabulary.js';
import { usePending } from '../../hooks/data';
import { formatDateTime } from '../../utils/format';
import { ListCard } from '../kit';
import { progressOf, withCommodities } from './common';

export const routeOf = ({ direction, mode }) => `${DIRECTIONS[direction].label} by ${MODES[mode].label.toLowerCase()}`;

export const shipmentRow = (records, shipment) => ({
  ...shipment,
  customerName: records.get('customers', shipment.customerId)?.name,
  goods: withCommodities(records, shipment.lines).map(
    (line) => `${line.commodity.name}: ${progressOf(line, line.commodity)}`,
  ),
});

export function ShipmentCard({ shipment }) {
  const navigation = useNavigation();
  return (
    <ListCard
      title={shipment.reference}
      subtitle={shipment.customerName}
      pills={[SHIPMENT_STATUSES[shipment.status]]}
      pending={usePending(shipment.id)}
      rows={[
        {
          icon: shipment.direction === 'inbound' ? 'enter-outline' : 'exit-outline',
          text: `${routeOf(shipment)} · ${formatDateTime(shipment.expectedAt)}`,
        },
        { icon: 'cube-outline', text: shipment.goods.join('\n') },
      ]}
      onPress={() => navigation.navigate('Shipment', { id: shipment.id })}
    />
  );
}
