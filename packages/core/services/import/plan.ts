import type { SqlColumn, SqlValue } from '@core/ports/sqlClient';
import { familyOf, formatSqlType, type SqlType } from '@core/ports/sqlType';
import { parseSqlType } from '@core/ports/values/parseSqlType';
import type { ObjectName } from '../catalog/databaseObject';
import type { TableColumn, TableDescription } from '../catalog/tableDescription';
import { ColumnError } from '../rows/rowErrors';
import { checkNewName } from '../structure/checkNewName';
import type { Reading } from './reading';
import { respell } from './spelling/notation';
import { explainShortened, explainUnread, SHORTENED } from './spelling/spreadsheet';

/** For each source column, the column that it goes to. Undefined skips it. */
export type Mapping = (TableColumn | undefined)[];

export interface ImportPlan {
  reading: Reading;
  target: ObjectName;
  createsTable: boolean;
  mapping: Mapping;
}

const isExactNumber = (type: SqlType) => ['integer', 'decimal'].includes(familyOf(type));
const comparable = (name: string) => name.trim().toLowerCase();

export function newColumn({ name, type }: SqlColumn): TableColumn {
  const declaredType = formatSqlType(type);
  return { name, type, declaredType, isNullable: true, hasDefault: false, isHidden: false, isMasked: false };
}

/** A type for a new column. Without its length, T-SQL would make `varchar` hold one character. */
export function parseNewType(text: string): SqlType | undefined {
  const type = parseSqlType(text);
  const lacksLength = type && /char|binary/.test(type.name) && type.length === undefined;
  return lacksLength || type?.name === 'udt' ? undefined : type;
}

export function fillableColumns({ columns, kind }: TableDescription): TableColumn[] {
  return columns.filter(
    ({ generated, isHidden }) => !isHidden && (!generated || (generated === 'identity' && kind === 'table')),
  );
}

/** An identity column is never proposed: only the user can ask for it to be filled. */
export function mapByName(source: SqlColumn[], table: TableDescription): Mapping {
  const free = new Set(fillableColumns(table).filter(({ generated }) => !generated));
  function take(matches: (name: string) => boolean) {
    const column = [...free].find(({ name }) => matches(name));
    if (column) free.delete(column);
    return column;
  }
  const exact = source.map((column) => take((name) => name === column.name));
  return source.map((column, at) => exact[at] ?? take((name) => comparable(name) === comparable(column.name)));
}

/** The columns that are filled, each with its place in a source row. */
export function mappedColumns(mapping: Mapping): { column: TableColumn; at: number }[] {
  return mapping.flatMap((column, at) => (column ? [{ column, at }] : []));
}

/** A source's value, spelled as the column takes it. Throws a `ColumnError` if there is no such spelling. */
export function valueFor(column: TableColumn, given: SqlValue, { notation }: Reading): SqlValue {
  const value = respell(column.type, given, notation);
  if (value === undefined) {
    const reason = explainUnread(column.type, String(given).trim()) ?? '';
    throw new ColumnError(column.name, `The value cannot be read as ${column.declaredType}. ${reason}`.trim());
  }
  if (notation && typeof given === 'string' && SHORTENED.test(given) && isExactNumber(column.type)) {
    throw new ColumnError(column.name, explainShortened(given));
  }
  if (value === null && !column.isNullable) throw new ColumnError(column.name, 'This column cannot be NULL.');
  return value;
}

/** What keeps the plan from being run, as a sentence. */
export function checkPlan({ reading: { doubts }, target, createsTable, mapping }: ImportPlan): string | undefined {
  const doubt = Object.values(doubts).find(Boolean);
  if (doubt) return doubt;
  const names = mappedColumns(mapping).map(({ column }) => column.name);
  if (names.length === 0) return 'Choose at least one column to import.';
  const keys = createsTable ? names.map(comparable) : names;
  const repeated = names.find((_, at) => keys.indexOf(keys[at]) !== at);
  if (repeated) return `Two columns of the file go to ${repeated}.`;
  if (!createsTable) return undefined;
  return checkNewName('table', target.name) ?? names.map((name) => checkNewName('column', name)).find(Boolean);
}
