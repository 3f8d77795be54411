import { ROLES } from '@domain/permissions.js';
import { ActionRow, Button, Card, Facts, Screen, confirm } from '../components/kit';
import { CompanyCard } from '../components/settings/CompanyCard';
import { SETTINGS_SECTIONS } from '../components/settings/sections';
import { useSyncState, useUser } from '../hooks/data';
import { signOut } from '../services/session';
import { plural } from '../utils/format';

const confirmLeavingWork = (count) =>
  confirm({
    title: `${plural(count, 'change')} not sent yet`,
    message: 'Unsent work stays on this device, and nobody else sees it until you sign in here again.',
    confirmLabel: 'Sign out anyway',
    cancelLabel: 'Stay signed in',
    danger: true,
  });

export default function SettingsScreen({ navigation }) {
  const user = useUser();
  const { pending, refused } = useSyncState();
  const unsent = pending + refused;

  async function leave() {
    if (!unsent || (await confirmLeavingWork(unsent))) await signOut();
  }

  return (
    <Screen width="form">
      <Card title="You">
        <Facts
          facts={[
            { label: 'Name', value: user.name },
            { label: 'Role', value: ROLES[user.role].label },
            { label: 'E-mail', value: user.email, full: true },
          ]}
        />
      </Card>
      <ActionRow
        icon="sync"
        tone={unsent ? 'amber' : 'green'}
        title="Sync status"
        subtitle={unsent ? `${plural(unsent, 'change')} not sent yet` : 'Everything is sent'}
        onPress={() => navigation.navigate('SyncStatus')}
      />
      <CompanyCard />
      {SETTINGS_SECTIONS.map((SettingsSection, index) => (
        <SettingsSection key={index} />
      ))}
      <Button variant="dangerOutline" icon="log-out-outline" title="Sign out" onPress={leave} />
    </Screen>
  );
}
