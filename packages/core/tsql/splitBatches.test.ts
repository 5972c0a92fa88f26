import { splitBatches } from './splitBatches';

const textsOf = (script: string) => splitBatches(script).map((batch) => batch.sql);

it.each(['GO', 'go', ' \tGo ', 'GO -- next', 'GO/* next */', 'GO\nGO', 'GO\n-- nothing\nGO'])('splits at %j', (go) => {
  expect(textsOf(`SELECT 1\n${go}\nSELECT 2`)).toEqual(['SELECT 1', 'SELECT 2']);
});

it.each([
  "SELECT 'a\nGO\nb'",
  'SELECT 1 AS [a\nGO\nb]',
  'SELECT 1 /* /* */\nGO\n*/',
  'SELECT 1 go',
  'SELECT a,\ngo, b FROM t',
  'SELECT\ngo.id FROM t AS go',
  'start:\nGOTO start',
])('does not split %j', (script) => {
  expect(textsOf(script)).toEqual([script]);
});

it('repeats a batch by the count after its GO', () => {
  expect(splitBatches('PRINT 1\nGO 3 -- thrice\nPRINT 2').map((batch) => batch.times)).toEqual([3, 1]);
});

it.each(['GO;', 'GO 0', 'GO -1', 'GO 1.5', 'GO SELECT 2'])('refuses a script with %s, naming the line', (go) => {
  expect(() => splitBatches(`SELECT 1\n${go}`)).toThrow('the GO on line 2');
});

it.each(['\n', '\r\n', '\r'])('tells the line on which each batch starts, with %j between lines', (lineBreak) => {
  const script = ['', "SELECT 'a", "b'", 'GO', '', '-- note', 'SELECT 2'].join(lineBreak);
  expect(splitBatches(script).map((batch) => batch.line)).toEqual([2, 6]);
});

it('reads files that were saved with a byte order mark and joined', () => {
  expect(textsOf('\ufeffSELECT 1\r\nGO\r\n\ufeffGO\r\n\ufeffSELECT 2\r\n')).toEqual(['SELECT 1', 'SELECT 2']);
});
