import { randomBytes } from 'node:crypto';
import { nodeCrypto } from '@dev/crypto/nodeCrypto';
import { type DemoBastion, startDemoBastion } from '@dev/demoBastion';
import { DEMO_FINGERPRINT } from '@dev/demoBastion/hostKey';
import { bastionLogin } from '@dev/logins';
import { LOOPBACK } from '@dev/network/listenOnLoopback';
import { readBytes } from '@test/network/peers';
import { hopByPassword } from '@test/support/ssh/hops';
import { setUpTunnels } from '@test/support/ssh/tunnels';

const { create, dial, serveEcho } = setUpTunnels();

let bastion: DemoBastion;
afterEach(() => bastion.close());

it('carries 10 MB through ssh2’s server, across renewed keys', async () => {
  const echo = await serveEcho();
  bastion = await startDemoBastion({ routes: [{ ...echo, localPort: echo.port }] });
  const address = { host: LOOPBACK, port: bastion.port };
  const hop = hopByPassword({ ...bastionLogin, address, hostKeys: [{ fingerprint: DEMO_FINGERPRINT }] });
  const tunnel = create(nodeCrypto, 1_000_000);
  await tunnel.open({ hops: [hop] });
  const socket = await dial(tunnel, echo);
  const bytes = randomBytes(10_000_000);

  const [echoed] = await Promise.all([readBytes(socket, bytes.length), socket.write(bytes)]);

  expect(echoed.equals(bytes)).toBe(true);
});
