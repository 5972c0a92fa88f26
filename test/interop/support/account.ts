import { execFileSync } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { LOOPBACK } from '@dev/network/listenOnLoopback';

/** A name for loopback that only the servers of these tests can resolve. */
export const NAME_BEHIND_BASTION = 'db.behind-bastion.test';

/** A user with a scratch home, known through libnss-wrapper to the programs that get `env`. It needs no root. */
export function createAccount(user: string, { passwordExpired = false } = {}) {
  const home = mkdtempSync(path.join(tmpdir(), 'culvert-ssh-'));
  const password = randomUUID();
  const hash = execFileSync('openssl', ['passwd', '-6', password], { encoding: 'utf8' }).trim();

  function write(name: string, lines: string[]): string {
    const file = path.join(home, name);
    mkdirSync(path.dirname(file), { recursive: true, mode: 0o700 });
    writeFileSync(file, `${lines.join('\n')}\n`, { mode: 0o600 });
    return file;
  }

  const env = {
    LD_PRELOAD: 'libnss_wrapper.so',
    NSS_WRAPPER_PASSWD: write('passwd', [
      `${user}:x:${process.getuid()}:${process.getgid()}::${home}:/bin/sh`,
      'sshd:x:65534:65534::/run/sshd:/usr/sbin/nologin',
    ]),
    NSS_WRAPPER_SHADOW: write('shadow', [`${user}:${hash}:${passwordExpired ? 0 : 20_000}:0:99999:7:::`]),
    NSS_WRAPPER_GROUP: write('group', [`${user}:x:${process.getgid()}:`]),
    NSS_WRAPPER_HOSTS: write('hosts', [`${LOOPBACK} ${NAME_BEHIND_BASTION}`, `${LOOPBACK} localhost`]),
  };

  return { home, password, env, write, remove: () => rmSync(home, { recursive: true, force: true }) };
}

export type Account = ReturnType<typeof createAccount>;
