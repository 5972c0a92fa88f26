import { hasCode } from '@core/ports/errors';
import type { RunRecorder } from '@core/results/RunRecorder';
import { isPlainSelect } from '@core/tsql/isPlainSelect';
import { quoteName } from '@core/tsql/quoteName';
import type { Batch } from '@core/tsql/splitBatches';
import { NotSentError } from '../links/linkErrors';
import type { Session } from '../links/Session';
import { ShowplanMode } from '../plans/ShowplanMode';
import { runBatch } from './runBatch';
import { type SessionTrace, tracesOf } from './sessionTraces';

/** What went with a session that the user did not close, and that their next statement may count on. */
export interface SessionLoss {
  /** A batch that can write was under way, so it may have run in full, in part or not at all. */
  outcomeUnknown: boolean;
  /** The server rolls it back, unless a batch whose outcome is unknown committed it. */
  transaction: boolean;
  traces: SessionTrace[];
  /** Where USE had led, and where a new session starts. */
  database?: { lost: string; next: string };
}

/** One login of the editor, and what the user's batches have built up in it. */
export class ServerSession {
  private readonly firstDatabase: string;
  private readonly showplan: ShowplanMode;
  private readonly traces = new Set<SessionTrace>();
  private outcomeUnknown = false;

  constructor(readonly client: Session) {
    this.firstDatabase = client.database;
    this.showplan = new ShowplanMode(client);
  }

  async send(batch: Batch, recorder: RunRecorder, signal: AbortSignal): Promise<void> {
    await this.showplan.leave();
    for (const trace of tracesOf(batch)) this.traces.add(trace);
    try {
      await runBatch(this.client, batch, recorder, signal);
    } catch (error) {
      const wasSent = !(error instanceof NotSentError || hasCode(error, 'offline'));
      this.outcomeUnknown = wasSent && !this.client.isOpen && !isPlainSelect(batch);
      throw error;
    }
  }

  /** Records a plan for each batch, in place of its results. */
  plan(batches: Batch[], recorder: RunRecorder, signal: AbortSignal): Promise<void> {
    const sendOnce = (batch: Batch) => runBatch(this.client, { ...batch, times: 1 }, recorder, signal);
    return this.showplan.during(batches, sendOnce, signal);
  }

  /** The SQL that a new session would need, to run this in the database that this one is in. */
  standingAlone(sql: string): string {
    const { database } = this.client;
    return database === this.firstDatabase || /^\s*USE\b/i.test(sql) ? sql : `USE ${quoteName(database)};\n${sql}`;
  }

  /** What a new session would lack, if anything. */
  loss(): SessionLoss | undefined {
    const { client, firstDatabase, outcomeUnknown } = this;
    const transaction = client.inTransaction;
    const database = client.database === firstDatabase ? undefined : { lost: client.database, next: firstDatabase };
    if (!outcomeUnknown && !transaction && !database && this.traces.size === 0) return undefined;
    return { outcomeUnknown, transaction, database, traces: [...this.traces] };
  }
}
