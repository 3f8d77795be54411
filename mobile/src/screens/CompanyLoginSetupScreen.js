import { companyLoginShape } from '@domain/connections';
import {
  Button,
  Card,
  confirm,
  FormScreen,
  PasswordField,
  Stack,
  Text,
  TextField,
  toast,
  useShapeForm,
} from '../components/kit';
import { useServerQuery } from '../hooks/data';
import { http } from '../services/http';

const VERBATIM = { autoCapitalize: 'none', autoCorrect: false, autoComplete: 'off' };

export default function CompanyLoginSetupScreen({ navigation }) {
  const { data, loading, error, refetch } = useServerQuery('/company-login');
  const { loginName = '', issuer = '', clientId = '', hasSecret } = data?.provider ?? {};
  const form = useShapeForm({
    shape: companyLoginShape,
    values: { loginName, issuer, clientId, clientSecret: '' },
    async onSubmit(input) {
      await http.request({ method: 'PUT', url: '/company-login', data: input });
      await refetch();
      toast.success('Company login is on', { detail: `Staff sign in with the name ${input.loginName}.` });
      navigation.goBack();
    },
  });

  async function turnOff() {
    const sure = await confirm({
      title: 'Turn off company login?',
      message: 'People who have no password cannot sign in until they set one with "Forgot your password?".',
      confirmLabel: 'Turn off',
      danger: true,
    });
    if (!sure) return;
    await http.request({ method: 'DELETE', url: '/company-login' });
    await refetch();
    toast.success('Company login is off');
  }

  return (
    <FormScreen
      {...{ form, loading, error }}
      onRetry={refetch}
      submitLabel="Check and save"
      footer={data?.provider ? <Button variant="dangerOutline" title="Turn off" onPress={turnOff} /> : null}
    >
      <Card title="At your identity provider">
        <Stack>
          <Text>Register an OpenID Connect web application with this redirect address:</Text>
          <Text selectable variant="strong">
            {data?.redirectUri}
          </Text>
        </Stack>
      </Card>
      <Card title="What it gives you">
        <Stack gap="lg">
          <TextField
            name="issuer"
            label="Issuer"
            inputMode="url"
            placeholder="https://login.example.com"
            {...VERBATIM}
          />
          <TextField name="clientId" label="Client id" {...VERBATIM} />
          <PasswordField
            optional
            name="clientSecret"
            label="Client secret"
            autoComplete="new-password"
            hint={hasSecret ? 'Leave it empty to keep the saved secret of this issuer and client.' : undefined}
          />
        </Stack>
      </Card>
      <Card title="For your staff">
        <TextField
          name="loginName"
          label="Company login name"
          hint="They type it on Sign in. Only people whom you have invited get in."
          {...VERBATIM}
        />
      </Card>
    </FormScreen>
  );
}
