import { atStage, StagedError } from '@core/ports/errors';
import { connectCancelled } from '@core/ports/networkErrors';
import { WatchedValue } from '@core/ports/watched';
import { RunRecorder } from '@core/results/RunRecorder';
import type { Run, RunProgress } from '@core/results/run';
import { countLineBreaks, type TextRange } from '@core/tsql/lines';
import { type Batch, splitBatches } from '@core/tsql/splitBatches';
import type { Session } from '../links/Session';
import type { PlanStatement } from '../plans/plan';
import { readPlans } from '../plans/readPlans';
import { ServerSession, type SessionLoss } from './ServerSession';

/** What a chart needs to know of a run, since the text and the session change after it. */
export interface RunOrigin {
  /** What ran, behind a USE if an earlier run had left the connection's database. */
  sql: string;
  startedAt: string;
  inTransaction: boolean;
}

export interface EditorState {
  activity: 'idle' | 'connecting' | 'running' | 'planning' | 'cancelling';
  /** The latest run, once it is over. */
  run?: Run;
  origin?: RunOrigin;
  /** Known while there is a session. */
  database?: string;
  inTransaction: boolean;
  /** Nothing runs until `acceptLoss` has cleared it. */
  loss?: SessionLoss;
}

interface Running {
  stop: AbortController;
  recorder?: RunRecorder;
}

interface Needs {
  connect(signal: AbortSignal): Promise<Session>;
  rowLimit(): Promise<number>;
  now(): Date;
}

/** One editor's life on a server. After a loss it connects again with the next run, and never resends a batch. */
export class EditorSession {
  readonly state = new WatchedValue<EditorState>({ activity: 'idle', inTransaction: false });
  private session?: ServerSession;
  private running?: Running;

  constructor(private readonly needs: Needs) {}

  /** How far the current run is. It changes too often to be watched, so a screen polls it. */
  progress(): RunProgress {
    return this.running?.recorder?.progress ?? { rowsRead: 0 };
  }

  /** Runs the selection, or all the text when none is selected. It rejects only when nothing was sent. */
  async run(text: string, selection?: TextRange): Promise<Run> {
    const { sql, batches } = partToRun(text, selection);
    return this.occupy('running', async (session, running) => {
      const recorder = new RunRecorder(await this.needs.rowLimit());
      running.recorder = recorder;
      const { inTransaction } = session.client;
      const origin = { sql: session.standingAlone(sql), startedAt: this.needs.now().toISOString(), inTransaction };
      this.update({ origin });
      const run = await this.send(session, batches, recorder, running.stop.signal);
      this.update({ run });
      return run;
    });
  }

  /** The estimated plan of what `run` would run. If the server finds errors there is none, and they are the latest run. */
  async plan(text: string, selection?: TextRange): Promise<PlanStatement[] | undefined> {
    const { batches } = partToRun(text, selection);
    return this.occupy('planning', async (session, { stop }) => {
      const startedAt = this.needs.now().getTime();
      const recorder = new RunRecorder(Number.POSITIVE_INFINITY);
      await session.plan(batches, recorder, stop.signal);
      const run = recorder.toRun({ durationMs: this.needs.now().getTime() - startedAt });
      const errors = run.messages.filter(({ kind }) => kind === 'error');
      if (errors.length > 0) {
        this.update({ run: { ...run, resultSets: [], messages: errors }, origin: undefined });
        return undefined;
      }
      // The results of a run stay. The errors of an earlier plan, which have no origin, go.
      if (!this.state.current().origin) this.update({ run: undefined });
      return readPlans(run);
    });
  }

  cancel(): void {
    if (!this.running) return;
    this.running.stop.abort();
    this.update({ activity: 'cancelling' });
  }

  /** The user has seen what was lost, so the next run may start a new session. */
  acceptLoss(): void {
    this.update({ loss: undefined });
  }

  /** Stops what is running. The server rolls an open transaction back. */
  close(): void {
    const { session } = this;
    this.session = undefined;
    this.cancel();
    session?.client.close();
  }

  /** Gives one piece of work at a time the session. */
  private async occupy<Result>(
    activity: 'running' | 'planning',
    work: (session: ServerSession, running: Running) => Promise<Result>,
  ): Promise<Result> {
    if (this.running) throw new StagedError('validate', 'conflict', 'A query is already running.');
    const running = { stop: new AbortController() };
    this.running = running;
    try {
      const run = activity === 'running' ? undefined : this.state.current().run;
      this.update({ activity: this.session ? activity : 'connecting', run });
      const session = await this.liveSession(running.stop.signal);
      this.update({ activity });
      return await work(session, running);
    } finally {
      this.running = undefined;
      this.noticeEnd();
      this.update({ activity: 'idle' });
    }
  }

  private async liveSession(signal: AbortSignal): Promise<ServerSession> {
    await this.session?.client.isAlive();
    this.noticeEnd();
    if (this.state.current().loss) {
      throw new StagedError('validate', 'needsUser', 'Nothing ran, because the session has ended.', {
        hint: 'See what was lost with it before you run this in a new one.',
      });
    }
    return this.session ?? this.connect(signal);
  }

  private async connect(signal: AbortSignal): Promise<ServerSession> {
    const client = await this.needs.connect(signal);
    if (signal.aborted) {
      client.close();
      throw atStage('login', connectCancelled());
    }
    this.session = new ServerSession(client);
    // A run that is under way looks for itself, once it knows what became of its batch.
    client.ended.then(() => {
      if (!this.running) this.noticeEnd();
    });
    return this.session;
  }

  private async send(session: ServerSession, batches: Batch[], recorder: RunRecorder, signal: AbortSignal) {
    const startedAt = this.needs.now().getTime();
    let failure: StagedError | undefined;
    try {
      for (const batch of batches) {
        await session.send(batch, recorder, signal);
        if (session.client.inTransaction !== this.state.current().inTransaction) this.update({});
      }
    } catch (error) {
      failure = atStage('query', error);
    }
    return recorder.toRun({ durationMs: this.needs.now().getTime() - startedAt, failure });
  }

  private noticeEnd(): void {
    if (!this.session || this.session.client.isOpen) return;
    const loss = this.session.loss();
    this.session = undefined;
    this.update({ loss });
  }

  /** Also takes the database and the transaction from the session. */
  private update(changes: Partial<EditorState>): void {
    const client = this.session?.client;
    const server = { database: client?.database, inTransaction: client?.inTransaction ?? false };
    this.state.set({ ...this.state.current(), ...server, ...changes });
  }
}

function partToRun(text: string, selection?: TextRange): { sql: string; batches: Batch[] } {
  const { start, end } = selection && selection.end > selection.start ? selection : { start: 0, end: text.length };
  const sql = text.slice(start, end);
  const batches = splitBatches(sql, 1 + countLineBreaks(text.slice(0, start)));
  if (batches.length === 0) throw new StagedError('validate', 'invalid', 'There is no statement to run.');
  return { sql, batches };
}
