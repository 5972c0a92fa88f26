import { relOp, showplan } from '@test/support/showplan';
import { layOutPlan } from './layOutPlan';
import { readShowplan } from './readShowplan';

const read = (queryPlan: string, text?: string) => readShowplan(showplan(queryPlan, text))[0];
const JOIN = relOp('Join', 10, relOp('Sort', 7, relOp('Scan', 1)), relOp('Seek', 2));

it('gives each operator its own share of the cost', () => {
  expect(layOutPlan(read(JOIN)).map(({ share }) => share)).toEqual([0, 0.1, 0.6, 0.1, 0.2]);
});

it('marks the costliest operator', () => {
  expect(layOutPlan(read(JOIN)).filter((row) => row.isCostliest)).toMatchObject([{ operator: { name: 'Sort' } }]);
});

it('takes a new lane only at a fork, whose line passes the first branch', () => {
  const lanes = layOutPlan(read(JOIN)).map(({ lane, passingLanes }) => [lane, ...passingLanes]);
  expect(lanes).toEqual([[0], [0], [1, 0], [1, 0], [1]]);
});

it('gives no negative share to an operator that is cheaper than its input', () => {
  expect(layOutPlan(read(relOp('Top', 1, relOp('Scan', 4)))).map(({ share }) => share)).toEqual([0, 0, 1]);
});

it('draws a statement with no operators as a root alone', () => {
  expect(layOutPlan(read(''))).toMatchObject([{ operator: { name: 'SELECT' }, share: 0, isCostliest: false }]);
});

it('names an operator’s table and index', () => {
  const { root } = read(relOp('Seek', 1, '<Object Schema="[Old Sales]" Table="[a]]b]" Index="[PK]"/>'));
  expect(root.inputs[0].object).toBe('[Old Sales].[a]]b].PK');
});

it('decodes the text of a long statement', () => {
  expect(read('', `${'a &lt; b&#xd;&#xa;'.repeat(50_000)}&amp;lt;`).text).toBe(`${'a < b\r\n'.repeat(50_000)}&lt;`);
});

it('reads the plan of a CASE with hundreds of branches', () => {
  const expression = '<Else>'.repeat(900) + '</Else>'.repeat(900);
  expect(read(relOp('Compute Scalar', 1, expression)).root.inputs).toHaveLength(1);
});

it.each([
  ['<Warnings NoJoinPredicate="true"/>', [expect.stringContaining('no condition')]],
  ['<Warnings NoJoinPredicate="false"/>', []],
  [
    '<Warnings><PlanAffectingConvert ConvertIssue="Seek Plan" Expression="x"/></Warnings>',
    [expect.stringContaining('index seek: x')],
  ],
  ['<Warnings SpatialGuess="1"/>', ['Spatial guess.']],
])('words %s', (xml, warnings) => {
  expect(read(xml).root.warnings).toEqual(warnings);
});

it('gives a missing index with its equality columns first', () => {
  const group = (usage: string, name: string) =>
    `<ColumnGroup Usage="${usage}"><Column Name="[${name}]"/></ColumnGroup>`;
  const { missingIndexes } = read(`<MissingIndexes><MissingIndexGroup Impact="91.5">
    <MissingIndex Schema="[dbo]" Table="[T]">${group('INEQUALITY', 'b')}${group('EQUALITY', 'a')}${group('INCLUDE', 'c')}</MissingIndex>
  </MissingIndexGroup></MissingIndexes>`);
  expect(missingIndexes).toEqual([{ impact: 91.5, definition: 'dbo.T ([a], [b]) INCLUDE ([c])' }]);
});
