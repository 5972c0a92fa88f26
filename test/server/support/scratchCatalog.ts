import { quoteName } from '@core/tsql/quoteName';
import { saveConnectionFile } from '@dev/probe/connectionFile';
import { createProbeServices } from '@dev/probe/probeServices';
import { setUpScratchSchema } from './scratchSchema';

/** A scratch schema to make tables in, and the app's services with the `id` of a connection to the test server. */
export function setUpScratchCatalog(prefix: string) {
  const schema = setUpScratchSchema(prefix);
  const app = { ...createProbeServices(), id: '' };
  let count = 0;

  beforeAll(async () => {
    app.id = await saveConnectionFile(app, process.env.CULVERT_TEST_SERVER);
  });
  afterAll(() => app.links.disconnect(app.id));

  async function createTable(definition: string, name = `table_${++count}`) {
    const quoted = quoteName(schema.name, name);
    await schema.run(`CREATE TABLE ${quoted} (${definition})`);
    return { schema: schema.name, name, quoted };
  }

  return { schema, app, createTable };
}
