/** What went wrong, for code to branch on. People read the message and the hint. */
export type ErrorCode =
  | 'cancelled' // the user or the caller stopped it
  | 'timeout'
  | 'offline' // the phone has no network
  | 'hostNotFound'
  | 'portClosed'
  | 'unreachable'
  | 'linkLost'
  | 'protocol' // the other side sent what its protocol does not allow
  | 'certificateUntrusted'
  | 'certificateName'
  | 'certificateExpired'
  | 'tlsVersion'
  | 'signInRefused' // never retried unasked, because retries lock accounts
  | 'forbidden' // the server's policy or the login's rights do not allow it
  | 'hostKeyChanged'
  | 'wrongPassphrase'
  | 'needsUser' // unattended work met a question that only the user can answer
  | 'deviceLocked'
  | 'permissionDenied' // the phone refused, and its Settings can change that
  | 'invalid'
  | 'unsupported'
  | 'tooLarge'
  | 'damaged'
  | 'notFound'
  | 'conflict'
  | 'storage'
  | 'server'; // the server answered with an error of its own

export interface ErrorDetails {
  /** What to try next, as a sentence. */
  hint?: string;
  cause?: unknown;
}

/** An error whose message and hint are fit to show. Neither ever holds a secret. */
export class CulvertError extends Error {
  readonly code: ErrorCode;
  readonly hint?: string;

  constructor(code: ErrorCode, message: string, { hint, cause }: ErrorDetails = {}) {
    super(message, { cause });
    this.code = code;
    this.hint = hint;
  }
}

/** The steps from a saved connection to a result, in order. */
export type Stage = 'validate' | 'reach' | 'sshKey' | 'hostKey' | 'sshSignIn' | 'forward' | 'tls' | 'login' | 'query';

/** A failure on the way to the server, with the step at which it happened. */
export class StagedError extends CulvertError {
  readonly stage: Stage;

  constructor(stage: Stage, code: ErrorCode, message: string, details?: ErrorDetails) {
    super(code, message, details);
    this.stage = stage;
  }
}

export function hasCode(error: unknown, ...codes: ErrorCode[]): boolean {
  return error instanceof CulvertError && codes.includes(error.code);
}

export function messageOf(error: unknown): string {
  return error instanceof Error ? error.message : String(error);
}

export function hintOf(error: unknown): string | undefined {
  return error instanceof CulvertError ? error.hint : undefined;
}

/** Gives an error the stage at which it happened, unless it already names one. */
export function atStage(stage: Stage, error: unknown): StagedError {
  if (error instanceof StagedError) return error;
  if (error instanceof CulvertError) {
    return new StagedError(stage, error.code, error.message, { hint: error.hint, cause: error });
  }
  return new StagedError(stage, 'protocol', messageOf(error), { cause: error });
}
