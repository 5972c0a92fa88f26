import { type Curve25519Library, type KeyObject, openSslCurve25519 } from './openSslCurve25519';
import { plainBytes } from './plainBytes';
import type { HashName, ModpGroup, SshCrypto } from './sshCrypto';
import { type RsaSubtle, subtleRsa } from './subtleRsa';

type GcmName = 'aes-128-gcm' | 'aes-256-gcm';

interface Cipher {
  update(data: Uint8Array): Uint8Array;
}

interface GcmCipher extends Cipher {
  setAAD(data: Uint8Array): unknown;
  final(): unknown;
}

interface Hmac {
  update(data: Uint8Array): unknown;
  digest(): Uint8Array;
}

/** The calls of `node:crypto` that quick-crypto implements too. Both are OpenSSL underneath. */
interface OpenSslLibrary<Key> {
  randomBytes(length: number): Uint8Array;
  createCipheriv(name: GcmName, key: Uint8Array, iv: Uint8Array): GcmCipher & { getAuthTag(): Uint8Array };
  createCipheriv(name: string, key: Uint8Array, iv: Uint8Array): Cipher;
  createDecipheriv(
    name: GcmName,
    key: Uint8Array,
    iv: Uint8Array,
  ): GcmCipher & { setAuthTag(tag: Uint8Array): unknown };
  createHmac(hash: HashName, key: Uint8Array): Hmac;
  getDiffieHellman(group: ModpGroup): {
    generateKeys(): Uint8Array | string;
    computeSecret(peerKey: ArrayBufferView | string): Uint8Array | string;
  };
  subtle: RsaSubtle<Key>;
}

const gcmName = (key: Uint8Array): GcmName => (key.length === 16 ? 'aes-128-gcm' : 'aes-256-gcm');

/** Serves both the phone and Node, so tests make the very calls that the phone makes. */
export function createOpenSslCrypto<RsaKey, PrivateKey, PublicKey extends KeyObject>(
  library: OpenSslLibrary<RsaKey> & Curve25519Library<PrivateKey, PublicKey>,
): SshCrypto {
  return {
    ...subtleRsa(library.subtle),
    ...openSslCurve25519(library),
    randomBytes: (length) => plainBytes(library.randomBytes(length)),
    aesCtr(key, iv) {
      const cipher = library.createCipheriv(`aes-${key.length * 8}-ctr`, key, iv);
      return (bytes) => plainBytes(cipher.update(bytes));
    },
    sealAesGcm(key, nonce, associated, plain) {
      const cipher = library.createCipheriv(gcmName(key), key, nonce);
      cipher.setAAD(associated);
      const encrypted = plainBytes(cipher.update(plain));
      cipher.final();
      return { encrypted, tag: plainBytes(cipher.getAuthTag()) };
    },
    openAesGcm(key, nonce, associated, { encrypted, tag }) {
      const decipher = library.createDecipheriv(gcmName(key), key, nonce);
      decipher.setAAD(associated);
      decipher.setAuthTag(tag);
      const plain = plainBytes(decipher.update(encrypted));
      decipher.final();
      return plain;
    },
    hmac(hash, key, parts) {
      const hmac = library.createHmac(hash, key);
      for (const part of parts) hmac.update(part);
      return plainBytes(hmac.digest());
    },
    diffieHellman(group) {
      const ours = library.getDiffieHellman(group);
      return {
        publicKey: plainBytes(ours.generateKeys()),
        agree: (peerKey) => plainBytes(ours.computeSecret(peerKey)),
      };
    },
  };
}
