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
    running.add(child.once('close', () => running.delete(child)));
    child.stderr.on('data', (chunk) => {
      log += chunk;
    });
  });

  /** Waits until every connection's program has ended, and so has said all that it will. */
  const idle = () => Promise.all([...running].map((child) => once(child, 'close')));

  async function stop(): Promise<void> {
    server.close();
    for (const { pid, exitCode, signalCode } of running) {
      if (exitCode === null && signalCode === null) killWithChildren(pid);
    }
    await idle();
  }

  return { address: { host: LOOPBACK, port: await listenOnLoopback(server, port) }, log: () => log, idle, stop };
}

function killWithChildren(pid: number): void {
  try {
    process.kill(-pid, 'SIGKILL');
  } catch (error) {
    // It can end by itself just before Node tells of that.
    if (error.code !== 'ESRCH') throw error;
  }
}
