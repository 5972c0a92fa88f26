import type { Address } from '@core/ports/network';
import type { HostKey } from '@core/ports/tunnelClient';
import { z } from 'zod';
import { DEFAULT_SSH_PORT } from '../connections/connection';

const address = z.object({ host: z.string(), port: z.int() });

export const trustedHostSchema = address.extend({
  id: z.string(),
  via: address.optional(),
  type: z.string(),
  fingerprint: z.string(),
  trustedAt: z.iso.datetime(),
});

export type TrustedHost = z.infer<typeof trustedHostSchema>;

export interface SshHost extends Address {
  /** The jump host that resolves the name. Behind another, the same name is another machine. */
  via?: Address;
}

export interface HostKeyQuestion {
  server: SshHost;
  offered: HostKey;
  /** False on first contact. */
  hasChanged: boolean;
  /** The key that it would replace, unless that record cannot be read. */
  trusted?: TrustedHost;
}

export function formatSshAddress({ host, port }: Address): string {
  if (port === DEFAULT_SSH_PORT) return host;
  return host.includes(':') ? `[${host}]:${port}` : `${host}:${port}`;
}

/** Capitals and a final dot do not make another host, so they cannot turn a changed key into a first contact. */
export function hostIdOf({ host, port, via }: SshHost): string {
  const own = `${host.toLowerCase().replace(/\.$/, '')},${port}`;
  return via ? `${hostIdOf(via)}/${own}` : own;
}
