import type { SqlValue as Stored } from 'sql.js';
import { wrapVariant } from '../values/convert';
import { decimalType, INT, SYSNAME } from '../values/types';
import type { ShopRows } from './generator';
import { NO_SRID, point, WGS84 } from './spatial';

const hex = (digits: string) => Buffer.from(digits, 'hex');

/** Each column, with a low value, a high one, and one that clients often get wrong. */
const SAMPLES: Record<string, Stored[]> = {
  'Bit bit': [0, 1, 1],
  'TinyInt tinyint': [0, 255, 128],
  'SmallInt smallint': [-32768, 32767, -1],
  'Int int': [-2147483648, 2147483647, 0],
  'BigInt bigint': ['-9223372036854775808', '9223372036854775807', '9007199254740993'],
  'Decimal decimal(38, 19)': [
    '-9999999999999999999.9999999999999999999',
    '9999999999999999999.9999999999999999999',
    '1234567890123456789.0123456789012345678',
  ],
  'Numeric numeric(5, 2)': ['-999.99', '999.99', '0.10'],
  'SmallMoney smallmoney': ['-214748.3648', '214748.3647', '2.2900'],
  'Money money': ['-922337203685477.5808', '922337203685477.5807', '7.0049'],
  'Real real': [-3.4028235e38, 3.4028235e38, 0.1].map(Math.fround),
  'Float float': [-Number.MAX_VALUE, Number.MAX_VALUE, 0.1],
  'Date date': ['0001-01-01', '9999-12-31', '2024-02-29'],
  'Time time(7)': ['00:00:00.0000000', '23:59:59.9999999', '02:30:00.7654321'],
  'SmallDateTime smalldatetime': ['1900-01-01 00:00:00', '2079-06-06 23:59:00', '2024-02-29 12:34:00'],
  'DateTime datetime': ['1753-01-01 00:00:00.000', '9999-12-31 23:59:59.997', '2024-02-29 12:34:56.003'],
  'DateTime2 datetime2(7)': [
    '0001-01-01 00:00:00.0000000',
    '9999-12-31 23:59:59.9999999',
    '2026-03-08 02:30:00.7654321',
  ],
  'DateTimeOffset datetimeoffset(7)': [
    '0001-01-01 00:00:00.0000000 -14:00',
    '9999-12-31 23:59:59.9999999 +14:00',
    '2026-06-01 09:15:00.0000000 +05:45',
  ],
  'Char char(5)': ['     ', 'abcde', 'é€   '],
  'VarChar varchar(50)': ['', 'z'.repeat(50), 'Crème brûlée, 5 €'],
  'VarCharMax varchar(max)': ['', 'long '.repeat(2000), 'NULL'],
  'Text text': ['', 'text '.repeat(2000), 'it\'s "quoted"'],
  'NChar nchar(5)': ['     ', 'abcde', '東京   '],
  'NVarChar nvarchar(50)': ['', 'ž'.repeat(50), 'سلام 東京 🙂'],
  'NVarCharMax nvarchar(max)': ['', 'Αθήνα '.repeat(2000), 'one, two\nthree'],
  'NText ntext': ['', 'Київ '.repeat(2000), '<&>'],
  'Xml xml': ['<a/>', `<list>${'<item/>'.repeat(1000)}</list>`, '<note lang="el">Αθήνα &amp; more</note>'],
  'Binary binary(4)': [hex('00000000'), hex('ffffffff'), hex('01020000')],
  'VarBinary varbinary(50)': [hex(''), hex('ff'.repeat(50)), hex('00ff00')],
  'VarBinaryMax varbinary(max)': [hex(''), hex('0123456789abcdef'.repeat(1250)), hex('00')],
  'Image image': [hex(''), hex('fedcba9876543210'.repeat(1250)), hex('cafe')],
  'UniqueIdentifier uniqueidentifier': [
    '00000000-0000-0000-0000-000000000000',
    'FFFFFFFF-FFFF-FFFF-FFFF-FFFFFFFFFFFF',
    '00112233-4455-6677-8899-AABBCCDDEEFF',
  ],
  'Variant sql_variant': [wrapVariant('abc', SYSNAME), wrapVariant('12', INT), wrapVariant('1.50', decimalType(3, 2))],
  // The paths /, /1/ and /2/5/.
  'HierarchyId hierarchyid': [hex(''), hex('58'), hex('6c60')],
  'Geometry geometry': [point(NO_SRID, [0, 0]), point(NO_SRID, [1e9, 1e9]), point(NO_SRID, [1, 2])],
  'Geography geography': [point(WGS84, [-90, -180]), point(WGS84, [90, 180]), point(WGS84, [47.5, -122.25])],
};

export const TYPE_SAMPLES_TABLE = `CREATE TABLE ops.TypeSamples (
  SampleId int PRIMARY KEY, ${Object.keys(SAMPLES).join(', ')}
)`;

/** The fourth row is all NULL. */
export function typeSampleRows(): ShopRows {
  const row = (id: number) => [id, ...Object.values(SAMPLES).map((values) => values[id - 1] ?? null)];
  return { 'ops.TypeSamples': [1, 2, 3, 4].map(row) };
}
