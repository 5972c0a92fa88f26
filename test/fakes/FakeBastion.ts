import type { Challenge, HostKey } from '@core/ports/tunnelClient';
import { FakeTunnelClient } from './FakeTunnelClient';

/** Hands out fake tunnels, and decides how each of their hops answers. */
export class FakeBastion {
  /** Every tunnel that has dialled, oldest first. */
  readonly tunnels: FakeTunnelClient[] = [];
  /** The `user@host` of every sign-in that was sent, accepted or not. */
  readonly signIns: string[] = [];
  state: 'accepting' | 'slow' | 'unreachable' | 'refusing' = 'accepting';
  hostKey: HostKey = { type: 'ssh-ed25519', fingerprint: 'SHA256:first' };
  challenge?: Challenge;
  /** How long it is silent before it accepts a sign-in. */
  verdictAfterMs = 0;
  banner?: string;

  createTunnelClient = (): FakeTunnelClient => new FakeTunnelClient(this);

  get openTunnels(): FakeTunnelClient[] {
    return this.tunnels.filter((tunnel) => tunnel.isOpen);
  }
}
