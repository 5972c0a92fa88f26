import { isEcdsaKeyType, keyTypeOf, type PublicKey, parsePublicKey } from '../../crypto/publicKey';
import { refusalOf, unsupportedType } from '../errors';

/** The public key that OpenSSH and PuTTY files show without a passphrase. */
export function readPublicKey(blob: Uint8Array): PublicKey {
  const type = keyTypeOf(blob);
  if (type === 'ssh-ed25519' || type === 'ssh-rsa' || isEcdsaKeyType(type)) return parsePublicKey(blob);
  throw refusalOf(type === 'ssh-dss' ? 'DSA' : type, unsupportedType);
}
