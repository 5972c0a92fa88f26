import { rowsOf } from '@test/support/tds/events';
import { connectToTestServer } from './testServer';

connectToTestServer().then(async (client) => {
  const [[version]] = await rowsOf(client, 'SELECT @@VERSION');
  console.log(version);
  client.close();
});
