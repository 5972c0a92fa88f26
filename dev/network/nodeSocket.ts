import type net from 'node:net';
import type { Socket } from '@core/ports/network';
import { linkLost } from '@core/ports/networkErrors';
import { plainBytes } from '@modules/ssh-tunnel/crypto/plainBytes';

/** Node reads up to this many chunks of 64 KB in one go. With more than that unread, the sender has to wait. */
const MAX_UNREAD_CHUNKS = 32;

export class NodeSocket implements Socket {
  private readonly unread: Buffer[] = [];
  /** How the stream ended. It is reported after the chunks that came before it. */
  private ending?: { failure?: Error };
  private waitingReader?: () => void;
  private isClosed = false;

  constructor(private readonly socket: net.Socket) {
    socket.on('data', (chunk) => {
      this.unread.push(chunk);
      if (this.unread.length > MAX_UNREAD_CHUNKS) socket.pause();
      this.wakeReader();
    });
    socket.on('error', (failure) => this.end(failure));
    socket.on('end', () => this.end());
    socket.on('close', () => this.end());
  }

  async read(): Promise<Uint8Array | null> {
    if (this.unread.length === 0 && !this.ending) await this.nextArrival();
    if (this.isClosed) throw linkLost();
    const chunk = this.unread.shift();
    if (chunk) return plainBytes(chunk);
    if (this.ending?.failure) throw linkLost(this.ending.failure);
    return null;
  }

  write(bytes: Uint8Array): Promise<void> {
    return new Promise((resolve, reject) => {
      this.socket.write(bytes, (error) => (error || this.isClosed ? reject(linkLost(error)) : resolve()));
    });
  }

  close(): void {
    this.isClosed = true;
    this.socket.destroy();
  }

  private nextArrival(): Promise<void> {
    this.socket.resume();
    return new Promise((resolve) => {
      this.waitingReader = resolve;
    });
  }

  /** After the end of the stream, a failure reaches only the write that met it. */
  private end(failure?: Error): void {
    this.ending ??= { failure };
    this.wakeReader();
  }

  /** Node first hands over all the chunks that it has. Waking the reader for each would cost a tenth of its speed. */
  private wakeReader(): void {
    if (this.waitingReader) setImmediate(this.waitingReader);
    this.waitingReader = undefined;
  }
}
