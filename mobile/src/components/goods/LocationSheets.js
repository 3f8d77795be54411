import { addArea, addLocationRange, updateArea, updateLocation } from '@domain/actions/locations.js';
import { UNITS } from '@domain/commodities.js';
import { AREA_KINDS } from '@domain/goods/vocabulary.js';
import { perform } from '../../hooks/data';
import {
  ChipsField,
  DecimalField,
  FormRow,
  FormSheet,
  SelectField,
  SwitchField,
  TextField,
  useShapeForm,
} from '../kit';

const UNIT_OPTIONS = Object.entries(UNITS).map(([value, { plural }]) => ({ value, label: plural }));

function useActionForm(action, id, defaultValues, onClose) {
  const onSubmit = (input) => perform(action, { ...input, id }).then(onClose);
  return useShapeForm({ shape: action.shape, defaultValues, onSubmit });
}

export function AreaSheet({ yardId, area, onClose }) {
  const form = useActionForm(
    area ? updateArea : addArea,
    area?.id,
    area ?? { yardId, name: '', kind: 'open_lot' },
    onClose,
  );
  return (
    <FormSheet visible form={form} title={area ? area.name : 'New area'} submitLabel="Save area" onClose={onClose}>
      <TextField name="name" label="Name" placeholder="North lot" />
      <ChipsField name="kind" label="Kind" options={AREA_KINDS} />
    </FormSheet>
  );
}

export function LocationSheet({ area, location, onClose }) {
  const blank = { areaId: area.id, code: '', lastCode: '', capacity: '', capacityUnit: '' };
  const form = useActionForm(location ? updateLocation : addLocationRange, location?.id, location ?? blank, onClose);
  return (
    <FormSheet
      visible
      form={form}
      title={location?.code ?? 'New locations'}
      subtitle={area.name}
      submitLabel="Save"
      onClose={onClose}
    >
      <TextField name="code" label="Code" placeholder="R-01" autoCapitalize="characters" />
      {location ? null : (
        <TextField
          name="lastCode"
          label="Up to"
          hint="To add a whole range, like R-40"
          autoCapitalize="characters"
          optional
        />
      )}
      <FormRow always>
        <DecimalField name="capacity" label="Capacity" optional />
        <SelectField name="capacityUnit" label="Unit" placeholder="None" options={UNIT_OPTIONS} optional />
      </FormRow>
      {location ? <SwitchField name="retired" label="No longer in use" /> : null}
    </FormSheet>
  );
}
