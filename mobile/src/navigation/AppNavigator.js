import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { DefaultTheme, NavigationContainer, createNavigationContainerRef } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useEffect, useMemo, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useIsWide } from '../components/kit';
import { colors } from '../constants/theme';
import { setCrashReportUser } from '../services/crashReports';
import { RouteScreen, preloadScreens } from './RouteScreen';
import { Sidebar } from './Sidebar';
import { TabBar } from './TabBar';
import { TABS, linkingFor, routeNamed, routesFor, screenAt, stateShowing } from './links';
import { mayOpen, tabsFor } from './menu';

const Stack = createNativeStackNavigator();
const Tabs = createBottomTabNavigator();
const navigationRef = createNavigationContainerRef();

const theme = { ...DefaultTheme, colors: { ...DefaultTheme.colors, primary: colors.brand, background: colors.page } };
const screenOptions = { headerShown: false };
const documentTitle = { formatter: (options) => [options?.title, 'Transload Yard'].filter(Boolean).join(' · ') };

const screensOf = (Navigator, definitions, props) =>
  definitions.map((definition) => (
    <Navigator.Screen key={definition.name} name={definition.name} options={{ title: definition.title }}>
      {(screenProps) => <RouteScreen definition={definition} {...props} {...screenProps} />}
    </Navigator.Screen>
  ));

function RoleTabs({ role }) {
  return (
    <Tabs.Navigator backBehavior="fullHistory" screenOptions={screenOptions} tabBar={(props) => <TabBar {...props} />}>
      {screensOf(Tabs, tabsFor(role), { role, isTab: true })}
    </Tabs.Navigator>
  );
}

/** The menu entry that the screen's address lies under, or else the nearest one in the history. */
function currentMenuName() {
  const names = (navigationRef.getRootState()?.routes ?? []).map(
    ({ name, state }) => state?.routes[state.index ?? 0].name ?? name,
  );
  const entryOver = (name) =>
    routesFor('ready').findLast(({ menu, path }) => menu && `${routeNamed(name)?.path}/`.startsWith(`${path}/`));
  return names.map((name) => (routeNamed(name)?.menu ? name : entryOver(name)?.name)).findLast(Boolean);
}

function SessionNavigator({ status, user, awaited, lastStatus }) {
  const role = user?.role;
  const wide = useIsWide();
  const [currentName, setCurrentName] = useState();
  // After signing in or out, the address still names the screen that was left.
  const [initialState] = useState(() =>
    lastStatus.current === status ? undefined : stateShowing(awaited.current, { status, role }),
  );
  useEffect(() => {
    lastStatus.current = status;
    if (status !== 'ready') return undefined;
    awaited.current = null;
    return preloadScreens(routesFor(status).filter((route) => mayOpen(route, role)));
  }, [status, role, awaited, lastStatus]);

  const linking = useMemo(() => {
    const links = linkingFor({ status, role });
    function getStateFromPath(path) {
      // A link that needs a signed-in user is opened once there is one.
      const screen = screenAt(path);
      if (status !== 'ready' && !initialState && screen && !routeNamed(screen.name).access) awaited.current = screen;
      return links.getStateFromPath(path);
    }
    return { ...links, getStateFromPath };
  }, [status, role, awaited, initialState]);

  // Tab screens are in the stack too, so that any screen can open any other by name alone.
  const navigator = useMemo(
    () => (
      <Stack.Navigator
        initialRouteName={stateShowing(null, { status, role }).routes[0].name}
        screenOptions={screenOptions}
      >
        {status === 'ready' ? <Stack.Screen name={TABS}>{() => <RoleTabs role={role} />}</Stack.Screen> : null}
        {screensOf(Stack, routesFor(status), { role })}
      </Stack.Navigator>
    ),
    [status, role],
  );

  const followScreen = () => setCurrentName(currentMenuName());
  return (
    <NavigationContainer
      ref={navigationRef}
      {...{ theme, linking, initialState, documentTitle }}
      onReady={followScreen}
      onStateChange={followScreen}
    >
      <View style={styles.frame}>
        {wide && status === 'ready' ? (
          <Sidebar user={user} currentName={currentName} onOpen={(name) => navigationRef.navigate(name)} />
        ) : null}
        <View style={styles.content}>{navigator}</View>
      </View>
    </NavigationContainer>
  );
}

/** Another user, role or stage of signing in starts a new history. */
export function AppNavigator({ status, user }) {
  const awaited = useRef(null);
  const lastStatus = useRef(status);
  useEffect(() => setCrashReportUser(user?.id), [user?.id]);
  return <SessionNavigator key={`${status} ${user?.id} ${user?.role}`} {...{ status, user, awaited, lastStatus }} />;
}

const styles = StyleSheet.create({
  frame: { flex: 1, flexDirection: 'row' },
  content: { flex: 1, minWidth: 0 },
});
