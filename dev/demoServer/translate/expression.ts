import type { SqlValue } from '@core/ports/sqlClient';
import { findNamed } from '../catalog';
import { SqlError } from '../errors';
import { variableOf } from '../request';
import { joined, sql } from '../storage/sqlite';
import { Exact } from '../values/numbers';
import { INT } from '../values/types';
import { readCall } from './calls';
import { systemValue } from './functions/system';
import { literalOf } from './literals';
import { arithmetic, choose, compare, condition, like } from './operators';
import { resolveColumn, type Scope } from './scope';
import { bound, calledBack, comparable, computed, NULL, type Typed } from './typed';

/** Translates the T-SQL expression or condition at the cursor. */
export function readExpression(scope: Scope): Typed {
  const logical = (left: Typed, operator: string, right: Typed) => condition(sql`${left.sql} ${operator} ${right.sql}`);
  const readAnd = () => readChain(scope, ['AND'], () => readPredicate(scope), logical);
  return readChain(scope, ['OR'], readAnd, logical);
}

export function readArguments(scope: Scope): Typed[] {
  return scope.cursor.bracketedList(() => readExpression(scope));
}

/** Reads `= value`, or a form such as `+= value`, which builds on `current`. */
export function readAssignment(scope: Scope, current: Typed): Typed {
  const [operator] = scope.cursor.expect('=', '+=', '-=', '*=', '/=');
  const value = readExpression(scope);
  return operator === '=' ? value : arithmetic(current, operator, value);
}

/** The value of an expression that uses no columns. */
export function evaluate({ context }: Scope, value: Typed): SqlValue {
  const [[result]] = [...context.session.sqlite.rows(sql`SELECT ${value.sql}`)];
  return result;
}

function readChain(scope: Scope, operators: string[], readOperand: () => Typed, combine = arithmetic): Typed {
  let value = readOperand();
  while (scope.cursor.at(...operators)) value = combine(value, scope.cursor.next().key, readOperand());
  return value;
}

function readPredicate(scope: Scope): Typed {
  const { cursor } = scope;
  if (cursor.accept('NOT')) return condition(sql`NOT ${readPredicate(scope).sql}`);
  if (cursor.accept('EXISTS'))
    return condition(sql`EXISTS (${cursor.bracketed(() => scope.grammar.readQuery(scope)).sql})`);

  const left = readScalar(scope);
  if (cursor.at('=', '<>', '!=', '<', '<=', '>', '>=')) return compare(left, cursor.next().key, readScalar(scope));
  const nullTest = cursor.accept('IS NULL', 'IS NOT NULL');
  if (nullTest) return condition(sql`${left.sql} ${nullTest}`);
  if (cursor.accept('NOT')) return condition(sql`NOT ${readMatch(scope, left).sql}`);
  return cursor.at('LIKE', 'BETWEEN', 'IN') ? readMatch(scope, left) : left;
}

function readMatch(scope: Scope, left: Typed): Typed {
  const { cursor } = scope;
  const keyword = cursor.expect('LIKE', 'BETWEEN', 'IN');
  if (keyword === 'LIKE')
    return like([left, readScalar(scope), ...(cursor.accept('ESCAPE') ? [readScalar(scope)] : [])]);
  if (keyword === 'BETWEEN') {
    const notBelow = compare(left, '>=', readScalar(scope));
    cursor.expect('AND');
    return condition(sql`${notBelow.sql} AND ${compare(left, '<=', readScalar(scope)).sql}`);
  }
  if (cursor.peek(1).key !== 'SELECT') {
    const [value, ...choices] = comparable([left, ...readArguments(scope)]);
    return condition(sql`${value} IN (${joined(choices)})`);
  }
  const query = cursor.bracketed(() => scope.grammar.readQuery(scope));
  const [value, choice] = comparable([left, { sql: 'c0', type: query.columns[0].type }]);
  return condition(sql`${value} IN (SELECT ${choice} FROM (${query.sql}))`);
}

/** An expression without comparisons or logic. */
export function readScalar(scope: Scope): Typed {
  return readChain(scope, ['+', '-', '&', '|'], () => readChain(scope, ['*', '/', '%'], () => readSigned(scope)));
}

function readSigned(scope: Scope): Typed {
  const sign = scope.cursor.accept('-', '+');
  const value = sign ? readSigned(scope) : readOperand(scope);
  if (scope.cursor.accept('COLLATE')) scope.cursor.name();
  return sign === '-' ? computed(value.type, [value], (text) => new Exact(text).neg().toFixed()) : value;
}

function readOperand(scope: Scope): Typed {
  const { cursor } = scope;
  const token = cursor.peek();
  const simple = literalOf(token) ?? systemValue(scope.context, token);
  if (simple) {
    cursor.next();
    return simple;
  }
  if (token.kind === 'variable') return readVariable(scope);
  if (cursor.accept('NULL')) return NULL;
  if (cursor.accept('CASE')) return readCase(scope);
  if (cursor.at('('))
    return cursor.bracketed(() => (cursor.at('SELECT') ? readSubquery(scope) : readExpression(scope)));

  const parts = cursor.at('LEFT', 'RIGHT') ? [cursor.next().value] : cursor.dottedName();
  if (cursor.at('::')) throw cursor.error();
  return cursor.at('(') ? readCall(scope, parts) : resolveColumn(scope, parts);
}

function readVariable(scope: Scope): Typed {
  const name = scope.cursor.next().value;
  const argument = findNamed(scope.arguments, name);
  if (argument) return { sql: argument.sql, type: argument.type };
  const { value, type } = variableOf(scope.context, name);
  return bound(value, type);
}

function readSubquery(scope: Scope): Typed {
  const query = scope.grammar.readQuery(scope);
  const [{ type }] = query.columns;
  const only = calledBack(
    type,
    [
      { sql: 'c0', type },
      { sql: 'count(*)', type: INT },
    ],
    ([value, count]) => {
      if (Number(count) > 1) throw new SqlError(512, 'Subquery returned more than 1 value.');
      return value;
    },
  );
  return { sql: sql`(SELECT ${only.sql} FROM (${query.sql}))`, type };
}

function readCase(scope: Scope): Typed {
  const { cursor } = scope;
  const subject = cursor.at('WHEN') ? undefined : readExpression(scope);
  const branches = [];
  while (cursor.accept('WHEN')) {
    const test = readExpression(scope);
    cursor.expect('THEN');
    branches.push({ when: subject ? compare(subject, '=', test) : test, result: readExpression(scope) });
  }
  const otherwise = cursor.accept('ELSE') ? readExpression(scope) : NULL;
  cursor.expect('END');
  return choose(branches, otherwise);
}
