import type { Address } from '@core/ports/network';
import type { HostKey, TunnelHop } from '@core/ports/tunnelClient';

/** What every SSH server of the tests tells about itself. */
export interface TestBastion {
  address: Address;
  user: string;
  password: string;
  hostKeys: HostKey[];
}

/** A hop that trusts only this server's keys, expects no question, and has no secret but those in `overrides`. */
export function hopTo({ address, user, hostKeys }: TestBastion, overrides: Partial<TunnelHop> = {}): TunnelHop {
  return {
    ...address,
    user,
    trustedKeyTypes: [],
    checkHostKey: async ({ fingerprint }) => hostKeys.some((key) => key.fingerprint === fingerprint),
    answerChallenge: (challenge) => Promise.reject(new Error(`Unexpected question: ${JSON.stringify(challenge)}`)),
    ...overrides,
  };
}

export function hopByPassword(bastion: TestBastion, overrides: Partial<TunnelHop> = {}): TunnelHop {
  return hopTo(bastion, { password: bastion.password, ...overrides });
}
