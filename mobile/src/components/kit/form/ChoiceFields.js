import { StyleSheet, View } from 'react-native';
import { colors, radius, space, touch } from '../../../constants/theme';
import { Chips, Segmented } from '../Chips';
import { Icon } from '../Icon';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { toOptions } from '../options';
import { Field } from './Input';
import { Select } from './Select';
import { bindable } from './bindable';

function ToggleRow({ role, label, hint, error, value, onChange, disabled, before, after }) {
  return (
    <Field error={error}>
      <Touchable
        role={role}
        aria-label={label}
        aria-checked={Boolean(value)}
        disabled={disabled}
        onPress={() => onChange(!value)}
        style={styles.toggle}
      >
        {before}
        <View style={styles.fill}>
          <Text variant="strong">{label}</Text>
          {hint ? <Text variant="secondary">{hint}</Text> : null}
        </View>
        {after}
      </Touchable>
    </Field>
  );
}

// The whole row is the target: a platform switch alone is too small for a glove.
export const SwitchField = bindable((props) => (
  <ToggleRow
    role="switch"
    after={
      <View style={[styles.track, props.value && styles.trackOn]}>
        <View style={styles.thumb} />
      </View>
    }
    {...props}
  />
));

export const CheckboxField = bindable((props) => (
  <ToggleRow
    role="checkbox"
    before={
      <Icon
        name={props.value ? 'checkbox' : 'square-outline'}
        size={30}
        color={props.value ? colors.brand : colors.fieldBorder}
      />
    }
    {...props}
  />
));

export const ChipsField = bindable(({ label, optional, hint, error, options, value, onChange, multiple }) => (
  <Field {...{ label, optional, hint, error }}>
    <Chips {...{ label, options, value, onChange, multiple }} />
  </Field>
));

export const SegmentedField = bindable(({ label, hint, error, options, value, onChange }) => (
  <Field {...{ label, hint, error }}>
    <Segmented {...{ label, options, value, onChange }} />
  </Field>
));

export const SelectField = bindable((props) => {
  const { label, optional, hint, error, value, onChange, disabled, style } = props;
  const given = toOptions(props.options);
  const offersBlank =
    (optional || props.placeholder || value == null || value === '') && given.every((option) => option.value != null);
  const blank = { value: null, label: props.placeholder ?? (optional ? 'None' : 'Choose…') };
  const options = offersBlank ? [blank, ...given] : given;
  const chosen = options.find((option) => option.value === value) ?? options[0] ?? blank;
  return (
    <Field {...{ label, optional, hint, error, style }}>
      <Select
        {...{ label, options, chosen, disabled }}
        invalid={error}
        onChoose={(index) => onChange(options[index].value)}
      />
    </Field>
  );
});

const styles = StyleSheet.create({
  fill: { flex: 1 },
  toggle: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    minHeight: touch.main,
    marginHorizontal: -space.sm,
    paddingHorizontal: space.sm,
    paddingVertical: space.xs,
    borderRadius: radius.md,
  },
  track: { width: 56, padding: 3, borderRadius: radius.round, backgroundColor: colors.fieldBorder },
  trackOn: { alignItems: 'flex-end', backgroundColor: colors.brandMid },
  thumb: { width: 26, height: 26, borderRadius: radius.round, backgroundColor: colors.surface },
});
