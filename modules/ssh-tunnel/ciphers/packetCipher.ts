import { MalformedError } from '../wire/sshReader';

export const LENGTH_SIZE = 4;
export const AES_BLOCK_SIZE = 16;

/**
 * Protects the packets of one direction (RFC 4253 section 6). It keeps state, so each packet passes once, in order.
 * What `open` gives shares no memory with what it takes, which the caller reuses.
 */
export interface PacketCipher {
  readonly blockSize: number;
  /** Whether the length field counts towards a packet's whole blocks. It does unless it is left out of encryption. */
  readonly alignsLength: boolean;
  /** How many bytes it takes to learn a packet's length. */
  readonly headSize: number;
  readonly tagSize: number;
  seal(packet: Uint8Array, sequence: number): Uint8Array[];
  /** Gives the head as it was before `seal`. */
  openHead(head: Uint8Array): Uint8Array;
  /** Takes the opened head and the rest with its tag. Gives all that follows the length field, once it is authentic. */
  open(head: Uint8Array, rest: Uint8Array, sequence: number): Uint8Array;
}

/** In force until the first key exchange ends. */
export const NO_CIPHER: PacketCipher = {
  blockSize: 8,
  alignsLength: true,
  headSize: LENGTH_SIZE,
  tagSize: 0,
  seal: (packet) => [packet],
  openHead: (head) => head,
  open: (_head, rest) => rest.slice(),
};

export function notAuthentic(cause?: unknown): MalformedError {
  return new MalformedError('a packet failed its integrity check', cause);
}
