import { StyleSheet, View } from 'react-native';
import { colors, radius, space, tones } from '../../constants/theme';
import { Icon } from './Icon';
import { Text } from './Text';

export function Pill({ label, tone = 'grey', icon, style }) {
  return (
    <View style={[styles.pill, { backgroundColor: tones[tone].tint }, style]}>
      {icon ? <Icon name={icon} size={14} color={tones[tone].text} /> : null}
      <Text variant="pill" tone={tone} style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

/** Marks a record whose latest change has not reached the server. */
export function PendingBadge({ label = 'Pending', ...props }) {
  // Bare, it always shows; `pending={undefined}` is a record that is not pending.
  const { pending } = { pending: true, ...props };
  return pending ? <Pill tone="amber" icon="cloud-upload-outline" label={label} /> : null;
}

export function Badge({ count }) {
  if (!count) return null;
  return (
    <View style={styles.badge}>
      <Text variant="pill" color={colors.text} maxFontSizeMultiplier={1.3}>
        {count > 99 ? '99+' : count}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'flex-start',
    gap: space.xs,
    maxWidth: '100%',
    paddingHorizontal: 10,
    paddingVertical: space.xs,
    borderRadius: radius.sm,
  },
  label: { flexShrink: 1 },
  badge: {
    minWidth: 22,
    alignItems: 'center',
    paddingHorizontal: 6,
    paddingVertical: 2,
    borderRadius: radius.round,
    backgroundColor: colors.accent,
  },
});
