import type { ConnectionSettings } from '@core/services/connections/connection';
import type { Passwords } from '@core/services/connections/passwords';
import { createServices } from '@core/services/createServices';
import { FakeBastion } from '@test/fakes/FakeBastion';
import { FakeSqlServer } from '@test/fakes/FakeSqlServer';
import { saveConnection } from './saveConnection';
import { createTestPorts } from './testPorts';

/** The services of a phone that has one saved connection, to a fake server. */
export async function setUpFakeLink(settings?: Partial<ConnectionSettings>, passwords?: Passwords) {
  const server = new FakeSqlServer();
  const sshServer = new FakeBastion();
  const ports = createTestPorts({
    createSqlClient: server.createSqlClient,
    createTunnelClient: sshServer.createTunnelClient,
  });
  const services = createServices(ports);
  const connection = await saveConnection(services, settings, passwords);
  const status = services.links.status(connection.id).current;
  return { ...services, server, sshServer, ports, connection, id: connection.id, status };
}
