import { useState } from 'react';
import { chooseYard, useYard, useYards } from '../../hooks/data';
import { PickerSheet } from '../kit';
import { HeaderChip } from './HeaderChip';

export function YardSwitcher() {
  const yard = useYard();
  const yards = useYards();
  const [open, setOpen] = useState(false);
  if (yards.length === 1) return <HeaderChip icon="location" text={yard.name} />;
  return (
    <>
      <HeaderChip
        icon="location"
        text={yard.name}
        label={`Switch yard: ${yard.name}`}
        trailingIcon="chevron-down"
        onPress={() => setOpen(true)}
      />
      {open ? (
        <PickerSheet
          title="Switch yard"
          options={yards.map(({ id, name }) => ({ value: id, label: name }))}
          value={yard.id}
          onClose={() => setOpen(false)}
          onPick={(yardId) => {
            setOpen(false);
            chooseYard(yardId);
          }}
        />
      ) : null}
    </>
  );
}
