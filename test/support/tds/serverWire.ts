import type net from 'node:net';
import { Duplex } from 'node:stream';
import tls from 'node:tls';
import { type ClientMessage, HEADER_LENGTH, joinPackets, Packet, packets } from './packets';

const TlsRecord = { ALERT: 21, APPLICATION_DATA: 23, HEADER_LENGTH: 5 };

const isTlsRecord = ([type]: Buffer) => type === TlsRecord.ALERT || type === TlsRecord.APPLICATION_DATA;

/** Cuts a stream into TDS packets and bare TLS records, which their first byte tells apart. */
function splitFrames(onFrame: (frame: Buffer) => void): (chunk: Buffer) => void {
  let waiting = Buffer.alloc(0);
  return (chunk) => {
    waiting = Buffer.concat([waiting, chunk]);
    while (waiting.length >= HEADER_LENGTH) {
      const length = isTlsRecord(waiting) ? TlsRecord.HEADER_LENGTH + waiting.readUInt16BE(3) : waiting.readUInt16BE(2);
      if (waiting.length < length) return;
      onFrame(waiting.subarray(0, length));
      waiting = waiting.subarray(Math.max(length, 1));
    }
  };
}

/** The server's end of one connection: whole messages in, bytes out, and TLS as TDS 7.4 wraps it. */
export class ServerWire {
  /** The name that the client gave in its TLS handshake. */
  sni?: string;
  /** Whether the client's latest message came through TLS. */
  wasEncrypted = false;
  private secure?: tls.TLSSocket;
  private encryptsReplies = false;
  private readonly takePacket: (packet: Buffer) => void;

  constructor(
    readonly socket: net.Socket,
    onMessage: (message: ClientMessage) => void,
  ) {
    this.takePacket = joinPackets(onMessage);
    socket.on(
      'data',
      splitFrames((frame) => this.takeFrame(frame)),
    );
  }

  private readonly records = new Duplex({
    read: () => {},
    write: (record: Buffer, _encoding, written) => {
      const isHandshake = record[0] !== TlsRecord.APPLICATION_DATA;
      this.socket.write(isHandshake ? packets(record, { type: Packet.PRELOGIN }) : record, () => written());
    },
  });

  startTls(options: tls.SecureContextOptions, { encryptsReplies }: { encryptsReplies: boolean }): void {
    const secureContext = tls.createSecureContext({ maxVersion: 'TLSv1.2', ...options });
    this.encryptsReplies = encryptsReplies;
    this.secure = new tls.TLSSocket(this.records, {
      isServer: true,
      secureContext,
      SNICallback: (name, answer) => {
        this.sni = name;
        answer(null, secureContext);
      },
    });
    this.secure.on('data', splitFrames(this.takePacket));
    this.secure.on('error', () => this.socket.end());
  }

  /** Sends tokens as one whole message. */
  reply(tokens: Uint8Array): Promise<void> {
    return this.write(packets(tokens));
  }

  /** Sends bytes that are framed already, or that are meant to be wrong. */
  write(bytes: Uint8Array): Promise<void> {
    const stream = this.secure && this.encryptsReplies ? this.secure : this.socket;
    return new Promise((resolve) => stream.write(bytes, () => resolve()));
  }

  private takeFrame(frame: Buffer): void {
    this.wasEncrypted = isTlsRecord(frame);
    if (this.wasEncrypted) this.records.push(frame);
    else if (this.secure && frame[0] === Packet.PRELOGIN) this.records.push(frame.subarray(HEADER_LENGTH));
    else this.takePacket(frame);
  }
}
