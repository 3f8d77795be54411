import { updateSpotRange } from '@domain/actions/tracks.js';
import { COMMODITY_KINDS } from '@domain/commodities.js';
import { invalid } from '@domain/errors.js';
import { perform } from '../../hooks/data';
import { ChipsField, FormRow, FormSheet, IntegerField, SegmentedField, TextField, toast, useShapeForm } from '../kit';

const KEEP = 'keep';

const choices = (range, ...pairs) =>
  [...(range ? [[KEEP, 'No change']] : []), ...pairs].map(([value, label]) => ({ value, label }));

const valuesOf = (spot) => ({
  from: spot.position,
  to: spot.position,
  outOfService: spot.outOfService,
  hazmatAllowed: spot.hazmatAllowed,
  limitKinds: spot.commodityKinds.length > 0,
  commodityKinds: spot.commodityKinds,
  relabel: true,
  label: spot.label ?? '',
});

const unchangedRange = (track) => ({
  from: 1,
  to: track.spotCount,
  outOfService: KEEP,
  hazmatAllowed: KEEP,
  limitKinds: KEEP,
  commodityKinds: [],
  relabel: KEEP,
  label: '',
});

function toInput({ from, to, outOfService, hazmatAllowed, limitKinds, commodityKinds, relabel, label }) {
  if (limitKinds === true && commodityKinds.length === 0) throw invalid('Choose at least one', 'commodityKinds');
  const changes = {
    ...(outOfService !== KEEP && { outOfService }),
    ...(hazmatAllowed !== KEEP && { hazmatAllowed }),
    ...(limitKinds !== KEEP && { commodityKinds: limitKinds ? commodityKinds : [] }),
    ...(relabel !== KEEP && { label }),
  };
  if (Object.keys(changes).length === 0) throw invalid('Choose something to change');
  return { from, to, ...changes };
}

/** Changes one `spot`, or without one a range of the track's spots. */
export function SpotsSheet({ track, spot, onClose }) {
  const range = !spot;
  const form = useShapeForm({
    shape: updateSpotRange.shape,
    defaultValues: range ? unchangedRange(track) : valuesOf(spot),
    toInput,
    async onSubmit(input) {
      await perform(updateSpotRange, { id: track.id, ...input });
      toast.success(input.from === input.to ? `Spot ${input.from} saved` : `Spots ${input.from} to ${input.to} saved`);
      onClose();
    },
  });
  const [limitKinds, relabel] = form.watch(['limitKinds', 'relabel']);
  return (
    <FormSheet
      form={form}
      title={range ? 'Change a range of spots' : `Spot ${spot.position}`}
      subtitle={track.name}
      onClose={onClose}
    >
      {range ? (
        <FormRow always>
          <IntegerField name="from" label="From spot" selectTextOnFocus />
          <IntegerField name="to" label="To spot" selectTextOnFocus />
        </FormRow>
      ) : null}
      <SegmentedField
        name="outOfService"
        label="Service"
        options={choices(range, [false, 'In service'], [true, 'Out of service'])}
      />
      <SegmentedField
        name="hazmatAllowed"
        label="Hazmat cars"
        options={choices(range, [false, 'No hazmat'], [true, 'Hazmat allowed'])}
      />
      <SegmentedField
        name="limitKinds"
        label="Commodities served"
        options={choices(range, [false, 'Any'], [true, 'Only some'])}
      />
      {limitKinds === true && (
        <ChipsField name="commodityKinds" label="Kinds served" multiple options={COMMODITY_KINDS} />
      )}
      {range ? <SegmentedField name="relabel" label="Labels" options={choices(range, [true, 'Set or clear'])} /> : null}
      {relabel === true && <TextField name="label" label="Label" optional placeholder="Door B, Pit 2, Crane" />}
    </FormSheet>
  );
}
