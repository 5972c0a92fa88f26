import { fetchReply } from '@core/results/fetchReply';
import { setUpDemoServer } from '@test/support/demoServer';
import { renderApp } from '@test/support/renderApp';
import { choose, expectToGo, fill, press } from '@test/support/user';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { setStringAsync } from 'expo-clipboard';

const demo = setUpDemoServer();

const LONG_TEXT = `${'oak '.repeat(500)}end`;

/** Opens a table after the given statements have run. `select` reads what the server holds. */
async function openTable(name, ...statements) {
  const { services } = await renderApp({ ports: demo.createPorts() });
  const { id } = await demo.saveConnection(services);
  const session = await services.links.open(id);
  const run = (sql) => fetchReply(session, sql);
  for (const sql of statements) await run(sql);
  await press(/^Shop/);
  await fill('Search the database', name);
  await press(name);
  return { select: async (sql) => (await run(sql)).resultSets[0].rows };
}

const findCell = (name) => screen.findByLabelText(name);

/** By label, since a search by role is slow among a grid's buttons. */
async function tap(label) {
  fireEvent.press(await screen.findByLabelText(label));
}

it('check 4: an edited cell is saved, and stays changed after a refresh', async () => {
  const { select } = await openTable('Categories', "UPDATE dbo.Categories SET Name = N'Tee' WHERE CategoryId = 1");

  await tap('Name: Tee');
  await fill('Name', 'Green tea');
  await tap('Save');
  await findCell('Name: Green tea');
  await select("UPDATE dbo.Categories SET Name = N'Fresh' WHERE CategoryId = 2; SELECT 1");
  await tap('Refresh');

  await findCell('Name: Fresh');
  expect(screen.getByLabelText('Name: Green tea')).toBeOnTheScreen();
});

it('check 5: a table with no key shows the banner, and its cells cannot be edited', async () => {
  await openTable('Jottings', 'CREATE TABLE dbo.Jottings (Body nvarchar(20))', "INSERT dbo.Jottings VALUES (N'elm')");
  expect(await screen.findByText(/no primary or unique key/)).toBeOnTheScreen();

  await tap('Body: elm');

  await screen.findByLabelText('Copy');
  expect(screen.queryByDisplayValue('elm')).toBeNull();
  expect(screen.queryByLabelText('Save')).toBeNull();
});

it('check 6: choosing a searched row in the foreign-key picker fills in its key', async () => {
  await openTable('Products', "UPDATE dbo.Categories SET Name = N'Lanterns' WHERE CategoryId = 7");
  await tap('Add row');

  await tap('Choose CategoryId from Categories');
  await screen.findByText('CategoryId = 1');
  await fill('Search Categories', 'lantern');
  await expectToGo('CategoryId = 1');
  await press(/^Lanterns/);

  await waitFor(() => expect(screen.getByLabelText('CategoryId')).toHaveDisplayValue('7'));
});

it('saves every column of a picked composite key', async () => {
  const { select } = await openTable(
    'Jars',
    'CREATE TABLE dbo.Shelves (Aisle int, Shelf int, PRIMARY KEY (Aisle, Shelf))',
    'CREATE TABLE dbo.Jars (Id int PRIMARY KEY, A int, S int, FOREIGN KEY (A, S) REFERENCES dbo.Shelves (Aisle, Shelf))',
    'INSERT dbo.Shelves VALUES (1, 2), (3, 4); INSERT dbo.Jars VALUES (9, 1, 2)',
  );
  await tap('A: 1');

  await tap('Choose A from Shelves');
  await press('Aisle = 3, Shelf = 4');
  await screen.findByDisplayValue('4');
  await tap('Save');

  await screen.findByText('Row saved');
  expect(await select('SELECT A, S FROM dbo.Jars')).toEqual([['3', '4']]);
});

it('shows only the rows that a filter matches', async () => {
  await openTable('Categories');

  await press('Filter');
  await choose('Operator', 'is greater than');
  await fill('Value', '8');
  await tap('Apply');

  await screen.findByText('1 row');
  expect(screen.getByLabelText('CategoryId: 9')).toBeOnTheScreen();
});

it('deletes the long-pressed row once the user has agreed', async () => {
  const { select } = await openTable(
    'Pegs',
    'CREATE TABLE dbo.Pegs (Id int PRIMARY KEY)',
    'INSERT dbo.Pegs VALUES (1), (2)',
  );

  fireEvent(await findCell('Id: 2'), 'longPress');
  await press('Delete');
  await screen.findByText(/The row with Id = 2/);
  await press('Delete');

  await screen.findByText('1 row');
  expect(await select('SELECT Id FROM dbo.Pegs')).toEqual([['1']]);
});

describe('a new record', () => {
  async function addTo(name, columns) {
    const table = await openTable(name, `CREATE TABLE dbo.${name} (Id int IDENTITY PRIMARY KEY, ${columns})`);
    await tap('Add row');
    return table;
  }

  const SPARE_COLUMNS = Array.from({ length: 16 }, (_, at) => `Spare${at} int`).join(', ');

  it('marks a required field that had not been drawn yet', async () => {
    await addTo('Wide', `${SPARE_COLUMNS}, Last int NOT NULL`);
    await screen.findByLabelText('Spare0');
    expect(screen.queryByLabelText('Last')).toBeNull();

    await tap('Save');

    expect(await screen.findByText('Enter a value.')).toBeOnTheScreen();
  });

  it('saves the part of a picked key that had not been drawn yet', async () => {
    const key = 'FOREIGN KEY (StoreId, ProductId) REFERENCES retail.Stock';
    const { select } = await addTo('Apart', `StoreId int, ${SPARE_COLUMNS}, ProductId int NOT NULL, ${key}`);
    await tap('Choose StoreId from Stock');
    fireEvent.press(await screen.findByText('StoreId = 1, ProductId = 2'));
    await screen.findByDisplayValue('1');

    await tap('Save');

    await findCell('StoreId: 1');
    expect(await select('SELECT StoreId, ProductId FROM dbo.Apart')).toEqual([['1', '2']]);
  });

  it('is inserted once when Save is tapped twice', async () => {
    const { select } = await addTo('Twice', '[a.b[0]]] nvarchar(9) NOT NULL');
    await fill('a.b[0]', 'once');

    const save = screen.getByLabelText('Save');
    fireEvent.press(save);
    fireEvent.press(save);

    await findCell('a.b[0]: once');
    expect(await select('SELECT COUNT(*) FROM dbo.Twice')).toEqual([['1']]);
  });

  it('keeps NULL, empty text and the default apart', async () => {
    const columns = ['A', 'B', 'C'].map((name) => `${name} nvarchar(9) NULL DEFAULT N'usual'`);
    const { select } = await addTo('Threefold', columns.join(', '));

    await tap('NULL for A');
    await tap('Empty for B');
    await tap('Save');

    await findCell('Id: 1');
    expect(await select('SELECT A, B, C FROM dbo.Threefold')).toEqual([[null, '', 'usual']]);
  });

  it('needs a value for a column without NULL or a default', async () => {
    await addTo('Needy', 'Word nvarchar(9) NOT NULL');

    await tap('Save');

    expect(await screen.findByText('Enter a value.')).toBeOnTheScreen();
  });
});

it('keeps the typing when the server refuses an edit', async () => {
  await openTable('Hooks', 'CREATE TABLE dbo.Hooks (Id int PRIMARY KEY)', 'INSERT dbo.Hooks VALUES (1), (2)');
  await tap('Id: 2');

  await fill('Id', '1');
  await tap('Save');

  await screen.findByText(/duplicate key/);
  expect(screen.getByLabelText('Id')).toHaveDisplayValue('1');
});

describe('a large text', () => {
  const withLongText = (name, key) =>
    openTable(
      name,
      `CREATE TABLE dbo.${name} (Id int ${key}, Body nvarchar(max))`,
      `INSERT dbo.${name} VALUES (1, N'${LONG_TEXT}')`,
    );

  it('is edited whole', async () => {
    await withLongText('Essays', 'PRIMARY KEY');

    await tap(/^Body: /);

    expect(await screen.findByLabelText('Body')).toHaveDisplayValue(LONG_TEXT);
  });

  it('is copied whole', async () => {
    await withLongText('Scraps', '');

    await tap(/^Body: /);
    await tap('Copy');

    expect(setStringAsync).toHaveBeenLastCalledWith(LONG_TEXT);
  });
});
