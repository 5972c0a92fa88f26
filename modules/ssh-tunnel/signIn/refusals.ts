import { HopError, itSaid } from '../errors';
import { printable } from '../wire/printable';

/** What was put to the server, and so what it turned down. */
export type Secret = 'key' | 'password' | 'answer';

const HINTS: Record<Secret, string> = {
  key: 'Check the user name, and that this key’s public line is in that user’s authorized_keys.',
  password: 'Check the SSH user and password. Repeated tries can lock the account.',
  answer: 'Connect again with a fresh code. Repeated tries can lock the account.',
};

const METHOD_NAMES = new Map([
  ['publickey', 'a key'],
  ['password', 'a password'],
  ['keyboard-interactive', 'answers to its questions'],
]);

const oneOf = (secrets: Secret[]) => [...new Set(secrets)].join(' or the ');

export function secretsRefused(secrets: Secret[], user: string): HopError {
  return new HopError('signInRefused', `refused the ${oneOf(secrets)} for ${user}.`, { hint: HINTS[secrets[0]] });
}

export function hungUpOn(secrets: Secret[], user: string, serverWords: string): HopError {
  const problem = `hung up, and has probably refused the ${oneOf(secrets)} for ${user}.${itSaid(serverWords)}`;
  return new HopError('signInRefused', problem, { hint: HINTS[secrets[0]] });
}

export function passwordExpired(user: string, serverWords: string): HopError {
  return new HopError('signInRefused', `says that the password for ${user} has expired.${itSaid(serverWords)}`, {
    hint: 'Change it in an SSH terminal, then save the new one here.',
  });
}

export function keyTypeRefused(algorithm: string, user: string): HopError {
  return new HopError('signInRefused', `refused the key for ${user}, and does not say that it takes ${algorithm}.`, {
    hint: `${HINTS.key} An old server may take RSA keys only with SHA-1, which is unsafe: use an ed25519 key there.`,
  });
}

export function noMethodLeft(methods: string[], user: string, hasPassedAStep: boolean): HopError {
  const wanted = methods.map((method) => METHOD_NAMES.get(method) ?? printable(method)).join(' or ');
  const problem = hasPassedAStep
    ? `accepted the first step for ${user}, but also wants ${wanted}, which this connection cannot add.`
    : `lets ${user} sign in only with ${wanted}.`;
  return new HopError('signInRefused', problem, {
    hint: 'Choose a sign-in method that it takes, or ask its administrator which one to use.',
  });
}
