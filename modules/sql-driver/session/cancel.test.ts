import { bytes } from '@test/support/tds/bytes';
import { eventsOf, rowsIn, rowsOf } from '@test/support/tds/events';
import { connectInMemory } from '@test/support/tds/memoryServer';
import { Packet, packets } from '@test/support/tds/packets';
import { sqlOf } from '@test/support/tds/requests';
import * as token from '@test/support/tds/tokens';
import { CANCEL_PATIENCE_MS } from './exchange';

const { attentionAck, colMetadata, done, intValue, row, selectInts } = token;
const CANCELLED = { stage: 'query', code: 'cancelled' };
const FIRST_ROW = packets(bytes(colMetadata(['n', token.INT_TYPE]), row(intValue(1))), { ends: false });

afterEach(() => jest.useRealTimers());

/** Cancels a query at its first row. The server answers the attention with the given messages. */
async function cancelAtFirstRow(...messages: Uint8Array[]) {
  const { client, server } = await connectInMemory();
  server.answerWith([FIRST_ROW]);
  server.answerWith(messages.map((message) => packets(message)));
  const events = [];
  const onEvent = (event) => {
    events.push(event);
    if (event.kind === 'rows') client.cancel();
  };
  return { client, server, events, failure: client.query('many rows', { onEvent }).catch((error) => error) };
}

describe.each([
  ['cuts its rows short', [bytes(row(intValue(2)), attentionAck())]],
  ['had finished already', [bytes(row(intValue(2)), done()), attentionAck()]],
  ['stops inside a row', [bytes('d1 04 02'), attentionAck()]],
])('when the server %s', (_, messages) => {
  it('rejects, and gives no more rows', async () => {
    const { failure, events } = await cancelAtFirstRow(...messages);
    expect(await failure).toMatchObject(CANCELLED);
    expect(rowsIn(events)).toEqual([['1']]);
  });

  it('leaves the connection usable', async () => {
    const { client, server } = await cancelAtFirstRow(...messages);
    server.answer(selectInts([7]));
    expect(await rowsOf(client, 'SELECT 7')).toEqual([['7']]);
  });
});

it('still follows the transaction in the part that it discards', async () => {
  const { client, failure } = await cancelAtFirstRow(bytes(token.beginTransaction('0100000000000000'), attentionAck()));
  await failure;
  expect(client.inTransaction).toBe(true);
});

it('closes the session when the server stays silent', async () => {
  jest.useFakeTimers();
  const { client, failure } = await cancelAtFirstRow();
  await jest.advanceTimersByTimeAsync(CANCEL_PATIENCE_MS);
  expect(await failure).toMatchObject({ code: 'linkLost', message: expect.stringContaining('did not confirm') });
  expect(client.isOpen).toBe(false);
});

it('waits on while the rest of the reply keeps arriving', async () => {
  jest.useFakeTimers();
  const { server, failure } = await cancelAtFirstRow();
  for (const read of [packets(row(intValue(2)), { ends: false }), packets(attentionAck())]) {
    await jest.advanceTimersByTimeAsync(CANCEL_PATIENCE_MS - 1);
    server.send([read]);
  }
  expect(await failure).toMatchObject(CANCELLED);
});

it('does not wait for a caller that is still busy', async () => {
  const { client, server } = await connectInMemory();
  const aborter = new AbortController();
  server.answerWith([FIRST_ROW]);
  server.answer(attentionAck());
  const onEvent = () => new Promise(() => aborter.abort());
  await expect(client.query('many rows', { onEvent, signal: aborter.signal })).rejects.toMatchObject(CANCELLED);
});

it('cancels when the caller throws, and rethrows that', async () => {
  const { client, server } = await connectInMemory();
  const diskFull = new Error('The disk is full.');
  server.answerWith([FIRST_ROW]);
  server.answer(attentionAck());
  await expect(client.query('many rows', { onEvent: () => Promise.reject(diskFull) })).rejects.toBe(diskFull);
  expect(server.received[1].type).toBe(Packet.ATTENTION);
});

it('drops a waiting request alone, and at once', async () => {
  const { client, server } = await connectInMemory();
  const aborter = new AbortController();
  const [first, second, third] = [undefined, aborter.signal, undefined].map((signal, index) =>
    eventsOf(client, `request ${index + 1}`, signal),
  );
  await server.nextMessage();
  aborter.abort();
  await expect(second).rejects.toMatchObject(CANCELLED);
  server.answer(done());
  server.send([packets(done())]);
  await Promise.all([first, third]);
  expect(server.received.map(sqlOf)).toEqual(['request 1', 'request 3']);
});

it('sends nothing of a request that is cancelled straight after it was made', async () => {
  const { client, server } = await connectInMemory();
  const query = eventsOf(client, 'DELETE FROM orders');
  client.cancel();
  await expect(query).rejects.toMatchObject(CANCELLED);
  expect(server.received).toEqual([]);
});

it('does nothing when no request is running', async () => {
  const { client, server } = await connectInMemory();
  server.answer(selectInts([7]));
  client.cancel();
  expect(await rowsOf(client, 'SELECT 7')).toEqual([['7']]);
});

it('withdraws a call that is still going out', async () => {
  const { client, server } = await connectInMemory();
  const parameters = [{ name: '@blob', type: { name: 'image' }, value: new Uint8Array(1_000_000) }];
  server.onPacket = () => client.cancel();
  server.answer(done(token.Done.ERROR));
  await expect(eventsOf(client, [{ procedure: 'store', parameters }])).rejects.toMatchObject(CANCELLED);
  expect(server.received).toMatchObject([{ status: 0x03, packetLengths: [4096, 4096] }]);
});

it('never sends only the start of a batch', async () => {
  const { client, server } = await connectInMemory();
  const sql = `DELETE FROM orders ${' '.repeat(10_000)} WHERE id = 1`;
  server.onPacket = () => client.cancel();
  server.answerWith([]);
  server.answer(attentionAck());
  await expect(eventsOf(client, sql)).rejects.toMatchObject(CANCELLED);
  expect(sqlOf(server.received[0])).toBe(sql);
});
