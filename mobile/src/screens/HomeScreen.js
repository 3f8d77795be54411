import { MenuTiles } from '../components/MenuTiles';
import { HomeHeader } from '../components/home/HomeHeader';
import { SetupPrompts } from '../components/home/SetupPrompts';
import { HOME_SECTIONS } from '../components/home/sections';
import { Screen } from '../components/kit';
import { useUser } from '../hooks/data';
import { menuFor } from '../navigation/menu';

function greetingAt(hour) {
  if (hour < 12) return 'Good morning';
  return hour < 18 ? 'Good afternoon' : 'Good evening';
}

const hasNoTile = (route) => ['Home', 'Settings'].includes(route.name);

export default function HomeScreen() {
  const user = useUser();
  const greeting = greetingAt(new Date().getHours());
  return (
    <Screen subtitle={`${greeting}, ${user.name}`} header={<HomeHeader greeting={greeting} user={user} />}>
      <SetupPrompts />
      {HOME_SECTIONS.map((HomeSection, index) => (
        <HomeSection key={index} />
      ))}
      <MenuTiles title="Go to" groups={menuFor(user.role, { except: hasNoTile })} />
    </Screen>
  );
}
