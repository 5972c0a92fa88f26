import { readFileSync } from 'node:fs';
import { newColumn } from '@core/services/import/plan';
import { previewOf } from '@core/services/import/preview';
import { corpusPath, readCorpusJson } from '@test/support/corpus';
import { openFile, readingOf, tableOf } from '@test/support/importing';

const HAS_CALCULATED_COLUMNS = /^(calcField|extDate)/;
const PASSWORD_OFFSET = 0x42;
const CODE_PAGE_OFFSET = 0x3c;

const bytesOf = (file) => readFileSync(corpusPath('access', file));

async function valuesOf(file, table, column) {
  const { names, rows } = await tableOf(bytesOf(file), { table });
  return rows.map((row) => row[names.indexOf(column)]);
}

describe.each(Object.entries(readCorpusJson('access/expected.json')))('%s', (file, { tables }) => {
  it('has the tables that mdbtools finds', async () => {
    const { tableNames } = await openFile(bytesOf(file), file);
    expect(tableNames.sort()).toEqual(tables.map(({ name }) => name).sort());
  });

  describe.each(tables)('$name', ({ name, rowCount, columns }) => {
    const read = () => readingOf(bytesOf(file), { table: name });

    it('has every row', async () => {
      expect((await read()).table.rows).toHaveLength(rowCount);
    });

    it('has each column, or names it as skipped', async () => {
      const { table } = await read();
      const found = [...table.columns.map((column) => column.name), ...table.unreadable];
      expect(found.sort()).toEqual(columns.map((column) => column.name).sort());
    });

    it('has only values that fit the proposed types', async () => {
      const reading = await read();
      expect(previewOf(reading, reading.columns.map(newColumn), rowCount).refusals).toEqual([]);
    });

    it('reads the same a second time', async () => {
      const source = await openFile(bytesOf(file), file);
      expect(await source.read(name, {})).toEqual(await source.read(name, {}));
    });
  });
});

it('reads a Large Number', async () => {
  expect(await valuesOf('bigint.accdb', 'Table', 'Numeric')).toEqual(['42']);
});

it('reads dates that are too old for datetime', async () => {
  const days = ['1582-10-15', '1582-10-14', '1492-01-10', '1392-01-10'];
  expect(await valuesOf('oldDatesV2007.accdb', 'Table1', 'DateField')).toEqual(
    days.map((day) => `${day} 00:00:00.000`),
  );
});

it('reads each extended date as the file spells it out', async () => {
  const spelled = await valuesOf('extDateTestV2019.accdb', 'Table1', 'DateExtStr');
  const file = `day\n${spelled.join('\n')}\n`.replace('/100 ', '/0100 ');
  const { rows } = await tableOf(file, { notation: { dateOrder: 'monthFirst' } });
  expect(await valuesOf('extDateTestV2019.accdb', 'Table1', 'DateExt')).toEqual(rows.flat());
});

it('skips calculated columns', async () => {
  const { table } = await readingOf(bytesOf('calcFieldTestV2010.accdb'));
  expect(table.unreadable).toEqual(expect.arrayContaining(['LastFirst', 'LastFirstLen', 'MonthlySalary']));
});

it('skips no other columns but the complex ones', async () => {
  const files = Object.entries(readCorpusJson('access/expected.json')).filter(
    ([file]) => !HAS_CALCULATED_COLUMNS.test(file),
  );
  for (const [file, { tables }] of files) {
    for (const { name, columns } of tables) {
      const complex = columns.filter(({ type }) => type.startsWith('Unknown_0012')).map((column) => column.name);
      expect((await readingOf(bytesOf(file), { table: name })).table.unreadable.sort()).toEqual(complex.sort());
    }
  }
});

it.each([
  ['a password', 'test2V2000.mdb', PASSWORD_OFFSET, 'protected by a password'],
  ['another code page', 'testV1997.mdb', CODE_PAGE_OFFSET, 'not Western European'],
])('refuses a file whose header names %s', async (_, file, offset, problem) => {
  const bytes = bytesOf(file);
  bytes[offset] ^= 0x07;
  await expect(openFile(bytes, file)).rejects.toThrow(problem);
});

it('refuses a file that was cut short', async () => {
  await expect(openFile(bytesOf('testV2010.accdb').subarray(0, 100_000))).rejects.toThrow('is damaged');
});
