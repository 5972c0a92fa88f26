import { readdirSync, readFileSync } from 'node:fs';
import { layOutPlan } from '@core/services/plans/layOutPlan';
import { readShowplan } from '@core/services/plans/readShowplan';
import { corpusPath, readCorpusJson } from '@test/support/corpus';
import { sum } from 'd3-array';

const expectations = readCorpusJson('showplan', 'expected.json');
const files = readdirSync(corpusPath('showplan')).filter((name) => name.endsWith('.sqlplan'));

describe.each(files)('%s', (file) => {
  const expected = expectations[file];
  const encoding = expected.encoding.startsWith('utf-16') ? 'utf16le' : 'utf8';
  const statements = readShowplan(readFileSync(corpusPath('showplan', file), encoding));
  const rows = statements.flatMap(layOutPlan);
  const operators = rows.filter((row) => row.parentLane !== undefined).map((row) => row.operator);

  it('has its statements', () => {
    expect(statements).toHaveLength(sum(Object.values(expected.statements)));
  });

  it('has its operators', () => {
    expect(operators).toHaveLength(expected.relOps);
  });

  it('starts with the expected operator', () => {
    const first = expected.firstOperator;
    const wanted = first ? [{ name: first.PhysicalOp, estimatedRows: Number(first.EstimateRows) }] : [];
    expect(operators.slice(0, 1)).toMatchObject(wanted);
  });

  it('has its missing indexes', () => {
    expect(statements.flatMap((statement) => statement.missingIndexes)).toHaveLength(expected.missingIndexes);
  });

  it('has its warnings', () => {
    expect(rows.filter((row) => row.operator.warnings.length > 0).length).toBe(expected.warningsElements);
  });
});
