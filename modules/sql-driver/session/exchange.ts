import { Deferred } from '@core/ports/deferred';
import { atStage } from '@core/ports/errors';
import type { QueryOptions, SqlEvent, SqlMessage } from '@core/ports/sqlClient';
import { cancelled, connectionClosed, sessionEnded } from '../errors';
import { type Message, markIgnored, PacketType, packetsOf } from '../packets/packet';
import type { MessagePart } from '../packets/packetSplitter';
import type { Transport } from '../packets/transport';
import type { Environment } from '../tokens/envChange';
import { Reply } from './reply';

/** How long the server may stay silent after a cancel before the link counts as dead. */
export const CANCEL_PATIENCE_MS = 10_000;

export interface Link {
  transport: Transport;
  environment: Environment;
  /** Ends the session, which in turn fails the exchange. */
  fail(error: unknown): void;
}

/** One request and its reply, with the cancel that may come between them. */
export class Exchange {
  state: 'waiting' | 'running' | 'over' = 'waiting';
  private readonly sent = new Deferred();
  private readonly ending = new Deferred();
  readonly outcome = this.ending.promise;
  private reply: Reply;
  /** Set by a cancel, with what `outcome` will reject with. */
  private stop?: { reason: unknown };
  private isWithdrawn = false;
  private cancelTimer?: ReturnType<typeof setTimeout>;
  private stopWaitingForCaller?: () => void;

  constructor(
    private readonly link: Link,
    private readonly onEvent: QueryOptions['onEvent'],
  ) {
    this.reply = new Reply(link.environment);
  }

  get lastError(): SqlMessage | undefined {
    return this.reply.lastError;
  }

  /** Resolves when the connection is free for the next request, whatever the outcome. */
  async run(prepare: () => Message): Promise<void> {
    if (this.state === 'over') return;
    try {
      const message = prepare();
      this.state = 'running';
      await this.send(message).then(this.sent.resolve, this.link.fail);
    } catch (refusal) {
      this.abandon(atStage('query', refusal));
    }
    await this.outcome.catch(() => {});
  }

  async receive({ payload, isLast }: MessagePart): Promise<void> {
    if (this.stop) this.restartCancelTimer();
    for (const event of this.reply.push(payload)) {
      if (this.stop || this.state === 'over') break;
      await this.deliver(event);
    }
    if (isLast) this.endMessage();
  }

  cancel(reason: unknown = atStage('query', cancelled())): void {
    if (this.stop || this.state === 'over') return;
    this.stop = { reason };
    if (this.state === 'waiting') {
      this.finish();
      return;
    }
    this.stopWaitingForCaller?.();
    this.restartCancelTimer();
    this.sendAttention().catch(this.link.fail);
  }

  /** Ends it with this error, unless it is over already. */
  abandon(error: unknown): void {
    this.ending.reject(error);
    this.finish();
    this.stopWaitingForCaller?.();
  }

  private async send(message: Message): Promise<void> {
    for (const packet of packetsOf(message, this.link.environment.packetSize)) {
      // A batch always goes out whole: Babelfish overlooks the ignore bit, and would run the first part of its text.
      this.isWithdrawn = this.stop !== undefined && message.type === PacketType.RPC;
      if (this.isWithdrawn) markIgnored(packet);
      await this.link.transport.writePacket(packet);
      if (this.isWithdrawn) return;
    }
  }

  private async sendAttention(): Promise<void> {
    await this.sent.promise;
    if (this.isWithdrawn || this.state === 'over') return;
    await this.link.transport.writeMessage({ type: PacketType.ATTENTION, payload: [] });
  }

  private async deliver(event: SqlEvent): Promise<void> {
    try {
      await new Promise<void>((resolve, reject) => {
        this.stopWaitingForCaller = resolve;
        Promise.resolve(this.onEvent(event)).then(resolve, reject);
      });
    } catch (error) {
      this.cancel(error);
    }
  }

  private endMessage(): void {
    if (this.reply.isFatal) throw sessionEnded();
    if (!this.stop) this.reply.requireWhole();
    // The acknowledgement is a message of its own when the reply was finished before the attention came.
    const awaitsAcknowledgement = this.stop && !this.isWithdrawn && !this.reply.acknowledgesAttention;
    if (awaitsAcknowledgement) this.reply = new Reply(this.link.environment);
    else this.finish();
  }

  private finish(): void {
    this.state = 'over';
    clearTimeout(this.cancelTimer);
    if (this.stop) this.ending.reject(this.stop.reason);
    else this.ending.resolve();
  }

  private restartCancelTimer(): void {
    clearTimeout(this.cancelTimer);
    this.cancelTimer = setTimeout(() => {
      this.link.fail(connectionClosed('The server did not confirm the cancel, so the connection was closed.'));
    }, CANCEL_PATIENCE_MS);
  }
}
