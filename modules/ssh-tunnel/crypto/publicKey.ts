import { CulvertError } from '@core/ports/errors';
import { SECURITY_KEY_TYPE } from '@core/ports/keyFiles';
import { toBase64 } from '@exodus/bytes/base64.js';
import { p256, p384, p521 } from '@noble/curves/nist.js';
import { sha256 } from '@noble/hashes/sha2.js';
import { MalformedError, SshReader } from '../wire/sshReader';
import { SshWriter } from '../wire/sshWriter';

/** RFC 5656. Each @noble curve already signs with the hash that section 6.2.1 gives it. */
export const ECDSA_CURVES = {
  'ecdsa-sha2-nistp256': { name: 'nistp256', curve: p256, scalarLength: 32 },
  'ecdsa-sha2-nistp384': { name: 'nistp384', curve: p384, scalarLength: 48 },
  'ecdsa-sha2-nistp521': { name: 'nistp521', curve: p521, scalarLength: 66 },
};

export type EcdsaKeyType = keyof typeof ECDSA_CURVES;

export type PublicKey =
  | { type: 'ssh-ed25519'; point: Uint8Array }
  | { type: EcdsaKeyType; point: Uint8Array }
  | { type: 'ssh-rsa'; exponent: Uint8Array; modulus: Uint8Array };

export type SecurityPublicKey = { type: typeof SECURITY_KEY_TYPE; point: Uint8Array; application: Uint8Array };

/** A user's key may also be on a security key, which a host's never is. */
export type UserPublicKey = PublicKey | SecurityPublicKey;

const SECURITY_KEY_CURVE = ECDSA_CURVES['ecdsa-sha2-nistp256'].name;

export function isEcdsaKeyType(type: string): type is EcdsaKeyType {
  return Object.hasOwn(ECDSA_CURVES, type);
}

/** The name that starts every public-key blob, also of a type that `parsePublicKey` does not know. */
export function keyTypeOf(blob: Uint8Array): string {
  return new SshReader(blob).text();
}

/** As `ssh-keygen -l` prints it. */
export function fingerprintOf(blob: Uint8Array): string {
  return `SHA256:${toBase64(sha256(blob), { padding: false })}`;
}

/** RFC 4253 section 6.6, RFC 5656 section 3.1 and RFC 8709 section 4. */
export function parsePublicKey(blob: Uint8Array): PublicKey {
  const reader = new SshReader(blob);
  const type = reader.text();
  if (type === 'ssh-ed25519') return { type, point: reader.string() };
  if (type === 'ssh-rsa') return { type, exponent: reader.mpint(), modulus: reader.mpint() };
  if (!isEcdsaKeyType(type)) throw new CulvertError('unsupported', `Keys of the type ${type} are not supported.`);
  return { type, point: readPoint(reader, ECDSA_CURVES[type].name) };
}

/** Reads what follows the type (OpenSSH's PROTOCOL.u2f). */
export function readSecurityPublicKey(reader: SshReader): SecurityPublicKey {
  return { type: SECURITY_KEY_TYPE, point: readPoint(reader, SECURITY_KEY_CURVE), application: reader.string() };
}

function readPoint(reader: SshReader, curveName: string): Uint8Array {
  if (reader.text() !== curveName) throw new MalformedError('a key names two different curves');
  return reader.string();
}

export function encodePublicKey(key: UserPublicKey): Uint8Array {
  const writer = new SshWriter().text(key.type);
  if (key.type === 'ssh-ed25519') return writer.string(key.point).finish();
  if (key.type === 'ssh-rsa') return writer.mpint(key.exponent).mpint(key.modulus).finish();
  if (key.type === SECURITY_KEY_TYPE) {
    return writer.text(SECURITY_KEY_CURVE).string(key.point).string(key.application).finish();
  }
  return writer.text(ECDSA_CURVES[key.type].name).string(key.point).finish();
}
