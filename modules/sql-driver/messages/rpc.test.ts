import { bytes, utf16 } from '@test/support/tds/bytes';
import { eventsOf, rowsOf } from '@test/support/tds/events';
import { connectInMemory } from '@test/support/tds/memoryServer';
import { bodyOf } from '@test/support/tds/requests';
import { collationChange, done, loginAccepted, selectInts } from '@test/support/tds/tokens';

const parameter = (type, value, name = '@p') => ({ name, type, value });
const statement = (...parameters) => ({ sql: 'SELECT 1', parameters });
const INT = { name: 'int' };

async function sent(calls, loginReply?) {
  const { client, server } = await connectInMemory(loginReply);
  server.answer(done());
  await eventsOf(client, calls);
  return bodyOf(server.received[0]);
}

it.each([
  [{ name: 'decimal', precision: 19, scale: 4 }, 'decimal(19,4)'],
  [{ name: 'int', precision: 10, scale: 0 }, 'int'],
  [{ name: 'datetime2', precision: 23, scale: 3 }, 'datetime2(3)'],
  [{ name: 'nvarchar' }, 'nvarchar(max)'],
  [{ name: 'image' }, 'varbinary(max)'],
])('declares %j as %s', async (type, declared) => {
  const body = await sent([statement({ ...parameter(type, null), output: true })]);
  expect(body.includes(utf16(`@p ${declared} OUTPUT`))).toBe(true);
});

it('puts several calls in one request', async () => {
  const calls = ['a', 'b'].map((procedure) => ({ procedure, parameters: [] }));
  expect(await sent(calls)).toEqual(bytes('0100 6100 0000', 'ff', '0100 6200 0000'));
});

it('encodes varchar in the collation that the server announced', async () => {
  const cyrillic = '1904d00000';
  const call = statement(parameter({ name: 'varchar', length: 1 }, 'П'));
  const body = await sent([call], loginAccepted(collationChange(cyrillic)));
  expect(body.subarray(-8)).toEqual(bytes(cyrillic, '0100 cf'));
});

it.each([
  ['a number out of range', [parameter(INT, '2147483648')], '@p: Enter a number from'],
  ['text that is too long', [parameter({ name: 'nvarchar', length: 2 }, 'abc')], 'too long'],
  ['text outside the code page', [parameter({ name: 'varchar', length: 20 }, 'سلام 東京')], 'code page 1252'],
  ['a datetime that would be rounded', [parameter({ name: 'datetime' }, '2026-04-03 10:00:00.001')], 'rounded'],
  ['a type that cannot be declared', [parameter({ name: 'nvarchar', length: 4001 }, '')], 'no type nvarchar(4001)'],
  ['SQL in a name', [parameter(INT, '1', '@p int) DROP TABLE t --')], 'not a parameter name'],
  ['2,099 parameters', Array(2099).fill(parameter(INT, '1')), 'at most 2098'],
])('refuses %s, and sends none of the calls', async (_, parameters, problem) => {
  const { client, server } = await connectInMemory();
  await expect(eventsOf(client, [statement(), statement(...parameters)])).rejects.toMatchObject({
    stage: 'query',
    code: 'invalid',
    message: expect.stringContaining(problem),
  });
  expect(server.received).toEqual([]);
});

it('stays usable after it has refused a request', async () => {
  const { client, server } = await connectInMemory();
  server.answer(selectInts([7]));
  await expect(eventsOf(client, [])).rejects.toMatchObject({ code: 'invalid' });
  expect(await rowsOf(client, 'SELECT 7')).toEqual([['7']]);
});
