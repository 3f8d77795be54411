import { useNavigation } from '@react-navigation/native';
import { useCan, useCompany } from '../../hooks/data';
import { ActionRow } from '../kit';

export function ConnectionsSection() {
  const navigation = useNavigation();
  const mayManage = useCan('connections.manage');
  const isConnected = useCompany().accountingConnected;
  const opens = (name) => () => navigation.navigate(name);
  return (
    <>
      <ActionRow icon="key" title="How you sign in" subtitle="Password and company login" onPress={opens('WaysIn')} />
      <ActionRow
        icon="calculator"
        title="Accounting"
        subtitle={isConnected ? 'Connected to QuickBooks' : 'Not connected'}
        onPress={mayManage ? opens('Accounting') : undefined}
      />
      {mayManage ? (
        <ActionRow
          icon="business"
          title="Company login"
          subtitle="Let staff sign in with their work account"
          onPress={opens('CompanyLoginSetup')}
        />
      ) : null}
    </>
  );
}
