import type { LoopbackListener, Network, Socket, TlsEngine } from '@core/ports/network';
import { linkLost } from '@core/ports/networkErrors';
import type { RelayCall, RelayMessage, RelayReply } from './relayMessage';

/** What a page has open of one kind. Closing a handle also stops what is still being opened under it. */
class HandleTable<Resource extends { close(): void }> {
  private readonly lifetimes = new Map<number, AbortController>();
  private readonly resources = new Map<number, Resource>();

  async open(handle: number, create: (signal: AbortSignal) => Promise<Resource>): Promise<Resource> {
    const lifetime = new AbortController();
    this.lifetimes.set(handle, lifetime);
    this.resources.set(handle, await create(lifetime.signal));
    if (lifetime.signal.aborted) this.close(handle);
    return this.get(handle);
  }

  get(handle: number): Resource {
    const resource = this.resources.get(handle);
    if (!resource) throw linkLost();
    return resource;
  }

  close(handle: number): void {
    this.lifetimes.get(handle)?.abort();
    this.lifetimes.delete(handle);
    this.resources.get(handle)?.close();
    this.resources.delete(handle);
  }

  closeAll(): void {
    for (const handle of this.lifetimes.keys()) this.close(handle);
  }
}

/** Carries out one page's calls. */
export class RelaySession {
  private readonly sockets = new HandleTable<Socket>();
  private readonly listeners = new HandleTable<LoopbackListener>();
  private readonly engines = new HandleTable<TlsEngine>();
  private readonly tables = [this.sockets, this.listeners, this.engines];

  constructor(private readonly network: Network) {}

  async answer(call: RelayMessage<RelayCall>): Promise<RelayReply & { bytes?: Uint8Array }> {
    switch (call.name) {
      case 'connect':
        await this.sockets.open(call.handle, (signal) =>
          this.network.connect({ host: call.host, port: call.port }, signal),
        );
        return {};
      case 'read':
        return { bytes: (await this.sockets.get(call.handle).read()) ?? undefined };
      case 'write':
        await this.sockets.get(call.handle).write(call.bytes);
        return {};
      case 'listen':
        return { port: (await this.listeners.open(call.handle, () => this.network.listenOnce())).port };
      case 'accept':
        await this.sockets.open(call.socket, () => this.listeners.get(call.handle).accept());
        return {};
      case 'exchangeDatagram': {
        const { host, port, bytes, timeoutMs } = call;
        return { bytes: await this.network.exchangeDatagram({ host, port }, bytes, timeoutMs) };
      }
      case 'startTls': {
        const { handle, serverName, trustCertificate } = call;
        await this.engines.open(handle, () => this.network.startTls({ serverName, trustCertificate }));
        return {};
      }
      case 'handshake': {
        const { outgoing, done } = await this.engines.get(call.handle).handshake(call.bytes);
        return { bytes: outgoing, done };
      }
      case 'encrypt':
        return { bytes: await this.engines.get(call.handle).encrypt(call.bytes) };
      case 'decrypt':
        return { bytes: await this.engines.get(call.handle).decrypt(call.bytes) };
      case 'close':
        for (const table of this.tables) table.close(call.handle);
        return {};
    }
  }

  close(): void {
    for (const table of this.tables) table.closeAll();
  }
}
