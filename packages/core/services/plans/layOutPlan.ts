import { greatest } from 'd3-array';
import type { PlanOperator, PlanStatement } from './plan';

/** One line of a tree that is drawn downwards, in lanes from the left. */
export interface PlanRow {
  operator: PlanOperator;
  lane: number;
  /** Absent for the root. */
  parentLane?: number;
  /** The lanes whose lines pass this row, on their way to a later input. */
  passingLanes: number[];
  /** Its part of the statement's cost, from 0 to 1. */
  share: number;
  isCostliest: boolean;
}

/** Only a fork takes a new lane, which keeps a deep plan narrow enough for a phone. */
export function layOutPlan({ root, cost }: PlanStatement): PlanRow[] {
  const rows: PlanRow[] = [];

  function place(operator: PlanOperator, lane: number, passingLanes: number[], parentLane?: number) {
    rows.push({ operator, lane, parentLane, passingLanes, share: cost && operator.cost / cost, isCostliest: false });
    const { inputs } = operator;
    for (const input of inputs) {
      const passing = input === inputs.at(-1) ? passingLanes : [...passingLanes, lane];
      place(input, inputs.length > 1 ? lane + 1 : lane, passing, lane);
    }
  }

  place(root, 0, []);
  const costliest = greatest(rows, ({ share }) => share);
  if (costliest?.share) costliest.isCostliest = true;
  return rows;
}
