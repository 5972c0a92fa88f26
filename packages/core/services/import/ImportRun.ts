import { CulvertError, hasCode, messageOf } from '@core/ports/errors';
import type { SqlClient } from '@core/ports/sqlClient';
import { fetchReply } from '@core/results/fetchReply';
import { range, sum } from 'd3-array';
import { NotSentError } from '../links/linkErrors';
import { type Pause, pauseFor } from './inSlices';
import type { ImportPlan } from './plan';
import { type Failure, groupOf, type ImportReport, type RowGroup, refusalOf } from './report';
import { placeOf } from './source';
import { COMMIT_BATCH, Inserts, ROLL_BATCH_BACK } from './statements';

export const BATCH_ROWS = 500;

export interface RunOptions {
  /** Stops after the last whole batch. */
  signal?: AbortSignal;
  /** Tells how many of the source's rows are inserted or have failed. */
  onProgress?(rowsDone: number): void;
}

/** Sends a plan's rows in batches, on a session that `beginImport` has prepared. Nothing is ever sent twice. */
export class ImportRun {
  private readonly failures: Failure[] = [];
  private readonly pause: Pause;
  private inserted = 0;
  private unknown?: RowGroup;

  constructor(
    private readonly session: SqlClient,
    private readonly plan: ImportPlan,
    private readonly options: RunOptions,
  ) {
    this.pause = pauseFor(options.signal);
  }

  async run(): Promise<ImportReport> {
    const { table } = this.plan.reading;
    const total = table.rows.length;
    for (let first = 0; first < total; first += BATCH_ROWS) {
      const end = Math.min(first + BATCH_ROWS, total);
      try {
        await this.importBatch(range(first, end));
      } catch (error) {
        const next = this.unknown ? end : first;
        return { ...this.report(), stop: { error, place: next < total ? placeOf(table, next) : undefined } };
      }
      this.options.onProgress?.(end);
    }
    return this.report();
  }

  private async importBatch(rows: number[]): Promise<void> {
    const { table } = this.plan.reading;
    const inserts = new Inserts(this.plan);
    const fitting: number[] = [];
    for (const row of rows) {
      await this.pause();
      try {
        inserts.add(table.rows[row]);
        fitting.push(row);
      } catch (error) {
        this.failures.push(refusalOf(table, row, error));
      }
    }
    if (fitting.length > 0) await this.send(inserts, groupOf(table, fitting));
  }

  private async send(inserts: Inserts, batch: RowGroup): Promise<void> {
    try {
      const { outputs } = await fetchReply(this.session, inserts.toCalls(), this.options.signal);
      const kept = sum(outputs.values(), Number);
      if (kept !== batch.rows.length) throw rowsIgnored(kept, batch.rows.length);
      await this.commit(batch);
    } catch (error) {
      if (!hasCode(error, 'server', 'invalid')) throw error;
      const distinctLines = new Set(messageOf(error).split('\n'));
      this.failures.push({ ...batch, message: [...distinctLines].join('\n') });
      await fetchReply(this.session, ROLL_BATCH_BACK);
    }
  }

  /** It takes no signal, because a cancel would hide whether the commit happened. */
  private async commit(batch: RowGroup): Promise<void> {
    try {
      await fetchReply(this.session, COMMIT_BATCH);
      this.inserted += batch.rows.length;
    } catch (error) {
      if (!(error instanceof NotSentError || hasCode(error, 'server', 'offline'))) this.unknown = batch;
      throw error;
    }
  }

  private report(): ImportReport {
    const { inserted, unknown } = this;
    const failures = this.failures.sort((one, other) => one.rows[0] - other.rows[0]);
    const failed = sum(failures, ({ rows }) => rows.length);
    const notTried = this.plan.reading.table.rows.length - inserted - failed - (unknown?.rows.length ?? 0);
    return { inserted, failed, notTried, failures, unknown };
  }
}

/** An index with IGNORE_DUP_KEY drops rows without an error, and does not say which. */
function rowsIgnored(kept: number, sent: number): CulvertError {
  return new CulvertError('server', `The server kept ${kept} of the batch’s ${sent} rows, so it was rolled back.`);
}
