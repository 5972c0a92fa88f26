import type { ConnectionSettings } from '@core/services/connections/connection';
import type { Passwords } from '@core/services/connections/passwords';
import { createServices } from '@core/services/createServices';
import { FakeSqlServer } from '@test/fakes/FakeSqlServer';
import { saveConnection } from './saveConnection';
import { createTestPorts } from './testPorts';

/** The services of a phone that has one saved connection, to a fake server. */
export async function setUpFakeLink(settings?: Partial<ConnectionSettings>, passwords?: Passwords) {
  const server = new FakeSqlServer();
  const ports = createTestPorts({ createSqlClient: server.createSqlClient });
  const services = createServices(ports);
  const connection = await saveConnection(services, settings, passwords);
  const status = services.links.status(connection.id).current;
  return { ...services, server, ports, connection, id: connection.id, status };
}
