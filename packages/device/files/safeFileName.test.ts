import { safeFileName } from './safeFileName';

it.each([
  ['Umsätze 東京.csv', 'Umsätze 東京.csv'],
  ['Q1/Q2: "plan"?.csv', 'Q1_Q2_ _plan__.csv'],
  ['../keys\n.pub', '_.._keys_.pub'],
  ['.png', '_.png'],
  [`${'😀'.repeat(100)}.sqlite`, `${'😀'.repeat(60)}.sqlite`],
])('turns %j into a name that any system can store', (name, safe) => {
  expect(safeFileName(name)).toBe(safe);
});
