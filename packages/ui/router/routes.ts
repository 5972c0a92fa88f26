import type { PrincipalName } from '@core/services/admin/users/principal';
import type { CellAddress } from '@core/services/blobs/cellAddress';
import type { ObjectName } from '@core/services/catalog/databaseObject';
import type { RowRef } from '@core/services/rows/row';
import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

export type TabRoutes = {
  Connections: undefined;
  Queries: undefined;
  Scripts: undefined;
  Charts: undefined;
  Settings: undefined;
};

type ConnectionParams = { connectionId: string };
type ObjectParams = ConnectionParams & ObjectName;

export type Routes = {
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  ConnectionEditor: { connectionId?: string };
  QueryEditor: { connectionId?: string; queryId?: string; sql?: string };
  ChartBuilder: { chartId?: string; queryId?: string };
  Chart: { chartId: string; refresh?: boolean };
  TrustedHosts: undefined;
  SshKeys: undefined;
  SshKey: { keyId: string };
  Table: ObjectParams;
  Browser: ConnectionParams;
  Structure: ObjectParams;
  RecordEditor: ObjectParams & { ref?: RowRef };
  Blob: CellAddress;
  Map: CellAddress;
  AiSettings: undefined;
  ScriptEditor: { scriptId: string };
  Routine: ObjectParams;
  Diagram: ConnectionParams;
  Import: ConnectionParams & { table?: ObjectName };
  DatabaseInfo: ConnectionParams;
  TableInfo: ObjectParams;
  Sessions: ConnectionParams;
  Jobs: ConnectionParams;
  Job: ConnectionParams & { jobId: string; name: string };
  Users: ConnectionParams;
  User: ConnectionParams & PrincipalName;
  About: undefined;
};

export type PageProps<Name extends keyof Routes> = NativeStackScreenProps<Routes, Name>;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends Routes {}
  }
}
