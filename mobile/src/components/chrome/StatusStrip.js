import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { radius, space, tones, touch } from '../../constants/theme';
import { useSyncState } from '../../hooks/data';
import { useAppUpdate } from '../../services/appUpdates';
import { plural } from '../../utils/format';
import { Icon, Text, Touchable } from '../kit';

function Strip({ tone, icon, text, onPress }) {
  const Box = onPress ? Touchable : View;
  return (
    <Box
      style={[styles.strip, onPress && styles.target, { backgroundColor: tones[tone].tint }]}
      {...(onPress && { onPress })}
    >
      <Icon name={icon} size={18} color={tones[tone].text} />
      <Text variant="label" tone={tone} style={styles.text}>
        {text}
      </Text>
      {onPress ? <Icon name="chevron-forward" size={18} color={tones[tone].text} /> : null}
    </Box>
  );
}

/** Under every header: the one thing about the connection that the user should know, if any. */
export function StatusStrip() {
  const navigation = useNavigation();
  const { online, pending, refused } = useSyncState();
  const installUpdate = useAppUpdate();
  if (refused) {
    const text = `The server refused ${plural(refused, 'change')}`;
    return <Strip tone="red" icon="alert-circle" text={text} onPress={() => navigation.navigate('SyncStatus')} />;
  }
  if (!online) {
    const text = pending ? `${plural(pending, 'change')} waiting to be sent` : 'Your work is kept on this device';
    return <Strip tone="amber" icon="cloud-offline" text={`No connection. ${text}.`} />;
  }
  if (installUpdate)
    return <Strip tone="sky" icon="download" text="A new version is ready. Reload" onPress={installUpdate} />;
  return null;
}

const styles = StyleSheet.create({
  strip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    marginHorizontal: space.lg,
    marginTop: space.sm,
    paddingHorizontal: space.md,
    paddingVertical: 6,
    borderRadius: radius.md,
  },
  target: { minHeight: touch.min },
  text: { flexShrink: 1 },
});
