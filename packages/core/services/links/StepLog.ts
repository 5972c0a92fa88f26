import type { Stage } from '@core/ports/errors';
import type { ConnectStage, ConnectStep } from './linkStatus';

/** The steps of one attempt to connect: those that have ended, the running one, and those still expected. */
export class StepLog {
  private readonly ended: ConnectStep[] = [];
  private running?: { stage: ConnectStage; startedAt: number };
  private expected: ConnectStage[] = [];
  private isFinished = false;

  constructor(
    private readonly now: () => Date,
    private readonly onChange: (steps: ConnectStep[]) => void,
  ) {}

  get stage(): Stage {
    return this.running?.stage ?? 'validate';
  }

  expect(stages: ConnectStage[]): void {
    this.expected = stages;
    this.announce();
  }

  /** Drops the expected stages that this one skips. A stage that was not expected, as after a redirect, is added. */
  begin(stage: ConnectStage): void {
    this.endRunning('done');
    this.expected = this.expected.slice(this.expected.indexOf(stage) + 1);
    this.running = { stage, startedAt: this.now().getTime() };
    this.announce();
  }

  finish(state: 'done' | 'failed'): void {
    this.endRunning(state);
    if (state === 'done') this.expected = [];
    this.announce();
    this.isFinished = true;
  }

  private endRunning(state: 'done' | 'failed'): void {
    if (!this.running) return;
    const { stage, startedAt } = this.running;
    this.ended.push({ stage, state, elapsedMs: this.now().getTime() - startedAt });
    this.running = undefined;
  }

  private announce(): void {
    if (this.isFinished) return;
    const steps = [...this.ended];
    if (this.running) steps.push({ stage: this.running.stage, state: 'running' });
    for (const stage of this.expected) steps.push({ stage, state: 'waiting' });
    this.onChange(steps);
  }
}
