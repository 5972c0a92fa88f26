import type { Stage, StagedError } from '@core/ports/errors';
import type { HopRole } from '../connections/hops';

/** The stages of connecting that the user watches. */
export type ConnectStage = Exclude<Stage, 'validate' | 'query'>;

export interface PlannedStep {
  stage: ConnectStage;
  /** The SSH server that the step concerns, if any. */
  hop?: HopRole;
}

export interface ConnectStep extends PlannedStep {
  state: 'waiting' | 'running' | 'done' | 'failed';
  /** Known once the step has ended. The time that the user took to answer is left out. */
  elapsedMs?: number;
  /** From 0 to 1, while a running step can tell. */
  progress?: number;
}

export type LinkState = 'disconnected' | 'tunnelling' | 'connecting' | 'connected' | 'failed';

/** A saved connection is `connected` while any of its sessions is open. */
export interface LinkStatus {
  state: LinkState;
  /** Of the attempt under way, or else of the last one. */
  steps: ConnectStep[];
  /** Whether the attempt under way replaces a session that was lost. */
  isReconnecting: boolean;
  /** Why the state is `failed`, or why no further session can be opened without the user. */
  error?: StagedError;
}

/** An attempt is tunnelling until its last `forward` step is done. */
export function stateOfAttempt(steps: ConnectStep[]): LinkState {
  return steps.some(({ stage, state }) => stage === 'forward' && state !== 'done') ? 'tunnelling' : 'connecting';
}
