import { CulvertError } from '@core/ports/errors';
import type { SecretId, SecretStore } from '@core/ports/secretStore';
import { z } from 'zod';
import type { SshKeyService } from '../sshKeys/SshKeyService';
import { readVersioned } from '../storage/readVersioned';
import type { UnlockedConnection } from './ConnectionKeychain';
import { type Connection, storedConnectionSchema } from './connection';
import { keyIdsOf, withOwnHardwareKeys } from './hops';
import { PASSWORD_KINDS } from './passwords';

const VERSION = 1;

const keySchema = z.object({
  name: z.string(),
  type: z.string(),
  bits: z.int(),
  publicKey: z.string(),
  fingerprint: z.string(),
  text: z.string(),
});

const parcelSchema = z.object({
  connection: storedConnectionSchema.omit({ id: true, keychainScope: true, secretAccess: true }),
  passwords: z.partialRecord(z.enum(PASSWORD_KINDS), z.string()),
  keys: z.array(keySchema),
});

/** A null parcel is a tombstone. */
const itemSchema = z.object({ version: z.literal(VERSION), parcel: parcelSchema.nullable() });

/** All that another device needs to use a connection. */
type Parcel = z.infer<typeof parcelSchema>;

/** A new connection has no `before`, and a deleted one no `after`. */
interface Change {
  id: string;
  before?: UnlockedConnection;
  after?: UnlockedConnection;
}

/** Connections in the synced keychain. Each is one item, so a password never arrives without the host that it is for. */
export class SyncedConnections {
  constructor(private readonly needs: { secrets: SecretStore; sshKeys: SshKeyService }) {}

  ids(): Promise<string[]> {
    return this.needs.secrets.listSynced('connection');
  }

  /** Makes one of the user's changes, and tells their other devices if the connection is synced or was. */
  async share({ id, before, after }: Change, changePhone: () => Promise<void>): Promise<void> {
    if (after?.connection.keychainScope === 'synced') await this.publish(id, await this.pack(after), changePhone);
    else if (before?.connection.keychainScope === 'synced') await this.publish(id, null, changePhone);
    else await changePhone();
  }

  /** What another device has done to a connection that this phone has as `own`. Its keys join the key library. */
  async collect(id: string, own?: Connection): Promise<UnlockedConnection | 'withdrawn' | 'nothingNew'> {
    if (own?.keychainScope === 'local') return 'nothingNew';
    const parcel = await this.read(id);
    if (parcel === 'withdrawn') return own ? 'withdrawn' : 'nothingNew';
    if (parcel === 'missing' || (own && own.editId === parcel.connection.editId)) return 'nothingNew';

    const { connection, passwords, keys } = parcel;
    for (const key of keys) await this.needs.sshKeys.adopt(key);
    const ssh = connection.ssh && withOwnHardwareKeys(connection.ssh, own?.ssh);
    const secretAccess = own?.secretAccess ?? 'whenUnlocked';
    return { connection: { ...connection, id, ssh, keychainScope: 'synced', secretAccess }, passwords };
  }

  /** Only a tombstone means `withdrawn`. An item can be missing because the keychain is off or still filling. */
  private async read(id: string): Promise<Parcel | 'withdrawn' | 'missing'> {
    const text = await this.needs.secrets.get(itemOf(id));
    if (text === null) return 'missing';
    const item = readVersioned(text, VERSION, itemSchema);
    if (item === 'newer') throw writtenByNewer();
    if (item === 'damaged') {
      throw new CulvertError('damaged', 'A connection in iCloud Keychain cannot be read.', {
        hint: 'Save it again on a device that has it.',
      });
    }
    return item.parcel ?? 'withdrawn';
  }

  private async pack({ connection, passwords }: UnlockedConnection): Promise<Parcel> {
    const keys = await Promise.all([...new Set(keyIdsOf(connection))].map((id) => this.needs.sshKeys.carry(id)));
    return { connection, passwords, keys: keys.filter((key) => key !== undefined) };
  }

  /** Writes a parcel or a tombstone and then makes the same change on the phone. If either fails, the item is put back. */
  private async publish(id: string, parcel: Parcel | null, changePhone: () => Promise<void>): Promise<void> {
    const before = await this.needs.secrets.get(itemOf(id));
    if (before !== null && readVersioned(before, VERSION, itemSchema) === 'newer') throw writtenByNewer();
    try {
      // Parsing drops the fields that stay on this phone.
      await this.write(id, JSON.stringify(itemSchema.parse({ version: VERSION, parcel })));
      await changePhone();
    } catch (error) {
      await Promise.allSettled([this.write(id, before)]);
      throw error;
    }
  }

  private write(id: string, text: string | null): Promise<void> {
    const { secrets } = this.needs;
    return text === null ? secrets.delete(itemOf(id)) : secrets.set(itemOf(id), text, 'whenUnlocked');
  }
}

function itemOf(ownerId: string): SecretId {
  return { ownerId, kind: 'connection', scope: 'synced' };
}

function writtenByNewer(): CulvertError {
  return new CulvertError('unsupported', 'A newer Culvert saved a connection in iCloud Keychain.', {
    hint: 'Update Culvert on this phone.',
  });
}
