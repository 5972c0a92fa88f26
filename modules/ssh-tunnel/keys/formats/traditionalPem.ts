import { md5 } from '@noble/hashes/legacy.js';
import { concatBytes } from '@noble/hashes/utils.js';
import { aesCbc, checkSizes, tripleDesCbc } from '../encryption/ciphers';
import { lookUp, unsupportedEncryption } from '../errors';
import type { ParsedFile, PrivateKey } from '../privateKey';
import { decryptDer } from './decryptDer';
import { Der } from './der';
import type { PemBlock } from './pem';

const SALT_LENGTH = 8;

const CIPHERS = {
  'AES-128-CBC': aesCbc(128),
  'AES-192-CBC': aesCbc(192),
  'AES-256-CBC': aesCbc(256),
  'DES-EDE3-CBC': tripleDesCbc,
};

/** An ASN.1 key, either plain or encrypted as the block's `DEK-Info` header says. */
export function readTraditionalPem({ encryption, bytes }: PemBlock, readKey: (der: Der) => PrivateKey): ParsedFile {
  if (!encryption) {
    const key = readKey(Der.parse(bytes));
    return { isEncrypted: false, publicKey: key, open: async () => ({ key }) };
  }

  const { cipherName, iv } = encryption;
  const cipher = lookUp(CIPHERS, cipherName, unsupportedEncryption);
  checkSizes(cipher, bytes, iv);
  return {
    isEncrypted: true,
    async open({ passphrase }) {
      const secret = bytesToKey(passphrase, iv.subarray(0, SALT_LENGTH)).subarray(0, cipher.keyLength);
      return { key: readKey(decryptDer(cipher, secret, iv, bytes)) };
    },
  };
}

/** The first 32 bytes of OpenSSL's EVP_BytesToKey, with MD5 and one round. */
function bytesToKey(passphrase: Uint8Array, salt: Uint8Array): Uint8Array {
  const first = md5(concatBytes(passphrase, salt));
  return concatBytes(first, md5(concatBytes(first, passphrase, salt)));
}
