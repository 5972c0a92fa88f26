import { columnRef, plotOf } from '@test/support/charts';
import { tableRows } from './tableRows';

it('tells an exact value, a NULL and a missing row apart', () => {
  const rows = [
    ['2026-02-01', 'Lyon', '9007199254740993'],
    ['2026-02-01', 'Oslo', null],
    ['2026-02-02', 'Oslo', '0'],
  ];
  const columns = { day: 'date', city: 'nvarchar(9)', total: 'bigint' };

  expect(tableRows(plotOf(columns, rows, { type: 'line', split: columnRef('city') }))).toEqual([
    ['1 Feb 2026', '9,007,199,254,740,993', 'NULL'],
    ['2 Feb 2026', '–', '0'],
  ]);
});

it('gives each dot of a scatter a row, also where they share an x', () => {
  const rows = [
    ['4', '10'],
    ['4', '15'],
  ];

  expect(tableRows(plotOf({ x: 'int', y: 'int' }, rows, { type: 'scatter' }))).toEqual(rows);
});

it('keeps the sign of a negative slice beside its share', () => {
  const rows = [
    ['Rent', '-30'],
    ['Wages', '-70'],
  ];

  expect(tableRows(plotOf({ cost: 'nvarchar(9)', amount: 'int' }, rows, { type: 'pie' }))).toEqual([
    ['Rent', '−30', '30%'],
    ['Wages', '−70', '70%'],
  ]);
});
