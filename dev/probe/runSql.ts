import type { Run } from '@core/results/run';
import type { Services } from '@core/services/createServices';
import { saveConnectionFile } from './connectionFile';

/** One Run in a new editor. A lost or damaged reply is a failure, whatever came before it. */
export async function runSql(services: Services, connectionPath: string, sql: string): Promise<Run> {
  const connectionId = await saveConnectionFile(services, connectionPath);
  try {
    const run = await services.editor.openSession(connectionId).run(sql);
    if (run.failure) throw run.failure;
    return run;
  } finally {
    services.links.disconnect(connectionId);
  }
}
