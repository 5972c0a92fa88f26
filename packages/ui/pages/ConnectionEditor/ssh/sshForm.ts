import { DEFAULT_SSH_PORT, type SshConfig } from '@core/services/connections/connection';
import { toNumber, toText } from '../numberText';

/** It keeps what was typed while the tunnel is switched off. */
export interface SshForm extends Omit<SshConfig, 'port'> {
  enabled: boolean;
  port: string;
}

export function toSshForm(ssh: SshConfig | undefined): SshForm {
  if (!ssh) return { enabled: false, host: '', port: '', user: '', method: 'password' };
  return { ...ssh, enabled: true, port: toText(ssh.port) };
}

export function toSshConfig({ enabled, port, ...ssh }: SshForm): SshConfig | undefined {
  return enabled ? { ...ssh, port: toNumber(port) ?? DEFAULT_SSH_PORT } : undefined;
}
