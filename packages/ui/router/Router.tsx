import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { AboutPage } from '@ui/pages/About';
import { ChartPage } from '@ui/pages/Chart';
import { ChartBuilderPage } from '@ui/pages/ChartBuilder';
import { ConnectionEditorPage } from '@ui/pages/ConnectionEditor';
import { QueryEditorPage } from '@ui/pages/QueryEditor';
import { SshKeyPage } from '@ui/pages/SshKey';
import { SshKeysPage } from '@ui/pages/SshKeys';
import { TrustedHostsPage } from '@ui/pages/TrustedHosts';
import type { Routes } from './routes';
import { Tabs } from './Tabs';

const Stack = createNativeStackNavigator<Routes>();

export function Router() {
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen name="Tabs" component={Tabs} />
      <Stack.Screen name="ConnectionEditor" component={ConnectionEditorPage} />
      <Stack.Screen name="QueryEditor" component={QueryEditorPage} />
      <Stack.Screen name="ChartBuilder" component={ChartBuilderPage} />
      {/* On iOS 26 a drag across the chart would otherwise go back. */}
      <Stack.Screen name="Chart" component={ChartPage} options={{ fullScreenGestureEnabled: false }} />
      <Stack.Screen name="TrustedHosts" component={TrustedHostsPage} />
      <Stack.Screen name="SshKeys" component={SshKeysPage} />
      <Stack.Screen name="SshKey" component={SshKeyPage} />
      <Stack.Screen name="About" component={AboutPage} />
    </Stack.Navigator>
  );
}
