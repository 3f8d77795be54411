import { useState } from 'react';
import { KeyboardAvoidingView, Modal, ScrollView, StyleSheet, View } from 'react-native';
import { colors, radius, space } from '../../constants/theme';
import { Button } from './Button';
import { IconSquare } from './Icon';
import { Stack } from './Layout';
import { Text } from './Text';
import { useDialogStore } from './dialogs';
import { TextField } from './form/TextFields';

function Dialog({ dialog }) {
  const { title, message, danger, needsReason, choices, answer, dismiss } = dialog;
  const { confirmLabel = 'Confirm', cancelLabel = 'Cancel', icon = danger ? 'warning' : 'help' } = dialog;
  const [reason, setReason] = useState('');
  const [error, setError] = useState();

  function accept() {
    if (!needsReason) answer(true);
    else if (reason.trim()) answer(reason.trim());
    else setError('Give a reason');
  }

  return (
    <Modal transparent statusBarTranslucent navigationBarTranslucent aria-label={title} onRequestClose={dismiss}>
      <KeyboardAvoidingView behavior="padding" style={styles.backdrop}>
        <ScrollView contentContainerStyle={styles.centre} keyboardShouldPersistTaps="handled">
          <Stack gap="lg" style={styles.dialog}>
            <View style={styles.heading}>
              <IconSquare name={icon} tone={danger ? 'red' : 'green'} size={60} round />
              <Text variant="title" role="heading" aria-level={2} align="center">
                {title}
              </Text>
              {message ? (
                <Text color={colors.textSecondary} align="center">
                  {message}
                </Text>
              ) : null}
            </View>
            {needsReason ? (
              <TextField
                autoFocus
                label={dialog.label}
                maxLength={500}
                value={reason}
                error={error}
                onChange={setReason}
                onSubmitEditing={accept}
              />
            ) : null}
            <Stack gap="sm">
              {choices ? (
                choices.map(({ value, label, variant }) => (
                  <Button key={label} title={label} variant={variant} onPress={() => answer(value)} />
                ))
              ) : (
                <Button title={confirmLabel} variant={danger ? 'danger' : 'primary'} onPress={accept} />
              )}
              <Button title={cancelLabel} variant="ghost" onPress={dismiss} />
            </Stack>
          </Stack>
        </ScrollView>
      </KeyboardAvoidingView>
    </Modal>
  );
}

export function DialogHost() {
  const dialog = useDialogStore((state) => state.dialog);
  return dialog ? <Dialog key={dialog.id} dialog={dialog} /> : null;
}

const styles = StyleSheet.create({
  backdrop: { flex: 1, backgroundColor: colors.backdrop },
  centre: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', padding: space.xl },
  dialog: { width: '100%', maxWidth: 420, padding: space.xl, borderRadius: radius.xl, backgroundColor: colors.surface },
  heading: { alignItems: 'center', gap: space.sm },
});
