import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import net from 'node:net';
import type { Network } from '@core/ports/network';
import { LOOPBACK } from '@dev/network/listenOnLoopback';
import { readBytes, setUpPeers } from './peers';

const MEGABYTE = 1024 * 1024;

/** What every Network must do with TCP and UDP. */
export function describeSocketContract(network: () => Network): void {
  describe('a socket', () => {
    const { closeLater, serve } = setUpPeers();
    const echo = (peer: net.Socket) => peer.pipe(peer);
    const staySilent = () => {};

    async function connectTo(behaviour: (peer: net.Socket) => void, signal?: AbortSignal) {
      return closeLater(await network().connect(await serve(net.createServer(behaviour)), signal));
    }

    it('sends writes in the order of the calls', async () => {
      const socket = await connectTo(echo);
      const parts = [3 * MEGABYTE, 1, 0, 70_000, 5].map((length) => randomBytes(length));
      const sent = Buffer.concat(parts);

      const [echoed] = await Promise.all([readBytes(socket, sent.length), ...parts.map((part) => socket.write(part))]);

      expect(echoed.equals(sent)).toBe(true);
    });

    it('sends only the bytes that a view covers', async () => {
      const socket = await connectTo(echo);

      await socket.write(Uint8Array.of(1, 2, 3, 4).subarray(1, 3));

      expect([...(await readBytes(socket, 2))]).toEqual([2, 3]);
    });

    it('gives all that the other side sent before it closed, and then null', async () => {
      const socket = await connectTo((peer) => peer.end(Buffer.alloc(MEGABYTE)));

      expect(await readBytes(socket)).toHaveLength(MEGABYTE);
      expect(await socket.read()).toBeNull();
    });

    it('holds the sender back while nothing is read', async () => {
      const flood = Buffer.alloc(24 * MEGABYTE);
      const onFlushed = jest.fn();
      await connectTo((peer) => peer.write(flood, onFlushed));

      // A second socket that takes in as much gives the first the time to do so.
      await readBytes(await connectTo((peer) => peer.end(flood)));

      expect(onFlushed).not.toHaveBeenCalled();
    });

    it('fails a pending read when it is closed', async () => {
      const socket = await connectTo(staySilent);
      const reading = socket.read();

      socket.close();

      await expect(reading).rejects.toMatchObject({ code: 'linkLost' });
    });

    it('fails pending writes when it is closed', async () => {
      const socket = await connectTo(staySilent);
      const writes = [socket.write(new Uint8Array(24 * MEGABYTE)), socket.write(Uint8Array.of(1))];

      socket.close();

      const lost = { reason: { code: 'linkLost' } };
      expect(await Promise.allSettled(writes)).toMatchObject([lost, lost]);
    });

    it.each(['read', 'write'] as const)('refuses a %s after it was closed twice', async (call) => {
      const socket = await connectTo(echo);

      socket.close();
      socket.close();

      await expect(socket[call](Uint8Array.of(1))).rejects.toMatchObject({ code: 'linkLost' });
    });

    it('reports a reset as a lost link, not as the end', async () => {
      const socket = await connectTo((peer) => peer.once('data', () => peer.resetAndDestroy()));

      await socket.write(Uint8Array.of(1));

      await expect(socket.read()).rejects.toMatchObject({ code: 'linkLost' });
    });

    it('connects by name', async () => {
      const { port } = await serve(net.createServer((peer) => peer.end('hello')));

      const socket = closeLater(await network().connect({ host: 'localhost', port }));

      expect(String(await readBytes(socket))).toBe('hello');
    });

    it('names the host and port that refused it', async () => {
      const server = net.createServer();
      const address = await serve(server);
      await once(server.close(), 'close');

      await expect(network().connect(address)).rejects.toMatchObject({
        code: 'portClosed',
        message: `127.0.0.1 refused the connection on port ${address.port}.`,
      });
    });

    it('names a host that is not found', async () => {
      // The empty label makes the resolver give up without asking a server.
      await expect(network().connect({ host: 'db..invalid', port: 1433 })).rejects.toMatchObject({
        code: 'hostNotFound',
        message: 'The host db..invalid was not found.',
      });
    });

    it('does not dial once it is cancelled', async () => {
      await expect(connectTo(echo, AbortSignal.abort())).rejects.toMatchObject({ code: 'cancelled' });
    });

    it('can be cancelled while it connects', async () => {
      const cancellation = new AbortController();
      const connecting = network().connect(await serve(net.createServer(echo)), cancellation.signal);

      cancellation.abort();

      await expect(connecting).rejects.toMatchObject({ code: 'cancelled' });
    });

    it('stays open when the signal fires after it has connected', async () => {
      const cancellation = new AbortController();
      const socket = await connectTo(echo, cancellation.signal);

      cancellation.abort();
      await socket.write(Uint8Array.of(7));

      expect([...(await readBytes(socket, 1))]).toEqual([7]);
    });
  });

  describe('a loopback listener', () => {
    const { closeLater, destroyLater } = setUpPeers();

    async function acceptOne() {
      const listener = closeLater(await network().listenOnce());
      const client = destroyLater(net.connect(listener.port, LOOPBACK));
      await once(client, 'connect');
      return { listener, client, socket: closeLater(await listener.accept()) };
    }

    it('refuses a second connection', async () => {
      const { listener } = await acceptOne();

      const second = network().connect({ host: LOOPBACK, port: listener.port });

      await expect(second).rejects.toMatchObject({ code: 'portClosed' });
    });

    it('leaves the accepted socket open when it is closed', async () => {
      const { listener, client, socket } = await acceptOne();

      listener.close();
      client.end('hello');

      expect(String(await readBytes(socket))).toBe('hello');
    });

    it('fails a pending accept when it is closed', async () => {
      const listener = await network().listenOnce();
      const accepting = listener.accept();

      listener.close();

      await expect(accepting).rejects.toMatchObject({ code: 'linkLost' });
    });

    it('drops a connection that nobody accepted when it is closed', async () => {
      const listener = await network().listenOnce();
      const client = closeLater(await network().connect({ host: LOOPBACK, port: listener.port }));

      listener.close();

      expect(await client.read().catch(() => null)).toBeNull();
    });
  });

  describe('a datagram exchange', () => {
    const { serveDatagrams } = setUpPeers();

    it('gives the reply', async () => {
      const address = await serveDatagrams((request) => request.reverse());

      const reply = await network().exchangeDatagram(address, Uint8Array.of(1, 2, 3), 30_000);

      expect([...reply]).toEqual([3, 2, 1]);
    });

    it('times out when no reply comes', async () => {
      const address = await serveDatagrams(() => undefined);

      const exchange = network().exchangeDatagram(address, Uint8Array.of(1), 20);

      await expect(exchange).rejects.toMatchObject({ code: 'timeout' });
    });

    it('reports a host that is not found', async () => {
      const exchange = network().exchangeDatagram({ host: 'db..invalid', port: 1434 }, Uint8Array.of(1), 30_000);

      await expect(exchange).rejects.toMatchObject({ code: 'hostNotFound' });
    });
  });
}
