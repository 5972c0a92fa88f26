import type { Network } from '@core/ports/network';
import type { DeviceNet } from '@modules/device-net/src/deviceNet';
import { HandleNetwork } from '@modules/device-net/src/handleNetwork';
import { decodeFrame, encodeFrame, NO_BYTES, type RelayCall, type RelayMessage, type RelayReply } from './relayMessage';

type Reply = RelayMessage<RelayReply>;

/** One WebSocket to the relay. The page's sockets last as long as it does. */
class RelayLink {
  private readonly webSocket: WebSocket;
  private readonly opened: Promise<unknown>;
  private readonly waiting = new Map<number, (reply: Reply) => void>();
  private nextId = 1;
  isClosed = false;

  constructor(url: string) {
    this.webSocket = new WebSocket(url);
    this.webSocket.binaryType = 'arraybuffer';
    this.opened = new Promise((resolve) => this.webSocket.addEventListener('open', resolve));
    this.webSocket.addEventListener('message', ({ data }) => this.settle(decodeFrame(new Uint8Array(data))));
    this.webSocket.addEventListener('error', () => this.failAll());
    this.webSocket.addEventListener('close', () => this.failAll());
  }

  async send(call: RelayCall, bytes: Uint8Array): Promise<Reply> {
    const id = this.nextId++;
    const frame = encodeFrame({ ...call, id, bytes });
    this.opened.then(() => this.webSocket.send(frame));
    const reply = await new Promise<Reply>((resolve) => this.waiting.set(id, resolve));
    if (reply.error) throw Object.assign(new Error(reply.error.message), { code: reply.error.code });
    return reply;
  }

  private settle(reply: Reply): void {
    this.waiting.get(reply.id)?.(reply);
    this.waiting.delete(reply.id);
  }

  private failAll(): void {
    this.isClosed = true;
    const error = { code: 'linkLost', message: 'The relay has stopped.' };
    for (const id of this.waiting.keys()) this.settle({ id, error, bytes: NO_BYTES });
  }
}

/** The browser's network: the phone's own TypeScript side, with the relay in the place of the native module. */
export function createRelayNetwork(url: string): Network {
  let link: RelayLink | undefined;

  function send(call: RelayCall, bytes: Uint8Array = NO_BYTES): Promise<Reply> {
    if (!link || link.isClosed) link = new RelayLink(url);
    return link.send(call, bytes);
  }

  const relayed: DeviceNet = {
    connect: async (handle, host, port) => void (await send({ name: 'connect', handle, host, port })),
    read: async (handle) => (await send({ name: 'read', handle })).bytes,
    write: async (handle, bytes) => void (await send({ name: 'write', handle }, bytes)),
    listen: async (handle) => Number((await send({ name: 'listen', handle })).port),
    accept: async (handle, socket) => void (await send({ name: 'accept', handle, socket })),
    exchangeDatagram: async (host, port, request, timeoutMs) =>
      (await send({ name: 'exchangeDatagram', host, port, timeoutMs }, request)).bytes,
    startTls: async (handle, serverName, trustCertificate) =>
      void (await send({ name: 'startTls', handle, serverName, trustCertificate })),
    handshake: async (handle, incoming) => {
      const { bytes, done = false } = await send({ name: 'handshake', handle }, incoming);
      return { outgoing: bytes, done };
    },
    encrypt: async (handle, plain) => (await send({ name: 'encrypt', handle }, plain)).bytes,
    decrypt: async (handle, records) => (await send({ name: 'decrypt', handle }, records)).bytes,
    // A relay that has stopped has closed everything already.
    close: async (handle) => void (await send({ name: 'close', handle }).catch(() => {})),
  };
  return new HandleNetwork(relayed);
}
