import { StagedError } from '@core/ports/errors';
import type { SqlClient } from '@core/ports/sqlClient';
import { fetchReply, ServerError } from '@core/results/fetchReply';
import { quoteName } from '@core/tsql/quoteName';
import type { Batch } from '@core/tsql/splitBatches';
import { isShowplan } from './readShowplan';

export const SHOWPLAN_ON = 'SET SHOWPLAN_XML ON';
export const SHOWPLAN_OFF = 'SET SHOWPLAN_XML OFF';
export const HARMLESS_SELECT = 'SELECT 1 AS probe';

/** Makes a session answer with plans for a while, and run nothing. */
export class ShowplanMode {
  /** The database to return to. It is set for as long as the mode may be on. */
  private enteredIn?: string;

  constructor(private readonly client: SqlClient) {}

  /** Calls `send` only once the server has shown that it will not run what is sent. */
  async during(batches: Batch[], send: (batch: Batch) => Promise<void>, signal: AbortSignal): Promise<void> {
    if (batches.some(switchesShowplan)) {
      throw new StagedError('validate', 'invalid', 'There is no plan, because the text sets SHOWPLAN itself.', {
        hint: 'What follows that would really run. Remove it, or select the statements to plan.',
      });
    }
    try {
      await this.enter(signal);
      for (const batch of batches) await send(batch);
    } finally {
      // A failure is met again by the next run, which calls `leave` first.
      await this.leave().catch(() => undefined);
    }
  }

  /** Sends nothing unless the mode may be on. No signal stops it. */
  async leave(): Promise<void> {
    const { client, enteredIn } = this;
    if (enteredIn === undefined) return;
    await fetchReply(client, SHOWPLAN_OFF);
    // A planned USE may take effect.
    if (client.database !== enteredIn) await fetchReply(client, `USE ${quoteName(enteredIn)}`);
    this.enteredIn = undefined;
  }

  private async enter(signal: AbortSignal): Promise<void> {
    this.enteredIn ??= this.client.database;
    try {
      await fetchReply(this.client, SHOWPLAN_ON, signal);
    } catch (error) {
      if (error instanceof ServerError) this.enteredIn = undefined;
      throw error;
    }
    // Some servers accept the option and ignore it.
    const { resultSets } = await fetchReply(this.client, HARMLESS_SELECT, signal);
    if (!isShowplan(resultSets[0]?.rows[0]?.[0])) {
      throw new StagedError('query', 'unsupported', 'This server does not give estimated plans.', {
        hint: 'Your SQL was not sent, so nothing ran.',
      });
    }
  }
}

function switchesShowplan({ terms }: Batch): boolean {
  return terms.includes('SET') && terms.some((term) => /^[["]?SHOWPLAN_(XML|ALL|TEXT)\b/i.test(term));
}
