import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';
import { colors, radius, raised, space, tones } from '../../constants/theme';
import { Button, IconButton } from './Button';
import { Icon } from './Icon';
import { Text } from './Text';
import { toast, useToastStore } from './toastStore';

function Notice() {
  const current = useToastStore((state) => state.current);
  if (!current) return null;
  const { tone, icon, message, detail, action } = current;
  function act() {
    toast.hide();
    return action.onPress();
  }
  return (
    <View role="alert" style={[styles.notice, { borderLeftColor: tones[tone].solid }]}>
      <Icon name={icon} size={24} color={tones[tone].solid} />
      <View style={styles.text}>
        <Text variant="strong">{message}</Text>
        {detail ? <Text variant="secondary">{detail}</Text> : null}
      </View>
      {action ? <Button small variant="secondary" title={action.label} onPress={act} /> : null}
      <IconButton icon="close" label="Dismiss" onPress={toast.hide} />
    </View>
  );
}

const config = { notice: () => <Notice /> };

/** The toast's state lives in a store, so it survives the closing of the sheet that raised it. */
export function ToastHost() {
  const current = useToastStore((state) => state.current);
  const { top } = useSafeAreaInsets();
  useEffect(() => {
    if (current) Toast.show({ type: 'notice', autoHide: false, swipeable: false });
    else Toast.hide();
  }, [current]);
  return <Toast config={config} type="notice" topOffset={top + space.sm} />;
}

const styles = StyleSheet.create({
  notice: {
    ...raised,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    width: '94%',
    maxWidth: 480,
    padding: space.xs,
    paddingLeft: space.md,
    borderRadius: radius.md,
    borderLeftWidth: 6,
    backgroundColor: colors.surface,
  },
  text: { flex: 1, paddingVertical: space.sm },
});
