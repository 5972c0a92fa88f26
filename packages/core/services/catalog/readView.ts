import { parseSqlType } from '@core/ports/values/parseSqlType';
import type { ResultSet } from '@core/results/resultSet';
import { quoteName } from '@core/tsql/quoteName';
import { chooseKey } from './chooseKey';
import { readShape } from './columnShape';
import { hasCodePage } from './readColumn';
import { type Fields, readRecords } from './readRecords';
import type { Editing, TableColumn } from './tableDescription';

const TABLE_NAME_PARTS = ['source_server', 'source_database', 'source_schema', 'source_table'];
const ORIGIN_PARTS = ['source_schema', 'source_table', 'source_column'];

type Source = ReturnType<typeof readSource>;

/** Judges by the server's browse metadata whether a view can be edited, and which of its columns. */
export function readView(
  listed: TableColumn[],
  browseMetadata?: ResultSet,
  maskedColumns?: ResultSet,
): Editing & { columns: TableColumn[] } {
  const sources = browseMetadata ? readRecords(browseMetadata, readSource) : [];
  const masked = maskedColumns ? readRecords(maskedColumns, readOrigin) : [];
  const shown = new Map(sources.filter(({ isLeftOut }) => !isLeftOut).map((source) => [source.name, source]));
  const columns = listed.map((column) => ({
    ...column,
    isMasked: column.isMasked || masked.includes(shown.get(column.name)?.origin ?? ''),
  }));
  const editing = judge(sources, columns);
  if (editing.readOnly) return { ...editing, columns };
  return { ...editing, columns: columns.map((column) => withSource(column, shown.get(column.name))) };
}

function readOrigin(fields: Fields): string {
  return quoteName(...ORIGIN_PARTS.map((part) => fields.optionalText(part) ?? ''));
}

function readSource(fields: Fields) {
  const tableName = TABLE_NAME_PARTS.map((part) => fields.optionalText(part) ?? '');
  return {
    name: fields.optionalText('name') ?? '',
    type: parseSqlType(fields.optionalText('system_type_name') ?? ''),
    table: fields.optionalText('source_table') && quoteName(...tableName),
    column: fields.optionalText('source_column'),
    origin: readOrigin(fields),
    shape: readShape(fields),
    collation: fields.optionalText('collation_name'),
    isLeftOut: fields.flag('is_hidden'),
    isInKey: fields.flag('is_part_of_unique_key'),
    isIdentity: fields.flag('is_identity_column'),
    isWritable: fields.flag('is_updateable') && !fields.flag('is_computed_column'),
  };
}

function judge(sources: Source[], columns: TableColumn[]): Editing {
  const tables = new Set(sources.flatMap(({ table }) => table ?? []));
  const key = sources.filter(({ isInKey }) => isInKey);
  const joinsItself = new Set(key.map(({ column }) => column)).size < key.length;

  if (tables.size === 0) return { readOnly: 'viewWithoutBaseTable' };
  if (tables.size > 1 || joinsItself) return { readOnly: 'viewOfSeveralTables' };
  if (key.length === 0) return { readOnly: 'noKey' };
  if (key.some(({ isLeftOut }) => isLeftOut)) return { readOnly: 'viewLacksKey' };
  return chooseKey([{ isPrimary: true, columns: key.map(({ name }) => name) }], columns);
}

/** The catalog keeps a view's types as they were when it was made. A value has to fit the base column of today. */
function withSource(column: TableColumn, source?: Source): TableColumn {
  if (!source) return { ...column, generated: 'computed' };
  const { type = column.type, shape, collation } = source;
  const codePage = hasCodePage(type) && collation === column.collation ? column.codePage : undefined;
  const current = { ...column, type, shape, collation, codePage };
  if (source.isIdentity) return { ...current, generated: 'identity' };
  const canBeChecked = !hasCodePage(type) || codePage !== undefined;
  return source.isWritable && canBeChecked ? current : { ...current, generated: column.generated ?? 'computed' };
}
