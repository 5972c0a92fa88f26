import { StagedError } from '@core/ports/errors';
import { type EffectKind, effectsOf } from '@core/tsql/effectsOf';
import { splitBatches } from '@core/tsql/splitBatches';

const REFUSALS: Record<Exclude<EffectKind, 'procedure'>, { fault: string; hint: string }> = {
  write: {
    fault: 'can change data',
    hint: 'It may fill #temporary tables and table variables. If that word is a name, put it in [brackets].',
  },
  transaction: {
    fault: 'controls a transaction',
    hint: 'Take it out. Culvert runs the query in a transaction of its own, and always rolls that back.',
  },
  hiddenSql: { fault: 'runs SQL that Culvert cannot check', hint: 'Write the SELECT itself, or read from a view.' },
  session: { fault: 'could affect the next chart', hint: 'Take it out. The charts of a connection share one session.' },
  bareName: { fault: 'would be called as a procedure', hint: 'Check its spelling, or write EXEC before it.' },
};

export interface ChartSql {
  /** The script as one batch. */
  text: string;
  callsProcedure: boolean;
}

/** Fails with `invalid` unless a chart may run this script. */
export function checkChartSql(script: string): ChartSql {
  const batches = splitBatches(script);
  if (batches.length === 0) throw refusal('it has no statement');
  if (batches.some(({ times }) => times > 1)) throw refusal('it repeats a batch', 'Take out the count after GO.');

  const effects = batches.flatMap(effectsOf);
  for (const { kind, sign } of effects) {
    if (kind !== 'procedure') throw refusal(`${sign} ${REFUSALS[kind].fault}`, REFUSALS[kind].hint);
  }
  return { text: batches.map(({ sql }) => sql).join('\n;\n'), callsProcedure: effects.length > 0 };
}

function refusal(reason: string, hint?: string): StagedError {
  return new StagedError('validate', 'invalid', `A chart cannot run this query: ${reason}.`, { hint });
}
