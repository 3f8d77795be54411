import { ScrollView, StyleSheet, View } from 'react-native';
import { colors, radius, space, touch } from '../../constants/theme';
import { Icon } from './Icon';
import { Row } from './Layout';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { toOptions } from './options';

function Choice({ option, selected, role, onPress, style }) {
  const ink = selected ? colors.onBrand : colors.textSecondary;
  const label = option.count == null ? option.label : `${option.label} ${option.count}`;
  return (
    <Touchable
      role={role}
      aria-checked={selected}
      aria-label={label}
      onPress={onPress}
      hoverColor={selected ? colors.brandDark : colors.brandTint}
      pressedColor={selected ? colors.brandMid : colors.pressed}
      style={[styles.choice, style, selected && styles.selected]}
    >
      {option.icon ? <Icon name={option.icon} size={18} color={ink} /> : null}
      <Text variant="label" color={ink} align="center" style={styles.shrink}>
        {label}
      </Text>
    </Touchable>
  );
}

export const toggled = (list, value) => (list.includes(value) ? list.filter((one) => one !== value) : [...list, value]);

export function Chips({ label, options, value, onChange, multiple = false, scroll = false }) {
  const chosen = multiple ? (value ?? []) : [value];
  const chips = (
    <Row wrap={!scroll} role={multiple ? 'group' : 'radiogroup'} aria-label={label} style={!scroll && styles.shrink}>
      {toOptions(options).map((option) => (
        <Choice
          key={String(option.value)}
          option={option}
          role={multiple ? 'checkbox' : 'radio'}
          selected={chosen.includes(option.value)}
          onPress={() => onChange(multiple ? toggled(chosen, option.value) : option.value)}
          style={styles.chip}
        />
      ))}
    </Row>
  );
  if (!scroll) return chips;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroll}
    >
      {chips}
    </ScrollView>
  );
}

export function Segmented({ label, options, value, onChange }) {
  return (
    <View role="radiogroup" aria-label={label} style={styles.segments}>
      {toOptions(options).map((option) => (
        <Choice
          key={String(option.value)}
          option={option}
          role="radio"
          selected={option.value === value}
          onPress={() => onChange(option.value)}
          style={styles.segment}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  choice: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: 6, minHeight: touch.min },
  shrink: { flexShrink: 1 },
  scroll: { flexGrow: 0, flexShrink: 0, maxWidth: '100%' },
  chip: {
    minWidth: touch.min,
    maxWidth: '100%',
    paddingHorizontal: space.lg,
    borderRadius: radius.round,
    borderWidth: 1,
    borderColor: colors.borderStrong,
    backgroundColor: colors.surface,
  },
  selected: { borderColor: colors.brand, backgroundColor: colors.brand },
  segments: {
    flexDirection: 'row',
    padding: 3,
    borderRadius: radius.md,
    borderWidth: 1,
    borderColor: colors.borderStrong,
    backgroundColor: colors.surface,
  },
  segment: { flexGrow: 1, flexShrink: 1, paddingHorizontal: space.md, borderRadius: radius.md - 3 },
});
