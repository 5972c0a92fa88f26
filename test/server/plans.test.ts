import { readSchemaNames } from '@core/services/ai/readSchemaNames';
import type { EditorSession } from '@core/services/editor/EditorSession';
import { saveConnectionFile } from '@dev/probe/connectionFile';
import { createProbeServices } from '@dev/probe/probeServices';
import { itExceptOn } from './support/itExceptOn';
import { setUpScratchSchema } from './support/scratchSchema';

const schema = setUpScratchSchema('plans');
const table = `${schema.quoted}.planned`;
let editor: EditorSession;

beforeAll(() =>
  schema.run(`CREATE TABLE ${table} (n int PRIMARY KEY, [it's] int); INSERT ${table} (n) VALUES (1), (2)`),
);

beforeEach(async () => {
  const services = createProbeServices();
  editor = services.editor.openSession(await saveConnectionFile(services, process.env.CULVERT_TEST_SERVER));
});

afterEach(() => editor.close());

it('deletes nothing when it plans a DELETE, whether or not the server honours SHOWPLAN', async () => {
  const outcome = await editor.plan(`DELETE ${table}`).then(
    (statements) => statements[0].root.name,
    (error) => error.code,
  );
  expect(['DELETE', 'unsupported']).toContain(outcome);
  expect((await editor.run(`SELECT COUNT(*) FROM ${table}`)).resultSets[0].rows).toEqual([['2']]);
});

itExceptOn({ Babelfish: 'has no XML plans', Simulator: 'plans no operators' })(
  'names the table that a plan reads',
  async () => {
    const [{ root }] = await editor.plan(`SELECT n FROM ${table}`);
    expect(root.inputs).toMatchObject([{ name: 'Clustered Index Scan', object: expect.stringContaining('planned') }]);
  },
);

it('reads a table’s names for the assistant', async () => {
  const client = await schema.connect();
  const names = await readSchemaNames(client, 'planned').finally(() => client.close());
  expect(names).toContain(`${schema.name}.planned (n, [it's])`);
});
