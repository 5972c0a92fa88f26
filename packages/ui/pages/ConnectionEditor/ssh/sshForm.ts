import { DEFAULT_SSH_PORT, type SshConfig, type SshHop } from '@core/services/connections/connection';
import { toNumber, toText } from '../numberText';

/** Where each hop's fields are in the form. */
export const HOP_PATHS = { bastion: 'ssh', jump: 'ssh.jump' } as const;

/** It keeps what was typed while the hop is switched off. */
interface HopForm extends Omit<SshHop, 'port'> {
  enabled: boolean;
  port: string;
}

export interface SshForm extends HopForm {
  jump: HopForm;
}

export function toSshForm(ssh: SshConfig | undefined): SshForm {
  return { ...toHopForm(ssh), jump: toHopForm(ssh?.jump) };
}

export function toSshConfig(form: SshForm): SshConfig | undefined {
  const bastion = toHop(form);
  return bastion && { ...bastion, jump: toHop(form.jump) };
}

function toHopForm(hop: SshHop | undefined): HopForm {
  if (!hop)
    return { enabled: false, host: '', port: '', user: '', method: 'password', keyRef: '', withPassword: false };
  return {
    ...hop,
    enabled: true,
    port: toText(hop.port),
    keyRef: hop.keyRef ?? '',
    withPassword: hop.withPassword ?? false,
  };
}

function toHop({ enabled, host, port, user, method, keyRef, withPassword }: HopForm): SshHop | undefined {
  if (!enabled) return undefined;
  const hop = { host, port: toNumber(port) ?? DEFAULT_SSH_PORT, user, method };
  return method === 'password' ? hop : { ...hop, keyRef, withPassword: withPassword || undefined };
}
