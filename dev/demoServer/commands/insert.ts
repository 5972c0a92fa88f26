import type { Column, Table } from '../catalog';
import { SqlError, unsupported } from '../errors';
import type { Request } from '../request';
import { joined, type Sql, sql } from '../storage/sqlite';
import { quoted, reseedIdentity, storedColumns, storedName } from '../storage/tables';
import { readExpression } from '../translate/expression';
import { readCommonTables, readQuery } from '../translate/query';
import type { Scope } from '../translate/scope';
import { newAlias, queryColumns, readColumnNames } from '../translate/sources';
import { defaultValue, readTarget, sendChange, storedValue, writableColumn } from './changes';

export function insert(request: Request, scope: Scope): void {
  const { cursor } = scope;
  const commonTables = readCommonTables(scope);
  cursor.expect('INSERT INTO', 'INSERT');
  const table = readTarget(scope);
  const given = readGivenColumns(scope, table);
  const omitted = storedColumns(table).filter((column) => !given.includes(column));
  const defaults = omitted.map((column) => defaultValue(request, column));
  const rows = readRows(scope, table, given, defaults);
  cursor.expectEnd();

  const names = joined([...given, ...omitted].map(({ name }) => quoted(name)));
  const statement = sql`${commonTables} INSERT INTO ${storedName(table)} (${names}) ${rows}`;
  sendChange(request, { verb: 'insert', table, sql: statement });
  if (request.session.identityInsert === table) reseedIdentity(request.session, table);
}

function readGivenColumns({ cursor, context }: Scope, table: Table): Column[] {
  if (cursor.at('DEFAULT')) return [];
  const named = readColumnNames(cursor).map((name) => writableColumn(table, name));
  if (named.some((column) => column.identity) && context.session.identityInsert !== table) {
    throw new SqlError(
      544,
      `Cannot insert explicit value for identity column in table '${table.name}' when IDENTITY_INSERT is set to OFF.`,
    );
  }
  return named.length > 0 ? named : storedColumns(table).filter((column) => !column.identity && !column.rowversion);
}

/** Each row holds the values of the given columns, then the defaults of the others. */
function readRows(scope: Scope, table: Table, given: Column[], defaults: Sql[]): Sql {
  const { cursor, context } = scope;
  if (cursor.at('EXEC', 'EXECUTE')) throw unsupported('INSERT with EXEC');
  if (cursor.accept('DEFAULT VALUES')) return sql`VALUES (${joined(defaults)})`;
  if (cursor.accept('VALUES')) {
    const rows = cursor.list(() => {
      const values = cursor.bracketedList(() => (cursor.accept('DEFAULT') ? undefined : readExpression(scope)));
      checkCount(given, values);
      const stored = values.map((value, index) =>
        value ? storedValue(table, given[index], value) : defaultValue(context, given[index]),
      );
      return sql`(${joined([...stored, ...defaults])})`;
    });
    return sql`VALUES ${joined(rows)}`;
  }
  const query = readQuery(scope);
  checkCount(given, query.columns);
  const alias = newAlias();
  const stored = queryColumns(query.columns, alias).map((value, index) => storedValue(table, given[index], value));
  return sql`SELECT ${joined([...stored, ...defaults])} FROM (${query.sql}) AS ${alias}`;
}

function checkCount(columns: Column[], values: unknown[]): void {
  if (values.length === columns.length) return;
  throw new SqlError(213, 'Column name or number of supplied values does not match table definition.');
}
