import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { addCar, carDetails, updateCar } from '@domain/actions/railcars.js';
import { CAR_TYPES, carLength, carState, HOLD_KINDS, LOAD_STATES } from '@domain/rail/vocabulary.js';
import { changedFrom, performWithUndo } from '../components/cars/carChanges';
import { useNameOptions } from '../components/cars/useNameOptions';
import {
  Card,
  DateField,
  DateTimeField,
  FormRow,
  FormScreen,
  IntegerField,
  MultilineField,
  Screen,
  SearchPickerField,
  SegmentedField,
  SelectField,
  TextField,
  useShapeForm,
} from '../components/kit';
import { useRecord, useRecords, useYard } from '../hooks/data';

const PRESENCE = [
  { value: 'arrived', label: 'Has arrived' },
  { value: 'expected', label: 'Is expected' },
];

const detailsOf = (car) =>
  Object.fromEntries(['carNumber', ...Object.keys(carDetails)].map((name) => [name, car[name] ?? null]));

/** A null arrival means an expected car, and none at all means now. */
function newCar({ arrivedAt, ...details }, presence) {
  if (presence === 'expected') return { ...details, arrivedAt: null };
  return { ...details, etaAt: null, ...(arrivedAt && { arrivedAt }) };
}

function CarForm({ navigation, car, shipmentId }) {
  const [opened] = useState(car);
  const currentYard = useYard();
  const yardId = car?.yardId ?? currentYard.id;
  const customers = useNameOptions('customers');
  const commodities = useNameOptions('commodities');
  const shipments = useRecords(
    (records) =>
      records
        .all('shipments')
        .filter((shipment) => shipment.yardId === yardId)
        .map(({ id, reference, customerId }) => ({
          value: id,
          label: reference,
          detail: records.get('customers', customerId)?.name,
        })),
    [yardId],
  );
  const form = useShapeForm({
    shape: (car ? updateCar : addCar).shape,
    defaultValues: car
      ? { ...detailsOf(car), presence: carState(car) }
      : { ...detailsOf({ shipmentId }), yardId, presence: 'arrived', arrivedAt: null },
    async onSubmit(input, { presence }) {
      if (!car) {
        const { id } = await performWithUndo(addCar, newCar(input, presence), 'added');
        return navigation.replace('Railcar', { id });
      }
      const changes = changedFrom(opened, input);
      if (Object.keys(changes).length) await performWithUndo(updateCar, { ...changes, id: car.id }, 'saved');
      return navigation.canGoBack() ? navigation.goBack() : navigation.replace('Railcar', { id: car.id });
    },
  });
  const [presence, carType, holdKind] = useWatch({ control: form.control, name: ['presence', 'carType', 'holdKind'] });

  return (
    <FormScreen
      form={form}
      title={car ? `Edit ${opened.carNumber}` : 'Add a car'}
      submitLabel={car ? 'Save' : 'Add car'}
    >
      <Card>
        <TextField
          name="carNumber"
          label="Car number"
          placeholder="ABCX 123456"
          autoCapitalize="characters"
          autoCorrect={false}
        />
        {car ? null : <SegmentedField name="presence" label="The car" options={PRESENCE} />}
        {presence === 'arrived' ? (
          <DateTimeField name="arrivedAt" label="Arrived at" hint="Blank means just now." optional />
        ) : null}
        {presence === 'expected' ? <DateTimeField name="etaAt" label="ETA" optional /> : null}
      </Card>
      <Card title="Load">
        <SearchPickerField
          name="shipmentId"
          label="Shipment"
          hint="The car takes its customer and commodity, unless you choose others."
          options={shipments}
          clearable
          optional
        />
        <FormRow>
          <SearchPickerField name="customerId" label="Customer" options={customers} clearable optional />
          <SearchPickerField name="commodityId" label="Commodity" options={commodities} clearable optional />
        </FormRow>
        <FormRow>
          <SelectField name="loadState" label="Load state" options={LOAD_STATES} placeholder="Not known" optional />
          <DateField name="dueOutDate" label="Due out" optional />
        </FormRow>
        <FormRow>
          <TextField name="seals" label="Seals" optional />
          <TextField name="unNumber" label="Hazmat UN number" placeholder="UN1203" optional />
        </FormRow>
      </Card>
      <Card title="Car">
        <FormRow>
          <SelectField name="carType" label="Type" options={CAR_TYPES} placeholder="Not known" optional />
          <IntegerField
            name="lengthFeet"
            label="Length"
            suffix="ft"
            placeholder={String(carLength({ carType: carType || null }))}
            optional
          />
        </FormRow>
        <SelectField name="holdKind" label="Hold" options={HOLD_KINDS} placeholder="No hold" optional />
        {holdKind ? <TextField name="holdReason" label="Why it is held" /> : null}
        <MultilineField name="notes" label="Notes" optional />
      </Card>
    </FormScreen>
  );
}

/** Edits the car `id`, or without one adds a car, on `shipmentId` if that is given. */
export default function RailcarFormScreen({ navigation, route }) {
  const { id, shipmentId } = route.params ?? {};
  const { data: car, loading, error, refetch } = useRecord('railcars', id);
  if (id && !car) return <Screen loading={loading} error={error} onRetry={refetch} />;
  return <CarForm key={id} navigation={navigation} car={car} shipmentId={shipmentId} />;
}
