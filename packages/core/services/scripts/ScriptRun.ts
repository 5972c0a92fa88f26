import { hasCode, hintOf, messageOf } from '@core/ports/errors';
import type { SqlClient } from '@core/ports/sqlClient';
import { WatchedValue } from '@core/ports/watched';
import { ServerError } from '@core/results/fetchReply';
import { NotSentError } from '../links/linkErrors';
import { answerQuery, type ScriptQuery } from './answerQuery';
import { MAX_LINE_LENGTH, MAX_LOG_LINES, TIME_LIMIT_SECONDS } from './limits';
import { readMessage, type SandboxProps, type ToSandbox } from './sandbox/messages';

/** Lines reach the screen in bunches, because a redraw for each line of a flood would freeze it. */
const LOG_DELAY_MS = 200;

export type Ending =
  | { kind: 'finished' | 'stopped' | 'timedOut' | 'crashed' }
  | { kind: 'failed'; message: string; line?: number }
  | { kind: 'notConnected'; error: unknown };

export interface ScriptState {
  /** The screen hosts the sandbox page for as long as this is `running`. */
  activity: 'connecting' | 'running' | 'stopping' | 'over';
  log: string[];
  isLogCut: boolean;
  ending?: Ending;
  /** `unknown`: the link was lost under a query, which may have run, and may have been the COMMIT. */
  changes?: 'rolledBack' | 'unknown';
}

/** One run of a script, on a session of its own. A lost session is not replaced: its transaction went with it. */
export class ScriptRun {
  readonly state = new WatchedValue<ScriptState>({ activity: 'connecting', log: [], isLogCut: false });
  readonly sandbox: SandboxProps = {
    onMessage: (message, reply) => this.receive(message, reply),
    onCrash: () => this.end({ kind: 'crashed' }),
  };
  private readonly stopper = new AbortController();
  private readonly lines: string[] = [];
  private logTimer?: ReturnType<typeof setTimeout>;
  private session?: SqlClient;
  private reply?: (message: string) => void;
  private latestQuery?: Promise<void>;
  private timeLimit?: ReturnType<typeof setTimeout>;
  private deadline = 0;

  constructor(
    private readonly code: string,
    connect: (signal: AbortSignal) => Promise<SqlClient>,
  ) {
    connect(this.stopper.signal).then(
      (session) => this.begin(session),
      (error) => this.end(hasCode(error, 'cancelled') ? { kind: 'stopped' } : { kind: 'notConnected', error }),
    );
  }

  stop(): Promise<void> {
    return this.end({ kind: 'stopped' });
  }

  private begin(session: SqlClient): void {
    if (this.stopper.signal.aborted) {
      session.close();
      return;
    }
    this.session = session;
    this.deadline = Date.now() + TIME_LIMIT_SECONDS * 1000;
    this.timeLimit = setTimeout(() => this.end({ kind: 'timedOut' }), TIME_LIMIT_SECONDS * 1000);
    this.update({ activity: 'running' });
  }

  private receive(text: string, reply: (message: string) => void): void {
    if (!this.session || this.stopper.signal.aborted) return;
    const message = readMessage(text);
    // In the background Android runs no timers, though the sandbox and the socket go on.
    if (message.kind === 'query' && Date.now() > this.deadline) this.end({ kind: 'timedOut' });
    else if (message.kind === 'ready') this.startScript(reply);
    else if (message.kind === 'log') this.log(message.text);
    else if (message.kind === 'query') this.latestQuery = this.answer(this.session, message);
    else if (message.kind === 'failed') this.end({ ...message, message: cutToLine(message.message) });
    else this.end(message);
  }

  private startScript(reply: (message: string) => void): void {
    // A page that the system has loaded again must not run the script a second time.
    if (this.reply) {
      this.end({ kind: 'crashed' });
      return;
    }
    this.reply = reply;
    this.send({ kind: 'start', code: this.code });
  }

  private async answer(session: SqlClient, query: ScriptQuery): Promise<void> {
    try {
      await answerQuery(session, query, { send: this.send, log: this.log, signal: this.stopper.signal });
      this.send({ kind: 'answered' });
    } catch (error) {
      const wasSent = !(error instanceof NotSentError || hasCode(error, 'offline', 'invalid'));
      if (wasSent && !session.isOpen) this.update({ changes: 'unknown' });
      const number = error instanceof ServerError ? error.errors[0].number : undefined;
      this.send({ kind: 'refused', message: [messageOf(error), hintOf(error)].filter(Boolean).join(' '), number });
    }
  }

  private async end(ending: Ending): Promise<void> {
    if (this.stopper.signal.aborted) return;
    this.send({ kind: 'stop' });
    this.stopper.abort();
    clearTimeout(this.timeLimit);
    this.update({ activity: 'stopping' });
    await this.latestQuery;
    // The server rolls back what a closed session left open.
    this.session?.close();
    const rolledBack = this.session?.inTransaction ? 'rolledBack' : undefined;
    this.update({ activity: 'over', ending, changes: this.state.current().changes ?? rolledBack });
  }

  private readonly send = (message: ToSandbox): void => {
    if (!this.stopper.signal.aborted) this.reply?.(JSON.stringify(message));
  };

  private readonly log = (text: string): void => {
    if (this.lines.length > MAX_LOG_LINES) return;
    this.lines.push(cutToLine(text));
    this.logTimer ??= setTimeout(() => this.update({}), LOG_DELAY_MS);
  };

  private update(change: Partial<ScriptState>): void {
    clearTimeout(this.logTimer);
    this.logTimer = undefined;
    const log = this.lines.slice(0, MAX_LOG_LINES);
    this.state.set({ ...this.state.current(), ...change, log, isLogCut: this.lines.length > MAX_LOG_LINES });
  }
}

function cutToLine(text: string): string {
  return text.length > MAX_LINE_LENGTH ? `${text.slice(0, MAX_LINE_LENGTH)}…` : text;
}
