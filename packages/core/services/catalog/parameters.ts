import type { SqlParameter } from '@core/ports/sqlClient';
import type { ObjectName } from './databaseObject';

export const MAX_NAME_LENGTH = 128;

export function textParameter(name: string, value: string): SqlParameter {
  return { name, type: { name: 'nvarchar', length: 'max' }, value };
}

/** Of the type `sysname`, so that the server can seek in the catalog. */
export function nameParameter(name: string, value: string): SqlParameter {
  return { name, type: { name: 'nvarchar', length: MAX_NAME_LENGTH }, value };
}

/** `@schema` and `@name`. */
export function objectParameters({ schema, name }: ObjectName): SqlParameter[] {
  return [nameParameter('@schema', schema), nameParameter('@name', name)];
}
