export type KeychainScope = 'local' | 'synced';

export type SecretKind = 'dbPassword' | 'sshPassword' | 'jumpPassword' | 'sshKey' | 'aiKey' | 'connection';

export interface SecretId {
  /** The id of the connection or SSH key that the secret belongs to. */
  ownerId: string;
  kind: SecretKind;
  scope: KeychainScope;
}

/** When the keychain hands a secret out. Only background refresh needs `afterFirstUnlock`. */
export type SecretAccess = 'whenUnlocked' | 'afterFirstUnlock';

/** The keychain. Calls fail with `deviceLocked` or `permissionDenied`; neither is ever reported as a missing secret. */
export interface SecretStore {
  /** Whether this phone has a keychain for the `synced` scope. */
  readonly canSync: boolean;
  get(id: SecretId): Promise<string | null>;
  set(id: SecretId, value: string, access: SecretAccess): Promise<void>;
  delete(id: SecretId): Promise<void>;
  /** The owners of the synced items of a kind, from any of the user's devices. None where there is no such keychain. */
  listSynced(kind: SecretKind): Promise<string[]>;
}
