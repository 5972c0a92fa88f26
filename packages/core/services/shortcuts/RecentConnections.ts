import { TaskQueue } from '@core/async/TaskQueue';
import type { Ports } from '@core/ports/ports';
import type { Watched } from '@core/ports/watched';
import { z } from 'zod';
import { type HoldsUnreadable, RecordStore } from '../storage/RecordStore';

/** More than the home screen shows, so that others move up when one is deleted. */
const MOST_KEPT = 10;

const recentSchema = z.object({ id: z.literal('connections'), ids: z.array(z.string()) });

/** The connections that were opened last, for the home screen's quick actions. */
export class RecentConnections {
  readonly revision: Watched<number>;
  readonly unreadable: HoldsUnreadable;
  private readonly store: RecordStore<z.infer<typeof recentSchema>>;
  private readonly turns = new TaskQueue();

  constructor({ storage }: Pick<Ports, 'storage'>) {
    this.store = new RecordStore(storage, { name: 'recent', version: 1, schema: recentSchema });
    this.revision = this.store.revision;
    this.unreadable = this.store;
  }

  /** The latest first. Some may have been deleted since. */
  async ids(): Promise<string[]> {
    return (await this.store.list()).records[0]?.ids ?? [];
  }

  noteOpened(id: string): Promise<void> {
    return this.turns.run(async () => {
      const before = await this.ids();
      if (before[0] === id) return;
      await this.store.put({ id: 'connections', ids: [...new Set([id, ...before])].slice(0, MOST_KEPT) });
    });
  }
}
