import type { Handler } from '../handler';

/** A handler for the SQL that a pattern finds. */
export function answers(takes: Handler['takes'], pattern: RegExp, run: Handler['run']): Handler {
  return { takes, matches: ({ sql }) => pattern.test(sql), run };
}
