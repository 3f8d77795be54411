import { accountingChoicesShape } from '@domain/connections';
import { http } from '../../services/http';
import { Card, Form, SelectField, SubmitButton, TextField, toast, useShapeForm } from '../kit';

export function AccountingChoices({ connection, onSaved }) {
  const { incomeAccountId, taxCode, incomeAccounts } = connection;
  const form = useShapeForm({
    shape: accountingChoicesShape,
    values: { incomeAccountId, taxCode },
    async onSubmit(input) {
      await http.request({ method: 'PATCH', url: '/accounting', data: input });
      await onSaved();
      toast.success('Saved');
    },
  });
  return (
    <Card title="Where charges go">
      <Form form={form}>
        <SelectField
          name="incomeAccountId"
          label="Income account"
          placeholder="Choose an account"
          options={incomeAccounts.map(({ id, name }) => ({ value: id, label: name }))}
          hint="The first push makes the service items Transload handling, storage and demurrage on this account. After that, change them in QuickBooks."
        />
        <TextField
          optional
          name="taxCode"
          label="Tax code"
          autoCapitalize="characters"
          hint="Put on every line. TAX or NON in the United States; elsewhere the id of a QuickBooks tax code."
        />
        <SubmitButton form={form} />
      </Form>
    </Card>
  );
}
