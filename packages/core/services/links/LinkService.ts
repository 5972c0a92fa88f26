import { atStage } from '@core/ports/errors';
import type { Ports } from '@core/ports/ports';
import type { ServerInfo } from '@core/ports/sqlClient';
import type { Unsubscribe, Watched } from '@core/ports/watched';
import type { ConnectionDraft, ConnectionService } from '../connections/ConnectionService';
import type { HoldsUnreadable } from '../storage/RecordStore';
import { type AttemptOptions, ConnectAttempt } from './ConnectAttempt';
import { Dialler } from './Dialler';
import { type Lane, Link } from './Link';
import { closedInBackground } from './linkErrors';
import type { LinkStatus } from './linkStatus';
import { RefusedLogins } from './RefusedLogins';
import type { Session } from './Session';
import type { ConnectPrompts } from './tunnel/connectPrompts';
import type { TunnelNeeds } from './tunnel/TunnelOpening';
import { Tunnels } from './tunnel/Tunnels';

const BACKGROUND_LIMIT_MS = 5 * 60 * 1000;

type Needs = Pick<Ports, 'createSqlClient' | 'storage' | 'networkId' | 'inForeground' | 'now'> &
  TunnelNeeds & {
    connections: ConnectionService;
  };

export interface OpenOptions {
  signal?: AbortSignal;
  /** No tap asked for this: it never asks the user anything, and never repeats a refused login. */
  unattended?: boolean;
}

/** The one path from a connection to a session on its server. It rebuilds sessions, but never resends a statement. */
export class LinkService {
  readonly unreadable: HoldsUnreadable;
  private readonly links = new Map<string, Link>();
  private readonly tunnels: Tunnels;
  private readonly dialler: Dialler;
  private readonly refusals: RefusedLogins;
  /** When the app went to the background, and the sessions that were open then. */
  private departure?: { at: number; sessions: Session[] };

  constructor(private readonly needs: Needs) {
    this.tunnels = new Tunnels(needs);
    this.dialler = new Dialler(needs, this.tunnels);
    this.refusals = new RefusedLogins(needs.storage);
    needs.networkId.subscribe(() => this.reviveAll());
    needs.inForeground.subscribe((inForeground) => (inForeground ? this.onReturn() : this.onDeparture()));
    needs.connections.onOutdated((connectionId) => {
      this.disconnect(connectionId);
      this.refusals.forget(connectionId);
    });
    this.unreadable = this.refusals.unreadable;
  }

  /** Says who answers a tunnel's questions. While nobody does, each fails with `needsUser`. */
  promptWith(prompts: ConnectPrompts): Unsubscribe {
    this.tunnels.prompts = prompts;
    return () => {
      this.tunnels.prompts = undefined;
    };
  }

  status(connectionId: string): Watched<LinkStatus> {
    return this.linkOf(connectionId).status;
  }

  /** The server's ids for the connection's open sessions. */
  sessionIds(connectionId: string): number[] {
    return [...this.linkOf(connectionId).sessions].map(({ server }) => server.sessionId);
  }

  /** The user's own Connect or Reconnect. It opens the `browse` lane, also after a refused login. */
  async connect(connectionId: string, signal?: AbortSignal): Promise<ServerInfo> {
    return (await this.linkOf(connectionId).connectForUser(signal)).server;
  }

  /** The lane's shared session, connected on demand. Ask for it at each use, and never close it. */
  client(connectionId: string, lane: Lane, signal?: AbortSignal): Promise<Session> {
    return this.linkOf(connectionId).shared(lane, 'screen', signal);
  }

  /** A session of the caller's own, which the caller closes, and replaces if it is lost. */
  open(connectionId: string, { signal, unattended }: OpenOptions = {}): Promise<Session> {
    return this.linkOf(connectionId).open(unattended ? 'unattended' : 'user', signal);
  }

  /** Signs in with what the editor holds and out again. It saves nothing, and changes no connection's status. */
  async test(
    draft: ConnectionDraft,
    onProgress: AttemptOptions['onProgress'],
    signal?: AbortSignal,
  ): Promise<ServerInfo> {
    const attempt = new ConnectAttempt(this.needs, { requester: 'user', onProgress, signal });
    const session = await attempt.run(async () => {
      const { settings, passphrases } = draft;
      const passwords = await this.needs.connections.passwordsOf(draft);
      return this.dialler.dial({ settings, passwords, passphrases }, attempt);
    });
    session.close();
    return session.server;
  }

  /** Closes all of a connection's sessions, its callers' own too, and stops those that are still connecting. */
  disconnect(connectionId: string): void {
    this.links.get(connectionId)?.close();
    this.tunnels.forget(connectionId);
  }

  private linkOf(connectionId: string): Link {
    const link = this.links.get(connectionId) ?? new Link(this.needs, (options) => this.signIn(connectionId, options));
    this.links.set(connectionId, link);
    return link;
  }

  private signIn(id: string, options: AttemptOptions): Promise<Session> {
    const attempt = new ConnectAttempt(this.needs, options);
    return attempt.run(async () => {
      const { connection, passwords } = await this.needs.connections.unlock(id);
      await this.refusals.throwIfRefused(id, options.requester);
      try {
        const session = await this.dialler.dial({ id, settings: connection, passwords }, attempt);
        await this.refusals.forget(id);
        return session;
      } catch (error) {
        await this.refusals.rememberIfRefused(id, atStage('validate', error));
        throw error;
      }
    });
  }

  private onDeparture(): void {
    const sessions = [...this.links.values()].flatMap((link) => [...link.sessions]);
    this.departure = { at: this.needs.now().getTime(), sessions };
  }

  /** Timers do not run in the background, so the time away is judged here, by the clock. */
  private onReturn(): void {
    const { departure } = this;
    this.departure = undefined;
    if (departure && this.needs.now().getTime() - departure.at > BACKGROUND_LIMIT_MS) {
      for (const session of departure.sessions) session.drop(closedInBackground());
      this.tunnels.lockAllKeys();
    }
    this.reviveAll();
  }

  private reviveAll(): void {
    // A session often outlives a short gap in the network, and a check during the gap would only kill it.
    if (this.needs.networkId.current() === null || !this.needs.inForeground.current()) return;
    this.tunnels.checkAll();
    for (const link of this.links.values()) link.revive();
  }
}
