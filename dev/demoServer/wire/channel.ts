import { once } from 'node:events';
import type { Socket } from 'node:net';
import { Duplex } from 'node:stream';
import { setImmediate } from 'node:timers/promises';
import { type SecureContext, TLSSocket } from 'node:tls';
import { join, u8 } from './bytes';

/** [MS-TDS] 2.2.3.1.1 */
export const PACKET = { batch: 1, rpc: 3, reply: 4, attention: 6, transaction: 14, login: 16, prelogin: 18 };

/** Stands for the type of a message that the client gave up on before it had sent it all. */
export const WITHDRAWN = -1;

export type Encryption = 'none' | 'login' | 'all';

const HEADER_SIZE = 8;
const TLS_HEADER_SIZE = 5;
const END_OF_MESSAGE = 1;
const IGNORE = 2;

/** No TDS packet type is also a TLS record type, so the first byte tells them apart. */
const isTlsRecord = (bytes: Buffer) => bytes[0] >= 0x14 && bytes[0] <= 0x17;

/** Cuts a stream into whole TDS packets and TLS records. */
function framer(onFrame: (frame: Buffer) => void) {
  let pending = u8();
  return (chunk: Buffer) => {
    pending = join(pending, chunk);
    while (pending.length >= TLS_HEADER_SIZE) {
      const size = isTlsRecord(pending)
        ? TLS_HEADER_SIZE + pending.readUInt16BE(3)
        : Math.max(HEADER_SIZE, pending.readUInt16BE(2));
      if (pending.length < size) return;
      onFrame(pending.subarray(0, size));
      pending = pending.subarray(size);
    }
  };
}

/** Whole TDS messages over a socket, with TLS where PRELOGIN agreed on it. */
export class Channel {
  packetSize = 4096;
  spid = 0;
  private readonly socket: Socket;
  private readonly onMessage: (type: number, payload: Buffer) => void;
  private output: Socket;
  private encryption: Encryption = 'none';
  private tlsTransport?: Duplex;
  private handshaking = false;
  private payloads: Buffer[] = [];
  private packetId = 1;

  constructor(socket: Socket, onMessage: (type: number, payload: Buffer) => void) {
    this.socket = socket;
    this.output = socket;
    this.onMessage = onMessage;
    socket.on(
      'data',
      framer((frame) => this.receiveFrame(frame)),
    );
    socket.on('error', () => socket.destroy());
  }

  get payloadSize(): number {
    return this.packetSize - HEADER_SIZE;
  }

  startTls(secureContext: SecureContext, encryption: Encryption): void {
    this.encryption = encryption;
    this.handshaking = true;
    this.tlsTransport = new Duplex({
      read: () => {},
      write: (chunk, _encoding, written) => {
        this.socket.write(this.handshaking ? this.packet(PACKET.prelogin, chunk, true) : chunk, () => written());
      },
    });
    const tls = new TLSSocket(this.tlsTransport, { isServer: true, secureContext });
    tls.on(
      'data',
      framer((packet) => this.receivePacket(packet, true)),
    );
    tls.on('error', () => this.socket.destroy());
    this.socket.on('close', () => tls.destroy());
    if (encryption === 'all') this.output = tls;
  }

  send(payload: Buffer, isLast: boolean): void {
    if (this.output.writable) this.output.write(this.packet(PACKET.reply, payload, isLast));
  }

  /** Waits until the client has taken what was sent, and lets an attention in. */
  async drain(signal: AbortSignal): Promise<void> {
    if (this.output.writableNeedDrain) await once(this.output, 'drain', { signal });
    await setImmediate(undefined, { signal });
  }

  /** Closes once all that was sent has left. */
  end(): void {
    this.output.end(() => this.socket.end());
  }

  private packet(type: number, payload: Buffer, isLast: boolean): Buffer {
    const size = HEADER_SIZE + payload.length;
    const header = u8(type, isLast ? END_OF_MESSAGE : 0, size >> 8, size, this.spid >> 8, this.spid, this.packetId, 0);
    this.packetId = isLast ? 1 : this.packetId + 1;
    return join(header, payload);
  }

  private receiveFrame(frame: Buffer): void {
    if (isTlsRecord(frame)) {
      this.handshaking = false;
      if (this.tlsTransport) this.tlsTransport.push(frame);
      else this.socket.destroy();
    } else if (this.handshaking && frame[0] === PACKET.prelogin) {
      this.tlsTransport?.push(frame.subarray(HEADER_SIZE));
    } else {
      this.receivePacket(frame, false);
    }
  }

  private receivePacket(packet: Buffer, wasEncrypted: boolean): void {
    const [type, status] = packet;
    const mustBeEncrypted = this.encryption === 'all' || (this.encryption === 'login' && type === PACKET.login);
    if (wasEncrypted !== mustBeEncrypted) {
      this.socket.destroy();
      return;
    }
    this.payloads.push(packet.subarray(HEADER_SIZE));
    if (status & END_OF_MESSAGE)
      this.onMessage(status & IGNORE ? WITHDRAWN : type, Buffer.concat(this.payloads.splice(0)));
  }
}
