import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { demurrageOf } from '@domain/demurrage.js';
import { useNow, useRecords, useYard } from '../../hooks/data';
import { DemurragePill } from '../cars/DemurragePill';
import { whereabouts } from '../cars/whereabouts';
import { Badge, Button, Grid, ListCard, Section } from '../kit';

const SHOWN_AT_FIRST = 4;

/** The yard's cars whose clock still runs and is at `level`, the one whose free time ends first on top. */
function carsAt(records, yardId, level, now) {
  return records
    .by('railcars', 'yardId', yardId)
    .map((car) => ({ car, demurrage: car.releasedAt ? null : demurrageOf(records, car, now) }))
    .filter(({ demurrage }) => demurrage?.level === level)
    .sort((a, b) => a.demurrage.freeUntil.localeCompare(b.demurrage.freeUntil))
    .map(({ car }) => ({
      car,
      subtitle: `${records.get('customers', car.billedCustomerId).name} · ${whereabouts(records, car)}`,
    }));
}

function FreeTimeSection({ title, level }) {
  const navigation = useNavigation();
  const yardId = useYard()?.id;
  const now = useNow();
  const [showAll, setShowAll] = useState(false);
  const rows = useRecords((records) => carsAt(records, yardId, level, now), [yardId, level, now]);
  if (!rows.length) return null;
  const shown = showAll ? rows : rows.slice(0, SHOWN_AT_FIRST);
  return (
    <Section title={title} right={<Badge count={rows.length} />}>
      <Grid columns={1} wideColumns={2}>
        {shown.map(({ car, subtitle }) => (
          <ListCard
            key={car.id}
            title={car.carNumber}
            subtitle={subtitle}
            onPress={() => navigation.navigate('Railcar', { id: car.id })}
          >
            <DemurragePill car={car} />
          </ListCard>
        ))}
      </Grid>
      {shown.length < rows.length ? (
        <Button small variant="ghost" title={`Show all ${rows.length}`} onPress={() => setShowAll(true)} />
      ) : null}
    </Section>
  );
}

export const CarsPastFreeTime = () => <FreeTimeSection title="Cars past free time" level="over" />;
export const CarsNearFreeTime = () => <FreeTimeSection title="Free time ends within 24 hours" level="soon" />;
