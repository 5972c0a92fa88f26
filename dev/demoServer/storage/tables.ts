import { familyOf, type SqlType } from '@core/ports/sqlType';
import { type ForeignKey, fullName, isTemporary, type Table } from '../catalog';
import { SqlError } from '../errors';
import type { Session } from '../session';
import { isBytes, isWhole } from '../values/types';

export const quoted = (name: string) => `"${name.replaceAll('"', '""')}"`;

/** A table's name in SQLite. It comes from the id, so renaming a table changes only the catalog. */
export const storedName = (table: Table) => `table_${table.id}`;
export const storedColumns = (table: Table) => table.columns.filter((column) => !column.computed);

const nameList = (names: string[]) => `(${names.map(quoted).join(', ')})`;

/** Decimals and dates are kept as their text, which is the only way for SQLite to keep them exact. */
export function storageClass(type: SqlType): string {
  if (isWhole(type)) return 'INTEGER';
  if (isBytes(type)) return 'BLOB';
  return familyOf(type) === 'float' ? 'REAL' : 'TEXT';
}

function foreignKeyClause({ columns, referencedTable, referencedColumns, cascadesDelete }: ForeignKey): string {
  const target = `${storedName(referencedTable)} ${nameList(referencedColumns)}`;
  return `FOREIGN KEY ${nameList(columns)} REFERENCES ${target} ${cascadesDelete ? 'ON DELETE CASCADE' : ''}`;
}

/** Makes the SQLite table that a definition describes, and adds the definition to the catalog. */
export function createTable(session: Session, table: Table): void {
  const clauses = [
    ...storedColumns(table).map(
      ({ name, type, nullable }) =>
        `${quoted(name)} ${storageClass(type)} COLLATE NOCASE ${nullable ? '' : 'NOT NULL'}`,
    ),
    ...table.keys.map((key) => `UNIQUE ${nameList(key.columns)}`),
    ...table.foreignKeys.map(foreignKeyClause),
  ];
  const database = isTemporary(table) ? 'main' : 'shop';
  session.sqlite.run(`CREATE TABLE ${database}.${storedName(table)} (${clauses.join(', ')})`);
  session.addObject(table);
}

export function dropTable(session: Session, table: Table): void {
  const others = session.server.catalog.tables.filter((other) => other !== table);
  if (others.some((other) => other.foreignKeys.some((key) => key.referencedTable === table))) {
    const reason = 'because it is referenced by a FOREIGN KEY constraint';
    throw new SqlError(3726, `Could not drop object '${fullName(table)}' ${reason}.`);
  }
  session.sqlite.run(`DROP TABLE ${storedName(table)}`);
  session.removeObject(table);
}

/** Moves the table's identity past the values that were given by hand. */
export function reseedIdentity(session: Session, table: Table): void {
  for (const { name, identity } of table.columns) {
    if (!identity) continue;
    const [[highest]] = [...session.sqlite.rows(`SELECT max(${quoted(name)}) FROM ${storedName(table)}`)];
    const next = BigInt(String(highest ?? 0)) + identity.step;
    if (next > identity.next) identity.next = next;
  }
}
