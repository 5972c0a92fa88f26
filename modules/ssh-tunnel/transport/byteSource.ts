import type { Socket } from '@core/ports/network';
import { Disconnected } from '../errors';
import type { Scratch } from './scratch';

/** Cuts a socket's chunks into the lengths asked for. It fails at the end of the stream. */
export class ByteSource {
  private unread: Uint8Array = new Uint8Array(0);

  constructor(
    private readonly socket: Pick<Socket, 'read'>,
    private readonly onBytes?: () => void,
  ) {}

  /** Bytes that span chunks are joined in `scratch`, if one is given. */
  async read(length: number, scratch?: Scratch): Promise<Uint8Array> {
    if (this.unread.length === 0) await this.refill();
    if (this.unread.length >= length) return this.take(length);

    const bytes = scratch?.claim(length) ?? new Uint8Array(length);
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
    if (chunk === null) throw new Disconnected();
    this.unread = chunk;
    this.onBytes?.();
  }
}
