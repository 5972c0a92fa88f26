import { sum } from 'd3-array';
import { nameOf } from './nameOf';
import type { MissingIndex, PlanOperator, PlanStatement } from './plan';
import { warningsOf } from './warnings';
import { childrenAt, isTrue, outermost, parseXml, type XmlElement } from './xml';

export function isShowplan(value: unknown): value is string {
  return typeof value === 'string' && value.includes('<ShowPlanXML');
}

/** Every statement in the order of the text, with those inside an IF, a procedure or a function. */
export function readShowplan(xml: string): PlanStatement[] {
  return statementsIn(parseXml(xml)).map(readStatement);
}

function statementsIn(element: XmlElement): XmlElement[] {
  const statements = outermost(element, 'Statements').flatMap(({ children }) => children);
  return statements.flatMap((statement) => [statement, ...statementsIn(statement)]);
}

function readStatement(statement: XmlElement): PlanStatement {
  const { StatementText = '', StatementType = 'Statement', StatementEstRows } = statement.attributes;
  const plans = [
    ...childrenAt(statement, 'QueryPlan'),
    ...childrenAt(statement, 'Condition', 'QueryPlan'),
    ...childrenAt(statement, 'CursorPlan', 'Operation', 'QueryPlan'),
    ...childrenAt(statement, 'ReceivePlan', 'Operation', 'QueryPlan'),
  ];
  const root = {
    name: StatementType,
    estimatedRows: optionalNumber(StatementEstRows),
    cost: 0,
    warnings: [...new Set(plans.flatMap(warningsOf))],
    inputs: plans.flatMap((plan) => childrenAt(plan, 'RelOp')).map(readOperator),
  };
  const indexGroups = plans.flatMap((plan) => childrenAt(plan, 'MissingIndexes', 'MissingIndexGroup'));
  return { text: StatementText.trim(), root, cost: totalCost(root), missingIndexes: indexGroups.flatMap(readIndexes) };
}

function readOperator(operator: XmlElement): PlanOperator {
  const { PhysicalOp = 'Operator', LogicalOp, EstimateRows } = operator.attributes;
  const inputs = outermost(operator, 'RelOp');
  const object = operator.children.flatMap((details) => childrenAt(details, 'Object')).at(0);
  const isLookup = operator.children.some(({ attributes }) => isTrue(attributes.Lookup));
  return {
    name: isLookup && PhysicalOp === 'Clustered Index Seek' ? 'Key Lookup' : PhysicalOp,
    purpose: LogicalOp === PhysicalOp ? undefined : LogicalOp,
    object: object && nameOf(object),
    estimatedRows: optionalNumber(EstimateRows),
    // Inputs can cost more than the whole, where not all of them are expected to run.
    cost: Math.max(0, subtreeCost(operator) - sum(inputs, subtreeCost)),
    warnings: [...new Set(warningsOf(operator))],
    inputs: inputs.map(readOperator),
  };
}

function readIndexes(group: XmlElement): MissingIndex[] {
  return childrenAt(group, 'MissingIndex').map((index) => {
    const columns = (usage: string) =>
      index.children
        .filter(({ attributes }) => attributes.Usage === usage)
        .flatMap(({ children }) => children.map(({ attributes }) => attributes.Name));
    const keys = [...columns('EQUALITY'), ...columns('INEQUALITY')].join(', ');
    const included = columns('INCLUDE').join(', ');
    const definition = `${nameOf(index)} (${keys})${included && ` INCLUDE (${included})`}`;
    return { impact: Number(group.attributes.Impact), definition };
  });
}

const subtreeCost = ({ attributes }: XmlElement) => Number(attributes.EstimatedTotalSubtreeCost ?? 0);
const totalCost = ({ cost, inputs }: PlanOperator): number => cost + sum(inputs, totalCost);
const optionalNumber = (text?: string) => (text === undefined ? undefined : Number(text));
