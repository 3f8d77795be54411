import { useState } from 'react';
import { correctCar } from '@domain/actions/railcars.js';
import { invalid } from '@domain/errors.js';
import { CAR_TIMES } from '@domain/rail/corrections.js';
import { performAndWait } from '../../hooks/data';
import { DateTimeField, FormSheet, SearchPickerField, TextField, toast, useShapeForm } from '../kit';
import { changedFrom } from './carChanges';
import { useNameOptions } from './useNameOptions';

export function CorrectionSheet({ car, onClose }) {
  const [opened] = useState(car);
  const customers = useNameOptions('customers');
  const times = Object.keys(CAR_TIMES).filter((name) => opened[name]);
  const form = useShapeForm({
    shape: correctCar.shape,
    defaultValues: {
      ...Object.fromEntries(times.map((name) => [name, opened[name]])),
      billedCustomerId: opened.billedCustomerId,
      reason: '',
    },
    async onSubmit({ reason, ...input }) {
      const blank = times.find((name) => !input[name]);
      if (blank) throw invalid('A time can be changed, but not cleared', blank);
      const changes = changedFrom(opened, input);
      if (!Object.keys(changes).length) throw invalid('Change a time or the customer first');
      await performAndWait(correctCar, { ...changes, reason, id: car.id });
      toast.success(`${car.carNumber} corrected`);
      onClose();
    },
  });
  return (
    <FormSheet visible form={form} title={`Correct ${car.carNumber}`} submitLabel="Save correction" onClose={onClose}>
      {times.map((name) => (
        <DateTimeField key={name} name={name} label={CAR_TIMES[name].label} />
      ))}
      <SearchPickerField name="billedCustomerId" label="Demurrage billed to" options={customers} />
      <TextField name="reason" label="Reason" hint="Kept in the car's history, with your name." />
    </FormSheet>
  );
}
