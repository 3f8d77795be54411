import { useEffect, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { carFilter } from '@domain/rail/carFilter.js';
import { flagsOn, tracksOf } from '@domain/rail/layout.js';
import { carsOffSpot } from '@domain/rail/queue.js';
import { BoardFilters } from '../components/board/BoardFilters';
import { CarQueue } from '../components/board/CarQueue';
import { CarSheet } from '../components/board/CarSheet';
import { useEscape } from '../components/board/DragCar';
import { HeldBar } from '../components/board/HeldBar';
import { SpotSheet } from '../components/board/SpotSheet';
import { TrackList } from '../components/board/TrackList';
import { Icon, Row, Screen, Segmented, Stack, Text, useIsWide } from '../components/kit';
import { colors, space, tones } from '../constants/theme';
import { resetBoard, select, useBoard } from '../context/boardStore';
import { useCan, useNow, useRecords, useSyncState, useYard } from '../hooks/data';
import { formatAgo } from '../utils/format';

const NO_TRACKS = {
  icon: 'git-commit-outline',
  title: 'No tracks yet',
  message: 'The board appears once this yard has a track.',
};

function FlagSummary({ yardId }) {
  const flagged = useRecords(
    (records) => tracksOf(records, yardId).filter((track) => flagsOn(records, track.id).length),
    [yardId],
  );
  if (!flagged.length) return null;
  return (
    <Row role="alert" style={styles.flags}>
      <Icon name="flag" color={colors.onBrand} />
      <Text variant="strong" color={colors.onBrand} style={styles.fill}>
        {`Blue flag on ${flagged.map((track) => track.name).join(', ')}`}
      </Text>
    </Row>
  );
}

function Sheets({ queue, now, navigation }) {
  const sheet = useBoard((state) => state.sheet);
  function openDetails(car) {
    resetBoard();
    navigation.navigate('Railcar', { id: car.id });
  }
  if (sheet?.car) return <CarSheet seen={sheet.car} now={now} onOpenCar={openDetails} />;
  return sheet?.spot ? <SpotSheet spot={sheet.spot} queue={queue} now={now} /> : null;
}

function Board({ yardId, now, navigation }) {
  const wide = useIsWide();
  const [filters, setFilters] = useState({});
  const [side, setSide] = useState('tracks');
  const matches = useMemo(() => (Object.values(filters).some(Boolean) ? carFilter(filters) : null), [filters]);
  const queue = useRecords((records) => carsOffSpot(records, yardId, now), [yardId, now]);
  // A filter hides empty spots, which are wanted while a car is being placed.
  const placing = useBoard((state) => state.held.length > 0 && !state.selecting);
  useEffect(() => resetBoard, []);
  useEscape(resetBoard);

  const count = (cars) => (matches ? cars.filter(matches) : cars).length;
  const sides = [
    { value: 'tracks', label: 'On tracks' },
    { value: 'queue', label: `Waiting ${count(queue.waiting)} · Expected ${count(queue.expected)}` },
  ];
  return (
    <>
      <FlagSummary yardId={yardId} />
      <Stack gap="sm" style={styles.controls}>
        <BoardFilters filters={filters} onChange={setFilters} />
        {wide ? null : <Segmented label="Show" options={sides} value={side} onChange={setSide} />}
      </Stack>
      <View style={styles.lists}>
        {wide || side === 'tracks' ? (
          <TrackList yardId={yardId} matches={placing ? null : matches} wide={wide} now={now} />
        ) : null}
        {wide || side === 'queue' ? <CarQueue queue={queue} matches={matches} wide={wide} now={now} /> : null}
      </View>
      <HeldBar />
      <Sheets queue={queue} now={now} navigation={navigation} />
    </>
  );
}

export default function TracksScreen({ navigation }) {
  const yard = useYard();
  const now = useNow();
  const { online, syncedAt } = useSyncState();
  const hasTracks = useRecords((records) => Boolean(yard) && tracksOf(records, yard.id).length > 0, [yard]);
  const mayWork = useCan('cars.work');
  const maySetUp = useCan('setup.manage');
  const setUp = { label: 'Add a track', onPress: () => navigation.navigate('NewTrack') };
  const age = `${online ? 'Updated' : 'Offline, last updated'} ${formatAgo(syncedAt, now)}`;
  return (
    <Screen
      scroll={false}
      subtitle={age}
      empty={!hasTracks && { ...NO_TRACKS, action: maySetUp ? setUp : undefined }}
      actions={[
        hasTracks && mayWork && { label: 'Add car', icon: 'add', onPress: () => navigation.navigate('RailcarForm') },
        hasTracks && mayWork && { label: 'Select cars', icon: 'checkbox-outline', onPress: () => select([]) },
      ]}
    >
      {hasTracks ? <Board key={yard.id} yardId={yard.id} now={now} navigation={navigation} /> : null}
    </Screen>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  flags: { paddingHorizontal: space.lg, paddingVertical: space.sm, backgroundColor: tones.blue.solid },
  controls: { paddingHorizontal: space.lg, paddingTop: space.md, paddingBottom: space.xs },
  lists: { flex: 1, flexDirection: 'row', gap: space.lg, paddingHorizontal: space.lg },
});
