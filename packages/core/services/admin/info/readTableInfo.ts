import type { Reply } from '@core/results/fetchReply';
import type { ResultSet } from '@core/results/resultSet';
import type { ObjectName } from '@core/services/catalog/databaseObject';
import { readTypeCode } from '@core/services/catalog/readDescription';
import { readForeignKeys, rowsOfEachName } from '@core/services/catalog/readKeys';
import { type Fields, readRecords } from '@core/services/catalog/readRecords';
import { refusalIn } from '../calls';
import { bytesInPages } from './bytesInPages';

export type TableInfo = ReturnType<typeof readTableInfo>;
export type Index = ReturnType<typeof readIndex>;

export function readTableInfo(table: ObjectName, reply: Reply) {
  const [object, dateRow, indexes, foreignKeys, triggers, storage] = reply.resultSets;
  const isView = readTypeCode(table, object) === 'V';
  const storageRefusal = refusalIn(reply);
  const [dates] = readRecords(dateRow, (fields) => ({
    createdAt: fields.text('create_date'),
    alteredAt: fields.text('modify_date'),
  }));
  return {
    ...dates,
    isView,
    indexes: rowsOfEachName(indexes).map(readIndex),
    foreignKeys: readForeignKeys(foreignKeys),
    triggers: rowsOfEachName(triggers).map(readTrigger),
    storage: storageRefusal ? undefined : readStorage(storage),
    storageRefusal,
  };
}

function readIndex(rows: Fields[]) {
  const [index] = rows;
  return {
    name: index.text('name'),
    type: index.text('type_desc'),
    isPrimary: index.flag('is_primary_key'),
    isUnique: index.flag('is_unique'),
    isDisabled: index.flag('is_disabled'),
    filter: index.optionalText('filter_definition'),
    keys: rows.filter((fields) => !fields.flag('is_included_column')).flatMap(readIndexColumn),
    included: rows.filter((fields) => fields.flag('is_included_column')).flatMap(readIndexColumn),
  };
}

function readIndexColumn(fields: Fields): string[] {
  const name = fields.optionalText('column_name');
  if (name === undefined) return [];
  return [fields.flag('is_descending_key') ? `${name} DESC` : name];
}

function readTrigger(rows: Fields[]) {
  const [trigger] = rows;
  return {
    name: trigger.text('name'),
    isDisabled: trigger.flag('is_disabled'),
    timing: trigger.flag('is_instead_of_trigger') ? 'INSTEAD OF' : 'AFTER',
    events: rows.flatMap((fields) => fields.optionalText('event_name') ?? []),
  };
}

/** A plain view, an external table and a memory-optimized one have no counts. */
function readStorage(storage: ResultSet) {
  return readRecords(storage, (fields) => ({
    rowCount: fields.optionalNumber('row_count'),
    bytes: bytesInPages(fields, 'total_pages'),
    usedBytes: bytesInPages(fields, 'used_pages'),
  })).at(0);
}
