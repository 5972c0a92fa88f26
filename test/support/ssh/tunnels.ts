import net from 'node:net';
import type { Address, Socket } from '@core/ports/network';
import type { TunnelClient, TunnelHop } from '@core/ports/tunnelClient';
import { nodeCrypto } from '@dev/crypto/nodeCrypto';
import { LOOPBACK } from '@dev/network/listenOnLoopback';
import { createNodeNetwork } from '@dev/network/nodeNetwork';
import { SshTunnel } from '@modules/ssh-tunnel';
import { readBytes, setUpPeers } from '@test/network/peers';

/** Real tunnels over real sockets, and a server for them to reach. All are closed after each test. */
export function setUpTunnels() {
  const network = createNodeNetwork();
  const { closeLater, serve } = setUpPeers();

  const create = (crypto = nodeCrypto, rekeyAfterBytes?: number) =>
    closeLater(new SshTunnel(network, crypto, rekeyAfterBytes));

  const serveEcho = () => serve(net.createServer((socket) => socket.pipe(socket)));

  async function open(...hops: TunnelHop[]): Promise<TunnelClient> {
    const tunnel = create();
    await tunnel.open({ hops });
    return tunnel;
  }

  async function dial(tunnel: TunnelClient, target: Address): Promise<Socket> {
    return closeLater(await network.connect({ host: LOOPBACK, port: await tunnel.localPort(target) }));
  }

  /** Whether the bytes come back unchanged from an echo server on the far side. */
  async function carries(tunnel: TunnelClient, bytes: Uint8Array = Buffer.from('there and back')): Promise<boolean> {
    const socket = await dial(tunnel, await serveEcho());
    const [echoed] = await Promise.all([readBytes(socket, bytes.length), socket.write(bytes)]);
    return echoed.equals(bytes);
  }

  return { network, create, open, dial, carries, serve, serveEcho };
}
