import type { SshCrypto } from '../../crypto/sshCrypto';
import { aesCbc, checkSizes, tripleDesCbc } from '../encryption/ciphers';
import { type Derive, type Pbkdf2Hash, withPbkdf2, withScrypt } from '../encryption/derivation';
import { lookUp, refusalOf, unsupportedEncryption } from '../errors';
import type { ParsedFile } from '../privateKey';
import { decryptDer } from './decryptDer';
import { Der } from './der';
import { nameOfOid } from './oidNames';
import { readPkcs8 } from './pkcs8';

const PBES2 = '1.2.840.113549.1.5.13';

const DERIVATIONS = { '1.2.840.113549.1.5.12': readPbkdf2, '1.3.6.1.4.1.11591.4.11': readScrypt };

const CIPHERS = {
  '2.16.840.1.101.3.4.1.2': aesCbc(128),
  '2.16.840.1.101.3.4.1.22': aesCbc(192),
  '2.16.840.1.101.3.4.1.42': aesCbc(256),
  '1.2.840.113549.3.7': tripleDesCbc,
};

const HMACS: Record<string, Pbkdf2Hash> = {
  '1.2.840.113549.2.7': 'sha1',
  '1.2.840.113549.2.8': 'sha224',
  '1.2.840.113549.2.9': 'sha256',
  '1.2.840.113549.2.10': 'sha384',
  '1.2.840.113549.2.11': 'sha512',
};

const refuse = (oid: string) => unsupportedEncryption(nameOfOid(oid));

/** RFC 5958 section 3, with the PBES2 scheme of RFC 8018 appendix A.4. */
export function readEncryptedPkcs8(bytes: Uint8Array, crypto: SshCrypto): ParsedFile {
  const [scheme, encrypted] = Der.parse(bytes).items();
  const [schemeId, schemeParameters] = scheme.items();
  if (schemeId.oid() !== PBES2) throw refusalOf(schemeId.oid(), refuse);

  const [[derivationId, derivationParameters], [cipherId, iv]] = schemeParameters.items().map((part) => part.items());
  const derive = lookUp(DERIVATIONS, derivationId.oid(), refuse)(derivationParameters.items());
  const cipher = lookUp(CIPHERS, cipherId.oid(), refuse);
  checkSizes(cipher, encrypted.octets(), iv.octets());
  return {
    isEncrypted: true,
    async open(unlocking) {
      const secret = await derive(unlocking, cipher.keyLength);
      return { key: readPkcs8(decryptDer(cipher, secret, iv.octets(), encrypted.octets()), crypto) };
    },
  };
}

/** RFC 8018 appendix A.2. */
function readPbkdf2([salt, iterations, ...optional]: Der[]): Derive {
  const hmac = optional.find((field) => field.isSequence);
  const hash = hmac ? lookUp(HMACS, hmac.items()[0].oid(), refuse) : 'sha1';
  return withPbkdf2({ salt: salt.octets(), iterations: iterations.count(), hash });
}

/** RFC 7914 section 7. */
function readScrypt([salt, N, r, p]: Der[]): Derive {
  return withScrypt({ salt: salt.octets(), N: N.count(), r: r.count(), p: p.count() });
}
