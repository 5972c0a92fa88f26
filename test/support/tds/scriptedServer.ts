import net from 'node:net';
import type tls from 'node:tls';
import type { Address } from '@core/ports/network';
import { LOOPBACK, listenOnLoopback } from '@dev/network/listenOnLoopback';
import { type ClientMessage, Packet } from './packets';
import { asksForEncryption, type Login, readLogin } from './requests';
import { ServerWire } from './serverWire';
import { attentionAck, Encryption, loginAccepted, preloginReply, selectInts } from './tokens';

/** A handler gives the tokens of its reply, or gives nothing and uses the wire: to stay silent, or to cut a reply. */
export interface Script {
  /** A key and certificate, and any limits on versions. Without it the server offers no TLS. */
  tls?: tls.SecureContextOptions;
  forcesEncryption?: boolean;
  /** Accepts the login by default. */
  onLogin?(login: Login, wire: ServerWire): Uint8Array | undefined;
  /** Answers n = 1 by default. */
  onRequest?(request: ClientMessage, wire: ServerWire): Uint8Array | undefined;
}

export interface ScriptedServer {
  address: Address;
  logins: (Login & { wasEncrypted: boolean; sni?: string })[];
  requests: (ClientMessage & { wasEncrypted: boolean })[];
  close(): Promise<void>;
}

function encryptionFor(prelogin: ClientMessage, script: Script): number {
  if (!script.tls) return Encryption.NOT_SUP;
  if (asksForEncryption(prelogin)) return Encryption.ON;
  return script.forcesEncryption ? Encryption.REQ : Encryption.OFF;
}

/** A TDS server on a free loopback port that answers as the script says, and notes what it was sent. */
export async function startScriptedServer(script: Script = {}): Promise<ScriptedServer> {
  const { onLogin = () => loginAccepted(), onRequest = () => selectInts([1]) } = script;
  const logins: ScriptedServer['logins'] = [];
  const requests: ScriptedServer['requests'] = [];
  const sockets: net.Socket[] = [];

  function greet(prelogin: ClientMessage, wire: ServerWire): undefined {
    const encryption = encryptionFor(prelogin, script);
    wire.reply(preloginReply(encryption));
    if (script.tls) wire.startTls(script.tls, { encryptsReplies: encryption !== Encryption.OFF });
  }

  function answer(message: ClientMessage, wire: ServerWire): Uint8Array | undefined {
    const { wasEncrypted, sni } = wire;
    if (message.type === Packet.PRELOGIN) return greet(message, wire);
    if (message.type === Packet.ATTENTION) return attentionAck();
    if (message.type === Packet.LOGIN7) {
      const login = readLogin(message);
      logins.push({ ...login, wasEncrypted, sni });
      return onLogin(login, wire);
    }
    requests.push({ ...message, wasEncrypted });
    return onRequest(message, wire);
  }

  const server = net.createServer({ noDelay: true }, (socket) => {
    sockets.push(socket.on('error', () => {})); // a client may hang up at any point
    const wire = new ServerWire(socket, (message) => {
      const tokens = answer(message, wire);
      if (tokens) wire.reply(tokens);
    });
  });

  return {
    address: { host: LOOPBACK, port: await listenOnLoopback(server) },
    logins,
    requests,
    async close() {
      for (const socket of sockets) socket.destroy();
      await new Promise((resolve) => server.close(resolve));
    },
  };
}
