import { startLoginShape } from '@domain/connections';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { useEffect, useState } from 'react';
import { AccountScreen } from '../components/AccountScreen';
import { Banner, Button, Form, Loading, SubmitButton, TextField, useShapeForm } from '../components/kit';
import { useProviderVisit } from '../hooks/useProviderVisit';
import { http } from '../services/http';
import { signInWithCompanyLogin } from '../services/session';

const LAST_NAME_KEY = 'company-login-name';
const shape = startLoginShape.pick({ loginName: true });

export default function CompanyLoginScreen({ navigation }) {
  const [lastName, setLastName] = useState(null);
  useEffect(() => {
    AsyncStorage.getItem(LAST_NAME_KEY).then(setLastName);
  }, []);

  const trip = useProviderVisit(signInWithCompanyLogin);
  const form = useShapeForm({
    shape,
    values: { loginName: lastName ?? '' },
    onSubmit: ({ loginName }) =>
      trip.visit(async (visit) => {
        const started = await http.post('/auth/sso/start', { ...visit, loginName });
        await AsyncStorage.setItem(LAST_NAME_KEY, loginName);
        return started;
      }),
  });

  return (
    <AccountScreen title="Company login" subtitle="Sign in with your work account.">
      {trip.error ? <Banner tone="red" message={trip.error} /> : null}
      {trip.finishing ? (
        <Loading label="Signing in" />
      ) : (
        <Form form={form}>
          <TextField
            name="loginName"
            label="Company login name"
            hint="Your Admin has it."
            autoCapitalize="none"
            autoCorrect={false}
            enterKeyHint="go"
          />
          <SubmitButton form={form} title="Continue" />
        </Form>
      )}
      <Button variant="ghost" title="Use a password instead" onPress={() => navigation.popTo('SignIn')} />
    </AccountScreen>
  );
}
