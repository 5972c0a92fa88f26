import type { Stage, StagedError } from '@core/ports/errors';

/** The stages of connecting that the user watches. */
export type ConnectStage = Exclude<Stage, 'validate' | 'query'>;

export interface ConnectStep {
  stage: ConnectStage;
  state: 'waiting' | 'running' | 'done' | 'failed';
  /** Known once the step has ended. */
  elapsedMs?: number;
}

export type LinkState = 'disconnected' | 'tunnelling' | 'connecting' | 'connected' | 'failed';

/** A saved connection is `connected` while any of its sessions is open. */
export interface LinkStatus {
  state: LinkState;
  /** Of the latest attempt to connect. */
  steps: ConnectStep[];
  /** Whether the attempt under way replaces a session that was lost. */
  isReconnecting: boolean;
  /** Why the state is `failed`. */
  error?: StagedError;
}

/** An attempt is tunnelling until its last `forward` step is done. */
export function stateOfAttempt(steps: ConnectStep[]): LinkState {
  return steps.some(({ stage, state }) => stage === 'forward' && state !== 'done') ? 'tunnelling' : 'connecting';
}
