import { setImmediate as nextTurn } from 'node:timers/promises';
import { bytes, slices } from '@test/support/tds/bytes';
import { eventsOf, messagesIn, rowsOf } from '@test/support/tds/events';
import { connectInMemory } from '@test/support/tds/memoryServer';
import { packets } from '@test/support/tds/packets';
import { sqlOf, transactionOf } from '@test/support/tds/requests';
import * as token from '@test/support/tds/tokens';

const { Command, Done, done, selectInts } = token;
const DESCRIPTOR = '0102030405060788';
const thousandRows = () => slices(packets(selectInts([...Array(1000).keys()])), 100);

afterEach(() => jest.restoreAllMocks());

describe('a reply', () => {
  it('gives results, counts and messages in the order that they were sent', async () => {
    const { client, server } = await connectInMemory();
    const failure = token.error(547, 'Conflict.', { line: 3, procedure: 'audit' });
    server.answer(done(Done.MORE | Done.COUNT, 2, Command.UPDATE), token.info('half'), failure, selectInts([3]));
    expect(await eventsOf(client, 'a batch')).toMatchObject([
      { kind: 'rowCount', count: 2 },
      { message: { kind: 'info', text: 'half' } },
      { message: { kind: 'error', text: 'Conflict.', number: 547, severity: 16, line: 3, procedure: 'audit' } },
      { columns: [{ name: 'n', type: { name: 'int' } }] },
      { rows: [['3']] },
      { kind: 'rowCount', count: 1 },
    ]);
  });

  it('reports a statement that failed with no message', async () => {
    const { client, server } = await connectInMemory();
    server.answer(done(Done.SRVERROR));
    expect(messagesIn(await eventsOf(client, 'a batch'))).toMatchObject([{ kind: 'error' }]);
  });

  it('gives an output parameter that spans many reads', async () => {
    const { client, server } = await connectInMemory();
    const blob = Buffer.alloc(5_000_000, 'abcdefg');
    const output = token.returnValue('@blob', bytes(token.VARBINARY_MAX_TYPE, token.plpValue(blob)));
    server.answerWith(slices(packets(bytes(output, done())), 60_000));
    const [{ value }] = await eventsOf(client, 'a call');
    expect(blob.equals(value)).toBe(true);
  });

  it('is not read on while the caller is busy', async () => {
    const { client, server } = await connectInMemory();
    const reads = thousandRows();
    server.answerWith(reads);
    client.query('many rows', { onEvent: () => new Promise(() => {}) });
    await nextTurn();
    expect(server.unread).toHaveLength(reads.length - 1);
  });

  it('leaves timers their turn, however fast it arrives', async () => {
    const { client, server } = await connectInMemory();
    let now = 0;
    jest.spyOn(Date, 'now').mockImplementation(() => now++);
    server.answerWith(thousandRows());
    const unreadAtTimer = new Promise((resolve) => setTimeout(() => resolve(server.unread.length)));
    await rowsOf(client, 'many rows');
    expect(await unreadAtTimer).toBeGreaterThan(0);
  });
});

describe('a request', () => {
  it('waits until the reply before it has been read', async () => {
    const { client, server } = await connectInMemory();
    eventsOf(client, 'first');
    eventsOf(client, 'second');
    await nextTurn();
    expect(server.received.map(sqlOf)).toEqual(['first']);
  });

  it('gets its own reply when several were made at once', async () => {
    const { client, server } = await connectInMemory();
    server.answer(selectInts([1]));
    server.answer(selectInts([2]));
    expect(await Promise.all([rowsOf(client, 'first'), rowsOf(client, 'second')])).toEqual([[['1']], [['2']]]);
  });

  it('is cut into packets of the size that the server set', async () => {
    const { client, server } = await connectInMemory(token.loginAccepted(token.packetSizeChange(512)));
    server.answer(done());
    await eventsOf(client, 'x'.repeat(500));
    expect(server.received[0].packetLengths).toEqual([512, 512, 22]);
  });

  it('names the transaction for as long as that is open', async () => {
    const { client, server } = await connectInMemory();
    server.answer(token.beginTransaction(DESCRIPTOR), done());
    server.answer(token.rollBackTransaction(DESCRIPTOR), done());
    server.answer(done());
    await Promise.all(['BEGIN TRAN', 'ROLLBACK', 'SELECT'].map((sql) => eventsOf(client, sql)));
    expect(server.received.map(transactionOf)).toEqual(['0'.repeat(16), DESCRIPTOR, '0'.repeat(16)]);
  });
});

describe('the end of a session', () => {
  it.each([
    ['hangs up', null],
    ['speaks unasked', packets(token.error(596, 'The session is in the kill state.'))],
  ])('is noticed while idle when the server %s', async (_, read) => {
    const { client, server } = await connectInMemory();
    server.send([read]);
    expect(await client.ended).toMatchObject({ stage: 'query', code: 'linkLost' });
    expect(client.isOpen).toBe(false);
  });

  it('is no failure after close', async () => {
    const { client, server } = await connectInMemory();
    client.close();
    expect(await client.ended).toBeUndefined();
    expect(server.isClosedByClient).toBe(true);
  });

  it('fails the waiting requests without sending them', async () => {
    const { client, server } = await connectInMemory();
    server.answerWith([null]);
    const outcomes = await Promise.allSettled([eventsOf(client, 'first'), eventsOf(client, 'second')]);
    expect(outcomes.map(({ reason }) => reason.code)).toEqual(['linkLost', 'linkLost']);
    expect(server.received.map(sqlOf)).toEqual(['first']);
  });

  it('fails a request whose caller is still busy', async () => {
    const { client, server } = await connectInMemory();
    server.answer(selectInts([1]));
    const query = client.query('SELECT 1', { onEvent: () => new Promise(() => client.close()) });
    await expect(query).rejects.toMatchObject({ code: 'linkLost' });
  });

  it('still tells that a transaction was open', async () => {
    const { client, server } = await connectInMemory();
    server.answerWith([packets(bytes(token.beginTransaction(DESCRIPTOR), done())), null]);
    await eventsOf(client, 'BEGIN TRAN');
    await client.ended;
    expect(client.inTransaction).toBe(true);
  });
});
