import type { Batch } from '@core/tsql/splitBatches';

/** What a batch can leave in its session without the server reporting it. */
export type SessionTrace = 'tempTables' | 'options';

export function tracesOf({ sql, terms }: Batch): SessionTrace[] {
  const traces: SessionTrace[] = [];
  if (sql.includes('#') && terms.some((term) => /^[["]?##?\w/.test(term))) traces.push('tempTables');
  if (terms.some((term, at) => setsOption(term, terms[at + 1], terms[at + 2]))) traces.push('options');
  return traces;
}

/** An option's value follows its name at once, where a variable or an UPDATE's column is followed by an operator. */
function setsOption(verb: string, name = '', next = ''): boolean {
  if (verb === 'EXEC' || verb === 'EXECUTE') return name === 'AS';
  return verb === 'SET' && name !== 'NOCOUNT' && /^[\w@',]/.test(next);
}
