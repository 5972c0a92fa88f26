import { on } from 'node:events';
import type net from 'node:net';
import type { Socket } from '@core/ports/network';
import { linkLost } from '@core/ports/networkErrors';
import { plainBytes } from '@modules/ssh-tunnel/crypto/plainBytes';

export class NodeSocket implements Socket {
  private readonly chunks: AsyncIterator<Buffer[]>;
  private isClosed = false;

  constructor(private readonly socket: net.Socket) {
    // The socket is paused while chunks wait, and those that came before a failure are still given out.
    this.chunks = on(socket, 'data', { close: ['end', 'close'], highWaterMark: 1 });
    // After the end of the stream, a failure reaches only the write that met it.
    socket.on('error', () => {});
  }

  async read(): Promise<Uint8Array | null> {
    const next = await this.chunks.next().catch((error) => Promise.reject(linkLost(error)));
    if (this.isClosed) throw linkLost();
    return next.done ? null : plainBytes(next.value[0]);
  }

  /** As on the phone, a write ends in a later turn, so reads can end while it is under way. */
  write(bytes: Uint8Array): Promise<void> {
    return new Promise((resolve, reject) => {
      this.socket.write(bytes, (error) => (error || this.isClosed ? reject(linkLost(error)) : setImmediate(resolve)));
    });
  }

  close(): void {
    this.isClosed = true;
    this.socket.destroy();
  }
}
