import type { KeychainScope, SecretStore } from '@core/ports/secretStore';
import { type Connection, KEYCHAIN_SCOPES } from './connection';
import { PASSWORD_KINDS, type PasswordKind, type Passwords, passwordKindsOf } from './passwords';

export interface UnlockedConnection {
  connection: Connection;
  passwords: Passwords;
}

/** A connection's items in the keychain. */
export class ConnectionKeychain {
  readonly scopes: readonly KeychainScope[];

  constructor(private readonly secrets: SecretStore) {
    this.scopes = secrets.canSync ? KEYCHAIN_SCOPES : ['local'];
  }

  async read(connection: Connection): Promise<UnlockedConnection> {
    const passwords: Passwords = {};
    for (const kind of passwordKindsOf(connection)) {
      const password = await this.secrets.get(itemOf(connection, kind));
      if (password) passwords[kind] = password;
    }
    return { connection, passwords };
  }

  async write({ connection, passwords }: UnlockedConnection): Promise<void> {
    for (const kind of PASSWORD_KINDS) {
      const password = passwords[kind];
      if (password) await this.secrets.set(itemOf(connection, kind), password, connection.secretAccess);
    }
  }

  /** Deletes every item of the connection, in either scope, but those that hold these passwords. */
  async keepOnly({ connection, passwords }: UnlockedConnection): Promise<void> {
    for (const scope of this.scopes) {
      for (const kind of PASSWORD_KINDS) {
        const isKept = scope === connection.keychainScope && kind in passwords;
        if (!isKept) await this.secrets.delete({ ...itemOf(connection, kind), scope });
      }
    }
  }
}

function itemOf({ id, keychainScope }: Connection, kind: PasswordKind) {
  return { ownerId: id, kind, scope: keychainScope };
}
