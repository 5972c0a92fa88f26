export type HashName = 'sha256' | 'sha512';

/** The groups of RFC 3526, of 2,048 and 4,096 bits. */
export type ModpGroup = 'modp14' | 'modp16';

/** Our half of a key agreement, for one use. */
export interface KeyShare {
  publicKey: Uint8Array;
  /** Gives the shared secret. Throws if the peer's key is not a valid member of the group. */
  agree(peerKey: Uint8Array): Uint8Array;
}

/** An RSA key as RFC 7518 section 6.3 writes it: numbers in base64url. Signing needs all of them. */
export interface RsaJwk {
  n: string;
  e: string;
  d?: string;
  p?: string;
  q?: string;
  dp?: string;
  dq?: string;
  qi?: string;
}

export interface Ed25519 {
  getPublicKey(seed: Uint8Array): Uint8Array;
  sign(data: Uint8Array, seed: Uint8Array): Uint8Array;
  verify(signature: Uint8Array, data: Uint8Array, publicKey: Uint8Array): boolean;
}

/**
 * What must be native to be fast or random on a phone. Hashes and the NIST curves come straight from @noble.
 * No result is a Buffer.
 */
export interface SshCrypto {
  randomBytes(length: number): Uint8Array;
  /** Gives a function that encrypts or decrypts the stream's next bytes, which must be whole 16-byte blocks. */
  aesCtr(key: Uint8Array, iv: Uint8Array): (bytes: Uint8Array) => Uint8Array;
  sealAesGcm(key: Uint8Array, nonce: Uint8Array, associated: Uint8Array, plain: Uint8Array): Sealed;
  /** Throws if the tag does not match. */
  openAesGcm(key: Uint8Array, nonce: Uint8Array, associated: Uint8Array, sealed: Sealed): Uint8Array;
  hmac(hash: HashName, key: Uint8Array, parts: Uint8Array[]): Uint8Array;
  diffieHellman(group: ModpGroup): KeyShare;
  x25519(secret: Uint8Array): KeyShare;
  ed25519: Ed25519;
  /** RSASSA-PKCS1-v1_5. */
  signRsa(key: RsaJwk, hash: HashName, data: Uint8Array): Promise<Uint8Array>;
  verifyRsa(key: RsaJwk, hash: HashName, data: Uint8Array, signature: Uint8Array): Promise<boolean>;
}

export const GCM_TAG_LENGTH = 16;

export interface Sealed {
  encrypted: Uint8Array;
  tag: Uint8Array;
}
