import type { SqlEvent, SqlMessage } from '@core/ports/sqlClient';
import { malformed } from '../errors';
import type { Done } from '../tokens/done';
import type { Environment } from '../tokens/envChange';
import type { LoginAck } from '../tokens/loginAck';
import type { Token } from '../tokens/token';
import { TokenParser } from '../tokens/tokenParser';

const UNEXPLAINED_FAILURE: SqlMessage = {
  kind: 'error',
  text: 'The statement failed, and the server did not say why. Its results may be incomplete.',
  number: 0,
  severity: 16,
  line: 0,
  procedure: '',
};

/** Follows one message from the server: gives its events, and applies its changes to the environment. */
export class Reply {
  loginAck?: LoginAck;
  acknowledgesAttention = false;
  private readonly parser = new TokenParser();
  private isAtFinalDone = false;
  private isInResultSet = false;
  private hasError = false;

  constructor(private readonly environment: Environment) {}

  push(payload: Uint8Array[]): SqlEvent[] {
    return this.parser.push(payload).flatMap((token) => this.eventsOf(token));
  }

  /** Call it at the end of the message, so that part of a result never passes for all of it. */
  requireWhole(): void {
    if (this.parser.isInsideToken || !this.isAtFinalDone) throw malformed('it ends too early');
  }

  private eventsOf(token: Token): SqlEvent[] {
    this.isAtFinalDone = token.kind === 'done' && token.endsReply && !token.acknowledgesAttention;
    switch (token.kind) {
      case 'envChange':
        Object.assign(this.environment, token.change);
        return [];
      case 'loginAck':
        this.loginAck = token;
        return [];
      case 'done':
        return this.finishStatement(token);
      case 'columns':
        this.isInResultSet = true;
        return [token];
      case 'message':
        this.hasError ||= token.message.kind === 'error';
        return [token];
      default:
        return [token];
    }
  }

  private finishStatement(done: Done): SqlEvent[] {
    // The server counts the assignment of a variable as a SELECT of one row.
    const isAssignment = done.isSelect && !this.isInResultSet;
    this.isInResultSet = false;
    this.acknowledgesAttention ||= done.acknowledgesAttention;

    if (done.failed && !this.hasError) {
      this.hasError = true;
      return [{ kind: 'message', message: UNEXPLAINED_FAILURE }];
    }
    return done.rowCount === undefined || isAssignment ? [] : [{ kind: 'rowCount', count: done.rowCount }];
  }
}
