import { onAbort, untilAborted } from '@core/ports/abort';
import { atStage, type CulvertError, type StagedError } from '@core/ports/errors';
import { connectCancelled } from '@core/ports/networkErrors';
import type { Ports } from '@core/ports/ports';
import { noNetwork, timedOut } from './linkErrors';
import type { ConnectStep } from './linkStatus';
import { PausableTimer } from './PausableTimer';
import { StepLog } from './StepLog';

/**
 * Who wants the session. Only the `user`, by a tap, may repeat a refused login. A `screen` that loads its data may
 * not, and `unattended` work may not ask the user anything either.
 */
export type Requester = 'user' | 'screen' | 'unattended';

export interface AttemptOptions {
  requester: Requester;
  onProgress(steps: ConnectStep[]): void;
  signal?: AbortSignal;
}

/** One try at connecting: its steps, and the three things that stop it (Cancel, the timeout and a lost network). */
export class ConnectAttempt {
  readonly steps: StepLog;
  /** When true, a question for the user has to fail with `needsUser`. */
  readonly isUnattended: boolean;
  private readonly controller = new AbortController();
  /** Aborts when the attempt is stopped, and never once it has succeeded. */
  readonly signal = this.controller.signal;
  private stoppedBy?: StagedError;
  private timer?: PausableTimer;
  private timeoutSec = 0;

  constructor(
    private readonly ports: Pick<Ports, 'networkId' | 'now'>,
    private readonly options: AttemptOptions,
  ) {
    this.steps = new StepLog(ports.now, options.onProgress);
    this.isUnattended = options.requester === 'unattended';
  }

  /** Fails with a `StagedError`, and does so at once when stopped, however long `work` takes to notice. */
  async run<Result>(work: () => Promise<Result>): Promise<Result> {
    const stopWatchingCancel = onAbort(this.options.signal, () => this.stop(connectCancelled()));
    const stopWatchingNetwork = this.ports.networkId.subscribe(() => this.stopIfOffline());
    this.stopIfOffline();
    try {
      const result = await this.unlessStopped(work());
      this.steps.finish('done');
      return result;
    } catch (error) {
      const failure = this.atCurrentStage(error);
      this.steps.finish('failed');
      throw failure;
    } finally {
      stopWatchingCancel();
      stopWatchingNetwork();
      this.timer?.cancel();
    }
  }

  /** Starts the timeout. Throws if the attempt has been stopped already, so that nothing is dialled. */
  startClock(timeoutSec: number): void {
    if (this.stoppedBy) throw this.stoppedBy;
    this.timeoutSec = timeoutSec;
    const onExpiry = () => this.stop(timedOut(this.timeoutSec, this.steps.current));
    this.timer = new PausableTimer(timeoutSec * 1000, onExpiry, this.ports.now);
  }

  /** Waits for `work`, but fails with the reason as soon as the attempt is stopped. */
  unlessStopped<Result>(work: Promise<Result>): Promise<Result> {
    return untilAborted(work, this.signal, () => this.stoppedBy);
  }

  /** Runs a task whose time does not count towards the timeout, such as unlocking a key. */
  offTheClock<Result>(task: () => Promise<Result>): Promise<Result> {
    return this.timer ? this.timer.pauseDuring(task) : task();
  }

  /** Puts the timeout off until this long from now, unless it is later already. */
  allowAtLeast(seconds: number): void {
    this.timeoutSec = Math.max(this.timeoutSec, seconds);
    this.timer?.allowAtLeast(seconds * 1000);
  }

  /** Runs a question, whose time counts neither towards the timeout nor as the step's. */
  waitForUser<Answer>(ask: () => Promise<Answer>): Promise<Answer> {
    return this.offTheClock(() => this.steps.leaveOut(ask));
  }

  private atCurrentStage(error: unknown): StagedError {
    return atStage(this.steps.current?.stage ?? 'validate', error);
  }

  private stopIfOffline(): void {
    if (this.ports.networkId.current() === null) this.stop(noNetwork());
  }

  private stop(reason: CulvertError): void {
    this.stoppedBy ??= this.atCurrentStage(reason);
    this.controller.abort();
  }
}
