import type { Socket } from '@core/ports/network';
import type { SshSigner } from '@core/ports/sshSigner';
import { utf8fromString } from '@exodus/bytes/utf8.js';
import { createCipher } from '@modules/ssh-tunnel/ciphers/suites';
import type { SshCrypto } from '@modules/ssh-tunnel/crypto/sshCrypto';
import { hostKeyAlgorithmsFor } from '@modules/ssh-tunnel/kex/hostKeyAlgorithms';
import { negotiate } from '@modules/ssh-tunnel/kex/negotiation';
import { bothWays, COOKIE_SIZE, type Offer, writeOffer } from '@modules/ssh-tunnel/kex/offer';
import { deriveKeys, hashTranscript } from '@modules/ssh-tunnel/kex/sessionKeys';
import { ByteSource } from '@modules/ssh-tunnel/transport/byteSource';
import { PacketReader, PacketWriter } from '@modules/ssh-tunnel/transport/packets';
import { readVersion } from '@modules/ssh-tunnel/transport/version';
import { type Message, Msg, message } from '@modules/ssh-tunnel/wire/messages';
import type { SshWriter } from '@modules/ssh-tunnel/wire/sshWriter';
import { channelData, channelOpened, signedIn } from './replies';

export const STRICT = 'kex-strict-s-v00@openssh.com';
const VERSION = 'SSH-2.0-Scripted';

/** What the server sends, in order. */
export type Step = 'version' | 'offer' | 'kexReply' | 'newKeys' | 'serviceAccept' | 'verdict' | 'channel' | 'pong';

export interface Script {
  offer?: Partial<Offer>;
  /** Sent as `server-sig-algs`. Without them the server sends no extensions. */
  signatureAlgorithms?: string[];
  /** Runs before a step, which waits for it: the place to cut, stall or slip something in. */
  before?: Partial<Record<Step, (bastion: ScriptedBastion) => unknown>>;
  /** The replies to the client's sign-in messages, in turn. */
  verdicts?: SshWriter[];
  /** The reply to a new channel, which is opened by default. */
  onChannel?(id: number): SshWriter;
  /** Takes a channel's data, which is echoed by default. Reading waits for it. */
  onData?(data: Uint8Array): unknown;
}

/** One connection of an SSH server that misbehaves on request. test:interop proves the parts that it borrows. */
export class ScriptedBastion {
  readonly received: Message[] = [];
  /** Puts packets on the wire. Replace it to damage or delay them. */
  transmit = (bytes: Uint8Array) => this.socket.write(bytes);
  private readonly reader: PacketReader;
  private readonly writer: PacketWriter;
  private readonly offer: Offer;
  private readonly verdicts: SshWriter[];
  private clientVersion: Uint8Array;
  private sentOffer?: Uint8Array;
  private sessionId?: Uint8Array;

  constructor(
    readonly socket: Socket,
    private readonly crypto: SshCrypto,
    public hostKey: SshSigner,
    private readonly script: Script = {},
  ) {
    const source = new ByteSource(socket);
    this.reader = new PacketReader(source);
    this.writer = new PacketWriter({ write: (bytes) => this.transmit(bytes) }, crypto);
    this.verdicts = [...(script.verdicts ?? [signedIn()])];
    this.offer = {
      kex: ['curve25519-sha256', STRICT],
      hostKeys: [...hostKey.algorithms],
      ciphers: bothWays(['aes128-gcm@openssh.com']),
      macs: bothWays(['hmac-sha2-256']),
      compression: bothWays(['none']),
      guesses: false,
      ...script.offer,
    };
    this.run(source).catch(() => socket.close());
  }

  send(outgoing: SshWriter): Promise<void> {
    return this.writer.write(outgoing);
  }

  receivedOf(type: number): Message[] {
    return this.received.filter((received) => received.type === type);
  }

  async offerKeys(): Promise<void> {
    const offer = writeOffer(this.offer, this.crypto.randomBytes(COOKIE_SIZE));
    this.sentOffer = offer.finish();
    await this.take('offer', offer);
  }

  private async run(source: ByteSource): Promise<void> {
    await this.script.before?.version?.(this);
    await this.socket.write(utf8fromString(`${VERSION}\r\n`));
    this.clientVersion = await readVersion(source);
    await this.offerKeys();
    for (;;) await this.answer(await this.read());
  }

  private async read(): Promise<Message> {
    const received = await this.reader.read();
    this.received.push(received);
    return received;
  }

  private async take(step: Step, outgoing: SshWriter): Promise<void> {
    await this.script.before?.[step]?.(this);
    await this.send(outgoing);
  }

  private async answer({ type, body, payload }: Message): Promise<void> {
    const { onChannel = channelOpened } = this.script;
    switch (type) {
      case Msg.KEXINIT:
        return this.changeKeys(payload);
      case Msg.SERVICE_REQUEST:
        return this.take('serviceAccept', message(Msg.SERVICE_ACCEPT).text(body.text()));
      case Msg.USERAUTH_REQUEST:
      case Msg.USERAUTH_INFO_RESPONSE:
        return this.take('verdict', this.verdicts.shift());
      case Msg.GLOBAL_REQUEST:
        return this.take('pong', message(Msg.REQUEST_FAILURE));
      case Msg.CHANNEL_OPEN:
        body.text(); // its type
        return this.take('channel', onChannel(body.uint32()));
      case Msg.CHANNEL_DATA:
        return this.takeData(body.uint32(), body.string());
      case Msg.CHANNEL_CLOSE:
        return this.send(message(Msg.CHANNEL_CLOSE).uint32(body.uint32()));
    }
  }

  private async takeData(channel: number, data: Uint8Array): Promise<void> {
    await (this.script.onData ? this.script.onData(data) : this.send(channelData(channel, data)));
  }

  private async changeKeys(clientOffer: Uint8Array): Promise<void> {
    if (!this.sentOffer) await this.offerKeys();
    const agreement = negotiate(hostKeyAlgorithmsFor([]), this.offer);
    const { kex, isStrict } = agreement;
    const share = kex.createShare(this.crypto);
    const client = { version: this.clientVersion, offer: clientOffer, publicKey: (await this.read()).body.string() };
    const server = { version: utf8fromString(VERSION), offer: this.sentOffer, publicKey: share.publicKey };
    const hostKey = this.hostKey.publicKey;
    const secret = share.agree(client.publicKey);
    const exchangeHash = hashTranscript(kex, { client, server, hostKey, secret });
    const signature = await this.hostKey.sign(exchangeHash, agreement.hostKey.name);
    this.sessionId ??= exchangeHash;
    this.sentOffer = undefined;

    const material = { secret, exchangeHash, sessionId: this.sessionId };
    const cipherFor = (direction) =>
      createCipher(this.crypto, agreement[direction], deriveKeys(kex, material, direction));
    await this.take('kexReply', message(Msg.KEXDH_REPLY).string(hostKey).string(share.publicKey).string(signature));
    await this.take('newKeys', message(Msg.NEWKEYS));
    this.writer.changeCipher(cipherFor('toClient'), isStrict);
    await this.sendExtensions();
    await this.read(); // the client's NEWKEYS
    this.reader.changeCipher(cipherFor('toServer'), isStrict);
  }

  private async sendExtensions(): Promise<void> {
    const algorithms = this.script.signatureAlgorithms;
    if (algorithms) await this.send(message(Msg.EXT_INFO).uint32(1).text('server-sig-algs').nameList(algorithms));
  }
}
