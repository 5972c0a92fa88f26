import { isNumeric, type SqlType } from '@core/ports/sqlType';
import { SqlError } from '../errors';
import { joined, type Sql, sql } from '../storage/sqlite';
import { typeClash } from '../values/convert';
import { addTicks, formatMoment, parseMoment, TICKS_PER_DAY } from '../values/moment';
import { Exact, fitNumber } from '../values/numbers';
import { BIT, decimalType, digitsOf, isText, isUnicode, lengthOf, varyingType } from '../values/types';
import { calledBack, commonTypeOf, comparable, computed, converted, type Typed, unified } from './typed';

const METHODS: Record<string, 'plus' | 'minus' | 'times' | 'div' | 'mod'> = {
  '+': 'plus',
  '-': 'minus',
  '*': 'times',
  '/': 'div',
  '%': 'mod',
};

export const condition = (source: Sql): Typed => ({ sql: sql`(${source})`, type: BIT });

export function compare(left: Typed, operator: string, right: Typed): Typed {
  return condition(joined(comparable([left, right]), ` ${operator} `));
}

export function choose(branches: { when: Typed; result: Typed }[], otherwise: Typed): Typed {
  const [fallback, ...results] = unified([otherwise, ...branches.map(({ result }) => result)]);
  const whens = branches.map(({ when }, index) => sql`WHEN ${when.sql} THEN ${results[index].sql} `);
  return { sql: sql`CASE ${whens} ELSE ${fallback.sql} END`, type: fallback.type };
}

/** `operands` are the text, the pattern and, if there is one, the ESCAPE character. */
export function like(operands: Typed[]): Typed {
  return computed(BIT, operands, (text, pattern, escaper) => likePattern(pattern, escaper).test(text));
}

function likePattern(pattern: string, escaper?: string): RegExp {
  const literal = (character = '') => character.replace(/[^\w\s]/, '\\$&');
  let source = '';
  for (let at = 0; at < pattern.length; at++) {
    const character = pattern[at];
    const setEnd = character === '[' ? pattern.indexOf(']', at) : -1;
    if (character === escaper) source += literal(pattern[++at]);
    else if (character === '%') source += '.*';
    else if (character === '_') source += '.';
    else if (setEnd < 0) source += literal(character);
    else {
      source += pattern.slice(at, setEnd + 1).replaceAll('\\', '\\\\');
      at = setEnd;
    }
  }
  return new RegExp(`^${source} *$`, 'is');
}

export function arithmetic(left: Typed, operator: string, right: Typed): Typed {
  const common = commonTypeOf([left, right]);
  if (operator === '&' || operator === '|') return { sql: sql`(${left.sql} ${operator} ${right.sql})`, type: common };
  if (isText(common) && operator === '+') {
    const type = varyingType(isUnicode(common) ? 'nvarchar' : 'varchar', lengthOf(left.type) + lengthOf(right.type));
    return { sql: sql`(${left.sql} || ${right.sql})`, type };
  }
  if (left.type.name.endsWith('datetime') && isNumeric(right.type) && '+-'.includes(operator)) {
    const ticksPerDay = operator === '+' ? TICKS_PER_DAY : -TICKS_PER_DAY;
    return computed(left.type, [left, right], (text, days) =>
      formatMoment(addTicks(parseMoment(text), Number(days) * ticksPerDay), left.type),
    );
  }
  if (!isNumeric(common)) throw typeClash(left.type, right.type);

  const operands = [left, right].map((operand) => (isText(operand.type) ? converted(operand, common) : operand));
  const type = common.precision ? decimalResult(operator, operands) : common;
  return calledBack(type, operands, ([a, b]) => {
    if (a === null || b === null) return null;
    if ('/%'.includes(operator) && Number(b) === 0) throw new SqlError(8134, 'Divide by zero error encountered.');
    return fitNumber(new Exact(String(a))[METHODS[operator]](String(b)), type);
  });
}

/** See "Precision, scale, and length (Transact-SQL)". An integer literal counts only the digits that it has. */
function decimalResult(operator: string, operands: Typed[]): SqlType {
  const [a, b] = operands.map(({ sql: text, type }) =>
    typeof text === 'string' && /^\d+$/.test(text) ? { precision: text.length, scale: 0 } : digitsOf(type),
  );
  if (operator === '*') return decimalType(a.precision + b.precision + 1, a.scale + b.scale);
  if (operator === '/') {
    const scale = Math.max(6, a.scale + b.precision + 1);
    return decimalType(a.precision - a.scale + b.scale + scale, scale);
  }
  const scale = Math.max(a.scale, b.scale);
  return decimalType(Math.max(a.precision - a.scale, b.precision - b.scale) + scale + 1, scale);
}
