import { getEventListeners, once } from 'node:events';
import net from 'node:net';
import { setImmediate as nextTurn } from 'node:timers/promises';
import { nodeCrypto } from '@dev/crypto/nodeCrypto';
import { NodeSocket } from '@dev/network/nodeSocket';
import { hopTo } from '@test/support/ssh/hops';
import { DATABASE } from '@test/support/ssh/scene';
import { ScriptedBastion } from '@test/support/ssh/scriptedBastion';
import { newSigner } from '@test/support/ssh/signers';
import { setUpTunnels } from '@test/support/ssh/tunnels';

const { create, dial, serve } = setUpTunnels();

/** Node gives up a closed socket's handle at the end of a turn. */
async function countSocketsAndTimers(): Promise<number> {
  await nextTurn();
  await nextTurn();
  return process.getActiveResourcesInfo().filter((name) => /TCP|Timeout/.test(name)).length;
}

it('leaves no socket, timer or listener after 200 tunnels over real sockets', async () => {
  const hostKey = newSigner();
  let hungUp: Promise<unknown>;
  const server = net.createServer({ noDelay: true }, (socket) => {
    hungUp = once(socket, 'close');
    new ScriptedBastion(new NodeSocket(socket), nodeCrypto, hostKey);
  });
  const hop = hopTo({ address: await serve(server), user: 'ops' }, { checkHostKey: async () => true });
  const { signal } = new AbortController();
  const before = await countSocketsAndTimers();

  for (let cycle = 0; cycle < 200; cycle++) {
    const tunnel = create();
    await tunnel.open({ hops: [hop], signal });
    const used = await dial(tunnel, DATABASE);
    await tunnel.localPort(DATABASE, signal);
    tunnel.close();
    used.close();
    await hungUp;
  }

  expect(await countSocketsAndTimers()).toBeLessThanOrEqual(before);
  expect(getEventListeners(signal, 'abort')).toEqual([]);
});
