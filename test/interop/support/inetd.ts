import { type ChildProcess, spawn } from 'node:child_process';
import { once } from 'node:events';
import net from 'node:net';
import { LOOPBACK, listenOnLoopback } from '@dev/network/listenOnLoopback';

/** Runs a program for each connection to a loopback port, as inetd does. So the port is ours, with no race for it. */
export async function startInetd([program, ...options]: string[], env: Record<string, string>, port?: number) {
  const running = new Set<ChildProcess>();
  let log = '';

  const server = net.createServer({ pauseOnConnect: true, noDelay: true }, (socket) => {
    const child = spawn(program, options, { env, stdio: [socket, socket, 'pipe'], detached: true });
    socket.destroy();
    running.add(child.once('exit', () => running.delete(child)));
    child.stderr.on('data', (chunk) => {
      log += chunk;
    });
  });

  async function stop(): Promise<void> {
    server.close();
    const exits = [...running].map((child) => once(child, 'exit'));
    // A negative id takes in the processes that the child started.
    for (const child of running) process.kill(-child.pid, 'SIGKILL');
    await Promise.all(exits);
  }

  return { address: { host: LOOPBACK, port: await listenOnLoopback(server, port) }, log: () => log, stop };
}
