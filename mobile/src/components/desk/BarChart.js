import { useState } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { colors, space, tones } from '../../constants/theme';
import { Card, Row, Text } from '../kit';

const HEIGHT = 150;

/**
 * Bars over time. `series` is `[{label, tone, value(point)}]`. Pointing at or touching a period shows its figures
 * in the caption, which otherwise shows `summary`.
 */
export function BarChart({ title, summary, points, series, labelOf, format = String, max }) {
  const [shown, setShown] = useState(null);
  const top = max || Math.max(1, ...points.flatMap((point) => series.map(({ value }) => Number(value(point)))));
  const inWords = (point) =>
    `${labelOf(point)}: ${series.map(({ label, value }) => `${format(value(point))} ${label}`.trim()).join(', ')}`;

  return (
    <Card title={title}>
      <Row between wrap>
        <Text variant="label">{points.includes(shown) ? inWords(shown) : summary}</Text>
        {series.length > 1 ? (
          <Row>
            {series.map(({ label, tone }) => (
              <Row key={label} gap="xs">
                <View style={[styles.key, { backgroundColor: tones[tone].solid }]} />
                <Text variant="secondary">{label}</Text>
              </Row>
            ))}
          </Row>
        ) : null}
      </Row>
      <View role="img" aria-label={`${title}. ${points.map(inWords).join('. ')}`}>
        <Text variant="secondary">{format(top)}</Text>
        <View style={styles.plot}>
          {points.map((point) => (
            <Pressable
              key={point.date}
              accessible={false}
              tabIndex={-1}
              onHoverIn={() => setShown(point)}
              onHoverOut={() => setShown(null)}
              onPress={() => setShown(point)}
              style={[styles.period, point === shown && styles.shown]}
            >
              {series.map(({ label, tone, value }) => (
                <View
                  key={label}
                  style={[
                    styles.bar,
                    { height: HEIGHT * Math.min(1, Number(value(point)) / top), backgroundColor: tones[tone].solid },
                  ]}
                />
              ))}
            </Pressable>
          ))}
        </View>
        <Row between>
          <Text variant="secondary">{labelOf(points[0])}</Text>
          <Text variant="secondary">{labelOf(points.at(-1))}</Text>
        </Row>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  key: { width: 12, height: 12, borderRadius: 3 },
  plot: {
    flexDirection: 'row',
    marginBottom: space.xs,
    borderTopWidth: 1,
    borderBottomWidth: 1,
    borderTopColor: colors.border,
    borderBottomColor: colors.fieldBorder,
  },
  period: { flex: 1, height: HEIGHT, flexDirection: 'row', alignItems: 'flex-end', paddingHorizontal: 1 },
  shown: { backgroundColor: colors.pressed },
  bar: { flex: 1, borderTopLeftRadius: 3, borderTopRightRadius: 3 },
});
