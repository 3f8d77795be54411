import { useState } from 'react';
import { newCompanyShape } from '@domain/accounts.js';
import { AccountScreen } from '../components/AccountScreen';
import { Button, Form, SearchPickerField, SubmitButton, TextField, useShapeForm } from '../components/kit';
import { currencyOptions, deviceZone, zoneOptions } from '../constants/regions';
import { createCompany, signOut } from '../services/session';

export default function CreateCompanyScreen() {
  const [zones] = useState(zoneOptions);
  const [currencies] = useState(currencyOptions);
  const form = useShapeForm({
    shape: newCompanyShape,
    defaultValues: { name: '', timezone: deviceZone(), currency: 'USD' },
    onSubmit: (input) => createCompany(input),
  });
  return (
    <AccountScreen title="Create your company" subtitle="You become its Admin, and it starts with one yard.">
      <Form form={form}>
        <TextField name="name" label="Company name" autoComplete="organization" autoCapitalize="words" />
        <SearchPickerField
          name="timezone"
          label="Time zone"
          hint="Billing days follow it. It cannot be changed later."
          options={zones}
        />
        <SearchPickerField name="currency" label="Currency" options={currencies} />
        <SubmitButton form={form} title="Create company" />
      </Form>
      <Button variant="ghost" title="Sign out" onPress={() => signOut()} />
    </AccountScreen>
  );
}
