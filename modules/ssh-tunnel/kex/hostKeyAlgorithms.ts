import { toBase64url } from '@exodus/bytes/base64.js';
import { concatBytes } from '@noble/hashes/utils.js';
import { ECDSA_CURVES, type EcdsaKeyType, keyTypeOf, type PublicKey, parsePublicKey } from '../crypto/publicKey';
import type { SshCrypto } from '../crypto/sshCrypto';
import { HopError } from '../errors';
import { withLeadingZeros } from '../wire/magnitude';
import { SshReader } from '../wire/sshReader';

/** OpenSSH's own floor. */
const MIN_RSA_BITS = 1024;

export interface HostKeyAlgorithm {
  name: string;
  keyType: PublicKey['type'];
}

const HOST_KEY_ALGORITHMS: HostKeyAlgorithm[] = [
  { name: 'ssh-ed25519', keyType: 'ssh-ed25519' },
  { name: 'ecdsa-sha2-nistp256', keyType: 'ecdsa-sha2-nistp256' },
  { name: 'ecdsa-sha2-nistp384', keyType: 'ecdsa-sha2-nistp384' },
  { name: 'ecdsa-sha2-nistp521', keyType: 'ecdsa-sha2-nistp521' },
  { name: 'rsa-sha2-512', keyType: 'ssh-rsa' },
  { name: 'rsa-sha2-256', keyType: 'ssh-rsa' },
];

/** Trusted types come first, so a server that has gained a key of another type still shows the one that we know. */
export function hostKeyAlgorithmsFor(trustedKeyTypes: readonly string[]): HostKeyAlgorithm[] {
  const trusted = HOST_KEY_ALGORITHMS.filter(({ keyType }) => trustedKeyTypes.includes(keyType));
  return [...new Set([...trusted, ...HOST_KEY_ALGORITHMS])];
}

/** A server's signature of the exchange hash. The key and the signature are in wire form. */
export interface HostProof {
  algorithm: HostKeyAlgorithm;
  hostKey: Uint8Array;
  signature: Uint8Array;
  exchangeHash: Uint8Array;
}

function verifyEcdsa(key: { type: EcdsaKeyType; point: Uint8Array }, data: Uint8Array, signature: Uint8Array): boolean {
  const { curve, scalarLength } = ECDSA_CURVES[key.type];
  const reader = new SshReader(signature);
  const r = withLeadingZeros(reader.mpint(), scalarLength);
  const s = withLeadingZeros(reader.mpint(), scalarLength);
  return curve.verify(concatBytes(r, s), data, key.point, { lowS: false });
}

async function isValid(crypto: SshCrypto, proof: HostProof): Promise<boolean> {
  const { algorithm, hostKey, exchangeHash } = proof;
  const reader = new SshReader(proof.signature);
  if (reader.text() !== algorithm.name || keyTypeOf(hostKey) !== algorithm.keyType) return false;
  const signature = reader.string();
  const key = parsePublicKey(hostKey);
  if (key.type === 'ssh-ed25519') return crypto.ed25519.verify(signature, exchangeHash, key.point);
  if (key.type !== 'ssh-rsa') return verifyEcdsa(key, exchangeHash, signature);

  if (key.modulus.length * 8 < MIN_RSA_BITS) return false;
  const jwk = { n: toBase64url(key.modulus), e: toBase64url(key.exponent) };
  const hash = algorithm.name === 'rsa-sha2-512' ? 'sha512' : 'sha256';
  // Some servers drop a signature's leading zeros (RFC 8332 section 3).
  return crypto.verifyRsa(jwk, hash, exchangeHash, withLeadingZeros(signature, key.modulus.length));
}

function unproven(cause?: unknown): never {
  throw new HopError('protocol', 'could not prove that it holds its host key.', {
    hint: 'Someone may be posing as it. Nothing secret was sent. Try another network, and tell its administrator.',
    cause,
  });
}

export async function checkHostProof(crypto: SshCrypto, proof: HostProof): Promise<void> {
  if (!(await isValid(crypto, proof).catch(unproven))) unproven();
}
