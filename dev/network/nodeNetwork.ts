import dgram from 'node:dgram';
import { lookup } from 'node:dns/promises';
import { once } from 'node:events';
import net from 'node:net';
import tls from 'node:tls';
import { onAbort } from '@core/ports/abort';
import type { Address, LoopbackListener, Network, Socket } from '@core/ports/network';
import { connectCancelled, linkLost, platformCodeOf, reachFailed } from '@core/ports/networkErrors';
import { plainBytes } from '@modules/ssh-tunnel/crypto/plainBytes';
import { listenOnLoopback } from './listenOnLoopback';
import { NodeSocket } from './nodeSocket';
import { NodeTlsEngine } from './nodeTlsEngine';

/** The system's two hours would leave a query waiting that long on a dead link. */
const KEEPALIVE_IDLE_MS = 30_000;

const FAILURES: Record<string, string> = {
  ENOTFOUND: 'hostNotFound',
  EAI_AGAIN: 'hostNotFound',
  EAI_FAIL: 'hostNotFound',
  ECONNREFUSED: 'portClosed',
};

export interface NodeNetworkOptions {
  /** PEM certificates to trust in place of Node's own authorities. */
  trustedCertificates?: string[];
}

export function createNodeNetwork({ trustedCertificates }: NodeNetworkOptions = {}): Network {
  let secureContext: tls.SecureContext | undefined;
  return {
    connect,
    listenOnce,
    exchangeDatagram,
    async startTls(options) {
      secureContext ??= tls.createSecureContext({
        ca: trustedCertificates,
        minVersion: 'TLSv1.2',
        maxVersion: 'TLSv1.2',
      });
      return new NodeTlsEngine(options, secureContext);
    },
  };
}

function describeFailure(error: unknown, address: Address): Error {
  return reachFailed(FAILURES[platformCodeOf(error) ?? ''], address, error);
}

async function connect(address: Address, signal?: AbortSignal): Promise<Socket> {
  if (signal?.aborted) throw connectCancelled();
  const socket = new net.Socket().setNoDelay().setKeepAlive(true, KEEPALIVE_IDLE_MS);
  const stopWatching = onAbort(signal, () => socket.destroy(connectCancelled()));
  try {
    await once(socket.connect(address.port, address.host), 'connect');
    return new NodeSocket(socket);
  } catch (error) {
    throw signal?.aborted ? connectCancelled() : describeFailure(error, address);
  } finally {
    stopWatching();
  }
}

async function listenOnce(): Promise<LoopbackListener> {
  const server = net.createServer({ noDelay: true });
  const accepted = new Promise<Socket | undefined>((resolve) => {
    server.once('close', resolve);
    server.once('connection', (socket) => {
      resolve(new NodeSocket(socket));
      server.close();
    });
  });
  let isTaken = false;
  let isClosed = false;
  return {
    port: await listenOnLoopback(server),
    async accept() {
      const socket = await accepted;
      if (!socket || isTaken || isClosed) throw linkLost();
      isTaken = true;
      return socket;
    },
    close() {
      isClosed = true;
      server.close();
      if (!isTaken) accepted.then((socket) => socket?.close());
    },
  };
}

async function exchangeDatagram(address: Address, request: Uint8Array, timeoutMs: number): Promise<Uint8Array> {
  const found = await lookup(address.host, { order: 'ipv4first' }).catch((error) =>
    Promise.reject(describeFailure(error, address)),
  );
  const socket = dgram.createSocket(found.family === 6 ? 'udp6' : 'udp4');
  let timer: ReturnType<typeof setTimeout> | undefined;
  try {
    return await new Promise((resolve, reject) => {
      timer = setTimeout(() => reject(reachFailed('timeout', address)), timeoutMs);
      socket.on('error', (error) => reject(describeFailure(error, address)));
      socket.on('message', (reply) => resolve(plainBytes(reply)));
      socket.send(request, address.port, found.address, (error) => error && reject(describeFailure(error, address)));
    });
  } finally {
    clearTimeout(timer);
    socket.close();
  }
}
