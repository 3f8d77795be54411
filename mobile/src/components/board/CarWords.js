import { StyleSheet, View } from 'react-native';
import { space } from '../../constants/theme';
import { PendingBadge, Pill, Row, Text } from '../kit';

/** What `describeCar` gives, as text and pills. `stacked` suits a narrow cell; `order` is its place in a cut. */
export function CarWords({ stacked, order, carNumber, customer, cargo, ...car }) {
  const pills = [
    order && { label: `Picked ${order}`, tone: 'green', icon: 'checkmark-circle' },
    car.released && { label: 'Released', tone: 'blue' },
    car.clock && { label: car.clock, tone: car.clockTone },
    car.hazmat && { label: car.hazmat, tone: 'red' },
    car.holdLabel && { label: car.holdLabel, tone: 'amber' },
    car.lost && { label: 'Location unknown', tone: 'amber' },
  ].filter(Boolean);
  const lines = stacked ? [customer, cargo] : [[customer, cargo].filter(Boolean).join(' · ')];
  return (
    <View>
      <Text variant="code">{carNumber}</Text>
      {lines.filter(Boolean).map((line, index) => (
        <Text key={index} variant="secondary" numberOfLines={2}>
          {line}
        </Text>
      ))}
      <Row wrap gap="xs">
        {pills.map((pill) => (
          <Pill key={pill.label} {...pill} style={styles.pill} />
        ))}
        <PendingBadge pending={car.pending} />
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({ pill: { marginTop: 2, paddingHorizontal: space.sm - 2, paddingVertical: 2 } });
