import { cbc, ctr, gcm } from '@noble/ciphers/aes.js';
import { chacha20orig } from '@noble/ciphers/chacha.js';
import { CBC, EDE } from 'des.js';
import { damaged, wrongPassphrase } from '../errors';

/** A cipher that protects key files. They are small, so none has to be native. Lengths are in bytes. */
export interface Cipher {
  keyLength: number;
  ivLength: number;
  blockLength: number;
  tagLength: number;
  /** Takes whole blocks followed by the tag, and leaves any padding in place. */
  decrypt(key: Uint8Array, iv: Uint8Array, sealed: Uint8Array): Uint8Array;
}

const TAG_LENGTH = 16;

const aesSizes = (bits: number) => ({ keyLength: bits / 8, ivLength: 16, blockLength: 16, tagLength: 0 });

export const aesCtr = (bits: number): Cipher => ({
  ...aesSizes(bits),
  decrypt: (key, iv, sealed) => ctr(key, iv).decrypt(sealed),
});

export const aesCbc = (bits: number): Cipher => ({
  ...aesSizes(bits),
  decrypt: (key, iv, sealed) => cbc(key, iv, { disablePadding: true }).decrypt(sealed),
});

export const aesGcm = (bits: number): Cipher => ({
  ...aesSizes(bits),
  ivLength: 12,
  tagLength: TAG_LENGTH,
  decrypt(key, iv, sealed) {
    try {
      return gcm(key, iv).decrypt(sealed);
    } catch {
      throw wrongPassphrase();
    }
  },
});

/**
 * OpenSSH's PROTOCOL.chacha20poly1305, as packet 0. The tag is not checked, since @noble keeps bare Poly1305 private.
 * That leaves the file as well guarded as one with the default cipher, which has no tag.
 */
export const chaChaPoly: Cipher = {
  keyLength: 64,
  ivLength: 0,
  blockLength: 8,
  tagLength: TAG_LENGTH,
  decrypt(keys, _iv, sealed) {
    const [payloadKey, packetNumber, firstBlock] = [keys.subarray(0, 32), new Uint8Array(8), 1];
    return chacha20orig(payloadKey, packetNumber, sealed.subarray(0, -TAG_LENGTH), undefined, firstBlock);
  },
};

export const tripleDesCbc: Cipher = {
  keyLength: 24,
  ivLength: 8,
  blockLength: 8,
  tagLength: 0,
  decrypt: (key, iv, sealed) =>
    Uint8Array.from(CBC.instantiate(EDE).create({ type: 'decrypt', key, iv, padding: false }).final(sealed)),
};

/** Finds a file that was cut short before the user is asked for its passphrase. */
export function checkSizes(cipher: Cipher, encrypted: Uint8Array, iv?: Uint8Array): void {
  if (encrypted.length === 0 || encrypted.length % cipher.blockLength !== 0) throw damaged();
  if (iv && iv.length !== cipher.ivLength) throw damaged();
}
