import { parseDate } from '@core/ports/values/dates';
import { DataType, type Scalar, type ValueWriter } from './dataType';
import { dateText } from './dateText';
import { writeNullable } from './lengths/byteLength';

// [MS-TDS] 2.2.5.5.1.8: days since 0001-01-01.

const SIZE = 3;

export function daysAt(view: DataView, at: number): number {
  return view.getUint16(at, true) | (view.getUint8(at + 2) << 16);
}

export const DATE: Scalar = { type: { name: 'date' }, size: SIZE, text: (view, at) => dateText(daysAt(view, at)) };

export const writeDate: ValueWriter = (out, _type, value) => {
  out.uint8(DataType.DATEN);
  writeNullable(out, value, SIZE, (text) => out.integer(parseDate(text), SIZE));
};
