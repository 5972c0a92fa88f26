import {
  isTemporary,
  objectName,
  type Routine,
  type RoutineParameter,
  sameName,
  type Table,
  type View,
} from '../catalog';
import { SqlError, unsupported } from '../errors';
import { SHOP } from '../product';
import type { Session } from '../session';
import { createTable, dropTable } from '../storage/tables';
import { newScope } from '../translate/newScope';
import { readQuery } from '../translate/query';
import type { Scope } from '../translate/scope';
import { Cursor } from '../tsql/cursor';
import { readType } from '../tsql/typeNames';
import { type NewObject, readExpressionText, readTable } from './tableDefinition';

/** Runs what follows CREATE. */
export function create(scope: Scope): void {
  const { cursor } = scope;
  const { session } = scope.context;
  const kind = cursor.accept('SCHEMA', 'TABLE', 'VIEW', 'FUNCTION', 'PROCEDURE', 'PROC');
  if (!kind) throw unsupported(`CREATE ${cursor.peek().key}`);
  if (kind === 'SCHEMA') {
    session.server.catalog.schemas.push(cursor.name());
    return;
  }
  const object = newObject(session, cursor.dottedName());
  if (kind === 'TABLE') createTable(session, readTable(scope, object));
  else if (kind === 'VIEW') session.addObject(readView(scope, object));
  else session.addObject(readRoutine(scope, object));
}

/** Runs what follows DROP. */
export function drop({ cursor, context: { session } }: Scope): void {
  const kind = cursor.accept('TABLE', 'VIEW', 'FUNCTION', 'PROCEDURE', 'PROC')?.toLowerCase();
  if (!kind) throw unsupported(`DROP ${cursor.peek().key}`);
  const mayBeMissing = cursor.accept('IF EXISTS');
  const parts = cursor.dottedName();
  cursor.expectEnd();
  const object = session.find(parts);
  if (!object?.kind.toLowerCase().includes(kind)) {
    if (mayBeMissing) return;
    const reason = 'because it does not exist or you do not have permission';
    throw new SqlError(3701, `Cannot drop the ${kind} '${parts.join('.')}', ${reason}.`, 11);
  }
  if (object.kind === 'table') dropTable(session, object);
  else session.removeObject(object);
}

export function newObject(session: Session, parts: string[]): NewObject {
  const { catalog } = session.server;
  const wanted = objectName(parts);
  const schema = catalog.schemas.find((name) => sameName(name, wanted.schema));
  if (session.database !== SHOP && !isTemporary(wanted)) throw unsupported(`objects outside the ${SHOP} database`);
  if (!schema) {
    const problem = 'either does not exist or you do not have permission to use it';
    throw new SqlError(2760, `The specified schema name "${wanted.schema}" ${problem}.`);
  }
  if (session.find(parts))
    throw new SqlError(2714, `There is already an object named '${wanted.name}' in the database.`);
  return { id: catalog.nextId(), schema, name: wanted.name };
}

export function readParameters(scope: Scope): RoutineParameter[] {
  const { cursor } = scope;
  if (cursor.at('(')) return cursor.bracketed(() => readParameters(scope));
  if (cursor.peek().kind !== 'variable') return [];
  return cursor.list(() => ({
    name: cursor.take('variable'),
    type: readType(cursor),
    default: cursor.accept('=') && readExpressionText(scope),
    output: Boolean(cursor.accept('OUTPUT', 'OUT')),
  }));
}

function readView({ cursor, context }: Scope, object: NewObject): View {
  cursor.expect('AS');
  const body = cursor.rest().text;
  const { columns } = readQuery(newScope(context, body));
  return {
    ...object,
    kind: 'view',
    columns,
    definition: cursor.text,
    body,
    baseTable: baseTableOf(context.session, body),
  };
}

/** The table of a query that reads `SELECT column, column FROM table` and no more. */
function baseTableOf(session: Session, query: string): Table | undefined {
  const cursor = new Cursor(query);
  if (cursor.accept('SELECT')) cursor.list(() => cursor.next());
  if (!cursor.accept('FROM') || !cursor.atName) return undefined;
  const object = session.find(cursor.dottedName());
  cursor.accept(';');
  return cursor.atEnd && object?.kind === 'table' ? object : undefined;
}

function readRoutine(scope: Scope, object: NewObject): Routine {
  const { cursor } = scope;
  const routine = { ...object, parameters: readParameters(scope), definition: cursor.text };
  if (cursor.expect('AS', 'RETURNS') === 'AS') return { ...routine, kind: 'procedure', body: cursor.rest().text };
  if (cursor.accept('TABLE AS RETURN')) return { ...routine, kind: 'tableFunction', body: cursor.rest().text };
  const returns = cursor.atName ? readType(cursor) : undefined;
  if (!cursor.accept('AS BEGIN RETURN')) throw unsupported('a function that does more than RETURN');
  return { ...routine, kind: 'scalarFunction', returns, body: cursor.rest().text };
}
