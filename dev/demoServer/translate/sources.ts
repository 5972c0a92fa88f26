import type { SqlColumn } from '@core/ports/sqlClient';
import { findNamed, findObject, objectName, type Table } from '../catalog';
import { SqlError, unsupported } from '../errors';
import { systemViews } from '../handlers';
import { joined, type Sql, sql } from '../storage/sqlite';
import { quoted, storedName } from '../storage/tables';
import type { Cursor } from '../tsql/cursor';
import { parseColumns } from '../tsql/typeNames';
import { enterFunction } from './calls';
import { evaluate, readArguments, readExpression } from './expression';
import { rowsQuery } from './rowsQuery';
import { emptyScope, invalidObject, type Query, type Scope, type SourceColumn } from './scope';
import { commonTypeOf, converted, NULL, type Typed } from './typed';

const OUTER_JOINS = ['LEFT', 'RIGHT', 'FULL'].flatMap((side) => [`${side} JOIN`, `${side} OUTER JOIN`]);
const SYSTEM_NAME = /^(sys|information_schema|msdb)$/i;

let lastAlias = 0;
export const newAlias = () => `source_${++lastAlias}`;

/** Translates what follows FROM, and adds its columns to the scope. */
export function readSources(scope: Scope): Sql {
  const { cursor } = scope;
  const parts = [readSource(scope)];
  for (;;) {
    const join = cursor.accept('JOIN', 'INNER JOIN', ...OUTER_JOINS);
    if (join) parts.push(join, readSource(scope), cursor.expect('ON'), readExpression(scope).sql);
    else if (cursor.accept(',', 'CROSS JOIN')) parts.push(',', readSource(scope));
    else return joined(parts, ' ');
  }
}

/** A table's columns under a SQLite alias. A computed one is its expression. */
export function tableColumns(scope: Scope, table: Table, alias: string, source = table.name): SourceColumn[] {
  const columns = table.columns.map(({ name, type }) => ({ name, type, source, sql: `${alias}.${quoted(name)}` }));
  return table.columns.map(({ computed }, index) => {
    if (!computed) return columns[index];
    return { ...columns[index], sql: readExpression({ ...emptyScope(scope, computed), columns }).sql };
  });
}

export function queryColumns(columns: SqlColumn[], alias: string, source = ''): SourceColumn[] {
  return columns.map(({ name, type }, index) => ({ name, type, source, sql: `${alias}.c${index}` }));
}

export function renamed(columns: SqlColumn[], names: string[]): SqlColumn[] {
  return columns.map(({ name, type }, index) => ({ name: names[index] ?? name, type }));
}

export function readColumnNames(cursor: Cursor): string[] {
  return cursor.at('(') ? cursor.bracketedList(() => cursor.name()) : [];
}

export function skipTableHints(cursor: Cursor): void {
  if (cursor.accept('WITH')) cursor.skip();
}

function valuesQuery(columns: SqlColumn[], rows: Typed[][]): Query {
  const names = columns.map((_, index) => `column${index + 1} AS c${index}`);
  // SQLite has no empty VALUES, so a row of NULLs always leads and is left out again.
  const tuples = [columns.map(() => NULL), ...rows].map(
    (row) => sql`(${joined(row.map((value, index) => converted(value, columns[index].type).sql))})`,
  );
  return { sql: sql`SELECT ${joined(names)} FROM (VALUES ${joined(tuples)}) LIMIT -1 OFFSET 1`, columns };
}

function readSource(scope: Scope): Sql {
  const { cursor } = scope;
  const parts = cursor.at('(') ? [] : cursor.dottedName();
  const found = parts.length === 0 ? cursor.bracketed(() => readDerivedTable(scope)) : readNamedSource(scope, parts);
  const source = cursor.accept('AS') || cursor.atName || parts.length === 0 ? cursor.name() : objectName(parts).name;
  const names = readColumnNames(cursor);
  skipTableHints(cursor);

  const alias = newAlias();
  if ('kind' in found) {
    scope.columns.push(...tableColumns(scope, found, alias, source));
    return `${storedName(found)} AS ${alias}`;
  }
  scope.columns.push(...queryColumns(renamed(found.columns, names), alias, source));
  return sql`(${found.sql}) AS ${alias}`;
}

function readDerivedTable(scope: Scope): Query {
  if (!scope.cursor.accept('VALUES')) return scope.grammar.readQuery({ ...scope, columns: [] });
  const rows = scope.cursor.list(() => readArguments(scope));
  if (rows.some((row) => row.length !== rows[0].length)) {
    throw new SqlError(10709, 'The number of columns for each row in a table value constructor must be the same.');
  }
  const columns = rows[0].map((_, index) => ({ name: '', type: commonTypeOf(rows.map((row) => row[index])) }));
  return valuesQuery(columns, rows);
}

function readNamedSource(scope: Scope, parts: string[]): Table | Query {
  const { session } = scope.context;
  const commonTable = parts.length === 1 && findNamed(scope.commonTables, parts[0]);
  if (commonTable) return commonTable;

  const object = session.find(parts);
  if (object?.kind === 'table') return object;
  if (object?.kind === 'view') return scope.grammar.readQuery(emptyScope(scope, object.body));
  if (object?.kind === 'tableFunction') return scope.grammar.readQuery(enterFunction(scope, object));

  const systemView = findObject(systemViews, objectName(parts));
  if (systemView) {
    const inputs = scope.cursor.at('(') ? readArguments(scope).map((input) => evaluate(scope, input)) : [];
    return rowsQuery(parseColumns(systemView.columns), systemView.rows(session, inputs));
  }
  const isBuiltIn = parts.length === 1 ? scope.cursor.at('(') : parts.some((part) => SYSTEM_NAME.test(part));
  throw isBuiltIn ? unsupported(parts.join('.')) : invalidObject(parts);
}
