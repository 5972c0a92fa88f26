import { ByteReader } from '../bytes/byteReader';
import { malformed } from '../errors';
import { HEADER_LENGTH, PacketType, STATUS_EOM } from './packet';

/** Bounds the work that is done without a pause, however much the socket hands over at once. */
const PART_BYTES = 32 * 1024;

/** As much of a message as has arrived, without its packet headers. */
export interface MessagePart {
  payload: Uint8Array[];
  isLast: boolean;
}

/** Takes the packet headers ([MS-TDS] 2.2.3.1) out of the server's bytes, wherever those are split. */
export class PacketSplitter {
  /** The server's id for the session, from the latest header. */
  spid = 0;
  private input = new ByteReader(new Uint8Array(0));
  private readonly header = new Uint8Array(HEADER_LENGTH);
  private headerLength = 0;
  private payloadLeft = 0;
  private endsMessage = false;

  get isEmpty(): boolean {
    return this.input.remaining === 0;
  }

  /** Call it only when empty. */
  fill(bytes: Uint8Array): void {
    this.input = new ByteReader(bytes);
  }

  next(): MessagePart {
    const payload: Uint8Array[] = [];
    const stopAt = this.input.position + PART_BYTES;
    while (!this.isEmpty && this.input.position < stopAt) {
      if (this.headerLength < HEADER_LENGTH) this.takeHeader();
      else payload.push(this.takePayload());

      if (this.headerLength === HEADER_LENGTH && this.payloadLeft === 0) {
        this.headerLength = 0;
        if (this.endsMessage) return { payload, isLast: true };
      }
    }
    return { payload, isLast: false };
  }

  private takeUpTo(length: number): Uint8Array {
    return this.input.bytes(Math.min(length, this.input.remaining));
  }

  private takePayload(): Uint8Array {
    const bytes = this.takeUpTo(this.payloadLeft);
    this.payloadLeft -= bytes.length;
    return bytes;
  }

  private takeHeader(): void {
    const bytes = this.takeUpTo(HEADER_LENGTH - this.headerLength);
    this.header.set(bytes, this.headerLength);
    this.headerLength += bytes.length;
    if (this.headerLength < HEADER_LENGTH) return;

    const header = new ByteReader(this.header);
    const type = header.uint8();
    if (type !== PacketType.TABULAR_RESULT && type !== PacketType.PRELOGIN) {
      throw malformed(`a packet has the type ${type}`);
    }
    this.endsMessage = (header.uint8() & STATUS_EOM) !== 0;
    this.payloadLeft = header.uint16BigEndian() - HEADER_LENGTH;
    if (this.payloadLeft < 0) throw malformed('a packet is shorter than its header');
    this.spid = header.uint16BigEndian();
  }
}
