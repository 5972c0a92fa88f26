import { SECURITY_KEY_TYPE } from '@core/ports/keyFiles';
import { equalBytes } from '@noble/curves/utils.js';
import { concatBytes, utf8ToBytes } from '@noble/hashes/utils.js';
import { encodePublicKey, isEcdsaKeyType, readSecurityPublicKey, type UserPublicKey } from '../../crypto/publicKey';
import type { SshCrypto } from '../../crypto/sshCrypto';
import { SshReader } from '../../wire/sshReader';
import { SshWriter } from '../../wire/sshWriter';
import { withBcrypt } from '../encryption/bcrypt';
import { aesCbc, aesCtr, aesGcm, chaChaPoly, checkSizes, tripleDesCbc } from '../encryption/ciphers';
import { damaged, lookUp, refusalOf, unsupportedEncryption, wrongPassphrase } from '../errors';
import { needsFido2, readSecurityKey, writeSecurityKey } from '../hardware/securityKey';
import { ecdsaKey, ed25519Key, type FileKey, type ParsedFile, rsaKey } from '../privateKey';
import { writePem } from './pem';
import { readPublicKey } from './readPublicKey';

// PROTOCOL.key in OpenSSH's source describes this format.

const MAGIC = utf8ToBytes('openssh-key-v1\0');
const PLAIN_BLOCK_LENGTH = 8;

const CIPHERS = {
  'aes128-ctr': aesCtr(128),
  'aes192-ctr': aesCtr(192),
  'aes256-ctr': aesCtr(256),
  'aes128-cbc': aesCbc(128),
  'aes192-cbc': aesCbc(192),
  'aes256-cbc': aesCbc(256),
  'aes128-gcm@openssh.com': aesGcm(128),
  'aes256-gcm@openssh.com': aesGcm(256),
  'chacha20-poly1305@openssh.com': chaChaPoly,
  '3des-cbc': tripleDesCbc,
};

export function readOpenSsh(bytes: Uint8Array, crypto: SshCrypto): ParsedFile {
  const reader = new SshReader(bytes);
  if (!equalBytes(reader.raw(MAGIC.length), MAGIC)) throw damaged();
  const cipherName = reader.text();
  const kdfName = reader.text();
  const kdfOptions = new SshReader(reader.string());
  const keyCount = reader.uint32();
  if (keyCount !== 1) throw damaged();
  const publicKey = readUserPublicKey(reader.string());
  const section = reader.string();
  if (cipherName === 'none')
    return { isEncrypted: false, publicKey, open: async () => readSection(section, crypto, damaged) };

  const cipher = lookUp(CIPHERS, cipherName, unsupportedEncryption);
  if (kdfName !== 'bcrypt') throw refusalOf(kdfName, unsupportedEncryption);
  const derive = withBcrypt({ salt: kdfOptions.string(), rounds: kdfOptions.uint32() });
  checkSizes(cipher, section);
  const sealed = concatBytes(section, reader.raw(cipher.tagLength));
  return {
    isEncrypted: true,
    publicKey,
    async open(unlocking) {
      const secret = await derive(unlocking, cipher.keyLength + cipher.ivLength);
      const plain = cipher.decrypt(secret.subarray(0, cipher.keyLength), secret.subarray(cipher.keyLength), sealed);
      return readSection(plain, crypto, wrongPassphrase);
    },
  };
}

function readUserPublicKey(blob: Uint8Array): UserPublicKey {
  const reader = new SshReader(blob);
  const type = reader.text();
  if (type === 'sk-ssh-ed25519@openssh.com') throw needsFido2();
  return type === SECURITY_KEY_TYPE ? readSecurityPublicKey(reader) : readPublicKey(blob);
}

/** The private section starts with the same number twice, which tells whether it was decrypted right. */
function readSection(section: Uint8Array, crypto: SshCrypto, mismatch: () => Error) {
  const reader = new SshReader(section);
  const [check, checkAgain] = [reader.uint32(), reader.uint32()];
  if (check !== checkAgain) throw mismatch();
  return { key: readKey(reader, crypto), comment: reader.text() };
}

function readKey(reader: SshReader, crypto: SshCrypto): FileKey {
  const type = reader.text();
  if (type === SECURITY_KEY_TYPE) return readSecurityKey(reader);
  if (type === 'ssh-ed25519') {
    const [point, seedAndPoint] = [reader.string(), reader.string()];
    return ed25519Key(seedAndPoint.subarray(0, -point.length), crypto);
  }
  if (isEcdsaKeyType(type)) {
    const [_curveName, _point, scalar] = [reader.text(), reader.string(), reader.mpint()];
    return ecdsaKey(type, scalar);
  }
  if (type !== 'ssh-rsa') throw damaged();
  return rsaKey({
    modulus: reader.mpint(),
    exponent: reader.mpint(),
    privateExponent: reader.mpint(),
    coefficient: reader.mpint(),
    prime1: reader.mpint(),
    prime2: reader.mpint(),
  });
}

/** The key with no passphrase and no comment. */
export function writeOpenSsh(key: FileKey): string {
  const unpadded = new SshWriter().uint32(0).uint32(0).raw(writeKey(key)).text('').finish();
  const paddingLength = (PLAIN_BLOCK_LENGTH - (unpadded.length % PLAIN_BLOCK_LENGTH)) % PLAIN_BLOCK_LENGTH;
  const padding = Uint8Array.from({ length: paddingLength }, (_, index) => index + 1);

  const writer = new SshWriter().raw(MAGIC).text('none').text('none').text('').uint32(1);
  writer.string(encodePublicKey(key)).string(concatBytes(unpadded, padding));
  return writePem('OPENSSH PRIVATE KEY', writer.finish());
}

function writeKey(key: FileKey): Uint8Array {
  if (key.type === SECURITY_KEY_TYPE) return writeSecurityKey(key);
  const writer = new SshWriter();
  if (key.type === 'ssh-rsa') {
    writer.text(key.type).mpint(key.modulus).mpint(key.exponent).mpint(key.privateExponent);
    return writer.mpint(key.coefficient).mpint(key.prime1).mpint(key.prime2).finish();
  }
  writer.raw(encodePublicKey(key));
  if (key.type === 'ssh-ed25519') return writer.string(concatBytes(key.seed, key.point)).finish();
  return writer.mpint(key.scalar).finish();
}
