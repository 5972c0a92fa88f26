import { columnsOf, rowsFrom } from '@test/support/charts';
import type { ChartDesign } from './design';
import { proposeDesign, withType } from './proposeDesign';

function worded({ type, x, ys, split }: ChartDesign) {
  return `${type} of ${ys.map(({ name }) => name).join(', ')} by ${x?.name ?? 'row'}${split ? ` and ${split.name}` : ''}`;
}

it.each([
  ['line of total by day', { total: 'money', day: 'date' }, '1, 2026-01-01; 2, 2026-01-02'],
  ['line of total by OrderYear', { OrderYear: 'int', total: 'int' }, '2025, 1; 2026, 2'],
  ['line of total by period', { period: 'char(7)', total: 'int' }, '2026-01, 1; 2026-02, 2'],
  [
    'line of total by day and city',
    { day: 'date', city: 'char', total: 'int' },
    '2026-01-01, a, 1; 2026-01-01, b, 2; 2026-01-02, a, 3',
  ],
  ['bar of sales, costs by city', { city: 'char', sales: 'int', costs: 'int' }, 'a, 90, 70; b, 80, 60'],
  ['bar of revenue by city', { city: 'char', orders: 'int', revenue: 'money' }, 'a, 9, 7000; b, 8, 6000'],
  ['bar of paid by name', { CustomerID: 'int', name: 'char', paid: 'int' }, '1, a, 5; 2, b, 6'],
  ['scatter of price by weight', { weight: 'float', price: 'money' }, '1, 2; 3, 4'],
  ['number of orders by row', { orders: 'int' }, '42'],
])('proposes a %s', (expected, declarations, rows) => {
  expect(worded(proposeDesign({ columns: columnsOf(declarations), rows: rowsFrom(rows) }))).toBe(expected);
});

it.each([
  ['line', 'line of sales, costs by city'],
  ['pie', 'pie of sales by city'],
  ['scatter', 'scatter of sales by costs'],
] as const)('keeps what it can of a design that becomes a %s', (type, expected) => {
  const result = {
    columns: columnsOf({ city: 'char', sales: 'int', costs: 'int' }),
    rows: rowsFrom('a, 9, 7; b, 8, 6'),
  };
  expect(worded(withType(proposeDesign(result), type, result))).toBe(expected);
});

it('goes by the category again once a scatter becomes bars', () => {
  const result = {
    columns: columnsOf({ city: 'char', sales: 'int', costs: 'int' }),
    rows: rowsFrom('a, 9, 7; b, 8, 6'),
  };
  const scatter = withType(proposeDesign(result), 'scatter', result);
  expect(worded(withType(scatter, 'bar', result))).toBe('bar of sales by city');
});

it.each([
  ['April, 1; February, 2; March, 3', 'label'],
  ['November, 1; December, 2; January, 3', 'query'],
])('sorts %s by %s', (rows, sort) => {
  expect(proposeDesign({ columns: columnsOf({ month: 'char', n: 'int' }), rows: rowsFrom(rows) }).sort).toBe(sort);
});
