import { type Column, findNamed, sameName, type Table } from '../catalog';
import { SqlError, unsupported } from '../errors';
import type { Request } from '../request';
import type { Session } from '../session';
import { quoted, storedName } from '../storage/tables';
import { Cursor } from '../tsql/cursor';
import type { Handler } from './handler';

/** The keys and foreign keys that name columns of the table, each with its own list of those names. */
function keysOn({ server }: Session, table: Table): { name: string; columns: string[] }[] {
  const incoming = server.catalog.tables
    .flatMap((other) => other.foreignKeys)
    .filter((key) => key.referencedTable === table)
    .map(({ name, referencedColumns }) => ({ name, columns: referencedColumns }));
  return [...table.keys, ...table.foreignKeys, ...incoming];
}

function computedFrom(table: Table, { name }: Column): Column | undefined {
  return table.columns.find(({ computed = '' }) =>
    new Cursor(computed).tokens.some(({ value }) => sameName(value, name)),
  );
}

function nameInUse(name: string, kind: string): SqlError {
  const problem = `is already in use as a ${kind} name and would cause a duplicate that is not permitted`;
  return new SqlError(15335, `Error: The new name '${name}' ${problem}.`, 11);
}

function rename({ session, variables }: Request): void {
  const [oldName, newName, kind = 'OBJECT'] = variables.map(({ value }) => String(value));
  if (session.transaction) throw unsupported('sp_rename in a transaction');
  const parts = new Cursor(oldName).dottedName();
  const columnName = sameName(kind, 'COLUMN') ? parts.pop() : undefined;
  const table = session.find(parts);
  const column = table?.kind === 'table' && columnName ? findNamed(table.columns, columnName) : undefined;
  if (table?.kind !== 'table' || (columnName && !column)) {
    throw new SqlError(
      15248,
      `Either the parameter @objname is ambiguous or the claimed @objtype (${kind}) is wrong.`,
      11,
    );
  }

  if (column) renameColumn(session, table, column, newName);
  else if ((session.find([table.schema, newName]) ?? table) === table) table.name = newName;
  else throw nameInUse(newName, 'OBJECT');
}

function renameColumn(session: Session, table: Table, column: Column, newName: string): void {
  if ((findNamed(table.columns, newName) ?? column) !== column) throw nameInUse(newName, 'COLUMN');
  if (column.computed) throw new SqlError(4928, `Cannot alter column '${column.name}' because it is 'COMPUTED'.`);
  if (computedFrom(table, column)) {
    const reason = 'because the object participates in enforced dependencies';
    throw new SqlError(15336, `Object '${column.name}' cannot be renamed ${reason}.`);
  }
  session.sqlite.run(`ALTER TABLE ${storedName(table)} RENAME COLUMN ${quoted(column.name)} TO ${quoted(newName)}`);
  for (const { columns } of keysOn(session, table)) {
    const index = columns.findIndex((name) => sameName(name, column.name));
    if (index >= 0) columns[index] = newName;
  }
  column.name = newName;
}

function alterTable({ session, sql }: Request): void {
  const cursor = new Cursor(sql);
  cursor.expect('ALTER TABLE');
  const parts = cursor.dottedName();
  const action = cursor.accept('DROP COLUMN', 'DROP CONSTRAINT');
  if (!action) throw unsupported('this kind of ALTER TABLE');
  const name = cursor.name();
  cursor.expectEnd();

  const table = session.find(parts);
  if (table?.kind !== 'table') {
    const reason = 'because it does not exist or you do not have permissions';
    throw new SqlError(4902, `Cannot find the object "${parts.join('.')}" ${reason}.`);
  }
  if (action === 'DROP COLUMN') dropColumn(session, table, name);
  else dropDefault(session, table, name);
}

function dropDefault(session: Session, table: Table, name: string): void {
  const column = table.columns.find((column) => column.default && sameName(column.default.name, name));
  if (!column) throw unsupported('dropping a constraint that is not a default');
  const dropped = column.default;
  column.default = undefined;
  session.transaction?.undo.push(() => Object.assign(column, { default: dropped }));
}

function dropColumn(session: Session, table: Table, name: string): void {
  const { columns } = table;
  const column = findNamed(columns, name);
  const failed = 'ALTER TABLE DROP COLUMN failed because';
  if (!column) throw new SqlError(4924, `${failed} column '${name}' does not exist in table '${table.name}'.`);
  if (columns.length === 1)
    throw new SqlError(4923, `${failed} '${name}' is the only data column in table '${table.name}'.`);

  const key = keysOn(session, table).find((key) => key.columns.some((member) => sameName(member, name)));
  const dependent = column.default ?? key ?? computedFrom(table, column);
  if (dependent) throw new SqlError(5074, `The object '${dependent.name}' is dependent on column '${column.name}'.`);

  if (!column.computed) session.sqlite.run(`ALTER TABLE ${storedName(table)} DROP COLUMN ${quoted(column.name)}`);
  table.columns = columns.filter((other) => other !== column);
  session.transaction?.undo.push(() => Object.assign(table, { columns }));
}

export const structureHandlers: Handler[] = [
  { takes: 'procedure', matches: ({ sql }) => sameName(sql, 'sp_rename'), run: rename },
  { takes: 'statement', matches: ({ sql }) => /^ALTER\s+TABLE\b/i.test(sql), run: alterTable },
];
