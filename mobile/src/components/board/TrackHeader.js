import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { carOn, carsOnTrack, feetUsed, flagsOn, spotsOf } from '@domain/rail/layout.js';
import { OPEN_ENDS } from '@domain/rail/vocabulary.js';
import { colors, radius, space, tones } from '../../constants/theme';
import { useCan, usePending, useRecords, useUser } from '../../hooks/data';
import { formatAgo, formatDayTime, formatNumber } from '../../utils/format';
import { Button, Icon, Row, Text } from '../kit';
import { raiseFlag, takeDownFlagOf, takeDownOwnFlag } from './commands';
import { toneOfCar } from './describe';

function BlueFlag({ flag, track }) {
  const owner = useRecords((records) => records.get('users', flag.userId).name, [flag]);
  const mine = useUser().id === flag.userId;
  const mayRemoveAny = useCan('flags.removeAny');
  const unsent = usePending(flag.id);
  const takeDown = () => (mine ? takeDownOwnFlag(flag, track) : takeDownFlagOf(owner, flag, track));
  return (
    <Row style={styles.flag}>
      <Icon name="flag" size={28} color={colors.onBrand} />
      <View style={styles.fill}>
        <Text variant="heading" color={colors.onBrand}>
          Blue flag: move no cars
        </Text>
        <Text color={colors.onBrand}>
          {[owner, `since ${formatDayTime(flag.raisedAt)}`, flag.note].filter(Boolean).join(' · ')}
        </Text>
        {unsent ? (
          <Text variant="strong" color={tones.amber.tint}>
            Not sent yet. Other devices do not show this flag.
          </Text>
        ) : null}
      </View>
      {mine || mayRemoveAny ? <Button small variant="secondary" title="Take down" onPress={takeDown} /> : null}
    </Row>
  );
}

function Overview({ track, now }) {
  const fills = useRecords(
    (records) =>
      spotsOf(records, track).map((spot) => {
        const car = carOn(records, spot.id);
        if (car) return tones[toneOfCar(records, car, now)].solid;
        return spot.outOfService ? colors.transparent : colors.borderStrong;
      }),
    [track, now],
  );
  return (
    <View aria-hidden style={[styles.strip, { gap: fills.length > 40 ? 0 : 2 }]}>
      {track.openEnd === 'high' ? <View style={styles.bumper} /> : null}
      {fills.map((backgroundColor, index) => (
        <View key={index} style={[styles.segment, { backgroundColor }]} />
      ))}
      {track.openEnd === 'low' ? <View style={styles.bumper} /> : null}
    </View>
  );
}

export const TrackHeader = memo(function TrackHeader({ track, wide, now }) {
  const { cars, flags } = useRecords(
    (records) => ({ cars: carsOnTrack(records, track.id), flags: flagsOn(records, track.id) }),
    [track],
  );
  const checker = useRecords((records) => records.get('users', track.lastCheckedBy), [track]);
  const userId = useUser().id;
  const mayRaise = useCan('flags.raise') && !flags.some((flag) => flag.userId === userId);
  const feet = feetUsed(cars);
  const overLength = track.lengthFeet && feet > track.lengthFeet;
  const length = track.lengthFeet ? ` of ${formatNumber(track.lengthFeet)}` : '';
  const facts = [
    `${cars.length} of ${track.spotCount} spots`,
    `${formatNumber(feet)}${length} ft${overLength ? ', over length' : ''}`,
    OPEN_ENDS[track.openEnd].label,
    ...(checker ? [`Checked ${formatAgo(track.lastCheckedAt, now)} by ${checker.name}`] : []),
  ];
  return (
    <View style={styles.header}>
      <Row style={styles.title}>
        <View style={styles.fill}>
          <Text variant="heading" role="heading" aria-level={2}>
            {track.name}
          </Text>
          <Text variant="secondary" tone={overLength ? 'red' : undefined}>
            {facts.join(' · ')}
          </Text>
        </View>
        {mayRaise ? (
          <Button
            small
            variant="secondary"
            icon="flag-outline"
            title="Raise flag"
            aria-label={`Raise flag on ${track.name}`}
            onPress={() => raiseFlag(track)}
          />
        ) : null}
      </Row>
      {wide ? null : <Overview track={track} now={now} />}
      {flags.map((flag) => (
        <BlueFlag key={flag.id} flag={flag} track={track} />
      ))}
    </View>
  );
});

const styles = StyleSheet.create({
  header: {
    marginTop: space.md,
    borderTopLeftRadius: radius.lg,
    borderTopRightRadius: radius.lg,
    backgroundColor: colors.surface,
  },
  title: { padding: space.md },
  fill: { flex: 1 },
  flag: { padding: space.md, backgroundColor: tones.blue.solid },
  strip: { flexDirection: 'row', alignItems: 'center', marginHorizontal: space.md, marginBottom: space.md },
  segment: { flex: 1, height: 12, borderRadius: 2 },
  bumper: { width: 5, height: 20, backgroundColor: colors.text },
});
