import { StagedError } from '@core/ports/errors';
import type { Ports } from '@core/ports/ports';
import type { SshSigner } from '@core/ports/sshSigner';
import type { Challenge, HostKey, TunnelClient, TunnelHop } from '@core/ports/tunnelClient';
import type { ConnectionDraft } from '@core/services/connections/ConnectionService';
import { HOP_PASSWORD_KINDS, type Hop, hopsOf, savesPassword } from '@core/services/connections/hops';
import { requirePassword } from '@core/services/connections/passwords';
import type { HostKeyService } from '@core/services/hostKeys/HostKeyService';
import { formatSshAddress } from '@core/services/hostKeys/trustedHost';
import type { SshKeyService } from '@core/services/sshKeys/SshKeyService';
import type { PassphraseQuestion } from '@core/services/sshKeys/sshKey';
import type { ConnectAttempt } from '../ConnectAttempt';
import type { ConnectPrompts } from './connectPrompts';

/** A server that waits for approval in another app just falls silent. Only its words before that tell it from a stall. */
const MENTIONS_APPROVAL = /\bpush|\bapprove\b/i;
const APPROVAL_SEC = 90;

export type TunnelNeeds = Pick<Ports, 'createTunnelClient'> & { hostKeys: HostKeyService; sshKeys: SshKeyService };

interface Order {
  target: ConnectionDraft;
  attempt: ConnectAttempt;
  /** Absent when nobody is there to answer. */
  prompts?: ConnectPrompts;
  /** The keys that are unlocked already, by id. Those that this opening unlocks are added. */
  signers: Map<string, SshSigner>;
}

/** Signs in to each hop once, asking the user for what is not saved. */
export class TunnelOpening {
  private readonly questions = new AbortController();
  private bannersRead: Promise<void> = Promise.resolve();

  constructor(
    private readonly needs: TunnelNeeds,
    private readonly order: Order,
  ) {}

  async open(): Promise<TunnelClient> {
    const client = this.needs.createTunnelClient();
    try {
      await this.order.attempt.unlessStopped(this.signIn(client));
      return client;
    } catch (error) {
      client.close();
      throw error;
    } finally {
      this.questions.abort();
    }
  }

  /** Keys are unlocked before anything is dialled, since a server allows only so long for signing in. */
  private async signIn(client: TunnelClient): Promise<void> {
    const { attempt, target } = this.order;
    const hops: TunnelHop[] = [];
    for (const hop of hopsOf(target.settings)) hops.push(await attempt.unlessStopped(this.prepare(hop)));
    await client.open({ hops, signal: attempt.signal });
  }

  private async prepare(hop: Hop): Promise<TunnelHop> {
    const { attempt, target } = this.order;
    return {
      host: hop.host,
      port: hop.port,
      user: hop.user,
      password: savesPassword(hop) ? requirePassword(target.passwords, HOP_PASSWORD_KINDS[hop.role]) : undefined,
      signer: hop.method === 'password' ? undefined : await this.signerFor(hop),
      trustedKeyTypes: await this.needs.hostKeys.trustedKeyTypes(hop),
      checkHostKey: (key) => this.checkHostKey(hop, key),
      answerChallenge: (challenge) => this.answerChallenge(hop, challenge),
      onBanner: (text) => this.showBanner(hop, text),
      onStage: (stage) => attempt.steps.begin(stage, hop.role),
    };
  }

  private async signerFor(hop: Hop): Promise<SshSigner> {
    this.order.attempt.steps.begin('sshKey', hop.role);
    const { kind, name } = await this.needs.sshKeys.get(hop.keyRef ?? '');
    return kind === 'nfcKey' ? this.signerByTap(hop, name) : this.unlockKey(hop);
  }

  private async signerByTap(hop: Hop, keyName: string): Promise<SshSigner> {
    const ask = this.asking(this.order.prompts?.askForTap);
    const message = `The key ${keyName} needs a tap of its security key.`;
    if (!ask) throw new StagedError('sshKey', 'needsUser', message, { hint: 'Connect in Culvert and tap it.' });

    const signer = await this.unlockKey(hop);
    return {
      ...signer,
      async sign(data, algorithm) {
        const signature = await ask({ keyName, tap: (signal) => signer.sign(data, algorithm, signal) });
        if (signature) return signature;
        throw new StagedError('sshSignIn', 'cancelled', message, { hint: 'Connect again to tap it.' });
      },
    };
  }

  private async unlockKey({ keyRef = '', role }: Hop): Promise<SshSigner> {
    const { attempt, target, prompts, signers } = this.order;
    const ask = this.asking(prompts?.askPassphrase);
    const typed = target.passphrases?.[role] ?? '';
    const tryTypedFirst = async (question: PassphraseQuestion) =>
      question.wasWrong ? ask?.(question) : { passphrase: typed, remember: false };

    const unlock = () =>
      this.needs.sshKeys.signer(keyRef, {
        askPassphrase: typed ? tryTypedFirst : ask,
        onProgress: (fraction) => attempt.steps.report(fraction),
        signal: attempt.signal,
      });
    const signer = signers.get(keyRef) ?? (await attempt.unlessStopped(attempt.offTheClock(unlock)));
    signers.set(keyRef, signer);
    return signer;
  }

  private async checkHostKey(hop: Hop, key: HostKey): Promise<boolean> {
    await this.needs.hostKeys.verify(hop, key, this.asking(this.order.prompts?.trustHostKey));
    return true;
  }

  private async answerChallenge(hop: Hop, challenge: Challenge): Promise<string[]> {
    const { attempt, prompts } = this.order;
    const ask = this.asking(prompts?.answerChallenge);
    // A banner often says how to answer.
    await attempt.waitForUser(() => this.bannersRead);
    const answers = await ask?.({ ...challenge, server: hop, user: hop.user });
    this.leaveTimeToApprove(challenge.name, challenge.instruction, ...challenge.prompts.map(({ text }) => text));
    if (answers) return answers;
    const message = `${formatSshAddress(hop)} needs an answer from you, such as a one-time code.`;
    throw new StagedError('sshSignIn', ask ? 'cancelled' : 'needsUser', message, { hint: 'Connect again to give it.' });
  }

  private showBanner(server: Hop, text: string): void {
    const { attempt, prompts } = this.order;
    if (!prompts || text.trim() === '') return;
    this.leaveTimeToApprove(text);
    this.bannersRead = this.bannersRead.then(() => attempt.offTheClock(() => prompts.showBanner({ server, text })));
  }

  private leaveTimeToApprove(...serverWords: string[]): void {
    if (MENTIONS_APPROVAL.test(serverWords.join(' '))) this.order.attempt.allowAtLeast(APPROVAL_SEC);
  }

  /** Makes a prompt stop the clock, and withdraws it when the opening ends. */
  private asking<Question, Answer>(prompt?: (question: Question, signal: AbortSignal) => Promise<Answer>) {
    if (!prompt) return undefined;
    return (question: Question) => this.order.attempt.waitForUser(() => prompt(question, this.questions.signal));
  }
}
