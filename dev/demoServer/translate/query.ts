import type { SqlColumn } from '@core/ports/sqlClient';
import { findNamed } from '../catalog';
import { SqlError } from '../errors';
import { joined, type Sql, sql } from '../storage/sqlite';
import { readExpression } from './expression';
import { innerScope, type Named, type Query, type Scope } from './scope';
import { readSelect, type Select } from './select';
import { newAlias, queryColumns, readColumnNames, renamed } from './sources';
import { commonTypeOf, converted, sortKey, type Typed } from './typed';

interface WholeQuery extends Query {
  into?: string[];
  setsVariables: boolean;
}

/**
 * Translates a whole query: its common tables, its SELECTs, its order and its paging.
 * `onAnchor` hears the first SELECT's columns, which the rest of a recursive common table needs.
 */
export function readQuery(outer: Scope, onAnchor?: (columns: SqlColumn[]) => void): WholeQuery {
  const scope = innerScope(outer);
  const { cursor } = scope;
  if (cursor.at('(')) return cursor.bracketed(() => readQuery(outer, onAnchor));
  const commonTables = readCommonTables(scope);
  const first = readSelect(scope);
  onAnchor?.(first.items);
  const query = cursor.at('UNION', 'EXCEPT', 'INTERSECT') ? readCompound(scope, first) : readOrdered(first);
  if (cursor.accept('OPTION')) cursor.skip();
  const setsVariables = first.items.some((item) => item.setsVariable);
  return { sql: [commonTables, query.sql], columns: query.columns, into: first.into, setsVariables };
}

/** Translates a WITH clause, if there is one, and adds its tables to the scope. */
export function readCommonTables(scope: Scope): Sql {
  const { cursor } = scope;
  if (!cursor.accept('WITH')) return '';
  const definitions = cursor.list(() => {
    const name = cursor.name();
    const names = readColumnNames(cursor);
    const alias = newAlias();
    const declare = (columns: SqlColumn[]) => {
      scope.commonTables.unshift({ name, sql: alias, columns: renamed(columns, names) });
    };
    cursor.expect('AS');
    const query = cursor.bracketed(() => readQuery(scope, declare));
    declare(query.columns);
    return sql`${alias} AS (${query.sql})`;
  });
  return sql`WITH RECURSIVE ${joined(definitions)} `;
}

/** Translates an ORDER BY, if there is one. It may name `items` by alias or by position. */
export function readOrderBy(scope: Scope, items: Named[] = []): Sql {
  const { cursor } = scope;
  if (!cursor.accept('ORDER BY')) return '';
  const keys = cursor.list(() => {
    const key = sortKey(readOrderedItem(scope, items) ?? readExpression(scope));
    // SQLite would take a bare number for a position.
    const term = typeof key === 'string' && /^\d+$/.test(key) ? 'NULL' : key;
    return sql`${term} ${cursor.accept('ASC', 'DESC') ?? ''}`;
  });
  return sql`ORDER BY ${joined(keys)}`;
}

function readOrderedItem({ cursor }: Scope, items: Named[]): Typed | undefined {
  const { kind, value } = cursor.peek();
  const after = cursor.peek(1);
  if (after.kind === 'symbol' && !',);'.includes(after.key)) return undefined;
  const item = kind === 'number' ? items[Number(value) - 1] : findNamed(items, value);
  if (item) cursor.next();
  return item;
}

function render({ distinct, clauses }: Select, values: Typed[]): Sql {
  const list = joined(values.map((value, index) => sql`${value.sql} AS ${`c${index}`}`));
  return sql`SELECT ${distinct ? 'DISTINCT' : ''} ${list} ${clauses}`;
}

function readOrdered(select: Select): Query {
  const { scope, items, top } = select;
  const order = readOrderBy(scope, items);
  const limit = top ? sql`LIMIT ${top}` : order && readPaging(scope);
  return { sql: sql`${render(select, items)} ${order} ${limit}`, columns: renamed(items, []) };
}

function readPaging(scope: Scope): Sql {
  const { cursor } = scope;
  if (!cursor.accept('OFFSET')) return '';
  const offset = readExpression(scope).sql;
  cursor.expect('ROWS', 'ROW');
  if (!cursor.accept('FETCH NEXT', 'FETCH FIRST')) return sql`LIMIT -1 OFFSET ${offset}`;
  const count = readExpression(scope).sql;
  cursor.expect('ROWS ONLY', 'ROW ONLY');
  return sql`LIMIT ${count} OFFSET ${offset}`;
}

function readCompound(scope: Scope, first: Select): Query {
  const { cursor } = scope;
  const parts = [{ operator: '', select: first }];
  while (cursor.at('UNION', 'EXCEPT', 'INTERSECT')) {
    parts.push({ operator: cursor.expect('UNION ALL', 'UNION', 'EXCEPT', 'INTERSECT'), select: readSelect(scope) });
  }
  if (parts.some(({ select }) => select.items.length !== first.items.length)) {
    throw new SqlError(
      205,
      'All queries combined using a UNION, INTERSECT or EXCEPT operator must have an equal number of expressions ' +
        'in their target lists.',
    );
  }
  const columns = first.items.map(({ name }, index) => ({
    name,
    type: commonTypeOf(parts.map(({ select }) => select.items[index])),
  }));
  const compound = parts.map(({ operator, select }) => {
    const values = select.items.map((item, index) => converted(item, columns[index].type));
    const rendered = render(select, values);
    return sql` ${operator} ${select.top ? sql`SELECT * FROM (${rendered} LIMIT ${select.top})` : rendered}`;
  });
  if (!cursor.at('ORDER')) return { sql: compound, columns };

  const alias = newAlias();
  const items = queryColumns(columns, alias);
  const clauses = sql`FROM (${compound}) AS ${alias}`;
  return readOrdered({ scope: { ...scope, columns: items }, distinct: false, items, clauses });
}
