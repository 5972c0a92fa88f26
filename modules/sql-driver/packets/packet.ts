import { totalLength } from '../bytes/concat';

/** [MS-TDS] 2.2.3.1.1 */
export const PacketType = {
  SQL_BATCH: 0x01,
  RPC: 0x03,
  TABULAR_RESULT: 0x04,
  ATTENTION: 0x06,
  LOGIN7: 0x10,
  PRELOGIN: 0x12,
} as const;

export const HEADER_LENGTH = 8;
export const STATUS_EOM = 0x01;
const STATUS_IGNORE = 0x02;

/** The size in force until the login reply names another. */
export const INITIAL_PACKET_SIZE = 4096;

export interface Message {
  type: number;
  payload: Uint8Array[];
}

function emptyPacket(type: number, status: number, payloadLength: number, packetId: number): Uint8Array {
  const packet = new Uint8Array(HEADER_LENGTH + payloadLength);
  packet.set([type, status, packet.length >> 8, packet.length & 0xff, 0, 0, packetId % 256]);
  return packet;
}

/** Makes each packet only when it is asked for, so a large message is never held twice. */
export function* packetsOf({ type, payload }: Message, packetSize: number): Generator<Uint8Array> {
  let unsent = totalLength(payload);
  let partIndex = 0;
  let partOffset = 0;
  let packetId = 1;
  do {
    const length = Math.min(unsent, packetSize - HEADER_LENGTH);
    unsent -= length;
    const packet = emptyPacket(type, unsent === 0 ? STATUS_EOM : 0, length, packetId++);
    for (let filled = HEADER_LENGTH; filled < packet.length;) {
      const piece = payload[partIndex].subarray(partOffset, partOffset + packet.length - filled);
      packet.set(piece, filled);
      filled += piece.length;
      partOffset += piece.length;
      if (partOffset === payload[partIndex].length) {
        partIndex++;
        partOffset = 0;
      }
    }
    yield packet;
  } while (unsent > 0);
}

/** Makes a packet end its message early and tell the server to drop all of it ([MS-TDS] 2.2.1.7). */
export function markIgnored(packet: Uint8Array): void {
  packet[1] = STATUS_EOM | STATUS_IGNORE;
}
