import { unlockCancelled } from '@core/ports/keyFiles';
import { Pacer } from '@core/ports/pacer';
import { sha512 } from '@noble/hashes/sha2.js';
import { concatBytes } from '@noble/hashes/utils.js';
import { HASHSIZE, hash } from 'bcrypt-pbkdf';
import { uint32Bytes } from '../../wire/sshWriter';
import { damaged, tooCostly } from '../errors';
import type { Derive } from './derivation';

const MAX_ROUNDS = 1024;

/**
 * OpenBSD's bcrypt_pbkdf. The library's own loop would freeze the screen for seconds, so this one drives its hash a
 * round at a time.
 */
export function withBcrypt({ salt, rounds }: { salt: Uint8Array; rounds: number }): Derive {
  if (rounds < 1 || salt.length === 0) throw damaged();
  if (rounds > MAX_ROUNDS) throw tooCostly('1,024 rounds');

  return async ({ passphrase, onProgress, signal }, length) => {
    const pacer = new Pacer();
    const hashedPassphrase = sha512(passphrase);
    const blocks = Array.from({ length: Math.ceil(length / HASHSIZE) }, () => new Uint8Array(HASHSIZE));

    for (const [blockIndex, block] of blocks.entries()) {
      let previous = concatBytes(salt, uint32Bytes(blockIndex + 1));
      for (let round = 0; round < rounds; round++) {
        onProgress?.((blockIndex + round / rounds) / blocks.length);
        await pacer.pause();
        if (signal?.aborted) throw unlockCancelled();

        const output = new Uint8Array(HASHSIZE);
        hash(hashedPassphrase, sha512(previous), output);
        for (let index = 0; index < HASHSIZE; index++) block[index] ^= output[index];
        previous = output;
      }
    }
    onProgress?.(1);
    // Unlike PBKDF2, it takes a byte from each block in turn.
    return Uint8Array.from({ length }, (_, index) => blocks[index % blocks.length][Math.floor(index / blocks.length)]);
  };
}
