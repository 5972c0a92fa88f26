import type { Ports } from '@core/ports/ports';
import { AdminService } from './admin/AdminService';
import { AiService } from './ai/AiService';
import { BlobService } from './blobs/BlobService';
import { CatalogService } from './catalog/CatalogService';
import { ChartService } from './charts/ChartService';
import { ConnectionService } from './connections/ConnectionService';
import { DiagramService } from './diagram/DiagramService';
import { EditorService } from './editor/EditorService';
import { ExportService } from './export/ExportService';
import { HostKeyService } from './hostKeys/HostKeyService';
import { ImportService } from './import/ImportService';
import { LinkService } from './links/LinkService';
import { QueryService } from './queries/QueryService';
import { RoutineService } from './routines/RoutineService';
import { RowService } from './rows/RowService';
import { ScriptService } from './scripts/ScriptService';
import { SettingsService } from './settings/SettingsService';
import { RecentConnections } from './shortcuts/RecentConnections';
import { SshKeyService } from './sshKeys/SshKeyService';
import { UnreadableService } from './storage/UnreadableService';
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
  const charts = new ChartService({ ...ports, connections, links, queries });
  const rows = new RowService({ links });
  const catalog = new CatalogService({ links });

  const services = {
    networkId: ports.networkId,
    files: ports.files,
    appLinks: ports.appLinks,
    settings,
    hostKeys,
    sshKeys,
    connections,
    links,
    queries,
    charts,
    catalog,
    rows,
    editor: new EditorService({ ...ports, connections, links, queries, settings }),
    widgets: new WidgetService({ ...ports, charts }),
    structure: new StructureService({ links }),
    blobs: new BlobService({ ...ports, rows }),
    ai: new AiService({ ...ports, links }),
    querySync: new QuerySyncService({ ...ports, queries }),
    connectionSync: new ConnectionSyncService({ ...ports, connections }),
    recentConnections: new RecentConnections(ports),
    scripts: new ScriptService({ ...ports, links }),
    routines: new RoutineService({ ...ports, links, settings }),
    diagrams: new DiagramService({ ...ports, links }),
    exports: new ExportService({ ...ports, links }),
    admin: new AdminService({ links }),
    imports: new ImportService({ ...ports, links, catalog }),
  };
  const unreadable = new UnreadableService({
    connections: [connections.unreadable],
    sshKeys: [sshKeys.unreadable],
    hostKeys: [hostKeys.unreadable],
    queries: [queries.unreadable],
    scripts: [services.scripts.unreadable],
    charts: [charts.unreadable],
    ai: [services.ai.unreadable],
    settings: [
      settings.unreadable,
      links.unreadable,
      charts.unreadableCaches,
      services.editor.unreadable,
      services.widgets.unreadable,
      services.querySync.unreadable,
      services.recentConnections.unreadable,
    ],
  });
  return { ...services, unreadable };
}

export type Services = ReturnType<typeof createServices>;
