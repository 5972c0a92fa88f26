import type { Socket } from '@core/ports/network';
import { LENGTH_SIZE, NO_CIPHER, type PacketCipher } from '../ciphers/packetCipher';
import type { SshCrypto } from '../crypto/sshCrypto';
import type { Message } from '../wire/messages';
import { MalformedError, SshReader } from '../wire/sshReader';
import { type SshWriter, uint32Bytes } from '../wire/sshWriter';
import type { ByteSource } from './byteSource';
import { Outbox } from './outbox';
import { Scratch } from './scratch';

// RFC 4253 section 6. A packet is its length, the padding's length, the payload and the padding.

/** As in OpenSSH. The RFC asks for 35,000 bytes. */
export const MAX_PACKET_LENGTH = 256 * 1024;
const MIN_PADDING = 4;
/** The padding's length, a message type and the padding. */
const MIN_PACKET_LENGTH = 2 + MIN_PADDING;
/** Padding is drawn for many packets at once, since each draw is a call into native code. */
const RANDOM_DRAW = 4096;

/** One direction of the connection. */
class PacketStream {
  protected readonly scratch = new Scratch();
  protected cipher = NO_CIPHER;
  /** The number of the next packet. */
  sequence = 0;
  bytesUnderThisKey = 0;

  /** Strict key exchange starts the numbers again, so that a packet slipped in earlier cannot shift them. */
  changeCipher(cipher: PacketCipher, isStrict: boolean): void {
    this.cipher = cipher;
    this.bytesUnderThisKey = 0;
    if (isStrict) this.sequence = 0;
  }

  /** How far a packet of this length reaches past its last whole block. */
  protected overhang(length: number): number {
    return (this.cipher.alignsLength ? LENGTH_SIZE + length : length) % this.cipher.blockSize;
  }

  protected count(length: number): void {
    this.sequence = (this.sequence + 1) >>> 0;
    this.bytesUnderThisKey += length;
  }
}

export class PacketReader extends PacketStream {
  constructor(private readonly source: ByteSource) {
    super();
  }

  async read(): Promise<Message> {
    const { cipher, source } = this;
    const head = cipher.openHead(await source.read(cipher.headSize));
    const length = new SshReader(head).uint32();
    if (length > MAX_PACKET_LENGTH) throw new MalformedError(`a packet is larger than ${MAX_PACKET_LENGTH / 1024} KB`);
    if (length < MIN_PACKET_LENGTH || this.overhang(length) !== 0) {
      throw new MalformedError('a packet has an impossible length');
    }

    const rest = await source.read(LENGTH_SIZE + length + cipher.tagSize - cipher.headSize, this.scratch);
    const content = cipher.open(head, rest, this.sequence);
    const padding = content[0];
    if (padding < MIN_PADDING || padding >= length - 1) throw new MalformedError('a packet has impossible padding');
    this.count(length);

    const payload = content.subarray(1, length - padding);
    const body = new SshReader(payload);
    return { type: body.byte(), body, payload };
  }
}

export class PacketWriter extends PacketStream {
  private readonly outbox: Outbox;
  private random: Uint8Array = new Uint8Array(0);

  constructor(
    socket: Pick<Socket, 'write'>,
    private readonly crypto: SshCrypto,
  ) {
    super();
    this.outbox = new Outbox(socket);
  }

  write({ parts }: SshWriter): Promise<void> {
    const packet = this.frame(parts);
    const sealed = this.cipher.seal(packet, this.sequence);
    this.count(packet.length);
    return this.outbox.send(sealed);
  }

  private frame(payload: Uint8Array[]): Uint8Array {
    const unpadded = payload.reduce((sum, part) => sum + part.length, 1);
    const toNextBlock = this.cipher.blockSize - this.overhang(unpadded);
    const padding = toNextBlock < MIN_PADDING ? toNextBlock + this.cipher.blockSize : toNextBlock;
    const length = unpadded + padding;
    const packet = this.scratch.claim(LENGTH_SIZE + length);
    let position = 0;
    for (const part of [uint32Bytes(length), Uint8Array.of(padding), ...payload, this.takeRandom(padding)]) {
      packet.set(part, position);
      position += part.length;
    }
    return packet;
  }

  private takeRandom(length: number): Uint8Array {
    if (this.random.length < length) this.random = this.crypto.randomBytes(RANDOM_DRAW);
    const taken = this.random.subarray(0, length);
    this.random = this.random.subarray(length);
    return taken;
  }
}
