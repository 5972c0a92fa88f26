import type { Ports } from '@core/ports/ports';
import { z } from 'zod';
import { RecordStore } from '../storage/RecordStore';
import { ConnectionKeychain, type UnlockedConnection } from './ConnectionKeychain';
import { type Connection, haveSameDestination, storedConnectionSchema } from './connection';
import { arePasswordsAlike } from './passwords';

/** Keeps each connection's record in storage and its passwords in the keychain. A change that fails changes neither. */
export class ConnectionStore {
  readonly records: RecordStore<Connection>;
  private readonly keychain: ConnectionKeychain;
  /**
   * Marks a connection while its destination changes. The app can be killed with one host in the record and another's
   * passwords in the keychain, so a marked connection gives out none.
   */
  private readonly moves: RecordStore<{ id: string }>;

  constructor(
    { storage, secrets }: Pick<Ports, 'storage' | 'secrets'>,
    onUnreadableRemoved: (id: string) => Promise<void>,
  ) {
    this.records = new RecordStore(storage, {
      name: 'connection',
      version: 1,
      schema: storedConnectionSchema,
      release: async (id) => {
        await this.keychain.erase(id);
        await this.endMove(id);
        await onUnreadableRemoved(id);
      },
    });
    this.keychain = new ConnectionKeychain(secrets);
    this.moves = new RecordStore(storage, { name: 'connectionMove', version: 1, schema: z.object({ id: z.string() }) });
  }

  async read(id: string): Promise<UnlockedConnection> {
    const connection = await this.records.get(id);
    return (await this.isMoving(id)) ? { connection, passwords: {} } : this.keychain.read(connection);
  }

  async write(before: UnlockedConnection | undefined, after: UnlockedConnection): Promise<void> {
    const { id } = after.connection;
    if (before && !haveSameDestination(before.connection, after.connection)) await this.moves.put({ id });
    await this.restoringOnFailure(before ?? { ...after, passwords: {} }, async () => {
      await this.keychain.write(after);
      await this.keychain.keepOnly(after);
      await this.records.put(after.connection);
    });
    await this.endMove(id);
  }

  async erase(before: UnlockedConnection): Promise<void> {
    const { id } = before.connection;
    await this.restoringOnFailure(before, async () => {
      await this.keychain.erase(id);
      await this.records.remove(id);
    });
    await this.endMove(id);
  }

  private async restoringOnFailure(before: UnlockedConnection, change: () => Promise<void>): Promise<void> {
    try {
      await change();
    } catch (error) {
      // A keychain that refused the change may refuse this too, and the first failure is the one to report.
      await Promise.allSettled([this.restore(before)]);
      throw error;
    }
  }

  private async restore(before: UnlockedConnection): Promise<void> {
    await Promise.allSettled([this.keychain.write(before), this.keychain.keepOnly(before)]);
    const { passwords } = await this.keychain.read(before.connection);
    if (arePasswordsAlike(passwords, before.passwords)) await this.endMove(before.connection.id);
  }

  private async isMoving(id: string): Promise<boolean> {
    return (await this.moves.ids()).includes(id);
  }

  private async endMove(id: string): Promise<void> {
    if (await this.isMoving(id)) await this.moves.remove(id);
  }
}
