import { CulvertError } from './errors';
import type { Address } from './network';

// Each platform only sorts its failures into codes. The sentences are here, so they read the same everywhere.

export function connectCancelled(): CulvertError {
  return new CulvertError('cancelled', 'Connecting was cancelled.');
}

export function linkLost(cause?: unknown): CulvertError {
  return new CulvertError('linkLost', 'The connection was lost.', {
    hint: 'Check the network, then connect again.',
    cause,
  });
}

/** A failed dial or datagram. A code that says nothing more exact becomes `unreachable`. */
export function reachFailed(code: string | undefined, { host, port }: Address, cause?: unknown): CulvertError {
  switch (code) {
    case 'hostNotFound':
      return new CulvertError(code, `The host ${host} was not found.`, {
        hint: 'Check its spelling. A company name may need the VPN, or its full domain name.',
        cause,
      });
    case 'portClosed':
      return new CulvertError(code, `${host} refused the connection on port ${port}.`, {
        hint: 'Check the port, and that the server is running and accepts network connections.',
        cause,
      });
    case 'permissionDenied':
      return new CulvertError(code, `Culvert is not allowed to reach ${host} on the local network.`, {
        hint: 'Turn on Local Network for Culvert in the phone’s Settings, then try again.',
        cause,
      });
    case 'timeout':
      return new CulvertError(code, `${host} did not answer on port ${port}.`, {
        hint: 'Check that the server is running and that no firewall blocks the port.',
        cause,
      });
    default:
      return new CulvertError('unreachable', `${host} could not be reached on port ${port}.`, {
        hint: 'Check that the phone is on the right Wi-Fi or VPN, and that no firewall blocks the port.',
        cause,
      });
  }
}

/** A failed TLS handshake or record. A code that says nothing more exact becomes `protocol`. */
export function tlsFailed(code: string | undefined, serverName: string, cause?: unknown): CulvertError {
  switch (code) {
    case 'certificateUntrusted':
      return new CulvertError(code, `The certificate of ${serverName} is not signed by a trusted authority.`, {
        hint: 'Install its authority’s certificate on this phone, or turn on Trust certificate if you trust the network.',
        cause,
      });
    case 'certificateName':
      return new CulvertError(code, `The server’s certificate is for another name than ${serverName}.`, {
        hint: 'Enter the host as its certificate names it, or turn on Trust certificate if you trust the network.',
        cause,
      });
    case 'certificateExpired':
      return new CulvertError(code, `The certificate of ${serverName} has expired or is not valid yet.`, {
        hint: 'Check the phone’s date and have it renewed, or turn on Trust certificate if you trust the network.',
        cause,
      });
    case 'tlsVersion':
      return new CulvertError(code, `${serverName} offers only an old version of TLS and needs its TLS 1.2 update.`, {
        hint: 'Ask its administrator to install that update for SQL Server and to enable TLS 1.2.',
        cause,
      });
    case 'linkLost':
      return linkLost(cause);
    default:
      return new CulvertError('protocol', `The encrypted connection to ${serverName} failed.`, {
        hint: 'Check that the server has TLS 1.2 and current cipher suites enabled.',
        cause,
      });
  }
}

/** The `code` that Node and Expo modules put on their errors. */
export function platformCodeOf(error: unknown): string | undefined {
  if (typeof error !== 'object' || error === null || !('code' in error)) return undefined;
  return String(error.code);
}
