import dgram from 'node:dgram';
import { once } from 'node:events';
import type net from 'node:net';
import type { Address, Socket } from '@core/ports/network';
import { LOOPBACK, listenOnLoopback } from '@dev/network/listenOnLoopback';

/** Servers on loopback for a Network to talk to. Call it inside `describe`: all is closed after each test. */
export function setUpPeers() {
  const opened: { close(): void }[] = [];
  afterEach(() => {
    for (const resource of opened.splice(0)) resource.close();
  });

  function closeLater<Resource extends { close(): void }>(resource: Resource): Resource {
    opened.push(resource);
    return resource;
  }

  function destroyLater(socket: net.Socket): net.Socket {
    closeLater({ close: () => socket.destroy() });
    return socket.on('error', () => {});
  }

  async function serve(server: net.Server): Promise<Address> {
    closeLater(server).on('connection', destroyLater);
    return { host: LOOPBACK, port: await listenOnLoopback(server) };
  }

  async function serveDatagrams(answer: (request: Buffer) => Buffer | undefined): Promise<Address> {
    const server = closeLater(dgram.createSocket('udp4'));
    server.on('message', (request, sender) => {
      const reply = answer(request);
      if (reply) server.send(reply, sender.port, sender.address);
    });
    await once(server.bind(0, LOOPBACK), 'listening');
    return { host: LOOPBACK, port: server.address().port };
  }

  return { closeLater, destroyLater, serve, serveDatagrams };
}

/** Reads until the other side closes, or until there are `length` bytes. */
export async function readBytes(socket: Pick<Socket, 'read'>, length = Number.POSITIVE_INFINITY): Promise<Buffer> {
  const chunks: Uint8Array[] = [];
  for (let total = 0; total < length;) {
    const chunk = await socket.read();
    if (chunk === null) break;
    chunks.push(chunk);
    total += chunk.length;
  }
  return Buffer.concat(chunks);
}
