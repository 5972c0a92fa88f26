import { messageOf } from '@core/ports/errors';
import * as SecureStore from 'expo-secure-store';
import { type Keychain, keychainFailed, keychainLocked, keychainRefused } from './Keychain';

const ACCESS_CLASSES = {
  whenUnlocked: SecureStore.WHEN_UNLOCKED_THIS_DEVICE_ONLY,
  afterFirstUnlock: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
};

/** expo-secure-store gives every keychain failure the same code, so only its text tells them apart. */
function explain(error: unknown): never {
  const message = messageOf(error);
  if (message.includes('User interaction is not allowed')) throw keychainLocked(error);
  if (/User canceled|Authentication failed/.test(message)) throw keychainRefused(error);
  throw keychainFailed(error);
}

/** Items that never leave this phone, not even in a backup. */
export const localKeychain: Keychain = {
  read: (name) => SecureStore.getItemAsync(name).catch(explain),

  write: (name, value, access) =>
    SecureStore.setItemAsync(name, value, { keychainAccessible: ACCESS_CLASSES[access] }).catch(explain),

  async remove(name) {
    await SecureStore.deleteItemAsync(name).catch(explain);
    // On iOS the library does not report a delete that failed.
    if ((await localKeychain.read(name)) !== null) throw keychainFailed();
  },
};
