import { StyleSheet, View } from 'react-native';
import { LINE_KINDS, lineDetails, lineSpot } from '@domain/switching/lines';
import { colors, space, touch } from '../../constants/theme';
import { Banner, Pill, Row, Text, Touchable } from '../kit';

/** One line of a plan or a list. With `onPress` the whole line is the target; other props go to that control. */
export function SwitchLine({ line, left, right, onPress, ...control }) {
  const Box = onPress ? Touchable : View;
  const details = lineDetails(line);
  return (
    <Box style={styles.line} {...(onPress && { onPress, ...control })}>
      {left}
      <View style={styles.words}>
        <Row wrap>
          <Pill {...LINE_KINDS[line.kind]} />
          <Text variant="code">{line.carNumber}</Text>
          <Text variant="strong">{lineSpot(line)}</Text>
        </Row>
        {details ? (
          <Text variant="label" tone={line.unNumber ? 'red' : undefined}>
            {details}
          </Text>
        ) : null}
        {line.reason ? <Text variant="secondary">{line.reason}</Text> : null}
      </View>
      {right}
    </Box>
  );
}

export const FlagBanners = ({ flags }) =>
  flags.map(({ trackId, trackName, owner, raisedAt }) => (
    <Banner
      key={`${trackId} ${owner} ${raisedAt}`}
      tone="blue"
      icon="flag"
      title={`Blue flag on ${trackName}`}
      message={`${owner} must take it down before the track is worked.`}
    />
  ));

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    minHeight: touch.spot,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
  words: { flex: 1, gap: 2 },
});
