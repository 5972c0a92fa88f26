import type { SqlConnectOptions } from '@core/ports/sqlClient';
import type { TunnelClient } from '@core/ports/tunnelClient';
import type { ConnectionDraft } from '@core/services/connections/ConnectionService';
import { type Hop, hopsOf } from '@core/services/connections/hops';
import type { ConnectAttempt } from '../ConnectAttempt';
import type { PlannedStep } from '../linkStatus';
import type { Session } from '../Session';
import type { ConnectPrompts } from './connectPrompts';
import { SharedTunnel } from './SharedTunnel';
import { type TunnelNeeds, TunnelOpening } from './TunnelOpening';

/** The way to the server: where the driver dials, and how its stages show among the attempt's steps. */
export type Way = Pick<SqlConnectOptions, 'route' | 'onStage'>;

const HOP_STAGES = ['reach', 'hostKey', 'sshSignIn'] as const;
const STEPS_INSIDE_TUNNEL: PlannedStep[] = [{ stage: 'forward' }, { stage: 'tls' }, { stage: 'login' }];

/** The tunnel of each saved connection. */
export class Tunnels {
  prompts?: ConnectPrompts;
  private readonly byConnection = new Map<string, SharedTunnel>();

  constructor(private readonly needs: TunnelNeeds) {
    // A key that is deleted must not go on signing from memory.
    needs.sshKeys.revision.subscribe(() => this.lockAllKeys());
  }

  /** A target without an id, as in a Test, gets a tunnel of its own. */
  carry(target: ConnectionDraft, attempt: ConnectAttempt, logIn: (way: Way) => Promise<Session>): Promise<Session> {
    const { id, settings } = target;
    const prompts = attempt.isUnattended ? undefined : this.prompts;
    const tunnel = id === undefined ? new SharedTunnel() : this.tunnelOf(id);
    return tunnel.carry({
      attempt,
      openTunnel: (signers) => {
        attempt.steps.expect([...stepsToOpen(hopsOf(settings)), ...STEPS_INSIDE_TUNNEL]);
        return new TunnelOpening(this.needs, { target, attempt, prompts, signers }).open();
      },
      logIn: (client) => {
        attempt.steps.expect(STEPS_INSIDE_TUNNEL);
        return logIn(wayThrough(client, attempt));
      },
    });
  }

  /** The connection's next session shares nothing with those so far, not even an unlocked key. */
  forget(connectionId: string): void {
    this.byConnection.delete(connectionId);
  }

  checkAll(): void {
    for (const tunnel of this.byConnection.values()) tunnel.check();
  }

  lockAllKeys(): void {
    for (const tunnel of this.byConnection.values()) tunnel.lockKeys();
  }

  private tunnelOf(connectionId: string): SharedTunnel {
    const tunnel = this.byConnection.get(connectionId) ?? new SharedTunnel();
    this.byConnection.set(connectionId, tunnel);
    return tunnel;
  }
}

function stepsToOpen(hops: Hop[]): PlannedStep[] {
  const withKeys = hops.filter(({ method }) => method !== 'password');
  return [
    ...withKeys.map(({ role }): PlannedStep => ({ stage: 'sshKey', hop: role })),
    ...hops.flatMap(({ role }) => HOP_STAGES.map((stage) => ({ stage, hop: role }))),
  ];
}

function wayThrough(client: TunnelClient, { steps, signal }: ConnectAttempt): Way {
  return {
    async route(server) {
      steps.begin('forward');
      return { host: '127.0.0.1', port: await client.localPort(server, signal) };
    },
    onStage(stage) {
      if (stage === 'tls' || stage === 'login') steps.begin(stage);
    },
  };
}
