import { signInShape } from '@domain/accounts.js';
import { AccountScreen } from '../components/AccountScreen';
import { Button, Divider, EmailField, Form, PasswordField, SubmitButton, useShapeForm } from '../components/kit';
import { SIGN_IN_EXTRAS } from '../components/signInExtras';
import { signIn } from '../services/session';

export default function SignInScreen({ navigation }) {
  const form = useShapeForm({
    shape: signInShape,
    defaultValues: { email: '', password: '' },
    onSubmit: (input) => signIn(input),
  });
  return (
    <AccountScreen title="Sign in">
      <Form form={form}>
        <EmailField name="email" label="E-mail" autoComplete="username" />
        <PasswordField name="password" label="Password" enterKeyHint="go" />
        <SubmitButton form={form} title="Sign in" />
      </Form>
      {SIGN_IN_EXTRAS.map((Extra, index) => (
        <Extra key={index} />
      ))}
      <Divider />
      <Button variant="secondary" title="Create an account" onPress={() => navigation.navigate('SignUp')} />
    </AccountScreen>
  );
}
