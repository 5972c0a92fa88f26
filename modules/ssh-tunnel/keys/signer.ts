import type { SshSigner } from '@core/ports/sshSigner';
import { toBase64url } from '@exodus/bytes/base64.js';
import { bytesToNumberBE, numberToVarBytesBE } from '@noble/curves/utils.js';
import { ECDSA_CURVES, encodePublicKey } from '../crypto/publicKey';
import type { HashName, RsaJwk, SshCrypto } from '../crypto/sshCrypto';
import { SshWriter } from '../wire/sshWriter';
import type { EcdsaKey, PrivateKey, RsaKey } from './privateKey';

/** RFC 8332, best first. `ssh-rsa` signs with SHA-1 and is left out. */
const RSA_HASHES: Record<string, HashName> = { 'rsa-sha2-512': 'sha512', 'rsa-sha2-256': 'sha256' };

export function createSigner(key: PrivateKey, crypto: SshCrypto): SshSigner {
  const algorithms = key.type === 'ssh-rsa' ? Object.keys(RSA_HASHES) : [key.type];

  async function signatureOf(data: Uint8Array, algorithm: string): Promise<Uint8Array> {
    if (key.type === 'ssh-ed25519') return crypto.ed25519.sign(data, key.seed);
    if (key.type === 'ssh-rsa') return crypto.signRsa(toJwk(key), RSA_HASHES[algorithm], data);
    return signEcdsa(key, data);
  }

  return {
    publicKey: encodePublicKey(key),
    algorithms,
    async sign(data, algorithm) {
      if (!algorithms.includes(algorithm)) throw new RangeError(`A ${key.type} key cannot sign as ${algorithm}.`);
      const signature = await signatureOf(data, algorithm);
      return new SshWriter().text(algorithm).string(signature).finish();
    },
  };
}

/** RFC 5656 section 3.1.2. */
function signEcdsa({ type, scalar }: EcdsaKey, data: Uint8Array): Uint8Array {
  const { curve, scalarLength } = ECDSA_CURVES[type];
  const signature = curve.sign(data, scalar);
  return new SshWriter().mpint(signature.subarray(0, scalarLength)).mpint(signature.subarray(scalarLength)).finish();
}

function toJwk(key: RsaKey): RsaJwk {
  const exponentFor = (prime: Uint8Array) =>
    numberToVarBytesBE(bytesToNumberBE(key.privateExponent) % (bytesToNumberBE(prime) - 1n));
  return {
    n: toBase64url(key.modulus),
    e: toBase64url(key.exponent),
    d: toBase64url(key.privateExponent),
    p: toBase64url(key.prime1),
    q: toBase64url(key.prime2),
    dp: toBase64url(exponentFor(key.prime1)),
    dq: toBase64url(exponentFor(key.prime2)),
    qi: toBase64url(key.coefficient),
  };
}
