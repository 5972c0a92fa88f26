import { StagedError } from '@core/ports/errors';
import type { KeyValueStore } from '@core/ports/keyValueStore';
import { z } from 'zod';
import { RecordStore } from '../storage/RecordStore';

const refusalSchema = z.object({ id: z.string(), message: z.string() });

/**
 * The connections whose last sign-in was refused. They are stored, since background work starts in a new process,
 * and also held in memory, so that a full disk cannot bring a retry about.
 */
export class RefusedLogins {
  private readonly store: RecordStore<z.infer<typeof refusalSchema>>;
  private readonly messages = new Map<string, string>();

  constructor(storage: KeyValueStore) {
    this.store = new RecordStore(storage, { name: 'refusedLogin', version: 1, schema: refusalSchema });
  }

  async throwIfRefused(id: string): Promise<void> {
    const message = this.messages.get(id) ?? (await this.store.find(id))?.message;
    if (message === undefined) return;
    throw new StagedError('login', 'signInRefused', message, {
      hint: 'Culvert has not tried again, since that could lock the account. Check the connection, then reconnect.',
    });
  }

  async remember(id: string, message: string): Promise<void> {
    this.messages.set(id, message);
    await this.store.put({ id, message }).catch(() => undefined);
  }

  async forget(id: string): Promise<void> {
    this.messages.delete(id);
    await this.store.remove(id).catch(() => undefined);
  }
}
