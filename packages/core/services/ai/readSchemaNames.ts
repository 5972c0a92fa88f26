import type { SqlCall, SqlClient } from '@core/ports/sqlClient';
import { quoteWhereNeeded } from '@core/tsql/quoteName';
import { group, sort } from 'd3-array';
import { hasRows, type ObjectName } from '../catalog/databaseObject';
import { LIST_OBJECTS, readObjects } from '../catalog/listObjects';
import { fetchUnlessLocked, LIMIT_LOCK_WAIT } from '../catalog/lockTimeout';
import { nameParameter } from '../catalog/parameters';
import { readRecords } from '../catalog/readRecords';

const MAX_TABLES = 100;
const MAX_CHARACTERS = 20_000;

/** A line for each table and view, with its columns. Those that the prompt speaks of come first, as not all may fit. */
export async function readSchemaNames(client: SqlClient, prompt: string, signal?: AbortSignal): Promise<string[]> {
  const objects = readObjects((await fetchUnlessLocked(client, LIST_OBJECTS, signal)).resultSets);
  const promptWords = wordsOf(prompt);
  const relevance = ({ name }: ObjectName) => {
    const nameWords = [...wordsOf(name)];
    return nameWords.filter((word) => promptWords.has(word)).length / (nameWords.length || 1);
  };
  const tables = sort(objects.filter(hasRows), (table) => -relevance(table)).slice(0, MAX_TABLES);
  if (tables.length === 0) return [];

  const { resultSets } = await fetchUnlessLocked(client, [listColumns(tables)], signal);
  const columns = readRecords(resultSets[0], (fields) => ({
    table: quoteWhereNeeded(fields.text('schema_name'), fields.text('table_name')),
    name: quoteWhereNeeded(fields.text('name')),
  }));
  const columnsByTable = group(columns, ({ table }) => table);

  const lines: string[] = [];
  let room = MAX_CHARACTERS;
  for (const { schema, name } of tables) {
    const table = quoteWhereNeeded(schema, name);
    const line = `${table} (${(columnsByTable.get(table) ?? []).map((column) => column.name).join(', ')})`;
    if (line.length > room) continue;
    lines.push(line);
    room -= line.length;
  }
  return lines;
}

/** `OrderLines` and "order line" have the same words. */
function wordsOf(text: string): Set<string> {
  const found = text.match(/\p{Lu}?\p{Ll}+|\p{Lu}+(?!\p{Ll})|\p{L}+|\d+/gu) ?? [];
  return new Set(found.map((word) => word.toLowerCase().replace(/s$/, '')));
}

function listColumns(tables: ObjectName[]): SqlCall {
  const parameters = tables.map(({ name }, at) => nameParameter(`@name${at}`, name));
  const sql = `
    ${LIMIT_LOCK_WAIT}
    SELECT s.name AS schema_name, o.name AS table_name, c.name
    FROM sys.columns AS c
    JOIN sys.objects AS o ON o.object_id = c.object_id
    JOIN sys.schemas AS s ON s.schema_id = o.schema_id
    WHERE o.name IN (${parameters.map(({ name }) => name).join(', ')})
    ORDER BY c.object_id, c.column_id;`;
  return { sql, parameters };
}
