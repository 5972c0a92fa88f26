import type { SecretAccess, SecretId, SecretKind, SecretStore } from '@core/ports/secretStore';
import type { Keychain, SyncedKeychain } from './Keychain';

/** The one that a locked phone can read comes first. */
const ACCESSES: SecretAccess[] = ['afterFirstUnlock', 'whenUnlocked'];

/** Users' keychains hold these names, so they must never change. */
function itemName({ scope, ownerId, kind }: SecretId, access: SecretAccess): string {
  return `${scope}.${ownerId}.${kind}.${access}`;
}

/**
 * Overwriting an item keeps its access class, so each class has an item name of its own. A change of access writes the
 * new item before it removes the old, and the secret is never missing in between.
 */
export class DeviceSecretStore implements SecretStore {
  constructor(
    private readonly local: Keychain,
    private readonly synced?: SyncedKeychain,
  ) {}

  get canSync(): boolean {
    return this.synced !== undefined;
  }

  async get(id: SecretId): Promise<string | null> {
    for (const access of ACCESSES) {
      const value = await this.keychainOf(id).read(itemName(id, access));
      if (value !== null) return value;
    }
    return null;
  }

  async set(id: SecretId, value: string, access: SecretAccess): Promise<void> {
    const otherAccess = access === 'whenUnlocked' ? 'afterFirstUnlock' : 'whenUnlocked';
    await this.keychainOf(id).write(itemName(id, access), value, access);
    await this.keychainOf(id).remove(itemName(id, otherAccess));
  }

  async delete(id: SecretId): Promise<void> {
    for (const access of ACCESSES) await this.keychainOf(id).remove(itemName(id, access));
  }

  async listSynced(wanted: SecretKind): Promise<string[]> {
    const names = (await this.synced?.names()) ?? [];
    return names.map((name) => name.split('.')).flatMap(([, ownerId, kind]) => (kind === wanted ? ownerId : []));
  }

  private keychainOf({ scope }: SecretId): Keychain {
    return scope === 'synced' && this.synced ? this.synced : this.local;
  }
}
