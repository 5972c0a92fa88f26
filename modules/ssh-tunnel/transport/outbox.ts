import type { Socket } from '@core/ports/network';

/** With more than this unwritten, a sender has to wait. */
export const MAX_WAITING = 512 * 1024;

/**
 * Lets a sender go on while a write is under way, and joins what it sends meanwhile into the next write. Each write
 * is a round trip to native code. Two buffers take turns: one is filled while the other is written.
 */
export class Outbox {
  private filling = new Uint8Array(0);
  private writing = new Uint8Array(0);
  private waiting = 0;
  /** Resolves once all that was sent so far is written. It never rejects: reading reports a lost link. */
  written: Promise<void> = Promise.resolve();

  constructor(private readonly socket: Pick<Socket, 'write'>) {}

  /** Copies the parts at once, and resolves when there is room for more. */
  async send(parts: Uint8Array[]): Promise<void> {
    if (this.waiting === 0) this.written = this.written.then(() => this.writeWaiting());
    for (const part of parts) this.append(part);
    if (this.waiting > MAX_WAITING) await this.written;
  }

  private append(bytes: Uint8Array): void {
    const needed = this.waiting + bytes.length;
    if (needed > this.filling.length) {
      const larger = new Uint8Array(Math.ceil(needed * 1.25));
      larger.set(this.filling);
      this.filling = larger;
    }
    this.filling.set(bytes, this.waiting);
    this.waiting = needed;
  }

  private writeWaiting(): Promise<void> {
    const bytes = this.filling.subarray(0, this.waiting);
    [this.filling, this.writing] = [this.writing, this.filling];
    this.waiting = 0;
    return this.socket.write(bytes).catch(() => {});
  }
}
