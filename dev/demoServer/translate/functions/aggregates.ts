import { familyOf, isNumeric, type SqlType } from '@core/ports/sqlType';
import { SqlError } from '../../errors';
import { joined, type Sql, sql } from '../../storage/sqlite';
import { Exact, toUnits } from '../../values/numbers';
import { BIGINT, decimalType, digitsOf, FLOAT, INT, isMoney, MAX_PRECISION, NVARCHAR_MAX } from '../../values/types';
import type { Scope } from '../scope';
import { computed, converted, fromSortKey, NULL, sortKey, type Typed } from '../typed';

/** Writes a call of a SQLite function with the DISTINCT, ORDER BY and OVER that the T-SQL call had. */
type Call = (name: string, ...inputs: Sql[]) => Sql;
type Aggregate = (call: Call, ...inputs: Typed[]) => Typed;

const ONE: Typed = { sql: '1', type: INT };

function native(name: string, type?: SqlType): Aggregate {
  return (call, ...inputs) => ({ sql: call(name, ...inputs.map((input) => input.sql)), type: type ?? inputs[0].type });
}

function neighbour(name: string): Aggregate {
  return (call, { sql: value, type }, distance = ONE, fallback = NULL) => ({
    sql: call(name, value, distance.sql, converted(fallback, type).sql),
    type,
  });
}

function total(name: 'sum' | 'avg'): Aggregate {
  return (call, value) => {
    const { type } = value;
    if (!isNumeric(type)) throw new SqlError(8117, `Operand data type ${type.name} is invalid for ${name} operator.`);
    if (familyOf(type) === 'float') return { sql: call(name, value.sql), type: FLOAT };
    if (familyOf(type) === 'decimal') return exactTotal(name, call('group_concat', value.sql), type);
    const sum = call('sum', value.sql);
    const whole = name === 'sum' ? sum : sql`(${sum} / ${call('count', value.sql)})`;
    return converted({ sql: whole, type: BIGINT }, type.name === 'bigint' ? BIGINT : INT);
  };
}

/** SQLite would add decimals as floats, so it only lists them. */
function exactTotal(name: 'sum' | 'avg', list: Sql, type: SqlType): Typed {
  const { scale } = digitsOf(type);
  const result: SqlType = isMoney(type)
    ? { name: 'money' }
    : decimalType(MAX_PRECISION, name === 'sum' ? scale : Math.max(scale, 6));
  return computed(result, [{ sql: list, type: NVARCHAR_MAX }], (listed) => {
    const values = listed.split(',');
    const sum = new Exact(`${values.reduce((units, text) => units + toUnits(text), 0n)}e-${scale}`);
    return (name === 'sum' ? sum : sum.div(values.length)).toFixed(digitsOf(result).scale, Exact.ROUND_DOWN);
  });
}

export const AGGREGATES: Record<string, Aggregate> = {
  COUNT: native('count', INT),
  COUNT_BIG: native('count', BIGINT),
  SUM: total('sum'),
  AVG: total('avg'),
  MIN: (call, value) => fromSortKey(call('min', sortKey(value)), value.type),
  MAX: (call, value) => fromSortKey(call('max', sortKey(value)), value.type),
  STRING_AGG: native('string_agg', NVARCHAR_MAX),
  ROW_NUMBER: native('row_number', BIGINT),
  RANK: native('rank', BIGINT),
  DENSE_RANK: native('dense_rank', BIGINT),
  NTILE: native('ntile', BIGINT),
  FIRST_VALUE: native('first_value'),
  LAST_VALUE: native('last_value'),
  LAG: neighbour('lag'),
  LEAD: neighbour('lead'),
};

export function readAggregate(scope: Scope, name: string): Typed {
  const { cursor } = scope;
  const usedBefore = scope.ungrouped.length;
  cursor.expect('(');
  const distinct = cursor.accept('DISTINCT') ?? '';
  const takesNothing = /RANK|ROW_NUMBER/.test(name) || (name.startsWith('COUNT') && cursor.accept('*'));
  const inputs = takesNothing ? [] : cursor.list(() => scope.grammar.readExpression(scope));
  cursor.expect(')');
  const order = cursor.accept('WITHIN GROUP') ? cursor.bracketed(() => scope.grammar.readOrderBy(scope)) : '';
  const window = cursor.accept('OVER') ? cursor.bracketed(() => readWindow(scope)) : '';
  if (!window) {
    scope.hasAggregate = true;
    scope.ungrouped.length = usedBefore;
  }
  const call: Call = (sqliteName, ...passed) => sql`${sqliteName}(${distinct} ${joined(passed)} ${order}) ${window}`;
  return AGGREGATES[name](call, ...inputs);
}

function readWindow(scope: Scope): Sql {
  const { cursor } = scope;
  const keys = cursor.accept('PARTITION BY') && cursor.list(() => sortKey(scope.grammar.readExpression(scope)));
  const order = scope.grammar.readOrderBy(scope);
  const frameStart = cursor.position;
  cursor.skipTo(')');
  return sql`OVER (${keys ? sql`PARTITION BY ${joined(keys)}` : ''} ${order} ${cursor.since(frameStart).text})`;
}
