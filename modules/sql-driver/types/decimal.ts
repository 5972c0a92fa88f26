import { parseExactNumber } from '@core/ports/values/numbers';
import { MAX_PRECISION, precisionOf, scaleOf } from '@core/ports/values/typeSizes';
import type { ByteReader } from '../bytes/byteReader';
import { longerThanDeclared, malformed } from '../errors';
import { DataType, type TypeInfo, type ValueWriter } from './dataType';
import { writeNullable } from './lengths/byteLength';

// [MS-TDS] 2.2.5.5.1.6: a sign byte, then the digits as one unsigned number of 4, 8, 12 or 16 bytes.

const NEGATIVE = 0;
const POSITIVE = 1;

/** Places the point in a count of smallest steps: 150 at scale 2 is 1.50. */
export function scaledText(digits: string, scale: number): string {
  if (scale === 0) return digits;
  if (digits[0] === '-') return `-${scaledText(digits.slice(1), scale)}`;
  const point = digits.length - scale;
  return point > 0 ? `${digits.slice(0, point)}.${digits.slice(point)}` : `0.${digits.padStart(scale, '0')}`;
}

function magnitudeAt(view: DataView, at: number, length: number): number | bigint {
  if (length === 4) return view.getUint32(at, true);
  if (length === 8) return view.getBigUint64(at, true);
  if (length !== 12 && length !== 16) throw malformed(`a decimal has ${length} bytes of digits`);
  return view.getBigUint64(at, true) | (BigInt(magnitudeAt(view, at + 8, length - 8)) << 64n);
}

export function decimalText(view: DataView, at: number, length: number, scale: number): string {
  const magnitude = magnitudeAt(view, at + 1, length - 1);
  return scaledText((view.getUint8(at) === NEGATIVE ? -magnitude : magnitude).toString(), scale);
}

export function readDecimalDigits(input: ByteReader): { precision: number; scale: number } {
  const precision = input.uint8();
  const scale = input.uint8();
  if (precision > MAX_PRECISION || scale > MAX_PRECISION) throw malformed(`a type is decimal(${precision},${scale})`);
  return { precision, scale };
}

export function readDecimalInfo(input: ByteReader, name: 'decimal' | 'numeric'): TypeInfo {
  const maxLength = input.uint8();
  const { precision, scale } = readDecimalDigits(input);
  return {
    type: { name, precision, scale },
    read(row) {
      const at = row.skipBVarbyte();
      const length = row.position - at;
      if (length > maxLength) throw longerThanDeclared(length, maxLength);
      return length === 0 ? null : decimalText(row.view, at, length, scale);
    },
  };
}

function magnitudeLength(precision: number): number {
  if (precision <= 9) return 4;
  if (precision <= 19) return 8;
  return precision <= 28 ? 12 : 16;
}

export const writeDecimal: ValueWriter = (out, type, value) => {
  const size = 1 + magnitudeLength(precisionOf(type));
  out.uint8(type.name === 'numeric' ? DataType.NUMERICN : DataType.DECIMALN);
  out.uint8(size).uint8(precisionOf(type)).uint8(scaleOf(type));
  writeNullable(out, value, size, (text) => {
    const steps = parseExactNumber(type, text);
    if (steps < 0n) out.uint8(NEGATIVE).integer(-steps, size - 1);
    else out.uint8(POSITIVE).integer(steps, size - 1);
  });
};
