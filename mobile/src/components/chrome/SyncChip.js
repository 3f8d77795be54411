import { useNavigation } from '@react-navigation/native';
import { useSyncState } from '../../hooks/data';
import { HeaderChip } from './HeaderChip';

function describe({ online, pending, refused }) {
  if (refused) return { icon: 'alert-circle', tone: 'red', text: `${refused} refused` };
  if (pending) return { icon: 'cloud-upload', tone: 'amber', text: `${pending} to send` };
  return online
    ? { icon: 'cloud-done', text: 'Up to date' }
    : { icon: 'cloud-offline', tone: 'amber', text: 'Offline' };
}

export function SyncChip() {
  const navigation = useNavigation();
  const look = describe(useSyncState());
  return <HeaderChip {...look} label={`Sync status: ${look.text}`} onPress={() => navigation.navigate('SyncStatus')} />;
}
