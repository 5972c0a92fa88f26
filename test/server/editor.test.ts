import type { EditorSession } from '@core/services/editor/EditorSession';
import { saveConnectionFile } from '@dev/probe/connectionFile';
import { createProbeServices } from '@dev/probe/probeServices';
import { itExceptOn } from './support/itExceptOn';
import { setUpScratchSchema } from './support/scratchSchema';

const schema = setUpScratchSchema('editor');
const numbers = `${schema.quoted}.numbers`;
let editor: EditorSession;

beforeAll(async () => {
  const values = (from: number) => Array.from({ length: 750 }, (_, at) => `(${from + at})`).join();
  await schema.run(`CREATE TABLE ${numbers} (n int PRIMARY KEY)`);
  await schema.run(`INSERT ${numbers} VALUES ${values(1)}; INSERT ${numbers} VALUES ${values(751)}`);
});

beforeEach(async () => {
  const services = createProbeServices();
  editor = services.editor.openSession(await saveConnectionFile(services, process.env.CULVERT_TEST_SERVER));
});

afterEach(() => editor.close());

const rowsOf = async (sql: string) => (await editor.run(sql)).resultSets.map((set) => set.rows);

it('counts all 1,500 rows of a copy under a limit of 1,000', async () => {
  expect(await rowsOf(`SELECT n INTO #copy FROM ${numbers}; SELECT COUNT(*) FROM #copy`)).toEqual([[['1500']]]);
});

it('runs the UPDATE that follows a truncated SELECT', async () => {
  await editor.run('CREATE TABLE #flag (done int); INSERT #flag VALUES (0)');
  await editor.run(`SELECT a.n FROM ${numbers} a JOIN ${numbers} b ON b.n <= 100 UPDATE #flag SET done = 1`);
  expect(await rowsOf('SELECT done FROM #flag')).toEqual([[['1']]]);
});

it('goes on in the same session after it stopped a plain SELECT at the limit', async () => {
  const run = await editor.run(`SELECT 7 n INTO #kept\nGO\nSELECT n FROM ${numbers}\nGO\nSELECT n FROM #kept`);
  expect(run.resultSets).toMatchObject([{ truncated: true, incomplete: false }, { rows: [['7']] }]);
});

it('gives three result sets and the message between them', async () => {
  const run = await editor.run("SELECT 1 a; PRINT 'half'; SELECT 2 b WHERE 1=0; SELECT 3 c");
  expect(run).toMatchObject({
    resultSets: [{ rows: [['1']] }, { columns: [{ name: 'b' }], rows: [] }, { rows: [['3']] }],
    messages: expect.arrayContaining([expect.objectContaining({ kind: 'info', text: 'half' })]),
  });
});

it('keeps columns whose names repeat or are missing', async () => {
  expect(await rowsOf('SELECT 10 id, 20 id, 30, 40')).toEqual([[['10', '20', '30', '40']]]);
});

it('runs a batch three times for GO 3', async () => {
  const script = 'CREATE TABLE #t (n int)\nGO\nINSERT #t VALUES (1)\nGO 3\nSELECT COUNT(*) FROM #t';
  expect(await rowsOf(script)).toEqual([[['3']]]);
});

it('counts an error’s line from the top of the script', async () => {
  const run = await editor.run("PRINT 'one'\nGO\n\nPRINT 'two'\nSELECT 1/0");
  expect(run.messages.find(({ kind }) => kind === 'error')).toMatchObject({ number: 8134, line: 5 });
});

it('marks a set that an error broke off', async () => {
  const run = await editor.run(`SELECT 1 / (500 - n) FROM ${numbers}`);
  expect(run.resultSets[0].incomplete).toBe(true);
});

itExceptOn({ Azure: 'has one database' })('follows USE', async () => {
  await editor.run('USE master');
  expect(editor.state.current().database).toBe((await rowsOf('SELECT DB_NAME()'))[0][0][0]);
});

itExceptOn({ Babelfish: 'does not report BEGIN TRANSACTION' })('knows that a transaction is open', async () => {
  await editor.run('BEGIN TRANSACTION');
  expect(editor.state.current().inTransaction).toBe(true);
});

it('has an open transaction rolled back when it closes', async () => {
  await editor.run(`BEGIN TRANSACTION; DELETE ${numbers}`);
  editor.close();
  expect(await schema.run(`UPDATE ${numbers} SET n = n; SELECT @@ROWCOUNT`)).toEqual([['1500']]);
});

it.each([
  ['decimal(38,19)', '730450.0000000000000000000'],
  ['decimal(38,19)', '1234567890123456789.0123456789012345678'],
  ['money', '2.2900'],
  ['money', '922337203685477.5807'],
  ['bigint', '9007199254740993'],
  ['datetime2(6)', '2026-03-08 02:30:00.765432'],
  ['datetimeoffset(0)', '2026-06-01 09:15:00 +05:45'],
  ['uniqueidentifier', '00112233-4455-6677-8899-AABBCCDDEEFF'],
  ['nvarchar(20)', 'سلام 東京'],
])('reads the %s %s exactly', async (type, text) => {
  expect(await rowsOf(`SELECT CAST(N'${text}' AS ${type})`)).toEqual([[[text]]]);
});

it('reads each cell of a sql_variant by its own type', async () => {
  const selects = ["N'abc'", '12', 'CAST(1.5 AS decimal(5,2))'].map((value) => `SELECT CAST(${value} AS sql_variant)`);
  expect(await rowsOf(selects.join(' UNION ALL '))).toEqual([[['abc'], ['12'], ['1.50']]]);
});

itExceptOn({ Babelfish: 'has no hierarchyid' })('reads the column after a hierarchyid', async () => {
  expect(await rowsOf("SELECT hierarchyid::Parse('/2/5/') AS node, 9 AS n")).toEqual([[[expect.any(Uint8Array), '9']]]);
});
