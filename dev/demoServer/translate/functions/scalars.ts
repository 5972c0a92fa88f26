import { randomUUID } from 'node:crypto';
import type { SqlType } from '@core/ports/sqlType';
import type Decimal from 'decimal.js';
import { COLLATION_NAME } from '../../product';
import { joined, sql } from '../../storage/sqlite';
import { type Cell, unwrapVariant } from '../../values/convert';
import { Exact, fitNumber } from '../../values/numbers';
import { decimalType, FLOAT, INT, isText, isUnicode, lengthOf, NVARCHAR } from '../../values/types';
import { choose, compare } from '../operators';
import { computed, converted, NULL, type Typed, unified } from '../typed';

/** Its `length` is the number of arguments that a call must have. */
export type ScalarFunction = (...inputs: Typed[]) => Typed;

const asText = (value: Typed) => (isText(value.type) ? value : converted(value, NVARCHAR));

function textTypeOf(inputs: Typed[]): SqlType {
  const name = inputs.some(({ type }) => isUnicode(type)) ? 'nvarchar' : 'varchar';
  return { name, length: inputs.some(({ type }) => type.length === 'max') ? 'max' : 4000 };
}

function native(name: string, type: SqlType, inputs: Typed[]): Typed {
  return { sql: sql`${name}(${joined(inputs.map((input) => input.sql))})`, type };
}

function onText(inputs: Typed[], work: (...texts: string[]) => string): Typed {
  return computed(textTypeOf(inputs), inputs, work);
}

function onNumber(type: SqlType, inputs: Typed[], work: (...numbers: Decimal[]) => Decimal): Typed {
  return computed(type, inputs, (...texts) => fitNumber(work(...texts.map((text) => new Exact(text))), type));
}

const withoutScale = ({ type }: Typed) => (type.precision ? decimalType(type.precision, 0) : type);

function substring(value: Typed, start: Typed, length: Typed): Typed {
  const name = isText(value.type) ? textTypeOf([value]).name : 'varbinary';
  const part = native('substr', { name, length: value.type.length ?? 'max' }, [value, start, length]);
  // SQLite gives NULL for a part of an empty blob.
  return native('ifnull', part.type, [part, value]);
}

function dataLength(value: Typed): Typed {
  if (isUnicode(value.type)) return computed(INT, [value], (text) => text.length * 2);
  // Other types than text and bytes get the length of their text, not SQL Server's size.
  return native('length', INT, [value]);
}

function variantProperty(variant: Typed, property: Typed): Typed {
  return computed({ name: 'sql_variant' }, [variant, property], (stored, name) => {
    const { type } = unwrapVariant(stored);
    const properties: Record<string, Cell> = {
      BASETYPE: type.name,
      PRECISION: type.precision,
      SCALE: type.scale,
      MAXLENGTH: type.length && lengthOf(type) * (isUnicode(type) ? 2 : 1),
      COLLATION: isText(type) ? COLLATION_NAME : null,
    };
    return properties[name.toUpperCase()];
  });
}

export const SCALAR_FUNCTIONS: Record<string, ScalarFunction> = {
  ISNULL(value, fallback) {
    const { type } = value === NULL ? fallback : value;
    return native('ifnull', type, [value, converted(fallback, type)]);
  },
  COALESCE(first, second, ...rest) {
    const values = unified([first, second, ...rest]);
    return native('coalesce', values[0].type, values);
  },
  NULLIF: (value, other) => choose([{ when: compare(value, '=', other), result: NULL }], value),
  IIF: (when, result, otherwise) => choose([{ when, result }], otherwise),
  SQL_VARIANT_PROPERTY: variantProperty,
  NEWID: () => computed({ name: 'uniqueidentifier' }, [], () => randomUUID()),

  LEN: (value) => computed(INT, [asText(value)], (text) => text.replace(/ +$/, '').length),
  DATALENGTH: dataLength,
  CONCAT: (first, ...rest) => native('concat', textTypeOf([first, ...rest]), [first, ...rest].map(asText)),
  CONCAT_WS: (first, ...rest) => native('concat_ws', textTypeOf([first, ...rest]), [first, ...rest].map(asText)),
  SUBSTRING: substring,
  LEFT: (value, length) => substring(asText(value), { sql: '1', type: INT }, length),
  RIGHT: (value, length) => onText([value, length], (text, count) => text.substring(text.length - Number(count))),
  UPPER: (value) => onText([value], (text) => text.toUpperCase()),
  LOWER: (value) => onText([value], (text) => text.toLowerCase()),
  LTRIM: (value) => native('ltrim', textTypeOf([value]), [value]),
  RTRIM: (value) => native('rtrim', textTypeOf([value]), [value]),
  TRIM: (value) => native('trim', textTypeOf([value]), [value]),
  REPLACE: (value, from, to) => native('replace', textTypeOf([value, to]), [value, from, to]),
  REVERSE: (value) => onText([value], (text) => [...text].reverse().join('')),
  REPLICATE: (value, times) => ({
    sql: sql`replace(hex(zeroblob(${times.sql})), '00', ${value.sql})`,
    type: { ...textTypeOf([value]), length: 'max' },
  }),
  QUOTENAME: (value) => computed(NVARCHAR, [value], (text) => `[${text.replaceAll(']', ']]')}]`),
  CHARINDEX: (sought, value, ...from) =>
    computed(INT, [sought, value, ...from], (part, text, start = '1') => {
      return text.toLowerCase().indexOf(part.toLowerCase(), Number(start) - 1) + 1;
    }),
  CHAR: (code) => computed({ name: 'char', length: 1 }, [code], (number) => String.fromCharCode(Number(number))),
  NCHAR: (code) => native('char', { name: 'nchar', length: 1 }, [code]),

  ABS: (value) => onNumber(value.type, [value], (number) => number.abs()),
  FLOOR: (value) => onNumber(withoutScale(value), [value], (number) => number.floor()),
  CEILING: (value) => onNumber(withoutScale(value), [value], (number) => number.ceil()),
  ROUND: (value, digits) =>
    onNumber(value.type, [value, digits], (number, places) => number.toNearest(Exact.pow(10, places.neg()))),
  POWER: (value, power) => onNumber(value.type, [value, power], (number, exponent) => number.pow(exponent)),
  SQRT: (value) => onNumber(FLOAT, [value], (number) => number.sqrt()),
  RAND: () => computed(FLOAT, [], Math.random),
};
