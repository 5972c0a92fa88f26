import type { SqlRow } from '@core/ports/sqlClient';
import type { FormatWriter, Target } from './format';

/** Each write crosses to native code, so short rows are gathered first. */
const PIECE_LENGTH = 32 * 1024;

interface TextParts {
  head?: string;
  row(row: SqlRow): string;
  between?: string;
  foot?: string;
}

/** Writes a file of UTF-8 text. */
export function textWriter(
  { write }: Pick<Target, 'write'>,
  { head = '', row, between = '', foot = '' }: TextParts,
): FormatWriter {
  const encoder = new TextEncoder();
  let piece = head;
  let separator = '';
  return {
    add(rows) {
      for (const values of rows) {
        piece += separator + row(values);
        separator = between;
        if (piece.length < PIECE_LENGTH) continue;
        write(encoder.encode(piece));
        piece = '';
      }
    },
    finish: () => write(encoder.encode(piece + foot)),
  };
}
