import { StyleSheet, View } from 'react-native';
import { colors, radius, space, tones } from '../../constants/theme';
import { Button } from './Button';
import { InfoRow, StatBoxes } from './Facts';
import { Icon, IconSquare } from './Icon';
import { Divider, Row } from './Layout';
import { Badge, PendingBadge, Pill } from './Pill';
import { Text } from './Text';
import { Touchable } from './Touchable';

function Heading({ title, action, right }) {
  return (
    <Row between wrap>
      <Text variant="heading" role="heading" aria-level={2} style={styles.shrink}>
        {title}
      </Text>
      {right}
      {action ? (
        <Button
          small
          variant="ghost"
          title={action.label}
          icon={action.icon}
          onPress={action.onPress}
          style={styles.headingAction}
        />
      ) : null}
    </Row>
  );
}

export function Card({ title, action, right, onPress, label, flush = false, style, children, ...props }) {
  const Box = onPress ? Touchable : View;
  const pressProps = onPress && { onPress: () => onPress(), 'aria-label': label };
  return (
    <Box style={[styles.card, flush && styles.flush, style]} {...pressProps} {...props}>
      {title ? (
        <View style={flush && styles.flushHeading}>
          <Heading title={title} action={action} right={right} />
        </View>
      ) : null}
      {children}
    </Box>
  );
}

export function Section({ title, action, right, style, children }) {
  return (
    <View style={[styles.section, style]}>
      <Heading title={title} action={action} right={right} />
      {children}
    </View>
  );
}

export function ListCard({
  title,
  subtitle,
  pills = [],
  pending,
  rows = [],
  stats,
  footer,
  onPress,
  testID,
  children,
}) {
  const shownRows = rows.filter((row) => row?.text);
  const Body = onPress ? Touchable : View;
  return (
    <Card flush testID={testID}>
      <Body style={styles.listBody} {...(onPress && { onPress: () => onPress() })}>
        <Row between wrap>
          <View style={styles.shrink}>
            <Text variant="code">{title}</Text>
            {subtitle ? <Text variant="secondary">{subtitle}</Text> : null}
          </View>
          <Row wrap gap="xs" style={styles.shrink}>
            <PendingBadge pending={Boolean(pending)} />
            {pills.filter(Boolean).map((pill) => (
              <Pill key={pill.label} label={pill.label} tone={pill.tone} icon={pill.icon} />
            ))}
          </Row>
        </Row>
        {shownRows.length > 0 && <Divider />}
        {shownRows.map((row, index) => (
          <InfoRow key={index} {...row} />
        ))}
        {stats ? <StatBoxes stats={stats} /> : null}
        {children}
      </Body>
      {footer ? <View style={styles.listFooter}>{footer}</View> : null}
    </Card>
  );
}

export function Tile({ title, subtitle, icon, tone = 'green', badge, onPress }) {
  return (
    <Card onPress={onPress} label={title} style={styles.fill}>
      <Row between style={styles.top}>
        <IconSquare name={icon} tone={tone} />
        <Badge count={badge} />
      </Row>
      <View>
        <Text variant="strong">{title}</Text>
        {subtitle ? <Text variant="secondary">{subtitle}</Text> : null}
      </View>
    </Card>
  );
}

export function CountCard({ label, value, hint, icon, tone = 'green', selected, onPress }) {
  return (
    <Card
      onPress={onPress}
      aria-pressed={onPress ? selected : undefined}
      style={[styles.fill, styles.count, selected && styles.selected]}
    >
      <Row between>
        <Text variant="display" style={styles.shrink}>
          {value}
        </Text>
        {icon ? <IconSquare name={icon} tone={tone} size={40} /> : null}
      </Row>
      <Text variant="label">{label}</Text>
      {hint ? <Text variant="secondary">{hint}</Text> : null}
    </Card>
  );
}

export function Banner({ tone = 'amber', icon = 'alert-circle', title, message, count, action, onPress, children }) {
  const { text, tint, solid } = tones[tone];
  const Box = onPress ? Touchable : View;
  const roleProps = onPress ? { onPress: () => onPress() } : { role: tone === 'red' ? 'alert' : undefined };
  return (
    <Box style={[styles.banner, { backgroundColor: tint, borderColor: solid }]} {...roleProps}>
      <Icon name={icon} size={26} color={text} />
      <View style={styles.bannerText}>
        {title ? (
          <Text variant="strong" tone={tone}>
            {title}
          </Text>
        ) : null}
        {message ? (
          <Text variant={title ? 'secondary' : 'body'} tone={tone}>
            {message}
          </Text>
        ) : null}
        {children}
      </View>
      {count != null && (
        <Text variant="display" tone={tone}>
          {count}
        </Text>
      )}
      {action ? <Button small variant="secondary" title={action.label} onPress={action.onPress} /> : null}
      {onPress ? <Icon name="chevron-forward" color={text} /> : null}
    </Box>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: space.md,
    padding: space.lg,
    borderRadius: radius.lg,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  flush: { gap: 0, padding: 0, overflow: 'hidden' },
  flushHeading: { padding: space.lg, paddingBottom: space.sm },
  headingAction: { marginVertical: -space.md, marginRight: -space.sm },
  section: { gap: space.md },
  shrink: { flexShrink: 1 },
  fill: { flexGrow: 1 },
  top: { alignItems: 'flex-start' },
  count: { gap: 2 },
  selected: { borderColor: colors.brand, backgroundColor: colors.brandTint },
  listBody: { gap: space.sm, padding: space.lg },
  listFooter: { gap: space.sm, padding: space.lg, paddingTop: 0 },
  banner: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: space.md,
    padding: 14,
    borderRadius: radius.lg,
    borderWidth: 1,
  },
  bannerText: { flexGrow: 1, flexShrink: 1, flexBasis: 170, gap: 2 },
});
