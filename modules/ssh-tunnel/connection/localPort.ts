import { onAbort } from '@core/ports/abort';
import type { LoopbackListener, Socket } from '@core/ports/network';
import { awakeTimeout } from '../awakeTimeout';
import { Outbox } from '../transport/outbox';

/** Other apps can reach a phone's loopback, so a port that nobody dials does not stay open. */
export const ACCEPT_TIMEOUT_MS = 10_000;

// A failed write ends neither direction, since the side that refused it may still have last words to be read.

async function upload(local: Socket, channel: Socket): Promise<void> {
  for (let bytes = await local.read(); bytes; bytes = await local.read()) await channel.write(bytes).catch(() => {});
}

async function download(channel: Socket, local: Socket): Promise<void> {
  const outbox = new Outbox(local);
  for (let bytes = await channel.read(); bytes; bytes = await channel.read()) await outbox.send([bytes]);
  await outbox.written;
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
    await Promise.race([upload(local, channel), download(channel, local)]);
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
