import { platformCodeOf } from '@core/ports/networkErrors';
import {
  ACCESSIBLE,
  ERROR_CODE,
  getAllInternetCredentialServers,
  getInternetCredentials,
  resetInternetCredentials,
  setInternetCredentials,
} from 'react-native-keychain';
import { keychainFailed, keychainLocked, keychainRefused, type SyncedKeychain } from './Keychain';

const ACCOUNT = 'Culvert';

const ACCESS_CLASSES = {
  whenUnlocked: ACCESSIBLE.WHEN_UNLOCKED,
  afterFirstUnlock: ACCESSIBLE.AFTER_FIRST_UNLOCK,
};

function explain(error: unknown): never {
  const code = platformCodeOf(error);
  if (code === ERROR_CODE.AUTH_INTERACTION_NOT_ALLOWED) throw keychainLocked(error);
  if (code === ERROR_CODE.AUTH_CANCELED || code === ERROR_CODE.AUTH_ERROR) throw keychainRefused(error);
  throw keychainFailed(error);
}

/**
 * Items that iCloud Keychain carries to the user's other devices. They are internet passwords, with their name as the
 * server, because the library can list no other synced items.
 */
export const iCloudKeychain: SyncedKeychain = {
  names: () => getAllInternetCredentialServers({ cloudSync: true }).catch(explain),

  async read(server) {
    const item = await getInternetCredentials(server, { cloudSync: true }).catch(explain);
    return item ? item.password : null;
  },

  async write(server, value, access) {
    // The library deletes and then adds. Reading first makes a locked phone fail before the old value is gone.
    if ((await iCloudKeychain.read(server)) === value) return;
    const options = { cloudSync: true, accessible: ACCESS_CLASSES[access] };
    await setInternetCredentials(server, ACCOUNT, value, options).catch(explain);
  },

  async remove(server) {
    await resetInternetCredentials({ server, cloudSync: true }).catch(explain);
  },
};
