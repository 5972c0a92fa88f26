import { CulvertError } from '@core/ports/errors';
import { MalformedError } from '../wire/sshReader';

const SAVE_AGAIN = 'On a computer, save a copy of the key again with “ssh-keygen -p” or PuTTYgen, and import that.';

export function notAKey(): CulvertError {
  return new CulvertError('invalid', 'This is not a private key.', {
    hint: 'A private key starts with a line like “-----BEGIN OPENSSH PRIVATE KEY-----” or “PuTTY-User-Key-File”.',
  });
}

export function publicKeyInstead(): CulvertError {
  return new CulvertError('invalid', 'This is a public key, not a private key.', {
    hint: 'The private key usually has the same name, without “.pub”.',
  });
}

export function certificateInstead(): CulvertError {
  return new CulvertError('invalid', 'This is a certificate, not a private key.', {
    hint: 'Culvert cannot sign in with a certificate. Import the private key, and have the server accept its public key.',
  });
}

export function unsupportedType(name: string): CulvertError {
  return new CulvertError('unsupported', `Keys of the type ${name} are not supported.`, {
    hint: 'Use an Ed25519, ECDSA (P-256, P-384, P-521) or RSA (1,024 to 16,384 bits) key, or generate one here.',
  });
}

export function unsupportedFormat(name: string): CulvertError {
  return new CulvertError('unsupported', `Keys in the ${name} format are not supported.`, {
    hint: 'Culvert reads OpenSSH, PEM, PKCS#8 and PuTTY (versions 2 and 3) keys. PuTTYgen converts many others.',
  });
}

export function unsupportedEncryption(name: string): CulvertError {
  return new CulvertError('unsupported', `Keys protected with ${name} are not supported.`, { hint: SAVE_AGAIN });
}

export function tooCostly(limit: string): CulvertError {
  return new CulvertError('tooLarge', `Unlocking this key is too much work for a phone. The limit is ${limit}.`, {
    hint: SAVE_AGAIN,
  });
}

export function damaged(cause?: unknown): CulvertError {
  return new CulvertError('damaged', 'This key is damaged or incomplete.', {
    hint: 'Copy all of it again, with its first and last lines, or pick the original file.',
    cause,
  });
}

export function wrongPassphrase(): CulvertError {
  return new CulvertError('wrongPassphrase', 'The passphrase is wrong.', {
    hint: 'It is the one that was chosen for this key, not the server’s password.',
  });
}

/** Whatever a reader or a library throws at a file's bytes means that the file is damaged. */
export function explain(error: unknown): never {
  throw error instanceof CulvertError && !(error instanceof MalformedError) ? error : damaged(error);
}

/** Looks up a name that comes from a file, where `constructor` is a name like any other. */
export function lookUp<Value>(table: Record<string, Value>, name: string, refuse: (name: string) => Error): Value {
  if (!Object.hasOwn(table, name)) throw refusalOf(name, refuse);
  return table[name];
}

/** A name that no program would write is damage, and is not shown. */
export function refusalOf(name: string, refuse: (name: string) => Error): Error {
  return /^[\w@. -]{1,64}$/.test(name) ? refuse(name) : damaged();
}
