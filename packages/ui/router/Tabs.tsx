import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { ChartsPage } from '@ui/pages/Charts';
import { ConnectionsPage } from '@ui/pages/Connections';
import { QueriesPage } from '@ui/pages/Queries';
import { ScriptsPage } from '@ui/pages/Scripts';
import { SettingsPage } from '@ui/pages/Settings';
import type { TabRoutes } from './routes';
import { TabBar } from './TabBar';

const Tab = createBottomTabNavigator<TabRoutes>();

export function Tabs() {
  return (
    <Tab.Navigator screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} />}>
      <Tab.Screen name="Connections" component={ConnectionsPage} />
      <Tab.Screen name="Queries" component={QueriesPage} />
      <Tab.Screen name="Scripts" component={ScriptsPage} />
      <Tab.Screen name="Charts" component={ChartsPage} />
      <Tab.Screen name="Settings" component={SettingsPage} />
    </Tab.Navigator>
  );
}
