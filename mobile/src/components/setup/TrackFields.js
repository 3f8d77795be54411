import { MAX_SPOTS } from '@domain/actions/tracks.js';
import { OPEN_ENDS } from '@domain/rail/vocabulary.js';
import { ChipsField, FormRow, IntegerField, TextField } from '../kit';

export function TrackFields() {
  return (
    <>
      <TextField name="name" label="Track name" autoCapitalize="words" />
      <FormRow>
        <IntegerField name="spotCount" label="Number of spots" hint={`1 to ${MAX_SPOTS}; a spot holds one car`} />
        <IntegerField name="lengthFeet" label="Length" suffix="ft" optional hint="Warns when cars will not fit" />
      </FormRow>
      <ChipsField name="openEnd" label="Open end" hint="Where the engine comes in" options={OPEN_ENDS} />
    </>
  );
}
