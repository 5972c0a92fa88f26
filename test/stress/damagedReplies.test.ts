import { MAX_ROW_BYTES } from '@modules/sql-driver/bytes/streamReader';
import { bytes, integer, slices, utf16, withLength } from '@test/support/tds/bytes';
import { eventsOf } from '@test/support/tds/events';
import { connectInMemory } from '@test/support/tds/memoryServer';
import { packets } from '@test/support/tds/packets';
import * as token from '@test/support/tds/tokens';
import fc from 'fast-check';

const { colMetadata, Done, done, LATIN1, plpValue, row, VARBINARY_MAX_TYPE } = token;

const CELLS = [
  [token.INT_TYPE, token.intValue(7)],
  ['6a 09 13 04', '09 01 0102030405060708'],
  ['2b 07', '0a 0100000000 010000 d3ff'],
  ['6f 08', '08 01000000 02000000'],
  ['6d 08', '08 000000000000e07f'],
  [`a7 1000 ${LATIN1}`, withLength(2, '636166e9')],
  [`e7 ffff ${LATIN1}`, plpValue(utf16('東京'), { chunkSize: 3 })],
  ['62 491f0000', withLength(4, '6a 02 0502 01 96000000')],
];
const REPLY = bytes(
  token.databaseChange('shop'),
  colMetadata(...CELLS.map(([typeInfo]) => ['c', typeInfo])),
  row(...CELLS.map(([, value]) => value)),
  done(Done.MORE),
  token.info('half'),
  token.selectInts([1]),
);

/** How a query ends when the server sends these bytes and hangs up. */
async function failureOf(reply: Uint8Array, readSize = 65_536) {
  const { client, server } = await connectInMemory();
  server.answerWith([...slices(reply, readSize), null]);
  return eventsOf(client, 'a batch').then(
    () => undefined,
    (error) => error,
  );
}

const oneCell = (typeInfo, value) => packets(bytes(colMetadata(['c', typeInfo]), row(value), done()));

it('reports a lost link wherever the connection is cut', async () => {
  const whole = packets(REPLY, { size: 64 });
  for (let length = 0; length < whole.length; length++) {
    expect(await failureOf(whole.subarray(0, length))).toMatchObject({ stage: 'query', code: 'linkLost' });
  }
});

it('reports damage wherever a message ends too early', async () => {
  for (let length = 1; length < REPLY.length; length++) {
    expect(await failureOf(packets(REPLY.subarray(0, length)))).toMatchObject({ stage: 'query', code: 'protocol' });
  }
});

it('reads a reply with changed bytes to its end, or fails in words of its own', async () => {
  const whole = packets(REPLY, { size: 128 });
  const changes = fc.array(fc.tuple(fc.nat(whole.length - 1), fc.nat(255)), { minLength: 1, maxLength: 4 });
  const property = fc.asyncProperty(changes, fc.integer({ min: 1, max: 400 }), async (changed, readSize) => {
    const damaged = Buffer.from(whole);
    for (const [at, byte] of changed) damaged[at] = byte;
    const failure = await failureOf(damaged, readSize);
    expect(failure?.message ?? 'read').toMatch(/^read$|reply is damaged|closed the connection|larger than|collation/);
  });
  await fc.assert(property, { seed: 1433, numRuns: 2000 });
});

it.each([
  ['a packet of another protocol', Buffer.from('HTTP/1.1 400 Bad Request')],
  ['a packet shorter than its header', bytes('04 01 0004 0000 0100')],
  ['an unknown token', packets(bytes(0x42, done()))],
  ['a row before any columns', packets(bytes(row(token.intValue(1)), done()))],
  ['an acknowledgement of a cancel that nobody asked for', packets(token.attentionAck())],
  ['a packet size of 0', packets(bytes(token.packetSizeChange(0), done()))],
  ['an unknown type', oneCell('99', '')],
  ['an int of three bytes', oneCell(token.INT_TYPE, '03 010203')],
  ['a date after 9999', oneCell('28', '03 ffffff')],
  ['a time after midnight', oneCell('29 00', withLength(1, integer(86_400, 3)))],
  ['half a UTF-16 unit', oneCell(`e7 0800 ${LATIN1}`, '0300 610062')],
  ['three bytes in a varchar(2)', oneCell(`a7 0200 ${LATIN1}`, withLength(2, '616263'))],
  ['two characters in an nchar(1)', oneCell(`ef 0200 ${LATIN1}`, withLength(2, utf16('ab')))],
  ['three bytes in a varbinary(2)', oneCell('a5 0200', withLength(2, '010203'))],
  ['nine bytes in a decimal of five', oneCell('6a 05 09 00', '09 01 0102030405060708')],
  ['three bytes in a sql_variant of varbinary(2)', oneCell('62 491f0000', withLength(4, 'a5 02 0200 010203'))],
  ['a value shorter than announced', oneCell(VARBINARY_MAX_TYPE, plpValue(bytes('0102'), { total: 3 }))],
  ['a value longer than announced', oneCell(VARBINARY_MAX_TYPE, plpValue(bytes('0102'), { total: 1 }))],
])('closes the session at %s', async (_, reply) => {
  const { client, server } = await connectInMemory();
  server.answerWith([reply]);
  await expect(eventsOf(client, 'a batch')).rejects.toMatchObject({ code: 'protocol' });
  expect(server.isClosedByClient).toBe(true);
});

it.each([
  ['its length', integer(MAX_ROW_BYTES, 8)],
  ['the length of a chunk', bytes(integer(-2, 8), integer(MAX_ROW_BYTES, 4))],
])('refuses a value that takes its row past the limit as soon as it has read %s', async (_, start) => {
  const columns = colMetadata(['a', VARBINARY_MAX_TYPE], ['b', VARBINARY_MAX_TYPE]);
  const reply = packets(bytes(columns, row(plpValue(bytes('01')), start)), { ends: false });
  expect(await failureOf(reply)).toMatchObject({ code: 'tooLarge', message: expect.stringContaining('128 MB') });
});

it('gives up on a token that never ends', async () => {
  const sessionState = bytes('e4 ffffffff', new Uint8Array(5_000_000));
  expect(await failureOf(packets(sessionState, { ends: false }))).toMatchObject({ code: 'protocol' });
});
