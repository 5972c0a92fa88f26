import type { Diagram } from '@core/diagram/model';
import { edgeNames } from '@test/support/edgeNames';
import { setUpScratchTables } from './support/scratchTables';

const { schema, app, createTable } = setUpScratchTables('diagram');
let diagram: Diagram;

beforeAll(async () => {
  const parent = await createTable('a int NOT NULL, b int NOT NULL, PRIMARY KEY (a, b)', 'parent');
  const child = await createTable(
    `id int PRIMARY KEY, dropped int, a int, b int, code nvarchar(8) NOT NULL UNIQUE, boss int,
     FOREIGN KEY (a, b) REFERENCES ${parent.quoted} (a, b)`,
    'child',
  );
  await schema.run(`ALTER TABLE ${child.quoted} DROP COLUMN dropped`);
  await schema.run(`ALTER TABLE ${child.quoted} ADD FOREIGN KEY (boss) REFERENCES ${child.quoted} (id)`);
  diagram = await app.diagrams.load(app.id, [parent, child]);
});

it('has an edge for a composite key and for a key to the same table', () => {
  const names = edgeNames(diagram).map((name) => name.replaceAll(`${schema.name}.`, ''));
  expect(names).toEqual(['child.a → parent.a', 'child.boss → child.id']);
});

it('lists columns with their types and keys', () => {
  const { columns } = Object.values(diagram.boxes).find(({ title }) => title.endsWith('.child'));
  expect(columns.map(({ name, type, keys }) => `${name} ${type} ${keys}`)).toEqual([
    'id int PK',
    'a int FK',
    'b int FK',
    'code nvarchar(8) UK',
    'boss int FK',
  ]);
});
