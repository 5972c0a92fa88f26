import { GCM_TAG_LENGTH, type SshCrypto } from '../crypto/sshCrypto';
import { AES_BLOCK_SIZE, LENGTH_SIZE, notAuthentic, type PacketCipher } from './packetCipher';

export const GCM_NONCE_SIZE = 12;
const COUNTER_OFFSET = 4;

/** RFC 5647 section 7: the length travels as associated data, and the nonce's last eight bytes count the packets. */
export function aesGcm(crypto: SshCrypto, key: Uint8Array, iv: Uint8Array): PacketCipher {
  const nonce = new Uint8Array(iv);

  function countPacket(): void {
    for (let index = GCM_NONCE_SIZE - 1; index >= COUNTER_OFFSET; index--) {
      nonce[index]++;
      if (nonce[index] !== 0) return;
    }
  }

  return {
    blockSize: AES_BLOCK_SIZE,
    alignsLength: false,
    headSize: LENGTH_SIZE,
    tagSize: GCM_TAG_LENGTH,
    seal(packet) {
      const length = packet.subarray(0, LENGTH_SIZE);
      const { encrypted, tag } = crypto.sealAesGcm(key, nonce, length, packet.subarray(LENGTH_SIZE));
      countPacket();
      return [length, encrypted, tag];
    },
    openHead: (head) => head,
    open(length, rest) {
      const sealed = { encrypted: rest.subarray(0, -GCM_TAG_LENGTH), tag: rest.subarray(-GCM_TAG_LENGTH) };
      try {
        return crypto.openAesGcm(key, nonce, length, sealed);
      } catch (error) {
        throw notAuthentic(error);
      } finally {
        countPacket();
      }
    },
  };
}
