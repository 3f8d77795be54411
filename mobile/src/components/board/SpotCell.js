import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, space, tones, touch } from '../../constants/theme';
import { Icon, Pill, Text, Touchable } from '../kit';
import { CarSilhouette } from './CarSilhouette';
import { CarWords } from './CarWords';
import { DragCar } from './DragCar';
import { pressSpot } from './gestures';

function RailEnd({ kind, icon }) {
  if (!kind) return null;
  return kind === 'open' ? <Icon name={icon} size={18} /> : <View style={styles.bumper} />;
}

/** One spot: a stretch of rail at a desk, a row on a phone. `lowEnd` and `highEnd` are "open" or "bumper". */
export const SpotCell = memo(function SpotCell(props) {
  const { spotId, trackName, position, label, outOfService, flagged, wide, mayWork, fit, fitTone, ...car } = props;
  const vacancy = outOfService ? 'Out of service' : 'Empty';
  const name = [`${trackName}, spot ${position}: ${car.carNumber ?? vacancy}`, label, fit, car.clock, car.hazmat];
  const marks = [
    car.planned && `planned for ${car.planned}`,
    car.holdLabel,
    car.released && 'Released',
    flagged && 'under a blue flag',
  ];
  const silhouette = car.carId ? <CarSilhouette carType={car.carType} tone={car.tone} width={wide ? 110 : 54} /> : null;
  const words = (
    <View style={styles.words}>
      {car.carId ? <CarWords stacked={wide} {...car} /> : <Text variant="secondary">{vacancy}</Text>}
      {car.planned ? <Pill label={`Planned: ${car.planned}`} tone="sky" /> : null}
      {outOfService && car.carId ? <Pill label="Out of service" /> : null}
      {fit && fit !== vacancy ? <Pill label={fit} tone={fitTone} /> : null}
    </View>
  );
  return (
    <DragCar carId={wide && mayWork && car.carId} spotId={spotId}>
      <Touchable
        aria-label={[...name, ...marks].filter(Boolean).join(', ')}
        onPress={() => pressSpot(spotId)}
        style={[wide ? styles.cell : styles.row, outOfService && styles.closed, car.order && styles.held]}
      >
        {wide ? (
          <>
            <View style={[styles.rail, flagged && styles.flaggedRail]}>
              <RailEnd kind={car.lowEnd} icon="arrow-back" />
              <View style={styles.onRail}>{silhouette}</View>
              <RailEnd kind={car.highEnd} icon="arrow-forward" />
            </View>
            <View style={styles.underRail}>
              <Text variant="label" numberOfLines={1}>
                {label ? `${position} · ${label}` : position}
              </Text>
              {words}
            </View>
          </>
        ) : (
          <>
            <View style={styles.position}>
              <Text variant="heading">{position}</Text>
              {label ? (
                <Text variant="pill" align="center" numberOfLines={2}>
                  {label}
                </Text>
              ) : null}
            </View>
            {words}
            {silhouette}
          </>
        )}
      </Touchable>
    </DragCar>
  );
});

const styles = StyleSheet.create({
  cell: { flexGrow: 1, minHeight: 112, paddingVertical: space.sm },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    minHeight: touch.spot,
    padding: space.sm,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
  closed: { backgroundColor: colors.page },
  held: { backgroundColor: colors.brandTint, boxShadow: `inset 0 0 0 2px ${colors.brand}` },
  rail: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    height: 38,
    borderBottomWidth: 4,
    borderBottomColor: colors.fieldBorder,
  },
  flaggedRail: { borderBottomColor: tones.blue.solid },
  onRail: { flex: 1, paddingLeft: space.sm },
  bumper: { width: 8, height: 20, backgroundColor: colors.text },
  underRail: { flex: 1, paddingHorizontal: space.sm, paddingTop: space.xs },
  position: { width: 56, alignItems: 'center' },
  words: { flexGrow: 1, flexShrink: 1, gap: space.xs },
});
