import { Cursor } from './cursor';
import { wordSet } from './tokens';

export type Statement =
  | { kind: 'simple'; cursor: Cursor }
  | { kind: 'block'; body: Statement[] }
  | { kind: 'if'; cursor: Cursor; whenTrue: Statement; whenFalse?: Statement }
  | { kind: 'try'; body: Statement[]; onError: Statement[] };

const STARTERS = wordSet(`ALTER BEGIN COMMIT CREATE DBCC DECLARE DELETE DROP EXEC EXECUTE GRANT IF INSERT KILL MERGE
  PRINT RAISERROR RETURN ROLLBACK SAVE SELECT SET THROW TRUNCATE UPDATE USE WAITFOR WHILE`);

/** After one of these, a starter carries the statement on: `UNION SELECT`, `DROP TABLE IF EXISTS`. */
const JOINERS = wordSet('UNION ALL EXCEPT INTERSECT FOR TABLE VIEW FUNCTION PROCEDURE PROC');

/** The keywords of which one must still come before the statement can end. */
const AWAITED: Record<string, string[]> = {
  WITH: ['SELECT', 'INSERT', 'UPDATE', 'DELETE'],
  INSERT: ['SELECT', 'VALUES', 'EXEC', 'EXECUTE'],
  UPDATE: ['SET'],
  ALTER: ['ADD', 'ALTER', 'DROP', 'SET'],
};

/** Finds where a batch's statements start and end, with or without semicolons. */
export function splitStatements(source: string): Statement[] {
  const cursor = new Cursor(source);
  if (cursor.at('CREATE') && ['VIEW', 'PROC', 'PROCEDURE', 'FUNCTION'].includes(cursor.peek(1).key)) {
    return [{ kind: 'simple', cursor }];
  }
  return readUntil(cursor);
}

function readUntil(cursor: Cursor, closer?: string): Statement[] {
  const statements: Statement[] = [];
  while (closer ? !cursor.accept(closer) : !cursor.atEnd) {
    if (!cursor.accept(';')) statements.push(readStatement(cursor));
  }
  return statements;
}

function readStatement(cursor: Cursor): Statement {
  if (cursor.accept('IF')) {
    const condition = readSimple(cursor);
    const whenTrue = readStatement(cursor);
    const whenFalse = cursor.accept('ELSE', '; ELSE') ? readStatement(cursor) : undefined;
    return { kind: 'if', cursor: condition, whenTrue, whenFalse };
  }
  if (cursor.accept('BEGIN TRY')) {
    return { kind: 'try', body: readUntil(cursor, 'END TRY BEGIN CATCH'), onError: readUntil(cursor, 'END CATCH') };
  }
  if (!['TRAN', 'TRANSACTION'].includes(cursor.peek(1).key) && cursor.accept('BEGIN')) {
    return { kind: 'block', body: readUntil(cursor, 'END') };
  }
  return { kind: 'simple', cursor: readSimple(cursor) };
}

function readSimple(cursor: Cursor): Cursor {
  const start = cursor.position;
  let awaited = AWAITED[cursor.peek().key];
  for (cursor.skip(); !cursor.atEnd && !cursor.at(';', 'END', 'ELSE'); cursor.skip()) {
    const { key } = cursor.peek();
    if (awaited?.includes(key)) awaited = AWAITED[key];
    else if (STARTERS.has(key) && !JOINERS.has(cursor.peek(-1).key)) break;
  }
  return cursor.since(start);
}
