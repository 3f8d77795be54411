import { acceptInviteShape } from '@domain/accounts.js';
import { AccountScreen } from '../components/AccountScreen';
import { NewPasswordField } from '../components/NewPasswordField';
import { Button, Form, SubmitButton, TextField, useShapeForm } from '../components/kit';
import { useSession } from '../context/sessionStore';
import { acceptInvite } from '../services/session';

export default function AcceptInviteScreen({ navigation, route }) {
  const user = useSession((session) => (session.status === 'ready' ? session.user : null));
  const form = useShapeForm({
    shape: acceptInviteShape,
    defaultValues: { token: route.params?.token, name: '', password: '' },
    onSubmit: (input) => acceptInvite(input),
  });
  const back = (
    <Button variant="ghost" title={user ? 'Back to the yard' : 'Back'} onPress={() => navigation.goBack()} />
  );

  if (user) {
    return (
      <AccountScreen
        title="You are already signed in"
        subtitle={`This device is signed in as ${user.email}. To use the invitation here, sign out in Settings and open the link again.`}
      >
        {back}
      </AccountScreen>
    );
  }
  return (
    <AccountScreen title="Join your company" subtitle="Choose the name that your team will see, and a password.">
      <Form form={form}>
        <TextField name="name" label="Your name" autoComplete="name" autoCapitalize="words" />
        <NewPasswordField />
        <SubmitButton form={form} title="Join" />
      </Form>
      {back}
    </AccountScreen>
  );
}
