import type { PublicKeyInfo } from './keyFiles';
import type { SshSigner } from './sshSigner';

/** The Secure Enclave or the Android Keystore: P-256 keys that never leave it, each known by an alias. */
export interface SecureChip {
  /** Gives the new key's uncompressed point, or null on a phone whose hardware cannot hold a key. */
  create(alias: string): Promise<Uint8Array | null>;
  /** Null when there is no such key. A locked iPhone refuses with the code `deviceLocked`. */
  publicPoint(alias: string): Promise<Uint8Array | null>;
  /** ECDSA over the SHA-256 of `data`, in DER. */
  sign(alias: string, data: Uint8Array): Promise<Uint8Array>;
  /** Does nothing when there is no such key. */
  remove(alias: string): Promise<void>;
}

/** The chip's keys as SSH sees them. */
export interface ChipKeys {
  /** Fails with `unsupported` on a phone without a secure chip. */
  create(alias: string): Promise<PublicKeyInfo>;
  /** Fails with `notFound` when the chip has lost the key. */
  signer(alias: string): Promise<SshSigner>;
  remove(alias: string): Promise<void>;
}
