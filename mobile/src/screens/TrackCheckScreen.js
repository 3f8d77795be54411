import { useState } from 'react';
import { checkTrack } from '@domain/actions/checks.js';
import { CAR_NUMBER_HINT, parseCarNumber } from '@domain/carNumber.js';
import { carOn, spotsOf, tracksOf } from '@domain/rail/layout.js';
import {
  ActionRow,
  Button,
  Card,
  choose,
  confirm,
  InfoRow,
  ProgressBar,
  Row,
  Screen,
  Stack,
  Text,
  TextField,
  toast,
} from '../components/kit';
import { perform, serverNow, useRecords, useYard } from '../hooks/data';
import { useTrackWalk } from '../hooks/useTrackWalk';
import { formatAgo } from '../utils/format';

function ChooseTrack({ onStart }) {
  const yard = useYard();
  const { tracks, lost } = useRecords(
    (records) => ({
      tracks: tracksOf(records, yard.id).map((track) => ({
        ...track,
        checker: records.get('users', track.lastCheckedBy),
      })),
      lost: records.by('railcars', 'yardId', yard.id).filter((car) => car.locationUnknown),
    }),
    [yard.id],
  );

  async function start(track) {
    const choices = [
      { value: 'low', label: 'Spot 1' },
      { value: 'high', label: `Spot ${track.spotCount}` },
    ];
    const end = await choose({ title: `Where on ${track.name} do you start?`, choices });
    if (end) onStart({ trackId: track.id, fromHigh: end === 'high', found: {} });
  }

  return (
    <Screen width="form" empty={!tracks.length && { icon: 'walk-outline', title: 'This yard has no tracks yet' }}>
      {tracks.map((track) => (
        <ActionRow
          key={track.id}
          icon="walk-outline"
          title={track.name}
          subtitle={
            track.checker ? `Checked ${formatAgo(track.lastCheckedAt)} by ${track.checker.name}` : 'Never checked'
          }
          onPress={() => start(track)}
        />
      ))}
      {lost.length > 0 && (
        <Card title="Not found in a check">
          {lost.map((car) => (
            <InfoRow key={car.id} icon="help-circle-outline" text={car.carNumber} tone="amber" />
          ))}
        </Card>
      )}
    </Screen>
  );
}

function AskSpot({ spot, onAnswer, children }) {
  const [typed, setTyped] = useState(null);
  const [error, setError] = useState();
  const record = () => (parseCarNumber(typed) ? onAnswer(parseCarNumber(typed)) : setError(CAR_NUMBER_HINT));
  const answers = (
    <Stack style={{ flex: 1 }}>
      {spot.shown && <Button title="Same" icon="checkmark" onPress={() => onAnswer(spot.shown)} />}
      <Button title="Empty" variant={spot.shown ? 'secondary' : 'primary'} onPress={() => onAnswer(null)} />
      <Button title="Other car" variant="secondary" onPress={() => setTyped('')} />
    </Stack>
  );
  const typing = (
    <>
      <Button title="Record this car" onPress={record} />
      <Button title="Back" variant="secondary" onPress={() => setTyped(null)} />
    </>
  );
  return (
    <Screen width="form" footer={typed === null ? answers : typing}>
      {children}
      <Card>
        <Text
          variant="label"
          align="center"
        >{`Spot ${spot.position}${spot.label ? ` (${spot.label})` : ''}: the board shows`}</Text>
        <Text variant="display" align="center">
          {spot.shown ?? 'No car'}
        </Text>
        {typed !== null && (
          <TextField
            label="Car number"
            value={typed}
            onChange={setTyped}
            error={error}
            onSubmitEditing={record}
            autoCapitalize="characters"
            autoCorrect={false}
            autoFocus
          />
        )}
      </Card>
    </Screen>
  );
}

function Walk({ walk, saveWalk }) {
  const { track, spots } = useRecords(
    (records) => {
      const row = records.get('tracks', walk.trackId);
      const withCar = (spot) => ({ ...spot, shown: carOn(records, spot.id)?.carNumber ?? null });
      return { track: row, spots: spotsOf(records, row).map(withCar) };
    },
    [walk.trackId],
  );
  const route = walk.fromHigh ? [...spots].reverse() : spots;
  const walked = route.filter((spot) => spot.id in walk.found);
  const next = route.find((spot) => !(spot.id in walk.found));
  const forget = (spot) =>
    saveWalk({ ...walk, found: Object.fromEntries(Object.entries(walk.found).filter(([id]) => id !== spot.id)) });

  async function discard() {
    if (await confirm({ title: 'Discard this check?', confirmLabel: 'Discard', danger: true })) saveWalk(null);
  }

  async function apply() {
    const entries = spots.map((spot) => ({
      spotId: spot.id,
      shownCarNumber: spot.shown,
      carNumber: walk.found[spot.id],
    }));
    // Dated by the walk, so that it cannot undo a move made after it.
    await perform(checkTrack, { id: track.id, spots: entries, at: walk.lastSeenAt });
    saveWalk(null);
    toast.success(`${track.name} checked`);
  }

  const progress = (
    <Card title={track.name}>
      <ProgressBar
        value={walked.length}
        max={spots.length}
        label={`${walked.length} of ${spots.length} spots`}
        showLabel
      />
      <Row wrap>
        {walked.length > 0 && (
          <Button title="Previous spot" variant="secondary" small onPress={() => forget(walked.at(-1))} />
        )}
        <Button title="Discard" variant="dangerOutline" small onPress={discard} />
      </Row>
    </Card>
  );
  if (next) {
    const answer = (number) =>
      saveWalk({ ...walk, lastSeenAt: serverNow(), found: { ...walk.found, [next.id]: number } });
    return (
      <AskSpot key={next.id} spot={next} onAnswer={answer}>
        {progress}
      </AskSpot>
    );
  }
  const differences = spots.filter((spot) => spot.shown !== walk.found[spot.id]);
  return (
    <Screen width="form" footer={<Button title="Apply the check" icon="checkmark" onPress={apply} />}>
      {progress}
      <Text variant="heading">{differences.length ? 'What differs from the board' : 'The board is right'}</Text>
      {differences.map((spot) => (
        <ActionRow
          key={spot.id}
          icon="create-outline"
          title={`Spot ${spot.position}: ${walk.found[spot.id] ?? 'empty'}`}
          subtitle={`The board shows ${spot.shown ?? 'no car'}`}
          onPress={() => forget(spot)}
        />
      ))}
    </Screen>
  );
}

export default function TrackCheckScreen() {
  const [walk, saveWalk] = useTrackWalk();
  if (walk === undefined) return <Screen loading />;
  return walk ? <Walk walk={walk} saveWalk={saveWalk} /> : <ChooseTrack onStart={saveWalk} />;
}
