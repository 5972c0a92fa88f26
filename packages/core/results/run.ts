import type { StagedError } from '@core/ports/errors';
import type { SqlMessage } from '@core/ports/sqlClient';
import type { ResultSet } from './resultSet';

export interface RunSet extends ResultSet {
  /** A cancel, an error or a lost link came before the server said that the set was over. */
  incomplete: boolean;
  /** How many rows the server had, when it was read to its end. */
  totalRows?: number;
}

/** A row count is `returned` when it is that of a result set, and otherwise counts the rows that a statement changed. */
export type RunMessage = SqlMessage | { kind: 'rowCount'; count: number; returned: boolean };

/** What came of running the user's own SQL. */
export interface Run {
  resultSets: RunSet[];
  messages: RunMessage[];
  /** What came after the phone's share of memory was spent. */
  leftOut: { resultSets: number; messages: number };
  durationMs: number;
  /** Why it stopped early: `cancelled`, or a lost or damaged reply. An error from the server is a message. */
  failure?: StagedError;
}

export interface RunProgress {
  rowsRead: number;
  latestMessage?: string;
}
