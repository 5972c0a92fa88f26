import type { Socket, TlsEngine } from '@core/ports/network';
import { concat, totalLength } from '../bytes/concat';
import { connectionClosed, malformed } from '../errors';
import { INITIAL_PACKET_SIZE, type Message, packetsOf } from './packet';
import { type MessagePart, PacketSplitter } from './packetSplitter';

const MAX_WHOLE_MESSAGE_BYTES = 1024 * 1024;

/** TDS packets over a socket, through TLS while that is on. */
export class Transport {
  private readonly splitter = new PacketSplitter();
  private tls?: TlsEngine;

  constructor(private readonly socket: Socket) {}

  get spid(): number {
    return this.splitter.spid;
  }

  /** Takes over an engine that has finished its handshake. */
  startEncrypting(tls: TlsEngine): void {
    this.tls = tls;
  }

  stopEncrypting(): void {
    this.tls?.close();
    this.tls = undefined;
  }

  /** Each packet is encrypted by itself, so that no TLS record is longer than the packet size that was agreed. */
  async writePacket(packet: Uint8Array): Promise<void> {
    await this.socket.write(this.tls ? await this.tls.encrypt(packet) : packet);
  }

  /** For the short messages that are sent before login, or that fit any packet size. */
  async writeMessage(message: Message): Promise<void> {
    for (const packet of packetsOf(message, INITIAL_PACKET_SIZE)) await this.writePacket(packet);
  }

  async readPart(): Promise<MessagePart> {
    while (this.splitter.isEmpty) {
      const bytes = await this.socket.read();
      if (bytes === null) throw connectionClosed();
      this.splitter.fill(this.tls ? await this.tls.decrypt(bytes) : bytes);
    }
    return this.splitter.next();
  }

  /** For the short replies to PRELOGIN and LOGIN7. */
  async readMessage(): Promise<Uint8Array> {
    const parts: Uint8Array[] = [];
    for (let length = 0; length <= MAX_WHOLE_MESSAGE_BYTES;) {
      const { payload, isLast } = await this.readPart();
      parts.push(...payload);
      if (isLast) return concat(parts);
      length += totalLength(payload);
    }
    throw malformed('it does not end');
  }

  close(): void {
    this.socket.close();
    this.stopEncrypting();
  }
}
