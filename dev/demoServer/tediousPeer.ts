import { demoLogin } from '@dev/logins';
import { Connection, type ConnectionOptions, Request } from 'tedious';
import type { DemoServer } from '.';

interface Parameter {
  name: string;
  type: Parameters<Request['addParameter']>[1];
  value?: unknown;
  options?: Parameters<Request['addParameter']>[3];
  output?: boolean;
}

interface Outcome {
  resultSets: unknown[][][];
  rowCounts: number[];
  messages: { number: number; line: number; text: string }[];
  outputs: Record<string, unknown>;
  returnStatus?: number;
  error?: Error | null;
}

/** `tedious` behind promises, so that tests see the demo server through a client that shares no code with it. */
export async function connectTedious(server: DemoServer, login = demoLogin, options: ConnectionOptions = {}) {
  const connection = new Connection({
    server: '127.0.0.1',
    authentication: { type: 'default', options: { userName: login.user, password: login.password } },
    options: {
      port: server.port,
      database: login.database,
      serverName: 'localhost',
      cryptoCredentialsDetails: { ca: server.certificate },
      ...options,
    },
  });
  let messages: Outcome['messages'] = [];
  const keep = (token: { number: number; lineNumber: number; message: string }) =>
    messages.push({ number: token.number, line: token.lineNumber, text: token.message });
  connection.on('infoMessage', keep).on('errorMessage', keep);
  // A lost connection also fails the request, which is where a test looks.
  connection.on('error', () => {});
  await new Promise<void>((resolve, reject) => {
    connection.connect((error) => (error ? reject(Object.assign(error, { messages })) : resolve()));
  });

  function send(method: 'execSqlBatch' | 'execSql' | 'callProcedure', sql: string, parameters: Parameter[] = []) {
    messages = [];
    const outcome: Outcome = { resultSets: [], rowCounts: [], messages, outputs: {} };
    return new Promise<Outcome>((resolve) => {
      const request = new Request(sql, (error) => resolve({ ...outcome, error }));
      for (const { name, type, value, options, output } of parameters) {
        request[output ? 'addOutputParameter' : 'addParameter'](name, type, value, options);
      }
      request.on('columnMetadata', () => outcome.resultSets.push([]));
      request.on('row', (cells: { value: unknown }[]) =>
        outcome.resultSets.at(-1)?.push(cells.map(({ value }) => value)),
      );
      request.on('done', (count) => count !== undefined && outcome.rowCounts.push(count));
      request.on('returnValue', (name, value) => Object.assign(outcome.outputs, { [name]: value }));
      request.on('doneProc', (_count, _more, returnStatus) => Object.assign(outcome, { returnStatus }));
      connection[method](request);
    });
  }

  return {
    connection,
    batch: (sql: string) => send('execSqlBatch', sql),
    execute: (sql: string, parameters?: Parameter[]) => send('execSql', sql, parameters),
    call: (procedure: string, parameters?: Parameter[]) => send('callProcedure', procedure, parameters),
    /** The rows of a batch's last result set. It rejects on any error. */
    async rows(sql: string) {
      const { error, resultSets } = await send('execSqlBatch', sql);
      if (error) throw error;
      return resultSets.at(-1) ?? [];
    },
  };
}

export type TediousPeer = Awaited<ReturnType<typeof connectTedious>>;
