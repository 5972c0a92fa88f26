import type { SqlColumn } from '@core/ports/sqlClient';
import { sameName } from '../catalog';
import { SqlError } from '../errors';
import type { Request } from '../request';
import type { Sql } from '../storage/sqlite';
import { Cursor } from '../tsql/cursor';
import type { Typed } from './typed';

export type Context = Pick<Request, 'session' | 'variables' | 'caught'>;

export interface Named extends Typed {
  name: string;
}

export interface SourceColumn extends Named {
  /** The alias or table name that may qualify it. */
  source: string;
}

/** A SQLite SELECT. It calls its columns c0, c1 and so on, since T-SQL's names may repeat or be empty. */
export interface Query {
  sql: Sql;
  columns: SqlColumn[];
}

/** T-SQL's rules nest in one another. An inner rule reaches an outer one here, so that imports run one way. */
interface Grammar {
  readQuery(scope: Scope): Query;
  readOrderBy(scope: Scope): Sql;
  readExpression(scope: Scope): Typed;
  readArguments(scope: Scope): Typed[];
}

/** The text being translated, and what its names can mean. */
export interface Scope {
  context: Context;
  grammar: Grammar;
  cursor: Cursor;
  outer?: Scope;
  columns: SourceColumn[];
  /** Common table expressions, each with the name that SQLite knows it by. */
  commonTables: (Query & { name: string })[];
  /** The arguments of the function whose body this is. */
  arguments: Named[];
  /** The columns used outside any aggregate, which a GROUP BY must cover. */
  ungrouped: SourceColumn[];
  hasAggregate: boolean;
}

/** A scope that knows no names yet, as a view's or a function's body needs. */
export function emptyScope({ context, grammar }: Pick<Scope, 'context' | 'grammar'>, source: Cursor | string): Scope {
  const cursor = typeof source === 'string' ? new Cursor(source) : source;
  return { context, grammar, cursor, columns: [], commonTables: [], arguments: [], ungrouped: [], hasAggregate: false };
}

export function innerScope(outer: Scope): Scope {
  return { ...outer, outer, columns: [], ungrouped: [], hasAggregate: false };
}

export function resolveColumn(scope: Scope, parts: string[]): Named {
  const [name, source] = [...parts].reverse();
  const token = scope.cursor.peek(-1);
  const matches = scope.columns.filter(
    (column) => sameName(column.name, name) && (!source || sameName(column.source, source)),
  );
  if (matches.length > 1) throw new SqlError(209, `Ambiguous column name '${name}'.`).at(token);
  if (matches.length === 1) {
    scope.ungrouped.push(matches[0]);
    return { ...matches[0], name };
  }
  const isOwnSource = source && scope.columns.some((column) => sameName(column.source, source));
  if (scope.outer && !isOwnSource) return resolveColumn(scope.outer, parts);
  if (!source || isOwnSource) throw invalidColumn(name).at(token);
  throw new SqlError(4104, `The multi-part identifier "${parts.join('.')}" could not be bound.`).at(token);
}

export const invalidColumn = (name: string) => new SqlError(207, `Invalid column name '${name}'.`);
export const invalidObject = (parts: string[]) => new SqlError(208, `Invalid object name '${parts.join('.')}'.`);
