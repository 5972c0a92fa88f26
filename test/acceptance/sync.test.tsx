import { MemoryCloudFile } from '@test/fakes/MemoryCloudFile';
import { renderApp } from '@test/support/renderApp';
import { saveConnection } from '@test/support/saveConnection';
import { createTestPorts } from '@test/support/testPorts';
import { fill, openTab, press, toggle } from '@test/support/user';
import { screen, waitFor } from '@testing-library/react-native';

async function turnSyncOn() {
  await openTab('Settings');
  await toggle('Sync saved queries');
}

it('check 12: a query that was saved on one phone appears when the app opens on another', async () => {
  const cloudFile = new MemoryCloudFile();
  const [a, b] = [createTestPorts({ cloudFile }), createTestPorts({ cloudFile })];
  await renderApp({ ports: b, arrange: ({ querySync }) => querySync.turnOn() });
  screen.unmount();

  await renderApp({ ports: a });
  await turnSyncOn();
  await screen.findByText(/^Last synced/);
  await openTab('Queries');
  await press('New query');
  await fill('SQL', 'SELECT 1 AS n');
  await press('Save');
  await fill('Name', 'Sales');
  await press('Save');
  await waitFor(() => expect(cloudFile.text).toContain('Sales'));
  screen.unmount();

  await renderApp({ ports: b });
  await openTab('Queries');
  expect(await screen.findByText('Sales')).toBeOnTheScreen();
});

it('says in Settings why a sync failed', async () => {
  const { ports } = await renderApp();
  ports.cloudFile.text = '{"format":"culvert-queries","version":2}';
  await turnSyncOn();
  expect(await screen.findByText('A newer Culvert wrote the sync file.')).toBeOnTheScreen();
});

it('leads from creating a sync file to choosing it, where the user picks the file', async () => {
  const ports = createTestPorts();
  ports.cloudFile.kind = 'picked';
  await renderApp({ ports });
  await turnSyncOn();
  await press(/^Create a sync file/);
  await waitFor(() => expect(ports.files.shared).toHaveLength(1));
  ports.cloudFile.text = Buffer.from(ports.files.shared[0].bytes).toString();
  await press(/^Choose the sync file/);
  expect(await screen.findByText(/^Last synced/)).toBeOnTheScreen();
});

it('shows a synced connection when the app opens on another phone', async () => {
  const { ports } = await renderApp({ arrange: (services) => saveConnection(services, { keychainScope: 'synced' }) });
  screen.unmount();
  const other = createTestPorts();
  ports.secrets.deliverTo(other.secrets);
  await renderApp({ ports: other });
  expect(await screen.findByText('Shop')).toBeOnTheScreen();
});
