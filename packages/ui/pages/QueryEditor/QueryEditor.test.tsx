import { LIST_OBJECTS } from '@core/services/catalog/listObjects';
import { numbers, printed, serverError } from '@test/fakes/replyEvents';
import { createFakeServer, type Replies } from '@test/support/fakeServer';
import { renderApp } from '@test/support/renderApp';
import { saveConnection } from '@test/support/saveConnection';
import { fill, openTab, press } from '@test/support/user';
import { fireEventAsync, screen, waitFor } from '@testing-library/react-native';
import { setStringAsync } from 'expo-clipboard';

const sqlInput = () => screen.findByLabelText('SQL');
const sentByEditor = (server) => server.sent().filter((sql) => sql !== LIST_OBJECTS);

async function enterEditor() {
  await press(/^Shop/);
  await press('Query editor');
  await sqlInput();
}

async function openEditor(replies?: Replies) {
  const server = createFakeServer(replies);
  await renderApp({ ports: server.ports, arrange: saveConnection });
  await enterEditor();
  return server;
}

async function run(sql: string, reply?: Replies[string]) {
  const server = await openEditor(reply && { [sql]: reply });
  await fill('SQL', sql);
  await press('Run');
  return server;
}

async function select(start: number, end = start) {
  await fireEventAsync(await sqlInput(), 'focus');
  await fireEventAsync(await sqlInput(), 'selectionChange', { nativeEvent: { selection: { start, end } } });
}

async function beginTransaction() {
  const server = await run('BEGIN TRAN');
  await screen.findByText('Transaction open');
  return server;
}

it('shows each result set and the messages under a tab of its own', async () => {
  await run('EXEC report', [...numbers(1), printed('half'), ...numbers(0)]);
  await screen.findByLabelText('n: 1');
  await openTab('Result 2');
  await screen.findByText(/^0 rows · /);
  await press(/^Messages/, 'tab');
  expect(await screen.findByText('half')).toBeOnTheScreen();
});

it('says Truncated past the row limit', async () => {
  await run('SELECT n FROM t', numbers(1001));
  expect(await screen.findByText('Truncated')).toBeOnTheScreen();
});

it('copies the whole of a value that its cell cuts short', async () => {
  const essay = 'word '.repeat(5000);
  await run('SELECT note FROM t', [
    { kind: 'columns', columns: [{ name: 'note', type: { name: 'ntext' } }] },
    { kind: 'rows', rows: [[essay]] },
  ]);
  await press(/^note: word/);
  await press('Copy');
  expect(setStringAsync).toHaveBeenCalledWith(essay);
});

it('runs only the selection', async () => {
  const server = await openEditor();
  await fill('SQL', 'SELECT 2; DELETE t');
  await select(0, 8);
  await press('Run selection');
  await screen.findByText('Finished');
  expect(sentByEditor(server)).toEqual(['SELECT 2']);
});

it('inserts the key row’s symbols at the cursor', async () => {
  await openEditor();
  await fill('SQL', 'COUNT FROM');
  await select(5);
  for (const symbol of '(*)') await press(`Insert ${symbol}`);
  expect(await sqlInput()).toHaveDisplayValue('COUNT(*) FROM');
});

it('lets the keyboard correct nothing', async () => {
  await openEditor();
  expect((await sqlInput()).props).toMatchObject({ autoCorrect: false, autoCapitalize: 'none', spellCheck: false });
});

it('moves the cursor to the line of an error', async () => {
  await run('PRINT 1\nSELECT 1/0', [serverError({ line: 2 })]);
  await press('Go to line 2');
  expect(await sqlInput()).toHaveProp('selection', { start: 8, end: 8 });
});

it('says Cancelled once the server has stopped', async () => {
  let stop: () => void;
  await run(
    'WAITFOR',
    () =>
      new Promise<void>((resolve) => {
        stop = resolve;
      }),
  );
  await screen.findByText('Running');
  await press('Cancel');
  stop();
  expect(await screen.findByText('Cancelled')).toBeOnTheScreen();
});

it('has the draft after the app was killed', async () => {
  const { ports } = await openEditor();
  await fill('SQL', "SELECT 'Oslo' -- note");
  await waitFor(() => expect([...ports.storage.items.values()].join()).toContain('Oslo'));
  await screen.unmountAsync();
  await renderApp({ ports });
  await enterEditor();
  expect(await sqlInput()).toHaveDisplayValue("SELECT 'Oslo' -- note");
});

describe('with a transaction open', () => {
  it('keeps the session when the user chooses to stay', async () => {
    const server = await beginTransaction();
    await press('Back');
    await press('Stay');
    expect(server.clients.at(-1).isOpen).toBe(true);
  });

  it('closes the session when the user agrees to roll back', async () => {
    const server = await beginTransaction();
    await press('Back');
    await press('Roll back');
    await waitFor(() => expect(server.clients.at(-1).isOpen).toBe(false));
  });

  it('says so when it is lost', async () => {
    (await beginTransaction()).loseLinks();
    expect(await screen.findByText(/The open transaction was lost/)).toBeOnTheScreen();
  });

  it('runs only the statement that the user agrees to run without it', async () => {
    const server = await beginTransaction();
    server.loseLinks();
    await screen.findByText('The session ended');
    for (const [sql, answer] of [
      ['DELETE t', 'Cancel'],
      ['PRINT 2', 'Run anyway'],
    ]) {
      await fill('SQL', sql);
      await press('Run');
      await press(answer);
    }
    await waitFor(() => expect(sentByEditor(server)).toEqual(['BEGIN TRAN', 'PRINT 2']));
  });
});
