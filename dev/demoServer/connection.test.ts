import { X509Certificate } from 'node:crypto';
import { once } from 'node:events';
import { demoLogin } from '@dev/logins';
import { Request, TYPES } from 'tedious';
import { type DemoServer, startDemoServer } from '.';
import { connectTedious, type TediousPeer } from './tediousPeer';

let server: DemoServer;
let peer: TediousPeer;

beforeAll(async () => {
  server = await startDemoServer();
  peer = await connectTedious(server);
});
afterAll(() => server.close());

describe('logging in', () => {
  it.each([
    ['TLS checked against db.shop.test', { serverName: 'db.shop.test' }],
    ['no TLS', { encrypt: false }],
    ['the smallest packets', { packetSize: 512 }],
  ])('works with %s', async (_how, options) => {
    const other = await connectTedious(server, demoLogin, options);
    expect(await other.rows('SELECT * FROM dbo.Customers')).toHaveLength(60);
  });

  it('offers a certificate that covers the loopback address', () => {
    expect(new X509Certificate(server.certificate).checkIP('127.0.0.1')).toBe('127.0.0.1');
  });

  it.each([
    [{ password: 'wrong' }, [18456]],
    [{ user: 'nobody' }, [18456]],
    [{ database: 'missing' }, [4060, 18456]],
  ])('is refused with %j', async (change, numbers) => {
    const refusal = connectTedious(server, { ...demoLogin, ...change });
    await expect(refusal).rejects.toMatchObject({ messages: numbers.map((number) => ({ number })) });
  });
});

describe('an attention', () => {
  it('cuts an endless result short and leaves the session usable', async () => {
    const error = await new Promise((resolve) => {
      const request = new Request('SELECT a.OrderId FROM Orders a, Orders b, Orders c', resolve);
      request.once('row', () => peer.connection.cancel());
      peer.connection.execSqlBatch(request);
    });
    expect(error).toMatchObject({ code: 'ECANCEL' });
    expect(await peer.rows('SELECT 7')).toEqual([[7]]);
  });

  it.each([
    ['OFF', 1],
    ['ON', 0],
  ])('during WAITFOR with XACT_ABORT %s leaves %i transactions open', async (setting, open) => {
    const own = await connectTedious(server);
    own.connection.once('infoMessage', () => own.connection.cancel());
    await own.batch(`SET XACT_ABORT ${setting}; BEGIN TRAN; RAISERROR('in', 0, 1) WITH NOWAIT; WAITFOR DELAY '01:00'`);
    expect(await own.rows('SELECT @@TRANCOUNT')).toEqual([[open]]);
  });
});

it('ignores a request that the client withdraws while sending it', async () => {
  const withdrawn = peer.batch("INSERT dbo.Categories (Name) VALUES ('Withdrawn')");
  peer.connection.cancel();
  await withdrawn;
  expect(await peer.rows("SELECT Name FROM dbo.Categories WHERE Name = 'Withdrawn'")).toEqual([]);
});

it('rolls back the transaction of a session that ends', async () => {
  const leaver = await connectTedious(server);
  await leaver.rows('BEGIN TRAN; DELETE FROM retail.Stock');
  leaver.connection.close();
  await once(leaver.connection, 'end');
  expect((await peer.batch('UPDATE retail.Stock SET Quantity = Quantity')).rowCounts).toEqual([120]);
});

describe('RPC', () => {
  const moment = new Date('2024-02-29T12:34:00Z');
  const samples: [keyof typeof TYPES, unknown, object?][] = [
    ['Bit', true],
    ['TinyInt', 255],
    ['SmallInt', -32768],
    ['Int', -2147483648],
    ['BigInt', '9007199254740993'],
    ['Real', 0.5],
    ['Float', -0.1],
    ['Decimal', -12.345, { precision: 20, scale: 3 }],
    ['Numeric', 1.5, { precision: 3, scale: 1 }],
    ['Money', -7.0049],
    ['SmallMoney', 2.5],
    ['Date', new Date('2024-02-29')],
    ['Time', new Date('1970-01-01T23:59:59.123Z')],
    ['SmallDateTime', moment],
    ['DateTime', moment],
    ['DateTime2', moment],
    ['DateTimeOffset', moment],
    ['UniqueIdentifier', '00112233-4455-6677-8899-AABBCCDDEEFF'],
    ['Char', 'é€'],
    ['VarChar', 'é'.repeat(9000)],
    ['Text', 'é€'],
    ['NChar', '東京'],
    ['NVarChar', '東京🙂'.repeat(3000)],
    ['NText', '東京'],
    ['Binary', Buffer.from([0, 255]), { length: 2 }],
    ['VarBinary', Buffer.alloc(9000, 7)],
    ['Image', Buffer.from([0, 255])],
  ];

  it.each(samples.map(([name, value, options]) => ({ name, value, options })))(
    'gives back a $name parameter and its NULL',
    async ({ name, value, options }) => {
      const { resultSets } = await peer.execute('SELECT @value, @missing', [
        { name: 'value', type: TYPES[name], value, options },
        { name: 'missing', type: TYPES[name], value: null, options },
      ]);
      expect(resultSets).toEqual([[[value, null]]]);
    },
  );

  it('gives a procedure’s output parameter', async () => {
    const { outputs } = await peer.call('[dbo].[GetCustomerOrders]', [
      { name: 'CustomerId', type: TYPES.Int, value: 2 },
      { name: 'Total', type: TYPES.Decimal, options: { precision: 12, scale: 2 }, output: true },
    ]);
    expect([[outputs.Total]]).toEqual(await peer.rows('SELECT SUM(Total) FROM Orders WHERE CustomerId = 2'));
  });

  it('gives a procedure’s error and return status', async () => {
    const outcome = await peer.call('GetCustomerOrders', [{ name: 'CustomerId', type: TYPES.Int, value: 999 }]);
    expect(outcome).toMatchObject({ returnStatus: 1, messages: [{ text: 'There is no customer 999.' }] });
  });

  it('reports a transaction that sp_executesql leaves open', async () => {
    const own = await connectTedious(server);
    expect((await own.execute('BEGIN TRAN')).messages).toMatchObject([{ number: 266 }]);
  });
});
