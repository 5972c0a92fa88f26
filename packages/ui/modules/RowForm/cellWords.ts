import { familyOf, type SqlType } from '@core/ports/sqlType';
import { type Cell, isCut, type RowRef } from '@core/services/rows/row';
import { exactText } from '@core/values/exactText';
import { formatSize } from '@core/values/formatSize';

/** Hashes and tokens are read and typed as hex. Anything longer is a file. */
const MAX_TYPED_BYTES = 64;
const START_CHARACTERS = 18;

export function isFile(type: SqlType, cell: Cell): boolean {
  return familyOf(type) === 'binary' && cell !== null && (isCut(cell) || cell.length > MAX_TYPED_BYTES);
}

/** The size and the start of a file or a cut value, and nothing for any other. */
export function largeValueWords(type: SqlType, cell: Cell): string | undefined {
  if (cell === null || !(isCut(cell) || isFile(type, cell))) return undefined;
  const { prefix, size } = isCut(cell) ? cell : { prefix: cell, size: cell.length };
  const start = familyOf(type) === 'spatial' ? type.name : `${exactText(type, prefix, START_CHARACTERS)}…`;
  return `(${formatSize(size)}) ${start}`;
}

/** Such as `OrderId = 40, LineNumber = 2`. */
export function keyWords(ref: RowRef): string {
  return 'key' in ref ? ref.key.map(({ name, value }) => `${name} = ${value ?? 'NULL'}`).join(', ') : '';
}
