import { parseTime, type TimeOfDay } from '@core/ports/values/dates';
import { MAX_TIME_SCALE, scaleOf } from '@core/ports/values/typeSizes';
import type { ByteWriter } from '../bytes/byteWriter';
import { malformed } from '../errors';
import { DataType, type Scalar, type ValueWriter } from './dataType';
import { timeText } from './dateText';
import { writeNullable } from './lengths/byteLength';

// [MS-TDS] 2.2.5.5.1.8: steps of 10^-scale seconds since midnight.
// Five bytes of steps are a float to the engine. `| 0` makes their parts integers again, which print and index faster.

export function timeSize(scale: number): number {
  if (scale > MAX_TIME_SCALE) throw malformed(`a time has the scale ${scale}`);
  if (scale <= 2) return 3;
  return scale <= 4 ? 4 : 5;
}

export function stepsAt(view: DataView, at: number, size: number): number {
  if (size === 5) return view.getUint32(at + 1, true) * 256 + view.getUint8(at);
  return size === 4 ? view.getUint32(at, true) : view.getUint16(at + 1, true) * 256 + view.getUint8(at);
}

export function time(scale: number): Scalar {
  const size = timeSize(scale);
  const stepsInSecond = 10 ** scale;
  return {
    type: { name: 'time', scale },
    size,
    text(view, at) {
      const steps = stepsAt(view, at, size);
      const seconds = (steps / stepsInSecond) | 0;
      return timeText(seconds, (steps - seconds * stepsInSecond) | 0, scale);
    },
  };
}

export function writeTimeOfDay(out: ByteWriter, { seconds, fraction }: TimeOfDay, scale: number): ByteWriter {
  return out.integer(seconds * 10 ** scale + fraction, timeSize(scale));
}

export const writeTime: ValueWriter = (out, type, value) => {
  const scale = scaleOf(type);
  out.uint8(DataType.TIMEN).uint8(scale);
  writeNullable(out, value, timeSize(scale), (text) => writeTimeOfDay(out, parseTime(type, text), scale));
};
