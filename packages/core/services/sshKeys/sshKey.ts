import { type PublicKeyInfo, SECURITY_KEY_TYPE } from '@core/ports/keyFiles';
import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, utf8ToBytes } from '@noble/hashes/utils.js';
import { z } from 'zod';

/** Where the keychain holds a text. */
const keychainEntry = z.object({ id: z.string(), parts: z.int().positive() });

export const sshKeySchema = z.object({
  id: z.string(),
  /** The sign-in method that it serves. */
  kind: z.enum(['keyFile', 'secureChip', 'nfcKey']),
  name: z.string(),
  type: z.string(),
  bits: z.int(),
  publicKey: z.string(),
  fingerprint: z.string(),
  createdAt: z.iso.datetime(),
  /** The key ready to sign. Absent while its passphrase is asked each time. */
  plain: keychainEntry.optional(),
  /** The file as it was imported, if it has a passphrase. */
  encrypted: keychainEntry.optional(),
  /** What the secure chip calls it. Such a key has nothing in the keychain. */
  chipAlias: z.string().optional(),
});

export type SshKey = z.infer<typeof sshKeySchema>;
export type KeyKind = SshKey['kind'];
export type KeychainEntry = z.infer<typeof keychainEntry>;

export interface PassphraseQuestion {
  keyName: string;
  /** Whether the last answer was wrong. */
  wasWrong: boolean;
}

export interface PassphraseAnswer {
  passphrase: string;
  remember: boolean;
}

/** The same key has the same id on every phone, and again after it is deleted and imported anew. */
export function idOfKey({ publicKey }: PublicKeyInfo): string {
  return bytesToHex(sha256(utf8ToBytes(publicKey)).subarray(0, 16));
}

export function authorizedKeysLine({ type, publicKey, name }: SshKey): string {
  // People paste the line into shell commands, so its comment holds nothing that a shell would act on.
  return `${type} ${publicKey} ${name.replace(/[^\p{L}\p{N}@._]+/gu, '-')}`;
}

/** Such as `RSA 4096`. */
export function formatKeyType({ type, bits }: PublicKeyInfo): string {
  if (type === 'ssh-ed25519') return 'Ed25519';
  if (type === SECURITY_KEY_TYPE) return 'ECDSA-SK';
  return type === 'ssh-rsa' ? `RSA ${bits}` : `ECDSA P-${bits}`;
}

export function asksForPassphrase(key: SshKey): boolean {
  return key.encrypted !== undefined && key.plain === undefined;
}
