import type { SqlEvent } from '@core/ports/sqlClient';

/** The plan of one SELECT, around what its QueryPlan element holds. */
export function showplan(queryPlan = '', text = 'SELECT 1'): string {
  return `<ShowPlanXML><BatchSequence><Batch><Statements>
    <StmtSimple StatementText="${text}" StatementType="SELECT"><QueryPlan>${queryPlan}</QueryPlan></StmtSimple>
  </Statements></Batch></BatchSequence></ShowPlanXML>`;
}

export function relOp(name: string, subtreeCost: number, ...details: string[]): string {
  return `<RelOp PhysicalOp="${name}" LogicalOp="${name}" EstimateRows="5" EstimatedTotalSubtreeCost="${subtreeCost}">
    <Details>${details.join('')}</Details>
  </RelOp>`;
}

export const planReply: SqlEvent[] = [
  { kind: 'columns', columns: [{ name: 'Showplan', type: { name: 'nvarchar', length: 'max' } }] },
  { kind: 'rows', rows: [[showplan()]] },
  { kind: 'rowCount', count: 1 },
];
