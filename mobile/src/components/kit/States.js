import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { colors, space } from '../../constants/theme';
import { Button } from './Button';
import { IconSquare } from './Icon';
import { Text } from './Text';

export function Loading({ label = 'Loading…' }) {
  return (
    <View style={styles.state}>
      <ActivityIndicator size="large" color={colors.brand} aria-label={label} />
      <Text variant="secondary">{label}</Text>
    </View>
  );
}

export function EmptyState({ icon = 'file-tray-outline', tone = 'grey', title, message, action }) {
  return (
    <View style={styles.state}>
      <IconSquare name={icon} tone={tone} size={72} round />
      <Text variant="heading" align="center">
        {title}
      </Text>
      {message ? (
        <Text color={colors.textMuted} align="center" style={styles.message}>
          {message}
        </Text>
      ) : null}
      {action ? <Button title={action.label} icon={action.icon} onPress={action.onPress} /> : null}
    </View>
  );
}

export function ErrorState({ title = 'This could not be loaded', error, onRetry }) {
  return (
    <EmptyState
      icon="warning-outline"
      tone="red"
      title={title}
      message={typeof error === 'string' ? error : error?.message}
      action={onRetry && { label: 'Try again', icon: 'refresh', onPress: onRetry }}
    />
  );
}

const styles = StyleSheet.create({
  state: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: space.md, padding: space.xl },
  message: { maxWidth: 420 },
});
