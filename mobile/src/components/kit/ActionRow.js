import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { colors, radius, space, touch } from '../../constants/theme';
import { useBusyPress } from './Button';
import { Icon, IconSquare } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** A large row for a sheet or a card. `plain` drops its outline, for rows inside a flush card. */
export function ActionRow({
  title,
  subtitle,
  icon,
  tone = 'green',
  danger,
  selected,
  plain,
  right,
  onPress,
  ...props
}) {
  const [busy, press] = useBusyPress(onPress);
  const Box = onPress ? Touchable : View;
  return (
    <Box
      style={[styles.row, plain ? styles.plain : styles.outlined, selected && styles.selected]}
      {...(onPress && { onPress: press })}
      {...props}
    >
      {icon ? <IconSquare name={icon} tone={danger ? 'red' : tone} /> : null}
      <View style={styles.text}>
        <Text variant="strong" color={danger ? colors.danger : undefined}>
          {title}
        </Text>
        {subtitle ? <Text variant="secondary">{subtitle}</Text> : null}
      </View>
      {right ? <View>{right}</View> : null}
      {busy ? <ActivityIndicator color={colors.brand} aria-hidden /> : null}
      {selected ? <Icon name="checkmark-circle" size={24} color={colors.brand} /> : null}
      {onPress && !busy && selected === undefined ? <Icon name="chevron-forward" size={20} /> : null}
    </Box>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md, minHeight: touch.spot, paddingVertical: 10 },
  outlined: {
    paddingHorizontal: space.md,
    borderRadius: radius.lg,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  plain: { marginTop: -1, paddingHorizontal: space.lg, borderTopWidth: 1, borderTopColor: colors.border },
  selected: { borderColor: colors.brand, backgroundColor: colors.brandTint },
  text: { flex: 1 },
});
