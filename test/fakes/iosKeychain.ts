/** The iOS keychain under both of its libraries, as their Swift and Objective-C sources behave. */
export const iosKeychain = {
  items: new Map<string, { value: string; accessClass: string; isSynced: boolean }>(),
  isLocked: false,
  ignoresDeletes: false,
  /** Makes every read and write fail. */
  failure: undefined as { code: string; message: string } | undefined,

  reset(): void {
    Object.assign(this, { items: new Map(), isLocked: false, ignoresDeletes: false, failure: undefined });
  },
};

const LOCKED = { code: 'E_AUTH_INTERACTION_NOT_ALLOWED', message: 'User interaction is not allowed.' };

function requireAccess(accessClass = ''): void {
  const isShut = iosKeychain.isLocked && accessClass.startsWith('WhenUnlocked');
  const failure = isShut ? LOCKED : iosKeychain.failure;
  if (failure) throw Object.assign(new Error(failure.message), { code: failure.code });
}

function read(name: string, isSynced: boolean): string | null {
  const item = iosKeychain.items.get(name);
  requireAccess(item?.accessClass);
  return item?.isSynced === isSynced ? item.value : null;
}

function remove(name: string, isSynced: boolean): void {
  if (iosKeychain.items.get(name)?.isSynced === isSynced && !iosKeychain.ignoresDeletes) iosKeychain.items.delete(name);
}

export const expoSecureStore = {
  WHEN_UNLOCKED_THIS_DEVICE_ONLY: 'WhenUnlockedThisDeviceOnly',
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'AfterFirstUnlockThisDeviceOnly',
  getItemAsync: async (name) => read(name, false),
  deleteItemAsync: async (name) => remove(name, false),
  async setItemAsync(name, value, { keychainAccessible }) {
    const accessClass = iosKeychain.items.get(name)?.accessClass ?? keychainAccessible;
    requireAccess(accessClass);
    iosKeychain.items.set(name, { value, accessClass, isSynced: false });
  },
};

export const reactNativeKeychain = {
  ACCESSIBLE: { WHEN_UNLOCKED: 'WhenUnlocked', AFTER_FIRST_UNLOCK: 'AfterFirstUnlock' },
  ERROR_CODE: {
    AUTH_INTERACTION_NOT_ALLOWED: LOCKED.code,
    AUTH_CANCELED: 'E_AUTH_CANCELED',
    AUTH_ERROR: 'E_AUTH_ERROR',
  },
  getAllInternetCredentialServers: async ({ cloudSync = false }) =>
    [...iosKeychain.items].filter(([, item]) => item.isSynced === cloudSync).map(([name]) => name),
  resetInternetCredentials: async ({ server, cloudSync = false }) => remove(server, cloudSync),
  async getInternetCredentials(server, { cloudSync = false }) {
    const password = read(server, cloudSync);
    return password !== null && { password };
  },
  async setInternetCredentials(server, _account, value, { cloudSync = false, accessible }) {
    remove(server, cloudSync);
    requireAccess(accessible);
    iosKeychain.items.set(server, { value, accessClass: accessible, isSynced: cloudSync });
  },
};
