import { formatSqlType } from '@core/ports/sqlType';
import { checkValue } from '@core/ports/values/checkValue';
import { toSqlParameter } from './toSqlParameter';

it.each([
  ['string', '東京', 'nvarchar(4000)'],
  ['number', '2147483647', 'int'],
  ['number', '2147483648', 'bigint'],
  ['number', '-19.95', 'decimal(4,2)'],
  ['number', '1e-7', 'float'],
  ['bigint', '9007199254740993', 'bigint'],
  ['boolean', 'true', 'bit'],
  ['date', '2026-04-03T10:00:00.123Z', 'datetimeoffset(3)'],
  ['bytes', '00ff', 'varbinary(max)'],
])('sends the %s %s as %s, which holds it', (kind, text, expected) => {
  const { type, value } = toSqlParameter({ name: 'a', kind, text });
  expect([formatSqlType(type), checkValue(type, value)]).toEqual([expected, undefined]);
});

it('takes the type that the script names', () => {
  const parameter = toSqlParameter({ name: '@a', kind: 'null', text: 'null', declaredType: 'varbinary(8)' });
  expect(parameter).toEqual({ name: '@a', type: { name: 'varbinary', length: 8 }, value: null });
});

it.each([
  [{ kind: 'number', text: '9007199254740992' }, /may have lost digits/],
  [{ kind: 'string', text: '1', declaredType: 'number' }, /no type number/],
])('refuses %j', (parameter, message) => {
  expect(() => toSqlParameter({ name: 'a', ...parameter })).toThrow(message);
});
