import type { Ports } from '@core/ports/ports';
import { RecordStore } from '../storage/RecordStore';
import { ConnectionKeychain, type UnlockedConnection } from './ConnectionKeychain';
import { type Connection, storedConnectionSchema } from './connection';

/** Keeps each connection's record in storage and its passwords in the keychain. A change that fails changes neither. */
export class ConnectionStore {
  readonly records: RecordStore<Connection>;
  readonly keychain: ConnectionKeychain;

  constructor({ storage, secrets }: Pick<Ports, 'storage' | 'secrets'>) {
    this.records = new RecordStore(storage, { name: 'connection', version: 1, schema: storedConnectionSchema });
    this.keychain = new ConnectionKeychain(secrets);
  }

  async read(id: string): Promise<UnlockedConnection> {
    return this.keychain.read(await this.records.get(id));
  }

  write(before: UnlockedConnection | undefined, after: UnlockedConnection): Promise<void> {
    return this.restoringOnFailure(before ?? { ...after, passwords: {} }, async () => {
      await this.keychain.write(after);
      await this.records.put(after.connection);
    });
  }

  erase(before: UnlockedConnection): Promise<void> {
    return this.restoringOnFailure(before, async () => {
      await this.keychain.keepOnly({ ...before, passwords: {} });
      await this.records.remove(before.connection.id);
    });
  }

  private async restoringOnFailure(before: UnlockedConnection, change: () => Promise<void>): Promise<void> {
    try {
      await change();
    } catch (error) {
      // A keychain that refused the change may refuse this too, and the first failure is the one to report.
      await Promise.allSettled([this.keychain.write(before), this.keychain.keepOnly(before)]);
      throw error;
    }
  }
}
