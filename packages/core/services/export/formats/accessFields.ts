import { familyOf, type SqlType, type SqlTypeName } from '@core/ports/sqlType';
import { exactText } from '@core/values/exactText';
import { escapeMarkup, NOT_XML } from '@core/values/markup';
import { valueText } from '@core/values/valueText';
import { toBase64 } from '@exodus/bytes/base64.js';
import { type CellWriter, refusing } from './cells';

const MAX_TEXT_LENGTH = 255;
const MAX_PRECISION = 28;

/** One of Access's field types, as its XML schema names it. */
export interface AccessField {
  jetType: string;
  sqlSType: string;
  xsdType: string;
  facets?: Record<string, number>;
  write: CellWriter<string>;
}

function field(jetType: string, sqlSType: string, xsdType: string, write: CellWriter<string> = valueText): AccessField {
  return { jetType, sqlSType, xsdType, write };
}

const CURRENCY = field('currency', 'money', 'decimal');
const BYTES = field('oleobject', 'image', 'base64Binary', (value) =>
  typeof value === 'string' ? value : toBase64(value),
);
const DATE_TIME = field('datetime', 'datetime', 'dateTime', (value) => {
  const [day, time = '00:00:00'] = valueText(value).split(' ');
  return `${day}T${time}`;
});

const FIELDS: Partial<Record<SqlTypeName, AccessField>> = {
  bit: field('yesno', 'bit', 'boolean'),
  tinyint: field('byte', 'tinyint', 'unsignedByte'),
  smallint: field('integer', 'smallint', 'short'),
  int: field('longinteger', 'int', 'int'),
  real: field('single', 'real', 'float'),
  float: field('double', 'float', 'double'),
  smallmoney: CURRENCY,
  money: CURRENCY,
  date: DATE_TIME,
  smalldatetime: DATE_TIME,
};

/** What Access would round goes as text: bigint, long decimals, and times with a fraction or an offset. */
export function accessField(type: SqlType): AccessField {
  const { name, length, precision, scale = 0 } = type;
  const family = familyOf(type);
  if (FIELDS[name]) return FIELDS[name];
  if (family === 'binary') return BYTES;
  if (name === 'datetime2' && scale === 0) return DATE_TIME;
  if (precision && precision <= MAX_PRECISION) {
    return { ...field('decimal', 'decimal', 'decimal'), facets: { totalDigits: precision, fractionDigits: scale } };
  }

  const write: CellWriter<string> = (value) => escapeMarkup(refusing(NOT_XML, exactText(type, value)));
  const isShort = ['integer', 'decimal', 'date', 'time', 'guid'].includes(family) || Number(length) <= MAX_TEXT_LENGTH;
  if (!isShort) return field('memo', 'ntext', 'string', write);
  return { ...field('text', 'nvarchar', 'string', write), facets: { maxLength: MAX_TEXT_LENGTH } };
}
