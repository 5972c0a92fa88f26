import { TaskQueue } from '@core/async/TaskQueue';
import type { Ports } from '@core/ports/ports';
import type { ConnectionService } from '../connections/ConnectionService';
import type { ChartStore } from './ChartStore';
import type { ChartRecord } from './chart';

interface Needs extends Pick<Ports, 'backgroundTask'> {
  connections: ConnectionService;
}

/** Keeps wake-ups on, and a connection's secrets readable on a locked phone, only while a chart needs that. */
export class BackgroundAccess {
  private readonly turns = new TaskQueue();

  constructor(
    private readonly needs: Needs,
    private readonly store: ChartStore,
  ) {}

  /** The one place where secrets are opened up. */
  async grant(chartId: string, background: NonNullable<ChartRecord['background']>): Promise<void> {
    try {
      await this.turns.run(async () => {
        await this.needs.backgroundTask.start();
        await this.needs.connections.setSecretAccess(background.connectionId, 'afterFirstUnlock');
        await this.store.records.update(chartId, (record) => ({ ...record, background }));
      });
    } finally {
      await this.tidyQuietly();
    }
  }

  async withdraw(chartId: string): Promise<void> {
    await this.turns.run(() => this.forget(chartId));
    await this.tidy();
  }

  /** Takes back whatever no chart needs any more. */
  tidy(): Promise<void> {
    return this.turns.run(async () => {
      const { connections, backgroundTask } = this.needs;
      const charts = (await this.store.list()).records.filter((chart) => chart.backgroundMinutes !== undefined);

      for (const record of (await this.store.records.list()).records) {
        if (record.background && !charts.some(({ id }) => id === record.id)) await this.forget(record.id);
      }
      for (const { id, secretAccess } of (await connections.list()).records) {
        const isNeeded = charts.some(({ query }) => query?.connectionId === id);
        if (secretAccess === 'afterFirstUnlock' && !isNeeded) await connections.setSecretAccess(id, 'whenUnlocked');
      }
      if (charts.length === 0) await backgroundTask.stop();
    });
  }

  /** For where nobody could be told of a failure. Each opening of the app tries again. */
  tidyQuietly(): Promise<void> {
    return this.tidy().catch(() => undefined);
  }

  /** A phone that was restored from a backup has the charts, but not their wake-ups. */
  async resume(): Promise<void> {
    await this.tidy();
    const { records } = await this.store.records.list();
    if (records.some(({ background }) => background)) await this.needs.backgroundTask.start();
  }

  private forget(chartId: string): Promise<ChartRecord> {
    return this.store.records.update(chartId, (record) => ({ ...record, background: undefined }));
  }
}
