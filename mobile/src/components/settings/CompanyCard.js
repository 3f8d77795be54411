import { useState } from 'react';
import { updateCompany } from '@domain/actions/company.js';
import { perform, useCan, useCompany, usePending } from '../../hooks/data';
import { Card, Facts, FormSheet, MultilineField, PendingBadge, TextField, useShapeForm } from '../kit';

function CompanySheet({ company: { id, name, address }, onClose }) {
  const form = useShapeForm({
    shape: updateCompany.shape.required({ name: true }),
    defaultValues: { name, address },
    async onSubmit(input) {
      await perform(updateCompany, { id, ...input });
      onClose();
    },
  });
  return (
    <FormSheet form={form} title="Company details" subtitle="Printed on invoices and switch lists" onClose={onClose}>
      <TextField name="name" label="Company name" autoCapitalize="words" />
      <MultilineField name="address" label="Address" optional />
    </FormSheet>
  );
}

export function CompanyCard() {
  const company = useCompany();
  const mayEdit = useCan('setup.manage');
  const [editing, setEditing] = useState(false);
  const pending = usePending(company.id);
  return (
    <Card
      title="Company"
      action={mayEdit && { label: 'Edit', icon: 'create-outline', onPress: () => setEditing(true) }}
    >
      <PendingBadge pending={pending} />
      <Facts
        facts={[
          { label: 'Name', value: company.name, full: true },
          { label: 'Address', value: company.address, full: true },
          { label: 'Time zone', value: company.timezone.replaceAll('_', ' ') },
          { label: 'Currency', value: company.currency },
        ]}
      />
      {editing ? <CompanySheet company={company} onClose={() => setEditing(false)} /> : null}
    </Card>
  );
}
