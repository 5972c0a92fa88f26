import { nameOf } from './nameOf';
import { childrenAt, isTrue, type XmlElement } from './xml';

const FLAGS: Record<string, string | undefined> = {
  NoJoinPredicate: 'This join has no condition, so it pairs every row with every other.',
  UnmatchedIndexes: 'A filtered index cannot be used, because the query has parameters.',
};

/** The warnings of a plan or an operator. One that is not known here is worded from its name. */
export function warningsOf(element: XmlElement): string[] {
  return childrenAt(element, 'Warnings').flatMap(({ attributes, children }) => {
    const raised = Object.keys(attributes).filter((flag) => isTrue(attributes[flag]));
    return [...raised.map((flag) => FLAGS[flag] ?? asSentence(flag)), ...children.map(describe)];
  });
}

function describe({ name, attributes, children }: XmlElement): string {
  if (name === 'ColumnsWithNoStatistics') return `No statistics for ${children.map(nameOf).join(', ')}.`;
  if (name.includes('Spill')) return 'It ran out of memory and spilled to tempdb.';
  if (name !== 'PlanAffectingConvert') return asSentence(name);
  const harm = attributes.ConvertIssue === 'Seek Plan' ? 'prevent an index seek' : 'spoil the row estimate';
  return `A type conversion may ${harm}: ${attributes.Expression}`;
}

function asSentence(name: string): string {
  return `${name.replace(/\B[A-Z]/g, (capital) => ` ${capital.toLowerCase()}`)}.`;
}
