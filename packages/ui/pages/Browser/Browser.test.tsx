import { setUpDemoServer } from '@test/support/demoServer';
import { renderApp } from '@test/support/renderApp';
import { fill, press } from '@test/support/user';
import { act, screen } from '@testing-library/react-native';

const demo = setUpDemoServer();

async function openBrowser() {
  const app = await renderApp({ ports: demo.createPorts(), arrange: demo.saveConnection });
  await press(/^Shop/);
  await screen.findByRole('button', { name: 'Customers' });
  return app;
}

async function openPanel() {
  const app = await openBrowser();
  await press('Query editor');
  await press('Browse the structure');
  return app;
}

it('folds a schema away', async () => {
  await openBrowser();
  await press(/^Schema dbo/);
  expect(screen.queryByRole('button', { name: 'Customers' })).toBeNull();
});

it('shows a table that was made in the query editor', async () => {
  await openBrowser();
  await press('Database menu');
  await press('Query editor');
  await fill('SQL', 'CREATE TABLE Brands (n int); SELECT 1 AS n');
  await press('Run');
  await screen.findByRole('button', { name: 'n: 1' });
  await press('Back');
  expect(await screen.findByRole('button', { name: 'Brands' })).toBeVisible();
});

describe('the query editor’s structure panel', () => {
  it('puts a column’s name into the SQL', async () => {
    await openPanel();
    await press('Categories');
    await press('Insert ParentId');
    expect(await screen.findByDisplayValue('[ParentId]')).toHaveAccessibleName('SQL');
  });

  it('loads columns on a second try once the network is back', async () => {
    const { ports } = await openPanel();
    const network = ports.networkId.current();
    await press('Categories');
    await screen.findByText('ParentId');
    act(() => ports.networkId.set(null));
    await press('Customers');
    await screen.findByRole('button', { name: /Try again/ });
    act(() => ports.networkId.set(network));
    await press(/Try again/);
    expect(await screen.findByText('City')).toBeVisible();
  });
});
