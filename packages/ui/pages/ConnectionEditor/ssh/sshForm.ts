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
  if (!hop) return { enabled: false, host: '', port: '', user: '', method: 'password', keyRef: '' };
  return { ...hop, enabled: true, port: toText(hop.port), keyRef: hop.keyRef ?? '' };
}

function toHop({ enabled, host, port, user, method, keyRef }: HopForm): SshHop | undefined {
  if (!enabled) return undefined;
  return {
    host,
    port: toNumber(port) ?? DEFAULT_SSH_PORT,
    user,
    method,
    keyRef: method === 'password' ? undefined : keyRef,
  };
}
