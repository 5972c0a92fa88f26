import { countUnseen, mayHaveShifted } from './pageShift';

const table = { key: ['id'], columns: [{ name: 'id' }, { name: 'status' }, { name: 'note' }] };
const row = (id, status = 'New', note = '') => ({ cells: [id, status, note], ref: { key: [{ value: id }] } });
const filtered = { filters: [{ column: 'status', op: 'eq', value: 'New' }] };
const sorted = { sort: { column: 'status', isDescending: false } };

it.each([
  ['an edit of a filtered column', filtered, [row('1', 'Done'), row('2')]],
  ['an edit of the sorted column', sorted, [row('1', 'Done'), row('2')]],
  ['an edit of the key', {}, [row('9'), row('2')]],
  ['a delete', {}, [row('2')]],
  ['a new row', {}, [row('0'), row('1'), row('2')]],
])('a page may have shifted after %s', (_, query, shown) => {
  expect(mayHaveShifted(table, query, [row('1'), row('2')], shown)).toBe(true);
});

it('a page may have shifted when only the start of a filtered value is known', () => {
  const rows = [row('1', { prefix: 'New', size: 900 })];
  expect(mayHaveShifted(table, filtered, rows, rows)).toBe(true);
});

it('a page has not shifted after an edit of any other column', () => {
  expect(mayHaveShifted(table, { ...filtered, ...sorted }, [row('1')], [row('1', 'New', 'Call')])).toBe(false);
});

it('counts the rows that moved into a page', () => {
  expect(countUnseen([row('1', 'Done'), row('2')], [row('2'), row('3')])).toBe(1);
});
