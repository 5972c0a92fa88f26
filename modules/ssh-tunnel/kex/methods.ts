import { getMinHashLength } from '@noble/curves/abstract/modular.js';
import type { ECDH } from '@noble/curves/abstract/weierstrass.js';
import { p256, p384, p521 } from '@noble/curves/nist.js';
import { sha256, sha384, sha512 } from '@noble/hashes/sha2.js';
import type { KeyShare, ModpGroup, SshCrypto } from '../crypto/sshCrypto';
import { withSignByte } from '../wire/magnitude';

const X25519_SECRET_SIZE = 32;

/** Every method has the same two messages. A share's public key is the content of the string that they carry. */
export interface KexMethod {
  name: string;
  hash(data: Uint8Array): Uint8Array;
  createShare(crypto: SshCrypto): KeyShare;
}

/** RFC 8731 section 3. */
function curve25519(crypto: SshCrypto): KeyShare {
  return crypto.x25519(crypto.randomBytes(X25519_SECRET_SIZE));
}

/** RFC 5656 section 4: points travel uncompressed, and the secret is the x coordinate. */
function nistCurve(curve: ECDH): KexMethod['createShare'] {
  return (crypto) => {
    const secret = curve.utils.randomSecretKey(crypto.randomBytes(getMinHashLength(curve.Point.Fn.ORDER)));
    return {
      publicKey: curve.getPublicKey(secret, false),
      agree: (peerKey) => curve.getSharedSecret(secret, peerKey, true).subarray(1),
    };
  };
}

/** RFC 4253 section 8 and RFC 8268. */
function modp(group: ModpGroup): KexMethod['createShare'] {
  return (crypto) => {
    const share = crypto.diffieHellman(group);
    return { ...share, publicKey: withSignByte(share.publicKey) };
  };
}

export const KEX_METHODS: KexMethod[] = [
  { name: 'curve25519-sha256', hash: sha256, createShare: curve25519 },
  { name: 'curve25519-sha256@libssh.org', hash: sha256, createShare: curve25519 },
  { name: 'ecdh-sha2-nistp256', hash: sha256, createShare: nistCurve(p256) },
  { name: 'ecdh-sha2-nistp384', hash: sha384, createShare: nistCurve(p384) },
  { name: 'ecdh-sha2-nistp521', hash: sha512, createShare: nistCurve(p521) },
  { name: 'diffie-hellman-group16-sha512', hash: sha512, createShare: modp('modp16') },
  { name: 'diffie-hellman-group14-sha256', hash: sha256, createShare: modp('modp14') },
];
