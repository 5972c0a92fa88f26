import { randomUUID } from 'node:crypto';
import type { ConnectionDraft } from '@core/services/connections/ConnectionService';
import { type ConnectionSettings, DEFAULT_CONNECTION } from '@core/services/connections/connection';
import type { Passwords } from '@core/services/connections/passwords';
import type { Services } from '@core/services/createServices';

export const madeUpPasswords = { dbPassword: randomUUID(), sshPassword: randomUUID(), jumpPassword: randomUUID() };

export const bastion = { host: 'bastion.example.test', port: 22, user: 'ops', method: 'password' } as const;

/** A valid connection named Shop, for tests on the fake `SqlClient`. */
export function draftConnection(
  settings: Partial<ConnectionSettings> = {},
  passwords: Passwords = madeUpPasswords,
): ConnectionDraft {
  const shop = { name: 'Shop', host: 'db.example.test', database: 'shop', user: 'reader' };
  return { settings: { ...DEFAULT_CONNECTION, ...shop, ...settings }, passwords };
}

export function saveConnection(
  { connections }: Pick<Services, 'connections'>,
  settings?: Partial<ConnectionSettings>,
  passwords?: Passwords,
) {
  return connections.save(draftConnection(settings, passwords));
}
