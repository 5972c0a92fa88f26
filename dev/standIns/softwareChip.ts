import type { KeyValueStore } from '@core/ports/keyValueStore';
import type { SecureChip } from '@core/ports/secureChip';
import { p256 } from '@noble/curves/nist.js';
import { bytesToHex, hexToBytes } from '@noble/hashes/utils.js';

const itemOf = (alias: string) => `software-chip/${alias}`;

/** A secure chip with nothing secure about it: its keys lie in `storage`. */
export function createSoftwareChip(storage: KeyValueStore): SecureChip {
  async function publicPoint(alias: string) {
    const secret = await storage.getItem(itemOf(alias));
    return secret === null ? null : p256.getPublicKey(hexToBytes(secret), false);
  }

  return {
    async create(alias) {
      await storage.setItem(itemOf(alias), bytesToHex(p256.utils.randomSecretKey()));
      return publicPoint(alias);
    },
    publicPoint,
    async sign(alias, data) {
      const secret = await storage.getItem(itemOf(alias));
      if (secret === null) throw new Error(`There is no key ${alias}.`);
      // Like real chips, it leaves a high S as it is.
      return p256.sign(data, hexToBytes(secret), { format: 'der', lowS: false });
    },
    remove: (alias) => storage.removeItem(itemOf(alias)),
  };
}
