import { quoteName } from '@core/tsql/quoteName';
import type { Statement } from '../../catalog/nestedCall';
import type { TableColumn, TableDescription } from '../../catalog/tableDescription';
import { CHOICES_PAGE_SIZE, type ChoiceColumns, type ChoiceQuery } from '../choices';
import { type FilterRule, operatorsFor } from '../rowQuery';
import { prefixOf, textOf, whereAll } from './expressions';
import { checkFilter, filterCondition } from './filter';
import { LONGEST_NVARCHAR, Parameters } from './Parameters';
import { offsetFetch } from './reads';

/** The key's columns, then the label if there is one. Nothing can refer to a row whose key holds NULL. */
export function selectChoices(table: TableDescription, { key, label }: ChoiceColumns, query: ChoiceQuery): Statement {
  const { search = '', page = 0 } = query;
  const parameters = new Parameters();
  const keyNames = key.map(({ name }) => quoteName(name));
  const searched = label ? [...key, label] : key;
  const words = search.split(/\s+/).filter(Boolean);
  const conditions = [
    ...key.filter(({ isNullable }) => isNullable).map(({ name }) => `${quoteName(name)} IS NOT NULL`),
    ...words.map((word) => `(${searched.map((column) => holds(table, column, word, parameters)).join(' OR ')})`),
  ];
  const sql = `
    SELECT ${(label ? [...keyNames, prefixOf(label)] : keyNames).join(', ')}
    FROM ${quoteName(table.schema, table.name)}
    ${whereAll(conditions)}
    ORDER BY ${keyNames.join(', ')}
    ${offsetFetch({ skip: page * CHOICES_PAGE_SIZE, take: CHOICES_PAGE_SIZE + 1 }, parameters)};`;
  return { sql, parameters: parameters.list };
}

/** Whether the column's text contains the word, which has no wildcards. A type without text has to equal it. */
function holds(table: TableDescription, column: TableColumn, word: string, parameters: Parameters): string {
  if (operatorsFor(column).includes('like')) {
    const pattern = `%${word.replace(/[!%_[]/g, '!$&')}%`;
    return `${textOf(column)} LIKE ${parameters.add({ name: 'nvarchar', length: LONGEST_NVARCHAR }, pattern)} ESCAPE '!'`;
  }
  const rule: FilterRule = { column: column.name, op: 'eq', value: word };
  return checkFilter(table, rule) ? '1 = 0' : filterCondition(table, rule, parameters);
}
