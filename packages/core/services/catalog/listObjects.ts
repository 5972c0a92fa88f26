import type { ResultSet } from '@core/results/resultSet';
import type { DatabaseObject, ObjectKind } from './databaseObject';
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

export const LIST_OBJECTS = `
  SELECT s.name AS schema_name, o.name, o.type
  FROM sys.objects AS o
  JOIN sys.schemas AS s ON s.schema_id = o.schema_id
  WHERE o.is_ms_shipped = 0
    AND o.type IN (${TYPE_CODES.join(', ')})
  ORDER BY s.name, o.name;`;

export function readObjects([objects]: ResultSet[]): DatabaseObject[] {
  return readRecords(objects, (fields) => ({
    schema: fields.text('schema_name'),
    name: fields.text('name'),
    kind: KINDS[fields.text('type').trim()],
  }));
}
