import type { AiClient, AiEndpoint } from './aiClient';
import type { AppLinks } from './appLinks';
import type { BackgroundTask } from './backgroundTask';
import type { CloudFile } from './cloudFile';
import type { Files } from './files';
import type { HomeScreen } from './homeScreen';
import type { KeyFiles } from './keyFiles';
import type { KeyValueStore } from './keyValueStore';
import type { PdfPrinter } from './pdfPrinter';
import type { Photos } from './photos';
import type { SecretStore } from './secretStore';
import type { ChipKeys } from './secureChip';
import type { SqlClient } from './sqlClient';
import type { Sqlite } from './sqlite';
import type { TunnelClient } from './tunnelClient';
import type { Watched } from './watched';

/** All that the core needs from the outside. The phone's entry, the dev entry and the tests each build one. */
export interface Ports {
  createSqlClient(): SqlClient;
  createTunnelClient(): TunnelClient;
  createAiClient(endpoint: AiEndpoint): AiClient;
  secrets: SecretStore;
  storage: KeyValueStore;
  files: Files;
  backgroundTask: BackgroundTask;
  keyFiles: KeyFiles;
  chipKeys: ChipKeys;
  homeScreen: HomeScreen;
  appLinks: AppLinks;
  photos: Photos;
  sqlite: Sqlite;
  pdfPrinter: PdfPrinter;
  cloudFile: CloudFile;
  /** Tells one network from the next, and is null when there is none. A network with no internet still counts. */
  networkId: Watched<string | null>;
  inForeground: Watched<boolean>;
  newId(): string;
  now(): Date;
}
