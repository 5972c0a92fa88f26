import type { KeyDerivations } from '@modules/ssh-tunnel/keys';
import { argon2, pbkdf2, scrypt } from 'react-native-quick-crypto';

/** The library stops at 32 MB unless told otherwise. This is above all that the key reader lets through. */
const SCRYPT_MAX_MEMORY = 1024 * 1024 * 1024;

export const deviceKeyDerivations: KeyDerivations = {
  pbkdf2: (passphrase, length, { salt, iterations, hash }) =>
    promised((done) => pbkdf2(passphrase, salt, iterations, length, hash, done)),

  scrypt: (passphrase, length, { salt, N, r, p }) =>
    promised((done) => scrypt(passphrase, salt, length, { N, r, p, maxmem: SCRYPT_MAX_MEMORY }, done)),

  argon2: (message, tagLength, { variant, salt, memoryKb, passes, parallelism }) =>
    promised((done) =>
      argon2(variant, { message, tagLength, nonce: salt, memory: memoryKb, passes, parallelism }, done),
    ),
};

function promised(start: (done: (error: Error | null, bytes?: Uint8Array) => void) => void): Promise<Uint8Array> {
  return new Promise((resolve, reject) => {
    start((error, bytes) => (error || !bytes ? reject(error) : resolve(new Uint8Array(bytes))));
  });
}
