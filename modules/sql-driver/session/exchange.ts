import { atStage } from '@core/ports/errors';
import type { QueryOptions, SqlEvent } from '@core/ports/sqlClient';
import { cancelled, linkLost } from '../errors';
import { type Message, markIgnored, PacketType, packetsOf } from '../packets/packet';
import type { MessagePart } from '../packets/packetSplitter';
import type { Transport } from '../packets/transport';
import type { Environment } from '../tokens/envChange';
import { Deferred } from './deferred';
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
  /** Whether the server has said all that it will. */
  isOver = false;
  private readonly sent = new Deferred();
  private readonly answered = new Deferred();
  private reply: Reply;
  /** Set by a cancel, with what `run` will reject with. */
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

  async run(message: Message): Promise<void> {
    this.send(message).then(this.sent.resolve, this.link.fail);
    await Promise.all([this.sent.promise, this.answered.promise]);
    if (this.stop) throw this.stop.reason;
  }

  async receive({ payload, isLast }: MessagePart): Promise<void> {
    if (this.stop) this.restartCancelTimer();
    for (const event of this.reply.push(payload)) {
      if (this.stop || this.isOver) break;
      await this.deliver(event);
    }
    if (isLast) this.endMessage();
  }

  cancel(reason: unknown = atStage('query', cancelled())): void {
    if (this.stop || this.isOver) return;
    this.stop = { reason };
    this.stopWaitingForCaller?.();
    this.restartCancelTimer();
    this.sendAttention().catch(this.link.fail);
  }

  /** The session has ended. A reply that was already read in full still counts. */
  abandon(error: unknown): void {
    this.answered.reject(error);
    this.sent.resolve();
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
    if (this.isWithdrawn || this.isOver) return;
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
    if (!this.stop) this.reply.requireWhole();
    // The acknowledgement is a message of its own when the reply was finished before the attention came.
    const awaitsAcknowledgement = this.stop && !this.isWithdrawn && !this.reply.acknowledgesAttention;
    if (awaitsAcknowledgement) this.reply = new Reply(this.link.environment);
    else this.finish();
  }

  private finish(): void {
    this.isOver = true;
    clearTimeout(this.cancelTimer);
    this.answered.resolve();
  }

  private restartCancelTimer(): void {
    clearTimeout(this.cancelTimer);
    this.cancelTimer = setTimeout(() => {
      this.link.fail(linkLost('The server did not confirm the cancel, so the connection was closed.'));
    }, CANCEL_PATIENCE_MS);
  }
}
