import type { ObjectName } from '../catalog';
import type { Request } from '../request';
import type { Session } from '../session';
import type { Cell } from '../values/convert';

/** Answers SQL that the server cannot translate. The first handler that matches runs in the server's place. */
export interface Handler {
  /**
   * What `request.sql` holds when the handler is asked:
   * - `batch`: the whole text of a batch or of an `sp_executesql` call.
   * - `statement`: one statement of such a text. The server runs the others, and any IF or TRY around it.
   * - `procedure`: the bare name of a procedure that EXEC or RPC calls. `request.variables` holds the arguments.
   */
  takes: 'batch' | 'statement' | 'procedure';
  matches(request: Request): boolean;
  run(request: Request): void | Promise<void>;
}

/** A view such as `sys.tables`, which any query can filter and join. Its rows are made each time it is named. */
export interface SystemView extends ObjectName {
  /** A list such as `object_id int, name sysname`. */
  columns: string;
  /** One that is a function gets its arguments. */
  rows(session: Session, inputs: Cell[]): Cell[][];
}
