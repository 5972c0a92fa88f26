import { CulvertError, hasCode, StagedError } from '@core/ports/errors';
import type { TlsEngine } from '@core/ports/network';
import { concat } from '../bytes/concat';
import { Encryption, preloginMessage, readPreloginEncryption } from '../messages/prelogin';
import { PacketType } from '../packets/packet';
import type { Transport } from '../packets/transport';

/** How much of the session goes through TLS. */
export type EncryptionScope = 'everything' | 'login' | 'nothing';

async function askForEncryption(transport: Transport, encrypt: boolean): Promise<number> {
  await transport.writeMessage(preloginMessage(encrypt));
  try {
    return readPreloginEncryption(await transport.readMessage());
  } catch (cause) {
    if (!hasCode(cause, 'protocol')) throw cause;
    throw new CulvertError('protocol', 'Something answered at this address, but not as SQL Server does.', {
      hint: 'Check the host and the port.',
      cause,
    });
  }
}

/** Exchanges PRELOGIN, and decides as the client's table in [MS-TDS] 2.2.6.5 does. */
export async function agreeOnEncryption(transport: Transport, encrypt: boolean): Promise<EncryptionScope> {
  const answer = await askForEncryption(transport, encrypt);
  if (answer === Encryption.ON || answer === Encryption.REQ) return 'everything';
  if (!encrypt) return answer === Encryption.OFF ? 'login' : 'nothing';
  throw new StagedError('tls', 'unsupported', 'The server does not offer encryption, so the login was not sent.', {
    hint: 'Set up TLS on the server. On a network that you trust, you can turn off Encrypt instead.',
  });
}

function hungUp(cause: unknown): CulvertError {
  return new CulvertError('linkLost', 'The connection was closed during the TLS handshake.', {
    hint: 'An older SQL Server does this when it needs its TLS 1.2 update. Otherwise, check the network.',
    cause,
  });
}

/** Runs the TLS handshake inside PRELOGIN packets, then hands the engine to the transport. */
export async function startEncryption(transport: Transport, tls: TlsEngine): Promise<void> {
  try {
    let incoming: Uint8Array = new Uint8Array(0);
    for (;;) {
      const { outgoing, done } = await tls.handshake(incoming);
      if (outgoing.length > 0) await transport.writeMessage({ type: PacketType.PRELOGIN, payload: [outgoing] });
      if (done) break;
      do incoming = concat((await transport.readPart()).payload);
      while (incoming.length === 0);
    }
  } catch (error) {
    tls.close();
    throw hasCode(error, 'linkLost') ? hungUp(error) : error;
  }
  transport.startEncrypting(tls);
}
