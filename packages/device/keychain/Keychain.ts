import { CulvertError } from '@core/ports/errors';
import type { SecretAccess } from '@core/ports/secretStore';

/** One of the phone's keychains. */
export interface Keychain {
  read(name: string): Promise<string | null>;
  /** `access` counts only when the item is new. */
  write(name: string, value: string, access: SecretAccess): Promise<void>;
  remove(name: string): Promise<void>;
}

/** Other devices add to it, so its items have to be found. */
export interface SyncedKeychain extends Keychain {
  names(): Promise<string[]>;
}

export function keychainLocked(cause: unknown): CulvertError {
  return new CulvertError('deviceLocked', 'The keychain is closed while the phone is locked.', {
    hint: 'Unlock the phone, then try again.',
    cause,
  });
}

export function keychainRefused(cause: unknown): CulvertError {
  return new CulvertError('permissionDenied', 'The phone refused access to the keychain.', {
    hint: 'Check Culvert’s access in the phone’s Settings, then try again.',
    cause,
  });
}

export function keychainFailed(cause?: unknown): CulvertError {
  return new CulvertError('storage', 'The keychain could not be used.', {
    hint: 'Restart the phone, then try again.',
    cause,
  });
}
