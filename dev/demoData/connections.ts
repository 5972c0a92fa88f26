import { DEFAULT_CONNECTION } from '@core/services/connections/connection';
import type { Services } from '@core/services/createServices';
import type { DevPorts } from '../addresses';
import { demoLogin } from '../logins';

export function saveDirectConnection({ connections }: Services, ports: DevPorts) {
  const { password, ...login } = demoLogin;
  return connections.save({
    settings: { ...DEFAULT_CONNECTION, ...login, name: 'Shop', host: 'localhost', port: ports.sql },
    passwords: { dbPassword: password },
  });
}
