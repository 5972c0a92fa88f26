import { type DemoServer, startDemoServer } from '..';
import { connectTedious, type TediousPeer } from '../tediousPeer';

let server: DemoServer;
let peer: TediousPeer;

beforeAll(async () => {
  server = await startDemoServer();
  peer = await connectTedious(server);
});
afterAll(() => server.close());

it.each([
  ['7 / 2', '3'],
  ['7 / 2.0', '3.500000'],
  ['0.1 + 0.2', '0.3'],
  ['CAST(9007199254740992 AS bigint) + 1', '9007199254740993'],
  ["N'東' + N'京'", '東京'],
  ["'東京'", '??'],
  ["CONCAT('a', NULL, 1.50)", 'a1.50'],
  ["LEN('ab  ')", '2'],
  ["LEN(UPPER(REPLICATE(CAST(N'x' AS nvarchar(max)), 6000000)))", '6000000'],
  ['ISNULL(CAST(NULL AS decimal(5, 2)), 1)', '1.00'],
  ["CASE WHEN 9.5 < 10.25 THEN 'by value' ELSE 'by text' END", 'by value'],
  ["IIF('50%' LIKE '[0-9]_!%' ESCAPE '!', 1, 0)", '1'],
  ["TRY_CAST('x' AS int)", null],
  ['ROUND(2.565, 2)', '2.570'],
  ['DATEADD(month, 1, DATEFROMPARTS(2024, 1, 31))', '2024-02-29'],
  ["DATEDIFF(year, '2025-12-31', '2026-01-01')", '1'],
  ["YEAR('20260308') * 100 + MONTH('20260308')", '202603'],
  ["FORMAT(DATEFROMPARTS(2026, 3, 8), 'ddd d MMM yyyy')", 'Sun 8 Mar 2026'],
  ["FORMAT(1234567.891, 'N2')", '1,234,567.89'],
  ['CONVERT(char(7), DATEFROMPARTS(2026, 3, 8), 120)', '2026-03'],
  ['dbo.PriceWithTax(10, 21)', '12.10'],
])('works out %s as %s', async (expression, text) => {
  expect(await peer.rows(`SELECT CAST(${expression} AS nvarchar(40))`)).toEqual([[text]]);
});

it.each([
  ['TOP, sorting decimals by value', 'SELECT TOP 2 Price FROM [dbo].[Products] ORDER BY Price', [[7.95], [10.35]]],
  ['OFFSET', 'SELECT StoreId FROM retail.Stores ORDER BY 1 DESC OFFSET 1 ROWS FETCH NEXT 2 ROWS ONLY', [[4], [3]]],
  ['UNION of two types', 'SELECT 10 AS n UNION SELECT 2.5 ORDER BY n', [[2.5], [10]]],
  ['text in any case', "SELECT CategoryId FROM categories WHERE name = 'TEA'", [[2]]],
  ['a table function', 'SELECT COUNT(*) FROM dbo.TopProducts(3)', [[3]]],
  ['a system view', "SELECT name FROM sys.tables WHERE name LIKE 'Sto%' ORDER BY name", [['Stock'], ['Stores']]],
  ['a window', 'SELECT SUM(n) OVER (ORDER BY n) FROM (VALUES (0.1), (0.2)) AS v (n)', [[0.1], [0.3]]],
  [
    'a join with GROUP BY and HAVING',
    `SELECT parent.Name, COUNT(*) FROM Categories parent JOIN Categories child ON child.ParentId = parent.CategoryId
     GROUP BY parent.Name HAVING MIN(child.Name) LIKE 'B%'`,
    [['Tea', 2]],
  ],
  [
    'a recursive common table',
    'WITH counter (n) AS (SELECT 1 UNION ALL SELECT n + 1 FROM counter WHERE n < 4) SELECT SUM(n) FROM counter',
    [[10]],
  ],
])('answers a query with %s', async (_feature, query, rows) => {
  expect(await peer.rows(query)).toEqual(rows);
});

it.each([
  ['SELECT 1\nSELECT * FROM Missing', 208, 2, "Invalid object name 'Missing'."],
  ['SELECT Name,\n\nColour FROM Products', 207, 3, "Invalid column name 'Colour'."],
  ['SELECT Name FROM Products, Customers', 209, 1, "Ambiguous column name 'Name'."],
  ['SELECT p.Name FROM Products', 4104, 1, 'The multi-part identifier "p.Name" could not be bound.'],
  ['SELECT * FORM Products', 102, 1, "Incorrect syntax near 'FORM'."],
  ['SELECT Name,\nFROM Products', 156, 2, "Incorrect syntax near the keyword 'FROM'."],
  ["SELECT 'open", 105, 1, "Unclosed quotation mark after the character string 'open'."],
  ['SELECT @x', 137, 1, 'Must declare the scalar variable "@x".'],
  ['SELECT Name, COUNT(*) FROM Products', 8120, 1, "Column 'Products.Name' is invalid in the select list"],
  ['SELECT (SELECT Name FROM Products)', 512, 1, 'Subquery returned more than 1 value.'],
  ['SELECT 1 / 0', 8134, 1, 'Divide by zero error encountered.'],
  ['SELECT 2147483647 + 1', 8115, 1, 'Arithmetic overflow error converting expression to data type int.'],
  ["SELECT 1 + 'a'", 245, 1, "Conversion failed when converting the varchar value 'a' to data type int."],
  ['SELECT * FROM Products CROSS APPLY (SELECT 1 AS n) AS x', 40517, 1, 'The demo server does not support APPLY.'],
  ['DBCC CHECKDB', 40517, 1, 'The demo server does not support DBCC.'],
])('answers %j with error %i on line %i', async (query, number, line, text) => {
  expect((await peer.batch(query)).messages).toEqual([{ number, line, text: expect.stringContaining(text) }]);
});

describe('the shop', () => {
  it('has orders on each of 548 days that end today', async () => {
    const query = 'SELECT COUNT(DISTINCT OrderDate), DATEDIFF(day, MAX(OrderDate), GETDATE()) FROM Orders';
    expect(await peer.rows(query)).toEqual([[548, 0]]);
  });

  it('has order totals that match their lines to the cent', async () => {
    const query = `SELECT OrderId FROM Orders AS o
      WHERE Total <> (SELECT ISNULL(SUM(LineTotal), 0) FROM OrderLines WHERE OrderId = o.OrderId)`;
    expect(await peer.rows(query)).toEqual([]);
  });
});
