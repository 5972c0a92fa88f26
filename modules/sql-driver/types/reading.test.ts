import { formatSqlType } from '@core/ports/sqlType';
import { bVarchar, bytes, integer, type Part, slices, usVarchar, utf16, withLength } from '@test/support/tds/bytes';
import { columnsIn, rowsIn } from '@test/support/tds/events';
import { colMetadata, INT_TYPE, intValue, LATIN1, plpValue, row } from '@test/support/tds/tokens';
import { TokenParser } from '../tokens/tokenParser';

// What the recordings lack, written from [MS-TDS].

const binary = (hex: string) => new Uint8Array(bytes(hex));
const TABLE_NAME = bytes(2, usVarchar('dbo'), usVarchar('notes'));
const pointed = (data: Part) => bytes(withLength(1, new Uint8Array(16)), new Uint8Array(8), withLength(4, data));
const udt = (schema: string, name: string) =>
  bytes('f0 7c03', bVarchar('shop'), bVarchar(schema), bVarchar(name), usVarchar('Assembly'));

/** Reads a row, byte by byte, that has the value and then a 9, which shows that the value took just its own bytes. */
function readBeforeNine(typeInfo: Part, value: Part) {
  const parser = new TokenParser();
  const reply = bytes(colMetadata(['value', typeInfo], ['n', INT_TYPE]), row(value, intValue(9)));
  const tokens = slices(reply, 1).flatMap((byte) => parser.push([byte]));
  return { type: formatSqlType(columnsIn(tokens)[0].type), rows: rowsIn(tokens) };
}

it.each([
  ['int', null, '1f', ''],
  ['tinyint', '255', '30', 'ff'],
  ['bit', '1', '32', '01'],
  ['smallint', '-2', '34', 'feff'],
  ['int', '-2147483648', '38', '00000080'],
  ['bigint', '9007199254740993', '7f', '0100000000002000'],
  ['real', '1.5', '3b', '0000c03f'],
  ['float', '-2.5', '3e', '00000000000004c0'],
  ['smallmoney', '7.0049', '7a', integer(70_049, 4)],
  ['money', '922337203685477.5807', '3c', 'ffffff7f ffffffff'],
  ['smalldatetime', '1900-01-02 01:01:00', '3a', '0100 3d00'],
  ['datetime', '1899-12-31 00:00:00.997', '3d', 'ffffffff 2b010000'],
  ['decimal(5,2)', '0.00', '6a 05 05 02', '05 00 00000000'],
  ['decimal(38,19)', '730450.0000000000000000000', '6a 11 26 13', withLength(1, 1, integer(730_450n * 10n ** 19n, 12))],
  ['time(0)', '23:59:59', '29 00', withLength(1, integer(86_399, 3))],
  ['time(4)', '23:59:59.0001', '29 04', withLength(1, integer(863_990_001, 4))],
  ['time(7)', '23:59:59.9999999', '29 07', withLength(1, integer(863_999_999_999, 5))],
  ['datetime2(7)', '2026-03-08 02:30:00.7654321', '2a 07', bytes(8, integer(90_007_654_321, 5), integer(739_682, 3))],
  ['datetimeoffset(7)', '0001-01-01 23:15:00.0000001 -00:45', '2b 07', '0a 0100000000 010000 d3ff'],
  ['uniqueidentifier', '00112233-4455-6677-8899-AABBCCDDEEFF', '24 10', '10 33221100554477668899AABBCCDDEEFF'],
  ['nvarchar(2)', '\ufeff\ud83d', `e7 0400 ${LATIN1}`, '0400 fffe 3dd8'],
  ['nvarchar(max)', 'a😀b', `e7 ffff ${LATIN1}`, plpValue(utf16('a😀b'), { chunkSize: 3, total: -2 })],
  ['text', 'café', bytes('23 ffffff7f', LATIN1, TABLE_NAME), pointed('636166e9')],
  ['text', null, bytes('23 ffffff7f', LATIN1, TABLE_NAME), '00'],
  ['ntext', '', bytes('63 feffff7f', LATIN1, TABLE_NAME), pointed('')],
  ['image', binary('ffd8'), bytes('22 ffffff7f', TABLE_NAME), pointed('ffd8')],
  ['xml', '<a/>', bytes('f1 01', bVarchar('shop'), bVarchar('dbo'), usVarchar('Orders')), plpValue(utf16('<a/>'))],
  ['hierarchyid', binary('6c60'), udt('sys', 'hierarchyid'), plpValue(binary('6c60'))],
  ['udt', binary('01'), udt('dbo', 'geometry'), plpValue(binary('01'))],
  ['sql_variant', null, '62 491f0000', '00000000'],
])('reads the %s %p', (type, expected, typeInfo, value) => {
  expect(readBeforeNine(typeInfo, value)).toEqual({ type, rows: [[expected, '9']] });
});

it.each([
  ['abc', `e7 07 ${LATIN1} 401f 610062006300`],
  ['Пр', 'a7 07 1904d00000 401f cff0'],
  ['12', '38 00 0c000000'],
  ['1.50', '6a 02 0502 01 96000000'],
  ['0001-01-02', '28 00 010000'],
  ['00:00:01.5', '29 01 01 0f0000'],
  ['0001-01-02 00:00:15', '2a 01 00 0f0000 010000'],
  ['0001-01-02 01:00:15 +01:00', '2b 01 00 0f0000 010000 3c00'],
  ['00112233-4455-6677-8899-AABBCCDDEEFF', '24 00 33221100554477668899AABBCCDDEEFF'],
  [binary('0102'), 'a5 02 401f 0102'],
])('reads %p from a sql_variant by its base type', (expected, value) => {
  expect(readBeforeNine('62 491f0000', withLength(4, value)).rows).toEqual([[expected, '9']]);
});

it.each([
  ['SQL_Latin1_General_CP437_CI_AS', '0904d00020', '9b', '¢'],
  ['SQL_Latin1_General_CP850_CI_AS', '0904d0002a', '9b', 'ø'],
  ['SQL_Latin1_General_CP1250_CI_AS', '0904d00052', 'b3', 'ł'],
  ['Latin1_General_CI_AS', '0904d00000', '80 81 9d', '€\x81\x9d'],
  ['Thai_CI_AS', '1e04d00000', 'a1', 'ก'],
  ['Chinese_PRC_Stroke_CI_AS', '0408d20000', 'c4e3', '你'],
  ['Chinese_Taiwan_Stroke_CI_AS', '0404d00000', 'a741', '你'],
  ['Korean_Wansung_CI_AS', '1204d00000', 'bec8', '안'],
  ['Croatian_CI_AS', '1a04d00000', 'e6', 'ć'],
  ['Serbian_Cyrillic_100_CI_AS', '1a0cd02000', 'e6', 'ж'],
  ['Turkish_CI_AS', '1f04d00000', 'fd', 'ı'],
  ['Arabic_CI_AS', '0104d00000', 'd3', 'س'],
  ['Lithuanian_CI_AS', '2704d00000', 'eb', 'ė'],
  ['Vietnamese_CI_AS', '2a04d00000', 'f5', 'ơ'],
  ['Latin1_General_100_CI_AS_SC_UTF8', '0904d02400', 'efbbbf f09f9880', '\ufeff😀'],
])('reads varchar in %s', (_, collation, data, text) => {
  expect(readBeforeNine(`a7 1000 ${collation}`, withLength(2, data)).rows).toEqual([[text, '9']]);
});

it('reads nvarchar(max) that is longer than a call can have arguments', () => {
  const text = 'a😀'.repeat(100_000);
  const reply = bytes(colMetadata(['text', `e7 ffff ${LATIN1}`]), row(plpValue(utf16(text))));
  expect(rowsIn(new TokenParser().push([reply]))).toEqual([[text]]);
});
