import { resetPasswordShape } from '@domain/accounts';
import { AccountScreen } from '../components/AccountScreen';
import { NewPasswordField } from '../components/NewPasswordField';
import { Button, Form, SubmitButton, toast, useShapeForm } from '../components/kit';
import { http } from '../services/http';

export default function ResetPasswordScreen({ navigation, route }) {
  const form = useShapeForm({
    shape: resetPasswordShape,
    defaultValues: { token: route.params?.token, password: '' },
    async onSubmit(input) {
      await http.post('/auth/reset-password', input);
      toast.success('Password changed', { detail: 'Sign in with the new one.' });
      navigation.goBack();
    },
  });
  return (
    <AccountScreen title="Choose a new password" subtitle="This signs you out on every device.">
      <Form form={form}>
        <NewPasswordField label="New password" />
        <SubmitButton form={form} title="Save password" />
      </Form>
      <Button variant="ghost" title="Back" onPress={() => navigation.goBack()} />
    </AccountScreen>
  );
}
