import { CHART_ROW_LIMIT } from '@core/chart/design';
import type { SqlEvent } from '@core/ports/sqlClient';
import { RunRecorder } from '@core/results/RunRecorder';
import type { ResultSet } from '@core/results/resultSet';

/** Keeps one of a query's result sets, and lets the others pass. */
export class SetCollector {
  private readonly recorder = new RunRecorder(CHART_ROW_LIMIT);
  private arrivingIndex = -1;

  constructor(private readonly setIndex: number) {}

  get isFull(): boolean {
    return this.recorder.isDroppingRows;
  }

  get set(): ResultSet | undefined {
    return this.recorder.toRun({ durationMs: 0 }).resultSets[0];
  }

  record(event: SqlEvent): void {
    if (event.kind === 'columns') this.arrivingIndex += 1;
    if (this.arrivingIndex === this.setIndex) this.recorder.record(event);
  }
}
