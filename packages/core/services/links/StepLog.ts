import type { HopRole } from '../connections/hops';
import type { ConnectStage, ConnectStep, PlannedStep } from './linkStatus';

/** The steps of one attempt to connect: those that have ended, the running one, and those still expected. */
export class StepLog {
  private readonly ended: ConnectStep[] = [];
  private running?: { step: PlannedStep; startedAt: number; progress?: number };
  private expected: PlannedStep[] = [];
  private isFinished = false;

  constructor(
    private readonly now: () => Date,
    private readonly onChange: (steps: ConnectStep[]) => void,
  ) {}

  get current(): PlannedStep | undefined {
    return this.running?.step;
  }

  expect(steps: PlannedStep[]): void {
    this.expected = steps;
    this.announce();
  }

  /** Drops the expected steps that this one skips. A step that was not expected, as after a redirect, is added. */
  begin(stage: ConnectStage, hop?: HopRole): void {
    this.endRunning('done');
    const place = this.expected.findIndex((step) => step.stage === stage && step.hop === hop);
    this.expected = this.expected.slice(place + 1);
    this.running = { step: { stage, hop }, startedAt: this.now().getTime() };
    this.announce();
  }

  report(progress: number): void {
    if (this.running) this.running.progress = progress;
    this.announce();
  }

  /** Runs a task whose time is not counted as the running step's. */
  async leaveOut<Result>(task: () => Promise<Result>): Promise<Result> {
    const { running } = this;
    const pausedAt = this.now().getTime();
    try {
      return await task();
    } finally {
      if (running) running.startedAt += this.now().getTime() - pausedAt;
    }
  }

  finish(state: 'done' | 'failed'): void {
    this.endRunning(state);
    if (state === 'done') this.expected = [];
    this.announce();
    this.isFinished = true;
  }

  private endRunning(state: 'done' | 'failed'): void {
    if (!this.running) return;
    const { step, startedAt } = this.running;
    this.ended.push({ ...step, state, elapsedMs: this.now().getTime() - startedAt });
    this.running = undefined;
  }

  private announce(): void {
    if (this.isFinished) return;
    const steps = [...this.ended];
    if (this.running) steps.push({ ...this.running.step, state: 'running', progress: this.running.progress });
    for (const step of this.expected) steps.push({ ...step, state: 'waiting' });
    this.onChange(steps);
  }
}
