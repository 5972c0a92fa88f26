import { createServices, type Services } from '@core/services/createServices';
import { TdsClient } from '@modules/sql-driver';
import { SshTunnel } from '@modules/ssh-tunnel';
import { createTestPorts } from '@test/support/testPorts';
import { nodeCrypto } from '../crypto/nodeCrypto';
import { createNodeNetwork } from '../network/nodeNetwork';

/** The app's services with the real driver and tunnel. Records and secrets stay in memory, so a probe leaves nothing behind. */
export function createProbeServices(): Services {
  const network = createNodeNetwork();
  return createServices(
    createTestPorts({
      createSqlClient: () => new TdsClient(network),
      createTunnelClient: () => new SshTunnel(network, nodeCrypto),
    }),
  );
}
