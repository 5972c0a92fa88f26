import { XMLParser } from 'fast-xml-parser';

export interface XmlElement {
  name: string;
  attributes: Record<string, string | undefined>;
  children: XmlElement[];
}

/** The parser gives `{ name: children, ':@': attributes }`. */
type ParsedNode = Record<string, ParsedNode[]> & { ':@'?: Record<string, string> };

export function parseXml(xml: string): XmlElement {
  const parser = new XMLParser({
    preserveOrder: true,
    ignoreAttributes: false,
    attributeNamePrefix: '',
    // For the `&#xa;` of a statement's line breaks.
    htmlEntities: true,
    // A CASE nests three elements for each WHEN.
    maxNestedTags: 10_000,
  });
  return { name: '', attributes: {}, children: elementsOf(parser.parse(xml)) };
}

function elementsOf(nodes: ParsedNode[]): XmlElement[] {
  return nodes.flatMap((node) => {
    const [name] = Object.keys(node);
    return name === '#text' ? [] : { name, attributes: node[':@'] ?? {}, children: elementsOf(node[name]) };
  });
}

/** The elements that a path of names leads to. */
export function childrenAt(element: XmlElement, ...path: string[]): XmlElement[] {
  const step = (parents: XmlElement[], name: string) =>
    parents.flatMap(({ children }) => children.filter((child) => child.name === name));
  return path.reduce(step, [element]);
}

/** The elements of that name at any depth, without those inside another of them. */
export function outermost(element: XmlElement, name: string): XmlElement[] {
  return element.children.flatMap((child) => (child.name === name ? child : outermost(child, name)));
}

export const isTrue = (attribute?: string) => attribute === '1' || attribute === 'true';
