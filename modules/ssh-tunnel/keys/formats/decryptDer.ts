import type { Cipher } from '../encryption/ciphers';
import { wrongPassphrase } from '../errors';
import { Der } from './der';

/** PEM and PKCS#8 have no checksum. A wrong passphrase shows as noise where a sequence and its padding should be. */
export function decryptDer(cipher: Cipher, key: Uint8Array, iv: Uint8Array, encrypted: Uint8Array): Der {
  const padded = cipher.decrypt(key, iv, encrypted);
  const paddingLength = padded[padded.length - 1];
  try {
    const der = Der.parse(padded.subarray(0, -paddingLength));
    const [version] = der.items();
    version.count();
    return der;
  } catch {
    throw wrongPassphrase();
  }
}
