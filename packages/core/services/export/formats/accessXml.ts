import type { SqlColumn } from '@core/ports/sqlClient';
import { accessField } from './accessFields';
import { type CellWriter, escapeAsHex, rowConverter } from './cells';
import type { Format } from './format';
import { textWriter } from './textWriter';

/** Access reads `_x0020_` in an element's name as that character. */
function elementName(name: string): string {
  return name.replace(/\W|^\d|^x(?=ml)|_(?=x[\da-f]{4})/gi, escapeAsHex);
}

function declaration({ name, type }: SqlColumn): string {
  const { jetType, sqlSType, xsdType, facets } = accessField(type);
  const start = `<xsd:element name="${elementName(name)}" minOccurs="0" od:jetType="${jetType}" od:sqlSType="${sqlSType}"`;
  if (!facets) return `${start} type="xsd:${xsdType}"/>`;
  const limits = Object.entries(facets).map(([facet, value]) => `<xsd:${facet} value="${value}"/>`);
  return `${start}>
<xsd:simpleType><xsd:restriction base="xsd:${xsdType}">${limits.join('')}</xsd:restriction></xsd:simpleType>
</xsd:element>`;
}

function elementWriter({ name, type }: SqlColumn): CellWriter<string> {
  const element = elementName(name);
  const { write } = accessField(type);
  return (value) => `<${element}>${write(value)}</${element}>\n`;
}

/** Data with its schema embedded, as Access itself exports a table. NULL is a missing element. */
export const accessXml: Format = {
  mimeType: 'application/xml',
  start(target) {
    const table = target.name === 'dataroot' ? 'dataroot_' : elementName(target.name);
    const elementsOf = rowConverter(target.columns, elementWriter);
    const head = `<?xml version="1.0" encoding="UTF-8"?>
<root xmlns:xsd="http://www.w3.org/2001/XMLSchema" xmlns:od="urn:schemas-microsoft-com:officedata">
<xsd:schema>
<xsd:element name="dataroot"><xsd:complexType><xsd:sequence>
<xsd:element ref="${table}" minOccurs="0" maxOccurs="unbounded"/>
</xsd:sequence></xsd:complexType></xsd:element>
<xsd:element name="${table}"><xsd:complexType><xsd:sequence>
${target.columns.map(declaration).join('\n')}
</xsd:sequence></xsd:complexType></xsd:element>
</xsd:schema>
<dataroot>
`;
    return textWriter(target, {
      head,
      row: (row) => `<${table}>\n${elementsOf(row).join('')}</${table}>\n`,
      foot: '</dataroot>\n</root>\n',
    });
  },
};
