import { onAbort } from '@core/ports/abort';
import { atStage, hasCode, type StagedError } from '@core/ports/errors';
import type { Ports } from '@core/ports/ports';
import { WatchedValue } from '@core/ports/watched';
import type { AttemptOptions, Requester } from './ConnectAttempt';
import { isNetworkFailure, waitsForUser } from './linkErrors';
import { type ConnectStep, type LinkState, type LinkStatus, stateOfAttempt } from './linkStatus';
import type { Session } from './Session';
import { SharedSession } from './SharedSession';

/** `browse` carries the app's own statements. `monitor` is apart, so that a blocked statement never blocks Sessions. */
export type Lane = 'browse' | 'monitor';

/** All the sessions of one saved connection, and the status that they add up to. */
export class Link {
  readonly status = new WatchedValue<LinkStatus>({ state: 'disconnected', steps: [], isReconnecting: false });
  readonly sessions = new Set<Session>();
  private readonly lanes = { browse: new SharedSession(), monitor: new SharedSession() };
  private readonly attempts = new Set<AbortController>();
  /** The attempt whose steps the status shows. */
  private shownAttempt?: AbortController;
  private steps: ConnectStep[] = [];
  private failure?: StagedError;
  private wasLost = false;
  /** The user connected and has not disconnected, so a lost link is rebuilt. */
  private isWanted = false;
  /** One rebuild for each use, so that a server which drops every session is not dialled in a loop. */
  private mayRebuildAfterDrop = false;
  private rebuilds = new AbortController();

  constructor(
    private readonly ports: Pick<Ports, 'networkId' | 'inForeground'>,
    private readonly connect: (options: AttemptOptions) => Promise<Session>,
  ) {}

  async shared(lane: Lane, requester: Requester, signal?: AbortSignal): Promise<Session> {
    const session = await this.lanes[lane].get((sharedSignal) => this.open(requester, sharedSignal), signal);
    this.isWanted = true;
    this.mayRebuildAfterDrop = true;
    return session;
  }

  async connectForUser(signal?: AbortSignal): Promise<Session> {
    const browse = () => this.shared('browse', 'user', signal);
    const mayJoinRebuild = this.attempts.size > 0;
    const session = await browse().catch((error) => {
      // A rebuild gives up at the first question, which this user can answer.
      if (mayJoinRebuild && hasCode(error, 'needsUser')) return browse();
      throw error;
    });
    // If the lane outlived another session's refusal, it takes a new login to see whether that still holds.
    if (waitsForUser(this.failure)) (await this.open('user', signal)).close();
    return session;
  }

  async open(requester: Requester, signal?: AbortSignal): Promise<Session> {
    const attempt = this.beginAttempt(requester);
    const stopListening = onAbort(signal, () => attempt.abort());
    try {
      const onProgress = (steps: ConnectStep[]) => this.showProgress(attempt, steps);
      const session = await this.connect({ requester, signal: attempt.signal, onProgress });
      this.track(session);
      return session;
    } catch (error) {
      if (!hasCode(error, 'cancelled')) this.noteFailedAttempt(atStage('validate', error));
      throw error;
    } finally {
      stopListening();
      this.attempts.delete(attempt);
      if (this.shownAttempt === attempt) this.shownAttempt = undefined;
      this.publish();
    }
  }

  /** Checks every session, and rebuilds the link if it is gone. */
  revive(): void {
    for (const session of this.sessions) session.check();
    this.rebuild();
  }

  close(): void {
    this.isWanted = false;
    this.wasLost = false;
    this.failure = undefined;
    this.rebuilds.abort();
    this.rebuilds = new AbortController();
    for (const attempt of this.attempts) attempt.abort();
    for (const session of this.sessions) session.close();
    this.attempts.clear();
    this.sessions.clear();
    this.publish();
  }

  private beginAttempt(requester: Requester): AbortController {
    const attempt = new AbortController();
    // Until the attempt has read its settings, the last one's steps are the best guess at its own.
    if (this.attempts.size === 0) this.steps = this.steps.map(({ stage, hop }) => ({ stage, hop, state: 'waiting' }));
    this.attempts.add(attempt);
    if (requester === 'user' || !waitsForUser(this.failure)) this.failure = undefined;
    this.publish();
    return attempt;
  }

  private showProgress(attempt: AbortController, steps: ConnectStep[]): void {
    // An attempt has no steps while it waits for another's tunnel.
    if (steps.length > 0) this.shownAttempt ??= attempt;
    if (attempt !== this.shownAttempt) return;
    this.steps = steps;
    this.publish();
  }

  private noteFailedAttempt(failure: StagedError): void {
    this.failure = failure;
    if (!isNetworkFailure(failure)) this.isWanted = false;
  }

  private async track(session: Session): Promise<void> {
    this.sessions.add(session);
    this.wasLost = false;
    this.failure = undefined;
    const failure = await session.ended;
    if (!this.sessions.delete(session)) return;
    if (!waitsForUser(this.failure)) this.failure = failure;
    this.wasLost = failure !== undefined;
    this.publish();
    if (failure && this.mayRebuildAfterDrop) {
      this.mayRebuildAfterDrop = false;
      this.rebuild();
    }
  }

  private rebuild(): void {
    if (!this.isWanted || !this.ports.inForeground.current() || this.ports.networkId.current() === null) return;
    // Nobody waits for this, so its failure shows in the status alone.
    this.lanes.browse.get((signal) => this.open('unattended', signal), this.rebuilds.signal).catch(() => undefined);
  }

  private publish(): void {
    const state = this.currentState();
    this.status.set({
      state,
      steps: this.steps,
      isReconnecting: this.wasLost && (state === 'tunnelling' || state === 'connecting'),
      error: state === 'failed' || waitsForUser(this.failure) ? this.failure : undefined,
    });
  }

  private currentState(): LinkState {
    if (this.sessions.size > 0) return 'connected';
    if (this.attempts.size > 0 && this.steps.length > 0) return stateOfAttempt(this.steps);
    return this.failure ? 'failed' : 'disconnected';
  }
}
