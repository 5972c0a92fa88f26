import type { Socket } from 'node:net';
import type { SecureContext } from 'node:tls';
import { demoLogin } from '@dev/logins';
import { findNamed, sameName } from './catalog';
import { answerRequest } from './commands/answer';
import { callProcedure } from './commands/procedures';
import { SqlError } from './errors';
import { DATABASES, SHOP } from './product';
import { type ServerState, Session } from './session';
import { Channel, PACKET, WITHDRAWN } from './wire/channel';
import { type Login, preloginReply, readLogin, requestedEncryption } from './wire/login';
import { Reply } from './wire/reply';

const PACKET_SIZES = { least: 512, most: 32767 };

/** Serves one client, a message at a time. Resolves once it has gone and its session is rolled back. */
export function serveConnection(socket: Socket, server: ServerState, secureContext: SecureContext): Promise<void> {
  let session: Session | undefined;
  let latest = new AbortController();
  let queue = Promise.resolve();

  const channel = new Channel(socket, (type, payload) => {
    if (type === PACKET.attention) latest.abort();
    latest = new AbortController();
    const { signal } = latest;
    queue = queue.then(() => answer(type, payload, signal)).catch(() => void socket.destroy());
  });

  async function answer(type: number, payload: Buffer, signal: AbortSignal): Promise<void> {
    if (session) {
      const reply = new Reply(channel);
      if (type === PACKET.attention) reply.acknowledgeAttention();
      else if (type === WITHDRAWN) reply.acknowledgeWithdrawal();
      else await answerRequest({ sql: '', variables: [], session, reply, signal, callProcedure }, type, payload);
      reply.end();
    } else if (type === PACKET.prelogin) {
      const encryption = requestedEncryption(payload);
      channel.send(preloginReply(encryption), true);
      if (encryption !== 'none') channel.startTls(secureContext, encryption);
    } else if (type === PACKET.login) {
      logIn(readLogin(payload));
    } else {
      socket.destroy();
    }
  }

  function logIn(login: Login): void {
    const isKnown = sameName(login.user, demoLogin.user) && login.password === demoLogin.password;
    const database = findNamed(DATABASES, login.database || SHOP);
    if (!isKnown || !database) {
      refuse(channel, login, isKnown);
      return;
    }
    session = new Session(server, login, () => socket.destroy());
    session.database = database.name;
    channel.spid = session.spid;

    const asked = login.packetSize || channel.packetSize;
    const packetSize = Math.min(Math.max(asked, PACKET_SIZES.least), PACKET_SIZES.most);
    const reply = new Reply(channel);
    reply.databaseChanged(database.name, 'master');
    reply.loginAccepted(packetSize);
    reply.end();
    channel.packetSize = packetSize;
  }

  return new Promise((resolve) => {
    socket.on('close', () => {
      latest.abort();
      resolve(queue.then(() => session?.dispose()));
    });
  });
}

function refuse(channel: Channel, login: Login, isKnown: boolean): void {
  const reply = new Reply(channel);
  if (isKnown) {
    const message = `Cannot open database "${login.database}" requested by the login. The login failed.`;
    reply.message(new SqlError(4060, message, 11));
  }
  reply.message(new SqlError(18456, `Login failed for user '${login.user}'.`, 14));
  reply.end();
  channel.end();
}
