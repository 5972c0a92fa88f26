import { atStage, type StagedError } from '@core/ports/errors';
import type { QueryOptions, SqlRequest } from '@core/ports/sqlClient';
import { stopOnAbort, unlessAborted } from '../abort';
import { cancelled, linkLost } from '../errors';
import { rpcMessage } from '../messages/rpc';
import { sqlBatchMessage } from '../messages/sqlBatch';
import type { Message } from '../packets/packet';
import type { Transport } from '../packets/transport';
import type { Environment } from '../tokens/envChange';
import { Deferred } from './deferred';
import { Exchange } from './exchange';
import { Pacer } from './pacer';

/** A logged-in connection. It runs requests in turn, and reads all the time, so it sees a close while idle too. */
export class Session {
  /** What requests fail with once the session has ended. */
  private endError?: StagedError;
  private exchange?: Exchange;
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
    const earlierTurns = this.lastTurn;
    const turn = new Deferred();
    this.lastTurn = earlierTurns.then(() => turn.promise);
    try {
      await unlessAborted(signal, () => earlierTurns).catch(() => {}); // `prepare` reports the abort
      await this.run(this.prepare(request, signal), { onEvent, signal });
    } finally {
      turn.resolve();
    }
  }

  cancel(): void {
    this.exchange?.cancel();
  }

  close(): void {
    this.end(undefined);
  }

  /** Called only at the request's turn, because earlier requests may change the transaction and the collation. */
  private prepare(request: SqlRequest, signal?: AbortSignal): Message {
    const { collation, transaction } = this.environment;
    try {
      if (signal?.aborted) throw cancelled();
      if (this.endError) throw this.endError;
      if (typeof request === 'string') return sqlBatchMessage(request, transaction);
      return rpcMessage(request, collation, transaction);
    } catch (error) {
      throw atStage('query', error);
    }
  }

  private async run(message: Message, { onEvent, signal }: QueryOptions): Promise<void> {
    const { transport, environment, fail } = this;
    const exchange = new Exchange({ transport, environment, fail }, onEvent);
    const cancel = () => exchange.cancel();
    this.exchange = exchange;
    try {
      await stopOnAbort(signal, cancel, () => exchange.run(message));
    } finally {
      this.exchange = undefined;
    }
  }

  private async readReplies(): Promise<void> {
    const pacer = new Pacer();
    while (this.isOpen) {
      const part = await this.transport.readPart();
      // A server speaks unasked only to say why it is about to close.
      if (!this.exchange || this.exchange.isOver) throw linkLost('The server ended the session.');
      await this.exchange.receive(part);
      if (!part.isLast) await pacer.pause();
    }
  }

  private readonly fail = (error: unknown): void => this.end(atStage('query', error));

  private end(failure: StagedError | undefined): void {
    if (this.endError) return;
    this.endError = failure ?? atStage('query', linkLost('The connection was closed.'));
    this.transport.close();
    this.onEnd(failure);
    this.exchange?.abandon(this.endError);
  }
}
