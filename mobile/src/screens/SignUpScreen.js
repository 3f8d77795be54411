import { signUpShape } from '@domain/accounts.js';
import { AccountScreen } from '../components/AccountScreen';
import { NewPasswordField } from '../components/NewPasswordField';
import { Button, EmailField, Form, SubmitButton, TextField, useShapeForm } from '../components/kit';
import { signUp } from '../services/session';

export default function SignUpScreen({ navigation }) {
  const form = useShapeForm({
    shape: signUpShape,
    defaultValues: { name: '', email: '', password: '' },
    onSubmit: (input) => signUp(input),
  });
  return (
    <AccountScreen
      title="Create an account"
      subtitle="For setting up a new company. To join one, open the invitation link from its Admin."
    >
      <Form form={form}>
        <TextField name="name" label="Your name" autoComplete="name" autoCapitalize="words" />
        <EmailField name="email" label="E-mail" autoComplete="username" />
        <NewPasswordField />
        <SubmitButton form={form} title="Sign up" />
      </Form>
      <Button variant="ghost" title="I already have an account" onPress={() => navigation.popTo('SignIn')} />
    </AccountScreen>
  );
}
