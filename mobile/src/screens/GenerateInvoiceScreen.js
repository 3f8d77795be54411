import { addInvoice } from '@domain/actions/invoices';
import { nextPeriod } from '@domain/billing/periods';
import { CHARGE_KINDS } from '@domain/billing/vocabulary';
import { useWatch } from 'react-hook-form';
import { BillNotices } from '../components/billing/BillNotices';
import { InvoiceLines, InvoiceTotals } from '../components/billing/InvoiceLines';
import { customerOptions } from '../components/billing/invoiceText';
import {
  Card,
  ChipsField,
  DateField,
  Form,
  FormRow,
  Screen,
  SearchPickerField,
  Section,
  SubmitButton,
  useShapeForm,
} from '../components/kit';
import { perform, useRecords } from '../hooks/data';
import { useInvoicePreview } from '../hooks/useInvoicePreview';
import { today } from '../utils/format';

export default function GenerateInvoiceScreen({ navigation, route }) {
  const customers = useRecords((records) => records.all('customers'), []);
  const invoices = useRecords((records) => records.all('invoices'), []);
  const periodFor = (id) =>
    nextPeriod(
      invoices.filter(({ customerId }) => customerId === id),
      today(),
    );

  const customerId = route.params?.customerId ?? null;
  const form = useShapeForm({
    shape: addInvoice.shape,
    defaultValues: { customerId, ...periodFor(customerId), kinds: Object.keys(CHARGE_KINDS) },
    async onSubmit(input) {
      const { id } = await perform(addInvoice, input);
      navigation.replace('Invoice', { id });
    },
  });
  const typed = useWatch({ control: form.control });
  const { data: period, error: refusal } = addInvoice.shape.safeParse(typed);
  const { preview, loading, error, refetch } = useInvoicePreview(period);

  function suggestPeriod(id) {
    const dates = ['periodStart', 'periodEnd'];
    if (dates.some((name) => form.getFieldState(name).isDirty)) return;
    const suggested = periodFor(id);
    for (const name of dates) form.setValue(name, suggested[name]);
  }

  const header = (
    <>
      <Card>
        <Form form={form}>
          <FormRow>
            <SearchPickerField
              name="customerId"
              label="Customer"
              options={customerOptions(customers)}
              empty={{ message: 'Add a customer under Customers first.' }}
              onChange={suggestPeriod}
            />
            <DateField name="periodStart" label="From" />
            <DateField name="periodEnd" label="To" />
          </FormRow>
          <ChipsField name="kinds" label="Charges" options={CHARGE_KINDS} multiple />
        </Form>
      </Card>
      {preview ? (
        <Section title="Preview">
          <BillNotices {...preview} />
          <InvoiceTotals {...preview} />
        </Section>
      ) : null}
    </>
  );
  const incomplete = refusal && {
    empty: {
      icon: 'receipt-outline',
      title: typed.customerId ? 'Check the period and the charges' : 'Choose a customer to see the preview',
      message: typed.customerId && refusal.issues[0].message,
    },
  };

  return (
    <Screen scroll={false} footer={<SubmitButton form={form} title="Save draft" />}>
      <InvoiceLines lines={preview?.lines} {...{ header, loading, error }} onRetry={refetch} {...incomplete} />
    </Screen>
  );
}
