import { ScrollView, StyleSheet, View } from 'react-native';
import { OPEN_ENDS } from '@domain/rail/vocabulary';
import { LINE_KINDS } from '@domain/switching/lines';
import { colors, radius, space, tones } from '../../constants/theme';
import { Card, Row, Stack, Text, useIsWide } from '../kit';

function SpotCell({ spot, car, kind }) {
  if (!car) {
    return (
      <View style={[styles.cell, styles.empty]}>
        <Text variant="secondary">{spot.outOfService ? 'Closed' : ''}</Text>
      </View>
    );
  }
  const { label, tone = 'grey' } = LINE_KINDS[kind] ?? {};
  const { tint, solid, text } = tones[tone];
  return (
    <View style={[styles.cell, { backgroundColor: tint, borderColor: label ? solid : colors.borderStrong }]}>
      {label ? (
        <Text variant="pill" color={colors.onBrand} align="center" style={[styles.tag, { backgroundColor: solid }]}>
          {label}
        </Text>
      ) : null}
      <Text variant="pill" color={text} align="center">
        {car.carNumber.replace(' ', '\n')}
      </Text>
    </View>
  );
}

function TrackPair({ track, kinds }) {
  const wide = useIsWide();
  // A phone has room for four spots, so it shows only those that the engine touches.
  const spots = track.spots.filter(({ before, after }) => wide || kinds.has(before?.id) || kinds.has(after?.id));
  const stage = (title, key) => (
    <Row gap="xs">
      <Text variant="label" style={styles.stage}>
        {title}
      </Text>
      {spots.map((spot) => (
        <SpotCell key={spot.id} spot={spot} car={spot[key]} kind={kinds.get(spot[key]?.id)} />
      ))}
    </Row>
  );
  return (
    <Stack gap="xs">
      <Row wrap>
        <Text variant="strong">{track.name}</Text>
        <Text variant="secondary">{OPEN_ENDS[track.openEnd].label}</Text>
      </Row>
      <ScrollView horizontal tabIndex={0} contentContainerStyle={styles.rows}>
        <Row gap="xs">
          <View style={styles.stage} />
          {spots.map((spot) => (
            <Text key={spot.id} variant="secondary" align="center" style={styles.position}>
              {spot.position}
            </Text>
          ))}
        </Row>
        {stage('Before', 'before')}
        {stage('After', 'after')}
      </ScrollView>
    </Stack>
  );
}

/** The tracks that a plan works, spot by spot, as they stand and as it would leave them. */
export function BeforeAndAfter({ plan }) {
  const kinds = new Map(plan.lines.map((line) => [line.railcarId, line.kind]));
  const worked = plan.tracks.filter((track) => plan.lines.some((line) => line.trackId === track.id));
  if (worked.length === 0) return null;
  return (
    <Card title="The tracks before and after">
      {worked.map((track) => (
        <TrackPair key={track.id} track={track} kinds={kinds} />
      ))}
    </Card>
  );
}

const CELL_WIDTH = 62;

const styles = StyleSheet.create({
  rows: { flexDirection: 'column', gap: space.xs, paddingBottom: space.sm },
  stage: { width: 56 },
  position: { width: CELL_WIDTH },
  cell: {
    width: CELL_WIDTH,
    minHeight: 58,
    alignSelf: 'stretch',
    justifyContent: 'center',
    overflow: 'hidden',
    borderWidth: 1,
    borderRadius: radius.sm,
  },
  empty: { alignItems: 'center', borderStyle: 'dashed', borderColor: colors.borderStrong },
  tag: { marginBottom: 'auto' },
});
