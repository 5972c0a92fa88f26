import { StagedError } from '@core/ports/errors';
import { lineStarts } from './lines';
import { type Token, termsOf, tokenize } from './tokenize';

export interface Batch {
  /** Exactly as typed, from its first token or comment. */
  sql: string;
  /** As `termsOf` gives them, so that a long script is read only once. */
  terms: string[];
  /** The line of the script on which it starts. */
  line: number;
  /** How many times it runs: the count after its GO. */
  times: number;
}

/** A string or comment that spans lines belongs to the line on which it starts, as does what follows it. */
interface Line {
  number: number;
  /** Where its tokens start among those of the script. */
  first: number;
}

/** What may touch a column or a label named `go`, but never the separator. */
const AFTER_A_NAME = /[,.:)=<>+*%]/;

/**
 * Splits a script as SSMS does: at each line that starts with GO outside a string, a quoted name and a comment. Such a
 * line may also hold a count and comments. Anything else on it fails the whole script, before any of it runs.
 */
export function splitBatches(script: string, firstLine = 1): Batch[] {
  const tokens = tokenize(script);
  const lines = linesOf(script, tokens, firstLine);
  const batches: Batch[] = [];
  let opening: Line | undefined;

  const endBatch = (end: number, times: number) => {
    if (!opening) return;
    const terms = termsOf(tokens.slice(opening.first, end));
    const sql = script.slice(tokens[opening.first].start, tokens[end - 1].end);
    if (terms.length > 0) batches.push({ sql, terms, line: opening.number, times });
    opening = undefined;
  };

  for (const [at, line] of lines.entries()) {
    const { text, end } = tokens[line.first];
    const isSeparator = /^go$/i.test(text) && !AFTER_A_NAME.test(script.charAt(end));
    if (isSeparator) endBatch(line.first, countAfterGo(line.number, tokens.slice(line.first, lines[at + 1]?.first)));
    else opening ??= line;
  }
  endBatch(tokens.length, 1);
  return batches;
}

function linesOf(script: string, tokens: Token[], firstLine: number): Line[] {
  const starts = lineStarts(script);
  const lines: Line[] = [];
  let first = 0;
  for (const [at, start] of starts.entries()) {
    while (first < tokens.length && tokens[first].end <= start) first += 1;
    const opensHere = tokens[first]?.start >= start && tokens[first].start < (starts[at + 1] ?? script.length);
    if (opensHere) lines.push({ number: firstLine + at, first });
  }
  return lines;
}

function countAfterGo(line: number, tokens: Token[]): number {
  const rest = termsOf(tokens).slice(1);
  if (rest.length === 0) return 1;
  if (rest.length === 1 && /^0*[1-9]\d*$/.test(rest[0])) return Number(rest[0]);
  throw new StagedError('validate', 'invalid', `Nothing ran, because the GO on line ${line} is not valid.`, {
    hint: 'Only a count of 1 or more may follow GO, with no semicolon. Write a name as [go].',
  });
}
