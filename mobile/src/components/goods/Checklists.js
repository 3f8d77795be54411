import { useState } from 'react';
import { updateCustomer } from '@domain/actions/customers.js';
import { tickChecklist } from '@domain/actions/shipments.js';
import { perform, useCan } from '../../hooks/data';
import { Card, CheckboxField, FormSheet, InfoRow, MultilineField, Text, toast, useShapeForm } from '../kit';

export function ShipmentChecklist({ shipment: { id, checklist } }) {
  const mayTick = useCan('goods.work');
  if (!checklist.length) return null;
  return (
    <Card title="Checklist">
      {checklist.map(({ text, done }, step) => (
        <CheckboxField
          key={step}
          label={text}
          value={done}
          disabled={!mayTick}
          onChange={(ticked) => perform(tickChecklist, { id, step, done: ticked }).catch(toast.error)}
        />
      ))}
    </Card>
  );
}

function ChecklistSheet({ customer, onClose }) {
  const form = useShapeForm({
    shape: updateCustomer.shape,
    defaultValues: { checklist: customer.checklist.join('\n') },
    toInput: ({ checklist }) => ({ checklist: checklist.split('\n').filter((step) => step.trim()) }),
    onSubmit: (input) => perform(updateCustomer, { ...input, id: customer.id }).then(onClose),
  });
  return (
    <FormSheet visible form={form} title="Workflow checklist" submitLabel="Save checklist" onClose={onClose}>
      <MultilineField name="checklist" label="Steps" hint="One step a line. Existing shipments keep their own list." />
    </FormSheet>
  );
}

export function CustomerChecklist({ customer, mayManage }) {
  const [editing, setEditing] = useState(false);
  return (
    <Card
      title="Workflow checklist"
      action={mayManage ? { label: 'Edit steps', onPress: () => setEditing(true) } : undefined}
    >
      {customer.checklist.map((text, step) => (
        <InfoRow key={step} icon="checkbox-outline" text={text} />
      ))}
      {customer.checklist.length ? null : (
        <Text variant="secondary">Steps listed here are copied onto each new shipment.</Text>
      )}
      {editing ? <ChecklistSheet customer={customer} onClose={() => setEditing(false)} /> : null}
    </Card>
  );
}
