import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { atStage, CulvertError } from '@core/ports/errors';
import { DEFAULT_SSH_PORT, type SshConfig, type SshHop } from '@core/services/connections/connection';
import type { Services } from '@core/services/createServices';
import { formatSshAddress, type HostKeyQuestion, type SshHost } from '@core/services/hostKeys/trustedHost';
import type { ChallengeQuestion } from '@core/services/links/tunnel/connectPrompts';
import { legacyHookDecode } from '@exodus/bytes/encoding-lite.js';
import { z } from 'zod';

const hopSchema = z.object({
  host: z.string().default(''),
  port: z.number().default(DEFAULT_SSH_PORT),
  user: z.string().default(''),
  fingerprint: z.string().optional(),
  password: z.string().optional(),
  keyFile: z.string().optional(),
  passphrase: z.string().optional(),
  answers: z.array(z.string()).optional(),
});

export const sshFileSchema = hopSchema.extend({ jump: hopSchema.optional() });

type HopFile = z.infer<typeof hopSchema>;

/** Imports the keys that `ssh` names, starting from `folder`, and has it answer the tunnel's questions. */
export async function prepareTunnel(
  services: Services,
  ssh: z.infer<typeof sshFileSchema>,
  folder: string,
): Promise<SshConfig> {
  const fileOf = (server: SshHost): HopFile => (ssh.jump && !server.via ? ssh.jump : ssh);
  services.links.promptWith({
    trustHostKey: async (question) => checkFingerprint(fileOf(question.server), question),
    answerChallenge: async (question) => answer(fileOf(question.server), question),
    askPassphrase: async ({ keyName }) => {
      throw new CulvertError('needsUser', `The key ${keyName} is encrypted.`, { hint: 'Give its "passphrase".' });
    },
    askForTap: async () => {
      throw new CulvertError('needsUser', 'The probe cannot reach a security key.');
    },
    showBanner: async ({ text }) => console.error(text),
  });
  const jump = ssh.jump && (await toHop(services, ssh.jump, folder));
  return { ...(await toHop(services, ssh, folder)), jump };
}

async function toHop({ sshKeys }: Services, hop: HopFile, folder: string): Promise<SshHop> {
  const { host, port, user, keyFile, passphrase, password } = hop;
  if (keyFile === undefined) return { host, port, user, method: 'password' };
  try {
    const text = legacyHookDecode(await readFile(path.resolve(folder, keyFile)));
    const key = await sshKeys.importText(text, { name: path.basename(keyFile), passphrase, remember: true });
    return { host, port, user, method: 'keyFile', keyRef: key.id, withPassword: Boolean(password) };
  } catch (error) {
    throw atStage('sshKey', error);
  }
}

function checkFingerprint({ fingerprint }: HopFile, { server, offered }: HostKeyQuestion): boolean {
  if (fingerprint === offered.fingerprint) return true;
  const found = `The host key of ${formatSshAddress(server)} is ${offered.type} ${offered.fingerprint}`;
  if (fingerprint) throw new CulvertError('hostKeyChanged', `${found}, not ${fingerprint}.`);
  throw new CulvertError('needsUser', `${found}.`, { hint: 'If that is right, give it as "fingerprint".' });
}

function answer(hop: HopFile, { server, prompts }: ChallengeQuestion): string[] {
  return prompts.map(({ text }) => {
    const given = hop.answers?.shift();
    if (given !== undefined) return given;
    throw new CulvertError('needsUser', `${formatSshAddress(server)} asks "${text.trim()}".`, {
      hint: 'Add the reply to "answers".',
    });
  });
}
