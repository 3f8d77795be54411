import { StyleSheet, View } from 'react-native';
import { colors, radius, space, tones, touch } from '../../constants/theme';
import { Icon, Text, Touchable, useIsWide } from '../kit';

const ON_BRAND = { text: colors.onBrand, tint: colors.onBrandFill };

/** A small control for the green header of a phone and the white top bar of a desk. A `tone` makes it stand out. */
export function HeaderChip({ icon, text, label, tone, trailingIcon, onPress }) {
  const plain = useIsWide() ? tones.grey : ON_BRAND;
  const look = tones[tone] ?? plain;
  const Box = onPress ? Touchable : View;
  const feedback = look === ON_BRAND && { hoverColor: colors.onBrandFillStrong, pressedColor: colors.onBrandFillFaint };
  return (
    <Box
      style={[styles.chip, { backgroundColor: look.tint }]}
      {...(onPress && { onPress, 'aria-label': label, ...feedback })}
    >
      <Icon name={icon} size={18} color={look.text} />
      <Text variant="label" color={look.text} numberOfLines={1} style={styles.text}>
        {text}
      </Text>
      {trailingIcon ? <Icon name={trailingIcon} size={16} color={look.text} /> : null}
    </Box>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    flexShrink: 1,
    gap: space.sm,
    minHeight: touch.min,
    maxWidth: 260,
    paddingHorizontal: 14,
    borderRadius: radius.md,
  },
  text: { flexShrink: 1 },
});
