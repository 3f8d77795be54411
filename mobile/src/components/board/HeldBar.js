import { ScrollView, StyleSheet, View } from 'react-native';
import { spotIdOf, spotName } from '@domain/rail/layout.js';
import { suggestSpots } from '@domain/rail/suggestions.js';
import { carCan } from '@domain/rail/vocabulary.js';
import { colors, radius, space, touch } from '../../constants/theme';
import { closeSheet, hold, openSheet, resetBoard, timeOfWrite, useBoard } from '../../context/boardStore';
import { useRecords } from '../../hooks/data';
import { formatDayTime } from '../../utils/format';
import { Button, IconButton, Row, Sheet, Text, Touchable } from '../kit';
import { arrive, depart, nameOfCars, release, takeOff } from './commands';
import { EarlierTime } from './EarlierTime';
import { pressSpot } from './gestures';

function Suggestions({ car, at }) {
  const suggestions = useRecords(
    (records) =>
      suggestSpots(records, car, timeOfWrite(at)).map((one) => ({ ...one, name: spotName(records, one.spot.id) })),
    [car, at],
  );
  if (!suggestions.length) return <Text variant="secondary">No empty spot suits this car.</Text>;
  return suggestions.map(({ spot, name, reason }) => (
    <Touchable
      key={spot.id}
      aria-label={`Suggested: ${name}. ${reason}`}
      onPress={() => pressSpot(spot.id)}
      style={styles.suggestion}
    >
      <Text variant="strong" color={colors.brand}>
        {name}
      </Text>
      <Text variant="secondary">{reason}</Text>
    </Touchable>
  ));
}

function Verbs({ cars, selecting }) {
  const all = (verb) => cars.every((car) => carCan(car, verb));
  const verbs = [
    selecting && { title: 'Move', run: hold },
    all('arrive') && { title: 'Mark arrived', run: arrive },
    all('release') && { title: 'Release', run: release },
    all('depart') && { title: 'Depart', run: depart },
    cars.every(spotIdOf) && { title: 'Take off', run: takeOff },
  ];
  return verbs
    .filter(Boolean)
    .map(({ title, run }) => <Button key={title} small variant="secondary" title={title} onPress={() => run(cars)} />);
}

/** The cars in hand, and what can be done with them. */
export function HeldBar() {
  const { held, selecting, at, sheet } = useBoard();
  if (!held.length && !selecting) return null;
  const single = !selecting && held.length === 1;
  const placingHint = single ? 'Choose a spot' : "Choose the first car's spot";
  const hint = selecting ? 'Choose cars on the board' : placingHint;
  return (
    <View style={styles.bar}>
      <Row>
        <View style={styles.fill} aria-live="polite">
          <Text variant="strong">{selecting ? `${held.length} selected` : `Placing ${nameOfCars(held)}`}</Text>
          <Text variant="secondary">{at ? `${hint} · dated ${formatDayTime(at)}` : hint}</Text>
        </View>
        <IconButton icon="time-outline" label="Set the time" onPress={() => openSheet({ time: true })} />
        <Button small variant="secondary" title="Cancel" onPress={resetBoard} />
      </Row>
      {held.length ? (
        <ScrollView horizontal contentContainerStyle={styles.choices} keyboardShouldPersistTaps="handled">
          {single ? <Suggestions car={held[0]} at={at} /> : <Verbs cars={held} selecting={selecting} />}
        </ScrollView>
      ) : null}
      <Sheet
        visible={Boolean(sheet?.time)}
        title="Time"
        onClose={closeSheet}
        footer={<Button title="Done" onPress={closeSheet} />}
      >
        <EarlierTime />
      </Sheet>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    borderTopWidth: 2,
    borderTopColor: colors.brand,
    backgroundColor: colors.surface,
  },
  fill: { flex: 1 },
  choices: { gap: space.sm },
  suggestion: {
    justifyContent: 'center',
    maxWidth: 280,
    minHeight: touch.main,
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
    borderRadius: radius.md,
    borderWidth: 1,
    borderColor: colors.brand,
    backgroundColor: colors.brandTint,
  },
});
