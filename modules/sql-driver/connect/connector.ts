import { onAbort, untilAborted } from '@core/ports/abort';
import { atStage, CulvertError, type Stage, type StagedError } from '@core/ports/errors';
import type { Address, Network } from '@core/ports/network';
import type { SqlConnectOptions } from '@core/ports/sqlClient';
import { cancelled } from '../errors';
import { Transport } from '../packets/transport';
import { findInstancePort } from './browser';
import { agreeOnEncryption, startEncryption } from './encryption';
import { checkLogin, type LoggedIn, logIn } from './login';

const DEFAULT_PORT = 1433;
export const MAX_REDIRECTS = 3;

/** One attempt to get from an address to a logged-in session. */
export class Connector {
  private readonly aborter = new AbortController();
  private stage: Stage = 'validate';
  private transport?: Transport;

  constructor(
    private readonly network: Network,
    private readonly options: SqlConnectOptions,
  ) {}

  async connect(): Promise<LoggedIn> {
    const stopListening = onAbort(this.options.signal, this.abort);
    try {
      return await this.followRedirects();
    } catch (error) {
      this.transport?.close();
      throw error;
    } finally {
      stopListening();
    }
  }

  readonly abort = (): void => {
    this.aborter.abort();
    this.transport?.close();
  };

  /** Names the stage of a failure. After an abort, whatever failed did so because of it. */
  explain(error: unknown): StagedError {
    return atStage(this.stage, this.aborter.signal.aborted ? cancelled() : error);
  }

  private async followRedirects(): Promise<LoggedIn> {
    const { host } = this.options;
    checkLogin({ ...this.options, serverName: host });
    this.begin('reach');
    let session = await this.logInAt({ host, port: await this.findPort() }, host);

    for (let redirects = 1; session.environment.routing; redirects++) {
      session.transport.close();
      if (redirects > MAX_REDIRECTS) {
        throw new CulvertError('protocol', `The server redirected the login more than ${MAX_REDIRECTS} times.`, {
          hint: 'Its routing may go round in a circle. Ask its administrator.',
        });
      }
      const { serverName, port } = session.environment.routing;
      this.begin('reach');
      session = await this.logInAt({ host: serverName.split('\\')[0], port }, serverName);
    }
    this.stopIfAborted();
    return session;
  }

  private async findPort(): Promise<number> {
    const { host, port, instance, route } = this.options;
    if (port !== undefined || !instance) return port ?? DEFAULT_PORT;
    // SQL Browser speaks UDP, which a route does not carry.
    if (route) throw new CulvertError('invalid', 'Dynamic port not supported over tunnel; enter a fixed port');
    return findInstancePort(this.network, { host, instance }, this.aborter.signal);
  }

  private async dial(server: Address): Promise<Transport> {
    const { signal } = this.aborter;
    const address = this.options.route ? await untilAborted(this.options.route(server), signal, cancelled) : server;
    this.transport = new Transport(await this.network.connect(address, signal));
    this.stopIfAborted();
    return this.transport;
  }

  private async logInAt(server: Address, serverName: string): Promise<LoggedIn> {
    const { encrypt, trustCert } = this.options;
    const transport = await this.dial(server);
    const scope = await agreeOnEncryption(transport, encrypt);
    if (scope !== 'nothing') {
      this.begin('tls');
      // As in Microsoft's drivers, TLS for the login alone checks no certificate: an impostor could just decline TLS.
      const trustCertificate = trustCert || scope === 'login';
      await startEncryption(transport, await this.network.startTls({ serverName: server.host, trustCertificate }));
    }
    this.begin('login');
    return logIn(transport, { ...this.options, serverName }, scope);
  }

  private begin(stage: Stage): void {
    this.stopIfAborted();
    this.stage = stage;
    this.options.onStage?.(stage);
  }

  private stopIfAborted(): void {
    if (this.aborter.signal.aborted) throw cancelled();
  }
}
