import type { SqlRow, SqlValue } from '@core/ports/sqlClient';
import type { Database, SqlJsStatic, Statement, SqlValue as Stored } from 'sql.js';

type Callback = (values: SqlValue[]) => Stored;

/** SQLite text, with the values to bind and the functions to call back kept where they are used. */
export type Sql = string | { bound: Stored } | { callback: Callback } | Sql[];

/** sql.js takes this second argument, which its published types lack. */
interface ExactStatement extends Statement {
  get(parameters?: null, config?: { useBigInt: boolean }): Stored[];
}

export function sql(texts: TemplateStringsArray, ...parts: Sql[]): Sql {
  return texts.map((text, index) => [text, parts[index] ?? '']);
}

export function joined(parts: Sql[], separator = ', '): Sql {
  return parts.map((part, index) => (index === 0 ? part : [separator, part]));
}

export const messageOf = (error: unknown) => String(error).replace(/^Error: /, '');
export const isLocked = (error: unknown) => messageOf(error) === 'database is locked';

const toValue = (stored: Stored): SqlValue => (typeof stored === 'object' ? stored : String(stored));

/** A connection of its own to the file that all sessions share, attached as `shop`. */
export class Sqlite {
  private readonly database: Database;
  private readonly callbacks = new Map<number, Callback>();
  private lastId = 0;
  /** SQLite would pass on only the text of what a callback throws. */
  private thrown: unknown;

  constructor(engine: SqlJsStatic, file: string) {
    this.database = new engine.Database();
    this.database.run(`ATTACH '${file}' AS shop; PRAGMA foreign_keys = ON; PRAGMA cache_spill = OFF`);
    const callBack = (id: number, ...values: Stored[]) => {
      try {
        return this.callbacks.get(id)?.(values.map(toValue));
      } catch (error) {
        this.thrown = error;
        throw messageOf(error);
      }
    };
    // sql.js takes a function's length as its number of arguments, and SQLite takes -1 as any number.
    this.database.create_function('call_back', Object.defineProperty(callBack, 'length', { value: -1 }));
  }

  /** Steps through one statement. Numbers come as their exact text. */
  *rows(source: Sql): Generator<SqlRow, void> {
    const ids: number[] = [];
    const bindings: Record<string, Stored> = {};
    const render = (part: Sql): string => {
      if (typeof part === 'string') return part;
      if (Array.isArray(part)) return part.map(render).join('');
      const id = ++this.lastId;
      if ('bound' in part) {
        bindings[`$${id}`] = part.bound;
        return `$${id}`;
      }
      ids.push(id);
      this.callbacks.set(id, part.callback);
      return `${id}`;
    };

    let statement: ExactStatement | undefined;
    try {
      statement = this.database.prepare(render(source));
      statement.bind(bindings);
      while (statement.step()) yield statement.get(null, { useBigInt: true }).map(toValue);
    } catch (error) {
      throw this.thrown ?? error;
    } finally {
      this.thrown = undefined;
      statement?.free();
      for (const id of ids) this.callbacks.delete(id);
    }
  }

  /** Runs statements in turn, and tells how many rows the last one changed. */
  run(...statements: Sql[]): number {
    for (const statement of statements) Array.from(this.rows(statement));
    return this.database.getRowsModified();
  }

  /** Runs one statement for each list of `?` values. */
  runForEach(text: string, rows: Stored[][]): void {
    const statement = this.database.prepare(text);
    for (const row of rows) statement.run(row);
    statement.free();
  }

  /** Rolls back what is still open. */
  close(): void {
    this.database.close();
  }
}
