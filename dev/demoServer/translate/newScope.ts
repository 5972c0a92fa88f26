import type { Cursor } from '../tsql/cursor';
import { readArguments, readExpression } from './expression';
import { readOrderBy, readQuery } from './query';
import { type Context, emptyScope, type Scope } from './scope';

/** Starts a translation. */
export function newScope(context: Context, source: Cursor | string): Scope {
  return emptyScope({ context, grammar: { readQuery, readOrderBy, readExpression, readArguments } }, source);
}
