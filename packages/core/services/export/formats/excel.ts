import { familyOf, isNumeric, type SqlType } from '@core/ports/sqlType';
import { exactText } from '@core/values/exactText';
import type { Cell, Row } from 'write-excel-file/universal-single-thread';
import { rowConverter } from './cells';
import { ExcelTexts } from './excelTexts';
import type { Format } from './format';

const MAX_DIGITS = 15;
const MAX_SHOWN_DECIMALS = 30;
/** Excel counts a 29 February 1900, so programs disagree about earlier days. */
const FIRST_DAY = '1900-03-01';
/** A day and a time with no offset, and nothing finer than a millisecond. */
const EXCEL_MOMENT = /^(\S+)(?: ([\d:]+)(?:\.(\d{1,3})0*)?)?$/;
/** In characters. Excel shows #### for a date or number that is wider than its column. */
const COLUMN_WIDTH = 23;

function numberCell(type: SqlType, text: string): Cell {
  const [whole, fraction = ''] = text.replace(/^-|e.*/gi, '').split('.');
  const digits = (whole + fraction.replace(/0+$/, '')).replace(/^0+/, '');
  if (digits.length > MAX_DIGITS) return undefined;
  const decimals = fraction && `.${'0'.repeat(Math.min(fraction.length, MAX_SHOWN_DECIMALS))}`;
  return { type: Number, value: Number(text), format: familyOf(type) === 'float' ? undefined : `0${decimals}` };
}

function dateCell(text: string): Cell {
  const [, day, time, fraction = ''] = EXCEL_MOMENT.exec(text) ?? [];
  if (!day || day < FIRST_DAY) return undefined;
  return {
    type: Date,
    value: new Date(`${day}T${time ?? '00:00:00'}.${fraction.padEnd(3, '0')}Z`),
    format: `yyyy-mm-dd${time ? ' hh:mm:ss' : ''}${fraction && '.000'}`,
  };
}

/** Undefined where none of Excel's types holds the value exactly. */
function typedCell(type: SqlType, text: string): Cell {
  if (type.name === 'bit') return text === '1';
  if (isNumeric(type)) return numberCell(type, text);
  return familyOf(type) === 'date' ? dateCell(text) : undefined;
}

export const excel: Format = {
  mimeType: 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
  start({ columns, write }) {
    const texts = new ExcelTexts();
    const sheet: Row[] = [columns.map(({ name }) => ({ value: texts.standInFor(name), fontWeight: 'bold' }))];
    const cellsOf = rowConverter(columns, ({ type }) => (value) => {
      const text = exactText(type, value);
      return typedCell(type, text) ?? texts.standInFor(text);
    });
    return {
      add(rows) {
        for (const row of rows) sheet.push(cellsOf(row));
      },
      async finish() {
        const { default: writeWorkbook } = await import('write-excel-file/universal-single-thread');
        const layout = { stickyRowsCount: 1, columns: columns.map(() => ({ width: COLUMN_WIDTH })) };
        write(new Uint8Array(await writeWorkbook(sheet, layout, { features: [texts.feature] }).toArrayBuffer()));
      },
    };
  },
};
