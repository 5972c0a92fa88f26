import { TaskQueue } from '@core/async/TaskQueue';
import { shareFile } from '@core/files/shareFile';
import { type CloudFile, SYNC_FILE_NAME } from '@core/ports/cloudFile';
import type { Ports } from '@core/ports/ports';
import { type Unsubscribe, type Watched, WatchedValue } from '@core/ports/watched';
import { utf8ToBytes } from '@noble/hashes/utils.js';
import { z } from 'zod';
import type { QueryService } from '../queries/QueryService';
import { type HoldsUnreadable, RecordStore } from '../storage/RecordStore';
import { exchangeQueries } from './exchangeQueries';
import { onChanceToSync } from './onChanceToSync';
import { formatSyncFile, parseSyncFile } from './syncFile';

const ID = 'queries';

/** There is such a record only while sync is on. */
const setupSchema = z.object({ id: z.literal(ID), address: z.string(), syncedAt: z.iso.datetime().optional() });

export type SyncSetup = z.infer<typeof setupSchema>;

interface Needs extends Pick<Ports, 'storage' | 'cloudFile' | 'files' | 'networkId' | 'inForeground' | 'now'> {
  queries: QueryService;
}

/** Decides when saved queries are synced, and tells how that went. */
export class QuerySyncService {
  readonly revision: Watched<number>;
  readonly fileKind: CloudFile['kind'];
  /** Why the last sync failed, if it did. */
  readonly problem = new WatchedValue<unknown>(undefined);
  readonly unreadable: HoldsUnreadable;
  private readonly store: RecordStore<SyncSetup>;
  private readonly turns = new TaskQueue();
  private waiting?: Promise<void>;

  constructor(private readonly needs: Needs) {
    this.store = new RecordStore(needs.storage, { name: 'sync', version: 1, schema: setupSchema });
    this.revision = this.store.revision;
    this.fileKind = needs.cloudFile.kind;
    this.unreadable = this.store;
  }

  /** Null while sync is off. */
  async setup(): Promise<SyncSetup | null> {
    return (await this.store.list()).records[0] ?? null;
  }

  /** Sync stays off if the user closes the picker, or picks something that is not a sync file. */
  async turnOn(): Promise<void> {
    const { cloudFile } = this.needs;
    const address = await cloudFile.locate();
    if (address === undefined) return;
    if (cloudFile.kind === 'picked') parseSyncFile((await cloudFile.read(address)) ?? '');
    await this.turns.run(() => this.store.put({ id: ID, address }));
    await this.sync();
  }

  /** The file and the phone both keep their queries. */
  turnOff(): Promise<void> {
    return this.turns.run(async () => {
      await this.store.remove(ID);
      this.problem.set(undefined);
    });
  }

  /** Android's picker cannot create a file, so the user saves this one to their drive and then picks it. */
  shareNewFile(): Promise<void> {
    return shareFile(this.needs.files, SYNC_FILE_NAME, 'application/json', utf8ToBytes(formatSyncFile([])));
  }

  /** Never rejects: a failure becomes the `problem`. Calls made during one sync share the next. */
  sync(): Promise<void> {
    this.waiting ??= this.turns.run(async () => {
      this.waiting = undefined;
      await this.exchange().catch((error) => this.problem.set(error));
    });
    return this.waiting;
  }

  keepSynced(): Unsubscribe {
    const stopOnEdits = this.needs.queries.edits.subscribe(() => this.sync());
    const stopOnChances = onChanceToSync(this.needs, () => this.sync());
    return () => {
      stopOnEdits();
      stopOnChances();
    };
  }

  private async exchange(): Promise<void> {
    const { queries, cloudFile, networkId, now } = this.needs;
    const setup = await this.setup();
    if (!setup || networkId.current() === null) return;
    await exchangeQueries(queries, cloudFile, setup.address);
    await this.store.put({ ...setup, syncedAt: now().toISOString() });
    this.problem.set(undefined);
  }
}
