import { equalBytes } from '@noble/ciphers/utils.js';
import { concatBytes } from '@noble/hashes/utils.js';
import { AES_BLOCK_SIZE, LENGTH_SIZE, notAuthentic, type PacketCipher } from './packetCipher';

type Stream = (bytes: Uint8Array) => Uint8Array;

export interface Mac {
  size: number;
  compute(sequence: number, ...parts: Uint8Array[]): Uint8Array;
}

/** RFC 4253 section 6.4: the whole packet is encrypted, and the MAC is of the plain text. */
export function encryptAndMac(stream: Stream, mac: Mac): PacketCipher {
  return {
    blockSize: AES_BLOCK_SIZE,
    alignsLength: true,
    headSize: AES_BLOCK_SIZE,
    tagSize: mac.size,
    seal: (packet, sequence) => [stream(packet), mac.compute(sequence, packet)],
    openHead: stream,
    open(head, rest, sequence) {
      const encrypted = rest.subarray(0, -mac.size);
      const packet = encrypted.length === 0 ? head : concatBytes(head, stream(encrypted));
      if (!equalBytes(mac.compute(sequence, packet), rest.subarray(-mac.size))) throw notAuthentic();
      return packet.subarray(LENGTH_SIZE);
    },
  };
}

/** OpenSSH's PROTOCOL, section 1.5: the length stays plain, and the MAC is of what is sent. */
export function encryptThenMac(stream: Stream, mac: Mac): PacketCipher {
  return {
    blockSize: AES_BLOCK_SIZE,
    alignsLength: false,
    headSize: LENGTH_SIZE,
    tagSize: mac.size,
    seal(packet, sequence) {
      const length = packet.subarray(0, LENGTH_SIZE);
      const encrypted = stream(packet.subarray(LENGTH_SIZE));
      return [length, encrypted, mac.compute(sequence, length, encrypted)];
    },
    openHead: (head) => head,
    open(length, rest, sequence) {
      const encrypted = rest.subarray(0, -mac.size);
      if (!equalBytes(mac.compute(sequence, length, encrypted), rest.subarray(-mac.size))) throw notAuthentic();
      return stream(encrypted);
    },
  };
}
