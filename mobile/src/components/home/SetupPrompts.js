import { useNavigation } from '@react-navigation/native';
import { tracksOf } from '@domain/rail/layout.js';
import { useCan, useRecords, useYard } from '../../hooks/data';
import { ActionRow, Banner, Columns, Section } from '../kit';

export function SetupPrompts() {
  const navigation = useNavigation();
  const maySetUp = useCan('setup.manage');
  const yardId = useYard().id;
  const noTracks = useRecords((records) => tracksOf(records, yardId).length === 0, [yardId]);
  const noLocations = useRecords((records) => records.by('locations', 'yardId', yardId).length === 0, [yardId]);

  if (!noTracks && !noLocations) return null;
  if (!maySetUp) {
    return (
      noTracks && (
        <Banner tone="sky" icon="information-circle" message="This yard has no tracks yet. An Admin adds them." />
      )
    );
  }
  return (
    <Section title="Set up your yard">
      <Columns>
        {noTracks && (
          <ActionRow
            icon="train"
            title="Add your first track"
            subtitle="Its spots make the board that cars are placed on"
            onPress={() => navigation.navigate('NewTrack')}
          />
        )}
        {noLocations && (
          <ActionRow
            icon="cube"
            tone="amber"
            title="Add a location"
            subtitle="A row, rack or slot where goods are kept"
            onPress={() => navigation.navigate('Locations')}
          />
        )}
      </Columns>
    </Section>
  );
}
