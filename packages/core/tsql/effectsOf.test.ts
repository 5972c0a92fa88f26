import { effectsOf } from './effectsOf';
import { splitBatches } from './splitBatches';

const kindsIn = (sql: string) => [
  ...new Set(
    splitBatches(sql)
      .flatMap(effectsOf)
      .map(({ kind }) => kind),
  ),
];

it.each([
  'SELECT 1',
  ';WITH c AS (SELECT 1 n) SELECT n FROM c',
  'SELECT [delete], "update", \'DROP TABLE t\', Updated, @insert FROM t -- INSERT\n/* /* x */ COMMIT */',
  'SET TRANSACTION ISOLATION LEVEL READ UNCOMMITTED; DECLARE @n int = 1; IF @n = 1 BEGIN SELECT @n END',
  'USE shop\nGO\nSELECT n FROM t ORDER BY n OFFSET 0 ROWS FETCH NEXT 5 ROWS ONLY',
  'SELECT 1 FROM a INNER MERGE JOIN b ON 1 = 1 OPTION (MERGE UNION)',
  'SELECT n INTO #t FROM t; CREATE UNIQUE INDEX i ON #t (n); UPDATE #t SET n = 1 WHERE #t.n = 2; DELETE FROM #t',
  'CREATE TABLE #a (n int); INSERT INTO #a VALUES (1); TRUNCATE TABLE #a; DROP TABLE IF EXISTS #a, #b',
  'DECLARE @t TABLE (n int); INSERT @t VALUES (1); SELECT COUNT(*) AS #rows FROM @t',
  'UPDATE t SET n = (SELECT 1) FROM orders o JOIN #t t ON 1 = 1; DELETE d FROM @t AS d',
  'ALTER TABLE #t ADD share float',
  'SELECT send, receive, SUM(t.receive) AS Receive, CASE WHEN 1 = 1 THEN 1 END conversation FROM t',
])('finds nothing in %j', (sql) => {
  expect(kindsIn(sql)).toEqual([]);
});

it.each([
  'update t set n = 1',
  'SELECT 1DELETE t',
  'SELECT 1 -- note\rDELETE t',
  'SELECT 1\nGO\nTRUNCATE TABLE t',
  'WITH c AS (SELECT n FROM t) DELETE c',
  'SELECT n INTO copy FROM t',
  'SELECT n INTO ##shared FROM t',
  'SELECT NEXT /* id */ VALUE FOR ids',
  'MERGE t USING s ON 1 = 1 WHEN MATCHED THEN DELETE;',
  'DELETE #t OUTPUT deleted.n INTO log',
  'DROP TABLE #t, orders',
  'DELETE #t.orders',
  'UPDATE #t SET n = 1 FROM orders AS #t',
  'UPDATE #t SET n = 1 FROM orders [#t]',
  'WITH a AS (SELECT 1 n), #t AS (SELECT n FROM orders) DELETE #t',
  'CREATE INDEX #i ON orders (n)',
  'SELECT 1; DISABLE TRIGGER ALL ON t',
  'SELECT 1 KILL 55',
  'DBCC FREEPROCCACHE',
  'UPDATE t SET n = 1 FROM orders t JOIN #x x ON 1 = 1',
  'UPDATE t SET n = 1 SELECT n FROM #x t',
  'UPDATE t SET n = (SELECT n FROM #x t)',
  'DELETE dbo.orders FROM #x dbo',
  'ALTER TABLE orders ADD n int',
  'ALTER TABLE #t SWITCH TO orders',
  'SELECT 1 RECEIVE * FROM queue',
  'SELECT 1 END CONVERSATION @handle',
])('finds a write in %j', (sql) => {
  expect(kindsIn(sql)).toEqual(['write']);
});

it.each([
  ['SELECT 1 COMMIT', 'transaction'],
  ['ROLLBACK; SELECT 1', 'transaction'],
  ['BEGIN TRAN SELECT 1', 'transaction'],
  ["EXEC ('DELETE t')", 'hiddenSql'],
  ['EXECUTE @name', 'hiddenSql'],
  ["EXEC @status = master..[SP_EXECUTESQL] N'DELETE t'", 'hiddenSql'],
  ["EXEC sys.sp_MSforeachtable 'DELETE ?'", 'hiddenSql'],
  ["SELECT * FROM OPENQUERY(far, 'DELETE t')", 'hiddenSql'],
  ["EXECUTE AS USER = 'boss'", 'session'],
  ['SET CONTEXT_INFO 0x01', 'session'],
  ['dbo.Purge 30', 'bareName'],
  ["SELECT 1\nGO\n/* x */ [sp_executesql] N'DELETE t'", 'bareName'],
  ['EXEC dbo.Report 2026', 'procedure'],
  ['INSERT #t EXEC @status = Report', 'procedure'],
])('takes %j for %s', (sql, kind) => {
  expect(kindsIn(sql)).toEqual([kind]);
});
