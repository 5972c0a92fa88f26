import { StagedError } from '@core/ports/errors';
import type { KeyValueStore } from '@core/ports/keyValueStore';
import { z } from 'zod';
import { type HoldsUnreadable, RecordStore } from '../storage/RecordStore';
import type { Requester } from './ConnectAttempt';

const refusalSchema = z.object({
  id: z.string(),
  stage: z.enum(['sshSignIn', 'login']),
  /** A bastion counts a sign-in that is given up at its question as a failed one too. */
  code: z.enum(['signInRefused', 'needsUser']),
  message: z.string(),
});

type Refusal = z.infer<typeof refusalSchema>;

/**
 * The connections whose last sign-in was refused. They are stored, since background work starts in a new process,
 * and also held in memory, so that a full disk cannot bring a retry about.
 */
export class RefusedLogins {
  readonly unreadable: HoldsUnreadable;
  private readonly store: RecordStore<Refusal>;
  private readonly inMemory = new Map<string, Refusal>();

  constructor(storage: KeyValueStore) {
    this.store = new RecordStore(storage, { name: 'refusedLogin', version: 1, schema: refusalSchema });
    this.unreadable = this.store;
  }

  async throwIfRefused(id: string, requester: Requester): Promise<void> {
    if (requester === 'user') return;
    const stored = await this.store.find(id);
    const refusal = this.inMemory.get(id) ?? stored;
    if (!refusal || (refusal.code === 'needsUser' && requester === 'screen')) return;
    throw new StagedError(refusal.stage, refusal.code, refusal.message, {
      hint: 'Culvert has not tried again, since that could lock the account. Check the connection, then reconnect.',
    });
  }

  async rememberIfRefused(id: string, { stage, code, message }: StagedError): Promise<void> {
    const refusal = refusalSchema.safeParse({ id, stage, code, message }).data;
    if (!refusal) return;
    this.inMemory.set(id, refusal);
    await this.store.put(refusal).catch(() => undefined);
  }

  async forget(id: string): Promise<void> {
    this.inMemory.delete(id);
    await this.store.remove(id).catch(() => undefined);
  }
}
