import { UTF8 } from '@core/ports/values/codePage';
import { realText } from '@core/ports/values/numbers';
import { valueText } from '@core/values/valueText';
import { browserRequest, readInstancePort } from '@modules/sql-driver/connect/browser';
import { readPreloginEncryption } from '@modules/sql-driver/messages/prelogin';
import { codePageOf } from '@modules/sql-driver/text/collation';
import { TokenParser } from '@modules/sql-driver/tokens/tokenParser';
import { readCorpusJson } from '@test/support/corpus';
import { bytes, integer, slices } from '@test/support/tds/bytes';
import { columnsIn, messagesIn, rowsIn } from '@test/support/tds/events';
import { HEADER_LENGTH } from '@test/support/tds/packets';
import { colMetadata, LATIN1, row } from '@test/support/tds/tokens';

const entriesOf = (...files: string[]) => files.flatMap((file) => readCorpusJson('tds', `${file}.json`));
const replies = entriesOf('spec', 'drivers').filter(({ direction }) => direction === 'server-to-client');
const isPrelogin = ({ decoded }) => 'option' in decoded[0];
const payloadOf = ({ framing, hex }) => bytes(hex).subarray(framing === 'packet' ? HEADER_LENGTH : 0);

function typeInfoOf({ type, typeId, maxLength }) {
  if (type.includes('CHAR')) return bytes(typeId, integer(maxLength, 2), LATIN1);
  return maxLength === undefined ? bytes(typeId) : bytes(typeId, maxLength);
}

/** The entry as this driver would receive it: after its columns, and without the table of encryption keys. */
function inContext(entry) {
  const payload = payloadOf(entry);
  const { columns, columnEncryptionNegotiated } = entry.context ?? {};
  if (columns) return bytes(colMetadata(...columns.map((column) => ['', typeInfoOf(column)])), payload);
  return columnEncryptionNegotiated ? bytes(payload.subarray(0, 3), payload.subarray(5)) : payload;
}

function parseByteByByte(payload: Uint8Array) {
  const parser = new TokenParser();
  const tokens = slices(payload, 1).flatMap((byte) => parser.push([byte]));
  return {
    isWhole: !parser.isInsideToken,
    names: columnsIn(tokens).flatMap(({ name }) => name || []),
    rows: rowsIn(tokens).map((values) => values.map((value) => value && valueText(value))),
    messages: messagesIn(tokens).map(({ number, text }) => [number, text]),
  };
}

/** The corpus gives numbers as JSON, and so a real as the float that it widens to. */
function asText(value) {
  if (typeof value !== 'number') return value;
  return Number.isInteger(value) || Math.fround(value) !== value ? String(value) : realText(value);
}

it.each(replies.filter((entry) => !isPrelogin(entry)))('reads all of: $description', (entry) => {
  expect(parseByteByByte(inContext(entry))).toEqual({
    isWhole: true,
    names: entry.decoded.flatMap(({ columns = [] }) => columns.flatMap(({ name }) => name || [])),
    rows: entry.decoded.flatMap(({ values }) => (values ? [values.map(asText)] : [])),
    messages: entry.decoded.flatMap(({ number, message }) => (message ? [[number, message]] : [])),
  });
});

it.each(replies.filter(isPrelogin))('finds the answer about encryption in: $description', (entry) => {
  const { data } = entry.decoded.find(({ option }) => option === 'ENCRYPTION');
  expect(readPreloginEncryption(payloadOf(entry))).toBe(Number(data));
});

describe('single values', () => {
  const entries = entriesOf('values');
  const TYPE_INFO = {
    'numeric(5,2)': '6c 05 05 02',
    'numeric(5,0)': '6c 05 05 00',
    float: '6d 08',
    real: '6d 04',
    smallmoney: '6e 04',
    date: '28',
    'time(7)': '29 07',
    smalldatetime: '6f 04',
    datetime: '6f 08',
    'datetime2(7)': '2a 07',
    'datetimeoffset(7)': '2b 07',
    rowversion: 'ad 0800',
    text: `23 ffffff7f ${LATIN1} 00`,
  };
  /** The corpus writes times in ISO 8601, without the zeros at their end. */
  const shortest = (text: string) => text.replace(/[T ]/g, '').replace(/(?<=\.\d+)0+(?=$|[+-])|:00$/, '');

  it.each(entries.filter(({ framing }) => framing === 'value'))('reads $meaning as a $description', (entry) => {
    const { rows } = parseByteByByte(bytes(colMetadata(['', TYPE_INFO[entry.context.sqlType]]), row(entry.hex)));
    expect(shortest(rows[0][0])).toBe(shortest(entry.meaning));
  });

  it.each(entries.filter(({ framing }) => framing === 'collation'))('finds $meaning in $description', (entry) => {
    const codePage = codePageOf(bytes(entry.hex));
    expect(codePage === UTF8 ? 'UTF-8' : `code page ${codePage}`).toBe(entry.meaning);
  });
});

describe('SQL Browser', () => {
  const entries = entriesOf('browser');
  const instances = entries.flatMap(({ hex, decoded = [] }) => decoded.map((instance) => ({ hex, ...instance })));

  it('asks for an instance as the specification does', () => {
    const { hex } = entries.find(({ description }) => description === 'CLNT_UCAST_INST request');
    expect(bytes(browserRequest('YUKONSTD'))).toEqual(bytes(hex));
  });

  it.each(instances.filter(({ tcp }) => tcp))('finds $InstanceName on port $tcp', ({ hex, InstanceName, tcp }) => {
    expect(readInstancePort(bytes(hex), InstanceName)).toBe(Number(tcp));
  });

  it.each(instances.filter(({ tcp }) => !tcp))('says that $InstanceName has no port', ({ hex, InstanceName }) => {
    expect(() => readInstancePort(bytes(hex), InstanceName)).toThrow('does not listen on TCP');
  });
});
