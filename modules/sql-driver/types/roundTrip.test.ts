import { realText } from '@core/ports/values/numbers';
import { parseSqlType } from '@core/ports/values/parseSqlType';
import { bytes } from '@test/support/tds/bytes';
import { LATIN1, returnValue } from '@test/support/tds/tokens';
import fc from 'fast-check';
import { ByteWriter } from '../bytes/byteWriter';
import { TokenParser } from '../tokens/tokenParser';
import { parameterType } from './parameterType';
import { writeValue } from './writeValue';

fc.configureGlobal({ seed: 1433, numRuns: 200 });

/** Writes a parameter, and reads it as the output parameter that has the same layout. */
function roundTrip(declaration: string, value, collation = LATIN1) {
  const out = new ByteWriter();
  writeValue(out, parameterType(parseSqlType(declaration)), value, bytes(collation));
  const [token] = new TokenParser().push([returnValue('@p', Buffer.concat(out.finish()))]);
  return token.value;
}

function withPoint(steps: bigint, scale: number): string {
  const digits = String(steps < 0n ? -steps : steps).padStart(scale + 1, '0');
  return `${steps < 0n ? '-' : ''}${scale === 0 ? digits : `${digits.slice(0, -scale)}.${digits.slice(-scale)}`}`;
}

const signed = (bits: bigint, scale = 0) =>
  fc.bigInt(-(2n ** (bits - 1n)), 2n ** (bits - 1n) - 1n).map((steps) => withPoint(steps, scale));
const decimal = (precision: bigint, scale: number) =>
  fc.bigInt(1n - 10n ** precision, 10n ** precision - 1n).map((steps) => withPoint(steps, scale));
const joined = (...parts) => fc.tuple(...parts).map((texts) => texts.join(''));
const date = (min: string, max: string) =>
  fc.date({ min: new Date(min), max: new Date(max), noInvalidDate: true }).map((day) => day.toISOString().slice(0, 10));
const matching = (pattern: string) => fc.stringMatching(new RegExp(`^${pattern}$`));
const MINUTE = '([01][0-9]|2[0-3]):[0-5][0-9]';
const SECOND = `${MINUTE}:[0-5][0-9]`;
const FINITE = { noNaN: true, noDefaultInfinity: true };
const codeUnits = fc.uint16Array({ maxLength: 40 }).map((units) => String.fromCharCode(...units));

const TYPES = [
  ['bit', fc.constantFrom('0', '1')],
  ['tinyint', fc.nat(255).map(String)],
  ['smallint', signed(16n)],
  ['int', signed(32n)],
  ['bigint', signed(64n)],
  ['smallmoney', signed(32n, 4)],
  ['money', signed(64n, 4)],
  ['decimal(9,0)', decimal(9n, 0)],
  ['numeric(19,4)', decimal(19n, 4)],
  ['decimal(28,8)', decimal(28n, 8)],
  ['decimal(38,38)', decimal(38n, 38)],
  ['real', fc.float(FINITE).map(realText)],
  ['float', fc.double(FINITE).map(String)],
  ['date', date('0001-01-01', '9999-12-31')],
  ['time(0)', matching(SECOND)],
  ...[1, 2, 3, 4, 5, 6, 7].map((scale) => [`time(${scale})`, matching(`${SECOND}\\.[0-9]{${scale}}`)]),
  ['smalldatetime', joined(date('1900-01-01', '2079-06-06'), matching(` ${MINUTE}:00`))],
  ['datetime', joined(date('1753-01-01', '9999-12-31'), matching(` ${SECOND}\\.[0-9]{2}[037]`))],
  ['datetime2(7)', joined(date('0001-01-01', '9999-12-31'), matching(` ${SECOND}\\.[0-9]{7}`))],
  [
    'datetimeoffset(7)',
    joined(date('0001-01-02', '9999-12-30'), matching(` ${SECOND}\\.[0-9]{7} [+-](0[0-9]|13):[0-5]5`)),
  ],
  ['uniqueidentifier', fc.uuid().map((id) => id.toUpperCase())],
  ['varchar(40)', matching('[ -~é€]{0,40}')],
  ['text', matching('[ -~é€]*')],
  ['nvarchar(40)', codeUnits],
  ['nvarchar(max)', codeUnits],
  ['varbinary(40)', fc.uint8Array({ maxLength: 40 })],
  ['varbinary(max)', fc.uint8Array()],
  ['sql_variant', fc.oneof(codeUnits, fc.uint8Array())],
];

it.each(TYPES)('reads any %s, or NULL, as it was written', (declaration, values) => {
  fc.assert(
    fc.property(fc.option(values), (value) => {
      expect(roundTrip(declaration, value)).toEqual(value);
    }),
  );
});

it('gives any real a text that is the same real again', () => {
  fc.assert(fc.property(fc.float(FINITE), (value) => Math.fround(Number(realText(value))) === value));
});

it.each([
  ['decimal(38,19)', '730450', '730450.0000000000000000000'],
  ['money', '2.29', '2.2900'],
  ['decimal(5,2)', '-0', '0.00'],
  ['int', '1e3', '1000'],
  ['bit', 'false', '0'],
  ['datetime', '2026-04-03', '2026-04-03 00:00:00.000'],
  ['datetime2(3)', '2026-04-23T09:15:00.5', '2026-04-23 09:15:00.500'],
  ['datetimeoffset(0)', '2026-06-01 09:15+05:45', '2026-06-01 09:15:00 +05:45'],
])('takes the %s %s for %s', (declaration, text, exact) => {
  expect(roundTrip(declaration, text)).toBe(exact);
});

it.each([
  ['1904d00000', 'Привет'],
  ['1104d00000', '日本語ｶﾅ'],
  ['0904d02400', 'سلام 東京'],
])('writes varchar in the database collation %s', (collation, text) => {
  expect(roundTrip('varchar(20)', text, collation)).toBe(text);
});

it.each([
  ['1104d00000', '😀'],
  ['0904d02400', '\ud83d'],
  ['0804d00000', '\ufffd'],
])('refuses varchar that the collation %s would change', (collation, text) => {
  expect(() => roundTrip('varchar(20)', text, collation)).toThrow('varchar cannot hold');
});

it.each([
  [' <a/>', '\ufeff <a/>'],
  ['\ufeff<a/>', '\ufeff<a/>'],
  ['<a/>', '<a/>'],
  ['', ''],
  [null, null],
])('sends the xml %j so that it is known as UTF-16', (value, sent) => {
  expect(roundTrip('xml', value)).toBe(sent);
});

it('measures varchar in bytes', () => {
  expect(() => roundTrip('varchar(5)', '東京', '0904d02400')).toThrow('it takes 6 bytes');
});
