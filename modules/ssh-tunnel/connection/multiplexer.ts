import { Deferred } from '@core/ports/deferred';
import type { Address } from '@core/ports/network';
import { type Message, Msg, message, outOfOrder, type Send } from '../wire/messages';
import type { SshReader } from '../wire/sshReader';
import { Channel, MAX_DATA_SIZE, WINDOW_SIZE } from './channel';
import { forwardRefused, OpenFailure } from './forwardRefused';

/** Servers only log where a forwarded connection came from. This is what `ssh -W` tells them. */
const ORIGIN = { host: '127.0.0.1', port: 65535 };

interface Opening {
  target: Address;
  channel: Deferred<Channel>;
}

/** RFC 4254: the channels of one sign-in. It declines whatever the server asks for. */
export class Multiplexer {
  private readonly openings = new Map<number, Opening>();
  private readonly channels = new Map<number, Channel>();
  private nextId = 0;

  constructor(
    private readonly send: Send,
    private readonly onDataSent: (length: number) => void,
  ) {}

  /** RFC 4254 section 7.2. The server resolves the target's name. */
  open(target: Address): Promise<Channel> {
    const id = this.nextId++;
    const channel = new Deferred<Channel>();
    this.openings.set(id, { target, channel });
    const request = message(Msg.CHANNEL_OPEN).text('direct-tcpip').uint32(id).uint32(WINDOW_SIZE).uint32(MAX_DATA_SIZE);
    this.send(request.text(target.host).uint32(target.port).text(ORIGIN.host).uint32(ORIGIN.port));
    return channel.promise;
  }

  /** Says whether the message belongs to this layer. */
  handle(received: Message): boolean {
    const { type, body } = received;
    if (type === Msg.GLOBAL_REQUEST) this.declineRequest(body);
    else if (type === Msg.CHANNEL_OPEN) this.declineChannel(body);
    else if (type === Msg.CHANNEL_OPEN_CONFIRMATION || type === Msg.CHANNEL_OPEN_FAILURE) this.settleOpening(received);
    else if (type >= Msg.CHANNEL_WINDOW_ADJUST && type <= Msg.CHANNEL_FAILURE) this.passToChannel(received);
    else return false;
    return true;
  }

  close(): void {
    for (const channel of this.channels.values()) channel.close();
    this.openings.clear();
    this.channels.clear();
  }

  private declineRequest(body: SshReader): void {
    body.string(); // its name
    if (body.boolean()) this.send(message(Msg.REQUEST_FAILURE));
  }

  private declineChannel(body: SshReader): void {
    body.string(); // its type
    const refusal = message(Msg.CHANNEL_OPEN_FAILURE).uint32(body.uint32());
    this.send(refusal.uint32(OpenFailure.ADMINISTRATIVELY_PROHIBITED).text('').text(''));
  }

  private settleOpening({ type, body }: Message): void {
    const id = body.uint32();
    const opening = this.openings.get(id);
    if (!opening) throw outOfOrder(type);
    if (type === Msg.CHANNEL_OPEN_FAILURE) {
      opening.channel.reject(forwardRefused(opening.target, body.uint32(), body.text()));
    } else {
      const peer = { id: body.uint32(), window: body.uint32(), maxDataSize: body.uint32() };
      const channel = new Channel(this.send, peer, this.onDataSent);
      this.channels.set(id, channel);
      opening.channel.resolve(channel);
    }
    this.openings.delete(id);
  }

  private passToChannel(received: Message): void {
    const id = received.body.uint32();
    const channel = this.channels.get(id);
    // No number is used twice, so a straggler for a channel that has closed can be dropped safely.
    if (id >= this.nextId || this.openings.has(id)) throw outOfOrder(received.type);
    channel?.handle(received);
    if (received.type === Msg.CHANNEL_CLOSE) this.channels.delete(id);
  }
}
