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
      <Tab.Screen name="Connections" getComponent={() => ConnectionsPage} />
      <Tab.Screen name="Queries" getComponent={() => QueriesPage} />
      <Tab.Screen name="Scripts" getComponent={() => ScriptsPage} />
      <Tab.Screen name="Charts" getComponent={() => ChartsPage} />
      <Tab.Screen name="Settings" getComponent={() => SettingsPage} />
    </Tab.Navigator>
  );
}
