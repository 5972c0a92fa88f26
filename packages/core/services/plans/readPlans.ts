import { CulvertError } from '@core/ports/errors';
import type { Run } from '@core/results/run';
import type { PlanStatement } from './plan';
import { isShowplan, readShowplan } from './readShowplan';

/** The statements of a run that was made under SHOWPLAN: all of them, or an error. */
export function readPlans({ resultSets, leftOut }: Run): PlanStatement[] {
  if (leftOut.resultSets > 0 || resultSets.some(({ truncated }) => truncated)) {
    throw new CulvertError('tooLarge', 'These plans are too large to show.', { hint: 'Select fewer statements.' });
  }
  const statements = resultSets.flatMap(({ rows }) => rows.flat().filter(isShowplan)).flatMap(readShowplan);
  if (statements.length === 0) throw new CulvertError('notFound', 'The server has no plan for this text.');
  return statements;
}
