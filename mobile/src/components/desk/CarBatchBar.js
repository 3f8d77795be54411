import { useState } from 'react';
import { updateCars } from '@domain/actions/carBatches';
import { arriveCars, departCars, releaseCars } from '@domain/actions/railcars';
import { CAR_TYPES, carCan, LOAD_STATES } from '@domain/rail/vocabulary';
import { perform } from '../../hooks/data';
import { plural } from '../../utils/format';
import {
  Button,
  DateField,
  DateTimeField,
  FormSheet,
  Row,
  SearchPickerField,
  SelectField,
  Text,
  toast,
  useShapeForm,
} from '../kit';

const BATCHES = [
  { verb: 'arrive', label: 'Arrive', done: 'arrived', action: arriveCars },
  { verb: 'release', label: 'Release', done: 'released', action: releaseCars },
  { verb: 'depart', label: 'Depart', done: 'departed', action: departCars },
  { verb: 'edit', label: 'Change', done: 'changed', action: updateCars },
];
const KEEP = 'Leave as it is';

function BatchSheet({ batch, cars, customers, commodities, onDone, onClose }) {
  const count = plural(cars.length, 'car');
  const form = useShapeForm({
    shape: batch.action.shape,
    defaultValues: {},
    toInput: (typed) => ({
      ...Object.fromEntries(Object.entries(typed).filter(([, value]) => value)),
      railcarIds: cars.map((car) => car.id),
    }),
    async onSubmit(input) {
      await perform(batch.action, input);
      toast.success(`${count} ${batch.done}`);
      onDone();
    },
  });
  return (
    <FormSheet
      visible
      form={form}
      title={`${batch.label} ${count}`}
      submitLabel={`${batch.label} ${count}`}
      onClose={onClose}
    >
      <Text numberOfLines={4}>{cars.map((car) => car.carNumber).join(', ')}</Text>
      {batch.verb === 'edit' ? (
        <>
          <SearchPickerField name="customerId" label="Customer" placeholder={KEEP} options={customers} clearable />
          <SearchPickerField name="commodityId" label="Commodity" placeholder={KEEP} options={commodities} clearable />
          <SelectField name="carType" label="Car type" placeholder={KEEP} options={CAR_TYPES} />
          <SelectField name="loadState" label="Load state" placeholder={KEEP} options={LOAD_STATES} />
          <DateField name="dueOutDate" label="Due out" optional />
        </>
      ) : (
        <DateTimeField name="at" label="When" hint="Leave it empty for now." optional />
      )}
    </FormSheet>
  );
}

/** What can be done to the ticked cars. Each button counts the cars that it applies to. */
export function CarBatchBar({ cars, onClear, ...options }) {
  const [open, setOpen] = useState(null);
  const carsFor = ({ verb }) => cars.filter((car) => carCan(car, verb));
  return (
    <Row wrap>
      {BATCHES.filter((batch) => carsFor(batch).length > 0).map((batch) => (
        <Button
          key={batch.verb}
          small
          title={`${batch.label} ${carsFor(batch).length}`}
          onPress={() => setOpen(batch)}
        />
      ))}
      <Button small variant="ghost" title="Clear" onPress={onClear} />
      {open ? (
        <BatchSheet {...options} batch={open} cars={carsFor(open)} onDone={onClear} onClose={() => setOpen(null)} />
      ) : null}
    </Row>
  );
}
