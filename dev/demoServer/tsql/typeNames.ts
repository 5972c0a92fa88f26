import type { SqlColumn } from '@core/ports/sqlClient';
import { isSqlTypeName, type SqlType } from '@core/ports/sqlType';
import { SqlError } from '../errors';
import { INT, SYSNAME } from '../values/types';
import { Cursor } from './cursor';

export const ROWVERSION: SqlType = { name: 'binary', length: 8 };

const SYNONYMS: Record<string, SqlType> = { SYSNAME, INTEGER: INT, ROWVERSION, TIMESTAMP: ROWVERSION };

/** `defaultLength` is what a bare `varchar` means: 1 in a declaration, and 30 in a CAST. */
export function readType(cursor: Cursor, defaultLength = 1): SqlType {
  const name = cursor.name().toLowerCase();
  const synonym = SYNONYMS[name.toUpperCase()];
  if (synonym) return synonym;
  if (!isSqlTypeName(name)) throw new SqlError(243, `Type ${name} is not a defined system type.`);
  if (cursor.accept('( MAX )')) return { name, length: 'max' };

  const [first, second] = cursor.at('(') ? cursor.bracketedList(() => Number(cursor.take('number'))) : [];
  if (/char|binary/.test(name)) return { name, length: first ?? defaultLength };
  if (name === 'decimal' || name === 'numeric') return { name, precision: first ?? 18, scale: second ?? 0 };
  return ['time', 'datetime2', 'datetimeoffset'].includes(name) ? { name, scale: first ?? 7 } : { name };
}

/** Columns from a list such as `id int, name nvarchar(128)`. */
export function parseColumns(list: string): SqlColumn[] {
  const cursor = new Cursor(list);
  const columns = cursor.list(() => ({ name: cursor.next().value, type: readType(cursor) }));
  cursor.expectEnd();
  return columns;
}
