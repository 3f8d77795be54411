import { useState } from 'react';
import { CAR_TIMES } from '@domain/rail/corrections.js';
import { blockersOf } from '@domain/rail/layout.js';
import { CAR_STATES, carCan, carState, HOLD_KINDS } from '@domain/rail/vocabulary.js';
import { CarDemurrageCard } from '../components/cars/CarDemurrageCard';
import { CarDetailsCard } from '../components/cars/CarDetailsCard';
import { CarSteps } from '../components/cars/CarSteps';
import { CarTimeline } from '../components/cars/CarTimeline';
import { CorrectionSheet } from '../components/cars/CorrectionSheet';
import { RAILCAR_SECTIONS } from '../components/cars/railcarSections';
import { whereabouts } from '../components/cars/whereabouts';
import { Banner, Card, Columns, Facts, InfoRow, PendingBadge, Pill, Row, Screen, Stack, Text } from '../components/kit';
import { useCan, usePending, useRecord, useRecords } from '../hooks/data';
import { formatDateTime, plural } from '../utils/format';

function Standing({ car, mayWork }) {
  const pending = usePending(car.id);
  const { where, blockers } = useRecords(
    (records) => ({ where: whereabouts(records, car), blockers: blockersOf(records, car) }),
    [car],
  );
  const { label, tone } = CAR_STATES[carState(car)];
  const numbers = blockers.map((blocker) => blocker.carNumber).join(', ');
  return (
    <Card>
      <Row wrap>
        <Pill label={car.status === 'released' ? `${label}, awaiting pull` : label} tone={tone} />
        {car.unNumber ? <Pill label={`Hazmat ${car.unNumber}`} tone="red" icon="warning-outline" /> : null}
        <PendingBadge pending={pending} />
      </Row>
      <Text variant="heading">{where}</Text>
      {blockers.length ? (
        <InfoRow icon="git-commit-outline" text={`Behind ${plural(blockers.length, 'car')}: ${numbers}`} />
      ) : null}
      {car.holdKind ? (
        <Banner tone="red" icon="hand-left-outline" title={HOLD_KINDS[car.holdKind].label} message={car.holdReason} />
      ) : null}
      {mayWork ? <CarSteps car={car} /> : null}
    </Card>
  );
}

function Times({ car }) {
  const mayCorrect = useCan('cars.correct');
  const [correcting, setCorrecting] = useState(false);
  if (!car.arrivedAt) return null;
  const facts = Object.entries(CAR_TIMES).map(([name, { label }]) => ({ label, value: formatDateTime(car[name]) }));
  return (
    <Card title="Times" action={mayCorrect ? { label: 'Correct', onPress: () => setCorrecting(true) } : undefined}>
      <Facts facts={facts} />
      {correcting ? <CorrectionSheet car={car} onClose={() => setCorrecting(false)} /> : null}
    </Card>
  );
}

export default function RailcarScreen({ navigation, route }) {
  const { id } = route.params;
  const { data: car, loading, error, refetch } = useRecord('railcars', id);
  const mayWork = useCan('cars.work');
  if (!car) return <Screen loading={loading} error={error} onRetry={refetch} />;

  const edit = { label: 'Edit', onPress: () => navigation.navigate('RailcarForm', { id }) };
  return (
    <Screen title={car.carNumber}>
      <Columns>
        <Stack gap="lg">
          <Standing car={car} mayWork={mayWork} />
          <CarDemurrageCard car={car} />
          <CarDetailsCard car={car} action={mayWork && carCan(car, 'edit') ? edit : undefined} />
        </Stack>
        <Stack gap="lg">
          {RAILCAR_SECTIONS.map((Section, index) => (
            <Section key={index} car={car} />
          ))}
          <Times car={car} />
          <CarTimeline car={car} />
        </Stack>
      </Columns>
    </Screen>
  );
}
