import { readFileSync } from 'node:fs';
import type { SqlClient, SqlConnectOptions } from '@core/ports/sqlClient';
import { createNodeNetwork } from '@dev/network/nodeNetwork';
import { TdsClient } from '@modules/sql-driver';

/** The contents of the connection file that CULVERT_TEST_SERVER names. */
function testServerOptions(): SqlConnectOptions {
  const file = process.env.CULVERT_TEST_SERVER;
  if (!file) throw new Error('Set CULVERT_TEST_SERVER to a connection file for a server that the tests may write to.');
  return { database: '', encrypt: true, trustCert: false, ...JSON.parse(readFileSync(file, 'utf8')) };
}

/** The caller closes it. */
export async function connectToTestServer(overrides: Partial<SqlConnectOptions> = {}): Promise<SqlClient> {
  const client = new TdsClient(createNodeNetwork());
  await client.connect({ ...testServerOptions(), ...overrides });
  return client;
}
