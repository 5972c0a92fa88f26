import { isPlainSelect } from './isPlainSelect';
import { splitBatches } from './splitBatches';

it.each([
  'select * from t',
  '-- note\nSELECT 1;',
  ';WITH a AS (SELECT 1 n), b (n) AS (SELECT 2) SELECT * FROM a, b',
  'SELECT 1 UNION ALL SELECT 2 EXCEPT (SELECT 3)',
  '(SELECT 1) UNION (SELECT 2)',
  'SELECT TOP (5) (SELECT 1), COALESCE((SELECT 2), 3) FROM t WHERE id IN (SELECT id FROM u)',
  'SELECT CASE WHEN a = 1 THEN 2 ELSE 3 END FROM t',
  'SELECT * FROM t ORDER BY id OFFSET 5 ROWS FETCH NEXT 5 ROWS ONLY',
  "SELECT 'DELETE', [update], @exec /* DROP */ FROM t",
  "SELECT * FROM t OPTION (USE HINT ('FORCE_LEGACY_CARDINALITY_ESTIMATION'))",
])('accepts %j', (sql) => {
  expect(isPlainSelect(splitBatches(sql)[0])).toBe(true);
});

it.each([
  ';',
  'sp_who',
  'SELECT 1; SELECT 2',
  'SELECT 1 SELECT 2',
  'SELECT * FROM t (SELECT 2)',
  'SELECT * FROM t ((SELECT 2))',
  'SELECT * FROM t UPDATE t SET a = 1',
  'SELECT * FROM t WHERE a = 1DELETE t',
  'SELECT * FROM t COMMIT',
  'SELECT * FROM t x DISABLE TRIGGER audit ON t',
  'SELECT * INTO #copy FROM t',
  'SELECT NEXT VALUE FOR ids FROM t',
  "SELECT * FROM OPENQUERY(far, 'EXEC purge')",
  'WITH a AS (SELECT * FROM t) DELETE a OUTPUT deleted.*',
  'INSERT u OUTPUT inserted.* SELECT * FROM t',
  'SELECT (1 DELETE t',
])('rejects %j', (sql) => {
  expect(isPlainSelect(splitBatches(sql)[0])).toBe(false);
});
