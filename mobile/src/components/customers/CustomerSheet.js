import { addCustomer, updateCustomer } from '@domain/actions/customers';
import { perform } from '../../hooks/data';
import { EmailField, FormSheet, MultilineField, SwitchField, TextField, useShapeForm } from '../kit';
import { changedFields } from './changedFields';

const BLANK = { name: '', billingEmail: null, accountingRef: null, notes: null, active: true };

/** Adds a customer, or edits the one given. */
export function CustomerSheet({ customer, onAdded, onClose }) {
  const { name, billingEmail, accountingRef, notes, active } = customer ?? BLANK;
  const form = useShapeForm({
    shape: addCustomer.shape,
    defaultValues: { name, billingEmail, accountingRef, notes, active },
    async onSubmit(input) {
      if (customer) await perform(updateCustomer, { ...changedFields(form, input), id: customer.id });
      else onAdded(await perform(addCustomer, input));
      onClose();
    },
  });
  return (
    <FormSheet form={form} title={customer ? 'Edit customer' : 'New customer'} onClose={onClose}>
      <TextField name="name" label="Name" />
      <EmailField name="billingEmail" label="Billing e-mail" optional />
      <TextField
        name="accountingRef"
        label="Accounting reference"
        hint="This customer's id in the accounting package. Left blank, the customer is matched by name."
        optional
      />
      <MultilineField name="notes" label="Notes" optional />
      {customer ? (
        <SwitchField name="active" label="Active" hint="An inactive customer keeps its history and invoices." />
      ) : null}
    </FormSheet>
  );
}
