import { setUpDemoServer } from '@test/support/demoServer';
import { renderApp } from '@test/support/renderApp';
import { rowsOf } from '@test/support/tds/events';
import { choose, fill, press } from '@test/support/user';
import { screen, waitFor } from '@testing-library/react-native';
import iconv from 'iconv-lite';

const demo = setUpDemoServer();

/** Opens the wizard from the database's menu, and picks the file. `select` reads what the server holds. */
async function pick(name, content) {
  const ports = demo.createPorts();
  const { services } = await renderApp({ ports });
  const session = await services.links.open((await demo.saveConnection(services)).id);
  ports.files.offer(name, content);
  await press(/^Shop/);
  await press('Database menu');
  await press('Import');
  await press('Choose a file');
  return { files: ports.files, select: (sql) => rowsOf(session, sql) };
}

it('check 10: a CSV of three rows goes into a new table', async () => {
  const { select } = await pick('Trees.csv', 'id,name\n1,oak\n2,elm\n3,ash\n');

  await press('Next');
  await press('Import 3 rows');

  expect(await screen.findByText('3 inserted')).toBeOnTheScreen();
  expect(await select('SELECT name FROM dbo.Trees ORDER BY id')).toEqual([['oak'], ['elm'], ['ash']]);
});

it('goes on from an ambiguous date only once the user has chosen its order', async () => {
  await pick('Visits.csv', 'id,day\n1,03/04/2026');
  await screen.findByText('Line 2: 03/04/2026 can be 2026-04-03 or 2026-03-04.');
  expect(screen.getByLabelText('Next')).toBeDisabled();

  await choose('Date order', 'Month first');

  expect(await screen.findByLabelText('day: 2026-03-04')).toBeOnTheScreen();
  expect(screen.getByLabelText('Next')).toBeEnabled();
});

it('goes on from a code page only once the user has picked a spelling', async () => {
  await pick('People.csv', iconv.encode('id,name\n1,Dvořák', 'windows-1250'));
  await screen.findByText('Preview of 1 row');
  expect(screen.getByLabelText('Next')).toBeDisabled();

  await press(/^Dvořák/);

  expect(await screen.findByLabelText('name: Dvořák')).toBeOnTheScreen();
  expect(screen.getByLabelText('Next')).toBeEnabled();
});

it('creates a column with the type that the user gave it', async () => {
  const { select } = await pick('Fees.csv', 'id,fee\n1,2.5');
  await press('Next');

  await press('fee');
  await press('Change type');
  await fill('Type', 'money');
  await press('Save');
  await screen.findByLabelText('fee: 2.5000');
  await press('Import 1 row');

  await screen.findByText('1 inserted');
  expect(await select('SELECT fee FROM dbo.Fees')).toEqual([['2.5000']]);
});

it('shares the rows that an existing table refused', async () => {
  const { files } = await pick('more.csv', 'name,parentid\nCocoa,1\nMate,first');
  await press('Next');
  await press('Existing table', 'radio');
  await choose('Table', 'dbo.Categories');
  await press('Import 2 rows');
  await screen.findByText('ParentId: The value cannot be read as int.');

  await press('Share failed rows');

  await waitFor(() => expect(files.shared).toHaveLength(1));
  expect(Buffer.from(files.shared[0].bytes).toString()).toBe('\ufeffname,"parentid"\r\nMate,first\r\n');
});
