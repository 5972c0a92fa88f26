import { CHART_ROW_LIMIT, type ChartDesign, chartDesignSchema } from '@core/chart/design';
import type { ChartModel } from '@core/chart/model';
import type { SqlColumn } from '@core/ports/sqlClient';
import type { ResultSet } from '@core/results/resultSet';
import { z } from 'zod';
import type { Query } from '../queries/savedQuery';

export const BACKGROUND_MINUTES = [15, 60, 360, 1440] as const;

export const chartRecordSchema = z.object({
  id: z.string(),
  title: z.string(),
  queryId: z.string(),
  /** Which of the query's result sets it draws, from 0. */
  setIndex: z.int().min(0),
  design: chartDesignSchema,
  position: z.number(),
  isPinned: z.boolean(),
  /** It names the connection that the user agreed to, and lapses if the query moves to another. */
  background: z.object({ minutes: z.int().positive(), connectionId: z.string() }).optional(),
});

export const chartFailureSchema = z.object({
  message: z.string(),
  hint: z.string().optional(),
  at: z.iso.datetime(),
  /** Trying again will not help until the user opens the app. */
  needsUser: z.boolean(),
  /** The server may have spent work on it, so the background waits before it tries again. */
  wasCostly: z.boolean(),
  /** A procedure's writes are not known to have been rolled back. */
  mayHaveWritten: z.boolean().optional(),
});

export type ChartRecord = z.infer<typeof chartRecordSchema>;
export type ChartFailure = z.infer<typeof chartFailureSchema>;

/** A chart with all that belongs to its present query, connection and design. */
export interface Chart extends Omit<ChartRecord, 'background'> {
  /** Absent once the query has been deleted. */
  query?: Query;
  /** A digest that changes whenever the chart would read other rows. */
  origin: string;
  /** Absent while background refresh is off. */
  backgroundMinutes?: number;
  /** The last good data. */
  data?: { model: ChartModel; fetchedAt: string };
  /** Those of the last good data, for changing the design offline. */
  columns?: SqlColumn[];
  /** Why the latest refresh failed, if it did. */
  failure?: ChartFailure;
}

export interface ChartSource extends Pick<Query, 'sql' | 'connectionId' | 'isSeen'> {
  setIndex: number;
}

export interface ChartRows {
  source: ChartSource;
  set: ResultSet & { incomplete?: boolean };
  fetchedAt: string;
}

export interface ChartDraft {
  /** The saved chart that this changes, if any. */
  id?: string;
  title: string;
  queryId: string;
  setIndex?: number;
  design: ChartDesign;
  /** They become the chart's data if they are all that its query would give it. */
  rows?: ChartRows;
}

/** What set a refresh off. Only a `tap` runs a procedure. A `link` may also ask questions; the others are unattended. */
export type Trigger = 'tap' | 'link' | 'opening' | 'background';

export function isUnattended(trigger: Trigger): boolean {
  return trigger === 'opening' || trigger === 'background';
}

/** Rows that the editor's own limit or a cancel cut short are fewer than a chart would read. */
export function isWhole({ rows, truncated, incomplete }: ChartRows['set']): boolean {
  return !incomplete && (!truncated || rows.length === CHART_ROW_LIMIT);
}

export function sourceOf({ sql, connectionId, isSeen }: Query, setIndex = 0): ChartSource {
  return { sql, connectionId, isSeen, setIndex };
}
