import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useFormState } from 'react-hook-form';
import { Button } from '../Button';
import { Banner } from '../Card';
import { Stack } from '../Layout';
import { Screen } from '../Screen';
import { Sheet } from '../Sheet';
import { Text } from '../Text';
import { confirm } from '../dialogs';
import { useIsWide } from '../useIsWide';
import { FormContext } from './bindable';

const ErrorBanner = ({ form }) => (form.error ? <Banner tone="red" message={form.error} /> : null);

/** By the save button: a refusal, or a pointer to field errors that may have scrolled out of sight. */
function Outcome({ form }) {
  const { errors } = useFormState({ control: form.control });
  if (!form.error && Object.keys(errors).length === 0) return null;
  return (
    <Stack style={{ width: '100%' }}>
      <ErrorBanner form={form} />
      {form.error ? null : (
        <Text variant="label" tone="red" align="center">
          Not saved. Check the fields marked in red.
        </Text>
      )}
    </Stack>
  );
}

export function Form({ form, banner = true, children }) {
  return (
    <FormContext value={form}>
      <Stack gap="lg">
        {banner ? <ErrorBanner form={form} /> : null}
        {children}
      </Stack>
    </FormContext>
  );
}

export function SubmitButton({ form, title = 'Save', ...props }) {
  return <Button title={title} loading={form.submitting} onPress={form.submit} {...props} />;
}

function useHasChanges(form) {
  const { dirtyFields } = useFormState({ control: form.control });
  return Object.keys(dirtyFields).length > 0;
}

const confirmDiscard = () =>
  confirm({
    title: 'Discard your changes?',
    message: 'What you typed has not been saved.',
    confirmLabel: 'Discard',
    cancelLabel: 'Keep editing',
    danger: true,
  });

/** A screen that is one form. A refusal shows by the button, where the eye is, and leaving asks first. */
export function FormScreen({ form, submitLabel, guard = true, footer, children, ...props }) {
  const navigation = useNavigation();
  const wide = useIsWide();
  usePreventRemove(useHasChanges(form) && guard, async ({ data }) => {
    if (form.isSaving() || (await confirmDiscard())) navigation.dispatch(data.action);
  });
  return (
    <Screen
      width="form"
      footer={
        <>
          <Outcome form={form} />
          <SubmitButton form={form} title={submitLabel} style={wide && { minWidth: 180 }} />
          {footer}
        </>
      }
      {...props}
    >
      <Form form={form} banner={false}>
        {children}
      </Form>
    </Screen>
  );
}

export function FormSheet({ form, submitLabel, guard = true, footer, onClose, children, ...props }) {
  const changed = useHasChanges(form) && guard;
  return (
    <Sheet
      onClose={async () => {
        if (!changed || (await confirmDiscard())) onClose();
      }}
      footer={
        <>
          <Outcome form={form} />
          <SubmitButton form={form} title={submitLabel} />
          {footer}
        </>
      }
      {...props}
    >
      <Form form={form} banner={false}>
        {children}
      </Form>
    </Sheet>
  );
}
