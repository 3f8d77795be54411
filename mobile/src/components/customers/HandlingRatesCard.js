import { useState } from 'react';
import { useFieldArray, useWatch } from 'react-hook-form';
import { useRecords } from '../../hooks/data';
import { Button, Card, DecimalField, Divider, FormRow, SearchPickerField, SelectField, Stack, Text } from '../kit';
import { HandlingRateList } from './ContractTerms';
import { DIRECTIONS } from './contractText';

const BLANK_RATE = { commodityId: null, unit: null, handlingRate: '', direction: null };

function RateFields({ form, index, commodities, onRemove }) {
  const name = `rates.${index}`;
  const { commodityId, unit } = useWatch({ control: form.control, name }) ?? BLANK_RATE;
  const options = commodities
    .filter(({ id, active }) => active || id === commodityId)
    .map(({ id, name: label, unit: counted }) => ({ value: id, label, detail: `By the ${counted}` }))
    .sort((a, b) => a.label.localeCompare(b.label));
  return (
    <Stack role="group" aria-label={`Handling rate ${index + 1}`}>
      <FormRow>
        <SearchPickerField
          name={`${name}.commodityId`}
          label="Commodity"
          options={options}
          empty={{ message: 'Add what the yard handles under Commodities first.' }}
          onChange={(id) => form.setValue(`${name}.unit`, commodities.find((commodity) => commodity.id === id).unit)}
        />
        <DecimalField name={`${name}.handlingRate`} label="Rate" suffix={unit && `per ${unit}`} />
        <SelectField name={`${name}.direction`} label="Applies to" placeholder="In and out" options={DIRECTIONS} />
      </FormRow>
      <Button
        small
        variant="ghost"
        icon="trash-outline"
        title="Remove rate"
        onPress={onRemove}
        style={{ alignSelf: 'flex-end' }}
      />
      <Divider />
    </Stack>
  );
}

/** `fixed` is true once the contract has been billed: the rates that it opened with are then shown, not edited. */
export function HandlingRatesCard({ form, fixed }) {
  const commodities = useRecords((records) => records.all('commodities'), []);
  const { fields, append, remove } = useFieldArray({ control: form.control, name: 'rates' });
  const [fixedCount] = useState(fixed ? fields.length : 0);
  return (
    <Card title="Handling">
      <Text variant="secondary">Charged on goods received, and again on goods shipped. Use 0 for no charge.</Text>
      <HandlingRateList rates={fields.slice(0, fixedCount)} />
      {fields.map(({ id }, index) =>
        index < fixedCount ? null : (
          <RateFields key={id} form={form} index={index} commodities={commodities} onRemove={() => remove(index)} />
        ),
      )}
      <Button
        small
        variant="secondary"
        icon="add"
        title="Add rate"
        onPress={() => append(BLANK_RATE, { shouldFocus: false })}
      />
    </Card>
  );
}
