import { readdirSync, readFileSync } from 'node:fs';
import { corpusPath, readCorpusJson } from '@test/support/corpus';
import { readingOf } from '@test/support/importing';

/** Its JSON is one object, with another phone number than its CSV has. */
const WRONG_AT_SOURCE = 'location_coordinates';

const names = readdirSync(corpusPath('csv/csvs')).map((file) => file.replace('.csv', ''));

async function recordsOf(name) {
  const { table } = await readingOf(readFileSync(corpusPath('csv/csvs', `${name}.csv`)));
  return table.rows.map((row) => Object.fromEntries(table.columns.map((column, at) => [column.name, row[at]])));
}

it.each(names.filter((name) => name !== WRONG_AT_SOURCE))('reads %s.csv', async (name) => {
  expect(await recordsOf(name)).toEqual(readCorpusJson('csv/json', `${name}.json`));
});

it('reads bare quotes in an unquoted field', async () => {
  const expected = readCorpusJson('csv/json', `${WRONG_AT_SOURCE}.json`);
  expect(await recordsOf(WRONG_AT_SOURCE)).toEqual([{ ...expected, 'Contact Phone Number': expect.any(String) }]);
});
