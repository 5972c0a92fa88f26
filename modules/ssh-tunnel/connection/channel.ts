import { Deferred } from '@core/ports/deferred';
import type { Socket } from '@core/ports/network';
import { linkLost } from '@core/ports/networkErrors';
import { type Message, Msg, message, outOfOrder, type Send } from '../wire/messages';
import { MalformedError } from '../wire/sshReader';

/** The most that the server may send ahead of the reader, which bounds a channel's memory. */
export const WINDOW_SIZE = 2 * 1024 * 1024;
/** What we take in one packet. Larger packets mean fewer calls into native code. */
export const MAX_DATA_SIZE = 64 * 1024;
/** All that a server must take in one packet, whatever it says of a channel (RFC 4253 section 6.1). */
const MAX_SENT_SIZE = 32 * 1024;
const GRANT_SIZE = WINDOW_SIZE / 4;

/** What the server said as it confirmed the channel. */
export interface ChannelPeer {
  id: number;
  window: number;
  maxDataSize: number;
}

/** An open channel (RFC 4254 section 5) as a socket. So it can also carry the SSH connection to the next hop. */
export class Channel implements Socket {
  private readonly unread: Uint8Array[] = [];
  private receiveWindow = WINDOW_SIZE;
  private readSinceGrant = 0;
  private sendWindow: number;
  private lastWrite: Promise<void> = Promise.resolve();
  private changed?: Deferred;
  private hasAllData = false;
  private canSend = true;
  private isClosed = false;

  constructor(
    private readonly send: Send,
    private readonly peer: ChannelPeer,
    private readonly onDataSent: (length: number) => void,
  ) {
    if (peer.maxDataSize === 0) throw new MalformedError('a channel has no room for data');
    this.sendWindow = peer.window;
  }

  async read(): Promise<Uint8Array | null> {
    while (this.unread.length === 0) {
      if (this.isClosed) throw linkLost();
      if (this.hasAllData) return null;
      await this.nextChange();
    }
    const [bytes] = this.unread.splice(0, 1);
    this.grant(bytes.length);
    return bytes;
  }

  write(bytes: Uint8Array): Promise<void> {
    this.lastWrite = this.lastWrite.then(() => this.sendData(bytes));
    return this.lastWrite;
  }

  close(): void {
    this.isClosed = true;
    this.unread.length = 0;
    this.stopSending();
    this.announceChange();
  }

  /** Takes a message for this channel, whose body has been read up to the channel's number. */
  handle({ type, body }: Message): void {
    switch (type) {
      case Msg.CHANNEL_DATA:
        this.receive(body.string());
        break;
      case Msg.CHANNEL_EXTENDED_DATA:
        body.uint32(); // its type
        this.discard(body.string());
        break;
      case Msg.CHANNEL_WINDOW_ADJUST:
        this.sendWindow += body.uint32();
        break;
      case Msg.CHANNEL_EOF:
        this.hasAllData = true;
        break;
      case Msg.CHANNEL_CLOSE:
        this.hasAllData = true;
        this.stopSending();
        break;
      case Msg.CHANNEL_REQUEST:
        body.string(); // its name: OpenSSH asks this way whether we are alive, and any reply will do
        if (body.boolean() && this.canSend) this.send(this.start(Msg.CHANNEL_FAILURE));
        break;
      default:
        throw outOfOrder(type);
    }
    this.announceChange();
  }

  private receive(data: Uint8Array): void {
    this.takeRoom(data.length);
    if (data.length > 0 && !this.isClosed) this.unread.push(data);
  }

  /** A server's error output (RFC 4254 section 5.2) is no part of the stream, but takes room like data. */
  private discard({ length }: Uint8Array): void {
    this.takeRoom(length);
    this.grant(length);
  }

  private takeRoom(length: number): void {
    if (length > this.receiveWindow) throw new MalformedError('more data came than there was room for');
    this.receiveWindow -= length;
  }

  /** Room is given back only for bytes that were read, so a slow reader slows the server. */
  private grant(length: number): void {
    this.readSinceGrant += length;
    if (this.readSinceGrant < GRANT_SIZE || !this.canSend) return;
    this.send(this.start(Msg.CHANNEL_WINDOW_ADJUST).uint32(this.readSinceGrant));
    this.receiveWindow += this.readSinceGrant;
    this.readSinceGrant = 0;
  }

  private async sendData(bytes: Uint8Array): Promise<void> {
    let sent: Promise<void> | undefined;
    for (let rest = bytes; rest.length > 0;) {
      while (this.sendWindow === 0 && this.canSend) await this.nextChange();
      if (!this.canSend) throw linkLost();
      const data = rest.subarray(0, Math.min(this.sendWindow, this.peer.maxDataSize, MAX_SENT_SIZE));
      sent = this.send(this.start(Msg.CHANNEL_DATA).string(data));
      this.sendWindow -= data.length;
      this.onDataSent(data.length);
      rest = rest.subarray(data.length);
    }
    await sent;
  }

  private stopSending(): void {
    if (this.canSend) this.send(this.start(Msg.CHANNEL_CLOSE));
    this.canSend = false;
  }

  private start(type: number) {
    return message(type).uint32(this.peer.id);
  }

  private nextChange(): Promise<void> {
    this.changed ??= new Deferred();
    return this.changed.promise;
  }

  private announceChange(): void {
    this.changed?.resolve();
    this.changed = undefined;
  }
}
