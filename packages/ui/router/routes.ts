import type { CellAddress } from '@core/services/blobs/cellAddress';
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

type ObjectParams = { connectionId: string; schema: string; name: string };

export type Routes = {
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  ConnectionEditor: { connectionId?: string };
  QueryEditor: { connectionId?: string; queryId?: string };
  ChartBuilder: { chartId?: string; queryId?: string };
  Chart: { chartId: string; refresh?: boolean };
  TrustedHosts: undefined;
  SshKeys: undefined;
  SshKey: { keyId: string };
  Table: ObjectParams;
  Browser: { connectionId: string };
  Structure: ObjectParams;
  RecordEditor: ObjectParams & { ref?: RowRef };
  Blob: CellAddress;
  Map: CellAddress;
  AiSettings: undefined;
  ScriptEditor: { scriptId: string };
  Routine: ObjectParams;
  Diagram: { connectionId: string };
  About: undefined;
};

export type PageProps<Name extends keyof Routes> = NativeStackScreenProps<Routes, Name>;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends Routes {}
  }
}
