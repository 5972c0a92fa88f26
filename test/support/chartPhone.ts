import { untilAborted } from '@core/ports/abort';
import type { QueryOptions, SqlEvent, SqlRequest } from '@core/ports/sqlClient';
import { createServices } from '@core/services/createServices';
import { requestCancelled } from '@core/services/links/linkErrors';
import { FakeSqlServer } from '@test/fakes/FakeSqlServer';
import { numbers } from '@test/fakes/replyEvents';
import { saveChart } from './saveChart';
import { saveConnection } from './saveConnection';
import { createTestPorts } from './testPorts';

const END_OF_CALL: SqlEvent = { kind: 'output', name: '@failure', type: { name: 'nvarchar' }, value: null };

/**
 * A phone with one connection and a clock that the test moves. Its server answers each chart's query from `replies`, or
 * else with one row, and lists the queries that it `ran`.
 */
export async function setUpChartPhone(replies: Record<string, SqlEvent[] | Promise<SqlEvent[]>> = {}) {
  const server = new FakeSqlServer();
  const ran: string[] = [];
  let minutesAhead = 0;

  function createSqlClient() {
    const client = server.createSqlClient();
    client.query = async (request: SqlRequest, { onEvent, signal }: QueryOptions) => {
      client.requests.push(request);
      for (const call of Array.isArray(request) ? request : []) {
        const sql = String(call.parameters[0].value);
        ran.push(sql);
        const events = await untilAborted(Promise.resolve(replies[sql] ?? numbers(1)), signal, requestCancelled);
        for (const event of [...events, END_OF_CALL]) await onEvent(event);
      }
    };
    return client;
  }

  const ports = createTestPorts({ createSqlClient, now: () => new Date(Date.now() + minutesAhead * 60_000) });
  const services = createServices(ports);
  const connection = await saveConnection(services);
  return {
    ...services,
    ports,
    server,
    replies,
    ran,
    connection,
    addChart: (sql = 'SELECT n FROM t', title = sql) => saveChart(services, connection.id, sql, { title }),
    passMinutes: (minutes: number) => {
      minutesAhead += minutes;
    },
  };
}
