import { once } from 'node:events';
import net from 'node:net';
import type { Network } from '@core/ports/network';
import { type Certificates, createCertificates } from '@test/network/certificates';
import { readBytes, setUpPeers } from '@test/network/peers';
import { describeSocketContract } from '@test/network/socketContract';
import { describeTlsContract } from '@test/network/tlsContract';
import { WebSocket } from 'ws';
import { createNodeNetwork } from './nodeNetwork';
import { type Relay, startRelay } from './relay';
import { createRelayNetwork } from './relayNetwork';

const PREVIEW_ORIGIN = 'http://localhost:8081';

let certificates: Certificates;
let relay: Relay;
let network: Network;
let latestPage: WebSocket;

/** A browser's WebSocket, which sends its page's origin. */
class PageWebSocket extends WebSocket {
  constructor(url: string) {
    super(url, { origin: PREVIEW_ORIGIN });
    latestPage = this;
  }
}

beforeAll(async () => {
  globalThis.WebSocket = PageWebSocket;
  certificates = await createCertificates();
  const nodeNetwork = createNodeNetwork({ trustedCertificates: [certificates.authority] });
  relay = await startRelay({ network: nodeNetwork, allowedOrigin: PREVIEW_ORIGIN });
  network = createRelayNetwork(relay.url);
});

afterAll(() => relay.close());

describeSocketContract(() => network);
describeTlsContract(
  () => network,
  () => certificates,
);

describe('the relay', () => {
  const { serve } = setUpPeers();

  it.each(['https://example.test', 'http://localhost:8082', undefined])('refuses the origin %s', async (origin) => {
    await expect(once(new WebSocket(relay.url, { origin }), 'open')).rejects.toThrow('socket hang up');
  });

  it('closes a page’s sockets when the page goes', async () => {
    const server = net.createServer();
    const address = await serve(server);
    const [[peer]] = await Promise.all([once(server, 'connection'), createRelayNetwork(relay.url).connect(address)]);

    latestPage.terminate();

    await expect(peer.toArray()).resolves.toEqual([]);
  });

  it('fails a pending read when the link to it drops', async () => {
    const socket = await createRelayNetwork(relay.url).connect(await serve(net.createServer()));
    const reading = socket.read();

    latestPage.terminate();

    await expect(reading).rejects.toMatchObject({ code: 'linkLost' });
  });

  it('is dialled again after it dropped a page that sent nonsense', async () => {
    const address = await serve(net.createServer((peer) => peer.end('hello')));
    const page = createRelayNetwork(relay.url);
    await page.connect(address);

    latestPage.send('nonsense');
    await once(latestPage, 'close');

    expect(String(await readBytes(await page.connect(address)))).toBe('hello');
  });
});
