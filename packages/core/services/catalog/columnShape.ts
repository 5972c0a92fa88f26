import type { Fields } from './readRecords';

/** What decides which values a column holds. `sys.columns` and a result set's description have the same names for it. */
const SHAPE_FIELDS = ['system_type_id', 'max_length', 'precision', 'scale', 'collation_name'];

export function readShape(fields: Fields): string {
  return SHAPE_FIELDS.map((name) => fields.optionalText(name)).join('/');
}

/** What `readShape` would give for the row `c`, as the server works it out. */
export const SHAPE_OF_C = `CONCAT(${SHAPE_FIELDS.map((name) => `c.${name}`).join(", '/', ")})`;
