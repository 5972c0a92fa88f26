import type { ObjectName } from '@core/services/catalog/databaseObject';
import { quoteName } from '@core/tsql/quoteName';
import { rowsOf } from '@test/support/tds/events';
import { itExceptOn } from './support/itExceptOn';
import { setUpScratchTables } from './support/scratchTables';

const { schema, app, createTable } = setUpScratchTables('old sales');
const { catalog, structure } = app;

const itWithDefaults = itExceptOn({ Babelfish: 'cannot drop a default by its constraint’s name' });
const columnsOf = async (table: ObjectName) => (await catalog.describe(app.id, table)).columns;

describe.each([
  ['plain', it],
  ['two words', it],
  ['q1.plan', it],
  ["it's", it],
  ['say "so"', it],
  ['plan]b', itExceptOn({ Babelfish: 'cannot read ]] in a name' })],
])('with the name %s', (name, it) => {
  const definition = `id int, ${quoteName(name)} int`;

  it('renames a table', async () => {
    const table = await createTable('id int', `${name}_old`);
    await structure.renameTable(app.id, table, `${name}_new`);
    expect(await catalog.listObjects(app.id)).toContainEqual({
      schema: schema.name,
      name: `${name}_new`,
      kind: 'table',
    });
  });

  it('renames a column', async () => {
    const table = await createTable(definition, `${name}_renamed`);
    await structure.renameColumn(app.id, table, name, `${name}_new`);
    expect(await columnsOf(table)).toMatchObject([{ name: 'id' }, { name: `${name}_new` }]);
  });

  it('drops a column', async () => {
    const table = await createTable(definition, `${name}_narrowed`);
    await structure.dropColumn(app.id, table, name);
    expect(await columnsOf(table)).toMatchObject([{ name: 'id' }]);
  });

  it('drops a table', async () => {
    const table = await createTable('id int', `${name}_dropped`);
    await structure.dropTable(app.id, table);
    await expect(schema.run(`SELECT id FROM ${table.quoted}`)).rejects.toThrow(/Invalid object name|does not exist/);
  });
});

itWithDefaults('drops a column with its default', async () => {
  const table = await createTable("id int, n int CONSTRAINT [it's.a]]default] DEFAULT 7");
  await structure.dropColumn(app.id, table, 'n');
  expect(await columnsOf(table)).toMatchObject([{ name: 'id' }]);
});

itWithDefaults('keeps the default of a column that something else holds', async () => {
  const table = await createTable('n int DEFAULT 7 CHECK (n > 0), other int');
  await expect(structure.dropColumn(app.id, table, 'n')).rejects.toThrow(/depend/);
  expect((await columnsOf(table))[0]).toMatchObject({ name: 'n', hasDefault: true });
});

it('shows the server’s message when a new name is taken', async () => {
  const table = await createTable('a int, b int');
  await expect(structure.renameColumn(app.id, table, 'a', 'b')).rejects.toThrow(/already/);
});

it('gives up on a table that another session holds', async () => {
  const table = await createTable('n int');
  await rowsOf(await schema.connect(), `BEGIN TRANSACTION; INSERT ${table.quoted} VALUES (1)`);
  await expect(structure.dropTable(app.id, table)).rejects.toThrow(/holds a lock|lock timeout/);
});

describe('a table that a foreign key refers to', () => {
  let parent: Awaited<ReturnType<typeof createTable>>;

  beforeAll(async () => {
    parent = await createTable('id int PRIMARY KEY, n int');
    await createTable(`parent_id int REFERENCES ${parent.quoted} (id)`);
  });

  it('is not dropped', async () => {
    await expect(structure.dropTable(app.id, parent)).rejects.toThrow(/FOREIGN KEY|depend/);
  });

  it('keeps its key column', async () => {
    await expect(structure.dropColumn(app.id, parent, 'id')).rejects.toThrow(/depend/);
  });

  it('is left with no transaction open by a refused drop', async () => {
    await structure.dropColumn(app.id, parent, 'id').catch(() => undefined);
    expect(await rowsOf(await app.links.client(app.id, 'browse'), 'SELECT @@TRANCOUNT')).toEqual([['0']]);
  });
});
