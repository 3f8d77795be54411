import { useState } from 'react';
import { faultsOf, inspectCar, INSPECTION_KINDS, INSPECTION_POINTS } from '@domain/actions/checks.js';
import { LOAD_STATES } from '@domain/rail/vocabulary.js';
import { isPending, perform, useCan, useRecords, useServerList } from '../../hooks/data';
import { formatDateTime } from '../../utils/format';
import {
  Card,
  FormSheet,
  MultilineField,
  SegmentedField,
  SwitchField,
  Text,
  TextField,
  Timeline,
  useShapeForm,
} from '../kit';
import { PhotoStrip } from './PhotoStrip';

function InspectionSheet({ car, onClose }) {
  const form = useShapeForm({
    shape: inspectCar.shape,
    defaultValues: {
      kind: car.loadState === 'empty' ? 'release' : 'arrival',
      sealsIntact: true,
      undamaged: true,
      placardsRight: true,
      loadState: car.loadState,
      seals: car.seals,
      hold: false,
    },
    onSubmit: (input) => perform(inspectCar, { ...input, railcarId: car.id }).then(onClose),
  });
  return (
    <FormSheet visible form={form} title={`Inspect ${car.carNumber}`} submitLabel="Save inspection" onClose={onClose}>
      <SegmentedField name="kind" label="Inspection" options={INSPECTION_KINDS} />
      {Object.entries(INSPECTION_POINTS).map(([name, { label }]) => (
        <SwitchField key={name} name={name} label={label} />
      ))}
      {faultsOf(form.watch()).length > 0 && <SwitchField name="hold" label="Put it on a bad-order hold" />}
      <SegmentedField name="loadState" label="Load" options={LOAD_STATES} />
      <TextField name="seals" label="Seal numbers" optional />
      <MultilineField name="note" label="Note" optional />
    </FormSheet>
  );
}

export function Inspections({ car }) {
  const [inspecting, setInspecting] = useState(false);
  const mayInspect = useCan('cars.work') && car.inPlay && car.arrivedAt;
  const { items, loading, error } = useServerList('/inspections', { params: { railcarId: car.id } });
  const entries = useRecords(
    (records) => {
      const known = new Map(
        [...items, ...records.everBy('inspections', 'railcarId', car.id)].map((row) => [row.id, row]),
      );
      return [...known.values()]
        .sort((a, b) => b.at.localeCompare(a.at))
        .map((row) => ({
          key: row.id,
          title: `${INSPECTION_KINDS[row.kind].label}: ${row.passed ? 'passed' : faultsOf(row).join(', ').toLowerCase()}`,
          detail: [records.get('users', row.byUserId).name, row.note, isPending(row.id) && 'Pending']
            .filter(Boolean)
            .join(' · '),
          time: formatDateTime(row.at),
          tone: row.passed ? 'green' : 'red',
        }));
    },
    [items, car.id],
  );
  const none = error ? 'Earlier inspections show when the server can be reached.' : 'Not inspected yet.';
  return (
    <Card title="Inspections" action={mayInspect && { label: 'Inspect', onPress: () => setInspecting(true) }}>
      {entries.length ? <Timeline items={entries} /> : <Text variant="secondary">{loading ? 'Loading…' : none}</Text>}
      {inspecting && <InspectionSheet car={car} onClose={() => setInspecting(false)} />}
    </Card>
  );
}

export const CarPhotos = ({ car }) => <PhotoStrip ownerType="railcar" ownerId={car.id} />;
