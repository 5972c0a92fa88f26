import { createServices, type Services } from '@core/services/createServices';
import { TdsClient } from '@modules/sql-driver';
import { createTestPorts } from '@test/support/testPorts';
import { createNodeNetwork } from '../network/nodeNetwork';

/** The app's services with the real driver. Records and secrets stay in memory, so a probe leaves nothing behind. */
export function createProbeServices(): Services {
  const network = createNodeNetwork();
  return createServices(createTestPorts({ createSqlClient: () => new TdsClient(network) }));
}
