import { type ConnectionSettings, connectionRules } from '@core/services/connections/connection';
import type { HopRole } from '@core/services/connections/hops';
import type { PasswordKind } from '@core/services/connections/passwords';
import type { Control, UseFormReturn } from 'react-hook-form';
import { z } from 'zod';
import { toNumber, toText } from './numberText';
import { type SshForm, toSshConfig, toSshForm } from './ssh/sshForm';

/** A connection as typed. Its fields are named as in the settings, so each broken rule lands beside its field. */
export interface ConnectionFields extends Omit<ConnectionSettings, 'port' | 'instance' | 'timeoutSec' | 'ssh'> {
  port: string;
  instance: string;
  timeoutSec: string;
  ssh: SshForm;
  passwords: Record<PasswordKind, string>;
  passphrases: Record<HopRole, string>;
}

export type ConnectionForm = UseFormReturn<ConnectionFields, unknown, ConnectionSettings>;

export interface SectionProps {
  control: Control<ConnectionFields, unknown, ConnectionSettings>;
}

export function toFields(settings: ConnectionSettings): ConnectionFields {
  return {
    ...settings,
    port: toText(settings.port),
    instance: settings.instance ?? '',
    timeoutSec: toText(settings.timeoutSec),
    ssh: toSshForm(settings.ssh),
    passwords: { dbPassword: '', sshPassword: '', jumpPassword: '' },
    passphrases: { bastion: '', jump: '' },
  };
}

function toSettings(fields: ConnectionFields): ConnectionSettings {
  return {
    ...fields,
    port: toNumber(fields.port),
    instance: fields.instance.trim() || undefined,
    timeoutSec: toNumber(fields.timeoutSec) ?? Number.NaN,
    ssh: toSshConfig(fields.ssh),
  };
}

export const formRules = z.transform(toSettings).pipe(connectionRules);
