import type { Ports } from '@core/ports/ports';
import type { ConnectionSettings } from '@core/services/connections/connection';
import type { Passwords } from '@core/services/connections/passwords';
import type { Services } from '@core/services/createServices';
import { nodeCrypto } from '@dev/crypto/nodeCrypto';
import { startDemoServer } from '@dev/demoServer';
import { demoLogin } from '@dev/logins';
import { LOOPBACK } from '@dev/network/listenOnLoopback';
import { createNodeNetwork } from '@dev/network/nodeNetwork';
import { TdsClient } from '@modules/sql-driver';
import { SshTunnel } from '@modules/ssh-tunnel';
import { saveConnection } from './saveConnection';
import { createTestPorts } from './testPorts';

/** Runs one demo server for a test file, and closes the clients of each test after it. Call it outside any test. */
export function setUpDemoServer() {
  let server: Awaited<ReturnType<typeof startDemoServer>>;
  const clients: { close(): void }[] = [];

  function closedAfterTest<Client extends { close(): void }>(client: Client): Client {
    clients.push(client);
    return client;
  }

  beforeAll(async () => {
    server = await startDemoServer();
  });
  afterEach(() => {
    for (const client of clients.splice(0)) client.close();
  });
  afterAll(() => server.close());

  /** Node's network, trusting the demo server's certificate. */
  const createNetwork = () => createNodeNetwork({ trustedCertificates: [server.certificate] });

  return {
    get port() {
      return server.port;
    },

    createNetwork,

    /** A fresh phone with the real driver and tunnel. */
    createPorts(overrides: Partial<Ports> = {}, network = createNetwork()) {
      return createTestPorts({
        createSqlClient: () => closedAfterTest(new TdsClient(network)),
        createTunnelClient: () => closedAfterTest(new SshTunnel(network, nodeCrypto)),
        ...overrides,
      });
    },

    /** Saves a connection named Shop to the demo server. */
    saveConnection(
      services: Pick<Services, 'connections'>,
      settings?: Partial<ConnectionSettings>,
      passwords?: Passwords,
    ) {
      const { user, password, database } = demoLogin;
      const demo = { host: LOOPBACK, port: server.port, user, database };
      return saveConnection(services, { ...demo, ...settings }, { dbPassword: password, ...passwords });
    },
  };
}
