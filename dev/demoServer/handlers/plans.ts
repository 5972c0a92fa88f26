import { XMLBuilder } from 'fast-xml-parser';
import type { CatalogObject } from '../catalog';
import { SqlError, unsupported } from '../errors';
import { sendRows } from '../request';
import type { Session } from '../session';
import type { Cursor } from '../tsql/cursor';
import { splitStatements } from '../tsql/statements';
import type { Handler } from './handler';

const SWITCH = /^\s*SET\s+SHOWPLAN_XML\s+(ON|OFF)\s*;?\s*$/i;
const ROWS_OF_A_SCAN = 1000;
const COSTS: Record<string, number> = { 'Clustered Index Scan': 0.012, 'Hash Match': 0.031, Sort: 0.018, Top: 0.001 };

interface Step {
  name: string;
  logicalName?: string;
  object?: CatalogObject;
  inputs: Step[];
}

/** There is no optimizer here: every table is scanned, and each clause adds one operator with a fixed cost. */
function stepsOf(cursor: Cursor, session: Session): Step | undefined {
  let step: Step | undefined;
  for (const object of sourcesOf(cursor, session)) {
    const scan = { name: 'Clustered Index Scan', object, inputs: [] };
    step = step ? { name: 'Hash Match', logicalName: 'Inner Join', inputs: [step, scan] } : scan;
  }
  const has = (word: string) => cursor.tokens.some(({ key }) => key === word);
  if (step && has('GROUP')) step = { name: 'Hash Match', logicalName: 'Aggregate', inputs: [step] };
  if (step && has('ORDER')) step = { name: 'Sort', inputs: [step] };
  if (step && has('TOP')) step = { name: 'Top', inputs: [step] };
  return step;
}

function sourcesOf(cursor: Cursor, session: Session): CatalogObject[] {
  return cursor.tokens.flatMap(({ key }, at) => {
    cursor.position = at + 1;
    if (!['FROM', 'JOIN', 'UPDATE'].includes(key) || cursor.at('(')) return [];
    const name = cursor.dottedName();
    const object = session.find(name);
    if (!object && cursor.tokens[0].key !== 'WITH') throw new SqlError(208, `Invalid object name '${name.join('.')}'.`);
    return object ?? [];
  });
}

const costOf = ({ name, inputs }: Step): number => inputs.reduce((sum, input) => sum + costOf(input), COSTS[name]);

function relOp(step: Step): object {
  const { name, logicalName = name, object, inputs } = step;
  return {
    '@_PhysicalOp': name,
    '@_LogicalOp': logicalName,
    '@_EstimateRows': ROWS_OF_A_SCAN,
    '@_EstimatedTotalSubtreeCost': costOf(step),
    Details: {
      Object: object && { '@_Schema': `[${object.schema}]`, '@_Table': `[${object.name}]` },
      RelOp: inputs.map(relOp),
    },
  };
}

function showplan(sql: string, session: Session): string {
  const StmtSimple = splitStatements(sql).map((statement) => {
    if (statement.kind !== 'simple') throw unsupported('plans of IF, BEGIN and TRY');
    const { cursor } = statement;
    const step = stepsOf(cursor, session);
    return {
      '@_StatementText': cursor.text,
      '@_StatementType': step || cursor.tokens[0].key !== 'SELECT' ? cursor.tokens[0].key : 'SELECT WITHOUT QUERY',
      QueryPlan: step && { RelOp: relOp(step) },
    };
  });
  const plan = { ShowPlanXML: { BatchSequence: { Batch: { Statements: { StmtSimple } } } } };
  return new XMLBuilder({ ignoreAttributes: false }).build(plan);
}

export const planHandlers: Handler[] = [
  {
    takes: 'batch',
    matches: ({ sql }) => SWITCH.test(sql),
    run({ sql, session, reply }) {
      if (SWITCH.exec(sql)?.[1].toUpperCase() === 'ON') session.options.add('SHOWPLAN_XML');
      else session.options.delete('SHOWPLAN_XML');
      reply.statementDone();
    },
  },
  {
    takes: 'batch',
    matches: ({ session }) => session.options.has('SHOWPLAN_XML'),
    run: (request) => sendRows(request, 'Showplan nvarchar(max)', [[showplan(request.sql, request.session)]]),
  },
];
