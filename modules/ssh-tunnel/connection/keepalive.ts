import { Deferred } from '@core/ports/deferred';
import { awakeTimeout } from '../awakeTimeout';
import { type Message, Msg, message, type Send } from '../wire/messages';

const IDLE_MS = 15_000;
const REPLY_MS = 25_000;
const UPLOAD_BYTES_A_PING = { slowLink: 128 * 1024, fastLink: 1024 * 1024 };
/** A link counts as fast for this long after a ping within an upload was sent, once that ping is answered. */
const FAST_MS = 1000;

/** Notices a dead link within 40 seconds of its last byte. Any byte counts as life, so a slow link is left alone. */
export class Keepalive {
  /** Replies to global requests come in order (RFC 4254 section 4). */
  private readonly pings: Deferred<boolean>[] = [];
  private lastHeardAt = Date.now();
  private sentSincePing = 0;
  private fastUntil = 0;
  private idleTimer?: ReturnType<typeof setTimeout>;
  private isStopped = false;

  constructor(
    private readonly send: Send,
    private readonly onDead: () => void,
  ) {}

  start(): void {
    if (this.isStopped) return;
    this.idleTimer = setTimeout(async () => {
      if (this.silenceMs >= IDLE_MS) await this.expectLife(REPLY_MS, REPLY_MS);
      this.start();
    }, IDLE_MS - Math.min(this.silenceMs, IDLE_MS));
  }

  stop(): void {
    this.isStopped = true;
    clearTimeout(this.idleTimer);
    for (const ping of this.pings.splice(0)) ping.resolve(false);
  }

  /** Bytes in the first half of the wait prove nothing, since they may have come while the app was suspended. */
  check(timeoutMs: number): Promise<boolean> {
    return this.expectLife(timeoutMs, timeoutMs / 2);
  }

  noteHeard(): void {
    this.lastHeardAt = Date.now();
  }

  /** A ping behind a long upload would be answered too late. Pings within it are answered as it advances. */
  noteSent(length: number): void {
    this.sentSincePing += length;
    const now = Date.now();
    if (this.sentSincePing < UPLOAD_BYTES_A_PING[now < this.fastUntil ? 'fastLink' : 'slowLink']) return;
    this.ping().promise.then(() => {
      this.fastUntil = now + FAST_MS;
    });
  }

  /** Says whether the message is a reply. A server that does not know the request still shows that it is there. */
  handle({ type }: Message): boolean {
    const isReply = type === Msg.REQUEST_SUCCESS || type === Msg.REQUEST_FAILURE || type === Msg.UNIMPLEMENTED;
    if (isReply) this.pings.shift()?.resolve(true);
    return isReply;
  }

  /** A clock that was set back counts as silence too, which costs one early ping. */
  private get silenceMs(): number {
    return Math.abs(Date.now() - this.lastHeardAt);
  }

  private ping(): Deferred<boolean> {
    const ping = new Deferred<boolean>();
    this.pings.push(ping);
    this.sentSincePing = 0;
    this.send(message(Msg.GLOBAL_REQUEST).text('keepalive@openssh.com').boolean(true));
    return ping;
  }

  /** The reply may be stuck behind a download, so recent bytes will do in its place. */
  private async expectLife(timeoutMs: number, recentMs: number): Promise<boolean> {
    if (this.isStopped) return false;
    const ping = this.ping();
    const cancelTimeout = awakeTimeout(timeoutMs, () => ping.resolve(this.silenceMs < recentMs));
    const isAlive = await ping.promise;
    cancelTimeout();
    if (!isAlive && !this.isStopped) this.onDead();
    return isAlive;
  }
}
