import { randomUUID } from 'node:crypto';
import type { Ports } from '@core/ports/ports';
import { WatchedValue } from '@core/ports/watched';
import { nodeCrypto } from '@dev/crypto/nodeCrypto';
import { nobleKeyDerivations } from '@dev/keys/nobleKeyDerivations';
import { MemoryAppLinks } from '@dev/standIns/MemoryAppLinks';
import { MemoryHomeScreen } from '@dev/standIns/MemoryHomeScreen';
import { SoftwareNfcReader } from '@dev/standIns/SoftwareNfcReader';
import { createSoftwareChip } from '@dev/standIns/softwareChip';
import { sqlJsSqlite } from '@dev/standIns/sqlJsSqlite';
import { createKeyFiles } from '@modules/ssh-tunnel/keys';
import { createChipKeys } from '@modules/ssh-tunnel/keys/hardware/chipKeys';
import { FakeAiClient } from '@test/fakes/FakeAiClient';
import { FakeBackgroundTask } from '@test/fakes/FakeBackgroundTask';
import { FakeBastion } from '@test/fakes/FakeBastion';
import { FakeFiles } from '@test/fakes/FakeFiles';
import { FakePdfPrinter } from '@test/fakes/FakePdfPrinter';
import { FakePhotos } from '@test/fakes/FakePhotos';
import { FakeSqlClient } from '@test/fakes/FakeSqlClient';
import { MemoryCloudFile } from '@test/fakes/MemoryCloudFile';
import { MemorySecretStore } from '@test/fakes/MemorySecretStore';
import { MemoryStorage } from '@test/fakes/MemoryStorage';

/** The ports of a freshly installed phone, all fake unless a test hands in others. */
export function createTestPorts(overrides: Partial<Ports> = {}) {
  const fakes = {
    createSqlClient: () => new FakeSqlClient(),
    createTunnelClient: new FakeBastion().createTunnelClient,
    createAiClient: new FakeAiClient().create,
    secrets: new MemorySecretStore(),
    storage: new MemoryStorage(),
    files: new FakeFiles(),
    backgroundTask: new FakeBackgroundTask(),
    keyFiles: createKeyFiles(nodeCrypto, nobleKeyDerivations, new SoftwareNfcReader()),
    chipKeys: createChipKeys(createSoftwareChip(new MemoryStorage())),
    homeScreen: new MemoryHomeScreen(),
    appLinks: new MemoryAppLinks(),
    photos: new FakePhotos(),
    sqlite: sqlJsSqlite,
    pdfPrinter: new FakePdfPrinter(),
    cloudFile: new MemoryCloudFile(),
    networkId: new WatchedValue<string | null>('wifi'),
    inForeground: new WatchedValue(true),
    newId: randomUUID,
    now: () => new Date(),
  } satisfies Ports;
  return Object.assign(fakes, overrides);
}

export type TestPorts = ReturnType<typeof createTestPorts>;
