import { tracksOf } from '@domain/rail/layout.js';
import { ListCard, Screen } from '../components/kit';
import { serviceSummary } from '../components/setup/summaries';
import { usePending, useRecords, useYard, useYards } from '../hooks/data';
import { plural } from '../utils/format';

function YardCard({ yard, current, onPress }) {
  const tracks = useRecords((records) => tracksOf(records, yard.id), [yard.id]);
  const pending = usePending(yard.id);
  const spots = tracks.reduce((total, track) => total + track.spotCount, 0);
  return (
    <ListCard
      title={yard.name}
      pending={pending}
      pills={[current && { label: 'Working here', tone: 'green' }]}
      rows={[
        { icon: 'git-branch-outline', text: `${plural(tracks.length, 'track')}, ${plural(spots, 'spot')}` },
        { icon: 'calendar-outline', text: serviceSummary(yard) },
        { icon: 'mail-outline', text: yard.railroadEmail },
        yard.lat != null && yard.lng != null && { icon: 'location-outline', text: `${yard.lat}, ${yard.lng}` },
      ]}
      onPress={onPress}
    />
  );
}

export default function YardsScreen({ navigation }) {
  const current = useYard();
  const yards = useYards();
  return (
    <Screen width="form" fab={{ label: 'Add yard', onPress: () => navigation.navigate('YardForm') }}>
      {yards.map((yard) => (
        <YardCard
          key={yard.id}
          yard={yard}
          current={yard.id === current.id}
          onPress={() => navigation.navigate('YardForm', { id: yard.id })}
        />
      ))}
    </Screen>
  );
}
