import http from 'node:http';
import { text } from 'node:stream/consumers';
import { LOOPBACK, listenOnLoopback } from '@dev/network/listenOnLoopback';

type Respond = (response: http.ServerResponse) => void;

export function json(status: number, body: unknown): Respond {
  return (response) => response.writeHead(status, { 'content-type': 'application/json' }).end(JSON.stringify(body));
}

export function completion(content: string | null, finishReason = 'stop'): Respond {
  const choice = { index: 0, message: { role: 'assistant', content, refusal: null }, finish_reason: finishReason };
  return json(200, { object: 'chat.completion', choices: [choice] });
}

/** Gives a function that starts a stand-in for a chat API on loopback. Each one ends with its test. */
export function setUpChatServers() {
  const servers: http.Server[] = [];
  afterEach(() => {
    for (const server of servers.splice(0)) server.close().closeAllConnections();
  });

  return async (respond: Respond) => {
    const requests: { path?: string; authorization?: string; body: string }[] = [];
    const server = http.createServer(async (request, response) => {
      requests.push({ path: request.url, authorization: request.headers.authorization, body: await text(request) });
      respond(response);
    });
    servers.push(server);
    return { url: `http://${LOOPBACK}:${await listenOnLoopback(server)}`, requests };
  };
}
