import { StagedError } from '@core/ports/errors';
import { describeImporting, importsIn } from '@test/import/importingContract';
import { tablesIn, type Workspace } from '@test/rows/tables';
import { setUpDemoServer } from '@test/support/demoServer';
import { csvOf, intoNewTable, readingOf } from '@test/support/importing';
import { rowsOf } from '@test/support/tds/events';
import { createServices } from '../createServices';
import { failedRows } from './failedRows';
import { checkPlan, newColumn } from './plan';
import { COMMIT_BATCH } from './statements';

const demo = setUpDemoServer();
let workspace: Workspace;
const tables = tablesIn(() => workspace);
const { run, prepare, exported } = importsIn(tables);

beforeEach(async () => {
  const services = createServices(demo.createPorts());
  const { id } = await demo.saveConnection(services);
  const own = await services.links.open(id);
  workspace = { services, connectionId: id, schema: 'ops', run: (sql) => rowsOf(own, sql) };
});

// `test:server` runs the same against a real server.
describeImporting(tables);

const threeBatches = () => prepare('id int', csvOf('id', 1200, String));

/** Breaks the import's session once the server has run the second of the requests that match. */
function loseLinkAtSecond(matches) {
  const { links } = workspace.services;
  const open = links.open.bind(links);
  jest.spyOn(links, 'open').mockImplementationOnce(async (...request) => {
    const session = await open(...request);
    const query = session.query.bind(session);
    let seen = 0;
    session.query = async (sql, options) => {
      await query(sql, options);
      if (matches(sql) && ++seen === 2) throw new StagedError('query', 'linkLost', 'The connection was lost.');
    };
    return session;
  });
}

it('names the batch whose commit was not answered', async () => {
  const { plan } = await threeBatches();
  loseLinkAtSecond((request) => request === COMMIT_BATCH);
  expect(await run(plan)).toMatchObject({
    inserted: 500,
    unknown: { place: 'Lines 502–1,001' },
    notTried: 200,
    stop: { error: { code: 'linkLost' }, place: 'Line 1,002' },
  });
});

it('knows that a batch is not in when the link is lost before its commit', async () => {
  const { plan, count } = await threeBatches();
  loseLinkAtSecond(Array.isArray);
  expect(await run(plan)).toMatchObject({ inserted: 500, unknown: undefined, notTried: 700 });
  expect(await count()).toBe(500);
});

it('keeps the finished batches when it is cancelled', async () => {
  const { plan, count } = await threeBatches();
  const controller = new AbortController();
  const report = await run(plan, { signal: controller.signal, onProgress: () => controller.abort() });
  expect(report).toMatchObject({ inserted: 500, notTried: 700, stop: { error: { code: 'cancelled' } } });
  expect(await count()).toBe(500);
});

it('adds nothing to a table that already has the new table’s name', async () => {
  const { plan, table, count } = await prepare('id int', 'id\n1');
  await expect(run(intoNewTable(plan.reading, table))).rejects.toThrow('already');
  expect(await count()).toBe(0);
});

it('gives the failed rows whole, with numbers that read one way', async () => {
  const { plan } = await prepare('sku nvarchar(2)', 'sku;price\nA1;1,5\nA22;1.019,95');
  expect(failedRows(plan.reading, await run(plan)).rows).toEqual([['A22', '1019.95']]);
});

it('removes the picker’s copy of a file that it refuses', async () => {
  const { files, imports } = workspace.services;
  files.offer('book.xlsx', 'PK');
  await expect(imports.pick()).rejects.toThrow('not a CSV');
  expect(files.leftOver).toBe(0);
});

it.each([
  ['csv', true],
  ['sqlite', false],
])('brings every type back unchanged from a %s export', async (format, raw) => {
  const { table } = await tables.open('TypeSamples');
  const reading = await readingOf(await exported(table, { format, raw }));
  const target = { schema: 'ops', name: `From_${format}` };

  await run({ ...intoNewTable(reading, target), mapping: table.columns.map(newColumn) });

  const rowsIn = (name) => workspace.run(`SELECT * FROM ops.${name} ORDER BY SampleId`);
  expect(await rowsIn(target.name)).toEqual(await rowsIn('TypeSamples'));
});

it.each([
  [[undefined, undefined], 'at least one column'],
  [['a', 'A'], 'Two columns of the file go to A.'],
  [['a', 'b'.repeat(129)], 'at most 128 characters'],
])('finds fault with mapping %#', async (names, problem) => {
  const plan = intoNewTable(await readingOf('a,b'), { schema: 'dbo', name: 'Sample' });
  const mapping = names.map((name) => name && newColumn({ name, type: { name: 'int' } }));
  expect(checkPlan({ ...plan, mapping })).toContain(problem);
});
