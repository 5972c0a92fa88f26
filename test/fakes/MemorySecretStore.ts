import { CulvertError } from '@core/ports/errors';
import type { SecretAccess, SecretId, SecretKind, SecretStore } from '@core/ports/secretStore';

const keyOf = ({ scope, ownerId, kind }: SecretId) => `${scope}/${ownerId}/${kind}`;

export class MemorySecretStore implements SecretStore {
  readonly items = new Map<string, { value: string; access: SecretAccess }>();
  canSync = true;
  state: 'unlocked' | 'locked' | 'refusing' = 'unlocked';

  async get(id: SecretId) {
    const item = this.items.get(keyOf(id));
    this.admit(item?.access);
    return item?.value ?? null;
  }

  async set(id: SecretId, value: string, access: SecretAccess) {
    this.admit(access);
    this.items.set(keyOf(id), { value, access });
  }

  async delete(id: SecretId) {
    this.admit();
    this.items.delete(keyOf(id));
  }

  async listSynced(kind: SecretKind) {
    this.admit();
    return [...this.items.keys()].flatMap((key) => key.match(`^synced/(.+)/${kind}$`)?.[1] ?? []);
  }

  /** Does what iCloud Keychain does in its own time. */
  deliverTo(other: MemorySecretStore) {
    for (const [key, item] of this.items) if (key.startsWith('synced/')) other.items.set(key, item);
  }

  private admit(access?: SecretAccess) {
    if (this.state === 'refusing') throw new CulvertError('permissionDenied', 'The keychain refused access.');
    if (this.state === 'locked' && access === 'whenUnlocked') {
      throw new CulvertError('deviceLocked', 'The keychain is locked.');
    }
  }
}
