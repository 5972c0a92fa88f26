import { numberRows, numbers, printed, serverError, startOfNumbers } from '@test/fakes/replyEvents';
import { createFakeServer, type Replies } from '@test/support/fakeServer';
import { saveConnection } from '@test/support/saveConnection';
import { createServices } from '../createServices';
import { LIVENESS_QUERY } from '../links/Session';

async function openEditor(replies?: Replies) {
  const server = createFakeServer(replies);
  const services = createServices(server.ports);
  const editor = services.editor.openSession((await saveConnection(services)).id);
  return { editor, server, state: editor.state.current };
}

/** The start of a result set, with something happening before its other rows. */
function interruptedBy(interrupt: () => void) {
  const events = [startOfNumbers, numberRows(2)];
  return Object.defineProperty(events, events.length, {
    get() {
      interrupt();
      return numberRows(2);
    },
  });
}

const loseLink = (client) => client.loseLink();

describe('running', () => {
  it('sends each batch as typed, as often as its GO says', async () => {
    const { editor, server } = await openEditor();
    await editor.run("select  'a' -- note\nGO 2\nPRINT 2");
    expect(server.sent()).toEqual(["select  'a' -- note", "select  'a' -- note", 'PRINT 2']);
  });

  it('sends only the selection', async () => {
    const { editor, server } = await openEditor();
    await editor.run('DELETE t; SELECT 1; DROP TABLE t', { start: 10, end: 18 });
    expect(server.sent()).toEqual(['SELECT 1']);
  });

  it('runs nothing when only white space is selected', async () => {
    const { editor } = await openEditor();
    await expect(editor.run('DELETE t', { start: 6, end: 7 })).rejects.toThrow('no statement to run');
  });

  it('goes on to the next batch after an error, as SSMS does', async () => {
    const { editor, server } = await openEditor({ bad: [serverError()] });
    await editor.run('bad\nGO\nPRINT 2');
    expect(server.sent()).toEqual(['bad', 'PRINT 2']);
  });

  it('keeps one session from run to run', async () => {
    const { editor, server } = await openEditor();
    await editor.run('PRINT 1');
    await editor.run('PRINT 2');
    expect(server.clients).toHaveLength(1);
  });

  it('refuses a second run while one is under way', async () => {
    const { editor, server } = await openEditor();
    await Promise.allSettled([editor.run('DELETE t'), editor.run('DELETE t')]);
    expect(server.sent()).toEqual(['DELETE t']);
  });

  it('sends nothing once it is closed while connecting', async () => {
    const { editor, server } = await openEditor();
    const running = editor.run('DELETE t');
    editor.close();
    await expect(running).rejects.toMatchObject({ code: 'cancelled' });
    expect(server.sent()).toEqual([]);
  });
});

describe('error lines', () => {
  it('count from the top of the text, across batches and a selection', async () => {
    const { editor } = await openEditor({ 'SELECT\n1/0': [serverError({ line: 2 })] });
    const text = 'PRINT 1\nPRINT 2\nGO\n\nSELECT\n1/0';
    const run = await editor.run(text, { start: 8, end: text.length });
    expect(run.messages).toMatchObject([{ line: 6 }]);
  });

  it.each([
    ['EXEC p', { procedure: 'p', line: 1 }],
    ['CREATE OR ALTER PROC p AS bad', { procedure: '', line: 3 }],
  ])('that name a procedure in %s become %j', async (batch, place) => {
    const { editor } = await openEditor({ [batch]: [serverError({ procedure: 'p', line: 1 })] });
    expect((await editor.run(`PRINT 1\nGO\n${batch}`)).messages).toMatchObject([place]);
  });
});

describe('the row limit', () => {
  it('stops a plain SELECT early, and still runs the next batch', async () => {
    const { editor } = await openEditor({ 'SELECT n FROM t': numbers(1500), 'PRINT 2': [printed('2')] });
    expect(await editor.run('SELECT n FROM t\nGO\nPRINT 2')).toMatchObject({
      resultSets: [{ rows: { length: 1000 }, truncated: true, incomplete: false }],
      messages: [{ text: '2' }],
      failure: undefined,
    });
  });

  it('lets an UPDATE after a long SELECT run', async () => {
    const sql = 'SELECT n FROM t UPDATE t SET n = 0';
    const { editor } = await openEditor({ [sql]: [...numbers(1500), { kind: 'rowCount', count: 7 }] });
    expect((await editor.run(sql)).messages.at(-1)).toEqual({ kind: 'rowCount', count: 7, returned: false });
  });

  it('sends no cancel into an open transaction', async () => {
    const { editor } = await openEditor({ 'SELECT n FROM t': numbers(1500) });
    const run = await editor.run('BEGIN TRAN\nGO\nSELECT n FROM t');
    expect(run.resultSets[0].totalRows).toBe(1500);
  });
});

describe('Cancel', () => {
  it('marks the set that it cut', async () => {
    const { editor } = await openEditor({ 'SELECT n FROM t': interruptedBy(() => editor.cancel()) });
    expect(await editor.run('SELECT n FROM t')).toMatchObject({
      resultSets: [{ rows: { length: 2 }, incomplete: true }],
      failure: { code: 'cancelled' },
    });
  });

  it('leaves the repeats and the later batches unsent', async () => {
    const { editor, server } = await openEditor({ WAITFOR: () => editor.cancel() });
    await editor.run('WAITFOR\nGO 3\nDELETE t');
    expect(server.sent()).toEqual(['WAITFOR']);
  });
});

describe('a lost session', () => {
  it('marks the set that it cut', async () => {
    const { editor } = await openEditor({ 'SELECT n FROM t': (client) => interruptedBy(() => client.loseLink()) });
    expect(await editor.run('SELECT n FROM t')).toMatchObject({
      resultSets: [{ incomplete: true }],
      failure: { code: 'linkLost' },
    });
  });

  it('is replaced by the next run when it held nothing', async () => {
    const { editor, server } = await openEditor({ 'SELECT 1': loseLink });
    await editor.run('SELECT 1');
    await editor.run('SELECT 2');
    expect(server.clients.map((client) => client.requests)).toEqual([['SELECT 1'], ['SELECT 2']]);
  });

  it('gets neither its batch again nor the rest of the script', async () => {
    const { editor, server } = await openEditor({ 'DELETE t': loseLink });
    await editor.run('DELETE t\nGO\nDROP TABLE t');
    expect(server.sent()).toEqual(['DELETE t']);
  });

  it('leaves the outcome of a COMMIT unknown', async () => {
    const { editor, state } = await openEditor({ COMMIT: loseLink });
    await editor.run('BEGIN TRAN\nGO\nCOMMIT');
    expect(state().loss).toMatchObject({ outcomeUnknown: true, transaction: true });
  });

  it.each([
    ['BEGIN TRAN', { transaction: true }],
    ['SELECT 1 n INTO #work', { traces: ['tempTables'] }],
    ['SET IMPLICIT_TRANSACTIONS ON', { traces: ['options'] }],
    ["EXECUTE AS USER = 'guest'", { traces: ['options'] }],
    ['USE archive', { database: { lost: 'archive', next: 'shop' } }],
  ])('after %s holds the next statement back and tells what was lost', async (sql, loss) => {
    const { editor, server, state } = await openEditor({
      'USE archive': (client) => Object.assign(client, { database: 'archive' }),
    });
    await editor.run(sql);
    server.loseLinks();
    await expect(editor.run('DELETE t')).rejects.toMatchObject({ code: 'needsUser' });
    expect(state().loss).toMatchObject({ outcomeUnknown: false, ...loss });
  });

  it.each(['UPDATE t SET n = 1', 'SET @n += 1', 'SET NOCOUNT ON', "SELECT '#work'"])(
    'after %s lost nothing',
    async (sql) => {
      const { editor, server } = await openEditor();
      await editor.run(sql);
      server.loseLinks();
      expect((await editor.run('SELECT 2')).failure).toBeUndefined();
    },
  );

  it('holds back a run that starts while the check on return is finding the transaction gone', async () => {
    const { editor, server } = await openEditor({
      [LIVENESS_QUERY]: (client) => Promise.resolve(client).then(loseLink),
    });
    await editor.run('BEGIN TRAN');
    server.ports.inForeground.set(false);
    server.ports.inForeground.set(true);
    await expect(editor.run('DELETE t')).rejects.toMatchObject({ code: 'needsUser' });
  });

  it('shows no old result for a run that could not connect', async () => {
    const { editor, server, state } = await openEditor();
    await editor.run('SELECT 2');
    server.ports.networkId.set(null);
    server.loseLinks();
    await expect(editor.run('SELECT 3')).rejects.toMatchObject({ code: 'offline' });
    expect(state().run).toBeUndefined();
  });

  it('is replaced once the user has accepted the loss', async () => {
    const { editor, server } = await openEditor({ 'DELETE t': loseLink });
    await editor.run('DELETE t');
    editor.acceptLoss();
    await editor.run('SELECT 2');
    expect(server.clients[1].requests).toEqual(['SELECT 2']);
  });
});
