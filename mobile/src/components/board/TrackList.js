import { memo, useState } from 'react';
import { FlatList, StyleSheet, View, useWindowDimensions } from 'react-native';
import { carOn, flagsOn, spotsOf, tracksOf } from '@domain/rail/layout.js';
import { colors, layout, radius, space, tones } from '../../constants/theme';
import { timeOfWrite, useBoard } from '../../context/boardStore';
import { useCan, useRecords } from '../../hooks/data';
import { EmptyState } from '../kit';
import { QUEUE_WIDTH } from './CarQueue';
import { describeCar, describeFit, toneOfCar } from './describe';
import { SpotCell } from './SpotCell';
import { TrackHeader } from './TrackHeader';

const CELL_WIDTH = 150;

const endOf = (track, end) => ([end, 'both'].includes(track.openEnd) ? 'open' : 'bumper');

const SpotRow = memo(function SpotRow({ track, spotIds, columns, last, wide, now }) {
  const held = useBoard((state) => state.held);
  const placing = useBoard((state) => state.held.length > 0 && !state.selecting);
  const at = useBoard((state) => state.at);
  const mayWork = useCan('cars.work');
  const cells = useRecords((records) =>
    spotIds.split(' ').map((spotId) => {
      const spot = records.get('spots', spotId);
      const car = carOn(records, spotId);
      const order = held.findIndex((one) => one.id === car?.id) + 1 || undefined;
      return {
        spotId,
        order,
        position: spot.position,
        label: spot.label,
        outOfService: spot.outOfService,
        planned: records.get('railcars', records.by('tasks', 'spotId', spot.id)[0]?.linkId)?.carNumber,
        flagged: flagsOn(records, track.id).length > 0,
        lowEnd: spot.position === 1 && endOf(track, 'low'),
        highEnd: spot.position === track.spotCount && endOf(track, 'high'),
        ...(car && { ...describeCar(records, car, now), tone: toneOfCar(records, car, now) }),
        ...(placing && !order && describeFit(records, held, spot, timeOfWrite(at))),
      };
    }),
  );
  return (
    <View style={[styles.row, wide && styles.wideRow, cells[0].flagged && styles.flagged, last && styles.last]}>
      {cells.map((cell) => (
        <View key={cell.spotId} style={{ width: `${100 / columns}%` }}>
          <SpotCell {...cell} trackName={track.name} wide={wide} mayWork={mayWork} />
        </View>
      ))}
    </View>
  );
});

/** A header for each track, then its spots `columns` to a row. With `matches`, only the spots of matching cars. */
function rowsOf(records, yardId, columns, matches) {
  const shown = (spot) => {
    const car = carOn(records, spot.id);
    return car && matches(car);
  };
  return tracksOf(records, yardId).flatMap((track) => {
    const spots = matches ? spotsOf(records, track).filter(shown) : spotsOf(records, track);
    const rows = spots.length ? [{ key: track.id, track }] : [];
    for (let start = 0; start < spots.length; start += columns) {
      // Joined, so that a row whose spots are the same is not drawn again.
      const ids = spots.slice(start, start + columns).map((spot) => spot.id);
      rows.push({ key: ids[0], track, spotIds: ids.join(' '), last: start + columns >= spots.length });
    }
    return rows;
  });
}

export function TrackList({ yardId, matches, wide, now }) {
  const window = useWindowDimensions();
  const [width, setWidth] = useState(window.width - layout.sidebar - QUEUE_WIDTH - 3 * space.lg);
  const columns = wide ? Math.max(1, Math.floor((width - 2 * space.md) / CELL_WIDTH)) : 1;
  const rows = useRecords((records) => rowsOf(records, yardId, columns, matches), [yardId, columns, matches]);
  return (
    <FlatList
      data={rows}
      style={styles.list}
      contentContainerStyle={styles.content}
      onLayout={(event) => event.nativeEvent.layout.width && setWidth(event.nativeEvent.layout.width)}
      initialNumToRender={wide ? 6 : 10}
      windowSize={5}
      keyboardShouldPersistTaps="handled"
      ListEmptyComponent={<EmptyState icon="search" title="No car on a spot matches" message="Change the search." />}
      renderItem={({ item: { track, spotIds, last } }) =>
        spotIds ? (
          <SpotRow track={track} spotIds={spotIds} last={last} columns={columns} wide={wide} now={now} />
        ) : (
          <TrackHeader track={track} wide={wide} now={now} />
        )
      }
    />
  );
}

const styles = StyleSheet.create({
  list: { flex: 1 },
  content: { paddingBottom: space.xl },
  row: { flexDirection: 'row', backgroundColor: colors.surface },
  flagged: { backgroundColor: tones.blue.tint },
  wideRow: { paddingHorizontal: space.md },
  last: { overflow: 'hidden', borderBottomLeftRadius: radius.lg, borderBottomRightRadius: radius.lg },
});
