import { isValidElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radius, space, tones } from '../../constants/theme';
import { NO_VALUE } from '../../utils/format';
import { Icon } from './Icon';
import { Row } from './Layout';
import { Text } from './Text';

/** Text for a plain value, a dash for a missing one; an element is left as it is. */
export function Value({ value, ...props }) {
  return isValidElement(value) ? value : <Text {...props}>{value == null || value === '' ? NO_VALUE : value}</Text>;
}

export function InfoRow({ icon, text, tone }) {
  return (
    <Row style={styles.top}>
      {icon ? <Icon name={icon} size={18} color={tones[tone]?.text ?? colors.textMuted} style={styles.icon} /> : null}
      <Text tone={tone} style={styles.fill}>
        {text}
      </Text>
    </Row>
  );
}

export function Facts({ facts }) {
  return (
    <View style={styles.facts}>
      {facts.filter(Boolean).map(({ label, value, tone, full }) => (
        <View key={label} style={[styles.fact, full && styles.full]}>
          <Text variant="secondary">{label}</Text>
          <Value value={value} variant={full ? 'body' : 'strong'} tone={tone} />
        </View>
      ))}
    </View>
  );
}

export function StatBoxes({ stats }) {
  return (
    <Row wrap style={styles.stretch}>
      {stats.filter(Boolean).map(({ label, value, tone }) => (
        <View key={label} style={[styles.stat, tone && { backgroundColor: tones[tone].tint }]}>
          <Value value={value} variant="strong" tone={tone} align="center" />
          <Text variant="secondary" tone={tone} align="center">
            {label}
          </Text>
        </View>
      ))}
    </Row>
  );
}

export function ProgressBar({ value, max = 1, tone = 'green', label, showLabel = true }) {
  const percent = Number(max) > 0 ? Math.min(100, Math.max(0, Math.round((100 * Number(value)) / Number(max)))) : 0;
  return (
    <View style={styles.progress}>
      {label && showLabel ? <Text variant="label">{label}</Text> : null}
      <View
        role="progressbar"
        aria-label={label ?? 'Progress'}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={percent}
        style={styles.track}
      >
        <View style={[styles.bar, { width: `${percent}%`, backgroundColor: tones[tone].solid }]} />
      </View>
    </View>
  );
}

export function Timeline({ items }) {
  return (
    <View role="list">
      {items.map(({ key, title, detail, time, tone = 'green', upcoming, extra }, index) => (
        <View key={key ?? index} role="listitem" style={styles.event}>
          <View style={styles.rail}>
            <View style={[styles.dot, upcoming ? styles.hollow : { backgroundColor: tones[tone].solid }]} />
            {index < items.length - 1 && <View style={styles.line} />}
          </View>
          <View style={[styles.fill, index < items.length - 1 && styles.eventGap]}>
            <Text variant={upcoming ? 'body' : 'strong'}>{title}</Text>
            {detail ? <Text color={colors.textSecondary}>{detail}</Text> : null}
            {time ? <Text variant="secondary">{time}</Text> : null}
            {extra}
          </View>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  top: { alignItems: 'flex-start' },
  stretch: { alignItems: 'stretch' },
  icon: { marginTop: 2 },
  fill: { flex: 1 },
  facts: { flexDirection: 'row', flexWrap: 'wrap', rowGap: space.md },
  fact: { width: '50%', gap: 2, paddingRight: space.sm },
  full: { width: '100%' },
  stat: {
    flexGrow: 1,
    flexBasis: 88,
    justifyContent: 'center',
    padding: space.sm,
    borderRadius: radius.md,
    backgroundColor: tones.grey.tint,
  },
  progress: { gap: space.xs },
  track: { height: 10, borderRadius: radius.round, overflow: 'hidden', backgroundColor: colors.border },
  bar: { height: '100%', borderRadius: radius.round },
  event: { flexDirection: 'row', gap: space.md },
  eventGap: { paddingBottom: space.lg },
  rail: { alignItems: 'center', paddingTop: space.xs },
  dot: { width: 14, height: 14, borderRadius: radius.round },
  hollow: { borderWidth: 2, borderColor: colors.fieldBorder },
  line: { flex: 1, width: 2, marginTop: space.xs, backgroundColor: colors.borderStrong },
});
