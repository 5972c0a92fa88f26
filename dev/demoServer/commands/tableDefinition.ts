import { type Column, findNamed, findObject, objectName, type Table } from '../catalog';
import { SqlError } from '../errors';
import { readScalar } from '../translate/expression';
import { invalidColumn, type Scope } from '../translate/scope';
import { readColumnNames, tableColumns } from '../translate/sources';
import type { Cursor } from '../tsql/cursor';
import { ROWVERSION, readType } from '../tsql/typeNames';

export type NewObject = Pick<Table, 'id' | 'schema' | 'name'>;

const KEY_STARTS = ['PRIMARY', 'UNIQUE', 'FOREIGN', 'REFERENCES'];

/** Reads the bracket of a CREATE TABLE into a catalog entry. */
export function readTable(scope: Scope, object: NewObject): Table {
  const { cursor } = scope;
  const table: Table = { ...object, kind: 'table', columns: [], keys: [], foreignKeys: [] };
  cursor.bracketedList(() => {
    if (cursor.atName) readColumn(scope, table);
    else readKey(scope, table, readConstraintName(cursor));
  });
  cursor.expectEnd();
  return table;
}

export function readExpressionText(scope: Scope): string {
  const start = scope.cursor.position;
  readScalar(scope);
  return scope.cursor.since(start).text;
}

const readConstraintName = (cursor: Cursor) => cursor.accept('CONSTRAINT') && cursor.name();

function readColumn(scope: Scope, table: Table): void {
  const { cursor } = scope;
  const column = readNameAndType(scope, table);
  table.columns.push(column);
  while (!cursor.at(',', ')')) {
    const name = readConstraintName(cursor);
    if (cursor.at(...KEY_STARTS)) readKey(scope, table, name, column);
    else if (cursor.accept('COLLATE')) cursor.name();
    else if (cursor.accept('DEFAULT')) {
      column.default = { name: name ?? `DF_${table.name}_${column.name}`, definition: readExpressionText(scope) };
    } else if (cursor.accept('IDENTITY')) {
      const [next, step] = cursor.at('(') ? cursor.bracketedList(() => BigInt(cursor.take('number'))) : [1n, 1n];
      column.identity = { next, step };
      column.nullable = false;
    } else column.nullable = cursor.expect('NULL', 'NOT NULL') === 'NULL';
  }
}

function readNameAndType(scope: Scope, table: Table): Column {
  const { cursor } = scope;
  const name = cursor.name();
  if (cursor.accept('AS')) {
    const start = cursor.position;
    const { type } = readScalar({ ...scope, columns: tableColumns(scope, table, table.name) });
    const computed = cursor.since(start).text;
    cursor.accept('PERSISTED');
    return { name, type, nullable: true, computed };
  }
  const type = readType(cursor);
  return type === ROWVERSION ? { name, type, nullable: false, rowversion: true } : { name, type, nullable: true };
}

/** `owner` is the column whose definition the key is part of, if it is part of one. */
function readKey(scope: Scope, table: Table, name?: string, owner?: Column): void {
  const { cursor } = scope;
  const kind = cursor.at('REFERENCES') ? 'FOREIGN KEY' : cursor.expect('PRIMARY KEY', 'UNIQUE', 'FOREIGN KEY');
  cursor.accept('CLUSTERED', 'NONCLUSTERED');
  const members = owner ? [owner] : cursor.bracketedList(() => readKeyColumn(cursor, table));
  const columns = members.map((column) => column.name);
  if (kind === 'FOREIGN KEY') {
    readReference(scope, table, columns, name);
  } else if (kind === 'UNIQUE') {
    table.keys.push({ name: name ?? `UQ_${table.name}_${columns.join('_')}`, primary: false, columns });
  } else {
    table.keys.unshift({ name: name ?? `PK_${table.name}`, primary: true, columns });
    for (const column of members) column.nullable = false;
  }
}

function readKeyColumn(cursor: Cursor, table: Table): Column {
  const name = cursor.name();
  cursor.accept('ASC', 'DESC');
  const column = findNamed(table.columns, name);
  if (!column) throw invalidColumn(name);
  return column;
}

function readReference({ cursor, context }: Scope, table: Table, columns: string[], givenName?: string): void {
  cursor.expect('REFERENCES');
  const parts = cursor.dottedName();
  const name = givenName ?? `FK_${table.name}_${objectName(parts).name}`;
  const referencedTable = findObject([table], objectName(parts)) ?? context.session.find(parts);
  if (referencedTable?.kind !== 'table') {
    throw new SqlError(1767, `Foreign key '${name}' references invalid table '${parts.join('.')}'.`);
  }
  const referencedColumns = cursor.at('(') ? readColumnNames(cursor) : [...referencedTable.keys[0].columns];
  const cascadesDelete = Boolean(cursor.accept('ON DELETE CASCADE'));
  table.foreignKeys.push({ name, columns, referencedTable, referencedColumns, cascadesDelete });
}
