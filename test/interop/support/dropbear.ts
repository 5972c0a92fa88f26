import { execFileSync } from 'node:child_process';
import path from 'node:path';
import { createAccount } from './account';
import { startInetd } from './inetd';

const USER = 'ops';

/** Dropbear, which shares no code with OpenSSH's protocol, on a free loopback port. */
export async function startDropbear(options: string[], authorizedKeys: string[]) {
  const account = createAccount(USER);
  account.write('.ssh/authorized_keys', authorizedKeys);
  const keyFile = path.join(account.home, 'host');
  const description = execFileSync('dropbearkey', ['-t', 'ed25519', '-f', keyFile], {
    encoding: 'utf8',
    stdio: 'pipe',
  });
  const [fingerprint] = description.match(/SHA256:\S+/);
  const { address, stop } = await startInetd(['/usr/sbin/dropbear', '-i', '-r', keyFile, ...options], account.env);
  return {
    address,
    user: USER,
    password: account.password,
    hostKeys: [{ type: 'ssh-ed25519', fingerprint }],
    stop: () => stop().then(account.remove),
  };
}
