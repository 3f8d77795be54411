import { inCompanyZone } from '../../../utils/format';
import { Field } from './Input';
import { WallClockInput } from './WallClockInput';
import { bindable } from './bindable';

const unchanged = (text) => text;

/** The inputs deal in wall-clock text, so the device's own time zone never touches a value. */
function dateField(mode, toWallClock = unchanged, fromWallClock = unchanged) {
  return bindable(({ label, optional, hint, error, value, onChange, disabled, style }) => (
    <Field {...{ label, optional, hint, error, style }}>
      <WallClockInput
        {...{ mode, label, optional, disabled }}
        invalid={error}
        value={value ? toWallClock(value) : null}
        onChange={(text) => onChange(text ? fromWallClock(text) : null)}
      />
    </Field>
  ));
}

export const DateField = dateField('date');
export const TimeField = dateField('time');
export const DateTimeField = dateField(
  'datetime',
  (instant) => inCompanyZone(instant).toFormat("yyyy-MM-dd'T'HH:mm"),
  (text) => inCompanyZone(text).toUTC().toISO(),
);
