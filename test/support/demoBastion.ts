import type { ConnectionSettings, SshConfig } from '@core/services/connections/connection';
import type { Passwords } from '@core/services/connections/passwords';
import type { Services } from '@core/services/createServices';
import { BEHIND_BASTION } from '@dev/addresses';
import { type BastionOptions, type DemoBastion, startDemoBastion } from '@dev/demoBastion';
import { DEMO_FINGERPRINT } from '@dev/demoBastion/hostKey';
import { bastionLogin } from '@dev/logins';
import { LOOPBACK } from '@dev/network/listenOnLoopback';
import type { setUpDemoServer } from './demoServer';

/** Gives the function that starts a bastion before the demo server, for one test. Call it outside any test. */
export function setUpDemoBastion(demo: ReturnType<typeof setUpDemoServer>) {
  const started: DemoBastion[] = [];
  afterEach(() => Promise.all(started.splice(0).map((bastion) => bastion.close())));

  return async (options: Partial<BastionOptions> = {}) => {
    const bastion = await startDemoBastion({ routes: [{ ...BEHIND_BASTION, localPort: demo.port }], ...options });
    started.push(bastion);
    const hop: SshConfig = { host: LOOPBACK, port: bastion.port, user: bastionLogin.user, method: 'password' };

    return {
      ...bastion,
      hop,

      /** Trusts the demo host key for this bastion, as the user would have on an earlier connect. */
      trust({ hostKeys }: Services) {
        return hostKeys.verify(hop, { type: 'ssh-ed25519', fingerprint: DEMO_FINGERPRINT }, async () => true);
      },

      /** Saves a connection named Shop that goes through this bastion by password. */
      saveConnection(services: Services, settings?: Partial<ConnectionSettings>, passwords?: Passwords) {
        const tunnelled = { ...BEHIND_BASTION, ssh: hop, ...settings };
        return demo.saveConnection(services, tunnelled, { sshPassword: bastionLogin.password, ...passwords });
      },
    };
  };
}
