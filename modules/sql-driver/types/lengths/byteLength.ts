import type { SqlValue } from '@core/ports/sqlClient';
import { requireText } from '@core/ports/values/strings';
import type { ByteWriter } from '../../bytes/byteWriter';
import { malformed } from '../../errors';
import type { Scalar, TypeInfo } from '../dataType';

// BYTELEN_TYPE of [MS-TDS] 2.2.5.4.3: one byte of length, which is 0 for NULL.

export function nullable({ type, size, text }: Scalar): TypeInfo {
  return {
    type,
    read(input) {
      const at = input.skipBVarbyte();
      const length = input.position - at;
      if (length === size) return text(input.view, at);
      if (length === 0) return null;
      throw malformed(`a value of type ${type.name} has ${length} bytes`);
    },
  };
}

/** INTN and its like stand for several types, which their size tells apart. */
export function nullableOfSize(size: number, choices: Scalar[]): TypeInfo {
  const scalar = choices.find((choice) => choice.size === size);
  if (!scalar) throw malformed(`a column claims a size of ${size} bytes`);
  return nullable(scalar);
}

export function writeNullable(out: ByteWriter, value: SqlValue, size: number, write: (text: string) => void): void {
  out.uint8(value === null ? 0 : size);
  if (value !== null) write(requireText(value));
}
