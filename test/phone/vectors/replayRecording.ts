import { valueText } from '@core/values/valueText';
import { slices } from '@test/support/tds/bytes';
import { columnsIn, eventsOf, rowsIn } from '@test/support/tds/events';
import { connectInMemory } from '@test/support/tds/memoryServer';

/** A prime, so that reads end inside values of every width. */
const READ_LENGTH = 7;

/** Has the driver read a recorded result, and then send its values back as parameters. */
export async function replayRecording({ sql, exchanges }): Promise<{ rows: unknown[]; sentBack: string }> {
  const { client, server } = await connectInMemory();
  const reply = Buffer.from(exchanges.find(({ from }) => from === 'server').hex, 'hex');
  server.answerWith(slices(reply, READ_LENGTH));
  server.answerWith([reply]);

  const events = await eventsOf(client, sql);
  // A varchar parameter holds only the database's code page, and the recorded columns have others.
  const types = columnsIn(events).map(({ type }) => (type.name === 'varchar' ? { ...type, name: 'nvarchar' } : type));
  const rows = rowsIn(events);
  const parametersOf = (row) => row.map((value, index) => ({ name: `@p${index}`, type: types[index], value }));
  await eventsOf(
    client,
    rows.map((row) => ({ sql, parameters: parametersOf(row) })),
  );
  client.close();

  return {
    rows: rows.map((row) => row.map((value) => (value === null ? null : valueText(value)))),
    sentBack: server.received[1].payload.toString('hex'),
  };
}
