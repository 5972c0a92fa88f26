import type { SshSigner } from '@core/ports/sshSigner';
import { nobleCrypto } from '@dev/crypto/nobleCrypto';
import { toBase64 } from '@exodus/bytes/base64.js';
import { keyTypeOf } from '@modules/ssh-tunnel/crypto/publicKey';
import { ed25519Key } from '@modules/ssh-tunnel/keys/privateKey';
import { createSigner } from '@modules/ssh-tunnel/keys/signer';

/** A new ed25519 key. */
export function newSigner(crypto = nobleCrypto): SshSigner {
  return createSigner(ed25519Key(crypto.randomBytes(32), crypto), crypto);
}

export function publicLineOf({ publicKey }: SshSigner): string {
  return `${keyTypeOf(publicKey)} ${toBase64(publicKey)}`;
}
