import { StagedError } from '@core/ports/errors';
import { countLineBreaks } from './lines';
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

interface Line {
  number: number;
  /** A string or comment that spans lines belongs to the line on which it starts, as does what follows it. */
  tokens: Token[];
}

/** What may touch a column or a label named `go`, but never the separator. */
const AFTER_A_NAME = /[,.:)=<>+*%]/;

/**
 * Splits a script as SSMS does: at each line that starts with GO outside a string, a quoted name and a comment. Such a
 * line may also hold a count and comments. Anything else on it fails the whole script, before any of it runs.
 */
export function splitBatches(script: string, firstLine = 1): Batch[] {
  const batches: Batch[] = [];
  let waiting: Line[] = [];

  const endBatch = (times: number) => {
    const tokens = waiting.flatMap((line) => line.tokens);
    const terms = termsOf(tokens);
    if (terms.length > 0) {
      const sql = script.slice(tokens[0].start, tokens[tokens.length - 1].end);
      batches.push({ sql, terms, line: waiting[0].number, times });
    }
    waiting = [];
  };

  for (const line of linesOf(script, firstLine)) {
    const [first] = line.tokens;
    const isSeparator = /^go$/i.test(first.text) && !AFTER_A_NAME.test(script.charAt(first.end));
    if (isSeparator) endBatch(countAfterGo(line));
    else waiting.push(line);
  }
  endBatch(1);
  return batches;
}

function linesOf(script: string, firstLine: number): Line[] {
  const lines: Line[] = [];
  let number = firstLine;
  let end = 0;
  for (const token of tokenize(script)) {
    const breaksBefore = countLineBreaks(script.slice(end, token.start));
    number += breaksBefore;
    if (breaksBefore > 0 || lines.length === 0) lines.push({ number, tokens: [] });
    lines[lines.length - 1].tokens.push(token);
    number += countLineBreaks(token.text);
    end = token.end;
  }
  return lines;
}

function countAfterGo({ number, tokens }: Line): number {
  const rest = termsOf(tokens).slice(1);
  if (rest.length === 0) return 1;
  if (rest.length === 1 && /^0*[1-9]\d*$/.test(rest[0])) return Number(rest[0]);
  throw new StagedError('validate', 'invalid', `Nothing ran, because the GO on line ${number} is not valid.`, {
    hint: 'Only a count of 1 or more may follow GO, with no semicolon. Write a name as [go].',
  });
}
