const UNSUPPORTED = 40517;

/** Errors after which SQL Server goes on with the next statement, unless XACT_ABORT is on. */
const STATEMENT_ERRORS = new Set([201, 515, 544, 547, 2627, 2628, 2812, 3701, 3726, 3902, 3903, 8115, 8134, 8144]);

/** An error as SQL Server reports it. Thrown anywhere in a request, it reaches the client as an ERROR token. */
export class SqlError extends Error {
  readonly number: number;
  readonly severity: number;
  endsBatch: boolean;
  /** Filled in from the running statement when the thrower knows no better. */
  line?: number;
  procedure?: string;

  constructor(number: number, message: string, severity = 16) {
    super(message);
    this.number = number;
    this.severity = severity;
    this.endsBatch = !STATEMENT_ERRORS.has(number);
  }

  at({ line }: { line: number }): this {
    this.line ??= line;
    return this;
  }
}

export function unsupported(what: string): SqlError {
  return new SqlError(UNSUPPORTED, `The demo server does not support ${what}.`);
}
