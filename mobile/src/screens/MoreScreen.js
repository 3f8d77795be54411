import { MenuTiles } from '../components/MenuTiles';
import { Screen } from '../components/kit';
import { useUser } from '../hooks/data';
import { menuFor, tabsFor } from '../navigation/menu';

export default function MoreScreen() {
  const { role } = useUser();
  const tabs = tabsFor(role);
  return (
    <Screen>
      {menuFor(role, { except: (route) => tabs.includes(route) }).map((group) => (
        <MenuTiles key={group.title} title={group.title} groups={[group]} />
      ))}
    </Screen>
  );
}
