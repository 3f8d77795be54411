import { useNavigation } from '@react-navigation/native';
import { useMenuBadge } from '../navigation/menu';
import { Grid, Section, Tile } from './kit';

function MenuTile({ route, tone }) {
  const navigation = useNavigation();
  const badge = useMenuBadge(route);
  const open = () => navigation.navigate(route.name);
  return <Tile title={route.title} icon={route.menu.icon} tone={tone} badge={badge} onPress={open} />;
}

export function MenuTiles({ title, groups }) {
  const tiles = groups.flatMap(({ routes, tone }) =>
    routes.map((route) => <MenuTile key={route.name} route={route} tone={tone} />),
  );
  if (tiles.length === 0) return null;
  return (
    <Section title={title}>
      <Grid>{tiles}</Grid>
    </Section>
  );
}
