import http from 'node:http';
import { messageOf } from '@core/ports/errors';
import type { Network } from '@core/ports/network';
import { platformCodeOf } from '@core/ports/networkErrors';
import { type WebSocket, WebSocketServer } from 'ws';
import { LOOPBACK, listenOnLoopback } from './listenOnLoopback';
import { decodeFrame, encodeFrame, NO_BYTES, type RelayCall } from './relayMessage';
import { RelaySession } from './relaySession';

export interface RelayOptions {
  network: Network;
  /** Such as `http://localhost:8081`. Any web page can dial loopback, so every other origin is refused. */
  allowedOrigin: string;
  /** A free port when left out. */
  port?: number;
}

export interface Relay {
  /** For `createRelayNetwork`. */
  url: string;
  close(): Promise<void>;
}

/** Lends `network` to the browser preview, which has no sockets of its own. */
export async function startRelay({ network, allowedOrigin, port }: RelayOptions): Promise<Relay> {
  const pages = new WebSocketServer({ noServer: true });
  const server = http.createServer((_request, response) => response.writeHead(426).end());
  server.on('upgrade', (request, socket, head) => {
    if (request.headers.origin !== allowedOrigin) socket.destroy();
    else pages.handleUpgrade(request, socket, head, (page) => serve(page, new RelaySession(network)));
  });
  return {
    url: `ws://${LOOPBACK}:${await listenOnLoopback(server, port)}`,
    async close() {
      for (const page of pages.clients) page.terminate();
      await new Promise((resolve) => server.close(resolve));
    },
  };
}

function serve(page: WebSocket, session: RelaySession): void {
  page.on('close', () => session.close());
  page.on('error', () => page.terminate());
  page.on('message', (frame: Buffer) => {
    replyTo(frame, session).then(
      (reply) => page.send(reply),
      () => page.terminate(), // not a frame of ours
    );
  });
}

async function replyTo(frame: Uint8Array, session: RelaySession): Promise<Uint8Array> {
  const call = decodeFrame<RelayCall>(frame);
  try {
    const { bytes = NO_BYTES, ...fields } = await session.answer(call);
    return encodeFrame({ ...fields, id: call.id, bytes });
  } catch (failure) {
    const error = { code: platformCodeOf(failure), message: messageOf(failure) };
    return encodeFrame({ error, id: call.id, bytes: NO_BYTES });
  }
}
