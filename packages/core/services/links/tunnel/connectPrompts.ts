import type { Challenge } from '@core/ports/tunnelClient';
import type { HostKeyQuestion, SshHost } from '@core/services/hostKeys/trustedHost';
import type { PassphraseAnswer, PassphraseQuestion } from '@core/services/sshKeys/sshKey';

export interface ChallengeQuestion extends Challenge {
  server: SshHost;
  user: string;
}

export interface TapQuestion {
  keyName: string;
  /** Waits for the security key and gives its signature. It may be called again after a failure. */
  tap(signal: AbortSignal): Promise<Uint8Array>;
}

export interface SshBanner {
  server: SshHost;
  text: string;
}

/** What opening a tunnel may ask the user. No answer declines, and `signal` withdraws the question. */
export interface ConnectPrompts {
  trustHostKey(question: HostKeyQuestion, signal: AbortSignal): Promise<boolean | undefined>;
  askPassphrase(question: PassphraseQuestion, signal: AbortSignal): Promise<PassphraseAnswer | undefined>;
  askForTap(question: TapQuestion, signal: AbortSignal): Promise<Uint8Array | undefined>;
  answerChallenge(question: ChallengeQuestion, signal: AbortSignal): Promise<string[] | undefined>;
  /** Resolves once the user has put it away. Signing in goes on meanwhile. */
  showBanner(banner: SshBanner): Promise<void>;
}
