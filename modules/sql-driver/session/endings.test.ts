import { bytes } from '@test/support/tds/bytes';
import { eventsOf } from '@test/support/tds/events';
import { connectInMemory } from '@test/support/tds/memoryServer';
import { packets } from '@test/support/tds/packets';
import * as token from '@test/support/tds/tokens';

const { Command, Done, done } = token;
const COLUMNS = token.colMetadata(['n', token.INT_TYPE]);
const ROW = token.row(token.intValue(1));
const DESCRIPTOR = '0100000000000000';

describe('the end of a result set', () => {
  const selectDone = (status: number, count = 0) => done(status, count, Command.SELECT);
  const more = (command: number) => done(Done.MORE, 0, command);
  const [NO_COUNT, CATCH] = [more(Command.SELECT), done(0, 0, Command.CATCH)];
  const WHOLE = { kind: 'uncountedEnd', whole: true };
  const BROKEN_OFF = { kind: 'uncountedEnd', whole: false };

  it.each([
    ['with a count', [ROW, selectDone(Done.COUNT, 1)], { kind: 'rowCount', count: 1 }],
    ['with no rows', [selectDone(Done.COUNT, 0)], { kind: 'rowCount', count: 0 }],
    ['under NOCOUNT', [ROW, selectDone(0, 1)], WHOLE],
    ['at an error', [ROW, token.error(8134, 'Zero.'), selectDone(Done.ERROR)], BROKEN_OFF],
    ['at an error that CATCH took', [ROW, selectDone(Done.COUNT, 0)], BROKEN_OFF],
    ['at an error that CATCH took under NOCOUNT', [ROW, selectDone(0)], BROKEN_OFF],
    ['at an error that CATCH took before the first row', [NO_COUNT, CATCH], BROKEN_OFF],
    ['at an error that the caller’s CATCH took', [NO_COUNT, more(Command.EXECUTE), CATCH], BROKEN_OFF],
    ['at an error that CATCH took from an OUTPUT clause', [ROW, more(Command.UPDATE), CATCH], BROKEN_OFF],
    ['with no rows, when CATCH took a later error', [NO_COUNT, more(Command.THROW), CATCH], WHOLE],
    ['with no rows, at the end of a procedure', [NO_COUNT, done(0, 0, Command.EXECUTE)], WHOLE],
  ])('is told %s', async (_, tokens, ending) => {
    const { client, server } = await connectInMemory();
    server.answer(COLUMNS, ...tokens);
    expect((await eventsOf(client, 'SELECT')).at(-1)).toEqual(ending);
  });

  it('is told before the next set starts', async () => {
    const { client, server } = await connectInMemory();
    server.answer(COLUMNS, NO_COUNT, COLUMNS, selectDone(0));
    expect(await eventsOf(client, 'SELECT')).toMatchObject([{ kind: 'columns' }, WHOLE, { kind: 'columns' }, WHOLE]);
  });

  it.each(['d1', 'd2', 'd1 04 01'])('is not the end of the reply when the cut row %s follows', async (cutRow) => {
    const { client, server } = await connectInMemory();
    server.answer(COLUMNS, done(), bytes(cutRow));
    await expect(eventsOf(client, 'SELECT')).rejects.toMatchObject({ code: 'protocol' });
  });
});

describe('a fatal error', () => {
  const FATAL = token.error(824, 'A page is damaged.', { severity: 24 });
  const KILLED = token.error(596, 'The session is in the kill state.', { severity: 21 });
  const EXPLAINED = { code: 'linkLost', message: expect.stringContaining('A page is damaged.') };

  it.each([
    ['finishes its reply', [packets(bytes(FATAL, KILLED, done(Done.SRVERROR)))]],
    ['sends no DONE', [packets(FATAL)]],
    ['hangs up inside its reply', [packets(bytes(COLUMNS, ROW, FATAL), { ends: false }), null]],
  ])('is named in the failure when the server %s', async (_, reads) => {
    const { client, server } = await connectInMemory();
    server.answerWith(reads);
    await expect(eventsOf(client, 'SELECT')).rejects.toMatchObject(EXPLAINED);
  });

  it('is named when it comes while the session is idle', async () => {
    const { client, server } = await connectInMemory();
    server.send([packets(FATAL)]);
    expect(await client.ended).toMatchObject(EXPLAINED);
  });

  it('is named when it answers a cancel', async () => {
    const { client, server } = await connectInMemory();
    server.answerWith([packets(COLUMNS, { ends: false })]);
    server.answer(FATAL, done(Done.SRVERROR));
    await expect(client.query('SELECT', { onEvent: () => client.cancel() })).rejects.toMatchObject(EXPLAINED);
  });

  it('keeps the next request from being sent', async () => {
    const { client, server } = await connectInMemory();
    server.answer(FATAL, done(Done.SRVERROR));
    await Promise.allSettled([eventsOf(client, 'first'), eventsOf(client, 'second')]);
    expect(server.received).toHaveLength(1);
  });

  it('still tells that a transaction was open', async () => {
    const { client, server } = await connectInMemory();
    server.answer(token.beginTransaction(DESCRIPTOR), FATAL, token.rollBackTransaction(DESCRIPTOR), done(Done.ERROR));
    await eventsOf(client, 'BEGIN TRAN; SELECT').catch(() => {});
    expect(client.inTransaction).toBe(true);
  });
});

it('does not explain a lost link by an error that results followed', async () => {
  const { client, server } = await connectInMemory();
  const reply = bytes(token.error(8134, 'Zero.'), done(Done.MORE | Done.ERROR), COLUMNS);
  server.answerWith([packets(reply, { ends: false }), null]);
  await expect(eventsOf(client, 'a batch')).rejects.toMatchObject({ message: 'The server closed the connection.' });
});
