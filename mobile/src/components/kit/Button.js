import { useRef, useState } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { colors, radius, raised, space, tones, touch } from '../../constants/theme';
import { Icon } from './Icon';
import { Badge } from './Pill';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { toast } from './toastStore';

const VARIANTS = {
  primary: { fill: colors.brand, ink: colors.onBrand, hover: colors.brandDark, pressed: colors.brandMid },
  secondary: { fill: colors.surface, ink: colors.brand, edge: colors.fieldBorder, hover: colors.brandTint },
  danger: { fill: colors.danger, ink: colors.onBrand, hover: colors.dangerDark, pressed: tones.red.solid },
  dangerOutline: { fill: colors.surface, ink: colors.danger, edge: colors.danger, hover: tones.red.tint },
  ghost: { fill: colors.transparent, ink: colors.brand, hover: colors.brandTint },
  onBrand: {
    fill: colors.onBrandFill,
    ink: colors.onBrand,
    hover: colors.onBrandFillStrong,
    pressed: colors.onBrandFillFaint,
  },
};

/** While an async handler runs, further presses are ignored; if it throws, the user is told. */
export function useBusyPress(onPress) {
  const [busy, setBusy] = useState(false);
  const running = useRef(false);
  async function press() {
    if (running.current) return;
    try {
      const result = onPress?.();
      if (!result?.then) return;
      running.current = true;
      setBusy(true);
      await result;
    } catch (error) {
      toast.error(error);
    } finally {
      running.current = false;
      setBusy(false);
    }
  }
  return [busy, press];
}

export function Button({ title, icon, variant = 'primary', small = false, loading, onPress, style, ...props }) {
  const { fill, ink, edge = fill, hover, pressed } = VARIANTS[variant];
  const [running, press] = useBusyPress(onPress);
  const busy = Boolean(loading || running);
  return (
    <Touchable
      aria-label={title}
      aria-busy={busy}
      onPress={() => loading || press()}
      hoverColor={hover}
      pressedColor={pressed}
      style={[styles.button, small && styles.small, { backgroundColor: fill, borderColor: edge }, style]}
      {...props}
    >
      {busy ? <ActivityIndicator color={ink} aria-hidden /> : icon ? <Icon name={icon} color={ink} size={20} /> : null}
      <Text variant="strong" color={ink} align="center" style={styles.title}>
        {title}
      </Text>
    </Touchable>
  );
}

export function IconButton({ icon, label, variant = 'ghost', badge, onPress, style, ...props }) {
  const { fill, ink, edge = colors.transparent, hover, pressed } = VARIANTS[variant];
  const [busy, press] = useBusyPress(onPress);
  return (
    <Touchable
      aria-label={label}
      onPress={press}
      hoverColor={hover}
      pressedColor={pressed}
      style={[styles.round, { backgroundColor: fill, borderColor: edge }, style]}
      {...props}
    >
      {busy ? <ActivityIndicator color={ink} aria-hidden /> : <Icon name={icon} color={ink} size={24} />}
      <View style={styles.badge}>
        <Badge count={badge} />
      </View>
    </Touchable>
  );
}

export function FloatingButton({ icon = 'add', label, onPress }) {
  return (
    <Touchable
      aria-label={label}
      onPress={() => onPress()}
      hoverColor={colors.accentPressed}
      pressedColor={colors.accentPressed}
      style={styles.floating}
    >
      <Icon name={icon} size={32} color={colors.text} />
    </Touchable>
  );
}

const centred = { alignItems: 'center', justifyContent: 'center' };

const styles = StyleSheet.create({
  button: {
    ...centred,
    flexDirection: 'row',
    gap: space.sm,
    minHeight: touch.main,
    paddingHorizontal: 20,
    paddingVertical: space.sm,
    borderRadius: radius.md,
    borderWidth: 1,
  },
  small: { minHeight: touch.min, paddingHorizontal: 14 },
  title: { flexShrink: 1 },
  round: { ...centred, width: touch.min, height: touch.min, borderRadius: radius.round, borderWidth: 1 },
  badge: { position: 'absolute', top: -4, right: -4 },
  floating: {
    ...centred,
    ...raised,
    width: 62,
    height: 62,
    borderRadius: radius.round,
    backgroundColor: colors.accent,
  },
});
