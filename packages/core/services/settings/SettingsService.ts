import { TaskQueue } from '@core/async/TaskQueue';
import type { Ports } from '@core/ports/ports';
import type { Watched } from '@core/ports/watched';
import { type HoldsUnreadable, RecordStore } from '../storage/RecordStore';
import { DEFAULT_SETTINGS, type Settings, settingsSchema } from './settings';

export class SettingsService {
  readonly revision: Watched<number>;
  readonly unreadable: HoldsUnreadable;
  private readonly store: RecordStore<Settings>;
  private readonly changes = new TaskQueue();

  constructor({ storage }: Pick<Ports, 'storage'>) {
    this.store = new RecordStore(storage, { name: 'settings', version: 1, schema: settingsSchema });
    this.revision = this.store.revision;
    this.unreadable = this.store;
  }

  /** The defaults stand in for settings that cannot be read, so the app still opens. */
  async get(): Promise<Settings> {
    return (await this.store.list()).records[0] ?? DEFAULT_SETTINGS;
  }

  change(changes: Partial<Settings>): Promise<Settings> {
    return this.changes.run(async () => this.store.put({ ...(await this.get()), ...changes }));
  }
}
