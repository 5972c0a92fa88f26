import type { Socket } from '@core/ports/network';
import { linkLost } from '@core/ports/networkErrors';

/** Cuts a socket's chunks into the lengths asked for. The end of the stream is a lost link. */
export class ByteSource {
  private unread: Uint8Array = new Uint8Array(0);

  constructor(
    private readonly socket: Pick<Socket, 'read'>,
    private readonly onBytes?: () => void,
  ) {}

  async read(length: number): Promise<Uint8Array> {
    if (this.unread.length === 0) await this.refill();
    if (this.unread.length >= length) return this.take(length);

    const bytes = new Uint8Array(length);
    for (let filled = 0; filled < length;) {
      if (this.unread.length === 0) await this.refill();
      const part = this.take(length - filled);
      bytes.set(part, filled);
      filled += part.length;
    }
    return bytes;
  }

  private take(most: number): Uint8Array {
    const taken = this.unread.subarray(0, most);
    this.unread = this.unread.subarray(most);
    return taken;
  }

  private async refill(): Promise<void> {
    const chunk = await this.socket.read();
    if (chunk === null) throw linkLost();
    this.unread = chunk;
    this.onBytes?.();
  }
}
