import { useEffect, useRef, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ROLES } from '@domain/permissions.js';
import { Logo } from '../components/Logo';
import { Badge, Icon, IconButton, Row, Text, Touchable } from '../components/kit';
import { colors, layout, radius, space, touch } from '../constants/theme';
import { routeNamed } from './links';
import { menuFor, useMenuBadge } from './menu';

function Entry({ route, current, collapsed, onOpen }) {
  const badge = useMenuBadge(route);
  const ink = current ? colors.brand : colors.onBrand;
  return (
    <Touchable
      aria-label={route.title}
      aria-current={current ? 'page' : undefined}
      onPress={() => onOpen(route.name)}
      hoverColor={current ? colors.surface : colors.onBrandFillFaint}
      pressedColor={current ? colors.brandTint : colors.onBrandFill}
      style={[styles.entry, current && styles.current]}
    >
      <Icon name={current ? route.menu.icon : `${route.menu.icon}-outline`} color={ink} />
      {collapsed ? null : (
        <Text variant={current ? 'strong' : 'body'} color={ink} style={styles.fill}>
          {route.title}
        </Text>
      )}
      <View style={collapsed && styles.cornerBadge}>
        <Badge count={badge} />
      </View>
    </Touchable>
  );
}

export function Sidebar({ user, currentName, onOpen }) {
  const [collapsed, setCollapsed] = useState(false);
  const { top, bottom } = useSafeAreaInsets();
  const settings = routeNamed('Settings');
  const groups = menuFor(user.role, { except: (route) => route === settings });
  const list = useRef(null);
  const inLastGroup = groups.at(-1).routes.some((route) => route.name === currentName);
  useEffect(() => {
    if (inLastGroup) list.current.scrollToEnd({ animated: false });
  }, [inLastGroup]);
  const width = collapsed ? layout.sidebarCollapsed : layout.sidebar;
  return (
    <View
      role="navigation"
      aria-label="Main"
      style={[styles.sidebar, { width, paddingTop: top, paddingBottom: bottom }]}
    >
      <Row gap="md" style={styles.brand}>
        <Logo size={44} />
        {collapsed ? null : (
          <Text variant="heading" color={colors.onBrand} style={styles.fill}>
            Transload Yard
          </Text>
        )}
      </Row>
      <ScrollView ref={list} contentContainerStyle={styles.groups}>
        {groups.map((group) => (
          <View key={group.title}>
            {collapsed ? null : (
              <Text variant="pill" color={colors.onBrandMuted} style={styles.groupTitle}>
                {group.title}
              </Text>
            )}
            {group.routes.map((route) => (
              <Entry key={route.name} {...{ route, collapsed, onOpen }} current={route.name === currentName} />
            ))}
          </View>
        ))}
      </ScrollView>
      {/* The list can outgrow the window, and Settings holds Sign out. */}
      <Row wrap style={styles.account}>
        {collapsed ? null : (
          <View style={styles.fill}>
            <Text variant="strong" color={colors.onBrand} numberOfLines={1}>
              {user.name}
            </Text>
            <Text variant="secondary" color={colors.onBrandMuted}>
              {ROLES[user.role].label}
            </Text>
          </View>
        )}
        <IconButton
          variant={currentName === settings.name ? 'secondary' : 'onBrand'}
          icon="settings-outline"
          label={settings.title}
          onPress={() => onOpen(settings.name)}
        />
        <IconButton
          variant="onBrand"
          icon={collapsed ? 'chevron-forward' : 'chevron-back'}
          label={collapsed ? 'Widen the menu' : 'Narrow the menu'}
          onPress={() => setCollapsed(!collapsed)}
        />
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  sidebar: { backgroundColor: colors.brand },
  fill: { flex: 1 },
  brand: { minHeight: 73, paddingHorizontal: 17 },
  groups: { gap: space.sm, paddingHorizontal: space.md, paddingBottom: space.md },
  groupTitle: { paddingHorizontal: space.lg, paddingVertical: space.xs, textTransform: 'uppercase', letterSpacing: 1 },
  entry: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    minHeight: touch.min,
    paddingHorizontal: space.lg,
    borderRadius: radius.md,
  },
  current: { backgroundColor: colors.surface },
  cornerBadge: { position: 'absolute', top: 0, right: 0 },
  account: { paddingHorizontal: 15, paddingVertical: space.sm, backgroundColor: colors.brandDark },
});
