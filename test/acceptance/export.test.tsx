import { setUpDemoServer } from '@test/support/demoServer';
import { renderApp } from '@test/support/renderApp';
import { choose, fill, press } from '@test/support/user';
import { screen, waitFor } from '@testing-library/react-native';
import Papa from 'papaparse';

const demo = setUpDemoServer();

async function connect() {
  const ports = demo.createPorts();
  const { services } = await renderApp({ ports });
  await demo.saveConnection(services);
  await press(/^Shop/);
  async function sharedText() {
    await waitFor(() => expect(ports.files.shared).toHaveLength(1));
    return Buffer.from(ports.files.shared[0].bytes).toString();
  }
  return { services, sharedText };
}

async function offerExportOf(sql) {
  await press('Query editor');
  await fill('SQL', sql);
  await press('Run');
  await press('Export grid');
}

it('check 9: a grid exported as CSV has a header row and the same row count', async () => {
  const { sharedText } = await connect();
  await offerExportOf('SELECT TOP 3 ProductId, Name FROM dbo.Products');

  await press('Export');

  const { data, meta } = Papa.parse(await sharedText(), { header: true, skipEmptyLines: true });
  expect([meta.fields, data.length]).toEqual([['ProductId', 'Name'], 3]);
});

it('says that a grid is truncated before exporting it', async () => {
  const { services } = await connect();
  await services.settings.change({ rowLimit: 2 });

  await offerExportOf('SELECT ProductId FROM dbo.Products');

  expect(await screen.findByText('This grid is truncated')).toBeOnTheScreen();
});

it('names a value that the chosen format cannot hold', async () => {
  await connect();
  await offerExportOf("SELECT N'x\u0007' AS bell");

  await choose('Format', 'Access XML');
  await press('Export');

  expect(await screen.findByText(/Row 1 of the column bell has the character U\+0007/)).toBeOnTheScreen();
});

it('exports a whole table from its menu', async () => {
  const { sharedText } = await connect();
  await fill('Search the database', 'Categories');
  await press('Categories');
  await press('More for Categories');
  await press(/^Export table/);

  await choose('Format', 'NDJSON');
  await press('Export');

  expect((await sharedText()).trim().split('\n')).toHaveLength(9);
});
