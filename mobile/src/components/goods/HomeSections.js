import { useNavigation } from '@react-navigation/native';
import { localDate } from '@domain/calendar.js';
import { shipmentView } from '@domain/goods/shipments.js';
import { carCan } from '@domain/rail/vocabulary.js';
import { useCan, useNow, useRecords, useYard } from '../../hooks/data';
import { Button, Grid, ListCard, Section } from '../kit';
import { release } from './HandleSheet';
import { ShipmentCard, shipmentRow } from './ShipmentCard';

const SHOWN = 6;

function shipmentsDue(records, yardId, now) {
  const dateOf = (instant) => localDate(instant, records.company.timezone);
  return records
    .by('shipments', 'yardId', yardId)
    .filter((shipment) => dateOf(shipment.expectedAt) === dateOf(now))
    .sort((a, b) => a.expectedAt.localeCompare(b.expectedAt))
    .map((shipment) => shipmentRow(records, shipmentView(records, shipment)));
}

export function TodaysShipments() {
  const navigation = useNavigation();
  const yard = useYard();
  const now = useNow();
  const shipments = useRecords((records) => shipmentsDue(records, yard.id, now), [yard.id, now]);
  if (!shipments.length) return null;
  return (
    <Section
      title={`Today's shipments (${shipments.length})`}
      action={{ label: 'See all', onPress: () => navigation.navigate('Shipments') }}
    >
      <Grid columns={1} wideColumns={2}>
        {shipments.slice(0, SHOWN).map((shipment) => (
          <ShipmentCard key={shipment.id} shipment={shipment} />
        ))}
      </Grid>
    </Section>
  );
}

// An empty car that waits to be loaded for an outbound shipment is where it should be.
const canGo = (records, car) =>
  car.loadState === 'empty' &&
  carCan(car, 'release') &&
  records.get('shipments', car.shipmentId)?.direction !== 'outbound';

export function EmptyCars() {
  const navigation = useNavigation();
  const yard = useYard();
  const mayRelease = useCan('cars.work');
  const cars = useRecords(
    (records) =>
      records
        .by('railcars', 'yardId', yard.id)
        .filter((car) => canGo(records, car))
        .sort((a, b) => a.arrivedAt.localeCompare(b.arrivedAt))
        .map((car) => ({ ...car, customerName: records.get('customers', car.customerId)?.name })),
    [yard.id],
  );
  if (!cars.length) return null;
  return (
    <Section title={`Empty, not released (${cars.length})`}>
      <Grid columns={1} wideColumns={3}>
        {cars.slice(0, SHOWN).map((car) => (
          <ListCard
            key={car.id}
            title={car.carNumber}
            subtitle={car.customerName}
            onPress={() => navigation.navigate('Railcar', { id: car.id })}
            footer={
              mayRelease ? <Button small variant="secondary" title="Release" onPress={() => release(car)} /> : null
            }
          />
        ))}
      </Grid>
    </Section>
  );
}
