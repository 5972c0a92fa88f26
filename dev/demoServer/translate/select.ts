import { sameName } from '../catalog';
import { SqlError } from '../errors';
import { joined, type Sql, sql } from '../storage/sqlite';
import { readExpression } from './expression';
import { innerScope, type Named, type Scope, type SourceColumn } from './scope';
import { readSources } from './sources';
import { sortKey } from './typed';

interface Item extends Named {
  /** Its name is then the variable's. */
  setsVariable?: boolean;
}

/** One SELECT, without its ORDER BY. */
export interface Select {
  scope: Scope;
  distinct: boolean;
  top?: Sql;
  items: Item[];
  into?: string[];
  /** From FROM to HAVING. */
  clauses: Sql;
}

export function readSelect(outer: Scope): Select {
  const scope = innerScope(outer);
  const { cursor } = scope;
  cursor.expect('SELECT');
  const distinct = cursor.accept('DISTINCT', 'ALL') === 'DISTINCT';
  const top = readTop(scope);

  // The select list can be typed only once the sources are known, so FROM is read first.
  const listStart = cursor.position;
  cursor.skipTo('FROM', ')', 'UNION', 'EXCEPT', 'INTERSECT');
  const from = cursor.accept('FROM') ? sql`FROM ${readSources(scope)}` : '';
  if (cursor.at('CROSS', 'OUTER', 'PIVOT', 'UNPIVOT')) throw cursor.error();
  const fromEnd = cursor.position;

  cursor.position = listStart;
  scope.ungrouped.length = 0;
  const items = cursor.list(() => readItems(scope)).flat();
  const selected = scope.ungrouped.splice(0);
  const into = cursor.accept('INTO') ? cursor.dottedName() : undefined;
  if (from) {
    cursor.expect('FROM');
    cursor.position = fromEnd;
  }
  const clauses = joined([from, readWhere(scope), readGrouping(scope, selected)], ' ');
  return { scope, distinct, top, items, into, clauses };
}

export function readTop(scope: Scope): Sql | undefined {
  const { cursor } = scope;
  if (!cursor.accept('TOP')) return undefined;
  return cursor.at('(') ? cursor.bracketed(() => readExpression(scope)).sql : cursor.take('number');
}

export function readWhere(scope: Scope): Sql {
  return scope.cursor.accept('WHERE') ? sql`WHERE ${readExpression(scope).sql}` : '';
}

function readItems(scope: Scope): Item[] {
  const { cursor } = scope;
  const starred = readStar(scope);
  if (starred) return starred;

  const atAlias = () => cursor.atName || cursor.peek().kind === 'string';
  if (cursor.peek(1).key === '=' && (atAlias() || cursor.peek().kind === 'variable')) {
    const { value: name, kind } = cursor.next();
    cursor.next();
    return [{ ...readExpression(scope), name, setsVariable: kind === 'variable' }];
  }
  const value = readExpression(scope);
  if (cursor.accept('AS') && !atAlias()) throw cursor.error();
  return [atAlias() ? { ...value, name: cursor.next().value } : { name: '', ...value }];
}

function readStar(scope: Scope): SourceColumn[] | undefined {
  const { cursor } = scope;
  const start = cursor.position;
  const source = cursor.atName ? cursor.dottedName().at(-1) : undefined;
  if (!cursor.accept(source ? '. *' : '*')) {
    cursor.position = start;
    return undefined;
  }
  if (cursor.atName) throw cursor.error();
  const columns = scope.columns.filter((column) => !source || sameName(column.source, source));
  if (columns.length === 0) throw new SqlError(263, 'Must specify table to select from.');
  scope.ungrouped.push(...columns);
  return columns;
}

function readGrouping(scope: Scope, selected: SourceColumn[]): Sql {
  const { cursor } = scope;
  scope.ungrouped.length = 0;
  const keys = cursor.accept('GROUP BY') && cursor.list(() => sortKey(readExpression(scope)));
  // SQLite would quietly take such a column from any row of the group.
  const stray = (keys || scope.hasAggregate) && selected.find((column) => !scope.ungrouped.includes(column));
  if (stray) {
    throw new SqlError(
      8120,
      `Column '${stray.source}.${stray.name}' is invalid in the select list because it is not contained in either ` +
        'an aggregate function or the GROUP BY clause.',
    );
  }
  const having = cursor.accept('HAVING') ? sql`HAVING ${readExpression(scope).sql}` : '';
  return keys ? sql`GROUP BY ${joined(keys)} ${having}` : having;
}
