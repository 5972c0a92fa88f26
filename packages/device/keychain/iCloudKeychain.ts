import { platformCodeOf } from '@core/ports/networkErrors';
import {
  ACCESSIBLE,
  ERROR_CODE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
} from 'react-native-keychain';
import { type Keychain, keychainFailed, keychainLocked, keychainRefused } from './Keychain';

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

/** Items that iCloud Keychain carries to the user's other devices. */
export const iCloudKeychain: Keychain = {
  async read(service) {
    const item = await getGenericPassword({ service, cloudSync: true }).catch(explain);
    return item ? item.password : null;
  },

  async write(service, value, access) {
    // The library deletes and then adds. Reading first makes a locked phone fail before the old value is gone.
    if ((await iCloudKeychain.read(service)) === value) return;
    const options = { service, cloudSync: true, accessible: ACCESS_CLASSES[access] };
    await setGenericPassword(ACCOUNT, value, options).catch(explain);
  },

  async remove(service) {
    await resetGenericPassword({ service, cloudSync: true }).catch(explain);
  },
};
