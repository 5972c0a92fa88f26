import { CulvertError } from './errors';
import type { SshSigner } from './sshSigner';

const MAX_KEY_FILE_BYTES = 64 * 1024;

/** A file of this type holds only a handle, and its signer waits for the security key to be tapped. */
export const SECURITY_KEY_TYPE = 'sk-ecdsa-sha2-nistp256@openssh.com';

export interface UnlockOptions {
  /** From 0 to 1, while the key is derived from the passphrase. */
  onProgress?(fraction: number): void;
  signal?: AbortSignal;
}

/** What a key's owner may show to anyone. */
export interface PublicKeyInfo {
  /** As in `authorized_keys`, such as `ssh-ed25519`. */
  type: string;
  bits: number;
  /** The wire form in base64, as in `authorized_keys`. */
  publicKey: string;
  fingerprint: string;
}

export interface UnlockedKey extends PublicKeyInfo {
  /** Empty when the file has none. */
  comment: string;
  /** The same key as a file without a passphrase. */
  plainFile: string;
  signer: SshSigner;
}

/** A private key file whose outside has been read. */
export interface KeyFile {
  /** The key alone, without the blank space and the other text that came with it. */
  text: string;
  isEncrypted: boolean;
  /** Encrypted PEM and PKCS#8 files hide even this until they are unlocked. */
  publicInfo?: PublicKeyInfo;
  /** Keeps the screen alive while it works. Fails with `wrongPassphrase`, `unsupported`, `damaged` or `cancelled`. */
  unlock(passphrase?: string, options?: UnlockOptions): Promise<UnlockedKey>;
}

export interface KeyFiles {
  /** Derives nothing, so it is quick. Fails with `invalid` (not a private key), `unsupported`, `tooLarge` or `damaged`. */
  read(text: string): KeyFile;
  /** A new ed25519 key. */
  generate(): Promise<UnlockedKey>;
  /** A new key on the security key that is tapped next. */
  enrol(signal?: AbortSignal): Promise<UnlockedKey>;
}

export function unlockCancelled(): CulvertError {
  return new CulvertError('cancelled', 'Unlocking the key was cancelled.');
}

export function checkKeyFileSize(size: number): void {
  if (size <= MAX_KEY_FILE_BYTES) return;
  throw new CulvertError('tooLarge', 'This is too large to be a private key.', {
    hint: 'The limit is 64 KB. Check that it is the right file.',
  });
}
