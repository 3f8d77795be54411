import { AccountingChoices } from '../components/connections/AccountingChoices';
import { Banner, Button, Card, confirm, Pill, Row, Screen, Stack, Text, toast } from '../components/kit';
import { useServerQuery } from '../hooks/data';
import { useProviderVisit } from '../hooks/useProviderVisit';
import { http } from '../services/http';

const NOT_AVAILABLE = {
  icon: 'calculator-outline',
  title: 'QuickBooks is not set up on this server',
  message: 'Ask whoever runs the server to add its QuickBooks keys. Until then, invoices can be e-mailed and exported.',
};

function statusOf(connection) {
  if (!connection) return { label: 'Not connected', tone: 'grey' };
  return connection.needsReconnect ? { label: 'Reconnect', tone: 'red' } : { label: 'Connected', tone: 'green' };
}

export default function AccountingScreen() {
  const { data, loading, error, refetch } = useServerQuery('/accounting');
  const connection = data?.connection;
  const trip = useProviderVisit(async ({ code, state, realmId }) => {
    await http.post('/accounting/connection', { code, state, booksId: realmId });
    await refetch();
  });
  const connect = () => trip.visit(({ device }) => http.post('/accounting/connection/start', { device }));

  async function disconnect() {
    const sure = await confirm({
      title: 'Disconnect QuickBooks?',
      message: 'Invoices already pushed stay there. No more can be pushed until you connect again.',
      confirmLabel: 'Disconnect',
      danger: true,
    });
    if (!sure) return;
    const { revoked } = await http.request({ method: 'DELETE', url: '/accounting/connection' });
    if (!revoked) toast.warning('QuickBooks did not confirm it', { detail: 'Remove the app in QuickBooks too.' });
    await refetch();
  }

  return (
    <Screen
      width="form"
      loading={loading || trip.finishing}
      error={error}
      onRetry={refetch}
      empty={data?.isAvailable === false && NOT_AVAILABLE}
    >
      {data?.isStandIn ? (
        <Banner
          tone="sky"
          title="This is a stand-in"
          message="This server talks to a local imitation of QuickBooks. Nothing is sent to Intuit."
        />
      ) : null}
      {trip.error ? <Banner tone="red" title="Not connected" message={trip.error} /> : null}
      <Card title="QuickBooks Online" right={<Pill {...statusOf(connection)} />}>
        <Stack gap="lg">
          <Text>
            {connection
              ? `Final invoices can be pushed to ${connection.booksName}.`
              : "Connect your company's account to push final invoices to it. You need to be an admin in QuickBooks."}
          </Text>
          {connection?.needsReconnect ? (
            <Banner tone="red" message="QuickBooks no longer accepts this connection. Reconnect to go on pushing." />
          ) : null}
          <Row wrap>
            <Button
              variant={connection && !connection.needsReconnect ? 'secondary' : 'primary'}
              title={connection ? 'Reconnect' : 'Connect QuickBooks'}
              onPress={connect}
            />
            {connection ? <Button variant="dangerOutline" title="Disconnect" onPress={disconnect} /> : null}
          </Row>
        </Stack>
      </Card>
      {connection ? <AccountingChoices connection={connection} onSaved={refetch} /> : null}
    </Screen>
  );
}
