import { StagedError } from '@core/ports/errors';
import type { ResultSet } from '@core/results/resultSet';
import { chooseKey } from './chooseKey';
import type { ObjectName } from './databaseObject';
import { readColumn } from './readColumn';
import { readForeignKeys, readUniqueKeys } from './readKeys';
import { readRecords } from './readRecords';
import { readView } from './readView';
import type { TableDescription } from './tableDescription';

/** Reads the reply to `describeRequest`. */
export function readDescription({ schema, name }: ObjectName, resultSets: ResultSet[]): TableDescription {
  const [object, columnRows, uniqueKeyRows, foreignKeyRows, browseMetadata, maskedColumns] = resultSets;
  const typeCode = readTypeCode({ schema, name }, object);
  const columns = readRecords(columnRows, readColumn);
  const uniqueKeys = readUniqueKeys(uniqueKeyRows);
  const common = { schema, name, uniqueKeys, foreignKeys: readForeignKeys(foreignKeyRows) };
  if (typeCode === 'V') return { ...common, kind: 'view', ...readView(columns, browseMetadata, maskedColumns) };
  return { ...common, kind: 'table', columns, ...chooseKey(uniqueKeys, columns) };
}

export function readTypeCode({ schema, name }: ObjectName, object: ResultSet): string {
  const [typeCode] = readRecords(object, (fields) => fields.optionalText('type')?.trim());
  if (!typeCode) {
    throw new StagedError('query', 'notFound', `There is no table or view named ${schema}.${name}.`, {
      hint: 'It may have been renamed or dropped, or this login may not see it.',
    });
  }
  return typeCode;
}
