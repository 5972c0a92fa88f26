import type { SqlEvent, SqlMessage } from '@core/ports/sqlClient';
import { malformed } from '../errors';
import type { Done } from '../tokens/done';
import type { Environment } from '../tokens/envChange';
import type { LoginAck } from '../tokens/loginAck';
import type { Token } from '../tokens/token';
import { TokenParser } from '../tokens/tokenParser';
import { StatementEndings } from './statementEndings';

const UNEXPLAINED_FAILURE: SqlMessage = {
  kind: 'error',
  text: 'The statement failed, and the server did not say why. Its results may be incomplete.',
  number: 0,
  severity: 16,
  line: 0,
  procedure: '',
};

/** From this severity on, the server closes the connection ([MS-TDS] 2.2.7.10). */
const FATAL_SEVERITY = 20;

/** Follows one message from the server: gives its events, and applies its changes to the environment. */
export class Reply {
  loginAck?: LoginAck;
  acknowledgesAttention = false;
  isFatal = false;
  /** The latest error, unless results followed it. If the link ends now, this is likely why. */
  lastError?: SqlMessage;
  private readonly parser = new TokenParser();
  private readonly endings = new StatementEndings();
  private isAtFinalDone = false;
  private hasError = false;

  constructor(private readonly environment: Environment) {}

  push(payload: Uint8Array[]): SqlEvent[] {
    return this.parser.push(payload).flatMap((token) => [...this.endings.before(token), ...this.eventsOf(token)]);
  }

  /** Call it at the end of the message, so that part of a result never passes for all of it. */
  requireWhole(): void {
    if (this.parser.isInsideToken || !this.isAtFinalDone) throw malformed('it ends too early');
  }

  private eventsOf(token: Token): SqlEvent[] {
    this.isAtFinalDone = token.kind === 'done' && token.endsReply && !token.acknowledgesAttention;
    switch (token.kind) {
      case 'envChange':
        // The rollback that follows a fatal error must not hide that a transaction was lost.
        if (!this.isFatal) Object.assign(this.environment, token.change);
        return [];
      case 'loginAck':
        this.loginAck = token;
        return [];
      case 'done':
        return this.finishStatement(token);
      case 'columns':
        this.lastError = undefined;
        return [token];
      case 'message':
        if (token.message.kind === 'error') this.noteError(token.message);
        return [token];
      default:
        return [token];
    }
  }

  private noteError(error: SqlMessage): void {
    this.hasError = true;
    // What follows a fatal error is only its consequence, such as "the session is in the kill state".
    if (this.isFatal) return;
    this.isFatal = error.severity >= FATAL_SEVERITY;
    this.lastError = error;
  }

  private finishStatement(done: Done): SqlEvent[] {
    const ending = this.endings.finish(done);
    this.acknowledgesAttention ||= done.acknowledgesAttention;
    if (!done.failed || this.hasError) return ending;
    this.hasError = true;
    return [{ kind: 'message', message: UNEXPLAINED_FAILURE }, ...ending];
  }
}
