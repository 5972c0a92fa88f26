import type { SqlType } from '@core/ports/sqlType';
import { SqlError, unsupported } from '../../errors';
import { readType } from '../../tsql/typeNames';
import { convertValue } from '../../values/convert';
import { isBytes, isMoment, isMoney, isText, NVARCHAR } from '../../values/types';
import type { Scope } from '../scope';
import { calledBack, computed, converted, type Typed } from '../typed';
import { calendarOf } from './dates';

const DEFAULT_LENGTH = 30;
const FOUR_DECIMALS_STYLE = 2;
const ODBC_STYLES = [21, 25, 121];
const ISO_STYLES = [126, 127];
const DATE_STYLES: Record<number, string> = {
  20: 'YYYY-MM-DD HH:mm:ss',
  23: 'YYYY-MM-DD',
  101: 'MM/DD/YYYY',
  102: 'YYYY.MM.DD',
  103: 'DD/MM/YYYY',
  104: 'DD.MM.YYYY',
  106: 'DD MMM YYYY',
  107: 'MMM DD, YYYY',
  108: 'HH:mm:ss',
  111: 'YYYY/MM/DD',
  112: 'YYYYMMDD',
  120: 'YYYY-MM-DD HH:mm:ss',
};

/** Translates what stands between the brackets of CAST, CONVERT or their TRY_ forms. */
export function readConversion(scope: Scope, name: string): Typed {
  const { value, type } = name.endsWith('CAST') ? readCast(scope) : readConvert(scope);
  if (!name.startsWith('TRY_')) return converted(value, type);
  return calledBack(type, [value], ([input]) => {
    try {
      return convertValue(input, value.type, type);
    } catch (error) {
      if (error instanceof SqlError) return null;
      throw error;
    }
  });
}

function readCast(scope: Scope): { value: Typed; type: SqlType } {
  const value = scope.grammar.readExpression(scope);
  scope.cursor.expect('AS');
  return { value, type: readType(scope.cursor, DEFAULT_LENGTH) };
}

function readConvert(scope: Scope): { value: Typed; type: SqlType } {
  const { cursor } = scope;
  const type = readType(cursor, DEFAULT_LENGTH);
  cursor.expect(',');
  const value = scope.grammar.readExpression(scope);
  return { value: cursor.accept(',') ? styled(value, type, Number(cursor.take('number'))) : value, type };
}

function styled(value: Typed, type: SqlType, style: number): Typed {
  if (isBytes(value.type) || isBytes(type)) throw unsupported('CONVERT styles for binary values');
  if (isMoney(value.type) && style === FOUR_DECIMALS_STYLE) return computed(NVARCHAR, [value], (text) => text);
  if (!isMoment(value.type) || !isText(type) || ODBC_STYLES.includes(style)) return value;
  if (ISO_STYLES.includes(style)) return computed(NVARCHAR, [value], (text) => text.replace(' ', 'T').replace(' ', ''));
  if (!DATE_STYLES[style]) throw unsupported(`CONVERT style ${style}`);
  return computed(NVARCHAR, [value], (text) => calendarOf(text).format(DATE_STYLES[style]));
}
