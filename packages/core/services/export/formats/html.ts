import { exactText } from '@core/values/exactText';
import { escapeMarkup } from '@core/values/markup';
import { refusing, rowConverter } from './cells';
import type { Format } from './format';
import { textWriter } from './textWriter';

/** An HTML parser keeps the other control characters. */
const NOT_HTML = /[\0\p{Cs}]/u;
const NULL_CELL = '<td class="null"></td>';

const STYLE = `
table { border-collapse: collapse; font: 14px system-ui, sans-serif; }
th, td { border: 1px solid; padding: 4px 8px; text-align: left; vertical-align: top; white-space: pre-wrap; }
.null::after { content: 'NULL'; font-style: italic; opacity: 0.6; }`;

const escaped = (text: string) => escapeMarkup(refusing(NOT_HTML, text));

export const html: Format = {
  mimeType: 'text/html',
  start(target) {
    const { name, columns } = target;
    const cellsOf = rowConverter(
      columns,
      ({ type }) =>
        (value) =>
          `<td>${escaped(exactText(type, value))}</td>`,
    );
    const head = `<!DOCTYPE html>
<html>
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width">
<title>${escaped(name)}</title>
<style>${STYLE}
</style>
</head>
<body>
<table>
<thead><tr>${columns.map((column) => `<th>${escaped(column.name)}</th>`).join('')}</tr></thead>
<tbody>
`;
    return textWriter(target, {
      head,
      row(row) {
        const cells = cellsOf(row).map((cell) => cell ?? NULL_CELL);
        return `<tr>${cells.join('')}</tr>\n`;
      },
      foot: '</tbody>\n</table>\n</body>\n</html>\n',
    });
  },
};
