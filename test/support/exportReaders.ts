import { parse as parseCsv } from 'csv-parse/sync';
import { parse as parseHtml } from 'parse5';
import { readSheet } from 'read-excel-file/node';
import { SaxesParser } from 'saxes';
import initSqlJs from 'sql.js';

// Each reads an exported file with a library that the app does not write it with, into a header row and the rows.

const textOf = (bytes: Uint8Array) => Buffer.from(bytes).toString();
const withHeader = (objects: object[]) => [Object.keys(objects[0] ?? {}), ...objects.map(Object.values)];

function elementsNamed(node, name: string) {
  return node.nodeName === name ? [node] : (node.childNodes ?? []).flatMap((child) => elementsNamed(child, name));
}

/** saxes throws on anything that is not well-formed. */
export function readXml(text: string) {
  const open = [{ childNodes: [], text: '' }];
  const parser = new SaxesParser();
  parser.on('opentag', ({ name, attributes }) => {
    const element = { nodeName: name, attributes, childNodes: [], text: '' };
    open.at(-1).childNodes.push(element);
    open.push(element);
  });
  parser.on('text', (piece) => {
    open.at(-1).text += piece;
  });
  parser.on('closetag', () => open.pop());
  parser.write(text).close();
  return (name: string) => elementsNamed(open[0], name);
}

export const exportReaders = {
  csv: (bytes) =>
    parseCsv(Buffer.from(bytes), { bom: true, cast: (text, { quoting }) => (text === '' && !quoting ? null : text) }),
  json: (bytes) => withHeader(JSON.parse(textOf(bytes))),
  ndjson: (bytes) =>
    withHeader(
      textOf(bytes)
        .split('\n')
        .slice(0, -1)
        .map((line) => JSON.parse(line)),
    ),
  html: (bytes) =>
    elementsNamed(parseHtml(textOf(bytes)), 'tr').map((row) =>
      row.childNodes.map((cell) => (cell.attrs.length > 0 ? null : (cell.childNodes[0]?.value ?? ''))),
    ),
  async sqlite(bytes, sql?: string) {
    const database = new (await initSqlJs()).Database(bytes);
    const [[table]] = database.exec(`SELECT format('"%w"', name) FROM sqlite_schema`)[0].values;
    const [{ columns, values }] = database.exec(sql ?? `SELECT * FROM ${table}`, [], { useBigInt: true });
    return [columns, ...values];
  },
  xlsx: (bytes) => readSheet(Buffer.from(bytes), { trim: false }),
  xml(bytes) {
    const find = readXml(textOf(bytes));
    const names = find('xsd:sequence')[1].childNodes.map(({ attributes }) => attributes.name);
    const cellsOf = (row) => names.map((name) => row.childNodes.find((cell) => cell.nodeName === name)?.text ?? null);
    return [names, ...find('dataroot')[0].childNodes.map(cellsOf)];
  },
};
