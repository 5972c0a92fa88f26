import { onAbort, untilAborted } from '@core/ports/abort';
import { StagedError } from '@core/ports/errors';
import type { SqlClient, SqlEvent } from '@core/ports/sqlClient';
import { fetchReply, ServerError } from '@core/results/fetchReply';
import type { ResultSet } from '@core/results/resultSet';
import { noSuchSet, outOfTime, procedureEscaped, procedureUnchecked } from './chartErrors';
import { ESCAPED, ROLL_BACK, rolledBackCall } from './rolledBackCall';
import { SetCollector } from './SetCollector';

export type Outcome = { set: ResultSet } | { error: unknown };

export interface FetchJob {
  /** As `checkChartSql` gave it. */
  sql: string;
  setIndex: number;
  callsProcedure: boolean;
  /** Called once. Reading waits for it, so only one job's rows are in memory at a time. */
  settle(outcome: Outcome): void | Promise<void>;
}

interface Needs {
  connect(signal: AbortSignal): Promise<SqlClient>;
  now(): Date;
}

/**
 * Runs queries of one connection with one login and one request. When a query has to be cut short, for its time or its
 * rows, the ones after it are sent again. A procedure call goes alone, so that it is never sent twice,
 * and is read to its end, which tells whether it was rolled back.
 */
export class RowFetch {
  private waiting: FetchJob[];
  private readonly stop = new AbortController();
  private deadline = 0;
  private goesOneByOne = false;
  private client?: SqlClient;
  private latestStarted?: FetchJob;
  private settling: unknown;

  constructor(
    private readonly needs: Needs,
    jobs: FetchJob[],
  ) {
    this.waiting = withProceduresLast(jobs);
  }

  /** Resolves once every job is settled, which is no later than the budget or the signal. */
  async run(budgetMs: number, signal?: AbortSignal): Promise<void> {
    this.deadline = this.needs.now().getTime() + budgetMs;
    const timer = setTimeout(() => this.stop.abort(), budgetMs);
    const stopListening = onAbort(signal, () => this.stop.abort());
    try {
      await untilAborted(this.sendAll(), this.stop.signal, outOfTime);
    } catch (error) {
      for (const job of this.waiting.splice(0)) await job.settle(this.failureOf(job, error));
    } finally {
      clearTimeout(timer);
      stopListening();
      this.client?.close();
    }
    await this.settling;
  }

  private async sendAll(): Promise<void> {
    let firstDatabase: string | undefined;
    while (this.waiting.length > 0) {
      // A query may have turned XACT_ABORT off, and then its cancel left the transaction open.
      if (this.client?.isOpen) await fetchReply(this.client, ROLL_BACK, this.stop.signal);
      else this.client = await this.needs.connect(this.stop.signal);
      if (this.stop.signal.aborted) return this.client.close();
      firstDatabase ??= this.client.database;
      await this.send(this.client, firstDatabase);
    }
  }

  private async send(client: SqlClient, database: string): Promise<void> {
    const cut = new AbortController();
    const jobs = this.waiting.filter((job, at) => at === 0 || !(job.callsProcedure || this.goesOneByOne));
    const calls = jobs.map((job) => rolledBackCall(job, database));
    let turn = this.startTurn(jobs.shift(), cut);

    const endTurn = async (outcome: Outcome) => {
      clearTimeout(turn?.timer);
      turn = undefined;
      this.settling = this.waiting.shift()?.settle(outcome);
      await this.settling;
    };

    const onEvent = async (event: SqlEvent) => {
      if (!turn || cut.signal.aborted) return;
      // An error that escapes the call's CATCH may also cost it its output, by which replies are told apart.
      if (event.kind === 'message' && event.message.kind === 'error') throw new ServerError([event.message]);
      const { collector, job } = turn;
      collector.record(event);
      if (event.kind === 'output' && event.name === ESCAPED) {
        turn.hasEscaped = event.value === '1';
      } else if (event.kind === 'output') {
        await endTurn(
          turn.hasEscaped ? { error: procedureEscaped(event.value) } : outcomeOf(job, collector, event.value),
        );
        turn = this.startTurn(jobs.shift(), cut);
      } else if (collector.isFull && !job.callsProcedure) {
        cut.abort();
        await endTurn(outcomeOf(job, collector));
      }
    };

    try {
      await client.query(calls, { onEvent, signal: cut.signal });
      if (turn) throw new StagedError('query', 'protocol', 'The server’s reply ended before the query did.');
    } catch (error) {
      if (!turn) return;
      const ranOutOfTime = cut.signal.aborted;
      if (ranOutOfTime && jobs.length > 0) this.splitUp();
      else await endTurn(this.failureOf(turn.job, ranOutOfTime ? outOfTime() : error));
    }
  }

  private failureOf(job: FetchJob, error: unknown): Outcome {
    return { error: job === this.latestStarted && job.callsProcedure ? procedureUnchecked(error) : error };
  }

  /** The slow query may be a later one, with the server holding back the rows before it. Sent singly, each shows. */
  private splitUp(): void {
    const suspect = this.waiting.splice(0, 1);
    this.waiting = withProceduresLast([...this.waiting, ...suspect]);
    this.goesOneByOne = true;
  }

  /** A query with others behind it gets half the time that is left, so that a slow one cannot starve them. */
  private startTurn(job: FetchJob | undefined, cut: AbortController) {
    if (!job) return undefined;
    this.latestStarted = job;
    const halfTimeMs = (this.deadline - this.needs.now().getTime()) / 2;
    const timer = this.waiting.length > 1 ? setTimeout(() => cut.abort(), halfTimeMs) : undefined;
    return { job, timer, hasEscaped: false, collector: new SetCollector(job.setIndex) };
  }
}

/** A procedure can leave things in the session that no rollback takes back, such as its context. */
function withProceduresLast(jobs: FetchJob[]): FetchJob[] {
  return [...jobs].sort((first, second) => Number(first.callsProcedure) - Number(second.callsProcedure));
}

function outcomeOf({ setIndex }: FetchJob, { set }: SetCollector, serverFailure: unknown = null): Outcome {
  if (serverFailure !== null) return { error: new StagedError('query', 'server', String(serverFailure)) };
  return set ? { set } : { error: noSuchSet(setIndex) };
}
