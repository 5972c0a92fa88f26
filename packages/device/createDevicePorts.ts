import type { Ports } from '@core/ports/ports';
import { deviceNetwork } from '@modules/device-net';
import { deviceChip } from '@modules/secure-chip';
import { TdsClient } from '@modules/sql-driver';
import { SshTunnel } from '@modules/ssh-tunnel';
import { createKeyFiles } from '@modules/ssh-tunnel/keys';
import { createChipKeys } from '@modules/ssh-tunnel/keys/hardware/chipKeys';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { Platform } from 'react-native';
import { randomUUID } from 'react-native-quick-crypto';
import { ChatAiClient } from './ai/ChatAiClient';
import { createDeviceAppLinks } from './appLinks';
import { deviceBackgroundTask } from './backgroundTask';
import { iCloudFile } from './cloud/iCloudFile';
import { pickedCloudFile } from './cloud/pickedCloudFile';
import { deviceCrypto } from './deviceCrypto';
import { deviceKeyDerivations } from './deviceKeyDerivations';
import { createDeviceFiles } from './files/createDeviceFiles';
import { devicePdfPrinter } from './files/devicePdfPrinter';
import { deviceSqlite } from './files/deviceSqlite';
import { DeviceSecretStore } from './keychain/DeviceSecretStore';
import { iCloudKeychain } from './keychain/iCloudKeychain';
import { localKeychain } from './keychain/localKeychain';
import { deviceNfcReader } from './nfcReader';
import { devicePhotos } from './photos/devicePhotos';
import { watchForeground } from './watchForeground';
import { watchNetworkId } from './watchNetworkId';

/** The entry adds the home screen, which the widgets' package provides. */
export function createDevicePorts(): Omit<Ports, 'homeScreen'> {
  const inForeground = watchForeground();
  return {
    createSqlClient: () => new TdsClient(deviceNetwork),
    createTunnelClient: () => new SshTunnel(deviceNetwork, deviceCrypto),
    createAiClient: (endpoint) => new ChatAiClient(endpoint),
    secrets: new DeviceSecretStore(localKeychain, Platform.OS === 'ios' ? iCloudKeychain : undefined),
    storage: AsyncStorage,
    files: createDeviceFiles(inForeground),
    backgroundTask: deviceBackgroundTask,
    keyFiles: createKeyFiles(deviceCrypto, deviceKeyDerivations, deviceNfcReader),
    chipKeys: createChipKeys(deviceChip),
    appLinks: createDeviceAppLinks(),
    photos: devicePhotos,
    sqlite: deviceSqlite,
    pdfPrinter: devicePdfPrinter,
    cloudFile: Platform.OS === 'ios' ? iCloudFile : pickedCloudFile,
    networkId: watchNetworkId(inForeground),
    inForeground,
    newId: () => randomUUID(),
    now: () => new Date(),
  };
}
