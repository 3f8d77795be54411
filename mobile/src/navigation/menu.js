import { can } from '@domain/permissions.js';
import { ROUTES } from './routes';

const GROUPS = {
  yard: { title: 'Yard', tone: 'green' },
  goods: { title: 'Goods', tone: 'amber' },
  office: { title: 'Office', tone: 'blue' },
  setup: { title: 'Setup', tone: 'grey' },
};

// With More, five tabs.
const MAX_TABS = 4;

export function mayOpen(route, role) {
  const permission = route.permission ?? route.menu?.permission;
  return !permission || can(role, permission);
}

/** The one list behind the sidebar, the tiles and the tabs. */
export const menuFor = (role, { except } = {}) =>
  Object.entries(GROUPS)
    .map(([key, group]) => ({
      ...group,
      routes: ROUTES.filter((route) => route.menu?.group === key && mayOpen(route, role) && !except?.(route)).sort(
        (a, b) => a.menu.order - b.menu.order,
      ),
    }))
    .filter((group) => group.routes.length > 0);

/** The first tab is where the role lands. */
export function tabsFor(role) {
  const landsHere = (route) => Number(route.menu.landing?.includes(role) ?? false);
  const tabs = menuFor(role)
    .flatMap((group) => group.routes)
    .filter((route) => route.menu.tab?.includes(role))
    .sort((a, b) => landsHere(b) - landsHere(a));
  return [...tabs.slice(0, MAX_TABS), ROUTES.find((route) => route.name === 'More')];
}

const noBadge = () => 0;

/** Call it from a component that shows one route for its whole life. */
export function useMenuBadge({ menu: { useBadge = noBadge } = {} }) {
  return useBadge();
}
