import type { StagedError } from './errors';
import type { Address } from './network';
import type { SshSigner } from './sshSigner';

export interface HostKey {
  /** `ssh-ed25519`, `ecdsa-sha2-nistp256`, `ecdsa-sha2-nistp384`, `ecdsa-sha2-nistp521` or `ssh-rsa`. */
  type: string;
  /** As `ssh-keygen -l` prints it: `SHA256:…`. */
  fingerprint: string;
}

/**
 * One round of keyboard-interactive sign-in, in the server's words. The name and the instruction may be empty.
 * A server that demands a password when none is saved gives a challenge too.
 */
export interface Challenge {
  name: string;
  instruction: string;
  prompts: { text: string; echo: boolean }[];
}

export type HopStage = 'reach' | 'hostKey' | 'sshSignIn';

/** An SSH server on the way to the database. What a callback or the signer throws fails `open` in the same words. */
export interface TunnelHop extends Address {
  user: string;
  password?: string;
  signer?: SshSigner;
  /** The types of the keys already trusted for this host. The server is asked for one of these first. */
  trustedKeyTypes: readonly string[];
  /** Asked once the server has proved that it holds the key. Not even the user's name is sent until it gives true. */
  checkHostKey(key: HostKey): Promise<boolean>;
  /** Gives an answer for each prompt. It gets no empty round, and no prompt that the saved password answers. */
  answerChallenge(challenge: Challenge): Promise<string[]>;
  /** A notice from the server, without control characters. There may be several. */
  onBanner?(text: string): void;
  /** Called as each stage begins. */
  onStage?(stage: HopStage): void;
}

export interface TunnelOptions {
  /** In the order travelled: any jump host, then the bastion. */
  hops: TunnelHop[];
  /** Stops opening, with `cancelled`. The caller owns the timeout. It has no effect once the tunnel is open. */
  signal?: AbortSignal;
}

/** One SSH sign-in that carries many connections. It opens once. Every failure is a `StagedError` that names its hop. */
export interface TunnelClient {
  open(options: TunnelOptions): Promise<void>;
  /**
   * Has the bastion resolve and dial `target`, then gives a port on 127.0.0.1 that takes one connection to it.
   * It fails at the stage `forward`: with `forbidden` when the bastion's policy refuses, and with `hostNotFound`,
   * `portClosed` or `unreachable` when the database does not answer. These and `cancelled` leave the tunnel open.
   */
  localPort(target: Address, signal?: AbortSignal): Promise<number>;
  /** Asks the bastion for a sign of life. If none comes in time, the tunnel ends with `linkLost`. It never rejects. */
  checkAlive(timeoutMs: number): Promise<boolean>;
  /** Closes every connection that it carries. Safe to call twice, and while it opens. */
  close(): void;
  readonly isOpen: boolean;
  /** Resolves when the tunnel ends or fails to open: with the failure, or with nothing after `close`. */
  readonly ended: Promise<StagedError | undefined>;
}
