export interface PlanOperator {
  /** Such as `Hash Match`. */
  name: string;
  /** What it is used for, such as `Inner Join`, where the name does not say it. */
  purpose?: string;
  /** The table, index or function that it works on. */
  object?: string;
  /** For each time that it runs. */
  estimatedRows?: number;
  /** Its own, without that of its inputs. */
  cost: number;
  warnings: string[];
  inputs: PlanOperator[];
}

export interface MissingIndex {
  /** By how many percent the server expects the statement's cost to fall. */
  impact: number;
  /** As CREATE INDEX takes it after ON. */
  definition: string;
}

export interface PlanStatement {
  text: string;
  /** The statement itself, since some have no operator: `SELECT 1` is one. */
  root: PlanOperator;
  /** The sum of its operators' costs. */
  cost: number;
  missingIndexes: MissingIndex[];
}
