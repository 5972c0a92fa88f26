import { bytes, integer, slices } from './bytes';

export const Packet = { SQL_BATCH: 0x01, RPC: 0x03, REPLY: 0x04, ATTENTION: 0x06, LOGIN7: 0x10, PRELOGIN: 0x12 };
export const HEADER_LENGTH = 8;
export const SESSION_ID = 57;

const END_OF_MESSAGE = 0x01;

/** Frames a reply. With `ends: false` its last packet leaves the message open. */
export function packets(payload: Uint8Array, { size = 4096, type = Packet.REPLY, ends = true } = {}): Buffer {
  const bodies = slices(payload, size - HEADER_LENGTH);
  const framed = bodies.flatMap((body, index) => {
    const status = ends && index === bodies.length - 1 ? END_OF_MESSAGE : 0;
    const length = integer(HEADER_LENGTH + body.length, 2).reverse();
    return [bytes(type, status, length, 0, SESSION_ID, (index + 1) % 256, 0), body];
  });
  return Buffer.concat(framed);
}

export interface ClientMessage {
  type: number;
  /** Of its last packet. */
  status: number;
  payload: Buffer;
  packetLengths: number[];
}

/** Gives a function that takes a client's packets, and calls back with each message that they complete. */
export function joinPackets(onMessage: (message: ClientMessage) => void): (packet: Uint8Array) => void {
  const waiting: Uint8Array[] = [];
  return (packet) => {
    waiting.push(packet);
    const [type, status] = packet;
    if ((status & END_OF_MESSAGE) === 0) return;
    const all = waiting.splice(0);
    const payload = Buffer.concat(all.map((each) => each.subarray(HEADER_LENGTH)));
    onMessage({ type, status, payload, packetLengths: all.map((each) => each.length) });
  };
}
