import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { CAR_STATES } from '@domain/rail/vocabulary.js';
import { useNameOptions } from '../cars/useNameOptions';
import { Button, IconButton, Row, SearchField, SelectField, Sheet } from '../kit';

const STATES = ['expected', 'waiting', 'placed', 'released'].map((value) => ({
  value,
  label: CAR_STATES[value].label,
}));

function FilterSheet({ filters, onChange, onClose }) {
  const customers = useNameOptions('customers');
  const commodities = useNameOptions('commodities');
  const bind = (key) => ({ value: filters[key] ?? null, onChange: (value) => onChange({ ...filters, [key]: value }) });
  return (
    <Sheet title="Filter cars" onClose={onClose} footer={<Button title="Show cars" onPress={onClose} />}>
      <SelectField label="Customer" placeholder="Any customer" options={customers} {...bind('customerId')} />
      <SelectField label="Commodity" placeholder="Any commodity" options={commodities} {...bind('commodityId')} />
      <SelectField label="State" placeholder="Any state" options={STATES} {...bind('state')} />
      <Button small variant="ghost" title="Clear filters" onPress={() => onChange({})} />
    </Sheet>
  );
}

/** `filters` is what `carFilter` takes. */
export function BoardFilters({ filters, onChange }) {
  const [open, setOpen] = useState(false);
  const { q, ...chosen } = filters;
  const count = Object.values(chosen).filter(Boolean).length;
  return (
    <Row>
      <View style={styles.fill}>
        <SearchField
          label="Find a car by its last digits"
          value={q}
          onChange={(text) => onChange({ ...chosen, q: text })}
        />
      </View>
      <IconButton icon="filter" label="Filter cars" variant="secondary" badge={count} onPress={() => setOpen(true)} />
      {open ? <FilterSheet filters={filters} onChange={onChange} onClose={() => setOpen(false)} /> : null}
    </Row>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
