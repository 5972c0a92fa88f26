import { untilAborted } from '@core/ports/abort';
import type { Address, Socket } from '@core/ports/network';
import type { TunnelHop } from '@core/ports/tunnelClient';
import { Keepalive } from './connection/keepalive';
import { Multiplexer } from './connection/multiplexer';
import { fingerprintOf, keyTypeOf } from './crypto/publicKey';
import type { SshCrypto } from './crypto/sshCrypto';
import { HopError } from './errors';
import { AuthService } from './signIn/authService';
import { SignIn } from './signIn/signIn';
import { Transport } from './transport/transport';

export interface SessionOptions {
  rekeyAfterBytes: number;
  /** Called when the session fails after `open` has succeeded. */
  onFailure(error: unknown): void;
}

/** The SSH connection to one hop: its layers put together over a socket, which it owns. */
export class HopSession {
  private readonly transport: Transport;
  private readonly authService: AuthService;
  private readonly multiplexer: Multiplexer;
  private readonly keepalive: Keepalive;
  private readonly closing = new AbortController();
  private closedBy?: unknown;
  private isSignedIn = false;

  constructor(
    private readonly socket: Socket,
    crypto: SshCrypto,
    private readonly hop: TunnelHop,
    private readonly options: SessionOptions,
  ) {
    this.transport = new Transport(socket, crypto, {
      trustedKeyTypes: hop.trustedKeyTypes,
      rekeyAfterBytes: options.rekeyAfterBytes,
      onBytes: () => this.keepalive.noteHeard(),
      onMessage: (received) =>
        this.multiplexer.handle(received) || this.keepalive.handle(received) || this.authService.handle(received),
    });
    const { send } = this.transport;
    this.authService = new AuthService(send, hop);
    this.multiplexer = new Multiplexer(send, (length) => this.keepalive.noteSent(length));
    this.keepalive = new Keepalive(send, () =>
      this.fail(new HopError('linkLost', 'stopped answering.', { hint: 'Check the network, then connect again.' })),
    );
  }

  async open(): Promise<void> {
    await this.transport.greet();

    this.hop.onStage?.('hostKey');
    this.transport.run().catch((error) => this.fail(error));
    const { hostKey, sessionId } = await this.whileOpen(() => this.transport.secured);
    await this.requireTrust(hostKey);

    this.hop.onStage?.('sshSignIn');
    await new SignIn(this.authService, this.hop, sessionId, this.whileOpen).run();
    if (this.closedBy) throw this.closedBy;
    this.isSignedIn = true;
    this.keepalive.start();
  }

  forward(target: Address): Promise<Socket> {
    return this.whileOpen(() => this.multiplexer.open(target));
  }

  checkAlive(timeoutMs: number): Promise<boolean> {
    return this.keepalive.check(timeoutMs);
  }

  /** Whatever still waits on the session fails with `reason`. */
  close(reason: unknown): void {
    if (this.closedBy) return;
    this.closedBy = reason;
    this.socket.close();
    this.keepalive.stop();
    this.authService.close(reason);
    this.multiplexer.close();
    this.closing.abort();
  }

  private fail(error: unknown): void {
    if (this.isSignedIn && !this.closedBy) this.options.onFailure(error);
    this.close(error);
  }

  private async requireTrust(hostKey: Uint8Array): Promise<void> {
    const key = { type: keyTypeOf(hostKey), fingerprint: fingerprintOf(hostKey) };
    if (await this.whileOpen(() => this.hop.checkHostKey(key))) return;
    throw new HopError('forbidden', `showed a host key that is not trusted: ${key.fingerprint}.`, {
      hint: 'Compare that fingerprint with the one that its administrator gives you.',
    });
  }

  /** Runs a task, such as a question for the user, but stops waiting for it when the session closes. */
  private readonly whileOpen = async <Result>(task: (signal: AbortSignal) => Promise<Result>): Promise<Result> => {
    if (this.closedBy) throw this.closedBy;
    const { signal } = this.closing;
    return untilAborted(task(signal), signal, () => this.closedBy);
  };
}
