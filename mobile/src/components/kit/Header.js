import { useContext } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, radius, space, touch } from '../../constants/theme';
import { Button, IconButton } from './Button';
import { Row } from './Layout';
import { Text } from './Text';
import { ChromeContext } from './screenContext';

export function BrandHeader({ children }) {
  const { top } = useSafeAreaInsets();
  return <View style={[styles.brand, { paddingTop: top + space.md }]}>{children}</View>;
}

export function PhoneHeader({ title, subtitle, onBack, actions, children }) {
  const side = { minWidth: Math.min(actions.length, 1) * touch.min || (onBack ? touch.min : 0) };
  return (
    <BrandHeader>
      <Row style={styles.bar}>
        <View style={side}>
          {onBack ? <IconButton variant="onBrand" icon="arrow-back" label="Back" onPress={onBack} /> : null}
        </View>
        <View style={styles.fill}>
          <Text variant="heading" role="heading" aria-level={1} color={colors.onBrand} align="center" numberOfLines={2}>
            {title}
          </Text>
          {subtitle ? (
            <Text variant="secondary" color={colors.onBrandMuted} align="center" numberOfLines={2}>
              {subtitle}
            </Text>
          ) : null}
        </View>
        <Row style={side}>
          {actions.map(({ icon, label, badge, onPress }) => (
            <IconButton key={label} variant="onBrand" icon={icon} label={label} badge={badge} onPress={onPress} />
          ))}
        </Row>
      </Row>
      {children}
    </BrandHeader>
  );
}

export function TopBar({ title, subtitle, onBack, actions, mainAction }) {
  const { topBar } = useContext(ChromeContext);
  const { top } = useSafeAreaInsets();
  return (
    <Row wrap gap="md" style={[styles.topBar, { paddingTop: top + space.md }]}>
      {onBack ? <IconButton icon="arrow-back" label="Back" onPress={onBack} style={styles.back} /> : null}
      <View style={styles.title}>
        <Text variant="title" role="heading" aria-level={1} numberOfLines={1}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="secondary" numberOfLines={1}>
            {subtitle}
          </Text>
        ) : null}
      </View>
      <Row wrap style={styles.shrink}>
        {actions.map(({ icon, label, onPress }) => (
          <Button key={label} small variant="secondary" icon={icon} title={label} onPress={onPress} />
        ))}
        {mainAction ? (
          <Button small icon={mainAction.icon ?? 'add'} title={mainAction.label} onPress={mainAction.onPress} />
        ) : null}
        {topBar}
      </Row>
    </Row>
  );
}

const styles = StyleSheet.create({
  brand: {
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingBottom: space.md,
    borderBottomLeftRadius: radius.xl,
    borderBottomRightRadius: radius.xl,
    backgroundColor: colors.brand,
  },
  bar: { minHeight: touch.min },
  fill: { flex: 1 },
  shrink: { flexShrink: 1 },
  topBar: {
    minHeight: 73,
    paddingHorizontal: space.xl,
    paddingBottom: space.md,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
    backgroundColor: colors.surface,
  },
  back: { marginLeft: -space.md, marginRight: -space.sm },
  title: { flexGrow: 1, flexShrink: 1, flexBasis: 160, minHeight: touch.min, justifyContent: 'center' },
});
