import { GCM_TAG_LENGTH, type SshCrypto } from '@modules/ssh-tunnel/crypto/sshCrypto';
import { subtleRsa } from '@modules/ssh-tunnel/crypto/subtleRsa';
import { ctr, gcm } from '@noble/ciphers/aes.js';
import { pow } from '@noble/curves/abstract/modular.js';
import { ed25519, x25519 } from '@noble/curves/ed25519.js';
import { bytesToNumberBE, numberToBytesBE, numberToVarBytesBE } from '@noble/curves/utils.js';
import { hmac } from '@noble/hashes/hmac.js';
import { sha256, sha512 } from '@noble/hashes/sha2.js';
import { concatBytes, randomBytes } from '@noble/hashes/utils.js';
import { MODP_PRIMES } from './modpPrimes';

const AES_BLOCK = 16;
const HASHES = { sha256, sha512 };
/** Twice the longest cipher key, as RFC 4419 section 6.2 advises. */
const EXPONENT_LENGTH = 64;

/** For the browser preview, whose own WebCrypto has no synchronous ciphers. */
export const nobleCrypto: SshCrypto = {
  ...subtleRsa(crypto.subtle),
  randomBytes,
  aesCtr(key, iv) {
    let counter = bytesToNumberBE(iv);
    return (bytes) => {
      const result = ctr(key, numberToBytesBE(counter, AES_BLOCK)).encrypt(bytes);
      counter = BigInt.asUintN(AES_BLOCK * 8, counter + BigInt(bytes.length / AES_BLOCK));
      return result;
    };
  },
  sealAesGcm(key, nonce, associated, plain) {
    const whole = gcm(key, nonce, associated).encrypt(plain);
    return { encrypted: whole.subarray(0, -GCM_TAG_LENGTH), tag: whole.subarray(-GCM_TAG_LENGTH) };
  },
  openAesGcm: (key, nonce, associated, { encrypted, tag }) =>
    gcm(key, nonce, associated).decrypt(concatBytes(encrypted, tag)),
  hmac: (hash, key, parts) => hmac(HASHES[hash], key, concatBytes(...parts)),
  ed25519,
  x25519: (secret) => ({
    publicKey: x25519.getPublicKey(secret),
    agree: (peerKey) => x25519.getSharedSecret(secret, peerKey),
  }),
  diffieHellman(group) {
    const prime = MODP_PRIMES[group];
    const exponent = bytesToNumberBE(randomBytes(EXPONENT_LENGTH));
    return {
      publicKey: numberToVarBytesBE(pow(2n, exponent, prime)),
      agree(peerKey) {
        const peer = bytesToNumberBE(peerKey);
        if (peer <= 1n || peer >= prime - 1n) throw new RangeError('The key is outside the group.');
        return numberToVarBytesBE(pow(peer, exponent, prime));
      },
    };
  },
};
