import { Deferred } from '@core/ports/deferred';
import type { Socket } from '@core/ports/network';
import type { SshCrypto } from '../crypto/sshCrypto';
import { Disconnected } from '../errors';
import { type HostKeyAlgorithm, hostKeyAlgorithmsFor } from '../kex/hostKeyAlgorithms';
import { exchangeKeys, type Identity } from '../kex/keyExchange';
import { clientOffer, negotiate } from '../kex/negotiation';
import { COOKIE_SIZE, readOffer, writeOffer } from '../kex/offer';
import { type Message, Msg, message, outOfOrder, type Send } from '../wire/messages';
import type { SshReader } from '../wire/sshReader';
import { ByteSource } from './byteSource';
import { PacketReader, PacketWriter } from './packets';
import { CLIENT_VERSION, CLIENT_VERSION_LINE, readVersion } from './version';

const isKexMessage = (type: number) => type >= Msg.KEXINIT && type < Msg.USERAUTH_REQUEST;
const isNoise = (type: number) => type === Msg.IGNORE || type === Msg.DEBUG;

export interface TransportOptions {
  trustedKeyTypes: readonly string[];
  rekeyAfterBytes: number;
  /** Called for any bytes at all, also part of a packet. */
  onBytes(): void;
  /** Gets only authentic messages, and says whether it knows their type. */
  onMessage(message: Message): boolean;
}

/** From our KEXINIT to our NEWKEYS, when nothing else may be sent (RFC 4253 section 7.1). */
interface Pause {
  offer: Uint8Array;
  held: (() => void)[];
}

/** RFC 4253: an encrypted stream of messages, whose keys are renewed without the layers above noticing. */
export class Transport {
  private readonly source: ByteSource;
  private readonly reader: PacketReader;
  private readonly writer: PacketWriter;
  private readonly firstKeys = new Deferred<Identity>();
  /** Resolves as soon as messages can be sent, which may be before the server has switched keys itself. */
  readonly secured = this.firstKeys.promise;
  /** Set once both sides have switched to the first keys. */
  private identity?: Identity;
  private serverVersion: Uint8Array = new Uint8Array(0);
  private isStrict = false;
  private pause?: Pause;

  constructor(
    private readonly socket: Socket,
    private readonly crypto: SshCrypto,
    private readonly options: TransportOptions,
  ) {
    this.source = new ByteSource(socket, options.onBytes);
    this.reader = new PacketReader(this.source);
    this.writer = new PacketWriter(socket, crypto);
  }

  async greet(): Promise<void> {
    this.socket.write(CLIENT_VERSION_LINE).catch(() => {}); // a server that hangs up at once may still say why
    this.serverVersion = await readVersion(this.source);
  }

  /** Exchanges keys, then reads until the connection fails or its socket is closed. */
  async run(): Promise<never> {
    this.offerKeys();
    for (;;) {
      const received = await this.read();
      if (received.type === Msg.KEXINIT) await this.changeKeys(received.payload);
      else this.deliver(received);
      this.renewWornKeys();
    }
  }

  readonly send: Send = (outgoing) => {
    const { pause } = this;
    if (!pause) return this.writer.write(outgoing);
    return new Promise((resolve) => pause.held.push(() => resolve(this.writer.write(outgoing))));
  };

  private get hostKeyAlgorithms(): HostKeyAlgorithm[] {
    return this.identity ? [this.identity.algorithm] : hostKeyAlgorithmsFor(this.options.trustedKeyTypes);
  }

  /** Flow control means that nobody sends for long without reading, so a check after each read covers both ways. */
  private renewWornKeys(): void {
    const used = Math.max(this.reader.bytesUnderThisKey, this.writer.bytesUnderThisKey);
    if (used >= this.options.rekeyAfterBytes) this.offerKeys();
  }

  private offerKeys(): Pause {
    if (this.pause) return this.pause;
    const offer = writeOffer(clientOffer(this.hostKeyAlgorithms, !this.identity), this.crypto.randomBytes(COOKIE_SIZE));
    this.writer.write(offer);
    this.pause = { offer: offer.finish(), held: [] };
    return this.pause;
  }

  private async changeKeys(serverOffer: Uint8Array): Promise<void> {
    const { offer, held } = this.offerKeys();
    const agreement = negotiate(this.hostKeyAlgorithms, readOffer(serverOffer));
    if (!this.identity && agreement.isStrict) {
      this.isStrict = true;
      const wasFirstPacket = this.reader.sequence === 1;
      if (!wasFirstPacket) throw outOfOrder(Msg.KEXINIT);
    }

    const keys = await exchangeKeys(this.crypto, {
      agreement,
      identity: this.identity,
      client: { version: CLIENT_VERSION, offer },
      server: { version: this.serverVersion, offer: serverOffer },
      ask: async (request) => {
        this.writer.write(request);
        if (agreement.guessedWrong) await this.read();
        return this.expect(Msg.KEXDH_REPLY);
      },
    });

    this.writer.write(message(Msg.NEWKEYS));
    this.writer.changeCipher(keys.toServer, this.isStrict);
    this.pause = undefined;
    for (const send of held) send();
    this.firstKeys.resolve(keys.identity);

    await this.expect(Msg.NEWKEYS);
    this.reader.changeCipher(keys.toClient, this.isStrict);
    this.identity = keys.identity;
  }

  private async read(): Promise<Message> {
    const received = await this.reader.read();
    if (received.type !== Msg.DISCONNECT) return received;
    received.body.uint32(); // the reason's code, which servers choose freely
    throw new Disconnected(received.body.text());
  }

  /** Some servers go on sending data while they renew keys. That is still authentic, so it is delivered. */
  private async expect(type: number): Promise<SshReader> {
    for (;;) {
      const received = await this.read();
      if (received.type === type) return received.body;
      this.deliver(received);
    }
  }

  private deliver(received: Message): void {
    const { type } = received;
    const isAllowed = this.identity ? !isKexMessage(type) : isNoise(type) && !this.isStrict;
    if (!isAllowed) throw outOfOrder(type);
    if (isNoise(type) || this.options.onMessage(received)) return;
    this.send(message(Msg.UNIMPLEMENTED).uint32(this.reader.sequence - 1));
  }
}
