import type { SqlValue } from '@core/ports/sqlClient';
import { familyOf, formatSqlType, type SqlType } from '@core/ports/sqlType';
import { joined, type Sql, sql } from '../storage/sqlite';
import { storageClass } from '../storage/tables';
import { type Cell, convertValue, fromCell } from '../values/convert';
import { formatMoment, parseMoment, toUtc } from '../values/moment';
import { fromUnits, toUnits } from '../values/numbers';
import { commonType, DATETIME2, digitsOf, INT, isText, isUnicode, isWhole, lengthOf, NVARCHAR } from '../values/types';

/** A SQLite expression, and the type that SQL Server would give its value. */
export interface Typed {
  sql: Sql;
  type: SqlType;
}

export const NULL: Typed = { sql: 'NULL', type: INT };

/** Added to a decimal's units, it gives 39 digits whatever the sign, and those sort as text. */
const SORT_BIAS = BigInt('2'.padEnd(39, '0'));

/** Text goes into SQLite as bytes, because sql.js would copy a string onto its small stack. */
function toStored(value: SqlValue, type: SqlType) {
  if (typeof value !== 'string') return value;
  return familyOf(type) === 'float' ? Number(value) : Buffer.from(value);
}

const typed = (stored: Sql, type: SqlType): Typed => ({ sql: sql`CAST(${stored} AS ${storageClass(type)})`, type });

export const bound = (value: SqlValue, type: SqlType) => typed({ bound: toStored(value, type) }, type);
export const constant = (cell: Cell, type: SqlType) => bound(fromCell(cell, type), type);

/** A value that TypeScript works out for each row, in the exact text form of `type`. */
export function calledBack(type: SqlType, inputs: Typed[], work: (values: SqlValue[]) => SqlValue): Typed {
  const callback = (values: SqlValue[]) => toStored(work(values), type);
  // sql.js would round a bigint to a double.
  const passed = inputs.map((input) => (input.type.name === 'bigint' ? sql`CAST(${input.sql} AS TEXT)` : input.sql));
  return typed(sql`call_back(${joined([{ callback }, ...passed])})`, type);
}

/** The usual kind of function: it takes texts, its result is fitted to `type`, and any NULL input gives NULL. */
export function computed(type: SqlType, inputs: Typed[], work: (...texts: string[]) => Cell): Typed {
  return calledBack(type, inputs, (values) =>
    values.includes(null) ? null : fromCell(work(...values.map(String)), type),
  );
}

export function converted(value: Typed, type: SqlType): Typed {
  if (value.sql === NULL.sql || holdsAsItIs(value.type, type)) return { sql: value.sql, type };
  return calledBack(type, [value], ([input]) => convertValue(input, value.type, type));
}

function holdsAsItIs(from: SqlType, to: SqlType): boolean {
  if (isWhole(from) && isWhole(to)) return digitsOf(from).precision <= digitsOf(to).precision;
  if (familyOf(from) === familyOf(to) && to.name.includes('var')) {
    return lengthOf(from) <= lengthOf(to) && (isUnicode(to) || !isUnicode(from));
  }
  return formatSqlType(from) === formatSqlType(to);
}

/** A bare NULL takes the type of the others. */
export function commonTypeOf(values: Typed[]): SqlType {
  const types = values.filter((value) => value.sql !== NULL.sql).map((value) => value.type);
  return types.length === 0 ? INT : types.reduce(commonType);
}

export function unified(values: Typed[]): Typed[] {
  const type = commonTypeOf(values);
  return values.map((value) => converted(value, type));
}

/** A form of the value that SQLite compares and sorts as SQL Server would the value itself. */
export function sortKey(value: Typed): Sql {
  const keyed = (key: (text: string) => string) =>
    calledBack(NVARCHAR, [value], ([text]) => (text === null ? null : key(String(text)))).sql;
  if (familyOf(value.type) === 'decimal') return keyed((text) => `${toUnits(text) + SORT_BIAS}`);
  if (value.type.name === 'datetimeoffset') return keyed((text) => formatMoment(toUtc(parseMoment(text)), DATETIME2));
  return isText(value.type) ? sql`${value.sql} COLLATE NOCASE` : value.sql;
}

export function fromSortKey(key: Sql, type: SqlType): Typed {
  const text = { sql: key, type: NVARCHAR };
  if (type.name === 'datetimeoffset') return converted(text, type);
  if (familyOf(type) !== 'decimal') return { sql: key, type };
  return computed(type, [text], (digits) => fromUnits(BigInt(digits) - SORT_BIAS, digitsOf(type).scale));
}

export const comparable = (values: Typed[]) => unified(values).map(sortKey);
