import { saveConnectionFile } from '@dev/probe/connectionFile';
import { createProbeServices } from '@dev/probe/probeServices';
import { tablesIn } from '@test/rows/tables';
import { setUpScratchSchema } from './scratchSchema';

/** A scratch schema to make tables in, and the app's services with the `id` of a connection to the test server. */
export function setUpScratchTables(prefix = 'rows') {
  const schema = setUpScratchSchema(prefix);
  const app = { ...createProbeServices(), id: '' };

  beforeAll(async () => {
    app.id = await saveConnectionFile(app, process.env.CULVERT_TEST_SERVER);
  });
  afterAll(() => app.links.disconnect(app.id));

  const tables = tablesIn(() => ({ services: app, connectionId: app.id, schema: schema.name, run: schema.run }));
  return { ...tables, schema, app };
}
