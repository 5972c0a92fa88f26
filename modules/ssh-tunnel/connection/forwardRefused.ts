import type { Address } from '@core/ports/network';
import { HopError, itSaid } from '../errors';

/** RFC 4254 section 5.1, without the prefix SSH_OPEN_. */
export const OpenFailure = {
  ADMINISTRATIVELY_PROHIBITED: 1,
  CONNECT_FAILED: 2,
  UNKNOWN_CHANNEL_TYPE: 3,
  RESOURCE_SHORTAGE: 4,
} as const;

// Why a dial failed is told only in the words of the server's C library or runtime.
const NAME_NOT_FOUND = /not known|resol(ve|ving|ution)|no address|no such host/i;
const PORT_CLOSED = /refused/i;

export function forwardRefused({ host, port }: Address, reason: number, description: string): HopError {
  if (reason === OpenFailure.ADMINISTRATIVELY_PROHIBITED || reason === OpenFailure.UNKNOWN_CHANNEL_TYPE) {
    return new HopError('forbidden', `does not allow forwarding to ${host} on port ${port}.`, {
      hint: 'Ask its administrator to allow it (AllowTcpForwarding, PermitOpen, or the key’s options in authorized_keys). An expired password also turns it off.',
    });
  }
  if (reason === OpenFailure.RESOURCE_SHORTAGE) {
    return new HopError('server', `has no room for another connection.${itSaid(description)}`, {
      hint: 'Try again in a moment.',
    });
  }
  if (NAME_NOT_FOUND.test(description)) {
    return new HopError('hostNotFound', `could not find the host ${host}.`, {
      hint: 'The SSH server looks this name up, not the phone. Enter the name or address by which it knows the host.',
    });
  }
  const code = PORT_CLOSED.test(description) ? 'portClosed' : 'unreachable';
  return new HopError(code, `allows forwarding, but ${host} does not answer on port ${port}.${itSaid(description)}`, {
    hint: 'Check the host and port as the SSH server sees them, and that the server there is running.',
  });
}
