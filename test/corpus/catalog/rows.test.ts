import { Parameters } from '@core/services/rows/statements/Parameters';
import { requireUnaltered } from '@core/services/rows/statements/unaltered';
import { findProblems } from './findProblems';
import { RELEASES } from './releases';

describe.each(['table', 'view'])('the check for an altered column of a %s', (kind) => {
  it.each(RELEASES)('names only columns that $name has', (release) => {
    const table = { kind, schema: 'dbo', name: 'Orders', key: ['id'], columns: [{ name: 'id' }] };
    expect(findProblems(requireUnaltered(table, [], new Parameters()), release)).toEqual([]);
  });
});
