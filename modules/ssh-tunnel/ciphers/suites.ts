import type { SshCrypto } from '../crypto/sshCrypto';
import { uint32Bytes } from '../wire/sshWriter';
import { encryptAndMac, encryptThenMac } from './aesCtr';
import { aesGcm, GCM_NONCE_SIZE } from './aesGcm';
import { AES_BLOCK_SIZE, type PacketCipher } from './packetCipher';

/** In order of preference, as is every list of algorithms. */
export const CIPHERS = [
  { name: 'aes128-gcm@openssh.com', keySize: 16, needsMac: false },
  { name: 'aes256-gcm@openssh.com', keySize: 32, needsMac: false },
  { name: 'aes128-ctr', keySize: 16, needsMac: true },
  { name: 'aes192-ctr', keySize: 24, needsMac: true },
  { name: 'aes256-ctr', keySize: 32, needsMac: true },
] as const;

export const MACS = [
  { name: 'hmac-sha2-256-etm@openssh.com', hash: 'sha256', size: 32, combine: encryptThenMac },
  { name: 'hmac-sha2-512-etm@openssh.com', hash: 'sha512', size: 64, combine: encryptThenMac },
  { name: 'hmac-sha2-256', hash: 'sha256', size: 32, combine: encryptAndMac },
  { name: 'hmac-sha2-512', hash: 'sha512', size: 64, combine: encryptAndMac },
] as const;

/** What one direction agreed on. AES-GCM has no separate MAC. */
export interface Suite {
  cipher: (typeof CIPHERS)[number];
  mac?: (typeof MACS)[number];
}

export type KeySource = (purpose: 'iv' | 'cipher' | 'mac', size: number) => Uint8Array;

export function createCipher(crypto: SshCrypto, { cipher, mac }: Suite, keyFor: KeySource): PacketCipher {
  const key = keyFor('cipher', cipher.keySize);
  if (!mac) return aesGcm(crypto, key, keyFor('iv', GCM_NONCE_SIZE));

  const macKey = keyFor('mac', mac.size);
  return mac.combine(crypto.aesCtr(key, keyFor('iv', AES_BLOCK_SIZE)), {
    size: mac.size,
    compute: (sequence, ...parts) => crypto.hmac(mac.hash, macKey, [uint32Bytes(sequence), ...parts]),
  });
}
