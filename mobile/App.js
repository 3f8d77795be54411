import { StatusBar } from 'expo-status-bar';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { GestureRoot, Overlays } from './src/components/kit';

export default function App() {
  return (
    <GestureRoot style={{ flex: 1 }}>
      <SafeAreaProvider>
        <StatusBar style="light" />
        <Overlays root />
      </SafeAreaProvider>
    </GestureRoot>
  );
}
