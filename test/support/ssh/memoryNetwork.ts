import { Deferred } from '@core/ports/deferred';
import type { Address, LoopbackListener, Socket } from '@core/ports/network';
import { linkLost, reachFailed } from '@core/ports/networkErrors';

class MemorySocket implements Socket {
  peer: MemorySocket;
  isClosed = false;
  private readonly unread: Uint8Array[] = [];
  private changed = new Deferred();

  async read(): Promise<Uint8Array | null> {
    for (;;) {
      if (this.isClosed) throw linkLost();
      if (this.unread.length > 0) return this.unread.shift();
      if (this.peer.isClosed) return null;
      this.changed = new Deferred();
      await this.changed.promise;
    }
  }

  async write(bytes: Uint8Array): Promise<void> {
    if (bytes.constructor.name !== 'Uint8Array') throw new TypeError('A phone’s socket takes no Buffer.');
    if (this.isClosed || this.peer.isClosed) throw linkLost();
    this.peer.unread.push(new Uint8Array(bytes));
    this.peer.changed.resolve();
  }

  close(): void {
    this.isClosed = true;
    this.changed.resolve();
    this.peer.changed.resolve();
  }
}

/** TCP with no socket or timer behind it, so tests can run on a fake clock. Only ports count, not hosts. */
export class MemoryNetwork {
  private readonly servers = new Map<number, (socket: Socket) => void>();
  private readonly listeners = new Set<LoopbackListener>();
  private readonly givenOut: MemorySocket[] = [];
  private nextPort = 1;

  /** The listeners and sockets that clients have been given and have not closed. */
  get openCount(): number {
    return this.listeners.size + this.givenOut.filter((socket) => !socket.isClosed).length;
  }

  serve(onConnection: (socket: MemorySocket) => void): number {
    this.servers.set(this.nextPort, onConnection);
    return this.nextPort++;
  }

  async connect(address: Address): Promise<Socket> {
    const onConnection = this.servers.get(address.port);
    if (!onConnection) throw reachFailed('portClosed', address);
    const [near, far] = [new MemorySocket(), new MemorySocket()];
    near.peer = far;
    far.peer = near;
    this.givenOut.push(near);
    onConnection(far);
    return near;
  }

  async listenOnce(): Promise<LoopbackListener> {
    const accepted = new Deferred<Socket>();
    const close = () => {
      this.servers.delete(listener.port);
      this.listeners.delete(listener);
      accepted.reject(linkLost());
    };
    const port = this.serve((socket) => {
      this.givenOut.push(socket);
      accepted.resolve(socket);
      close();
    });
    const listener = { port, accept: () => accepted.promise, close };
    this.listeners.add(listener);
    return listener;
  }
}
