import { untilAborted } from '@core/ports/abort';
import { type UnlockOptions, unlockCancelled } from '@core/ports/keyFiles';
import { damaged, tooCostly } from '../errors';

const MB = 1024 * 1024;
const MAX_PBKDF2_ITERATIONS = 10_000_000;
const MAX_MEMORY = 256 * MB;
/** Memory times the passes over it. */
const MAX_MEMORY_WORK = 4096 * MB;
const MAX_PARALLELISM = 64;
/** RFC 9106 section 3.1. */
const MIN_ARGON2_KB_PER_LANE = 8;

export type Pbkdf2Hash = 'sha1' | 'sha224' | 'sha256' | 'sha384' | 'sha512';

interface Pbkdf2Options {
  salt: Uint8Array;
  iterations: number;
  hash: Pbkdf2Hash;
}

/** Named as in RFC 7914. */
interface ScryptOptions {
  salt: Uint8Array;
  N: number;
  r: number;
  p: number;
}

interface Argon2Options {
  variant: 'argon2d' | 'argon2i' | 'argon2id';
  salt: Uint8Array;
  memoryKb: number;
  passes: number;
  parallelism: number;
}

/** Native on the phone, and off its JavaScript thread: without a JIT, PuTTY's default Argon2 takes half a minute. */
export interface KeyDerivations {
  pbkdf2(passphrase: Uint8Array, length: number, options: Pbkdf2Options): Promise<Uint8Array>;
  scrypt(passphrase: Uint8Array, length: number, options: ScryptOptions): Promise<Uint8Array>;
  argon2(passphrase: Uint8Array, length: number, options: Argon2Options): Promise<Uint8Array>;
}

export interface Unlocking extends UnlockOptions {
  passphrase: Uint8Array;
  derivations: KeyDerivations;
}

/** Turns the passphrase into `length` bytes, with work factors that have been checked. */
export type Derive = (unlocking: Unlocking, length: number) => Promise<Uint8Array>;

export function withPbkdf2(options: Pbkdf2Options): Derive {
  if (options.iterations < 1) throw damaged();
  if (options.iterations > MAX_PBKDF2_ITERATIONS) throw tooCostly('10 million PBKDF2 iterations');
  return cancellable(({ derivations, passphrase }, length) => derivations.pbkdf2(passphrase, length, options));
}

export function withScrypt(options: ScryptOptions): Derive {
  const { N, r, p } = options;
  checkMemoryCost({ memory: 128 * r * Math.max(N, p), passes: p, parallelism: p });
  return cancellable(({ derivations, passphrase }, length) => derivations.scrypt(passphrase, length, options));
}

export function withArgon2(options: Argon2Options): Derive {
  checkMemoryCost({ ...options, memory: options.memoryKb * 1024 });
  if (options.memoryKb < MIN_ARGON2_KB_PER_LANE * options.parallelism) throw damaged();
  return cancellable(({ derivations, passphrase }, length) => derivations.argon2(passphrase, length, options));
}

function checkMemoryCost({ memory, passes, parallelism }: Record<'memory' | 'passes' | 'parallelism', number>): void {
  if (Math.min(memory, passes, parallelism) < 1) throw damaged();
  if (memory > MAX_MEMORY) throw tooCostly('256 MB of memory');
  if (memory * passes > MAX_MEMORY_WORK) throw tooCostly('4 GB of memory over all passes');
  if (parallelism > MAX_PARALLELISM) throw tooCostly(`a parallelism of ${MAX_PARALLELISM}`);
}

/** Native work reports no progress and cannot be stopped, so Cancel only stops waiting for it. */
function cancellable(derive: Derive): Derive {
  return (unlocking, length) => {
    unlocking.onProgress?.(0);
    return untilAborted(derive(unlocking, length), unlocking.signal, unlockCancelled);
  };
}
