import { unsupportedType } from '../errors';
import { type RsaKey, rsaKey } from '../privateKey';
import type { Der } from './der';

/** RFC 8017 appendix A.1.2. */
export function readPkcs1(der: Der): RsaKey {
  const fields = der.items();
  if (fields.some((field) => field.isSequence)) throw unsupportedType('multi-prime RSA');
  const numbers = fields.map((field) => field.magnitude());
  const [_version, modulus, exponent, privateExponent, prime1, prime2, _exponent1, _exponent2, coefficient] = numbers;
  return rsaKey({ modulus, exponent, privateExponent, prime1, prime2, coefficient });
}
