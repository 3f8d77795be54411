import { PHONE_RETURN_URL } from '@domain/connections';
import { getPathFromState, getStateFromPath } from '@react-navigation/native';
import { tabsFor } from './menu';
import { ROUTES } from './routes';

export const TABS = 'Tabs';

const BASE = '/app';
const FIRST_SCREENS = { signedOut: 'SignIn', noCompany: 'CreateCompany' };

// Addresses are flat: whether a screen is a tab depends on the role, and its address does not.
const config = { screens: Object.fromEntries(ROUTES.map((route) => [route.name, route.path])) };

export const routeNamed = (name) => ROUTES.find((route) => route.name === name);

export const routesFor = (status) => ROUTES.filter(({ access = 'ready' }) => access === status || access === 'any');

/** The `{name, params}` that a path leads to, if any. */
export function screenAt(path) {
  const withinApp = path.replace(/^\/?app(?=[/?]|$)/, '');
  if (/^\/?(\?|$)/.test(withinApp)) return undefined;
  const [found] = getStateFromPath(withinApp, config)?.routes ?? [];
  return found && { name: found.name, params: found.params };
}

export function pathOf({ name, params }) {
  return BASE + getPathFromState({ routes: [{ name, params }] }, config);
}

function shownScreen(state) {
  const route = state.routes[state.index ?? state.routes.length - 1];
  return route.state ? shownScreen(route.state) : route;
}

/** Opens `screen` above the session's first screen, so that Back always has somewhere to go. */
export function stateShowing(screen, { status, role }) {
  const wanted = routesFor(status).some((route) => route.name === screen?.name) ? [screen] : [];
  if (status !== 'ready') {
    const first = FIRST_SCREENS[status];
    return { routes: screen?.name === first ? wanted : [{ name: first }, ...wanted] };
  }
  const tabs = tabsFor(role);
  const withTab = (tab) => ({ name: TABS, state: { routes: [tab] } });
  if (tabs.some((tab) => tab.name === screen?.name)) return { routes: [withTab(screen)] };
  return { routes: [withTab({ name: tabs[0].name }), ...wanted] };
}

export const linkingFor = (session) => ({
  prefixes: ['transloadyard://'],
  // Android also delivers a provider's answer as a link, which would close the screen that is waiting for it.
  filter: (url) => !url.startsWith(PHONE_RETURN_URL),
  getStateFromPath: (path) => stateShowing(screenAt(path), session),
  getPathFromState(state) {
    const screen = shownScreen(state);
    return screen.name === TABS ? `${BASE}/` : pathOf(screen);
  },
});
