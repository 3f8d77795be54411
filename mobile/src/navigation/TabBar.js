import { StyleSheet, View } from 'react-native';
import { Badge, Icon, Text, Touchable, useIsWide } from '../components/kit';
import { colors, radius, space, touch } from '../constants/theme';
import { routeNamed } from './links';
import { useMenuBadge } from './menu';

function Tab({ definition, selected, onPress }) {
  const badge = useMenuBadge(definition);
  const icon = definition.menu?.icon ?? 'grid';
  const ink = selected ? colors.brand : colors.textMuted;
  return (
    <Touchable role="tab" aria-label={definition.title} aria-selected={selected} onPress={onPress} style={styles.tab}>
      <View style={[styles.icon, selected && styles.selected]}>
        <Icon name={selected ? icon : `${icon}-outline`} size={24} color={selected ? colors.onBrand : ink} />
        <View style={styles.badge}>
          <Badge count={badge} />
        </View>
      </View>
      <Text variant="pill" color={ink} numberOfLines={1} adjustsFontSizeToFit maxFontSizeMultiplier={1.3}>
        {definition.title}
      </Text>
    </Touchable>
  );
}

export function TabBar({ state, navigation, insets }) {
  if (useIsWide()) return null;
  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {state.routes.map(({ name }, index) => (
        <Tab
          key={name}
          definition={routeNamed(name)}
          selected={index === state.index}
          onPress={() => navigation.navigate(name)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', borderTopWidth: 1, borderTopColor: colors.border, backgroundColor: colors.surface },
  tab: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: 2, minHeight: touch.spot, paddingVertical: 6 },
  icon: { paddingHorizontal: space.lg, paddingVertical: 3, borderRadius: radius.round },
  selected: { backgroundColor: colors.brand },
  badge: { position: 'absolute', top: -4, right: -4 },
});
