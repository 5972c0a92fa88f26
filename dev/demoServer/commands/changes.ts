import { type Column, findNamed, fullName, isTemporary, type Table } from '../catalog';
import { SqlError, unsupported } from '../errors';
import { SHOP } from '../product';
import { type Request, sendRowCount } from '../request';
import { applyChange, type Change } from '../storage/constraints';
import { joined, type Sql, sql } from '../storage/sqlite';
import { quoted, storedName } from '../storage/tables';
import { readAssignment, readExpression } from '../translate/expression';
import { newScope } from '../translate/newScope';
import { readCommonTables } from '../translate/query';
import { type Context, invalidColumn, invalidObject, resolveColumn, type Scope } from '../translate/scope';
import { readTop, readWhere } from '../translate/select';
import { skipTableHints, tableColumns } from '../translate/sources';
import { calledBack, converted, NULL, type Typed } from '../translate/typed';
import { convertValue } from '../values/convert';
import { lengthOf } from '../values/types';

export function sendChange(request: Request, change: Change): void {
  const { session } = request;
  const count = applyChange(session, change);
  if (session.transaction && !isTemporary(change.table)) session.transaction.hasWritten = true;
  sendRowCount(request, count, change.verb);
}

export function update(request: Request, scope: Scope): void {
  const { cursor } = scope;
  const commonTables = readCommonTables(scope);
  cursor.expect('UPDATE');
  const top = readTop(scope);
  const table = readSoleTarget(scope);
  cursor.expect('SET');
  const assign = (column: Column, value: Sql) => sql`${quoted(column.name)} = ${value}`;
  const assignments = cursor.list(() => {
    const current = resolveColumn(scope, cursor.dottedName());
    const column = writableColumn(table, current.name);
    if (column.identity) throw new SqlError(8102, `Cannot update identity column '${column.name}'.`);
    if (cursor.accept('= DEFAULT')) return assign(column, defaultValue(request, column));
    return assign(column, storedValue(table, column, readAssignment(scope, current)));
  });
  const version = table.columns.find((column) => column.rowversion);
  if (version) assignments.push(assign(version, defaultValue(request, version)));
  const filter = readFilter(scope, table, top);
  const statement = sql`${commonTables} UPDATE ${storedName(table)} SET ${joined(assignments)} ${filter}`;
  sendChange(request, { verb: 'update', table, sql: statement });
}

export function remove(request: Request, scope: Scope): void {
  const commonTables = readCommonTables(scope);
  scope.cursor.expect('DELETE');
  const top = readTop(scope);
  scope.cursor.accept('FROM');
  const table = readSoleTarget(scope);
  const statement = sql`${commonTables} DELETE FROM ${storedName(table)} ${readFilter(scope, table, top)}`;
  sendChange(request, { verb: 'delete', table, sql: statement });
}

export function truncate({ session }: Request, scope: Scope): void {
  scope.cursor.expect('TABLE');
  const table = readTarget(scope);
  scope.cursor.expectEnd();
  applyChange(session, { verb: 'delete', table, sql: `DELETE FROM ${storedName(table)}` });
}

/** The table that a statement changes, which for a view is the one beneath it. */
export function readTarget({ cursor, context }: Scope): Table {
  const parts = cursor.dottedName();
  skipTableHints(cursor);
  const object = context.session.find(parts);
  if (object?.kind === 'table') return object;
  if (object?.kind !== 'view') throw invalidObject(parts);
  if (object.baseTable) return object.baseTable;
  const reason = 'because it contains a derived or constant field';
  throw new SqlError(4406, `Update or insert of view or function '${fullName(object)}' failed ${reason}.`);
}

/** The target of an UPDATE or DELETE, whose columns the rest of the statement can use. */
function readSoleTarget(scope: Scope): Table {
  const { cursor } = scope;
  const start = cursor.position;
  cursor.skipTo('FROM');
  if (!cursor.atEnd) throw unsupported('UPDATE or DELETE with a FROM clause of its own');
  cursor.position = start;
  const table = readTarget(scope);
  scope.columns = tableColumns(scope, table, storedName(table), cursor.peek(-1).value);
  return table;
}

function readFilter(scope: Scope, table: Table, top?: Sql): Sql {
  const where = readWhere(scope);
  scope.cursor.expectEnd();
  return top ? sql`WHERE _rowid_ IN (SELECT _rowid_ FROM ${storedName(table)} ${where} LIMIT ${top})` : where;
}

export function writableColumn(table: Table, name: string): Column {
  const column = findNamed(table.columns, name);
  if (!column) throw invalidColumn(name);
  if (column.rowversion) throw new SqlError(272, 'Cannot update a timestamp column.');
  if (!column.computed) return column;
  const reason = 'because it is either a computed column or is the result of a UNION operator';
  throw new SqlError(271, `The column "${column.name}" cannot be modified ${reason}.`);
}

/** Unlike CAST, a column refuses a value that is too long for it. */
export function storedValue(table: Table, { name, type }: Column, value: Typed): Sql {
  const length = lengthOf(type);
  if (lengthOf(value.type) <= length) return converted(value, type).sql;
  return calledBack(type, [value], ([input]) => {
    const fitted = convertValue(input, value.type, type);
    const needed = typeof input === 'string' ? input.replace(/ +$/, '') : input;
    if (needed === null || needed.length <= length) return fitted;
    throw new SqlError(
      2628,
      `String or binary data would be truncated in table '${SHOP}.${fullName(table)}', column '${name}'. ` +
        `Truncated value: '${typeof fitted === 'string' ? fitted : ''}'.`,
    );
  }).sql;
}

/** What a column gets when the statement gives it nothing. */
export function defaultValue(context: Context, column: Column): Sql {
  const { session } = context;
  const { type, identity } = column;
  if (column.rowversion) return calledBack(type, [], () => session.server.catalog.nextRowVersion()).sql;
  if (column.default) return converted(readExpression(newScope(context, column.default.definition)), type).sql;
  if (!identity) return NULL.sql;
  return calledBack(type, [], () => {
    session.lastIdentity = `${identity.next}`;
    identity.next += identity.step;
    return session.lastIdentity;
  }).sql;
}
