import { escapeMarkup, NOT_XML } from '@core/values/markup';
import { escapeAsHex } from './cells';

// The parts of a workbook with one sheet, as ECMA-376 part 1, section 12 lays them out.

const SCHEMAS = 'http://schemas.openxmlformats.org';
const MAIN = `xmlns="${SCHEMAS}/spreadsheetml/2006/main"`;
const RELATIONSHIP = `${SCHEMAS}/officeDocument/2006/relationships`;
export const MEDIA_TYPE = 'application/vnd.openxmlformats-officedocument.spreadsheetml';
export const XML_DECLARATION = '<?xml version="1.0" encoding="UTF-8" standalone="yes"?>\n';

/** Lower numbers are Excel's built-in formats. */
const FIRST_FORMAT_ID = 164;
/** Excel reads `_x0007_` as that character (the type ST_Xstring), so text that looks like it is escaped too. */
const NEEDS_ESCAPE = new RegExp(`${NOT_XML.source}|_(?=x[0-9A-Fa-f]{4})`, `g${NOT_XML.flags}`);

export const SHEET = {
  path: 'xl/worksheets/sheet1.xml',
  // Excel shows #### for a date that is wider than its column.
  head: `${XML_DECLARATION}<worksheet ${MAIN}><sheetFormatPr defaultColWidth="24" defaultRowHeight="15"/><sheetData>`,
  foot: '</sheetData></worksheet>',
};

function relationships(targets: Record<string, string>): string {
  const elements = Object.entries(targets).map(
    ([type, target], at) => `<Relationship Id="rId${at + 1}" Type="${RELATIONSHIP}/${type}" Target="${target}"/>`,
  );
  return `<Relationships xmlns="${SCHEMAS}/package/2006/relationships">${elements.join('')}</Relationships>`;
}

function sharedStrings(texts: string[]): string {
  const items = texts.map(
    (text) => `<si><t xml:space="preserve">${escapeMarkup(text.replace(NEEDS_ESCAPE, escapeAsHex))}</t></si>`,
  );
  return `<sst ${MAIN}>${items.join('')}</sst>`;
}

function styles(formats: string[]): string {
  const codes = formats.map((code, at) => `<numFmt numFmtId="${FIRST_FORMAT_ID + at}" formatCode="${code}"/>`);
  const cellStyles = formats.map((_, at) => `<xf numFmtId="${FIRST_FORMAT_ID + at}" xfId="0" applyNumberFormat="1"/>`);
  return `<styleSheet ${MAIN}>
<numFmts count="${formats.length}">${codes.join('')}</numFmts>
<fonts count="1"><font><sz val="11"/><name val="Calibri"/></font></fonts>
<fills count="2"><fill><patternFill patternType="none"/></fill><fill><patternFill patternType="gray125"/></fill></fills>
<borders count="1"><border/></borders>
<cellStyleXfs count="1"><xf/></cellStyleXfs>
<cellXfs count="${formats.length}">${cellStyles.join('')}</cellXfs>
<cellStyles count="1"><cellStyle name="Normal" xfId="0" builtinId="0"/></cellStyles>
</styleSheet>`;
}

/** Every part but the sheet, by its path. Cells refer to texts and number formats by their positions. */
export function otherParts(texts: string[], formats: string[]): Record<string, string> {
  return {
    '[Content_Types].xml': `<Types xmlns="${SCHEMAS}/package/2006/content-types">
<Default Extension="rels" ContentType="application/vnd.openxmlformats-package.relationships+xml"/>
<Override PartName="/xl/workbook.xml" ContentType="${MEDIA_TYPE}.sheet.main+xml"/>
<Override PartName="/${SHEET.path}" ContentType="${MEDIA_TYPE}.worksheet+xml"/>
<Override PartName="/xl/sharedStrings.xml" ContentType="${MEDIA_TYPE}.sharedStrings+xml"/>
<Override PartName="/xl/styles.xml" ContentType="${MEDIA_TYPE}.styles+xml"/>
</Types>`,
    '_rels/.rels': relationships({ officeDocument: 'xl/workbook.xml' }),
    'xl/workbook.xml': `<workbook ${MAIN} xmlns:r="${RELATIONSHIP}">
<sheets><sheet name="Sheet1" sheetId="1" r:id="rId1"/></sheets>
</workbook>`,
    'xl/_rels/workbook.xml.rels': relationships({
      worksheet: 'worksheets/sheet1.xml',
      sharedStrings: 'sharedStrings.xml',
      styles: 'styles.xml',
    }),
    'xl/sharedStrings.xml': sharedStrings(texts),
    'xl/styles.xml': styles(formats),
  };
}
