import { type PublicKeyInfo, SECURITY_KEY_TYPE } from '@core/ports/keyFiles';
import { toBase64 } from '@exodus/bytes/base64.js';
import { bitLen, bytesToNumberBE } from '@noble/curves/utils.js';
import {
  ECDSA_CURVES,
  type EcdsaKeyType,
  encodePublicKey,
  fingerprintOf,
  type UserPublicKey,
} from '../crypto/publicKey';
import type { SshCrypto } from '../crypto/sshCrypto';
import { withLeadingZeros, withoutLeadingZeros } from '../wire/magnitude';
import type { Unlocking } from './encryption/derivation';
import { damaged, unsupportedType } from './errors';
import type { SecurityKey } from './hardware/securityKey';

/** The sizes that OpenSSH accepts. */
const MIN_RSA_BITS = 1024;
const MAX_RSA_BITS = 16_384;

/** Big-endian, and named as in RFC 8017 appendix A.1.2. */
export type RsaNumbers = Record<
  'modulus' | 'exponent' | 'privateExponent' | 'prime1' | 'prime2' | 'coefficient',
  Uint8Array
>;

export type Ed25519Key = { type: 'ssh-ed25519'; point: Uint8Array; seed: Uint8Array };
export type EcdsaKey = { type: EcdsaKeyType; point: Uint8Array; scalar: Uint8Array };
export type RsaKey = { type: 'ssh-rsa' } & RsaNumbers;

/** Made only by the functions below, so its public half always belongs to its private half. */
export type PrivateKey = Ed25519Key | EcdsaKey | RsaKey;

/** What a key file can hold. */
export type FileKey = PrivateKey | SecurityKey;

/** What the reader of each format gives. */
export interface ParsedFile {
  isEncrypted: boolean;
  /** Where the format keeps it outside the encryption. */
  publicKey?: UserPublicKey;
  open(unlocking: Unlocking): Promise<{ key: FileKey; comment?: string }>;
}

export function ed25519Key(seed: Uint8Array, crypto: SshCrypto): Ed25519Key {
  return { type: 'ssh-ed25519', seed, point: crypto.ed25519.getPublicKey(seed) };
}

export function ecdsaKey(type: EcdsaKeyType, number: Uint8Array): EcdsaKey {
  const { curve, scalarLength } = ECDSA_CURVES[type];
  const scalar = withLeadingZeros(withoutLeadingZeros(number), scalarLength);
  return { type, scalar, point: curve.getPublicKey(scalar, false) };
}

export function rsaKey(numbers: RsaNumbers): RsaKey {
  const { modulus, exponent, privateExponent, prime1, prime2, coefficient } = numbers;
  const [n, e, d, p, q, qInverse] = [modulus, exponent, privateExponent, prime1, prime2, coefficient].map((bytes) =>
    bytesToNumberBE(bytes),
  );
  // RFC 8017 section 3.2.
  const isSound = p * q === n && (e * d) % (p - 1n) === 1n && (e * d) % (q - 1n) === 1n && (q * qInverse) % p === 1n;
  if (!isSound) throw damaged();
  const bits = bitLen(n);
  if (bits < MIN_RSA_BITS || bits > MAX_RSA_BITS) throw unsupportedType(`RSA ${bits}`);
  return { type: 'ssh-rsa', ...numbers };
}

export function describePublicKey(key: UserPublicKey): PublicKeyInfo {
  const blob = encodePublicKey(key);
  return { type: key.type, bits: bitsOf(key), publicKey: toBase64(blob), fingerprint: fingerprintOf(blob) };
}

function bitsOf(key: UserPublicKey): number {
  if (key.type === 'ssh-ed25519' || key.type === SECURITY_KEY_TYPE) return 256;
  if (key.type === 'ssh-rsa') return bitLen(bytesToNumberBE(key.modulus));
  return ECDSA_CURVES[key.type].curve.Point.Fn.BITS;
}
