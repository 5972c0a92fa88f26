import { bytesToNumberBE } from '@noble/curves/utils.js';
import { ECDSA_CURVES, type EcdsaKeyType } from '../../crypto/publicKey';
import { damaged, lookUp, unsupportedType } from '../errors';
import { type EcdsaKey, ecdsaKey } from '../privateKey';
import type { Der } from './der';
import { nameOfOid } from './oidNames';

/** RFC 5656 section 10.1. */
const CURVES: Record<string, EcdsaKeyType> = {
  '1.2.840.10045.3.1.7': 'ecdsa-sha2-nistp256',
  '1.3.132.0.34': 'ecdsa-sha2-nistp384',
  '1.3.132.0.35': 'ecdsa-sha2-nistp521',
};

/** RFC 5915. PKCS#8 keeps the curve's parameters outside, and hands them in. */
export function readSec1(der: Der, parameters = der.tagged(0)): EcdsaKey {
  if (!parameters) throw damaged();
  const [_version, scalar] = der.items();
  const key = ecdsaKey(curveOf(parameters), scalar.octets());

  const { Point } = ECDSA_CURVES[key.type].curve;
  const statedPoint = der.tagged(1)?.bits();
  if (statedPoint && !Point.fromBytes(statedPoint).equals(Point.fromBytes(key.point))) throw damaged();
  return key;
}

function curveOf(parameters: Der): EcdsaKeyType {
  if (!parameters.isSequence) {
    return lookUp(CURVES, parameters.oid(), (oid) => unsupportedType(`ECDSA ${nameOfOid(oid)}`));
  }
  // Some builds of ssh-keygen spell the curve out (RFC 3279 section 2.3.5). Its order tells which it is.
  const [_version, _field, _equation, _base, order] = parameters.items();
  const hasOrder = (type: EcdsaKeyType) =>
    ECDSA_CURVES[type].curve.Point.Fn.ORDER === bytesToNumberBE(order.magnitude());
  const type = Object.values(CURVES).find(hasOrder);
  if (!type) throw unsupportedType('ECDSA on a custom curve');
  return type;
}
