import type { Table } from '../catalog';
import { type Request, streamRows, variableOf } from '../request';
import { sql } from '../storage/sqlite';
import { createTable, storedName } from '../storage/tables';
import { readQuery } from '../translate/query';
import type { Query, Scope } from '../translate/scope';
import { convertValue } from '../values/convert';
import { sendChange } from './changes';
import { newObject } from './definitions';

export async function select(request: Request, scope: Scope): Promise<void> {
  const query = readQuery(scope);
  scope.cursor.expectEnd();
  if (query.into) selectInto(request, query, query.into);
  else if (query.setsVariables) selectIntoVariables(request, query);
  else await streamRows(request, query.columns, request.session.sqlite.rows(query.sql));
}

function selectInto(request: Request, query: Query, name: string[]): void {
  const columns = query.columns.map((column) => ({ ...column, nullable: true }));
  const table: Table = { ...newObject(request.session, name), kind: 'table', columns, keys: [], foreignKeys: [] };
  createTable(request.session, table);
  sendChange(request, { verb: 'insert', table, sql: sql`INSERT INTO ${storedName(table)} ${query.sql}` });
}

function selectIntoVariables(request: Request, query: Query): void {
  const rows = [...request.session.sqlite.rows(query.sql)];
  rows.at(-1)?.forEach((value, index) => {
    const { name, type } = query.columns[index];
    const variable = variableOf(request, name);
    variable.value = convertValue(value, type, variable.type);
  });
  request.session.rowCount = rows.length;
  request.reply.statementDone();
}
