import { LIST_OBJECTS } from '@core/services/catalog/listObjects';
import { FakeSqlClient } from '@test/fakes/FakeSqlClient';
import { serverError } from '@test/fakes/replyEvents';
import { connectStranger } from '@test/support/admin/connectStranger';
import { refusal, resultSets } from '@test/support/admin/fakeAdmin';
import { MONITOR_ID, sessionRow, sessionsReply } from '@test/support/admin/sessionRows';
import { setUpDemoServer } from '@test/support/demoServer';
import { renderApp } from '@test/support/renderApp';
import { saveConnection } from '@test/support/saveConnection';
import { createTestPorts } from '@test/support/testPorts';
import { expectToGo, fill, press } from '@test/support/user';
import { screen } from '@testing-library/react-native';

const demo = setUpDemoServer();

const onDemoServer = () => ({ ports: demo.createPorts(), arrange: demo.saveConnection });

function onFakeServer(reply, treeReply = resultSets([])) {
  const createSqlClient = () => new FakeSqlClient((request) => (request === LIST_OBJECTS ? treeReply : reply));
  return {
    ports: createTestPorts({ createSqlClient }),
    arrange: (services) => saveConnection(services, { name: 'Shop' }),
  };
}

async function open(menuEntry, phone = onDemoServer()) {
  await renderApp(phone);
  await press(/^Shop/);
  await press('Database menu');
  await press(menuEntry);
}

describe('Sessions', () => {
  it('check 8: another client’s session disappears once it is killed', async () => {
    const stranger = await connectStranger(demo);
    const row = new RegExp(`^${stranger.server.sessionId} · `);
    await open('Sessions');
    await press(row);
    await press('Kill');
    await press('Kill session');
    expect(await stranger.ended).toMatchObject({ code: 'linkLost' });
    await screen.findByText(/^Killed session/);
    await expectToGo(row);
  });

  it('names the session and the server before it kills', async () => {
    await open('Sessions');
    await press(/Head blocker/);
    await press('Kill');
    expect(await screen.findByText('Kill session 161 on Shop?')).toBeVisible();
  });

  it('shows the last SQL of a sleeping head blocker', async () => {
    await open('Sessions');
    await press(/Head blocker/);
    expect(await screen.findByText(/^BEGIN TRANSACTION;\s+UPDATE dbo.Products/)).toBeVisible();
  });

  it.each([
    ['is still loading', new Promise(() => undefined)],
    ['has failed', [serverError()]],
  ])('opens while the tree %s', async (_, treeReply) => {
    await open('Sessions', onFakeServer(sessionsReply({ sessions: [sessionRow(61)] }), treeReply));
    expect(await screen.findByText('61 · webshop')).toBeVisible();
  });

  it('names the missing right, and does not say that nobody is blocked', async () => {
    const reply = [...sessionsReply({ sessions: [sessionRow(MONITOR_ID)] }), refusal('No permission.')];
    await open('Sessions', onFakeServer(reply));
    expect(await screen.findByText(/needs VIEW SERVER PERFORMANCE STATE/)).toBeVisible();
    expect(screen.queryByText('No session is blocked.')).toBeNull();
  });
});

it('shows why a job failed', async () => {
  await open('Jobs');
  await press(/Last run: Failed/);
  expect(await screen.findByText(/Violation of UNIQUE KEY/)).toBeVisible();
});

it('says why Express has no jobs', async () => {
  await open('Jobs', onFakeServer(resultSets([{ source: 'express' }])));
  expect(await screen.findByText('SQL Server Express has no SQL Server Agent')).toBeVisible();
});

it('shows a login’s roles', async () => {
  await open('Users');
  await press(/^sa\b/);
  expect(await screen.findByText('sysadmin')).toBeVisible();
});

it('shows the sizes of the database’s files', async () => {
  await open('Info');
  expect(await screen.findByText('Log · 8 MB')).toBeVisible();
});

it('shows a table’s foreign keys', async () => {
  await renderApp(onDemoServer());
  await press(/^Shop/);
  await fill('Search the database', 'Categories');
  await press('Categories');
  await press('More for Categories');
  await press('Info');
  expect(await screen.findByText('(ParentId) REFERENCES dbo.Categories (CategoryId)')).toBeVisible();
});
