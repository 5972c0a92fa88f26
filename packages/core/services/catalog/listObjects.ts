import type { ResultSet } from '@core/results/resultSet';
import type { DatabaseObject, ObjectKind } from './databaseObject';
import { LIMIT_LOCK_WAIT } from './lockTimeout';
import { readRecords } from './readRecords';

/** By the type code of `sys.objects`. FS, FT and PC are the CLR kinds. */
export const KINDS: Record<string, ObjectKind> = {
  U: 'table',
  V: 'view',
  FN: 'scalarFunction',
  FS: 'scalarFunction',
  IF: 'tableFunction',
  TF: 'tableFunction',
  FT: 'tableFunction',
  P: 'procedure',
  PC: 'procedure',
};

const TYPE_CODES = Object.keys(KINDS).map((code) => `'${code}'`);

/** A plain batch, whose options would outlast it. */
export const LIST_OBJECTS = `
  ${LIMIT_LOCK_WAIT}

  SELECT s.name AS schema_name, o.name, o.type
  FROM sys.objects AS o
  JOIN sys.schemas AS s ON s.schema_id = o.schema_id
  WHERE o.is_ms_shipped = 0
    AND o.type IN (${TYPE_CODES.join(', ')})
  ORDER BY s.name, o.name;

  SET LOCK_TIMEOUT -1;`;

export function readObjects([objects]: ResultSet[]): DatabaseObject[] {
  return readRecords(objects, (fields) => ({
    schema: fields.text('schema_name'),
    name: fields.text('name'),
    kind: KINDS[fields.text('type').trim()],
  }));
}
