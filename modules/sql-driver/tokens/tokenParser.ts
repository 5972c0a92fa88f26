import type { SqlRow } from '@core/ports/sqlClient';
import { NEEDS_MORE, StreamReader } from '../bytes/streamReader';
import { malformed } from '../errors';
import { readColMetadata } from './colMetadata';
import { readDone } from './done';
import { readEnvChange } from './envChange';
import { skipFeatureExtAck } from './featureExtAck';
import { readLoginAck } from './loginAck';
import { readMessage } from './message';
import { ReturnValueReader } from './returnValue';
import { RowReader } from './row';
import { type Token, TokenType } from './token';

/** Turns one message into tokens as its bytes arrive, wherever they are split. */
export class TokenParser {
  private readonly input = new StreamReader();
  private readonly returnValues = new ReturnValueReader();
  private rowReader?: RowReader;
  /** The type of the token that is being read, unless it is a row. */
  private type?: number;

  get isInsideToken(): boolean {
    const { type, rowReader, input } = this;
    return type !== undefined || rowReader?.isInsideRow || input.position > input.checkpoint;
  }

  /** Gives the tokens that these bytes complete. Rows that follow each other come as one token. */
  push(payload: Uint8Array[]): Token[] {
    const tokens: Token[] = [];
    this.input.append(payload);
    try {
      this.readInto(tokens);
    } catch (error) {
      if (error !== NEEDS_MORE) throw error;
    }
    return tokens;
  }

  /** Reads until the bytes run out. */
  private readInto(tokens: Token[]): never {
    const { input } = this;
    for (;;) {
      if (this.type === undefined) {
        this.readRowsInto(tokens);
        this.type = input.startToken();
        input.checkpoint = input.position;
      }
      const token = this.readToken(this.type);
      if (token) tokens.push(token);
      this.type = undefined;
    }
  }

  private readRowsInto(tokens: Token[]): void {
    const rows: SqlRow[] = [];
    try {
      this.rowReader?.readInto(rows, this.input);
    } finally {
      if (rows.length > 0) tokens.push({ kind: 'rows', rows });
    }
  }

  private readToken(type: number): Token | undefined {
    const { input } = this;
    switch (type) {
      case TokenType.COLMETADATA:
        return this.startResultSet();
      case TokenType.ROW:
      case TokenType.NBCROW:
        throw malformed('a row comes before its columns');
      case TokenType.DONE:
      case TokenType.DONEPROC:
      case TokenType.DONEINPROC:
        return readDone(input, type === TokenType.DONEINPROC);
      case TokenType.INFO:
        return readMessage(input, 'info');
      case TokenType.ERROR:
        return readMessage(input, 'error');
      case TokenType.ENVCHANGE:
        return readEnvChange(input);
      case TokenType.RETURNSTATUS:
        return { kind: 'returnStatus', value: input.int32() };
      case TokenType.RETURNVALUE:
        return this.returnValues.read(input);
      case TokenType.LOGINACK:
        return readLoginAck(input);
      default:
        this.skipToken(type);
        return undefined;
    }
  }

  private skipToken(type: number): void {
    const { input } = this;
    if (type === TokenType.ORDER || type === TokenType.TABNAME || type === TokenType.COLINFO) input.section();
    else if (type === TokenType.SESSIONSTATE) input.skip(input.uint32());
    else if (type === TokenType.FEATUREEXTACK) skipFeatureExtAck(input);
    else throw malformed(`it has the unknown token ${type}`);
  }

  private startResultSet(): Token {
    const columns = readColMetadata(this.input);
    this.rowReader = new RowReader(columns.map(({ read }) => read));
    return { kind: 'columns', columns: columns.map(({ name, type }) => ({ name, type })) };
  }
}
