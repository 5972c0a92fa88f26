import { untilAborted } from '@core/ports/abort';
import { CulvertError, hasCode } from '@core/ports/errors';
import type { Network } from '@core/ports/network';
import { codecFor } from '@core/ports/values/codePage';
import { cancelled } from '../errors';

// SQL Server Browser, [MC-SQLR] 2.2.3 and 2.2.5

const BROWSER_PORT = 1434;
const CLNT_UCAST_INST = 0x04;
const SVR_RESP = 0x05;
const RESPONSE_HEADER_LENGTH = 3;
/** UDP may lose a datagram. Together the waits stay under the shortest timeout that a connection can have. */
const WAITS_MS = [1000, 1000, 2000];
const HINT = 'Check the instance name and that SQL Server Browser runs (UDP 1434), or enter a fixed port.';

const codec = codecFor(1252);

export function browserRequest(instance: string): Uint8Array {
  try {
    return Uint8Array.of(CLNT_UCAST_INST, ...codec.encode(instance), 0);
  } catch (cause) {
    throw new CulvertError('invalid', `SQL Server Browser cannot be asked for the name "${instance}".`, {
      hint: 'Enter a fixed port.',
      cause,
    });
  }
}

/** An instance is described as `key;value;key;value`. */
function property(description: string, key: string): string | undefined {
  const fields = description.split(';');
  return fields.find((_, index) => index % 2 === 1 && fields[index - 1] === key);
}

export function readInstancePort(reply: Uint8Array, instance: string): number {
  if (reply[0] !== SVR_RESP) {
    throw new CulvertError('protocol', "SQL Server Browser's answer is damaged.", { hint: HINT });
  }
  const descriptions = codec.decode(reply.subarray(RESPONSE_HEADER_LENGTH)).toLowerCase().split(';;');
  const description = descriptions.find((each) => property(each, 'instancename') === instance.toLowerCase());
  if (!description) throw new CulvertError('notFound', `The server has no instance "${instance}".`, { hint: HINT });

  const port = Number(property(description, 'tcp'));
  if (Number.isInteger(port) && port >= 1 && port <= 0xffff) return port;
  throw new CulvertError('portClosed', `The instance "${instance}" does not listen on TCP.`, {
    hint: 'Enable TCP/IP for it in SQL Server Configuration Manager.',
  });
}

export async function findInstancePort(
  network: Network,
  { host, instance }: { host: string; instance: string },
  signal?: AbortSignal,
): Promise<number> {
  const request = browserRequest(instance);
  for (const waitMs of WAITS_MS) {
    try {
      const reply = network.exchangeDatagram({ host, port: BROWSER_PORT }, request, waitMs);
      return readInstancePort(await untilAborted(reply, signal, cancelled), instance);
    } catch (error) {
      if (!hasCode(error, 'timeout')) throw error;
    }
  }
  throw new CulvertError('timeout', `SQL Server Browser on ${host} did not answer for the instance "${instance}".`, {
    hint: HINT,
  });
}
