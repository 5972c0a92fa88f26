import { describeBrowsing } from '@test/rows/browsingContract';
import { describeChoices } from '@test/rows/choicesContract';
import { describeEditing } from '@test/rows/editingContract';
import { changesOf, manyValues, tablesIn, type Workspace } from '@test/rows/tables';
import { describeValues } from '@test/rows/valuesContract';
import { setUpDemoServer } from '@test/support/demoServer';
import { rowsOf } from '@test/support/tds/events';
import { createServices } from '../createServices';
import { shownColumns } from './columns';
import { isCut } from './row';

const demo = setUpDemoServer();
let workspace: Workspace;
const tables = tablesIn(() => workspace);

beforeEach(async () => {
  const services = createServices(demo.createPorts());
  const { id } = await demo.saveConnection(services);
  const own = await services.links.open(id);
  workspace = { services, connectionId: id, schema: 'ops', run: (sql) => rowsOf(own, sql) };
  await tables.dropCreated();
});

// `test:server` runs the same four against a real server.
describeBrowsing(tables);
describeChoices(tables);
describeEditing(tables);
describeValues(tables);

it('stores every type’s sample values again unchanged', async () => {
  const { rows, table, cells } = await tables.open('TypeSamples');
  const before = (await rows.readPage(table)).rows;
  for (const row of before) {
    const changes = shownColumns(table).flatMap(({ name, generated }, index) => {
      const value = row.cells[index];
      return generated || isCut(value) ? [] : [{ column: name, value }];
    });
    await rows.update(table, row.ref, changes);
  }
  expect(await cells()).toEqual(before.map((row) => row.cells));
});

it('edits by a datetime2 key of seven digits, at a time that New York skips', async () => {
  const values = "('2026-03-08 02:30:00.7654320', 0), ('2026-03-08 02:30:00.7654321', 0)";
  const { update } = await tables.create('moment datetime2 PRIMARY KEY, n int', values);
  expect(await update(1, { n: '7' })).toEqual(['2026-03-08 02:30:00.7654321', '7']);
});

it('reads the new rowversion after an edit', async () => {
  const { rows, table } = await tables.create('id int IDENTITY PRIMARY KEY, qty int, rv rowversion');
  const added = await rows.insert(table, changesOf({ qty: '1' }));
  const edited = await rows.update(table, added.ref, changesOf({ qty: '2' }));
  expect(edited.cells[2]).not.toEqual(added.cells[2]);
});

it.each(['Customers', 'CustomerContacts'])('undoes an edit of %s by an outdated description', async (name) => {
  workspace.schema = 'dbo';
  const { rows, table, refs, run } = await tables.open(name);
  const outdated = {
    ...table,
    columns: table.columns.map((each) => (each.name === 'City' ? { ...each, shape: '' } : each)),
  };
  await expect(rows.update(outdated, refs[0], changesOf({ City: 'Ys' }))).rejects.toThrow('was altered after');
  expect(await run("SELECT City FROM dbo.Customers WHERE City = 'Ys'")).toEqual([]);
});

it('edits a row through a view', async () => {
  workspace.schema = 'dbo';
  const { update } = await tables.open('CustomerContacts');
  expect(await update(0, { City: 'Tromsø' })).toContain('Tromsø');
});

it('finds a row by a ref that went through JSON', async () => {
  const { rows, table, refs } = await tables.create('id varbinary(2) PRIMARY KEY, n int', '(0x01, 1), (0x02, 2)');
  expect(await rows.readValue(table, JSON.parse(JSON.stringify(refs[1])), 'n')).toBe('2');
});

describe.each([1, 900])('round trips in a table of %i rows', (count) => {
  it.each([
    ['opening it', 2, ({ table }) => tables.open(table.name)],
    ['a page', 1, ({ cells }) => cells({ sort: { column: 'n', isDescending: true } }, 3)],
    ['an edit', 1, ({ update }) => update(0, { n: '7' })],
    ['a new row', 1, ({ insert }) => insert({ id: '0' })],
    ['a delete', 1, ({ rows, table, refs }) => rows.remove(table, refs[0])],
    ['a whole value', 1, ({ rows, table, refs }) => rows.readValue(table, refs[0], 'n')],
  ])('%s takes %i', async (_, roundTrips, action) => {
    const opened = await tables.create(
      'id int PRIMARY KEY, n int',
      manyValues(count, (id) => `${id}, 0`),
    );
    const query = jest.spyOn(await workspace.services.links.client(workspace.connectionId, 'browse'), 'query');
    await action(opened);
    expect(query).toHaveBeenCalledTimes(roundTrips);
  });
});
