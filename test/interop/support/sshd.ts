import { execFileSync } from 'node:child_process';
import { mkdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import type { HostKey } from '@core/ports/tunnelClient';
import { type Account, createAccount } from './account';
import { startInetd } from './inetd';

export interface SshdOptions {
  /** Lines of sshd_config. They come first, so they win over the defaults. */
  config?: string[];
  authorizedKeys?: string[];
  /** ssh-keygen's options for each host key. */
  hostKeys?: string[];
  /** Lines of the PAM service, which turn keyboard-interactive on. */
  pam?(account: Account): string[];
  banner?: string;
  user?: string;
  passwordExpired?: boolean;
  port?: number;
}

function describeKeyFile(publicFile: string): HostKey {
  return {
    type: readFileSync(publicFile, 'utf8').split(' ')[0],
    fingerprint: execFileSync('ssh-keygen', ['-l', '-f', publicFile], { encoding: 'utf8' }).split(' ')[1],
  };
}

function createHostKey(file: string, options: string): string {
  execFileSync('ssh-keygen', ['-q', '-N', '', '-f', file, ...options.split(' ')]);
  return file;
}

function pamEnvironment(account: Account, lines: string[]): Record<string, string> {
  return {
    LD_PRELOAD: `libpam_wrapper.so ${account.env.LD_PRELOAD}`,
    PAM_WRAPPER: '1',
    PAM_WRAPPER_SERVICE_DIR: path.dirname(account.write('pam/sshd', lines)),
  };
}

/** The system's OpenSSH on a free loopback port, with one user and fresh host keys. */
export async function startSshd(options: SshdOptions = {}) {
  const { config = [], authorizedKeys = [], hostKeys = ['-t ed25519'], pam, banner, user = 'ops' } = options;
  // As root, sshd confines itself to this folder, which its service would have made.
  if (process.getuid() === 0) mkdirSync('/run/sshd', { recursive: true });
  const account = createAccount(user, options);
  const keyFiles = hostKeys.map((key, index) => createHostKey(path.join(account.home, `host${index}`), key));
  const configFile = account.write('sshd_config', [
    ...config,
    ...keyFiles.map((file) => `HostKey ${file}`),
    `AuthorizedKeysFile ${account.write('authorized_keys', authorizedKeys)}`,
    `Banner ${banner ? account.write('banner', [banner]) : 'none'}`,
    `UsePAM ${pam ? 'yes' : 'no'}`,
    `KbdInteractiveAuthentication ${pam ? 'yes' : 'no'}`,
    'StrictModes no',
    'PermitRootLogin yes', // the user has the id of whoever runs the tests
  ]);
  const env = { ...account.env, ...(pam && pamEnvironment(account, pam(account))) };
  const server = await startInetd(['/usr/sbin/sshd', '-i', '-e', '-f', configFile], env, options.port);

  return {
    ...server,
    user,
    password: account.password,
    hostKeys: keyFiles.map((file) => describeKeyFile(`${file}.pub`)),
    stop: () => server.stop().then(account.remove),
  };
}

/** Gives a `startSshd` whose servers are stopped after each test. */
export function setUpSshd(): typeof startSshd {
  const started: { stop(): Promise<void> }[] = [];
  afterEach(() => Promise.all(started.splice(0).map((sshd) => sshd.stop())));
  return async (options) => {
    const sshd = await startSshd(options);
    started.push(sshd);
    return sshd;
  };
}
