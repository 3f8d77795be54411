import { StatusBar } from 'expo-status-bar';
import { useEffect } from 'react';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { ErrorBoundary } from './src/components/ErrorBoundary';
import { Splash } from './src/components/Splash';
import { StatusStrip } from './src/components/chrome/StatusStrip';
import { SyncChip } from './src/components/chrome/SyncChip';
import { YardSwitcher } from './src/components/chrome/YardSwitcher';
import { ChromeContext, GestureRoot, Overlays } from './src/components/kit';
import { useSession } from './src/context/sessionStore';
import { AppNavigator } from './src/navigation/AppNavigator';
import { keepAppOffline } from './src/services/appUpdates';
import { restore } from './src/services/session';

const MEMBER_CHROME = {
  strip: <StatusStrip />,
  topBar: (
    <>
      <YardSwitcher />
      <SyncChip />
    </>
  ),
};
const NO_CHROME = {};

function Session() {
  const status = useSession((session) => session.status);
  const user = useSession((session) => session.user);
  if (status === 'loading') return <Splash />;
  return (
    <ChromeContext value={status === 'ready' ? MEMBER_CHROME : NO_CHROME}>
      <AppNavigator status={status} user={user} />
    </ChromeContext>
  );
}

export default function App() {
  useEffect(() => {
    restore();
    keepAppOffline();
  }, []);
  return (
    <GestureRoot style={{ flex: 1 }}>
      <SafeAreaProvider>
        <StatusBar style="light" />
        <ErrorBoundary>
          <Session />
        </ErrorBoundary>
        <Overlays root />
      </SafeAreaProvider>
    </GestureRoot>
  );
}
