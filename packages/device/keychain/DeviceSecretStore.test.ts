import type { SecretId } from '@core/ports/secretStore';
import { iosKeychain } from '@test/fakes/iosKeychain';
import { DeviceSecretStore } from './DeviceSecretStore';
import { iCloudKeychain } from './iCloudKeychain';
import { localKeychain } from './localKeychain';

jest.mock('expo-secure-store', () => require('@test/fakes/iosKeychain').expoSecureStore);
jest.mock('react-native-keychain', () => require('@test/fakes/iosKeychain').reactNativeKeychain);

const store = new DeviceSecretStore(localKeychain, iCloudKeychain);
const idIn = (scope): SecretId => ({ ownerId: 'c1', kind: 'dbPassword', scope });

beforeEach(() => iosKeychain.reset());

it.each([
  ['local', 'afterFirstUnlock', 'whenUnlocked', 'WhenUnlockedThisDeviceOnly'],
  ['local', 'whenUnlocked', 'afterFirstUnlock', 'AfterFirstUnlockThisDeviceOnly'],
  ['synced', 'afterFirstUnlock', 'whenUnlocked', 'WhenUnlocked'],
  ['synced', 'whenUnlocked', 'afterFirstUnlock', 'AfterFirstUnlock'],
])('leaves one %s item when its access goes from %s to %s, of the class %s', async (scope, from, to, accessClass) => {
  await store.set(idIn(scope), 'old', from);

  await store.set(idIn(scope), 'new', to);

  expect([...iosKeychain.items]).toEqual([
    [`${scope}.c1.dbPassword.${to}`, { value: 'new', accessClass, isSynced: scope === 'synced' }],
  ]);
});

describe.each(['local', 'synced'])('a %s secret', (scope) => {
  const id = idIn(scope);

  it.each(['new', ''])('can be replaced with "%s"', async (value) => {
    await store.set(id, 'old', 'whenUnlocked');

    await store.set(id, value, 'whenUnlocked');

    expect(await store.get(id)).toBe(value);
  });

  it.each(['whenUnlocked', 'afterFirstUnlock'])('is gone once deleted, when its access was %s', async (access) => {
    await store.set(id, 'old', access);

    await store.delete(id);

    expect(await store.get(id)).toBeNull();
  });

  it('is reported as locked away, not as missing', async () => {
    await store.set(id, 'old', 'whenUnlocked');
    iosKeychain.isLocked = true;

    await expect(store.get(id)).rejects.toMatchObject({ code: 'deviceLocked' });
  });

  it('can be read on a locked phone when it was saved for background work', async () => {
    await store.set(id, 'old', 'afterFirstUnlock');
    iosKeychain.isLocked = true;

    expect(await store.get(id)).toBe('old');
  });

  it('survives a save that fails on a locked phone', async () => {
    await store.set(id, 'old', 'whenUnlocked');
    iosKeychain.isLocked = true;

    await expect(store.set(id, 'new', 'whenUnlocked')).rejects.toMatchObject({ code: 'deviceLocked' });

    iosKeychain.isLocked = false;
    expect(await store.get(id)).toBe('old');
  });

  it.each([
    ['User canceled the operation.', 'permissionDenied', 'E_AUTH_CANCELED'],
    ['Authentication failed.', 'permissionDenied', 'E_AUTH_ERROR'],
    ['I/O error.', 'storage', 'E_STORAGE_ACCESS_ERROR'],
  ])('reports "%s" as %s', async (message, expected, code) => {
    iosKeychain.failure = { code, message };

    await expect(store.get(id)).rejects.toMatchObject({ code: expected });
  });
});

it('lists the owners of synced items of one kind', async () => {
  await store.set({ ownerId: 'c2', kind: 'connection', scope: 'synced' }, 'new', 'whenUnlocked');
  await store.set({ ownerId: 'c3', kind: 'connection', scope: 'local' }, 'new', 'whenUnlocked');
  await store.set(idIn('synced'), 'new', 'whenUnlocked');

  expect(await store.listSynced('connection')).toEqual(['c2']);
});

it('reports a local delete that silently did nothing', async () => {
  await store.set(idIn('local'), 'old', 'whenUnlocked');
  iosKeychain.ignoresDeletes = true;

  await expect(store.delete(idIn('local'))).rejects.toMatchObject({ code: 'storage' });
});

it('keeps a synced secret on the phone where no keychain syncs', async () => {
  await new DeviceSecretStore(localKeychain).set(idIn('synced'), 'new', 'whenUnlocked');

  expect([...iosKeychain.items.values()]).toMatchObject([{ value: 'new', isSynced: false }]);
});
