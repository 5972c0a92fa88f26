import { type DemoServer, startDemoServer } from '..';
import { connectTedious, type TediousPeer } from '../tediousPeer';

let server: DemoServer;
let peer: TediousPeer;

beforeAll(async () => {
  server = await startDemoServer();
});
afterAll(() => server.close());

// Each test's changes are rolled back when its session ends.
beforeEach(async () => {
  peer = await connectTedious(server);
  await peer.rows('BEGIN TRAN');
});
afterEach(() => peer.connection.close());

it('runs statements that no semicolon separates', async () => {
  const outcome = await peer.batch("SELECT 1 a PRINT 'half' SELECT 2 b WHERE 1 = 0 SELECT 3 c");
  expect(outcome).toMatchObject({ resultSets: [[[1]], [], [[3]]], messages: [{ number: 0, text: 'half' }] });
});

it('gives a new row its identity, defaults and computed values', async () => {
  const rows = await peer.rows(`
    CREATE TABLE [Q1.Plan]]b] (id int IDENTITY(5, 2) PRIMARY KEY, [it's] int DEFAULT 4, twice AS [it's] * 2)
    INSERT [Q1.Plan]]b] VALUES (1), (DEFAULT)
    SELECT *, SCOPE_IDENTITY(), @@ROWCOUNT FROM [Q1.Plan]]b]`);
  expect(rows).toEqual([
    [5, 1, 2, 7, 2],
    [7, 4, 8, 7, 2],
  ]);
});

it('gives an updated row a new rowversion', async () => {
  const before = await peer.rows('SELECT Version FROM Products WHERE ProductId = 1');
  await peer.rows('UPDATE Products SET Price += 1 WHERE ProductId = 1');
  expect(await peer.rows('SELECT Version FROM Products WHERE ProductId = 1')).not.toEqual(before);
});

it('updates a table through a view of it', async () => {
  await peer.rows("UPDATE dbo.CustomerContacts SET City = N'Oslo' WHERE CustomerId = 3");
  expect(await peer.rows("SELECT CustomerId FROM Customers WHERE City = 'Oslo'")).toEqual([[3]]);
});

it('sends no row count while NOCOUNT is on', async () => {
  const { rowCounts } = await peer.batch('DELETE TOP (2) ops.EventLog; SET NOCOUNT ON; DELETE TOP (3) ops.EventLog');
  expect(rowCounts).toEqual([2]);
});

it('keeps a temporary table from other sessions', async () => {
  await peer.rows('SELECT TOP 1500 * INTO #copy FROM Orders');
  const other = await connectTedious(server);
  expect(await peer.rows('SELECT COUNT(*) FROM #copy')).toEqual([[1500]]);
  await expect(other.rows('SELECT COUNT(*) FROM #copy')).rejects.toThrow("Invalid object name '#copy'.");
});

it('tells the client when USE changes the database', async () => {
  const onChange = jest.fn();
  peer.connection.on('databaseChange', onChange);
  await peer.rows('USE MASTER');
  expect(onChange).toHaveBeenCalledWith('master');
});

it.each([
  ["INSERT Customers (City) VALUES ('Oslo')", 515, "column 'Name'"],
  ["INSERT Categories (Name) VALUES ('tea')", 2627, 'UQ_Categories_Name'],
  ['INSERT Orders (CustomerId, StoreId) VALUES (1, 99)', 547, 'FOREIGN KEY constraint "FK_Orders_Stores"'],
  ['DELETE Customers WHERE CustomerId = 1', 547, 'REFERENCE constraint "FK_Orders_Customers"'],
  ["INSERT Customers (CustomerId, Name) VALUES (99, 'x')", 544, 'IDENTITY_INSERT'],
  ["UPDATE Customers SET Country = 'NOR'", 2628, "Truncated value: 'NO'"],
  ['UPDATE OrderLines SET LineTotal = 0', 271, 'computed column'],
  ['UPDATE MonthlySales SET Revenue = 0', 4406, 'derived or constant field'],
  ['DROP TABLE Customers', 3726, 'FOREIGN KEY'],
  ['EXEC GetCustomerOrders', 201, "expects parameter '@CustomerId'"],
  ['EXEC Missing', 2812, "stored procedure 'Missing'"],
  ['USE missing', 911, 'does not exist'],
])('refuses %s with error %i', async (statement, number, text) => {
  expect((await peer.batch(statement)).messages).toMatchObject([{ number, text: expect.stringContaining(text) }]);
});

it.each([
  ['SELECT 1 / 0', true],
  ["RAISERROR('stop', 16, 1)", true],
  ["THROW 50001, 'stop', 1", false],
  ['SELECT * FROM Missing', false],
  ['SET XACT_ABORT ON; SELECT 1 / 0', false],
])('goes on with the batch after %s: %s', async (statement, goesOn) => {
  expect((await peer.batch(`${statement}; SELECT 'next'`)).resultSets).toEqual(goesOn ? [[['next']]] : []);
});

it('hands an error inside TRY to CATCH', async () => {
  const rows = await peer.rows(`
    BEGIN TRY THROW 50001, 'stop', 1 END TRY
    BEGIN CATCH IF ERROR_NUMBER() = 1 SELECT 'other' ELSE SELECT ERROR_MESSAGE() END CATCH`);
  expect(rows).toEqual([['stop']]);
});

it('fills a variable from an output parameter', async () => {
  const rows = await peer.rows(`
    DECLARE @doubled int
    EXEC sp_executesql N'SELECT @out = @in * 2', N'@in int, @out int OUTPUT', 21, @out = @doubled OUTPUT
    SELECT @doubled AS [@doubled]`);
  expect(rows).toEqual([[42]]);
});

describe('a transaction', () => {
  it('takes back its rows when it is rolled back', async () => {
    expect(await peer.rows('DELETE retail.Stock; ROLLBACK; SELECT COUNT(*) FROM retail.Stock')).toEqual([[120]]);
  });

  it('takes back a dropped table when it is rolled back', async () => {
    expect(await peer.rows('DROP TABLE retail.Stock; ROLLBACK; SELECT COUNT(*) FROM retail.Stock')).toEqual([[120]]);
  });

  it('begins with the first write under IMPLICIT_TRANSACTIONS', async () => {
    await peer.rows('ROLLBACK; SET IMPLICIT_TRANSACTIONS ON');

    expect(await peer.rows('DELETE retail.Stock; ROLLBACK; SELECT COUNT(*) FROM retail.Stock')).toEqual([[120]]);
  });

  it('shows its changes to other sessions only once it is committed', async () => {
    const other = await connectTedious(server);
    const count = () => other.rows("SELECT COUNT(*) FROM Categories WHERE Name = 'Cocoa'");
    await peer.rows("INSERT Categories (Name) VALUES ('Cocoa')");
    expect(await count()).toEqual([[0]]);
    await peer.rows('COMMIT');
    expect(await count()).toEqual([[1]]);
  });
});
