const ENTITIES: Record<string, string> = { '&': '&amp;', '<': '&lt;', '>': '&gt;', '\r': '&#13;' };

/** Matches a character that XML 1.0 cannot hold, not even as an entity (section 2.2). */
export const NOT_XML = /[^\t\n\r -\ud7ff\ue000-\ufffd\u{10000}-\u{10ffff}]/u;

/** Text for between the tags of XML, HTML or SVG. A parser would read a bare carriage return as a line feed. */
export function escapeMarkup(text: string): string {
  return text.replace(/[&<>\r]/g, (character) => ENTITIES[character]);
}
