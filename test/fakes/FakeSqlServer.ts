import { StagedError } from '@core/ports/errors';
import type { SqlConnectOptions } from '@core/ports/sqlClient';
import { FakeSqlClient } from './FakeSqlClient';

const never = () => new Promise<never>(() => undefined);

/** Hands out fake clients, and decides how their logins go. */
export class FakeSqlServer {
  /** Every client that has dialled, oldest first. */
  readonly clients: FakeSqlClient[] = [];
  state: 'accepting' | 'refusing' | 'unreachable' | 'stalling' = 'accepting';
  private readonly silenced = new Set<FakeSqlClient>();

  createSqlClient = (): FakeSqlClient => {
    const client: FakeSqlClient = new FakeSqlClient(() => (this.silenced.has(client) ? never() : []));
    const connect = client.connect.bind(client);
    client.connect = async (options) => {
      this.clients.push(client);
      await this.admit(options);
      return connect(options);
    };
    return client;
  };

  get openClients(): FakeSqlClient[] {
    return this.clients.filter((client) => client.isOpen);
  }

  /** The sessions so far still look open but never answer again, as when a phone has killed their sockets. */
  silenceSessions(): void {
    for (const client of this.clients) this.silenced.add(client);
  }

  private async admit({ host, port = 1433, user, route, onStage }: SqlConnectOptions): Promise<void> {
    onStage?.('reach');
    if (route) await route({ host, port });
    if (this.state === 'unreachable') throw new StagedError('reach', 'unreachable', `${host} could not be reached.`);
    onStage?.('tls');
    if (this.state === 'stalling') await never();
    onStage?.('login');
    if (this.state === 'refusing') throw new StagedError('login', 'signInRefused', `Login failed for user '${user}'.`);
  }
}
