import { addCommodity, deleteCommodity, updateCommodity } from '@domain/actions/customers';
import { COMMODITY_KINDS, UNITS } from '@domain/commodities';
import { perform } from '../../hooks/data';
import { Button, ChipsField, confirm, FormSheet, SwitchField, TextField, useShapeForm } from '../kit';
import { changedFields } from './changedFields';

/** Adds a commodity, or edits the one given. */
export function CommoditySheet({ commodity, onClose }) {
  const { name = '', kind = null, unit = null, active = true } = commodity ?? {};
  const form = useShapeForm({
    shape: addCommodity.shape,
    defaultValues: { name, kind, unit, active },
    async onSubmit(input) {
      if (commodity) await perform(updateCommodity, { ...changedFields(form, input), id: commodity.id });
      else await perform(addCommodity, input);
      onClose();
    },
  });

  async function remove() {
    const message = 'A commodity that has been used cannot be deleted. Deactivate it instead.';
    if (!(await confirm({ title: `Delete ${name}?`, message, confirmLabel: 'Delete', danger: true }))) return;
    await perform(deleteCommodity, { id: commodity.id });
    onClose();
  }

  return (
    <FormSheet
      form={form}
      title={commodity ? 'Edit commodity' : 'New commodity'}
      onClose={onClose}
      footer={commodity ? <Button variant="dangerOutline" title="Delete commodity" onPress={remove} /> : null}
    >
      <TextField name="name" label="Name" />
      <ChipsField name="kind" label="Kind" options={COMMODITY_KINDS} />
      <ChipsField name="unit" label="Unit" options={Object.keys(UNITS)} />
      {commodity ? <SwitchField name="active" label="Active" hint="An inactive commodity keeps its history." /> : null}
    </FormSheet>
  );
}
