import type { Address } from '@core/ports/network';
import type { ConnectionSettings, SshConfig, SshHop } from './connection';

export type HopRole = 'jump' | 'bastion';

export const HOP_PASSWORD_KINDS = { jump: 'jumpPassword', bastion: 'sshPassword' } as const;

export interface Hop extends SshHop {
  role: HopRole;
  /** The jump host before it. */
  via?: Address;
}

/** The SSH servers on the way to the database, in the order travelled. */
export function hopsOf({ ssh }: ConnectionSettings): Hop[] {
  if (!ssh) return [];
  const { jump, ...own } = ssh;
  const bastion: Hop = { ...own, role: 'bastion', via: jump };
  return jump ? [{ ...jump, role: 'jump' }, bastion] : [bastion];
}

export function savesPassword({ method, withPassword }: Pick<SshHop, 'method' | 'withPassword'>): boolean {
  return method === 'password' || withPassword === true;
}

/** The ids of the keys that a connection signs in with. */
export function keyIdsOf(settings: ConnectionSettings): string[] {
  return hopsOf(settings).flatMap(({ method, keyRef }) => (method !== 'password' && keyRef ? keyRef : []));
}

/** A hardware key does not travel, so a tunnel that arrives from another device keeps the one chosen on this phone. */
export function withOwnHardwareKeys(arrived: SshConfig, own?: SshConfig): SshConfig {
  return { ...withOwnHardwareKey(arrived, own), jump: arrived.jump && withOwnHardwareKey(arrived.jump, own?.jump) };
}

function withOwnHardwareKey(arrived: SshHop, own?: SshHop): SshHop {
  const isHardware = arrived.method === 'secureChip' || arrived.method === 'nfcKey';
  return isHardware && own?.method === arrived.method ? { ...arrived, keyRef: own.keyRef } : arrived;
}
