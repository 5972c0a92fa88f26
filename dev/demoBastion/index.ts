import { createServer, type Socket } from 'node:net';
import { listenOnLoopback } from '@dev/network/listenOnLoopback';
import { Server } from 'ssh2';
import { forwardAlong, type Route } from './forwarding';
import { DEMO_HOST_KEY } from './hostKey';
import { checkSignIn } from './signIn';

export interface BastionOptions {
  port?: number;
  /** All that it forwards to. */
  routes: Route[];
  hostKey?: string;
  banner?: string;
}

export type DemoBastion = Awaited<ReturnType<typeof startDemoBastion>>;

/** Starts an SSH server on loopback that offers no shell, only forwarding. */
export async function startDemoBastion({ port, routes, hostKey = DEMO_HOST_KEY, banner }: BastionOptions) {
  const sockets = new Set<Socket>();
  /** The method of every request to sign in, and the user of every sign-in that succeeded. */
  const log: { requests: string[]; signIns: string[] } = { requests: [], signIns: [] };

  const ssh = new Server({ hostKeys: [hostKey], banner }, (client) => {
    let user = '';
    client.on('authentication', ({ method, username }) => {
      log.requests.push(method);
      user = username;
    });
    client.on('authentication', checkSignIn());
    client.on('ready', () => log.signIns.push(user));
    // A phone may vanish at any moment, which is no fault of the bastion's.
    client.on('error', () => undefined);
    forwardAlong(routes, client);
  });

  const listener = createServer({ noDelay: true }, (socket) => {
    sockets.add(socket);
    socket.on('close', () => sockets.delete(socket));
    ssh.injectSocket(socket);
  });

  function dropClients(): void {
    for (const socket of sockets) socket.destroy();
  }

  return {
    ...log,
    port: await listenOnLoopback(listener, port),
    sockets,
    dropClients,
    close(): Promise<unknown> {
      dropClients();
      return new Promise((resolve) => listener.close(resolve));
    },
  };
}
