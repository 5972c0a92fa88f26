import { onAbort, untilAborted } from '@core/ports/abort';
import { Deferred } from '@core/ports/deferred';
import { atStage, type Stage, StagedError } from '@core/ports/errors';
import type { Address, Network, Socket } from '@core/ports/network';
import { connectCancelled } from '@core/ports/networkErrors';
import type { HopStage, TunnelClient, TunnelHop, TunnelOptions } from '@core/ports/tunnelClient';
import { serveLocalPort } from './connection/localPort';
import type { SshCrypto } from './crypto/sshCrypto';
import { explain } from './errors';
import { HopSession } from './hopSession';

/** RFC 4253 section 9. */
const REKEY_AFTER_BYTES = 1024 ** 3;

type Role = 'jump host' | 'bastion';

interface Leg {
  /** Such as `bastion gate.example.com`. */
  name: string;
  session: HopSession;
}

/** A chain of SSH connections, each carried by a channel of the one before. If one fails, all end. */
export class SshTunnel implements TunnelClient {
  private readonly sessions: HopSession[] = [];
  private readonly ending = new AbortController();
  private readonly outcome = new Deferred<StagedError | undefined>();
  readonly ended = this.outcome.promise;
  /** The last hop, while the tunnel is open. */
  private bastion?: Leg;
  private failure?: StagedError;
  private hasStarted = false;

  constructor(
    private readonly network: Network,
    private readonly crypto: SshCrypto,
    private readonly rekeyAfterBytes = REKEY_AFTER_BYTES,
  ) {}

  get isOpen(): boolean {
    return this.bastion !== undefined;
  }

  async open({ hops, signal }: TunnelOptions): Promise<void> {
    if (this.hasStarted || hops.length === 0) {
      throw new StagedError('validate', 'invalid', 'A tunnel opens once, and needs at least one hop.');
    }
    this.hasStarted = true;
    const stopWatching = onAbort(signal, () => this.close());
    try {
      let leg: Leg | undefined;
      for (const [index, hop] of hops.entries()) {
        leg = await this.openLeg(hop, index === hops.length - 1 ? 'bastion' : 'jump host', leg);
      }
      this.stopIfEnded();
      this.bastion = leg;
    } catch (error) {
      const failure = atStage('sshSignIn', error);
      this.end(failure);
      throw failure;
    } finally {
      stopWatching();
    }
  }

  async localPort(target: Address, signal?: AbortSignal): Promise<number> {
    const { bastion } = this;
    if (!bastion) throw this.failure ?? new StagedError('forward', 'linkLost', 'The SSH tunnel is not open.');
    try {
      return await untilAborted(this.offerPort(bastion, target, signal), signal, connectCancelled);
    } catch (error) {
      throw this.explain(error, bastion.name, 'forward');
    }
  }

  async checkAlive(timeoutMs: number): Promise<boolean> {
    return this.bastion?.session.checkAlive(timeoutMs) ?? false;
  }

  close(): void {
    this.end(undefined);
  }

  private async openLeg(hop: TunnelHop, role: Role, previous?: Leg): Promise<Leg> {
    const name = `${role} ${hop.host}`;
    let stage: HopStage = 'reach';
    const onStage = (next: HopStage) => {
      this.stopIfEnded();
      stage = next;
      hop.onStage?.(next);
    };
    const options = {
      rekeyAfterBytes: this.rekeyAfterBytes,
      onFailure: (error: unknown) => this.end(explain(error, name, 'forward')),
    };

    let socket: Socket | undefined;
    try {
      onStage('reach');
      socket = previous ? await this.dialThrough(previous, hop) : await this.dial(hop, role);
      this.stopIfEnded();
      const session = new HopSession(socket, this.crypto, { ...hop, onStage }, options);
      this.sessions.push(session);
      await session.open();
      return { name, session };
    } catch (error) {
      socket?.close();
      throw this.explain(error, name, stage);
    }
  }

  private async dial({ host, port }: Address, role: Role): Promise<Socket> {
    try {
      return await this.network.connect({ host, port }, this.ending.signal);
    } catch (error) {
      const { code, message, hint } = atStage('reach', error);
      throw new StagedError('reach', code, `There is no connection to the ${role}. ${message}`, { hint, cause: error });
    }
  }

  private dialThrough({ name, session }: Leg, { host, port }: Address): Promise<Socket> {
    return session.forward({ host, port }).catch((error) => Promise.reject(explain(error, name, 'reach')));
  }

  /** It runs to its end after a cancel too, so that a channel that the bastion confirms late is closed. */
  private async offerPort({ session }: Leg, target: Address, signal?: AbortSignal): Promise<number> {
    const channel = await session.forward(target);
    const listener = await this.network.listenOnce().catch((error) => {
      channel.close();
      throw error;
    });
    serveLocalPort(listener, channel, this.ending.signal, signal);
    this.stopIfEnded();
    return listener.port;
  }

  private stopIfEnded(): void {
    if (this.ending.signal.aborted) throw this.endReason();
  }

  private endReason(): Error {
    return this.failure ?? connectCancelled();
  }

  /** Once the tunnel has ended, whatever fails does so because of that. */
  private explain(error: unknown, hopName: string, stage: Stage): StagedError {
    return explain(this.ending.signal.aborted ? this.endReason() : error, hopName, stage);
  }

  private end(failure: StagedError | undefined): void {
    if (this.ending.signal.aborted) return;
    this.failure = failure;
    this.bastion = undefined;
    this.outcome.resolve(failure);
    this.ending.abort();
    for (const session of this.sessions.splice(0)) session.close(this.endReason());
  }
}
