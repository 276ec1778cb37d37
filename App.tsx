import { StatusBar } from 'expo-status-bar';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { AppShell } from './src/components/shell/AppShell';
import { Navigator } from './src/navigation/Navigator';

export const App = () => (
  <SafeAreaProvider>
    <StatusBar style="light" />
    <AppShell>
      <Navigator />
    </AppShell>
  </SafeAreaProvider>
);
