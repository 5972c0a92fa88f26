import type { Ports } from '@core/ports/ports';
import { AiService } from './ai/AiService';
import { BlobService } from './blobs/BlobService';
import { CatalogService } from './catalog/CatalogService';
import { ChartService } from './charts/ChartService';
import { ConnectionService } from './connections/ConnectionService';
import { EditorService } from './editor/EditorService';
import { HostKeyService } from './hostKeys/HostKeyService';
import { LinkService } from './links/LinkService';
import { QueryService } from './queries/QueryService';
import { RoutineService } from './routines/RoutineService';
import { RowService } from './rows/RowService';
import { ScriptService } from './scripts/ScriptService';
import { SettingsService } from './settings/SettingsService';
import { RecentConnections } from './shortcuts/RecentConnections';
import { SshKeyService } from './sshKeys/SshKeyService';
import { StructureService } from './structure/StructureService';
import { ConnectionSyncService } from './sync/ConnectionSyncService';
import { QuerySyncService } from './sync/QuerySyncService';
import { WidgetService } from './widgets/WidgetService';

/** Builds every service. Each takes the ports and the other services that its constructor names. */
export function createServices(ports: Ports) {
  const settings = new SettingsService(ports);
  const hostKeys = new HostKeyService(ports);
  const sshKeys = new SshKeyService(ports);
  const connections = new ConnectionService({ ...ports, sshKeys });
  const links = new LinkService({ ...ports, connections, hostKeys, sshKeys });
  const queries = new QueryService(ports);
  const editor = new EditorService({ ...ports, connections, links, queries, settings });
  const charts = new ChartService({ ...ports, connections, links, queries });
  const widgets = new WidgetService({ ...ports, charts });
  const catalog = new CatalogService({ links });
  const structure = new StructureService({ links });
  const rows = new RowService({ links });
  const blobs = new BlobService({ ...ports, rows });
  const ai = new AiService({ ...ports, links });
  const querySync = new QuerySyncService({ ...ports, queries });
  const connectionSync = new ConnectionSyncService({ ...ports, connections });
  const recentConnections = new RecentConnections(ports);
  const scripts = new ScriptService({ ...ports, links });
  const routines = new RoutineService({ ...ports, links, settings });
  const portsForScreens = { networkId: ports.networkId, files: ports.files, appLinks: ports.appLinks };
  return {
    ...portsForScreens,
    settings,
    hostKeys,
    sshKeys,
    connections,
    links,
    queries,
    editor,
    charts,
    widgets,
    catalog,
    structure,
    rows,
    blobs,
    ai,
    querySync,
    connectionSync,
    recentConnections,
    scripts,
    routines,
  };
}

export type Services = ReturnType<typeof createServices>;
