import type { DatabaseObject } from '../catalog/databaseObject';
import { placeAt } from './placeAt';
import { suggest } from './suggest';
import { Vocabulary } from './Vocabulary';

const OBJECTS: DatabaseObject[] = [
  { schema: 'archive', name: 'Orders', kind: 'table' },
  { schema: 'dbo', name: 'Customers', kind: 'view' },
  { schema: 'dbo', name: 'OrderCount', kind: 'scalarFunction' },
  { schema: 'dbo', name: 'OrderReport', kind: 'procedure' },
  { schema: 'dbo', name: 'Orders', kind: 'table' },
  { schema: 'Old Sales', name: 'Q1.Plan]b', kind: 'table' },
];
const ORDERS = ['OrderId', 'Total'];
const CUSTOMERS = ['CustomerId', 'Town'];
const COLUMNS = {
  'archive.Orders': ['ArchivedAt'],
  'dbo.Customers': CUSTOMERS,
  'dbo.Orders': ORDERS,
  'Old Sales.Q1.Plan]b': ["it's", 'Order', '2nd', 'go'],
};

/** The cursor is at the `|`. */
function complete(marked: string) {
  const text = marked.replace('|', '');
  const place = placeAt(text, marked.indexOf('|'));
  const found = place
    ? suggest(place, new Vocabulary(OBJECTS), ({ schema, name }) => COLUMNS[`${schema}.${name}`])
    : [];
  const offered = found.map((suggestion) => suggestion.text);
  return { offered, acceptFirst: () => text.slice(0, place.range.start) + offered[0] + text.slice(place.range.end) };
}

it.each([
  ['sel|', 'SELECT'],
  ['SELECT * FROM cus|', 'SELECT * FROM dbo.Customers'],
  ['SELECT * FROM dbo.cus|toms c', 'SELECT * FROM dbo.Customers c'],
  ['SELECT * FROM Orders, cus|', 'SELECT * FROM Orders, dbo.Customers'],
  ['SELECT * FROM old|', 'SELECT * FROM [Old Sales]'],
  ['SELECT * FROM q|', 'SELECT * FROM [Old Sales].[Q1.Plan]]b]'],
  ['SELECT * FROM [Old S|]', 'SELECT * FROM [Old Sales]'],
  ['SELECT [to| FROM [Orders]', 'SELECT Total FROM [Orders]'],
  ['SELECT "to| FROM "Orders"', 'SELECT Total FROM "Orders"'],
  ['SELECT to| FROM Orders', 'SELECT Total FROM Orders'],
  ['SELECT orderc|', 'SELECT dbo.OrderCount'],
  ['EXEC ord|', 'EXEC dbo.OrderReport'],
  ['EXEC @status = dbo.|', 'EXEC @status = dbo.OrderReport'],
])('completes %s', (marked, completed) => {
  expect(complete(marked).acceptFirst()).toBe(completed);
});

it.each([
  ['SELECT o.| FROM dbo.Orders AS o JOIN Customers c ON 1 = 1', ORDERS],
  ['SELECT * FROM Orders o JOIN Customers c ON C.|', CUSTOMERS],
  ['SELECT o.| FROM Orders o INNER MERGE JOIN Customers c ON 1 = 1', ORDERS],
  ['SELECT orders.| FROM Orders', ORDERS],
  ['SELECT o.| FROM archive.Orders o', ['ArchivedAt']],
  ['SELECT o.| FROM other.dbo.Orders o', []],
  ['SELECT SUM(o.| FROM /* all */ Orders o', ORDERS],
  ['UPDATE o SET o.| FROM Orders o', ORDERS],
  ['MERGE Orders t USING Customers s ON 1 = 1 WHEN MATCHED THEN UPDATE SET Total = s.|', CUSTOMERS],
  ['SELECT * FROM Orders o WHERE EXISTS (SELECT 1 FROM Customers c WHERE o.|)', ORDERS],
  ['SELECT 1 FROM Orders x SELECT x.| FROM Customers x', CUSTOMERS],
  ['SELECT x.| FROM Orders x\nGO\nSELECT 1 FROM Customers x', ORDERS],
  ['SELECT [a b].| FROM [Old Sales].[Q1.Plan]]b] [a b]', ["[it's]", '[Order]', '[2nd]', '[go]']],
])('offers the right columns in %s', (marked, columns) => {
  expect(complete(marked).offered).toEqual(columns);
});

it('offers the target’s columns in the list of an INSERT', () => {
  expect(complete('INSERT INTO Orders (|').offered.slice(0, 2)).toEqual(ORDERS);
});

it.each(["SELECT 'sel|'", "SELECT N'it''s sel|", '-- sel|', '/* /* */ sel| */', 'SELECT @sel|', 'SELECT 1|'])(
  'offers nothing in %s',
  (marked) => expect(complete(marked).offered).toEqual([]),
);

const LONG_SCRIPT = 'SELECT [a] FROM b;\n'.repeat(2000);

it.each(["'", '/*'])('offers nothing when %s was opened far above', (opener) => {
  expect(complete(`${opener}${LONG_SCRIPT}sel|`).offered).toEqual([]);
});

it('is not misled by an apostrophe in a comment far above', () => {
  expect(complete(`-- it's\n${LONG_SCRIPT}SELECT o.| FROM Orders o`).offered).toEqual(ORDERS);
});
