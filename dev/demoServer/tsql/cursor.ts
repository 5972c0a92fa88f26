import { SqlError, unsupported } from '../errors';
import { type Token, tokenize, wordSet } from './tokens';

/** T-SQL that the demo server lacks. Stopping at one of these is no mistake of the user's. */
const LACKING = wordSet(`ALTER BACKUP BREAK BULK CHECK CHECKPOINT CLOSE CONTINUE CURSOR DBCC DEALLOCATE DENY FOR GOTO
  GRANT INDEX KILL MERGE OPEN PERCENT PIVOT RESTORE REVOKE SAVE TABLESAMPLE UNPIVOT WHILE`);
const LACKING_UNRESERVED = wordSet('APPLY OUTPUT TIES ZONE :: ~ ^');

const RESERVED = wordSet(`${[...LACKING].join(' ')} ALL AND AS ASC BEGIN BETWEEN BY CASE COLLATE COMMIT CONSTRAINT
  CREATE CROSS DECLARE DEFAULT DELETE DESC DISTINCT DROP ELSE END ESCAPE EXCEPT EXEC EXECUTE EXISTS FETCH FOREIGN FROM
  FULL GROUP HAVING IF IN INNER INSERT INTERSECT INTO IS JOIN KEY LEFT LIKE NOT NULL ON OPTION OR ORDER OUTER OVER
  PRIMARY PRINT RAISERROR RETURN RIGHT ROLLBACK SELECT SET TABLE THEN TOP TRUNCATE UNION UNIQUE UPDATE USE VALUES
  WAITFOR WHEN WHERE WITH`);

const CLOSERS: Record<string, string> = { '(': ')', CASE: 'END' };
const END: Token = { kind: 'end', text: '', value: '', key: '', line: 1, offset: 0 };

/** A place in a run of tokens. */
export class Cursor {
  position = 0;
  readonly tokens: Token[];
  private readonly source: string;

  constructor(source: string, tokens = tokenize(source)) {
    this.source = source;
    this.tokens = tokens;
  }

  get atEnd(): boolean {
    return this.position >= this.tokens.length;
  }

  get atName(): boolean {
    const { kind, key } = this.peek();
    return kind === 'quoted' || (kind === 'word' && !RESERVED.has(key));
  }

  /** All of its tokens, as they were written. */
  get text(): string {
    const last = this.tokens.at(-1);
    return last ? this.source.slice(this.tokens[0].offset, last.offset + last.text.length) : '';
  }

  /** A cursor over the tokens from `start` up to here. */
  since(start: number): Cursor {
    return new Cursor(this.source, this.tokens.slice(start, this.position));
  }

  /** Takes all that is left. */
  rest(): Cursor {
    const start = this.position;
    this.position = this.tokens.length;
    return this.since(start);
  }

  peek(ahead = 0): Token {
    return this.tokens[this.position + ahead] ?? END;
  }

  next(): Token {
    if (this.atEnd) throw this.error();
    return this.tokens[this.position++];
  }

  at(...keys: string[]): boolean {
    return keys.includes(this.peek().key);
  }

  /** Takes the first of the phrases, such as `GROUP BY`, that comes next. */
  accept(...phrases: string[]): string | undefined {
    const found = phrases.find((phrase) => phrase.split(' ').every((key, ahead) => this.peek(ahead).key === key));
    if (found) this.position += found.split(' ').length;
    return found;
  }

  expect(...phrases: string[]): string {
    const found = this.accept(...phrases);
    if (!found) throw this.error();
    return found;
  }

  expectEnd(): void {
    if (!this.atEnd) throw this.error();
  }

  take(kind: Token['kind']): string {
    if (this.peek().kind !== kind) throw this.error();
    return this.next().value;
  }

  /** Passes one token, or a whole bracket or CASE. */
  skip(): void {
    const closer = CLOSERS[this.next().key];
    while (closer && !this.accept(closer)) this.skip();
  }

  skipTo(...keys: string[]): void {
    while (!this.atEnd && !this.at(...keys)) this.skip();
  }

  name(): string {
    if (!this.atName) throw this.error();
    return this.next().value;
  }

  dottedName(): string[] {
    const parts = [this.name()];
    while (this.peek(1).key !== '*' && this.accept('.')) parts.push(this.at('.') ? 'dbo' : this.name());
    return parts;
  }

  list<T>(read: () => T): T[] {
    const items = [read()];
    while (this.accept(',')) items.push(read());
    return items;
  }

  bracketed<T>(read: () => T): T {
    this.expect('(');
    const inner = read();
    this.expect(')');
    return inner;
  }

  bracketedList<T>(read: () => T): T[] {
    return this.bracketed(() => (this.at(')') ? [] : this.list(read)));
  }

  /** Why the next token cannot be read. */
  error(): SqlError {
    const token = this.atEnd ? (this.tokens.at(-1) ?? END) : this.peek();
    const nearby = [token, this.peek(1), this.peek(-1)];
    const lacking = nearby.find(({ key }) => LACKING.has(key) || LACKING_UNRESERVED.has(key));
    if (lacking) return unsupported(lacking.key).at(lacking);
    return RESERVED.has(token.key)
      ? new SqlError(156, `Incorrect syntax near the keyword '${token.value}'.`, 15).at(token)
      : new SqlError(102, `Incorrect syntax near '${token.value}'.`, 15).at(token);
  }
}
