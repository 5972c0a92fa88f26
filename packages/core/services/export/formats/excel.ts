import type { SqlType } from '@core/ports/sqlType';
import { exactText } from '@core/values/exactText';
import { formatCount } from '@core/values/formatCount';
import { rowConverter, UnfitValue } from './cells';
import { excelNumber } from './excelNumbers';
import { MEDIA_TYPE, otherParts, SHEET, XML_DECLARATION } from './excelParts';
import type { Format } from './format';
import { textWriter } from './textWriter';

const MAX_CELL_LENGTH = 32_767;
const LETTERS = 'ABCDEFGHIJKLMNOPQRSTUVWXYZ';

/** A to Z, then AA. */
function columnLetters(position: number): string {
  if (position < 0) return '';
  return columnLetters(Math.floor(position / LETTERS.length) - 1) + LETTERS[position % LETTERS.length];
}

function positionIn(list: Map<string, number>, item: string): number {
  const position = list.get(item) ?? list.size;
  list.set(item, position);
  return position;
}

interface Cell {
  /** The attribute that gives its type or its number format. */
  kind: string;
  value: string | number;
}

/** Makes a sheet's rows, and gathers the texts and number formats that they refer to. */
class Sheet {
  readonly texts = new Map<string, number>();
  readonly formats = new Map([['General', 0]]);
  private rowNumber = 0;

  textCell(text: string): Cell {
    if (text.length > MAX_CELL_LENGTH) throw new UnfitValue(`more than ${formatCount(MAX_CELL_LENGTH)} characters`);
    return { kind: 't="s"', value: positionIn(this.texts, text) };
  }

  cell(type: SqlType, text: string): Cell {
    if (type.name === 'bit') return { kind: 't="b"', value: text };
    const number = excelNumber(type, text);
    if (!number) return this.textCell(text);
    return { kind: `s="${positionIn(this.formats, number.format)}"`, value: number.value };
  }

  nextRow(cells: (Cell | null)[]): string {
    const row = ++this.rowNumber;
    const elements = cells.map(
      (cell, at) => cell && `<c r="${columnLetters(at)}${row}" ${cell.kind}><v>${cell.value}</v></c>`,
    );
    return `<row r="${row}">${elements.join('')}</row>`;
  }
}

/** Written here because write-excel-file silently drops empty text, control characters and U+FFFD. */
export const excel: Format = {
  mimeType: `${MEDIA_TYPE}.sheet`,
  start({ columns, write }) {
    // Loaded on use, because it builds its code tables as it loads.
    const { Zip, ZipDeflate }: typeof import('fflate') = require('fflate');
    const zip = new Zip((error, bytes) => {
      if (error) throw error;
      write(bytes);
    });
    function addPart(path: string) {
      const part = new ZipDeflate(path, { level: 1 });
      zip.add(part);
      return part;
    }

    const sheet = new Sheet();
    const sheetPart = addPart(SHEET.path);
    const cellsOf = rowConverter(
      columns,
      ({ type }) =>
        (value) =>
          sheet.cell(type, exactText(type, value)),
    );
    const rows = textWriter(
      { write: (bytes) => sheetPart.push(bytes) },
      {
        head: SHEET.head + sheet.nextRow(columns.map(({ name }) => sheet.textCell(name))),
        row: (row) => sheet.nextRow(cellsOf(row)),
        foot: SHEET.foot,
      },
    );
    return {
      add: rows.add,
      finish() {
        rows.finish();
        sheetPart.push(new Uint8Array(), true);
        for (const [path, xml] of Object.entries(otherParts([...sheet.texts.keys()], [...sheet.formats.keys()]))) {
          addPart(path).push(new TextEncoder().encode(XML_DECLARATION + xml), true);
        }
        zip.end();
      },
    };
  },
};
