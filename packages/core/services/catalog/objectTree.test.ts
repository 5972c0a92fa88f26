import type { DatabaseObject } from './databaseObject';
import { layOutTree, MOST_OBJECTS_UNFOLDED, type TreeLine, toObjectLines } from './objectTree';

const shop: DatabaseObject[] = [
  { schema: 'dbo', name: 'AddOrder', kind: 'procedure' },
  { schema: 'dbo', name: 'Orders', kind: 'table' },
  { schema: 'retail', name: 'Stock', kind: 'view' },
];

const warehouse: DatabaseObject[] = [
  ...shop,
  ...Array.from({ length: MOST_OBJECTS_UNFOLDED }, (_, at) => ({
    schema: 'stage',
    name: `T${at}`,
    kind: 'table' as const,
  })),
];

const layOut = (objects: DatabaseObject[], search = '', opened = new Map()) =>
  layOutTree(toObjectLines(objects), search, opened);

function nameOf(line: TreeLine): string {
  if (line.type === 'object') return line.object.name;
  return line.type === 'schema' ? line.name : line.folder;
}

const outline = (lines: TreeLine[]) => lines.map(nameOf).join(' ');

it('shows a small database unfolded, with tables first and no empty folder', () => {
  expect(outline(layOut(shop))).toBe('dbo tables Orders procedures AddOrder retail views Stock');
});

it('shows only the schemas of a large database', () => {
  expect(outline(layOut(warehouse))).toBe('dbo retail stage');
});

it('shows the folders of a large database that has one schema', () => {
  expect(outline(layOut(warehouse.map((object) => ({ ...object, schema: 'dbo' }))))).toBe(
    'dbo tables views procedures',
  );
});

it.each([
  ['ORDER', 'dbo tables Orders procedures AddOrder'],
  ['dbo.ord', 'dbo tables Orders'],
  [' stock  retail ', 'retail views Stock'],
  ['.*', ''],
])('unfolds what matches "%s"', (search, lines) => {
  expect(outline(layOut(warehouse, search))).toBe(lines);
});

describe('a schema that the user has closed', () => {
  const closed = new Map([[layOut(shop)[0].key, false]]);

  it('hides its objects', () => {
    expect(outline(layOut(shop, '', closed))).toBe('dbo retail views Stock');
  });

  it('hides nothing from a search', () => {
    expect(outline(layOut(shop, 'orders', closed))).toBe('dbo tables Orders');
  });
});
