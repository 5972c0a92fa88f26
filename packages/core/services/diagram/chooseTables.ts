import type { DatabaseObject } from '../catalog/databaseObject';

/** More would hold the screen for too long while they are laid out. */
export const MAX_TABLES = 300;

export interface TableChoice {
  leftOutSchemas: string[];
  /** Narrows a schema that is too large by itself. */
  nameContains: string;
}

export const EVERY_TABLE: TableChoice = { leftOutSchemas: [], nameContains: '' };

export function chooseTables(objects: DatabaseObject[], { leftOutSchemas, nameContains }: TableChoice) {
  const leftOut = new Set(leftOutSchemas);
  const part = nameContains.trim().toLowerCase();
  return objects.filter(
    ({ kind, schema, name }) => kind === 'table' && !leftOut.has(schema) && name.toLowerCase().includes(part),
  );
}
