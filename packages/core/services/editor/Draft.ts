import { TaskQueue } from '@core/async/TaskQueue';
import { CulvertError } from '@core/ports/errors';
import { WatchedValue } from '@core/ports/watched';
import { z } from 'zod';
import type { QueryService } from '../queries/QueryService';
import type { Query } from '../queries/savedQuery';
import { digestOf } from '../storage/digestOf';
import type { RecordStore } from '../storage/RecordStore';

export const draftSchema = z.object({
  id: z.string(),
  text: z.string(),
  /** Absent while it is the saved query's. */
  connectionId: z.string().optional(),
  /** The digest of the saved SQL that the typing began from. */
  base: z.string().optional(),
});

export type DraftRecord = z.infer<typeof draftSchema>;

export interface DraftState {
  /** The saved query that is being edited, if any. */
  query?: Query;
  connectionId?: string;
  /** Whether the text and the connection are those of the saved query. */
  isSaved: boolean;
  /** A connection's own scratch text stays with that connection. */
  canChangeConnection: boolean;
}

export function draftOf({ id, sql }: Query): DraftRecord {
  return { id, text: sql, base: digestOf(sql) };
}

/** An editor's text. It is written as it is typed, with no delay, because a phone kills an app without notice. */
export class Draft {
  readonly state: WatchedValue<DraftState>;
  /** Why the text on the screen is not the text on the phone, if it is not. */
  readonly problem = new WatchedValue<unknown>(undefined);
  private readonly writes = new TaskQueue();

  constructor(
    private readonly needs: { drafts: RecordStore<DraftRecord>; queries: QueryService },
    private latest: DraftRecord,
    private query?: Query,
  ) {
    this.state = new WatchedValue(stateOf(latest, query));
  }

  get text(): string {
    return this.latest.text;
  }

  setText(text: string): Promise<void> {
    return this.keep({ ...this.latest, text });
  }

  setConnection(connectionId: string): Promise<void> {
    return this.keep({ ...this.latest, connectionId });
  }

  /** Whether saving would replace SQL that arrived from elsewhere after the typing began. */
  async isOvertaken(): Promise<boolean> {
    const stored = this.query && (await this.needs.queries.find(this.query.id));
    return stored !== undefined && digestOf(stored.sql) !== this.latest.base;
  }

  /** Saves the query, or makes one. From then on this is that query's draft. */
  async saveAs(title: string): Promise<void> {
    const { id, text } = this.latest;
    const { connectionId } = this.state.current();
    const content = { title: await this.latestTitle(title), sql: text, connectionId };
    const query = await this.needs.queries.save({ id: this.query?.id, ...content });
    this.query = query;
    // What was typed during the save stays, as a change to the query.
    await this.keep({ ...draftOf(query), text: this.latest.text });
    if (id !== query.id) await this.needs.drafts.remove(id);
  }

  /** Drops the changes to a saved query. */
  async revert(): Promise<void> {
    if (!this.query) return;
    this.query = await this.needs.queries.get(this.query.id);
    await this.keep(draftOf(this.query));
  }

  /** The title that the editor opened with gives way to one that arrived from another device since. */
  private async latestTitle(title: string): Promise<string> {
    if (title !== this.query?.title) return title;
    return (await this.needs.queries.find(this.query.id))?.title ?? title;
  }

  /** Of the versions that wait behind a slow write, only the last is written. */
  private keep(record: DraftRecord): Promise<void> {
    const { drafts, queries } = this.needs;
    const state = stateOf(record, this.query);
    this.latest = record;
    this.state.set(state);
    return this.writes.run(async () => {
      if (record !== this.latest) return;
      try {
        if (queries.wasJustDeleted(record.id)) throw deletedMeanwhile();
        // A draft with no changes would only hide the query's next version.
        await (state.isSaved ? drafts.remove(record.id) : drafts.put(record));
        this.problem.set(undefined);
      } catch (error) {
        this.problem.set(error);
      }
    });
  }
}

/** Nothing could open such a draft again, so it is not stored. */
function deletedMeanwhile(): CulvertError {
  return new CulvertError('notFound', 'This query has been deleted.', { hint: 'Save it to bring it back.' });
}

function stateOf(record: DraftRecord, query?: Query): DraftState {
  const connectionId = record.connectionId ?? query?.connectionId;
  const isSaved = query?.sql === record.text && query.connectionId === connectionId;
  return { query, connectionId, isSaved, canChangeConnection: record.id !== connectionId };
}
