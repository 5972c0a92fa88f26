import { familyOf, type SqlType } from '@core/ports/sqlType';
import { exactText } from '@core/values/exactText';
import { guardFormula } from '@core/values/formulaGuard';
import { valueText } from '@core/values/valueText';
import { type CellWriter, NOT_UTF8, refusing, rowConverter } from './cells';
import type { Format } from './format';
import { textWriter } from './textWriter';

const BYTE_ORDER_MARK = '\ufeff';
/** Empty text is quoted to differ from NULL. Semicolons and tabs are separators to some readers. */
const NEEDS_QUOTES = /[",;\t\r\n]|^$|^\s|\s$/;
/** The formula guard would put its apostrophe before this number. */
const NEGATIVE_FLOAT = /^-\d(\.\d+)?e[+-]\d+$/;

function field(text: string): string {
  refusing(NOT_UTF8, text);
  return NEEDS_QUOTES.test(text) ? `"${text.replaceAll('"', '""')}"` : text;
}

function guardedField(text: string): string {
  return field(guardFormula(text));
}

function fieldWriter(type: SqlType, raw: boolean): CellWriter<string> {
  const textField = raw ? field : guardedField;
  switch (familyOf(type)) {
    case 'text':
    case 'xml':
      return (value) => textField(valueText(value));
    case 'variant':
      return (value) => (typeof value === 'string' && NEGATIVE_FLOAT.test(value) ? value : textField(valueText(value)));
    case 'spatial':
      // WKT leaves the SRID out, so only the bytes can be loaded again unchanged.
      return raw ? valueText : (value) => field(exactText(type, value));
    case 'clr':
      return (value) => exactText(type, value);
    default:
      return valueText;
  }
}

/**
 * The last name is always quoted. That tells the import that a line of bare commas is a row of NULLs, and not a
 * spreadsheet's blank row. A quote straight after the byte-order mark would trip readers that do not expect the mark.
 */
function headerLine(names: string[]): string {
  const needsMark = (name: string, at: number) => at > 0 && at === names.length - 1 && !name.startsWith('"');
  return names.map((name, at) => (needsMark(name, at) ? `"${name}"` : name)).join(',');
}

/** RFC 4180. */
export const csv: Format = {
  mimeType: 'text/csv',
  start(target) {
    const { columns, raw } = target;
    const header = columns.map(({ name }) => name).map(raw ? field : guardedField);
    const fieldsOf = rowConverter(columns, ({ type }) => fieldWriter(type, raw));
    return textWriter(target, {
      head: `${raw ? '' : BYTE_ORDER_MARK}${headerLine(header)}\r\n`,
      row: (row) => `${fieldsOf(row).join(',')}\r\n`,
    });
  },
};
