import { onAbort } from '@core/ports/abort';
import { atStage, type StagedError } from '@core/ports/errors';
import { Pacer } from '@core/ports/pacer';
import type { QueryOptions, SqlRequest } from '@core/ports/sqlClient';
import { connectionClosed, sessionEnded, withLastError } from '../errors';
import { rpcMessage } from '../messages/rpc';
import { sqlBatchMessage } from '../messages/sqlBatch';
import type { Message } from '../packets/packet';
import type { Transport } from '../packets/transport';
import type { Environment } from '../tokens/envChange';
import { Exchange } from './exchange';
import { Reply } from './reply';

/** A logged-in connection. It runs requests in turn, and reads all the time, so it sees a close while idle too. */
export class Session {
  /** What requests fail with once the session has ended. */
  private endError?: StagedError;
  /** The running request, then those that wait. */
  private readonly queue: Exchange[] = [];
  private lastTurn: Promise<void> = Promise.resolve();

  constructor(
    private readonly transport: Transport,
    readonly environment: Environment,
    private readonly onEnd: (failure: StagedError | undefined) => void,
  ) {
    this.readReplies().catch(this.fail);
  }

  get isOpen(): boolean {
    return this.endError === undefined;
  }

  async query(request: SqlRequest, { onEvent, signal }: QueryOptions): Promise<void> {
    if (this.endError) throw this.endError;
    const { transport, environment, fail } = this;
    const exchange = new Exchange({ transport, environment, fail }, onEvent);
    this.queue.push(exchange);
    this.lastTurn = this.lastTurn.then(() => exchange.run(() => this.prepare(request)));

    const stopListening = onAbort(signal, () => exchange.cancel());
    try {
      await exchange.outcome;
    } finally {
      stopListening();
      this.queue.splice(this.queue.indexOf(exchange), 1);
    }
  }

  cancel(): void {
    this.current?.cancel();
  }

  close(): void {
    this.end(undefined);
  }

  private get current(): Exchange | undefined {
    return this.queue.find(({ state }) => state !== 'over');
  }

  /** Called only at the request's turn, because earlier requests may change the transaction and the collation. */
  private prepare(request: SqlRequest): Message {
    const { collation, transaction } = this.environment;
    if (typeof request === 'string') return sqlBatchMessage(request, transaction);
    return rpcMessage(request, collation, transaction);
  }

  private async readReplies(): Promise<void> {
    const pacer = new Pacer();
    while (this.isOpen) {
      const part = await this.transport.readPart();
      const exchange = this.current;
      if (exchange?.state !== 'running') throw this.readFarewell(part.payload);
      await exchange.receive(part);
      if (!part.isLast) await pacer.pause();
    }
  }

  /** A server speaks unasked only to say why it is about to close. */
  private readFarewell(payload: Uint8Array[]): StagedError {
    const reply = new Reply({ ...this.environment }); // a copy, so that a lost transaction still shows
    reply.push(payload);
    return withLastError(atStage('query', sessionEnded()), reply.lastError);
  }

  private readonly fail = (error: unknown): void => {
    this.end(withLastError(atStage('query', error), this.current?.lastError));
  };

  private end(failure: StagedError | undefined): void {
    if (this.endError) return;
    this.endError = failure ?? atStage('query', connectionClosed('The connection was closed.'));
    this.transport.close();
    this.onEnd(failure);
    for (const exchange of this.queue) exchange.abandon(this.endError);
  }
}
