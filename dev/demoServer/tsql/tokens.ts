import { SqlError } from '../errors';

const PATTERNS = [
  ['space', /\s+|--.*|\/\*[\s\S]*?\*\//],
  ['string', /N?'[^']*(?:''[^']*)*'/],
  ['quoted', /\[[^\]]*(?:\]\][^\]]*)*\]|"[^"]*(?:""[^"]*)*"/],
  ['binary', /0x[\da-f]*/],
  ['number', /(?:\d+\.?\d*|\.\d+)(?:e[+-]?\d+)?/],
  ['variable', /@[\w@#$\u00c0-\uffff]+/],
  ['word', /[a-z_#\u00c0-\u1fff\u3040-\uffff][\w@#$\u00c0-\u1fff\u3040-\uffff]*/],
  ['symbol', /<>|[<>!+*/-]=|::|\S/],
] as const;

const TOKEN = new RegExp(PATTERNS.map(([, pattern]) => `(${pattern.source})`).join('|'), 'gi');

export interface Token {
  kind: (typeof PATTERNS)[number][0] | 'end';
  /** As written. */
  text: string;
  /** Without its quotes. */
  value: string;
  /** A word in capitals or a symbol, for matching keywords. Empty for any other token. */
  key: string;
  line: number;
  offset: number;
}

export const wordSet = (words: string) => new Set(words.trim().split(/\s+/));

export function tokenize(source: string): Token[] {
  const tokens: Token[] = [];
  let line = 1;
  for (const match of source.matchAll(TOKEN)) {
    const [text, ...groups] = match;
    const [kind] = PATTERNS[groups.indexOf(text)];
    if (text === "'") {
      const rest = source.slice(match.index + 1);
      throw new SqlError(105, `Unclosed quotation mark after the character string '${rest}'.`, 15).at({ line });
    }
    const key = kind === 'word' || kind === 'symbol' ? text.toUpperCase() : '';
    const value = kind === 'string' || kind === 'quoted' ? unquote(text) : text;
    if (kind !== 'space') tokens.push({ kind, text, value, key, line, offset: match.index });
    line += text.split('\n').length - 1;
  }
  return tokens;
}

function unquote(text: string): string {
  const closer = text.slice(-1);
  const inner = text.replace(/^N/i, '').slice(1, -1);
  return inner.replaceAll(closer + closer, closer);
}
