import { dirname } from 'node:path';
import { DEFAULT_CONNECTION } from '@core/services/connections/connection';
import type { Services } from '@core/services/createServices';
import { DEFAULT_SETTINGS, rowLimitSchema } from '@core/services/settings/settings';
import { z } from 'zod';
import { readJsonFile } from './readJsonFile';
import { prepareTunnel, sshFileSchema } from './sshFile';

/** Only the file's shape. The app's own rules judge the values when the connection is saved. */
const connectionFileSchema = z.object({
  host: z.string().default(''),
  port: z.number().optional(),
  instance: z.string().optional(),
  database: z.string().default(''),
  user: z.string().default(''),
  password: z.string().default(''),
  encrypt: z.boolean().default(DEFAULT_CONNECTION.encrypt),
  trustCert: z.boolean().default(DEFAULT_CONNECTION.trustCert),
  timeoutSec: z.number().default(DEFAULT_CONNECTION.timeoutSec),
  rowLimit: rowLimitSchema.default(DEFAULT_SETTINGS.rowLimit),
  ssh: sshFileSchema.optional(),
});

/** Saves what a connection file describes, as a user would in the app, and gives the connection's id. */
export async function saveConnectionFile(services: Services, path: string): Promise<string> {
  const { password, rowLimit, ssh, ...server } = await readJsonFile(path, connectionFileSchema);
  await services.settings.change({ rowLimit });
  const connection = await services.connections.save({
    settings: { ...DEFAULT_CONNECTION, ...server, ssh: ssh && (await prepareTunnel(services, ssh, dirname(path))) },
    passwords: { dbPassword: password, sshPassword: ssh?.password, jumpPassword: ssh?.jump?.password },
  });
  return connection.id;
}
