import type { TextRange } from '@core/tsql/lines';
import { unquoteName } from '@core/tsql/quoteName';
import { type Token, tokenize, tokenizeRange } from '@core/tsql/tokenize';
import { isName, keywordOf, type Surroundings, surroundingsOf } from './surroundings';

/** How much text is read on each side of the cursor, so that a long script costs a keystroke little more. */
const REACH = 8000;

/** The name that is being typed. */
export interface Place extends Surroundings {
  /** What a suggestion replaces. */
  range: TextRange;
  /** As far as the cursor, without quotes. */
  typed: string;
  /** The parts before it: `['dbo']` for `dbo.Ord`. */
  qualifiers: string[];
}

/** Nothing inside a string, a comment, a number or a variable. */
export function placeAt(text: string, cursor: number): Place | undefined {
  const nearby = tokenizeRange(text, { start: Math.max(0, cursor - REACH), end: cursor + REACH });
  const touched = nearby.find(({ start, end }) => start < cursor && cursor <= end);
  if (touched && touched.kind !== 'symbol' && !isName(touched)) return undefined;

  const range = touched && isName(touched) ? rangeOf(touched, cursor) : { start: cursor, end: cursor };
  // An open `[` would swallow the rest of the statement, with its FROM.
  const after =
    touched && touched.end > range.end
      ? tokenize(text.slice(cursor, cursor + REACH))
      : nearby.filter(({ start }) => start >= range.end);
  const before = nearby.filter((token) => token.end <= range.start && isCode(token));

  const qualifiers: string[] = [];
  while (keywordOf(before.at(-1)) === '.' && isName(before.at(-2))) {
    const [qualifier] = before.splice(-2);
    qualifiers.unshift(unquoteName(qualifier.text));
  }
  const typed = unquoteName(text.slice(range.start, cursor));
  return { range, typed, qualifiers, ...surroundingsOf(before, after.filter(isCode)) };
}

const isCode = ({ kind }: Token) => kind !== 'comment';

/** A quote that is closed only by a later name's is taken as still open. */
function rangeOf({ kind, text, start, end }: Token, cursor: number): TextRange {
  const isWhole = kind === 'word' || /^(\[[^[\n]*\]|"[^\n]*[^\s.]")$/.test(text);
  return { start, end: isWhole ? end : cursor };
}
