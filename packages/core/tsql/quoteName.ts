import { RESERVED_WORDS } from './reservedWords';

/** The one way that a name gets into SQL: `quoteName('Old Sales', 'Q1.Plan]b')` is `[Old Sales].[Q1.Plan]]b]`. */
export function quoteName(...parts: string[]): string {
  return parts.map((part) => `[${part.replaceAll(']', ']]')}]`).join('.');
}

/** A name as a person would type it. Which letters past ASCII the server takes bare depends on its Unicode version. */
export function quoteWhereNeeded(...parts: string[]): string {
  const isPlain = (part: string) => /^[a-z_]\w*$/i.test(part) && !/^go$/i.test(part);
  return parts
    .map((part) => (isPlain(part) && !RESERVED_WORDS.has(part.toUpperCase()) ? part : quoteName(part)))
    .join('.');
}

/** The name that a word or a quoted name stands for, even while its closing quote is missing. */
export function unquoteName(text: string): string {
  if (text.startsWith('[')) return text.slice(1).replace(/\](\]?)/g, '$1');
  if (text.startsWith('"')) return text.slice(1).replace(/"("?)/g, '$1');
  return text;
}
