import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { AboutPage } from '@ui/pages/About';
import { AiSettingsPage } from '@ui/pages/AiSettings';
import { BlobPage } from '@ui/pages/Blob';
import { BrowserPage } from '@ui/pages/Browser';
import { ChartPage } from '@ui/pages/Chart';
import { ChartBuilderPage } from '@ui/pages/ChartBuilder';
import { ConnectionEditorPage } from '@ui/pages/ConnectionEditor';
import { DatabaseInfoPage } from '@ui/pages/DatabaseInfo';
import { DiagramPage } from '@ui/pages/Diagram';
import { ImportPage } from '@ui/pages/Import';
import { JobPage } from '@ui/pages/Job';
import { JobsPage } from '@ui/pages/Jobs';
import { MapPage } from '@ui/pages/Map';
import { QueryEditorPage } from '@ui/pages/QueryEditor';
import { RecordEditorPage } from '@ui/pages/RecordEditor';
import { RoutinePage } from '@ui/pages/Routine';
import { ScriptEditorPage } from '@ui/pages/ScriptEditor';
import { SessionsPage } from '@ui/pages/Sessions';
import { SshKeyPage } from '@ui/pages/SshKey';
import { SshKeysPage } from '@ui/pages/SshKeys';
import { StructurePage } from '@ui/pages/Structure';
import { TablePage } from '@ui/pages/Table';
import { TableInfoPage } from '@ui/pages/TableInfo';
import { TrustedHostsPage } from '@ui/pages/TrustedHosts';
import { UserPage } from '@ui/pages/User';
import { UsersPage } from '@ui/pages/Users';
import type { Routes } from './routes';
import { Tabs } from './Tabs';

const Stack = createNativeStackNavigator<Routes>();

/** On iOS 26 a drag anywhere across the screen would otherwise go back. */
const takesSidewaysDrags = { fullScreenGestureEnabled: false };

export function Router() {
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen name="Tabs" component={Tabs} />
      <Stack.Screen name="ConnectionEditor" component={ConnectionEditorPage} />
      <Stack.Screen name="QueryEditor" component={QueryEditorPage} options={takesSidewaysDrags} />
      <Stack.Screen name="ChartBuilder" component={ChartBuilderPage} />
      <Stack.Screen name="Chart" component={ChartPage} options={takesSidewaysDrags} />
      <Stack.Screen name="TrustedHosts" component={TrustedHostsPage} />
      <Stack.Screen name="SshKeys" component={SshKeysPage} />
      <Stack.Screen name="SshKey" component={SshKeyPage} />
      <Stack.Screen name="Browser" component={BrowserPage} />
      <Stack.Screen name="Structure" component={StructurePage} />
      <Stack.Screen name="Table" component={TablePage} options={takesSidewaysDrags} />
      <Stack.Screen name="RecordEditor" component={RecordEditorPage} />
      <Stack.Screen name="Blob" component={BlobPage} />
      <Stack.Screen name="Map" component={MapPage} options={takesSidewaysDrags} />
      <Stack.Screen name="AiSettings" component={AiSettingsPage} />
      <Stack.Screen name="ScriptEditor" component={ScriptEditorPage} />
      <Stack.Screen name="Routine" component={RoutinePage} options={takesSidewaysDrags} />
      <Stack.Screen name="Diagram" component={DiagramPage} options={takesSidewaysDrags} />
      <Stack.Screen name="Import" component={ImportPage} />
      <Stack.Screen name="DatabaseInfo" component={DatabaseInfoPage} />
      <Stack.Screen name="TableInfo" component={TableInfoPage} />
      <Stack.Screen name="Sessions" component={SessionsPage} />
      <Stack.Screen name="Jobs" component={JobsPage} />
      <Stack.Screen name="Job" component={JobPage} />
      <Stack.Screen name="Users" component={UsersPage} />
      <Stack.Screen name="User" component={UserPage} />
      <Stack.Screen name="About" component={AboutPage} />
    </Stack.Navigator>
  );
}
