import type { SshSigner } from '@core/ports/sshSigner';
import type { Challenge, TunnelHop } from '@core/ports/tunnelClient';
import { Disconnected, type HopError } from '../errors';
import { type Message, Msg, message } from '../wire/messages';
import { SshWriter } from '../wire/sshWriter';
import type { AuthService } from './authService';
import { findPasswordPrompt, readChallenge } from './challenge';
import { isKeyRefusal, METHODS, type Method, readFailure } from './methods';
import { hungUpOn, keyTypeRefused, noMethodLeft, passwordExpired, type Secret, secretsRefused } from './refusals';

const PASSWORD_CHALLENGE: Challenge = { name: '', instruction: '', prompts: [{ text: 'Password:', echo: false }] };

/** Runs a task that may wait for the user, and gives up on it when the connection ends. */
type WhileOpen = <Result>(task: (signal: AbortSignal) => Promise<Result>) => Promise<Result>;

/** Follows the chain of methods that the server demands (RFC 4252 section 5.1). No password is sent twice. */
export class SignIn {
  private readonly spent = new Set<Method>();
  private unsentPassword?: string;
  /** What the method under way has put to the server. */
  private sent: Secret[] = [];
  private unlistedAlgorithm?: string;
  private hasPassedAStep = false;

  constructor(
    private readonly service: AuthService,
    private readonly hop: TunnelHop,
    private readonly sessionId: Uint8Array,
    private readonly whileOpen: WhileOpen,
  ) {
    this.unsentPassword = hop.password;
  }

  async run(): Promise<void> {
    this.service.start();
    // A lone key is sent at once. A password waits for the list of methods, since a wrong guess counts as a failed try.
    let method: Method | 'none' = this.hop.signer && this.hop.password === undefined ? 'publickey' : 'none';
    for (;;) {
      this.sent = [];
      const reply = await this.attempt(method);
      if (reply.type === Msg.USERAUTH_SUCCESS) return;

      const { offered, hasPassed } = readFailure(reply);
      if (method !== 'none') this.takeVerdict(method, offered, hasPassed);
      method = this.chooseMethod(offered);
    }
  }

  private takeVerdict(method: Method, offered: string[], hasPassed: boolean): void {
    if (hasPassed) {
      this.hasPassedAStep = true;
      this.spent.add(method).delete('keyboard-interactive');
      return;
    }
    // A key that was sent before its turn has not been judged.
    if (method === 'publickey' && !offered.includes(method) && !this.hasPassedAStep) return;
    this.spent.add(method);
    const canTryPassword =
      method === 'publickey' && this.unsentPassword !== undefined && this.findMethod(offered) !== undefined;
    if (this.sent.length > 0 && !canTryPassword) throw this.refusal();
  }

  private findMethod(offered: string[]): Method | undefined {
    const usable = METHODS.filter((method) => method !== 'publickey' || this.hop.signer);
    return usable.find((method) => offered.includes(method) && !this.spent.has(method));
  }

  private chooseMethod(offered: string[]): Method {
    const method = this.findMethod(offered);
    if (!method) throw noMethodLeft(offered, this.hop.user, this.hasPassedAStep);
    return method;
  }

  private refusal(): HopError {
    const { user } = this.hop;
    if (this.unlistedAlgorithm && this.sent.includes('key')) return keyTypeRefused(this.unlistedAlgorithm, user);
    return secretsRefused(this.sent, user);
  }

  private attempt(method: Method | 'none'): Promise<Message> {
    if (method === 'publickey' && this.hop.signer) return this.sendKey(this.hop.signer);
    if (method === 'keyboard-interactive') return this.answerQuestions();
    if (method === 'password') return this.sendPassword();
    return this.ask(this.service.request('none'));
  }

  /** A server that has run out of tries hangs up in place of saying no, and that must not be retried either. */
  private async ask(request: SshWriter): Promise<Message> {
    try {
      return await this.service.ask(request);
    } catch (error) {
      if (!(error instanceof Disconnected) || this.sent.length === 0) throw error;
      throw hungUpOn(this.sent, this.hop.user, error.description);
    }
  }

  /** OpenSSH 9.2 lists even RSA hashes that its settings forbid, so each listed hash gets its turn. */
  private async sendKey(signer: SshSigner): Promise<Message> {
    const [best, ...others] = await this.chooseAlgorithms(signer.algorithms);
    let reply = await this.sendSignature(signer, best);
    for (const algorithm of others) {
      if (isKeyRefusal(reply)) reply = await this.sendSignature(signer, algorithm);
    }
    return reply;
  }

  /** RFC 4252 section 7. It signs without first asking whether the key would do, which saves a round trip. */
  private async sendSignature(signer: SshSigner, algorithm: string): Promise<Message> {
    const request = this.service.request('publickey').boolean(true).text(algorithm).string(signer.publicKey);
    const signed = new SshWriter().string(this.sessionId).raw(request.finish()).finish();
    request.string(await this.whileOpen((signal) => signer.sign(signed, algorithm, signal)));
    this.sent.push('key');
    return this.ask(request);
  }

  private async chooseAlgorithms(algorithms: readonly string[]): Promise<readonly string[]> {
    if (algorithms.length === 1) return algorithms;
    const accepted = await this.service.serverAlgorithms;
    const listed = algorithms.filter((algorithm) => accepted.includes(algorithm));
    if (listed.length > 0) return listed;
    // The last is the most widely known: RFC 8332 recommends rsa-sha2-256, and leaves rsa-sha2-512 optional.
    this.unlistedAlgorithm = algorithms[algorithms.length - 1];
    return [this.unlistedAlgorithm];
  }

  /** RFC 4252 section 8. */
  private async sendPassword(): Promise<Message> {
    const password =
      this.takeSavedPassword() ?? (await this.whileOpen(() => this.hop.answerChallenge(PASSWORD_CHALLENGE)))[0];
    this.sent.push('password');
    const reply = await this.ask(this.service.request('password').boolean(false).text(password));
    if (reply.type === Msg.USERAUTH_PASSWD_CHANGEREQ) throw passwordExpired(this.hop.user, reply.body.text());
    return reply;
  }

  /** RFC 4256 section 3. */
  private async answerQuestions(): Promise<Message> {
    let reply = await this.ask(this.service.request('keyboard-interactive').text('').text(''));
    while (reply.type === Msg.USERAUTH_INFO_REQUEST) {
      const answers = await this.answer(readChallenge(reply.body));
      const response = message(Msg.USERAUTH_INFO_RESPONSE).uint32(answers.length);
      for (const answer of answers) response.text(answer);
      reply = await this.ask(response);
    }
    return reply;
  }

  private async answer(challenge: Challenge): Promise<string[]> {
    const position = findPasswordPrompt(challenge, this.hop.user);
    const password = position < 0 ? undefined : this.takeSavedPassword();
    if (password === undefined) return this.askUser(challenge);

    this.sent.push('password');
    const prompts = challenge.prompts.filter((_, index) => index !== position);
    const typed = await this.askUser({ ...challenge, prompts });
    return [...typed.slice(0, position), password, ...typed.slice(position)];
  }

  private async askUser(challenge: Challenge): Promise<string[]> {
    if (challenge.prompts.length === 0) {
      // A round with no prompt may still say something, such as that a push notification was sent.
      if (challenge.instruction.trim()) this.hop.onBanner?.(challenge.instruction.trimEnd());
      return [];
    }
    const answers = await this.whileOpen(() => this.hop.answerChallenge(challenge));
    this.sent.push('answer');
    return answers;
  }

  private takeSavedPassword(): string | undefined {
    const password = this.unsentPassword;
    this.unsentPassword = undefined;
    return password;
  }
}
