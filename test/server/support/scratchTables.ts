import { saveConnectionFile } from '@dev/probe/connectionFile';
import { createProbeServices } from '@dev/probe/probeServices';
import { tablesIn, type Workspace } from '@test/rows/tables';
import { setUpScratchSchema } from './scratchSchema';

/** Tables in a scratch schema, opened through the app's services. */
export function setUpScratchTables(prefix = 'rows') {
  const scratch = setUpScratchSchema(prefix);
  let workspace: Workspace;

  beforeAll(async () => {
    const services = createProbeServices();
    const connectionId = await saveConnectionFile(services, String(process.env.CULVERT_TEST_SERVER));
    workspace = { services, connectionId, schema: scratch.name, run: scratch.run };
  });
  afterAll(() => workspace.services.links.disconnect(workspace.connectionId));

  return { ...tablesIn(() => workspace), scratch };
}
