import { Deferred } from '@core/ports/deferred';
import { StagedError } from '@core/ports/errors';
import type { Network } from '@core/ports/network';
import type { QueryOptions, ServerInfo, SqlClient, SqlConnectOptions, SqlRequest } from '@core/ports/sqlClient';
import { Connector } from './connect/connector';
import { Session } from './session/session';

/** The SqlClient that speaks TDS 7.4. */
export class TdsClient implements SqlClient {
  private readonly end = new Deferred<StagedError | undefined>();
  readonly ended = this.end.promise;
  private isSpent = false;
  private connector?: Connector;
  private session?: Session;

  constructor(private readonly network: Network) {}

  get isOpen(): boolean {
    return this.session?.isOpen ?? false;
  }

  get database(): string {
    return this.session?.environment.database ?? '';
  }

  get inTransaction(): boolean {
    return this.session?.environment.transaction !== undefined;
  }

  async connect(options: SqlConnectOptions): Promise<ServerInfo> {
    if (this.isSpent) throw new StagedError('validate', 'invalid', 'This connection has already been used.');
    this.isSpent = true;
    const connector = new Connector(this.network, options);
    this.connector = connector;
    try {
      const { transport, environment, server } = await connector.connect();
      this.session = new Session(transport, environment, this.end.resolve);
      return server;
    } catch (error) {
      const failure = connector.explain(error);
      this.end.resolve(failure);
      throw failure;
    } finally {
      this.connector = undefined; // it holds the password
    }
  }

  async query(request: SqlRequest, options: QueryOptions): Promise<void> {
    if (!this.session) throw new StagedError('query', 'linkLost', 'There is no connection to the server.');
    await this.session.query(request, options);
  }

  cancel(): void {
    this.session?.cancel();
  }

  close(): void {
    this.isSpent = true;
    this.end.resolve(undefined);
    this.connector?.abort();
    this.session?.close();
  }
}
