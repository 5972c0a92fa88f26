import { execFileSync } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { dailyRows, rowsFrom } from '@test/support/charts';
import { runProbe } from './runProbe';

const file = path.join(mkdtempSync(path.join(tmpdir(), 'culvert-chart-')), 'chart.json');

afterAll(() => rmSync(path.dirname(file), { recursive: true }));

function chartFile(changes = {}) {
  const columns = [
    { name: 'day', sqlType: 'date' },
    { name: 'total', sqlType: 'decimal(19,4)' },
  ];
  const rows = rowsFrom('2026-02-01, 12.5000');
  writeFileSync(file, JSON.stringify({ type: 'line', xColumn: 'day', yColumns: ['total'], columns, rows, ...changes }));
  return file;
}

const probe = (changes = {}) => runProbe(['chart', chartFile(changes)]);

it('prints the plot and its notes', async () => {
  expect(await probe({ rows: rowsFrom('2026-02-01, 10; 2026-02-01, 15') })).toEqual({
    document: { svg: expect.stringMatching(/^<svg .*<circle /), notes: ['Rows with the same day were summed.'] },
    exitCode: 0,
  });
});

// Jest cannot change the zone of its own process.
it.each(['America/Los_Angeles', 'Pacific/Auckland'])('does not shift a date in %s', (zone) => {
  const command = [
    '--import',
    'tsx',
    path.join(__dirname, 'index.ts'),
    'chart',
    chartFile({ rows: rowsFrom('2026-02-01, 1; 2026-02-02, 2') }),
  ];
  const output = execFileSync(process.execPath, command, { env: { ...process.env, TZ: zone }, encoding: 'utf8' });
  expect(output).toMatch(/>1 Feb<.*>2 Feb</);
});

it('says Truncated past 100,000 rows', async () => {
  const { document } = await probe({ rows: dailyRows(100_001, String) });
  expect(document).toHaveProperty('notes.0', 'Truncated: the chart has only the first 100,000 rows of the result.');
});

it('words a column that is gone', async () => {
  const { document } = await probe({ yColumns: ['profit'] });
  expect(document).toHaveProperty('notes.0', expect.stringContaining('no longer returns the column “profit”'));
});

it.each([
  [{ columns: [{ name: 'day', sqlType: 'dat' }], rows: [] }, 'dat is not a SQL Server type.'],
  [{ rows: [['2026-02-01']] }, 'Give each row a cell for each column.'],
  [{ rows: [['2026-02-31', '1']] }, 'with a day that its month has'],
  [{ type: 'pie', rows: [['soon', '1']] }, 'Write each date as YYYY-MM-DD'],
])('refuses a file with %j', async (changes, message) => {
  expect(await probe(changes)).toEqual({
    document: { error: { stage: 'validate', message: expect.stringContaining(message) } },
    exitCode: 1,
  });
});
