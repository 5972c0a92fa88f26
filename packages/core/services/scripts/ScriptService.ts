import { RepeatGuard } from '@core/async/RepeatGuard';
import type { Ports } from '@core/ports/ports';
import type { Watched } from '@core/ports/watched';
import { compareNames } from '@core/values/compareNames';
import { z } from 'zod';
import type { LinkService } from '../links/LinkService';
import { type HoldsUnreadable, type RecordList, RecordStore } from '../storage/RecordStore';
import { ScriptRun } from './ScriptRun';

const scriptSchema = z.object({
  id: z.string(),
  name: z.string(),
  code: z.string(),
  /** It may name a connection that has been deleted. */
  connectionId: z.string().optional(),
  updatedAt: z.iso.datetime(),
});

export type Script = z.infer<typeof scriptSchema>;
export type ScriptContent = Pick<Script, 'name' | 'code' | 'connectionId'>;

export class ScriptService {
  readonly revision: Watched<number>;
  readonly unreadable: HoldsUnreadable;
  private readonly store: RecordStore<Script>;
  private readonly creations = new RepeatGuard<Script>();

  constructor(private readonly needs: Pick<Ports, 'storage' | 'newId' | 'now'> & { links: LinkService }) {
    this.store = new RecordStore(needs.storage, { name: 'script', version: 1, schema: scriptSchema });
    this.revision = this.store.revision;
    this.unreadable = this.store;
  }

  /** Sorted by name. */
  async list(): Promise<RecordList<Script>> {
    const { records, unreadable } = await this.store.list();
    return { records: records.sort((first, second) => compareNames(first.name, second.name)), unreadable };
  }

  get(id: string): Promise<Script> {
    return this.store.get(id);
  }

  create(content: ScriptContent): Promise<Script> {
    const { newId, now } = this.needs;
    return this.creations.run(content, () =>
      this.store.put({ ...content, id: newId(), updatedAt: now().toISOString() }),
    );
  }

  change(id: string, change: Partial<ScriptContent>): Promise<Script> {
    return this.store.update(id, (script) => ({ ...script, ...change, updatedAt: this.needs.now().toISOString() }));
  }

  remove(id: string): Promise<void> {
    return this.store.remove(id);
  }

  run(connectionId: string, code: string): ScriptRun {
    return new ScriptRun(code, (signal) => this.needs.links.open(connectionId, { signal }));
  }
}
