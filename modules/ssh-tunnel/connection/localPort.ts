import { onAbort } from '@core/ports/abort';
import type { LoopbackListener, Socket } from '@core/ports/network';
import { awakeTimeout } from '../awakeTimeout';

/** Other apps can reach a phone's loopback, so a port that nobody dials does not stay open. */
export const ACCEPT_TIMEOUT_MS = 10_000;

/** Ends when `from` does. A failed write does not end it, since `to` may still have last words to be read. */
async function pump(from: Socket, to: Socket): Promise<void> {
  for (let bytes = await from.read(); bytes; bytes = await from.read()) {
    await to.write(bytes).catch(() => {});
  }
}

async function acceptInTime(listener: LoopbackListener, signals: (AbortSignal | undefined)[]): Promise<Socket> {
  const accepted = listener.accept();
  const giveUp = () => listener.close();
  const watches = [awakeTimeout(ACCEPT_TIMEOUT_MS, giveUp), ...signals.map((signal) => onAbort(signal, giveUp))];
  try {
    return await accepted;
  } finally {
    for (const stopWatching of watches) stopWatching();
    listener.close();
  }
}

async function join(local: Socket, channel: Socket, tunnelEnded: AbortSignal): Promise<void> {
  const stopWatching = onAbort(tunnelEnded, () => local.close());
  try {
    await Promise.race([pump(local, channel), pump(channel, local)]);
  } finally {
    stopWatching();
    local.close();
  }
}

/** Joins the listener's one connection to the channel until either ends, and then closes both. */
export async function serveLocalPort(
  listener: LoopbackListener,
  channel: Socket,
  tunnelEnded: AbortSignal,
  dialCancelled?: AbortSignal,
): Promise<void> {
  try {
    await join(await acceptInTime(listener, [tunnelEnded, dialCancelled]), channel, tunnelEnded);
  } catch {
    // Whoever dialled the port sees it close, and the tunnel reports its own end.
  } finally {
    channel.close();
  }
}
