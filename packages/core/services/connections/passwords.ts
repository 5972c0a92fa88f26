import { StagedError } from '@core/ports/errors';
import type { ConnectionSettings } from './connection';
import { HOP_PASSWORD_KINDS, hopsOf, savesPassword } from './hops';

export const PASSWORD_KINDS = ['dbPassword', 'sshPassword', 'jumpPassword'] as const;

export type PasswordKind = (typeof PASSWORD_KINDS)[number];
export type Passwords = Partial<Record<PasswordKind, string>>;

const NAMES: Record<PasswordKind, string> = {
  dbPassword: 'The password',
  sshPassword: 'The SSH password',
  jumpPassword: 'The jump host’s password',
};

export function passwordKindsOf(settings: ConnectionSettings): PasswordKind[] {
  const byPassword = hopsOf(settings).filter(savesPassword);
  return ['dbPassword', ...byPassword.map(({ role }) => HOP_PASSWORD_KINDS[role])];
}

/** The passwords that these settings use: the typed one where there is one, else the saved one. */
export function mergePasswords(settings: ConnectionSettings, typed: Passwords, saved: Passwords = {}): Passwords {
  const merged: Passwords = {};
  for (const kind of passwordKindsOf(settings)) {
    const password = typed[kind] || saved[kind];
    if (password) merged[kind] = password;
  }
  return merged;
}

export function arePasswordsAlike(first: Passwords, second: Passwords): boolean {
  return PASSWORD_KINDS.every((kind) => first[kind] === second[kind]);
}

/** Signing in with an empty password would only count towards locking the account, so a missing one is asked for. */
export function requirePassword(passwords: Passwords, kind: PasswordKind): string {
  const password = passwords[kind];
  if (password) return password;
  throw new StagedError('validate', 'needsUser', `${NAMES[kind]} is missing.`, {
    hint: 'Edit the connection and enter it.',
  });
}
