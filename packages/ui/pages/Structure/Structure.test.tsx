import { setUpDemoServer } from '@test/support/demoServer';
import { renderApp } from '@test/support/renderApp';
import { expectToGo, fill, press } from '@test/support/user';
import { screen } from '@testing-library/react-native';

const demo = setUpDemoServer();

async function openTable(table: string) {
  await renderApp({ ports: demo.createPorts(), arrange: demo.saveConnection });
  await press(/^Shop/);
  await fill('Search the database', table);
  await press(table);
}

async function openStructure(table: string) {
  await openTable(table);
  await press(`More for ${table}`);
  await press('Structure');
}

it('offers no changes for a view', async () => {
  await openStructure('CustomerContacts');
  await screen.findByText('nvarchar(100) NOT NULL');
  expect(screen.queryAllByRole('button', { name: /Table menu|More for/ })).toEqual([]);
});

it('drops no table until its exact name is typed', async () => {
  await openStructure('Stores');
  await press('Table menu');
  await press('Drop table');
  await fill('Type Stores to confirm', 'stores');
  expect(screen.getByRole('button', { name: 'Drop table' })).toBeDisabled();
});

it('returns to a browser without the table that was dropped', async () => {
  await openStructure('TypeSamples');
  await press('Table menu');
  await press('Drop table');
  await fill('Type TypeSamples to confirm', 'TypeSamples');
  await press('Drop table');
  expect(await screen.findByRole('heading', { name: 'Nothing matches' })).toBeVisible();
});

it('returns to the grid of a renamed table', async () => {
  await openStructure('FloorZones');
  await press('Table menu');
  await press('Rename table');
  await fill('New name', 'Zones');
  await press('Save');
  await screen.findByText('retail.Zones');
  await press('Back');
  expect(await screen.findByRole('button', { name: 'More for Zones' })).toBeVisible();
});

it('takes a dropped column off the list', async () => {
  await openStructure('Customers');
  await press('More for CreditLimit');
  await press('Drop column');
  await fill('Type CreditLimit to confirm', 'CreditLimit');
  await press('Drop column');
  await screen.findByText('Dropped CreditLimit');
  await expectToGo('CreditLimit');
});

it.each([
  ['keeps a filter when another column is renamed', 'Refunds', 'Reason', '1 row'],
  ['removes the filter of a column that is renamed', 'Stock', 'StoreId', '120 rows'],
])('%s', async (_, table, column, rowCount) => {
  await openTable(table);
  await press('Filter');
  await fill('Value', '1');
  await press('Apply');
  await press(`More for ${table}`);
  await press('Structure');

  await press(`More for ${column}`);
  await press('Rename column');
  await fill('New name', 'Renamed');
  await press('Save');
  await screen.findByText('Renamed to Renamed');
  await press('Back');

  await screen.findByLabelText('Sort by Renamed');
  expect(await screen.findByText(rowCount)).toBeOnTheScreen();
});

it('shows why the server would not drop a column', async () => {
  await openStructure('Categories');
  await press('More for CategoryId');
  await press('Drop column');
  await fill('Type CategoryId to confirm', 'CategoryId');
  await press('Drop column');
  expect(await screen.findByText(/is dependent on column 'CategoryId'/)).toBeVisible();
});
