import { p256 } from '@noble/curves/nist.js';
import { numberToVarBytesBE } from '@noble/curves/utils.js';
import { SshWriter } from '../../wire/sshWriter';

/** Hardware gives a P-256 signature in DER, and SSH wants its two numbers (RFC 5656 section 3.1.2). */
export function fromDer(der: Uint8Array): Uint8Array {
  const { r, s } = p256.Signature.fromBytes(der, 'der');
  return new SshWriter().mpint(numberToVarBytesBE(r)).mpint(numberToVarBytesBE(s)).finish();
}
