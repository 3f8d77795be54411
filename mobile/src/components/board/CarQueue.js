import { memo } from 'react';
import { SectionList, StyleSheet, View } from 'react-native';
import { colors, radius, space, touch } from '../../constants/theme';
import { useBoard } from '../../context/boardStore';
import { useCan, useRecords } from '../../hooks/data';
import { IconButton, Text, Touchable } from '../kit';
import { CarWords } from './CarWords';
import { describeCar } from './describe';
import { DragCar } from './DragCar';
import { openCar, pressWaitingCar } from './gestures';

export const QUEUE_WIDTH = 290;

const QueueCard = memo(function QueueCard({ draggable, ...car }) {
  return (
    <View style={[styles.card, car.order && styles.held]}>
      <View style={styles.fill}>
        <DragCar carId={draggable && car.carId}>
          <Touchable onPress={() => pressWaitingCar(car.carId)} style={styles.words}>
            <CarWords {...car} />
          </Touchable>
        </DragCar>
      </View>
      <IconButton icon="ellipsis-vertical" label={`More for ${car.carNumber}`} onPress={() => openCar(car.carId)} />
    </View>
  );
});

function QueuedCar({ car, now, draggable }) {
  const words = useRecords((records) => describeCar(records, car, now), [car, now]);
  const order = useBoard((state) => state.held.findIndex((one) => one.id === car.id) + 1 || undefined);
  return <QueueCard {...words} order={order} draggable={draggable} />;
}

/** The cars on no spot, as `carsOffSpot` gives them. */
export function CarQueue({ queue, matches, wide, now }) {
  const mayWork = useCan('cars.work');
  const section = (title, cars) => ({ key: title, title, data: matches ? cars.filter(matches) : cars });
  const sections = [
    section('Waiting', queue.waiting),
    section('Expected', queue.expected),
    queue.released.length > 0 && section('Released, on no spot', queue.released),
  ];
  return (
    <SectionList
      sections={sections.filter(Boolean)}
      style={wide ? styles.beside : styles.fill}
      contentContainerStyle={styles.content}
      stickySectionHeadersEnabled={false}
      windowSize={5}
      keyboardShouldPersistTaps="handled"
      renderItem={({ item }) => <QueuedCar car={item} now={now} draggable={wide && mayWork} />}
      renderSectionHeader={({ section: { title, data } }) => (
        <Text variant="heading" role="heading" aria-level={2} style={styles.heading}>
          {`${title} · ${data.length || 'none'}`}
        </Text>
      )}
    />
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  beside: { flexGrow: 0, flexShrink: 0, width: QUEUE_WIDTH },
  content: { paddingBottom: space.xl },
  heading: { marginTop: space.md, marginBottom: space.sm },
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    overflow: 'hidden',
    marginBottom: space.sm,
    borderRadius: radius.md,
    borderWidth: 2,
    borderColor: colors.surface,
    backgroundColor: colors.surface,
  },
  held: { borderColor: colors.brand, backgroundColor: colors.brandTint },
  words: { justifyContent: 'center', minHeight: touch.spot, paddingVertical: space.sm, paddingLeft: space.md },
});
