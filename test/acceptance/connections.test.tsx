import { createServices } from '@core/services/createServices';
import { demoLogin } from '@dev/logins';
import { createNodeNetwork } from '@dev/network/nodeNetwork';
import { setUpDemoServer } from '@test/support/demoServer';
import { renderApp } from '@test/support/renderApp';
import { fill, press, toggle } from '@test/support/user';
import { screen } from '@testing-library/react-native';

const demo = setUpDemoServer();

const VERSION = 'Microsoft SQL Server 16.0.4135';

/** Opens the app after a restart, with a connection that an earlier run saved. */
async function openWithShop({ network, passwords } = {}) {
  const ports = demo.createPorts({}, network);
  await demo.saveConnection(createServices(ports), {}, passwords);
  return renderApp({ ports });
}

async function editShop() {
  await press('More for Shop');
  await press('Edit');
}

it('check 1: a fresh install shows an empty list and "Add connection"', async () => {
  await renderApp();

  expect(await screen.findByText('No connections yet')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Add connection' })).toBeOnTheScreen();
});

it('check 2: an instance name with SSH on shows the dynamic-port error and saves nothing', async () => {
  const { ports } = await renderApp();
  await press('Add connection');
  await toggle('Use an SSH tunnel');
  await fill('Host', 'db01');
  await fill('Instance name', 'LEDGER');
  await fill('User', demoLogin.user);
  await fill('Password', demoLogin.password);
  await fill('SSH host', 'bastion.example.test');
  await fill('SSH user', 'ops');

  await press('Save');

  expect(await screen.findByText('Dynamic port not supported over tunnel; enter a fixed port')).toBeOnTheScreen();
  expect([...ports.storage.items, ...ports.secrets.items]).toEqual([]);
});

it('check 3: Test on a saved connection shows the server’s version', async () => {
  await openWithShop();
  await editShop();

  await press('Test');

  expect(await screen.findByText(VERSION)).toBeOnTheScreen();
});

it('tests a connection that is not saved yet, stage by stage', async () => {
  await renderApp({ ports: demo.createPorts() });
  await press('Add connection');
  await fill('Host', `tcp:127.0.0.1,${demo.port}`);
  await fill('User', demoLogin.user);
  await fill('Password', demoLogin.password);

  await press('Test');
  await screen.findByText(VERSION);

  expect(screen.getAllByRole('listitem').map((step) => step.props['aria-label'])).toEqual([
    expect.stringMatching(/^Reach the server, Done, \d/),
    expect.stringMatching(/^Secure the connection, Done, \d/),
    expect.stringMatching(/^Sign in to SQL Server, Done, \d/),
  ]);
});

it('shows the server’s message for a wrong password', async () => {
  await openWithShop({ passwords: { dbPassword: 'wrong' } });

  await press(/^Shop/);

  expect(await screen.findByText(`Login failed for user '${demoLogin.user}'.`)).toBeOnTheScreen();
  expect(screen.getByLabelText(/^Sign in to SQL Server, Failed/)).toBeOnTheScreen();
});

describe('with a certificate that the phone does not trust', () => {
  beforeEach(async () => {
    await openWithShop({ network: createNodeNetwork() });
    await editShop();
  });

  it('names the cause and the toggle', async () => {
    await press('Test');

    expect(await screen.findByText(/not signed by a trusted authority/)).toBeOnTheScreen();
    expect(screen.getByText(/turn on Trust certificate/)).toBeOnTheScreen();
  });

  it('passes once Trust certificate is on', async () => {
    await toggle('Trust certificate');

    await press('Test');

    expect(await screen.findByText(VERSION)).toBeOnTheScreen();
  });
});

it('connects and queries from a cold start, with no Test first', async () => {
  await openWithShop();

  await press(/^Shop/);
  await press('Query editor');
  await fill('SQL', 'SELECT 1 AS n');
  await press('Run');

  expect(await screen.findByRole('button', { name: 'n: 1' })).toBeOnTheScreen();
});

describe('after an app switch that killed the sockets', () => {
  /** Runs a first statement, and gives the function that switches away and back. */
  async function startWith(sql) {
    const network = demo.createNetwork();
    const dial = jest.spyOn(network, 'connect');
    const { ports } = await openWithShop({ network });
    await press(/^Shop/);
    await press('Query editor');
    await fill('SQL', `${sql}; SELECT 1 AS n`);
    await press('Run');
    await screen.findByRole('button', { name: 'n: 1' });

    return async () => {
      ports.inForeground.set(false);
      // As on a phone, the app learns that a socket is dead only when it next writes to it.
      for (const socket of await Promise.all(dial.mock.results.map(({ value }) => value))) {
        socket.write = async () => socket.close();
      }
      ports.inForeground.set(true);
    };
  }

  it('runs the draft on a new session', async () => {
    const switchApps = await startWith('SELECT 1 AS n');
    await fill('SQL', 'SELECT 7 AS n');

    await switchApps();
    await press('Run');

    expect(await screen.findByRole('button', { name: 'n: 7' })).toBeOnTheScreen();
  });

  it.each([
    ['BEGIN TRANSACTION', /The open transaction was lost/],
    ['CREATE TABLE #work (id int)', /temporary tables are gone/],
  ])('says what became of %s', async (sql, notice) => {
    const switchApps = await startWith(sql);

    await switchApps();

    expect(await screen.findByText(notice)).toBeOnTheScreen();
  });
});
