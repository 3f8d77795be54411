import { forgotPasswordShape } from '@domain/accounts';
import { useState } from 'react';
import { AccountScreen } from '../components/AccountScreen';
import { Banner, Button, EmailField, Form, SubmitButton, useShapeForm } from '../components/kit';
import { http } from '../services/http';

export default function ForgotPasswordScreen({ navigation }) {
  const [sentTo, setSentTo] = useState(null);
  const form = useShapeForm({
    shape: forgotPasswordShape,
    defaultValues: { email: '' },
    async onSubmit(input) {
      await http.post('/auth/forgot-password', input);
      setSentTo(input.email);
    },
  });
  return (
    <AccountScreen title="Forgot your password?" subtitle="We e-mail you a link for choosing a new one.">
      {sentTo ? (
        <Banner
          tone="green"
          icon="mail-outline"
          title="Check your mail"
          message={`If ${sentTo} signs in here with a password, a link is on its way. It works for one hour.`}
        />
      ) : (
        <Form form={form}>
          <EmailField name="email" label="E-mail" autoComplete="username" enterKeyHint="send" />
          <SubmitButton form={form} title="Send the link" />
        </Form>
      )}
      <Button variant="ghost" title="Back to Sign in" onPress={() => navigation.popTo('SignIn')} />
    </AccountScreen>
  );
}
