import type { Ports } from '@core/ports/ports';
import { type Watched, WatchedValue } from '@core/ports/watched';
import { TdsClient } from '@modules/sql-driver';
import { SshTunnel } from '@modules/ssh-tunnel';
import { createKeyFiles } from '@modules/ssh-tunnel/keys';
import { createChipKeys } from '@modules/ssh-tunnel/keys/hardware/chipKeys';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { nobleCrypto } from '../crypto/nobleCrypto';
import { nobleKeyDerivations } from '../keys/nobleKeyDerivations';
import { createRelayNetwork } from '../network/relayNetwork';
import { devPorts } from '../preview/devPorts';
import { browserCloudFile } from './browserCloudFile';
import { browserFiles } from './browserFiles';
import { browserKeychain } from './browserKeychain';
import { browserPdfPrinter } from './browserPdfPrinter';
import { browserPhotos } from './browserPhotos';
import { previewAiClient } from './previewAiClient';
import { previewBackgroundTask } from './previewBackgroundTask';
import { SoftwareNfcReader } from './SoftwareNfcReader';
import { createSoftwareChip } from './softwareChip';
import { sqlJsSqlite } from './sqlJsSqlite';

const TAP_AFTER_MS = 2000;

/** The ports as a browser can provide them. Driver and tunnel are the real ones, over the relay's sockets. */
export function createPreviewPorts(): Omit<Ports, 'homeScreen' | 'appLinks'> {
  const network = createRelayNetwork(`ws://127.0.0.1:${devPorts.relay}`);
  const nfc = new SoftwareNfcReader(() => new Promise((resolve) => setTimeout(resolve, TAP_AFTER_MS)));
  return {
    createSqlClient: () => new TdsClient(network),
    createTunnelClient: () => new SshTunnel(network, nobleCrypto),
    createAiClient: () => previewAiClient,
    secrets: browserKeychain,
    storage: AsyncStorage,
    files: browserFiles,
    backgroundTask: previewBackgroundTask,
    keyFiles: createKeyFiles(nobleCrypto, nobleKeyDerivations, nfc),
    chipKeys: createChipKeys(createSoftwareChip(AsyncStorage)),
    photos: browserPhotos,
    sqlite: sqlJsSqlite,
    pdfPrinter: browserPdfPrinter,
    cloudFile: browserCloudFile,
    networkId: watchWindow(['online', 'offline'], () => (navigator.onLine ? 'browser' : null)),
    inForeground: watchWindow(['visibilitychange'], () => !document.hidden),
    newId: () => crypto.randomUUID(),
    now: () => new Date(),
  };
}

function watchWindow<Value>(events: string[], read: () => Value): Watched<Value> {
  const watched = new WatchedValue(read());
  for (const event of events) window.addEventListener(event, () => watched.set(read()));
  return watched;
}
