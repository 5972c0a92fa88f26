import { onAbort } from '@core/ports/abort';
import type { Ports } from '@core/ports/ports';
import type { SqlConnectOptions } from '@core/ports/sqlClient';
import type { ConnectionDraft } from '../connections/ConnectionService';
import { checkSettings } from '../connections/connection';
import { requirePassword } from '../connections/passwords';
import type { ConnectAttempt } from './ConnectAttempt';
import { Session } from './Session';
import type { Tunnels, Way } from './tunnel/Tunnels';

/** Turns settings and passwords into a session. Nothing else in the app connects a `SqlClient`. */
export class Dialler {
  constructor(
    private readonly ports: Pick<Ports, 'createSqlClient' | 'networkId'>,
    private readonly tunnels: Tunnels,
  ) {}

  async dial(target: ConnectionDraft, attempt: ConnectAttempt): Promise<Session> {
    const settings = checkSettings(target.settings);
    const { host, port, instance, database, user, encrypt, trustCert } = settings;
    const password = requirePassword(target.passwords, 'dbPassword');
    const login = { host, port, instance, database, user, password, encrypt, trustCert };

    attempt.startClock(settings.timeoutSec);
    const logIn = (way: Way) => this.logIn({ ...login, ...way }, attempt);
    return settings.ssh ? this.tunnels.carry({ ...target, settings }, attempt, logIn) : logIn(directWay(attempt));
  }

  private async logIn(options: SqlConnectOptions, attempt: ConnectAttempt): Promise<Session> {
    const client = this.ports.createSqlClient();
    try {
      const server = await client.connect({ ...options, signal: attempt.signal });
      // A login that completes just as the attempt is stopped has nobody waiting for it.
      onAbort(attempt.signal, () => client.close());
      return new Session(client, server, this.ports.networkId);
    } catch (error) {
      client.close();
      throw error;
    }
  }
}

function directWay({ steps }: ConnectAttempt): Way {
  steps.expect([{ stage: 'reach' }, { stage: 'tls' }, { stage: 'login' }]);
  return {
    onStage(stage) {
      if (stage !== 'validate' && stage !== 'query') steps.begin(stage);
    },
  };
}
