import { Deferred } from '@core/ports/deferred';
import type { TunnelHop } from '@core/ports/tunnelClient';
import { type Message, Msg, message, outOfOrder, type Send } from '../wire/messages';
import { printable } from '../wire/printable';
import type { SshReader } from '../wire/sshReader';
import type { SshWriter } from '../wire/sshWriter';
import type { Method } from './methods';

/** The `ssh-userauth` service (RFC 4252) as requests and their replies, one at a time. */
export class AuthService {
  private readonly signatureAlgorithms = new Deferred<string[]>();
  /** RFC 8308's `server-sig-algs`. It comes before the service is accepted, or else the list is empty. */
  readonly serverAlgorithms = this.signatureAlgorithms.promise;
  private state: 'idle' | 'requested' | 'accepted' | 'signedIn' = 'idle';
  private reply?: Deferred<Message>;
  private closedBy?: unknown;

  constructor(
    private readonly send: Send,
    private readonly hop: Pick<TunnelHop, 'user' | 'onBanner'>,
  ) {}

  /** The first request need not wait for the answer to this, which saves a round trip (RFC 4253 section 10). */
  start(): void {
    this.state = 'requested';
    this.send(message(Msg.SERVICE_REQUEST).text('ssh-userauth'));
  }

  request(method: Method | 'none'): SshWriter {
    return message(Msg.USERAUTH_REQUEST).text(this.hop.user).text('ssh-connection').text(method);
  }

  ask(request: SshWriter): Promise<Message> {
    if (this.closedBy) return Promise.reject(this.closedBy);
    this.reply = new Deferred();
    this.send(request);
    return this.reply.promise;
  }

  /** Says whether the message belongs to this layer. */
  handle(received: Message): boolean {
    const { type, body } = received;
    if (type === Msg.EXT_INFO) this.readExtensions(body);
    else if (type === Msg.SERVICE_ACCEPT) this.accept();
    else if (type === Msg.USERAUTH_BANNER) this.showBanner(body);
    else if (type >= Msg.USERAUTH_REQUEST && type < Msg.GLOBAL_REQUEST) this.takeReply(received);
    else return false;
    return true;
  }

  close(reason: unknown): void {
    this.closedBy = reason;
    this.signatureAlgorithms.reject(reason);
    this.reply?.reject(reason);
  }

  private readExtensions(body: SshReader): void {
    for (let left = body.uint32(); left > 0; left--) {
      if (body.text() === 'server-sig-algs') this.signatureAlgorithms.resolve(body.nameList());
      else body.string();
    }
  }

  private accept(): void {
    if (this.state !== 'requested') throw outOfOrder(Msg.SERVICE_ACCEPT);
    this.state = 'accepted';
    this.signatureAlgorithms.resolve([]);
  }

  private showBanner(body: SshReader): void {
    // Until the service is asked for, the host key has not been accepted, and these could be anyone's words.
    if (this.state === 'idle' || this.state === 'signedIn') return;
    const text = printable(body.text()).trimEnd();
    if (text) this.hop.onBanner?.(text);
  }

  private takeReply(received: Message): void {
    if (this.state !== 'accepted' || !this.reply) throw outOfOrder(received.type);
    if (received.type === Msg.USERAUTH_SUCCESS) this.state = 'signedIn';
    this.reply.resolve(received);
    this.reply = undefined;
  }
}
