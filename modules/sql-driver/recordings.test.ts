import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { valueText } from '@core/values/valueText';
import { bytes, slices } from '@test/support/tds/bytes';
import { columnsIn, eventsOf, rowsOf } from '@test/support/tds/events';
import { ANY_LOGIN, connectInMemory, MemoryServer } from '@test/support/tds/memoryServer';
import { selectInts } from '@test/support/tds/tokens';
import { TdsClient } from './tdsClient';

const FOLDER = path.join(__dirname, '../../test/recordings');
const NAMES = readdirSync(FOLDER).flatMap((file) => file.match(/.*(?=\.json$)/) ?? []);
const WITH_OWN_TEST = /^(cancel|login-|transaction-|use-database|rpc-procedure)/;

function load(name: string) {
  const { exchanges, expected } = JSON.parse(readFileSync(path.join(FOLDER, `${name}.json`), 'utf8'));
  const sentBy = (side: string) => exchanges.filter(({ from }) => from === side).map(({ hex }) => bytes(hex));
  return { requests: sentBy('client'), replies: sentBy('server'), expected };
}

/** The driver's events in the shape of a recording's `expected.events`. */
function asRecorded(events) {
  const recorded = [];
  for (const { kind, columns, rows, message, value } of events) {
    if (kind === 'columns')
      recorded.push({ kind: 'resultSet', columns: columns.map(({ name }) => ({ name })), rows: [] });
    if (kind === 'rows') recorded.at(-1).rows.push(...rows.map((row) => row.map((cell) => cell && valueText(cell))));
    if (kind === 'returnStatus') recorded.push({ kind, value: String(value) });
    if (message?.kind === 'info') recorded.push({ kind: 'info', message: message.text });
    if (message?.kind === 'error') recorded.push({ kind: 'error', message: message.text, number: message.number });
  }
  return recorded;
}

async function replay(name: string, readSize = 65_536) {
  const recording = load(name);
  const { client, server } = await connectInMemory();
  for (const reply of recording.replies) server.answerWith(slices(reply, readSize));
  return { client, server, ...recording };
}

describe.each([1, 2, 3, 7, 64, 4097, 65_536])('in reads of %i bytes', (readSize) => {
  function replayLogin(name: string) {
    const server = new MemoryServer();
    for (const reply of load(name).replies) server.answerWith(slices(reply, readSize));
    return new TdsClient(server.network).connect(ANY_LOGIN);
  }

  it.each(NAMES.filter((name) => !WITH_OWN_TEST.test(name)))('%s gives its expected values', async (name) => {
    const { client, expected } = await replay(name, readSize);
    expect(expected.events).toMatchObject(asRecorded(await eventsOf(client, 'recorded')));
  });

  it('login-ok logs in', async () => {
    expect(await replayLogin('login-ok')).toMatchObject({ product: 'Microsoft SQL Server', version: '12.0.2000' });
  });

  it('login-failed gives the server’s message', async () => {
    const [{ message }] = load('login-failed').expected.events;
    await expect(replayLogin('login-failed')).rejects.toMatchObject({ code: 'signInRefused', message });
  });

  it('rpc-procedure gives its row, return value and output parameters', async () => {
    const { client } = await replay('rpc-procedure', readSize);
    expect(await eventsOf(client, 'recorded')).toMatchObject([
      { kind: 'columns' },
      { kind: 'rows', rows: [['21']] },
      { kind: 'rowCount', count: 1 },
      { kind: 'returnStatus', value: 7 },
      { kind: 'output', name: '@b', value: '42' },
      { kind: 'output', name: '@s', value: 'é😀' },
    ]);
  });

  it('use-database changes the database', async () => {
    const { client } = await replay('use-database', readSize);
    await eventsOf(client, 'recorded');
    expect(client.database).toBe('master');
  });

  it('transaction-envchange opens and ends two transactions', async () => {
    const { client, replies } = await replay('transaction-envchange', readSize);
    const states = [];
    for (const _ of replies) states.push(await eventsOf(client, 'recorded').then(() => client.inTransaction));
    expect(states).toEqual([true, true, false, true, false]);
  });

  it.each(['transaction-envchange', 'transaction-sql'])('%s counts its updated rows', async (name) => {
    const { client, replies, expected } = await replay(name, readSize);
    const events = await Promise.all(replies.map(() => eventsOf(client, 'recorded')));
    expect(events.flat()).toEqual([{ kind: 'rowCount', count: Number(expected.rowsAffected) }]);
  });

  it('cancel is read up to its acknowledgement', async () => {
    const { client, server } = await connectInMemory();
    server.answerWith([]);
    server.answerWith(slices(load('cancel').replies[0], readSize));
    server.answer(selectInts([7]));
    const query = eventsOf(client, 'recorded');
    await server.nextMessage();
    client.cancel();
    await expect(query).rejects.toMatchObject({ code: 'cancelled' });
    expect(await rowsOf(client, 'next')).toEqual([['7']]);
  });
});

it('names the spatial types of type-spatial', async () => {
  const { client } = await replay('type-spatial');
  const types = columnsIn(await eventsOf(client, 'recorded')).map(({ type }) => type.name);
  expect(types).toEqual(['geometry', 'nvarchar', 'geography', 'nvarchar']);
});

it('calls a procedure with the bytes that tedious sent', async () => {
  const { client, server, requests } = await replay('rpc-procedure');
  const parameters = [
    { name: '@a', type: { name: 'int' }, value: '21' },
    { name: '@b', type: { name: 'int' }, value: null, output: true },
    { name: '@s', type: { name: 'nvarchar', length: 20 }, value: null, output: true },
  ];
  await eventsOf(client, [{ procedure: 'dbo.p', parameters }]);
  expect(server.received[0].payload).toEqual(requests[0].subarray(8));
});
