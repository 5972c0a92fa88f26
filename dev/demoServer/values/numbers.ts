import { familyOf, type SqlType } from '@core/ports/sqlType';
import Decimal from 'decimal.js';
import { SqlError } from '../errors';
import { digitsOf } from './types';

/** Wide enough for the product of two decimal(38) values. */
export const Exact = Decimal.clone({ precision: 80, rounding: Decimal.ROUND_HALF_UP });

const SIGNED_BITS: Record<string, number> = { smallint: 16, int: 32, bigint: 64, smallmoney: 32, money: 64 };

/** `12.50` is 1250 units. A decimal's text always has all the digits of its type's scale. */
export const toUnits = (text: string) => BigInt(text.replace('.', ''));
export const fromUnits = (units: bigint, scale: number) => new Exact(`${units}e-${scale}`).toFixed(scale);

/** A number in the text form of a numeric type: cut for an integer, rounded for the others. */
export function fitNumber(number: Decimal, type: SqlType): string {
  const text = numberText(number, type);
  if (!isInRange(text, type)) {
    throw new SqlError(8115, `Arithmetic overflow error converting expression to data type ${type.name}.`);
  }
  return text;
}

function numberText(number: Decimal, type: SqlType): string {
  if (type.name === 'bit') return number.isZero() ? '0' : '1';
  if (type.name === 'float') return String(number.toNumber());
  if (type.name === 'real') return String(Math.fround(number.toNumber()));
  if (familyOf(type) === 'integer') return number.trunc().toFixed(0);
  const { scale } = digitsOf(type);
  return number.toDecimalPlaces(scale).toFixed(scale);
}

function isInRange(text: string, type: SqlType): boolean {
  if (!Number.isFinite(Number(text))) return false;
  if (familyOf(type) === 'float') return true;
  const units = toUnits(text);
  if (type.precision) return `${units}`.replace('-', '').length <= type.precision;
  const bits = SIGNED_BITS[type.name];
  return units === (bits ? BigInt.asIntN(bits, units) : BigInt.asUintN(8, units));
}
