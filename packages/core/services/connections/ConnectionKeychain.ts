import type { SecretId, SecretStore } from '@core/ports/secretStore';
import type { Connection } from './connection';
import { PASSWORD_KINDS, type PasswordKind, type Passwords, passwordKindsOf } from './passwords';

export interface UnlockedConnection {
  connection: Connection;
  passwords: Passwords;
}

/** The passwords that this phone signs in with. They are local items in either scope, each phone having its own access. */
export class ConnectionKeychain {
  constructor(private readonly secrets: SecretStore) {}

  async read(connection: Connection): Promise<UnlockedConnection> {
    const passwords: Passwords = {};
    for (const kind of passwordKindsOf(connection)) {
      const password = await this.secrets.get(itemOf(connection.id, kind));
      if (password) passwords[kind] = password;
    }
    return { connection, passwords };
  }

  async write({ connection, passwords }: UnlockedConnection): Promise<void> {
    for (const kind of PASSWORD_KINDS) {
      const password = passwords[kind];
      if (password) await this.secrets.set(itemOf(connection.id, kind), password, connection.secretAccess);
    }
  }

  /** Deletes every item of the connection but those that hold these passwords. */
  async keepOnly({ connection, passwords }: UnlockedConnection): Promise<void> {
    for (const kind of PASSWORD_KINDS) {
      if (!(kind in passwords)) await this.secrets.delete(itemOf(connection.id, kind));
    }
  }

  async erase(id: string): Promise<void> {
    for (const kind of PASSWORD_KINDS) await this.secrets.delete(itemOf(id, kind));
  }
}

function itemOf(id: string, kind: PasswordKind): SecretId {
  return { ownerId: id, kind, scope: 'local' };
}
