import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { TapShield } from '@ui/components/TapShield';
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

/** On the phone an import runs when it is first read, so `getComponent` loads a page only when it opens. */
export function Router() {
  return (
    <Stack.Navigator
      screenOptions={{ headerShown: false }}
      layout={({ children, state }) => (
        <>
          {children}
          <TapShield scene={state.routes[state.index].key} />
        </>
      )}
    >
      <Stack.Screen name="Tabs" component={Tabs} />
      <Stack.Screen name="ConnectionEditor" getComponent={() => ConnectionEditorPage} />
      <Stack.Screen name="QueryEditor" getComponent={() => QueryEditorPage} options={takesSidewaysDrags} />
      <Stack.Screen name="ChartBuilder" getComponent={() => ChartBuilderPage} />
      <Stack.Screen name="Chart" getComponent={() => ChartPage} options={takesSidewaysDrags} />
      <Stack.Screen name="TrustedHosts" getComponent={() => TrustedHostsPage} />
      <Stack.Screen name="SshKeys" getComponent={() => SshKeysPage} />
      <Stack.Screen name="SshKey" getComponent={() => SshKeyPage} />
      <Stack.Screen name="Browser" getComponent={() => BrowserPage} />
      <Stack.Screen name="Structure" getComponent={() => StructurePage} />
      <Stack.Screen name="Table" getComponent={() => TablePage} options={takesSidewaysDrags} />
      <Stack.Screen name="RecordEditor" getComponent={() => RecordEditorPage} />
      <Stack.Screen name="Blob" getComponent={() => BlobPage} />
      <Stack.Screen name="Map" getComponent={() => MapPage} options={takesSidewaysDrags} />
      <Stack.Screen name="AiSettings" getComponent={() => AiSettingsPage} />
      <Stack.Screen name="ScriptEditor" getComponent={() => ScriptEditorPage} />
      <Stack.Screen name="Routine" getComponent={() => RoutinePage} options={takesSidewaysDrags} />
      <Stack.Screen name="Diagram" getComponent={() => DiagramPage} options={takesSidewaysDrags} />
      <Stack.Screen name="Import" getComponent={() => ImportPage} />
      <Stack.Screen name="DatabaseInfo" getComponent={() => DatabaseInfoPage} />
      <Stack.Screen name="TableInfo" getComponent={() => TableInfoPage} />
      <Stack.Screen name="Sessions" getComponent={() => SessionsPage} />
      <Stack.Screen name="Jobs" getComponent={() => JobsPage} />
      <Stack.Screen name="Job" getComponent={() => JobPage} />
      <Stack.Screen name="Users" getComponent={() => UsersPage} />
      <Stack.Screen name="User" getComponent={() => UserPage} />
      <Stack.Screen name="About" getComponent={() => AboutPage} />
    </Stack.Navigator>
  );
}
