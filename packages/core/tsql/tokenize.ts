export type TokenKind = 'word' | 'variable' | 'quotedName' | 'string' | 'number' | 'comment' | 'symbol';

export interface Token {
  kind: TokenKind;
  /** As typed, quotes included. A temp table's `#` is part of its word, and a symbol is one character. */
  text: string;
  start: number;
  end: number;
}

const NOT_SPACE = /\S/g;
const COMMENT_MARK = /\/\*|\*\//g;

// A number needs no space after it: SQL Server reads `SELECT 1DELETE t` as two statements.
const PATTERNS: [TokenKind, RegExp][] = [
  ['word', /[\p{L}_#][\p{L}\p{M}\p{Nd}_@#$]*/uy],
  ['variable', /@[\p{L}\p{M}\p{Nd}_@#$]*/uy],
  ['number', /0x[\da-f]*|(?:\d+\.?\d*|\.\d+)(?:e[+-]?\d*)?/iy],
  ['comment', /--[^\r\n]*/y],
];

/** Splits any text, half-typed SQL too, and leaves out white space. What is left open runs to the end of the text. */
export function tokenize(sql: string): Token[] {
  const tokens: Token[] = [];
  NOT_SPACE.lastIndex = 0;
  while (NOT_SPACE.test(sql)) {
    const start = NOT_SPACE.lastIndex - 1;
    const { kind, end } = readToken(sql, start);
    tokens.push({ kind, text: sql.slice(start, end), start, end });
    NOT_SPACE.lastIndex = end;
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

function readToken(sql: string, start: number): Pick<Token, 'kind' | 'end'> {
  const first = sql[start];
  const second = sql[start + 1];
  if (first === "'") return { kind: 'string', end: endOfQuoted(sql, start, "'") };
  if (second === "'" && first.toUpperCase() === 'N') return { kind: 'string', end: endOfQuoted(sql, start + 1, "'") };
  if (first === '[') return { kind: 'quotedName', end: endOfQuoted(sql, start, ']') };
  if (first === '"') return { kind: 'quotedName', end: endOfQuoted(sql, start, '"') };
  if (first === '/' && second === '*') return { kind: 'comment', end: endOfBlockComment(sql, start) };
  for (const [kind, pattern] of PATTERNS) {
    pattern.lastIndex = start;
    if (pattern.test(sql)) return { kind, end: pattern.lastIndex };
  }
  return { kind: 'symbol', end: start + 1 };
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
