import { pushInvoice } from '@domain/actions/accounting';
import { useNavigation } from '@react-navigation/native';
import { perform, useCan, useServerQuery } from '../../hooks/data';
import { formatDateTime } from '../../utils/format';
import { Banner, Button, Card, Facts, Row, Stack, Text } from '../kit';

function NextStep({ invoice, company }) {
  const navigation = useNavigation();
  const mayPush = useCan('invoices.manage');
  const mayConnect = useCan('connections.manage');
  if (!company.accountingConnected) {
    return (
      <Row wrap between>
        <Text variant="secondary">
          {mayConnect ? 'QuickBooks is not connected.' : 'An Admin can connect QuickBooks in Settings.'}
        </Text>
        {mayConnect ? (
          <Button small variant="secondary" title="Connect" onPress={() => navigation.navigate('Accounting')} />
        ) : null}
      </Row>
    );
  }
  if (!mayPush) return <Text variant="secondary">Not in QuickBooks yet.</Text>;
  return (
    <Row>
      <Button
        icon="cloud-upload-outline"
        title={invoice.syncError ? 'Push again' : 'Push to accounting'}
        onPress={() => perform(pushInvoice, { id: invoice.id })}
      />
    </Row>
  );
}

function PushState({ invoice, company }) {
  if (invoice.accountingId) {
    return (
      <>
        <Facts
          facts={[
            { label: 'Pushed', value: formatDateTime(invoice.syncedAt) },
            { label: 'QuickBooks id', value: invoice.accountingId },
          ]}
        />
        {invoice.syncWarning ? <Banner tone="amber" message={invoice.syncWarning} /> : null}
      </>
    );
  }
  if (invoice.pushing) {
    return (
      <Banner
        tone="sky"
        icon="time-outline"
        title="Push pending"
        message="The result shows here when QuickBooks has answered."
      />
    );
  }
  return (
    <>
      {invoice.syncError ? <Banner tone="red" title="The push failed" message={invoice.syncError} /> : null}
      <NextStep invoice={invoice} company={company} />
    </>
  );
}

export function InvoicePush({ invoice, company }) {
  const { data } = useServerQuery('/accounting', { enabled: company.accountingConnected });
  if (!invoice.finalizedAt) return null;
  return (
    <Card title="Accounting">
      <Stack>
        <PushState invoice={invoice} company={company} />
        {data?.isStandIn ? (
          <Text variant="secondary">This QuickBooks is a local stand-in. Nothing is sent to Intuit.</Text>
        ) : null}
      </Stack>
    </Card>
  );
}
