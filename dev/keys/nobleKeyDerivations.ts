import type { KeyDerivations } from '@modules/ssh-tunnel/keys';
import { argon2dAsync, argon2iAsync, argon2idAsync } from '@noble/hashes/argon2.js';
import { sha1 } from '@noble/hashes/legacy.js';
import { pbkdf2Async } from '@noble/hashes/pbkdf2.js';
import { scryptAsync } from '@noble/hashes/scrypt.js';
import { sha224, sha256, sha384, sha512 } from '@noble/hashes/sha2.js';

const HASHES = { sha1, sha224, sha256, sha384, sha512 };
const ARGON2 = { argon2d: argon2dAsync, argon2i: argon2iAsync, argon2id: argon2idAsync };

/** Stands in for the phone's native derivations, since neither a browser nor Node 20 has all three. */
export const nobleKeyDerivations: KeyDerivations = {
  pbkdf2: (passphrase, dkLen, { salt, iterations, hash }) =>
    pbkdf2Async(HASHES[hash], passphrase, salt, { c: iterations, dkLen }),

  scrypt: (passphrase, dkLen, { salt, N, r, p }) => scryptAsync(passphrase, salt, { N, r, p, dkLen }),

  argon2: (passphrase, dkLen, { variant, salt, memoryKb, passes, parallelism }) =>
    ARGON2[variant](passphrase, salt, { m: memoryKb, t: passes, p: parallelism, dkLen }),
};
