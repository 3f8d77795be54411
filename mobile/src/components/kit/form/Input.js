import { useState } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import { colors, radius, space, touch, type } from '../../../constants/theme';
import { Icon } from '../Icon';
import { Row } from '../Layout';
import { Text } from '../Text';
import { Touchable } from '../Touchable';

export function FieldError({ error }) {
  if (!error) return null;
  return (
    <Row gap="xs" role="alert">
      <Icon name="alert-circle" size={18} color={colors.danger} />
      <Text variant="label" color={colors.danger} style={styles.fill}>
        {error}
      </Text>
    </Row>
  );
}

/** The label above a control, and its hint or error below. */
export function Field({ label, optional, hint, error, style, children }) {
  return (
    <View style={[styles.field, style]}>
      {label ? (
        <Text variant="label">
          {label}
          {optional ? (
            <Text variant="secondary" style={styles.optional}>
              {' (optional)'}
            </Text>
          ) : null}
        </Text>
      ) : null}
      {children}
      <FieldError error={error} />
      {hint && !error ? <Text variant="secondary">{hint}</Text> : null}
    </View>
  );
}

export const boxStyle = ({ focused, invalid, disabled } = {}) => [
  styles.box,
  focused && styles.focused,
  invalid && styles.invalid,
  disabled && styles.disabled,
];

export function Input({ left, right, invalid, disabled, multiline, onFocus, onBlur, style, ...props }) {
  const [focused, setFocused] = useState(false);
  return (
    <View style={boxStyle({ focused, invalid, disabled })}>
      {left ? <View style={styles.left}>{left}</View> : null}
      <TextInput
        aria-invalid={Boolean(invalid)}
        readOnly={disabled}
        multiline={multiline}
        placeholderTextColor={colors.fieldBorder}
        onFocus={(event) => {
          setFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setFocused(false);
          onBlur?.(event);
        }}
        style={[controlStyle, multiline && styles.multiline, style]}
        {...props}
      />
      {right ? <View style={styles.right}>{right}</View> : null}
    </View>
  );
}

/** Looks like an input, and opens a picker. */
export function PickerButton({ label, text, placeholder, icon, invalid, disabled, onPress }) {
  return (
    <Touchable
      aria-label={`${label}: ${text ?? placeholder}`}
      disabled={disabled}
      onPress={onPress}
      style={[boxStyle({ invalid, disabled }), styles.picker]}
    >
      <Text color={text ? colors.text : colors.textMuted} numberOfLines={2} style={styles.fill}>
        {text ?? placeholder}
      </Text>
      <Icon name={icon} size={20} />
    </Touchable>
  );
}

/** For a control inside the box, which draws the edge and the focus ring itself. */
export const controlStyle = {
  flex: 1,
  minWidth: 0,
  minHeight: touch.main - 2,
  paddingHorizontal: 14,
  fontSize: type.body.fontSize,
  color: colors.text,
  backgroundColor: colors.transparent,
  borderWidth: 0,
  outlineWidth: 0,
  outlineStyle: 'solid',
};

const styles = StyleSheet.create({
  field: { gap: 6 },
  fill: { flex: 1 },
  optional: { fontWeight: '400' },
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: touch.main,
    borderRadius: radius.md,
    borderWidth: 1,
    borderColor: colors.fieldBorder,
    backgroundColor: colors.surface,
  },
  focused: { borderColor: colors.brandMid, boxShadow: `0 0 0 2px ${colors.brandMid}` },
  invalid: { borderColor: colors.danger, boxShadow: `0 0 0 1px ${colors.danger}` },
  disabled: { backgroundColor: colors.hover },
  multiline: { minHeight: 112, paddingVertical: 14, textAlignVertical: 'top' },
  left: { paddingLeft: 14, marginRight: -space.xs },
  right: { paddingRight: space.xs },
  picker: { gap: space.sm, paddingHorizontal: 14 },
});
