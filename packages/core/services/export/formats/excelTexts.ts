import { formatCount } from '@core/values/formatCount';
import { escapeMarkup, NOT_XML } from '@core/values/markup';
import type { Feature, FileContent } from 'write-excel-file/universal-single-thread';
import { hexCode, UnfitValue } from './cells';

const MAX_CELL_LENGTH = 32_767;
const SHARED_STRINGS = 'xl/sharedStrings.xml';
/** Excel reads `_x0007_` as that character (ECMA-376, ST_Xstring), so text that looks like it is escaped too. */
const NEEDS_ESCAPE = new RegExp(`${NOT_XML.source}|_(?=x[0-9A-Fa-f]{4})`, `g${NOT_XML.flags}`);

/**
 * write-excel-file drops empty text, control characters and U+FFFD. So it gets a number in place of each text, and
 * `feature` puts the texts into the workbook's table of strings.
 */
export class ExcelTexts {
  private readonly numbers = new Map<string, number>();

  standInFor(text: string): string {
    if (text.length > MAX_CELL_LENGTH) throw new UnfitValue(`more than ${formatCount(MAX_CELL_LENGTH)} characters`);
    if (!this.numbers.has(text)) this.numbers.set(text, this.numbers.size);
    return String(this.numbers.get(text));
  }

  readonly feature: Feature<FileContent> = {
    files: {
      write: { files: (_sheets, { read }) => ({ [SHARED_STRINGS]: this.fillIn(String(read(SHARED_STRINGS))) }) },
    },
  };

  private fillIn(xml: string): string {
    const texts = [...this.numbers.keys()];
    return xml.replace(/<t>(\d+)<\/t>/g, (_element, number) => {
      const text = texts[Number(number)].replace(NEEDS_ESCAPE, (character) => `_x${hexCode(character)}_`);
      return `<t xml:space="preserve">${escapeMarkup(text)}</t>`;
    });
  }
}
