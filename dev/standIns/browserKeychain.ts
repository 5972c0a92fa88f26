import type { SecretId, SecretStore } from '@core/ports/secretStore';

const keyOf = ({ scope, ownerId, kind }: SecretId) => `preview-keychain/${scope}/${ownerId}/${kind}`;

/** Keeps secrets unencrypted in the browser's storage, so that they survive a reload. */
export const browserKeychain: SecretStore = {
  canSync: true,
  get: async (id) => localStorage.getItem(keyOf(id)),
  set: async (id, value) => localStorage.setItem(keyOf(id), value),
  delete: async (id) => localStorage.removeItem(keyOf(id)),
  listSynced: async (kind) =>
    Object.keys(localStorage).flatMap((key) => key.match(`^preview-keychain/synced/(.+)/${kind}$`)?.[1] ?? []),
};
