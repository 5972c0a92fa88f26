import { TaskQueue } from '@core/async/TaskQueue';
import type { Ports } from '@core/ports/ports';
import type { Watched } from '@core/ports/watched';
import { RecordStore } from '../storage/RecordStore';
import { DEFAULT_SETTINGS, type Settings, settingsSchema } from './settings';

export class SettingsService {
  readonly revision: Watched<number>;
  private readonly store: RecordStore<Settings>;
  private readonly changes = new TaskQueue();

  constructor({ storage }: Pick<Ports, 'storage'>) {
    this.store = new RecordStore(storage, { name: 'settings', version: 1, schema: settingsSchema });
    this.revision = this.store.revision;
  }

  /** The defaults stand in for settings that cannot be read, so the app still opens. */
  async get(): Promise<Settings & { unreadable: number }> {
    const { records, unreadable } = await this.store.list();
    return { ...(records[0] ?? DEFAULT_SETTINGS), unreadable };
  }

  change(changes: Partial<Settings>): Promise<Settings> {
    return this.changes.run(async () => this.store.put({ ...(await this.get()), ...changes }));
  }
}
