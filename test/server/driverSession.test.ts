import type { SqlRequest } from '@core/ports/sqlClient';
import { columnsIn, eventsOf, messagesIn, rowsOf } from '@test/support/tds/events';
import { itExceptOn } from './support/itExceptOn';
import { setUpScratchSchema } from './support/scratchSchema';

const scratch = setUpScratchSchema();
const int = (name: string, value: string | null) => ({ name, type: { name: 'int' }, value });
const DIGITS = '(VALUES (0), (1), (2), (3), (4), (5), (6), (7), (8), (9))';
const MANY_ROWS = `SELECT a.n FROM ${[...'abcde'].map((alias) => `${DIGITS} AS ${alias} (n)`).join(' CROSS JOIN ')}`;

describe('logging in', () => {
  it.each([true, false])('runs a query with Encrypt set to %s', async (encrypt) => {
    expect(await rowsOf(await scratch.connect({ encrypt }), 'SELECT 1 AS n')).toEqual([['1']]);
  });

  it('gives the server’s message for a database that does not exist', async () => {
    await expect(scratch.connect({ database: scratch.name })).rejects.toMatchObject({
      stage: 'login',
      message: expect.stringContaining(scratch.name),
    });
  });

  it.each(['ANSI_NULLS', 'ANSI_PADDING', 'ANSI_WARNINGS', 'CONCAT_NULL_YIELDS_NULL', 'QUOTED_IDENTIFIER'])(
    'starts with %s on',
    async (option) => {
      expect(await rowsOf(await scratch.connect(), `SELECT SESSIONPROPERTY('${option}')`)).toEqual([['1']]);
    },
  );

  it('can write to a table with a filtered index', async () => {
    const table = `${scratch.quoted}.filtered`;
    await scratch.run(`CREATE TABLE ${table} (n int NULL); CREATE INDEX known ON ${table} (n) WHERE n IS NOT NULL`);
    const rows = await rowsOf(await scratch.connect(), `INSERT INTO ${table} VALUES (4); SELECT n FROM ${table}`);
    expect(rows).toEqual([['4']]);
  });
});

describe('a batch', () => {
  it('gives result sets and messages in order', async () => {
    const sql = "SELECT 1 a; PRINT 'half'; SELECT 2 b WHERE 1=0; SELECT 3 c";
    const kinds = (await eventsOf(await scratch.connect(), sql)).map(({ kind }) => kind);
    expect(kinds.join(' ')).toBe('columns rows rowCount message columns rowCount columns rows rowCount');
  });

  it('keeps repeated and missing column names', async () => {
    const events = await eventsOf(await scratch.connect(), 'SELECT 10 id, 20 id, 30, 40');
    expect(columnsIn(events).map(({ name }) => name)).toEqual(['id', 'id', '', '']);
  });

  it('gives an error with its number and line', async () => {
    const events = await eventsOf(await scratch.connect(), 'SELECT 1;\nSELECT 1 / 0;');
    expect(messagesIn(events)).toMatchObject([{ kind: 'error', number: 8134, line: 2 }]);
  });

  it('reports nothing of an error that was caught', async () => {
    const sql = 'BEGIN TRY SELECT 1 / 0 END TRY BEGIN CATCH SELECT 2 END CATCH';
    expect(messagesIn(await eventsOf(await scratch.connect(), sql))).toEqual([]);
  });

  const caught = (expression: string) =>
    `BEGIN TRY SELECT ${expression} FROM (VALUES (1), (0)) AS t (n) END TRY BEGIN CATCH PRINT 1 END CATCH`;

  it.each([
    ['in a batch', caught('6 / n')],
    ['under NOCOUNT', `SET NOCOUNT ON; ${caught('6 / n')}`],
    ['under NOCOUNT in a call', [{ sql: `SET NOCOUNT ON; ${caught('6 / n')}`, parameters: [] }]],
  ])('tells that a caught error broke a result set off %s', async (_, request) => {
    expect(await eventsOf(await scratch.connect(), request)).toContainEqual({ kind: 'uncountedEnd', whole: false });
  });

  itExceptOn({ Babelfish: 'does not announce a CATCH' })(
    'tells that a caught error came before the first row',
    async () => {
      const events = await eventsOf(await scratch.connect(), `SET NOCOUNT ON; ${caught('SUM(6 / n)')}`);
      expect(events).toContainEqual({ kind: 'uncountedEnd', whole: false });
    },
  );

  it('tells that a result set is whole under NOCOUNT', async () => {
    const events = await eventsOf(await scratch.connect(), 'SET NOCOUNT ON; SELECT 1');
    expect(events.at(-1)).toEqual({ kind: 'uncountedEnd', whole: true });
  });

  it('may be longer than a packet', async () => {
    expect(await scratch.run(`/* ${'x'.repeat(100_000)} */ SELECT 5`)).toEqual([['5']]);
  });

  it('streams 100,000 rows', async () => {
    expect(await scratch.run(MANY_ROWS)).toHaveLength(100_000);
  });

  itExceptOn({ Azure: 'has one database' })('changes the database with USE', async () => {
    const client = await scratch.connect();
    await rowsOf(client, 'USE master');
    expect(client.database).toBe('master');
  });

  it('continues the transaction of the batch before it', async () => {
    const client = await scratch.connect();
    await rowsOf(client, 'BEGIN TRANSACTION');
    expect(await rowsOf(client, 'SELECT @@TRANCOUNT')).toEqual([['1']]);
  });

  itExceptOn({ Babelfish: 'does not announce one that SQL began' })('marks an open transaction', async () => {
    const client = await scratch.connect();
    await rowsOf(client, 'BEGIN TRANSACTION');
    expect(client.inTransaction).toBe(true);
  });
});

describe('calls', () => {
  it('gives a procedure’s output parameter and return value', async () => {
    const procedure = `${scratch.quoted}.[twice]`;
    await scratch.run(`CREATE PROCEDURE ${procedure} @a int, @b int OUTPUT AS BEGIN SET @b = @a * 2; RETURN 7 END`);
    const parameters = [int('@a', '21'), { ...int('@b', null), output: true }];
    expect(await eventsOf(await scratch.connect(), [{ procedure, parameters }])).toEqual([
      { kind: 'returnStatus', value: 7 },
      { kind: 'output', name: '@b', type: { name: 'int' }, value: '42' },
    ]);
  });

  it('runs several calls of one request in order', async () => {
    const calls = ['1', '2', '3'].map((value) => ({ sql: 'SELECT @n', parameters: [int('@n', value)] }));
    expect(await rowsOf(await scratch.connect(), calls)).toEqual([['1'], ['2'], ['3']]);
  });

  it('runs a statement that has no parameters', async () => {
    expect(await rowsOf(await scratch.connect(), [{ sql: 'SELECT 1', parameters: [] }])).toEqual([['1']]);
  });

  it('sends 2,098 parameters', async () => {
    const parameters = Array.from({ length: 2098 }, (_, index) => int(`@p${index}`, String(index)));
    expect(await rowsOf(await scratch.connect(), [{ sql: 'SELECT @p2097', parameters }])).toEqual([['2097']]);
  });
});

describe('cancel', () => {
  it('leaves the connection usable when rows are streaming', async () => {
    const client = await scratch.connect();
    const query = client.query(MANY_ROWS, { onEvent: () => client.cancel() });
    await expect(query).rejects.toMatchObject({ code: 'cancelled' });
    expect(await rowsOf(client, 'SELECT 7')).toEqual([['7']]);
  });

  async function expectUsableAfterCancelling(request: SqlRequest) {
    const client = await scratch.connect();
    setImmediate(() => client.cancel());
    await expect(eventsOf(client, request)).rejects.toMatchObject({ code: 'cancelled' });
    expect(await rowsOf(client, 'SELECT 7')).toEqual([['7']]);
  }

  it('leaves the connection usable when the server is busy', () =>
    expectUsableAfterCancelling(`SELECT SUM(many.n * f.n) FROM (${MANY_ROWS}) AS many CROSS JOIN ${DIGITS} AS f (n)`));

  itExceptOn({ Simulator: 'does not answer a withdrawn request' })(
    'leaves the connection usable when a large value is going out',
    () =>
      expectUsableAfterCancelling([
        { sql: 'SELECT 1', parameters: [{ name: '@b', type: { name: 'image' }, value: new Uint8Array(50_000_000) }] },
      ]),
  );
});
