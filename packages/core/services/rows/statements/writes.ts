import { quoteName } from '@core/tsql/quoteName';
import type { Statement } from '../../catalog/nestedCall';
import type { TableColumn, TableDescription } from '../../catalog/tableDescription';
import { columnNamed } from '../columns';
import { type Change, DEFAULT, type RowRef } from '../row';
import { ColumnError } from '../rowErrors';
import { ROW_COUNT } from './calls';
import { type KeyPart, keyColumns, keyOf, matches, whereKey } from './key';
import { Parameters } from './Parameters';
import { type SavedKeyPart, savedRow } from './savedRow';
import { requireUnaltered } from './unaltered';

// Each of these is for `oneRowCall`. It takes @@ROWCOUNT at once, which leaves out the rows that triggers touched,
// and ends by selecting the row as it now is.

interface Assignment extends Change {
  sql: string;
}

export function insertRow(table: TableDescription, changes: Change[]): Statement {
  const parameters = new Parameters();
  const assignments = changes
    .filter(({ value }) => value !== DEFAULT)
    .map((change) => assign(columnNamed(table, change.column), change, parameters));
  const newKey = keyColumns(table).map((column) => assignedPart(column, assignments) ?? omittedPart(table, column));
  const saved = savedRow(table, newKey);
  const names = assignments.map(({ column }) => quoteName(column)).join(', ');
  const values = assignments.map(({ sql }) => sql).join(', ');
  const sql = `
    ${saved.declare}
    INSERT INTO ${quoteName(table.schema, table.name)} ${names && `(${names})`}
    ${saved.output}
    ${values ? `VALUES (${values})` : 'DEFAULT VALUES'};
    SET ${ROW_COUNT} = @@ROWCOUNT;
    ${requireUnaltered(table, assignments, parameters)}
    ${saved.select}`;
  return { sql, parameters: parameters.list };
}

/** It needs at least one change. */
export function updateRow(table: TableDescription, ref: RowRef, changes: Change[]): Statement {
  const parameters = new Parameters();
  const key = keyOf(table, ref, parameters);
  const variants = 'variants' in ref ? ref.variants : [];
  const assignments = changes.map((change) => assign(columnNamed(table, change.column, variants), change, parameters));
  const newKey = key.map((part) => assignedPart(part.column, assignments) ?? untouchedPart(part));
  const saved = savedRow(table, newKey);
  const sql = `
    ${saved.declare}
    UPDATE ${quoteName(table.schema, table.name)}
    SET ${assignments.map(({ column, sql }) => `${quoteName(column)} = ${sql}`).join(', ')}
    ${saved.output}
    ${whereKey(key)};
    SET ${ROW_COUNT} = @@ROWCOUNT;
    ${requireUnaltered(table, assignments, parameters)}
    ${saved.select}`;
  return { sql, parameters: parameters.list };
}

export function deleteRow(table: TableDescription, ref: RowRef): Statement {
  const parameters = new Parameters();
  const key = keyOf(table, ref, parameters);
  const sql = `
    DELETE FROM ${quoteName(table.schema, table.name)}
    ${whereKey(key)};
    SET ${ROW_COUNT} = @@ROWCOUNT;
    ${requireUnaltered(table, [], parameters)}
    ${savedRow(table, key).select}`;
  return { sql, parameters: parameters.list };
}

function assign(column: TableColumn, change: Change, parameters: Parameters): Assignment {
  const { value } = change;
  if (column.generated) throw new ColumnError(column.name, 'The server sets this column’s value.');
  if (value === null && !column.isNullable) throw new ColumnError(column.name, 'This column cannot be NULL.');
  return { ...change, sql: value === DEFAULT ? 'DEFAULT' : parameters.addFor(column, value) };
}

function assignedPart(column: TableColumn, assignments: Assignment[]): SavedKeyPart | undefined {
  const assignment = assignments.find((candidate) => candidate.column === column.name);
  if (!assignment) return undefined;
  if (assignment.value === DEFAULT) return { column };
  return { column, condition: matches(column, assignment.value === null ? null : assignment.sql) };
}

/** Under an INSTEAD OF trigger OUTPUT gives 0 for an identity, which could be another row's. SCOPE_IDENTITY gives NULL. */
function omittedPart(table: TableDescription, column: TableColumn): SavedKeyPart {
  if (column.generated === 'identity') return { column, condition: matches(column, 'SCOPE_IDENTITY()') };
  const mayBeMade = column.generated || column.hasDefault || table.kind === 'view';
  return mayBeMade ? { column } : { column, condition: matches(column, null) };
}

/** A computed column or a rowversion can change without being set. */
function untouchedPart(part: KeyPart): SavedKeyPart {
  const { column } = part;
  return column.generated && column.generated !== 'identity' ? { column } : part;
}
