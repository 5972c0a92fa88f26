import type { TextRange } from './lines';

export type TokenKind = 'word' | 'variable' | 'quotedName' | 'string' | 'number' | 'comment' | 'symbol';

export interface Token {
  kind: TokenKind;
  /** As typed, quotes included. A temp table's `#` is part of its word, and a symbol is one character. */
  text: string;
  start: number;
  end: number;
}

const COMMENT_MARK = /\/\*|\*\//g;
const QUOTE_OR_COMMENT = /['"[]|--|\/\*/g;
const REST_OF_NAME = /[\p{L}\p{M}\p{Nd}_@#$]*/uy;
const REST_OF_LINE = /[^\r\n]*/y;
// A number needs no space after it: SQL Server reads `SELECT 1DELETE t` as two statements.
const NUMBER = /0x[\da-f]*|(?:\d+\.?\d*|\.\d+)(?:e[+-]?\d*)?/iy;

const OPENINGS: [TokenKind | 'space', RegExp][] = [
  ['space', /^\s/],
  ['string', /^N?'/i],
  ['word', /^[\p{L}_#]/u],
  ['variable', /^@/],
  ['quotedName', /^[["]/],
  ['number', /^\.?\d/],
  ['comment', /^(--|\/\*)/],
];

const kindOf = (opening: string) => OPENINGS.find(([, pattern]) => pattern.test(opening))?.[0] ?? 'symbol';

/** Patterns are slow without a JIT, so the ASCII characters that tell a kind by themselves are looked up. */
const KIND_BY_CODE = Array.from({ length: 0x80 }, (_, code) => {
  const first = String.fromCharCode(code);
  return 'Nn.-/'.includes(first) ? undefined : kindOf(first);
});

/** Splits any text, half-typed SQL too, and leaves out white space. What is left open runs to the end of the text. */
export function tokenize(sql: string): Token[] {
  return tokenizeRange(sql, { start: 0, end: sql.length });
}

/** The tokens that reach into a range. Strings and comments are whole, but the first word may lack its beginning. */
export function tokenizeRange(sql: string, range: TextRange): Token[] {
  const tokens: Token[] = [];
  const last = Math.min(range.end, sql.length);
  for (let start = outsideQuotes(sql, range.start), end = 0; start < last; start = end) {
    const kind = kindAt(sql, start);
    end = endOfToken(sql, start, kind);
    if (kind !== 'space') tokens.push({ kind, text: sql.slice(start, end), start, end });
  }
  return tokens;
}

/**
 * The text of each token but the comments, with words in capitals, to compare with keywords. Strings and quoted names
 * keep their quotes, so `'DELETE'` and `[DELETE]` never match one.
 */
export function termsOf(tokens: Token[]): string[] {
  return tokens
    .filter(({ kind }) => kind !== 'comment')
    .map(({ kind, text }) => (kind === 'word' ? text.toUpperCase() : text));
}

/** The offset, or the start of the string, quoted name or comment around it. It leaps over all other text. */
function outsideQuotes(sql: string, offset: number): number {
  QUOTE_OR_COMMENT.lastIndex = 0;
  for (let mark = QUOTE_OR_COMMENT.exec(sql); mark && mark.index < offset; mark = QUOTE_OR_COMMENT.exec(sql)) {
    const end = endOfToken(sql, mark.index, kindAt(sql, mark.index));
    if (end > offset) return mark.index;
    QUOTE_OR_COMMENT.lastIndex = end;
  }
  return offset;
}

function kindAt(sql: string, start: number): TokenKind | 'space' {
  return KIND_BY_CODE[sql.charCodeAt(start)] ?? kindOf(sql.slice(start, start + 2));
}

function endOfToken(sql: string, start: number, kind: TokenKind | 'space'): number {
  switch (kind) {
    case 'space':
    case 'symbol':
      return start + 1;
    case 'word':
    case 'variable':
      return endOfMatch(sql, start, REST_OF_NAME);
    case 'number':
      return endOfMatch(sql, start, NUMBER);
    case 'string':
      return endOfQuoted(sql, sql.indexOf("'", start), "'");
    case 'quotedName':
      return endOfQuoted(sql, start, sql[start] === '[' ? ']' : '"');
    case 'comment':
      return sql[start] === '-' ? endOfMatch(sql, start, REST_OF_LINE) : endOfBlockComment(sql, start);
  }
}

function endOfMatch(sql: string, start: number, pattern: RegExp): number {
  pattern.lastIndex = start;
  pattern.test(sql);
  return pattern.lastIndex;
}

/** A doubled closer stands for itself. */
function endOfQuoted(sql: string, opener: number, closer: string): number {
  let at = sql.indexOf(closer, opener + 1);
  while (at !== -1 && sql[at + 1] === closer) at = sql.indexOf(closer, at + 2);
  return at === -1 ? sql.length : at + 1;
}

/** Block comments nest in T-SQL. */
function endOfBlockComment(sql: string, start: number): number {
  let depth = 0;
  COMMENT_MARK.lastIndex = start;
  for (let mark = COMMENT_MARK.exec(sql); mark; mark = COMMENT_MARK.exec(sql)) {
    depth += mark[0] === '/*' ? 1 : -1;
    if (depth === 0) return COMMENT_MARK.lastIndex;
  }
  return sql.length;
}
