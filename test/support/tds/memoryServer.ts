import type { Network, Socket } from '@core/ports/network';
import { linkLost } from '@core/ports/networkErrors';
import type { SqlConnectOptions } from '@core/ports/sqlClient';
import { TdsClient } from '@modules/sql-driver';
import { type ClientMessage, joinPackets, packets } from './packets';
import { Encryption, loginAccepted, preloginReply } from './tokens';

/** Scripted servers take any user and password. */
export const ANY_LOGIN: SqlConnectOptions = {
  host: 'sales.example.test',
  database: 'shop',
  user: 'anyone',
  password: 'anything',
  encrypt: false,
  trustCert: false,
};

/** A server with no socket or timer behind it, so a test decides exactly what each read gives, and when. */
export class MemoryServer {
  readonly received: ClientMessage[] = [];
  /** Each entry is what one read will give. Null is the server hanging up. */
  readonly unread: (Uint8Array | null)[] = [];
  isClosedByClient = false;
  onPacket = () => {};
  private readonly answers: (Uint8Array | null)[][] = [];
  private wakeReader = () => {};
  private announceMessage = () => {};

  /** Sends these reads now. */
  send(reads: (Uint8Array | null)[]): void {
    for (const read of reads) this.unread.push(read && new Uint8Array(read));
    this.wakeReader();
  }

  /** Sends these reads when the next message that has no answer yet arrives. */
  answerWith(reads: (Uint8Array | null)[]): void {
    this.answers.push(reads);
  }

  /** Like `answerWith`, for tokens that go as one whole message. */
  answer(...tokens: Uint8Array[]): void {
    this.answerWith([packets(Buffer.concat(tokens))]);
  }

  /** Resolves when the client has sent another whole message. */
  nextMessage(): Promise<void> {
    return new Promise((resolve) => {
      this.announceMessage = resolve;
    });
  }

  private readonly takePacket = joinPackets((message) => {
    this.received.push(message);
    this.send(this.answers.shift() ?? []);
    this.announceMessage();
  });

  private readonly socket: Socket = {
    read: async () => {
      while (this.unread.length === 0 && !this.isClosedByClient) {
        await new Promise<void>((resolve) => {
          this.wakeReader = resolve;
        });
      }
      if (this.isClosedByClient) throw linkLost();
      return this.unread.shift() ?? null;
    },
    write: async (packet) => {
      if (this.isClosedByClient) throw linkLost();
      this.takePacket(packet);
      this.onPacket();
    },
    close: () => {
      this.isClosedByClient = true;
      this.wakeReader();
    },
  };

  readonly network: Network = {
    connect: async () => this.socket,
    listenOnce: () => Promise.reject(new Error('A server in memory has no listener.')),
    exchangeDatagram: () => Promise.reject(new Error('A server in memory has no SQL Browser.')),
    startTls: () => Promise.reject(new Error('A server in memory has no TLS.')),
  };
}

/** The real driver, logged in to a server in memory whose `received` is empty again. */
export async function connectInMemory(loginReply = loginAccepted()) {
  const server = new MemoryServer();
  server.answer(preloginReply(Encryption.NOT_SUP));
  server.answer(loginReply);
  const client = new TdsClient(server.network);
  await client.connect(ANY_LOGIN);
  server.received.length = 0;
  return { client, server };
}
