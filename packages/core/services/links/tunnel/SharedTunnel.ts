import { hasCode } from '@core/ports/errors';
import type { SshSigner } from '@core/ports/sshSigner';
import type { TunnelClient } from '@core/ports/tunnelClient';
import type { ConnectAttempt } from '../ConnectAttempt';
import { isNetworkFailure } from '../linkErrors';
import { LIVENESS_TIMEOUT_MS, type Session } from '../Session';

interface Passenger {
  attempt: ConnectAttempt;
  /** Called only if there is no tunnel to share. */
  openTunnel(signers: Map<string, SshSigner>): Promise<TunnelClient>;
  logIn(tunnel: TunnelClient): Promise<Session>;
}

interface Opening {
  by: ConnectAttempt;
  client: Promise<TunnelClient>;
}

/** One SSH sign-in for all the sessions of a connection. The first opens it, and it closes with the last. */
export class SharedTunnel {
  private client?: TunnelClient;
  private opening?: Opening;
  private lastCheck?: Promise<unknown>;
  private readonly attempts = new Set<ConnectAttempt>();
  private readonly sessions = new Set<Session>();
  /** They outlive a lost link, so that rebuilding it needs no passphrase. */
  private readonly signers = new Map<string, SshSigner>();

  async carry(passenger: Passenger): Promise<Session> {
    const { attempt } = passenger;
    let failure: unknown;
    this.attempts.add(attempt);
    try {
      const session = await attempt.unlessStopped(passenger.logIn(await this.clientFor(passenger)));
      this.track(session);
      return session;
    } catch (error) {
      failure = error;
      throw error;
    } finally {
      this.attempts.delete(attempt);
      this.closeIfUnused(failure);
    }
  }

  /** Ends the tunnel unless the bastion gives a sign of life. New sessions wait for the verdict. */
  check(): void {
    if (this.client?.isOpen) this.lastCheck = this.client.checkAlive(LIVENESS_TIMEOUT_MS);
  }

  lockKeys(): void {
    this.signers.clear();
  }

  private async clientFor({ attempt, openTunnel }: Passenger): Promise<TunnelClient> {
    await attempt.unlessStopped(attempt.offTheClock(async () => this.lastCheck));
    while (this.opening) await waitFor(this.opening, attempt);
    if (this.client?.isOpen) return this.client;

    this.opening = { by: attempt, client: this.adopt(openTunnel(this.signers)) };
    return this.opening.client;
  }

  private async adopt(opening: Promise<TunnelClient>): Promise<TunnelClient> {
    try {
      const client = await opening;
      this.client = client;
      client.ended.then((failure) => {
        if (failure) for (const session of this.sessions) session.drop(failure);
      });
      return client;
    } finally {
      this.opening = undefined;
    }
  }

  private async track(session: Session): Promise<void> {
    this.sessions.add(session);
    const failure = await session.ended;
    this.sessions.delete(session);
    this.closeIfUnused(failure);
  }

  private closeIfUnused(failure: unknown): void {
    if (this.attempts.size + this.sessions.size > 0) return;
    this.client?.close();
    this.client = undefined;
    this.lastCheck = undefined;
    if (!isNetworkFailure(failure)) this.lockKeys();
  }
}

/**
 * Shares another attempt's failure too, so that a refused sign-in is not sent again. The exceptions say nothing of
 * this attempt's chances: the other's caller left, or had no user to ask.
 */
async function waitFor({ by, client }: Opening, attempt: ConnectAttempt): Promise<void> {
  const settled = client.catch((error) => {
    const wasAbandoned = by.signal.aborted && hasCode(error, 'cancelled');
    const lackedUser = by.isUnattended && !attempt.isUnattended && hasCode(error, 'needsUser', 'hostKeyChanged');
    if (!wasAbandoned && !lackedUser) throw error;
  });
  // Unattended work keeps its clock running, or an open question could hold it for ever.
  await attempt.unlessStopped(attempt.isUnattended ? settled : attempt.offTheClock(() => settled));
}
