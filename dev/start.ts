import { messageOf } from '@core/ports/errors';
import { BEHIND_BASTION, DEFAULT_PORTS, PREVIEW_ORIGIN } from './addresses';
import { DEMO_FINGERPRINT } from './demoBastion/hostKey';
import { encryptedDemoKey } from './keys';
import { bastionLogin, demoLogin } from './logins';
import { startMetro } from './preview/startMetro';
import { startDevServers } from './servers';

const WELCOME = `
Culvert is ready at ${PREVIEW_ORIGIN}

Tap "Load demo data" there, or add a connection to the demo SQL server:
  Host      localhost
  Port      ${DEFAULT_PORTS.sql}
  Database  ${demoLogin.database}
  User      ${demoLogin.user}
  Password  ${demoLogin.password}

Through the demo bastion, that server's host is ${BEHIND_BASTION.host} and its port ${BEHIND_BASTION.port}:
  SSH host      localhost
  SSH port      ${DEFAULT_PORTS.ssh}
  SSH user      ${bastionLogin.user} (or ${bastionLogin.codeUser}, who is also asked for the code ${bastionLogin.code})
  SSH password  ${bastionLogin.password}
  SSH key       ${encryptedDemoKey.path} (its passphrase is "${encryptedDemoKey.passphrase}")
  Host key      ${DEMO_FINGERPRINT}

Ctrl-C stops everything.
`;

async function main(): Promise<void> {
  await startDevServers(DEFAULT_PORTS);
  const metro = startMetro();
  process.on('exit', metro.stop);
  for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => process.exit());
  metro.exited.then(([code]) => process.exit(code));

  console.log('Building the preview. The first build takes about a minute.');
  await metro.ready;
  console.log(WELCOME);
}

main().catch((error) => {
  console.error(messageOf(error));
  process.exit(1);
});
