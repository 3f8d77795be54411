import { orderTracks, updateTrack } from '@domain/actions/tracks.js';
import { tracksOf } from '@domain/rail/layout.js';
import { OPEN_ENDS } from '@domain/rail/vocabulary.js';
import {
  ActionRow,
  Button,
  Card,
  EmptyState,
  IconButton,
  PendingBadge,
  Row,
  Screen,
  Section,
  toast,
} from '../components/kit';
import { serviceSummary, trackSize } from '../components/setup/summaries';
import { perform, usePending, useRecords, useYard } from '../hooks/data';

function TrackRow({ track, onOpen, onUp, onDown }) {
  const pending = usePending(track.id);
  return (
    <Row gap="xs">
      <Card flush style={{ flex: 1 }}>
        <ActionRow
          plain
          title={track.name}
          subtitle={`${trackSize(track)} · ${OPEN_ENDS[track.openEnd].label}`}
          right={<PendingBadge pending={pending} />}
          onPress={onOpen}
        />
      </Card>
      <IconButton variant="secondary" icon="arrow-up" label={`Move ${track.name} up`} disabled={!onUp} onPress={onUp} />
      <IconButton
        variant="secondary"
        icon="arrow-down"
        label={`Move ${track.name} down`}
        disabled={!onDown}
        onPress={onDown}
      />
    </Row>
  );
}

export default function TrackSetupScreen({ navigation }) {
  const yard = useYard();
  const tracks = useRecords((records) => tracksOf(records, yard.id), [yard.id]);
  const retired = useRecords(
    (records) => records.by('tracks', 'yardId', yard.id).filter((track) => track.retired),
    [yard.id],
  );
  const add = { label: 'Add track', onPress: () => navigation.navigate('NewTrack') };

  function swap(index, other) {
    const trackIds = tracks.map((track) => track.id);
    [trackIds[index], trackIds[other]] = [trackIds[other], trackIds[index]];
    return perform(orderTracks, { trackIds });
  }

  async function restore(track) {
    await perform(updateTrack, { id: track.id, retired: false });
    toast.success(`${track.name} is back in use`);
  }

  return (
    <Screen width="form" subtitle={yard.name} fab={tracks.length > 0 && add}>
      {tracks.length === 0 ? (
        <EmptyState
          icon="git-branch-outline"
          title="No tracks yet"
          message="A track is a row of spots, each holding one car."
          action={add}
        />
      ) : (
        <Section title="In board order">
          {tracks.map((track, index) => (
            <TrackRow
              key={track.id}
              track={track}
              onOpen={() => navigation.navigate('TrackSpots', { id: track.id })}
              onUp={index > 0 ? () => swap(index, index - 1) : undefined}
              onDown={index < tracks.length - 1 ? () => swap(index, index + 1) : undefined}
            />
          ))}
        </Section>
      )}
      <ActionRow
        icon="calendar"
        tone="sky"
        title="Railroad service"
        subtitle={serviceSummary(yard)}
        onPress={() => navigation.navigate('YardForm', { id: yard.id })}
      />
      {retired.length > 0 && (
        <Section title="Retired">
          {retired.map((track) => (
            <ActionRow
              key={track.id}
              title={track.name}
              subtitle={trackSize(track)}
              right={
                <Button
                  small
                  variant="secondary"
                  title="Bring back"
                  aria-label={`Bring back ${track.name}`}
                  onPress={() => restore(track)}
                />
              }
            />
          ))}
        </Section>
      )}
    </Screen>
  );
}
