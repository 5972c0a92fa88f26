import { TaskQueue } from '@core/async/TaskQueue';
import { WatchedValue } from '@core/ports/watched';
import { z } from 'zod';
import type { RecordStore } from '../storage/RecordStore';

export const draftSchema = z.object({ id: z.string(), text: z.string() });

export type DraftRecord = z.infer<typeof draftSchema>;

/** An editor's text. It is written as it is typed, with no delay, because a phone kills an app without notice. */
export class Draft {
  /** Why the text on the screen is not the text on the phone, if it is not. */
  readonly problem = new WatchedValue<unknown>(undefined);
  private readonly writes = new TaskQueue();

  constructor(
    private readonly store: RecordStore<DraftRecord>,
    private latest: DraftRecord,
  ) {}

  get text(): string {
    return this.latest.text;
  }

  /** Of the texts that wait behind a slow write, only the last is written. */
  save(text: string): Promise<void> {
    const record = { id: this.latest.id, text };
    this.latest = record;
    return this.writes.run(async () => {
      if (record !== this.latest) return;
      try {
        await this.store.put(record);
        this.problem.set(undefined);
      } catch (error) {
        this.problem.set(error);
      }
    });
  }
}
