import { fromHex } from '@exodus/bytes/hex.js';
import { hmac } from '@noble/hashes/hmac.js';
import { sha1 } from '@noble/hashes/legacy.js';
import { sha256 } from '@noble/hashes/sha2.js';
import { concatBytes, utf8ToBytes } from '@noble/hashes/utils.js';
import { SshReader } from '../../wire/sshReader';
import { uint32Bytes } from '../../wire/sshWriter';
import { aesCbc } from '../encryption/ciphers';
import { type Unlocking, withArgon2 } from '../encryption/derivation';
import { lookUp, unsupportedEncryption, unsupportedFormat } from '../errors';
import type { PuttyText } from './puttyText';

export const PUTTY_CIPHER = aesCbc(256);

const MAC_KEY_LENGTH = 32;
const NO_BYTES = new Uint8Array();
const ARGON2_VARIANTS = { Argon2d: 'argon2d', Argon2i: 'argon2i', Argon2id: 'argon2id' } as const;

interface Secrets {
  cipher?: { key: Uint8Array; iv: Uint8Array };
  mac(data: Uint8Array): Uint8Array;
}

type DeriveSecrets = (unlocking: Unlocking) => Promise<Secrets>;

/** The two versions differ only in how they turn a passphrase into keys. */
export function readPuttyDerivation(file: PuttyText, isEncrypted: boolean): DeriveSecrets {
  const read = lookUp({ 2: version2, 3: version3 }, file.version, (name) => unsupportedFormat(`PuTTY ${name}`));
  return read(file, isEncrypted);
}

function version2(_file: PuttyText, isEncrypted: boolean): DeriveSecrets {
  const macWith = (passphrase: Uint8Array) => (data: Uint8Array) =>
    hmac(sha1, sha1(concatBytes(utf8ToBytes('putty-private-key-file-mac-key'), passphrase)), data);
  if (!isEncrypted) return async () => ({ mac: macWith(NO_BYTES) });

  return async ({ passphrase }) => {
    const hashes = [0, 1].map((number) => sha1(concatBytes(uint32Bytes(number), passphrase)));
    const key = concatBytes(...hashes).subarray(0, PUTTY_CIPHER.keyLength);
    return { cipher: { key, iv: new Uint8Array(PUTTY_CIPHER.ivLength) }, mac: macWith(passphrase) };
  };
}

function version3(file: PuttyText, isEncrypted: boolean): DeriveSecrets {
  const macWith = (key: Uint8Array) => (data: Uint8Array) => hmac(sha256, key, data);
  if (!isEncrypted) return async () => ({ mac: macWith(NO_BYTES) });

  const derive = withArgon2({
    variant: lookUp(ARGON2_VARIANTS, file.field('Key-Derivation'), unsupportedEncryption),
    memoryKb: file.count('Argon2-Memory'),
    passes: file.count('Argon2-Passes'),
    parallelism: file.count('Argon2-Parallelism'),
    salt: fromHex(file.field('Argon2-Salt')),
  });
  return async (unlocking) => {
    const { keyLength, ivLength } = PUTTY_CIPHER;
    const derived = new SshReader(await derive(unlocking, keyLength + ivLength + MAC_KEY_LENGTH));
    const cipher = { key: derived.raw(keyLength), iv: derived.raw(ivLength) };
    return { cipher, mac: macWith(derived.raw(MAC_KEY_LENGTH)) };
  };
}
