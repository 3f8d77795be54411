import { addContract, deleteContract, updateContract } from '@domain/actions/contracts';
import { STORAGE_BASES } from '@domain/billing/vocabulary';
import { addDays } from '@domain/calendar';
import { useNavigation } from '@react-navigation/native';
import { perform, useRecords } from '../../hooks/data';
import { formatDate, today } from '../../utils/format';
import {
  Banner,
  Button,
  Card,
  confirm,
  DateField,
  DecimalField,
  FormRow,
  FormScreen,
  IntegerField,
  SegmentedField,
  toast,
  useShapeForm,
} from '../kit';
import { ChargeFacts } from './ContractTerms';
import { HandlingRatesCard } from './HandlingRatesCard';
import { changedFields } from './changedFields';

const NO_TERMS = { storageRate: '', storageBasis: 'prorated', freeDays: '', demurrageRate: '', rates: [] };

/** A new contract starts from the last one's terms, on the day after it ends. */
function startingValues(contract, earlier) {
  const [last] = [...earlier].sort((a, b) => b.startDate.localeCompare(a.startDate));
  const { storageRate, storageBasis, freeDays, demurrageRate, rates } = contract ?? last ?? NO_TERMS;
  const startDate = contract?.startDate ?? (last?.endDate ? addDays(last.endDate, 1) : today());
  return { startDate, endDate: contract?.endDate ?? null, storageRate, storageBasis, freeDays, demurrageRate, rates };
}

// A rate's unit comes with its commodity, so a missing commodity should be the only complaint.
const withUnits = (rates) => rates.map((rate) => ({ ...rate, unit: rate.unit ?? 'piece' }));

function ChargeFields() {
  return (
    <>
      <Card title="Demurrage">
        <FormRow>
          <IntegerField name="freeDays" label="Free days" />
          <DecimalField name="demurrageRate" label="Demurrage rate" suffix="per day" />
        </FormRow>
      </Card>
      <Card title="Storage">
        <DecimalField
          name="storageRate"
          label="Storage rate"
          suffix="per month"
          hint="For each item as it was received."
        />
        <SegmentedField name="storageBasis" label="Basis" options={STORAGE_BASES} />
      </Card>
    </>
  );
}

export function ContractForm({ customer, contract }) {
  const navigation = useNavigation();
  const customerId = customer.id;
  const earlier = useRecords((records) => records.by('contracts', 'customerId', customerId), [customerId]);
  const billed = Boolean(contract?.billedThrough);
  const form = useShapeForm({
    shape: addContract.shape,
    defaultValues: { customerId, ...startingValues(contract, earlier) },
    toInput: (typed) => ({ ...typed, rates: withUnits(typed.rates) }),
    async onSubmit(input) {
      if (contract) await perform(updateContract, { ...changedFields(form, input), id: contract.id });
      else await perform(addContract, input);
      toast.success('Contract saved');
      navigation.goBack();
    },
  });

  async function remove() {
    const message = 'Cars and goods on its dates will no longer be billable.';
    if (!(await confirm({ title: 'Delete this contract?', message, confirmLabel: 'Delete', danger: true }))) return;
    await perform(deleteContract, { id: contract.id });
    navigation.goBack();
  }

  return (
    <FormScreen
      form={form}
      title={contract ? 'Contract' : 'New contract'}
      subtitle={customer.name}
      submitLabel="Save contract"
    >
      {billed ? (
        <Banner
          tone="sky"
          icon="lock-closed"
          title={`Billed up to ${formatDate(contract.billedThrough)}, so its rates are fixed`}
          message="You can add a missing rate. To change a rate, end this contract and add a new one."
        />
      ) : null}
      <Card title="Dates">
        <FormRow>
          <DateField name="startDate" label="Start date" />
          <DateField name="endDate" label="End date" optional />
        </FormRow>
      </Card>
      {billed ? (
        <Card title="Demurrage and storage">
          <ChargeFacts contract={contract} />
        </Card>
      ) : (
        <ChargeFields />
      )}
      <HandlingRatesCard form={form} fixed={billed} />
      {contract && !billed ? <Button small variant="dangerOutline" title="Delete contract" onPress={remove} /> : null}
    </FormScreen>
  );
}
