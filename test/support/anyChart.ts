import { CHART_SORTS, CHART_TYPES, NUMBER_STYLES } from '@core/chart/design';
import fc from 'fast-check';
import { columnRef, dayAt, modelOf } from './charts';

const moments = fc
  .oneof(
    fc.date({ min: new Date('0001-01-01'), max: new Date('9999-12-31'), noInvalidDate: true }),
    fc.date({ min: new Date('2026-01-01'), max: new Date('2026-01-03'), noInvalidDate: true }),
  )
  .map((date) => date.toISOString().replace('T', ' ').slice(0, -1));
const names = fc.oneof(
  fc.string({ unit: 'binary', maxLength: 80 }),
  fc.constantFrom('Other', 'NULL', '', 'W'.repeat(300), '</text><script>', ']]>&amp;', '\ud800', '\u0000\u0007'),
);
const small = fc.integer({ min: -3, max: 9 });

const NUMBERS: [string, fc.Arbitrary<string>][] = [
  ['int', small.map(String)],
  ['int', fc.nat().map(String)],
  ['int', fc.constant('0')],
  ['bigint', small.map((step) => String(9007199254740992n + BigInt(step)))],
  ['decimal(38,4)', fc.bigInt({ min: -(10n ** 33n), max: 10n ** 33n }).map((whole) => `${whole}.0001`)],
  ['float', fc.double({ noNaN: true, min: -1e300, max: 1e300 }).map(String)],
  ['float', small.map((step) => String(step * Number.MIN_VALUE))],
];
const XS: [string, fc.Arbitrary<string | Uint8Array>][] = [
  ...NUMBERS,
  ['nvarchar(max)', names],
  ['nvarchar(9)', fc.string({ maxLength: 4 })],
  ['char(10)', fc.nat(900).map(dayAt)],
  ['varbinary(9)', fc.uint8Array()],
  ['date', fc.nat(60).map(dayAt)],
  ['date', moments.map((moment) => moment.slice(0, 10))],
  ['time(3)', moments.map((moment) => moment.slice(11))],
  ['datetime2(3)', moments],
  ['datetime2', fc.nat(9).map((digit) => `2026-02-01 10:00:00.000000${digit}`)],
  ['datetimeoffset(3)', fc.tuple(moments, fc.constantFrom('+05:45', '-08:00')).map((parts) => parts.join(' '))],
];

const designs = fc.record({
  type: fc.constantFrom(...CHART_TYPES),
  x: fc.option(fc.constant(columnRef('x')), { freq: 12 }),
  ys: fc.constantFrom([columnRef('a')], [columnRef('a'), columnRef('<b>')]),
  split: fc.constantFrom(null, columnRef('group')),
  stacked: fc.boolean(),
  sort: fc.constantFrom(...CHART_SORTS),
  format: fc.record({ style: fc.constantFrom(...NUMBER_STYLES), currency: fc.constantFrom('USD', 'NOK') }),
  truncated: fc.boolean(),
});

/** Models of every type, from awkward values of every kind. */
export const anyModel = fc
  .tuple(fc.constantFrom(...XS), fc.constantFrom(...NUMBERS))
  .chain(([[x, cells], [y, values]]) => {
    const row = fc.tuple(fc.option(cells), fc.option(values), fc.option(values), fc.option(names));
    const rows = fc.oneof(fc.array(row), fc.array(row, { maxLength: 90, size: 'max' }));
    const columns = { x, a: y, '<b>': y, group: 'nvarchar(max)' };
    return fc.tuple(rows, designs).map(([someRows, design]) => modelOf(columns, someRows, design));
  });

export const anyLayoutOptions = fc.record({
  width: fc.integer({ min: 60, max: 700 }),
  height: fc.integer({ min: 20, max: 400 }),
  fontSize: fc.integer({ min: 9, max: 20 }),
  axes: fc.constantFrom(true, true, false),
  legend: fc.boolean(),
  maxShapes: fc.constantFrom(undefined, 60, 150),
});
