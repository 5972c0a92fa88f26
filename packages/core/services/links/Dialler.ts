import { onAbort } from '@core/ports/abort';
import { StagedError } from '@core/ports/errors';
import type { Ports } from '@core/ports/ports';
import type { SqlConnectOptions } from '@core/ports/sqlClient';
import type { ConnectionDraft } from '../connections/ConnectionService';
import { type ConnectionSettings, checkSettings } from '../connections/connection';
import { requirePassword } from '../connections/passwords';
import type { ConnectAttempt } from './ConnectAttempt';
import { Session } from './Session';

/** The way to the server: where the driver dials, and how its stages show among the attempt's steps. */
type Way = Pick<SqlConnectOptions, 'route' | 'onStage'>;

/** Turns settings and passwords into a session. Nothing else in the app connects a `SqlClient`. */
export class Dialler {
  constructor(private readonly ports: Pick<Ports, 'createSqlClient' | 'networkId'>) {}

  async dial(target: ConnectionDraft, attempt: ConnectAttempt): Promise<Session> {
    const settings = checkSettings(target.settings);
    const { host, port, instance, database, user, encrypt, trustCert } = settings;
    const password = requirePassword(target.passwords, 'dbPassword');
    const login = { host, port, instance, database, user, password, encrypt, trustCert };

    attempt.startClock(settings.timeoutSec);
    const way = await this.findWay(settings, attempt);
    const client = this.ports.createSqlClient();
    try {
      const server = await client.connect({ ...login, ...way, signal: attempt.signal });
      // A login that completes just as the attempt is stopped has nobody waiting for it.
      onAbort(attempt.signal, () => client.close());
      return new Session(client, server, this.ports.networkId);
    } catch (error) {
      client.close();
      throw error;
    }
  }

  /** The one place that chooses between a direct dial and a tunnel. */
  private async findWay({ ssh }: ConnectionSettings, { steps }: ConnectAttempt): Promise<Way> {
    if (ssh) {
      throw new StagedError('validate', 'unsupported', 'This version of Culvert cannot open an SSH tunnel.', {
        hint: 'Turn the tunnel off if the phone can reach the server directly.',
      });
    }
    steps.expect(['reach', 'tls', 'login']);
    return {
      onStage(stage) {
        if (stage !== 'validate' && stage !== 'query') steps.begin(stage);
      },
    };
  }
}
