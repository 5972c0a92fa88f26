import { type ConnectionSettings, DEFAULT_CONNECTION } from '@core/services/connections/connection';
import type { Services } from '@core/services/createServices';
import { BEHIND_BASTION, type DevPorts } from '../addresses';
import { plainDemoKey } from '../keys';
import { bastionLogin, demoLogin } from '../logins';

export function saveDirectConnection(services: Services, ports: DevPorts) {
  return saveShop(services, { name: 'Shop', host: 'localhost', port: ports.sql });
}

/** The bastion's host key is left for the user to trust, as on any first contact. */
export async function saveTunnelledConnections(services: Services, ports: DevPorts): Promise<void> {
  const bastion = { host: 'localhost', port: ports.ssh, user: bastionLogin.user };
  const key = await services.sshKeys.importText(plainDemoKey.text, { name: 'Bastion key' });
  await saveShop(services, {
    ...BEHIND_BASTION,
    name: 'Tunnel by password',
    colorTag: 'blue',
    ssh: { ...bastion, method: 'password' },
  });
  await saveShop(services, {
    ...BEHIND_BASTION,
    name: 'Tunnel by key',
    colorTag: 'violet',
    ssh: { ...bastion, method: 'keyFile', keyRef: key.id },
  });
}

function saveShop({ connections }: Services, settings: Partial<ConnectionSettings>) {
  const { password, ...login } = demoLogin;
  return connections.save({
    settings: { ...DEFAULT_CONNECTION, ...login, ...settings },
    passwords: { dbPassword: password, sshPassword: bastionLogin.password },
  });
}
