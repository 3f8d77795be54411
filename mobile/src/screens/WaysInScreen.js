import { changePasswordShape } from '@domain/accounts';
import { NewPasswordField } from '../components/NewPasswordField';
import {
  Banner,
  Button,
  Card,
  Form,
  PasswordField,
  Pill,
  Screen,
  Stack,
  SubmitButton,
  Text,
  toast,
  useShapeForm,
} from '../components/kit';
import { useServerQuery } from '../hooks/data';
import { useProviderVisit } from '../hooks/useProviderVisit';
import { http } from '../services/http';

function PasswordCard() {
  const form = useShapeForm({
    shape: changePasswordShape,
    defaultValues: { currentPassword: '', password: '' },
    async onSubmit(input) {
      await http.post('/auth/change-password', input);
      form.reset({ currentPassword: '', password: '' });
      toast.success('Password changed', { detail: 'Your other devices are signed out.' });
    },
  });
  return (
    <Card title="Password">
      <Form form={form}>
        <PasswordField name="currentPassword" label="Current password" />
        <NewPasswordField label="New password" />
        <SubmitButton form={form} title="Change password" />
      </Form>
    </Card>
  );
}

function CompanyLoginCard({ loginName, isLinked, trip }) {
  const link = () => trip.visit((visit) => http.post('/auth/sso/link/start', visit));
  return (
    <Card
      title="Company login"
      right={<Pill label={isLinked ? 'Linked' : 'Not linked'} tone={isLinked ? 'green' : 'grey'} />}
    >
      <Stack gap="lg">
        {trip.error ? <Banner tone="red" message={trip.error} /> : null}
        <Text>
          {isLinked
            ? `On Sign in, choose "Use company login" and enter ${loginName}.`
            : 'Link your work account once, and you can sign in with it.'}
        </Text>
        {isLinked ? null : <Button variant="secondary" title="Link my work account" onPress={link} />}
      </Stack>
    </Card>
  );
}

export default function WaysInScreen() {
  const { data, loading, error, refetch } = useServerQuery('/auth/ways-in');
  const trip = useProviderVisit(async (answer) => {
    await http.post('/auth/sso/link', answer);
    await refetch();
  });
  return (
    <Screen width="form" loading={loading || trip.finishing} error={error} onRetry={refetch}>
      {data?.companyLogin ? <CompanyLoginCard {...data.companyLogin} trip={trip} /> : null}
      {data?.hasPassword ? (
        <PasswordCard />
      ) : (
        <Banner tone="sky" message="You joined with your work account, and have no password here." />
      )}
    </Screen>
  );
}
