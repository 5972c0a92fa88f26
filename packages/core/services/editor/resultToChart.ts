import { CulvertError } from '@core/ports/errors';
import type { Run, RunSet } from '@core/results/run';
import { checkChartSql } from '../charts/chartSql';
import type { DraftState } from './Draft';
import type { RunOrigin } from './EditorSession';

/**
 * What the chart builder starts from. It names the saved query only if that is what ran, so charting a selection or an
 * edit never changes the query under its other charts.
 */
export function resultToChart(set: RunSet, run: Run, origin: RunOrigin, { query, connectionId }: DraftState) {
  const { sql, startedAt, inTransaction } = origin;
  checkChartSql(sql);
  if (inTransaction) {
    throw new CulvertError('conflict', 'These rows were read in an open transaction.', {
      hint: 'Commit or roll it back, then run the query again.',
    });
  }
  const queryId = query?.sql === sql && query.connectionId === connectionId ? query.id : undefined;
  return { set, setIndex: run.resultSets.indexOf(set), sql, queryId, fetchedAt: startedAt };
}
