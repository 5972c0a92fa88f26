import { fullName, type Table } from '../catalog';
import { SqlError } from '../errors';
import { SHOP } from '../product';
import type { Session } from '../session';
import { messageOf, type Sql } from './sqlite';
import { storedName } from './tables';

export interface Change {
  verb: 'insert' | 'update' | 'delete';
  table: Table;
  sql: Sql;
}

/** Tells how many rows changed. A broken constraint is reported in SQL Server's words. */
export function applyChange(session: Session, change: Change): number {
  try {
    return session.sqlite.run(change.sql);
  } catch (error) {
    const [, kind, detail = ''] = /^(.+) constraint failed(?:: (.+))?/.exec(messageOf(error)) ?? [];
    const columns = detail.replaceAll(`${storedName(change.table)}.`, '');
    if (kind === 'NOT NULL') throw nullRefused(change, columns);
    if (kind === 'UNIQUE') throw duplicateKey(change, columns);
    throw kind === 'FOREIGN KEY' ? foreignKeyConflict(session, change) : error;
  }
}

function nullRefused({ verb, table }: Change, column: string): SqlError {
  return new SqlError(
    515,
    `Cannot insert the value NULL into column '${column}', table '${SHOP}.${fullName(table)}'; ` +
      `column does not allow nulls. ${verb.toUpperCase()} fails.`,
  );
}

function duplicateKey({ table }: Change, columns: string): SqlError {
  const key = table.keys.find((candidate) => candidate.columns.join(', ') === columns);
  return new SqlError(
    2627,
    `Violation of ${key?.primary ? 'PRIMARY' : 'UNIQUE'} KEY constraint '${key?.name}'. ` +
      `Cannot insert duplicate key in object '${fullName(table)}'.`,
    14,
  );
}

/** SQLite does not name the key, so the change is made again with checks put off, looked at, and undone. */
function foreignKeyConflict({ sqlite, server }: Session, { verb, table, sql }: Change): SqlError {
  sqlite.run('SAVEPOINT conflict', 'PRAGMA defer_foreign_keys = ON', sql);
  const [[childName, , parentName]] = [...sqlite.rows('PRAGMA shop.foreign_key_check')];
  sqlite.run('ROLLBACK TO conflict', 'RELEASE conflict', 'PRAGMA defer_foreign_keys = OFF');

  const [child] = server.catalog.tables.filter((candidate) => storedName(candidate) === childName);
  const [key] = child.foreignKeys.filter(({ referencedTable }) => storedName(referencedTable) === parentName);
  const { kind, other, column } =
    child === table && verb !== 'delete'
      ? { kind: 'FOREIGN KEY', other: key.referencedTable, column: key.referencedColumns[0] }
      : { kind: 'REFERENCE', other: child, column: key.columns[0] };
  return new SqlError(
    547,
    `The ${verb.toUpperCase()} statement conflicted with the ${kind} constraint "${key.name}". ` +
      `The conflict occurred in database "${SHOP}", table "${fullName(other)}", column '${column}'.`,
  );
}
