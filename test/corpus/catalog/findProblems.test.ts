import { findProblems } from './findProblems';
import { AZURE, RELEASES } from './releases';

const [SERVER_2012] = RELEASES;

it.each([
  ['SELECT c.colour FROM sys.columns AS c', 'no sys.columns.colour'],
  ['SELECT c.[colour] FROM sys.columns AS c', 'no sys.columns.colour'],
  ['SELECT c.NAME FROM sys.columns AS c', 'no sys.columns.NAME'],
  ['SELECT c.is_hidden FROM sys.columns AS c', 'no sys.columns.is_hidden'],
  ['SELECT c.graph_type FROM sys.columns AS c', 'no sys.columns.graph_type'],
  ['SELECT i.auto_created FROM sys.indexes AS i', 'no sys.indexes.auto_created'],
  ['SELECT 1 FROM SYS.COLUMNS AS c', 'no SYS.COLUMNS'],
  ['SELECT t.sql FROM sys.dm_exec_sql_text(MAX(@handle)) AS t', 'no sys.dm_exec_sql_text.sql'],
  ['SELECT x.scale FROM sys.columns AS x; SELECT x.scale FROM sys.objects AS x', 'no sys.objects.scale'],
  ['SELECT colour FROM sys.columns AS c', 'colour belongs to no alias'],
  ['SELECT o.name FROM sys.columns AS c', 'o.name belongs to no alias'],
  ['SELECT 1 FROM sys.columns', 'sys.columns has no alias'],
])('finds the fault in %s', (sql, problem) => {
  expect(findProblems(sql, SERVER_2012)).toEqual([problem]);
});

it('knows that Azure has no job tables', () => {
  expect(findProblems('SELECT j.name FROM msdb.dbo.sysjobs AS j', AZURE)).toEqual(['no msdb.dbo.sysjobs']);
});
