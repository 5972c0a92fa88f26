import { StagedError } from '@core/ports/errors';
import { z } from 'zod';
import { splitServerName, splitSshHost } from './serverName';

export const DEFAULT_SQL_PORT = 1433;
export const DEFAULT_SSH_PORT = 22;
export const COLOR_TAGS = ['teal', 'blue', 'violet', 'green', 'amber', 'red', 'grey'] as const;
export const KEYCHAIN_SCOPES = ['local', 'synced'] as const;
export const SSH_METHODS = ['password', 'keyFile', 'secureChip', 'nfcKey'] as const;

const PORT_RULE = 'Enter a port from 1 to 65535.';
const TIMEOUT_RULE = 'Enter a timeout from 5 to 120 seconds.';

const port = z.int(PORT_RULE).min(1, PORT_RULE).max(65_535, PORT_RULE);
const host = z
  .string()
  .trim()
  .min(1, 'Enter the host.')
  .max(255, 'Use at most 255 characters.')
  .regex(/^[^\s,;=@/\\]*$/, 'Enter only the host’s name or IP address.');
/** LOGIN7 has room for 128 characters in each name ([MS-TDS] 2.2.6.4). */
const name = z.string().trim().max(128, 'Use at most 128 characters.');
const user = name.min(1, 'Enter the user.');

const sshHop = z
  .object({
    host,
    port,
    user,
    method: z.enum(SSH_METHODS),
    keyRef: z.string().optional(),
    /** The server wants a password as well as the key, and it is saved. */
    withPassword: z.boolean().optional(),
  })
  .refine(({ method, keyRef }) => method === 'password' || Boolean(keyRef), {
    path: ['keyRef'],
    error: 'Choose an SSH key.',
  });

/** All that decides which server a session reaches, and as whom. */
const destination = z.object({
  host,
  port: port.optional(),
  instance: name.min(1, 'Enter the instance name.').optional(),
  /** Empty for the login's default database. */
  database: name,
  user,
  encrypt: z.boolean(),
  trustCert: z.boolean(),
  /** The bastion that reaches the database, and the jump host on the way to that bastion. */
  ssh: sshHop.safeExtend({ jump: sshHop.optional() }).optional(),
});

const settings = destination.extend({
  name: z.string().trim(),
  timeoutSec: z.int(TIMEOUT_RULE).min(5, TIMEOUT_RULE).max(120, TIMEOUT_RULE),
  colorTag: z.enum(COLOR_TAGS),
  keychainScope: z.enum(KEYCHAIN_SCOPES),
});

export const storedConnectionSchema = settings.extend({
  id: z.string(),
  secretAccess: z.enum(['whenUnlocked', 'afterFirstUnlock']),
  createdAt: z.iso.datetime(),
  /** New with each save of a synced connection. It tells a device whether it already has what the keychain holds. */
  editId: z.string().optional(),
});

export type ColorTag = (typeof COLOR_TAGS)[number];
export type SshHop = z.infer<typeof sshHop>;
export type SshConfig = NonNullable<ConnectionSettings['ssh']>;
/** The part of a connection that the user edits. */
export type ConnectionSettings = z.infer<typeof settings>;
export type Connection = z.infer<typeof storedConnectionSchema>;

export const DEFAULT_CONNECTION: ConnectionSettings = {
  name: '',
  host: '',
  database: '',
  user: '',
  encrypt: true,
  trustCert: false,
  timeoutSec: 15,
  colorTag: 'teal',
  keychainScope: 'local',
};

function splitHosts({ ssh, ...typed }: ConnectionSettings): ConnectionSettings {
  const tunnel = ssh && { ...splitSshHost(ssh), jump: ssh.jump && splitSshHost(ssh.jump) };
  return { ...typed, ...splitServerName(typed.host), ssh: tunnel };
}

/** The rules that the form, Save and the connect path share. */
export const connectionRules = z
  .transform(splitHosts)
  .pipe(
    settings
      .refine(({ instance, ssh }) => !(instance && ssh), {
        path: ['instance'],
        error: 'Dynamic port not supported over tunnel; enter a fixed port',
      })
      .refine(({ instance, port }) => !(instance && port), {
        path: ['instance'],
        error: 'Enter a port or an instance name, not both.',
      }),
  )
  .transform((checked) => ({ ...checked, name: checked.name || checked.host }));

/** Gives the settings in their tidy form, or fails with the first rule that they break. */
export function checkSettings(unchecked: ConnectionSettings): ConnectionSettings {
  const result = connectionRules.safeParse(unchecked);
  if (!result.success) throw new StagedError('validate', 'invalid', result.error.issues[0].message);
  return result.data;
}

export function haveSameDestination(first: ConnectionSettings, second: ConnectionSettings): boolean {
  // Parsing drops the other fields and puts these in one order.
  return JSON.stringify(destination.parse(first)) === JSON.stringify(destination.parse(second));
}
