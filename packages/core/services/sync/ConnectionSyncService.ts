import type { Ports } from '@core/ports/ports';
import { type Unsubscribe, WatchedValue } from '@core/ports/watched';
import type { ConnectionService } from '../connections/ConnectionService';
import { onChanceToSync } from './onChanceToSync';

interface Needs extends Pick<Ports, 'networkId' | 'inForeground'> {
  connections: ConnectionService;
}

/** Decides when the synced keychain is looked at, and tells how that went. */
export class ConnectionSyncService {
  /** Why the last look failed, if it did. */
  readonly problem = new WatchedValue<unknown>(undefined);

  constructor(private readonly needs: Needs) {}

  /** Never rejects: a failure becomes the `problem`. */
  sync(): Promise<void> {
    return this.needs.connections.receiveSynced().then(
      () => this.problem.set(undefined),
      (error) => this.problem.set(error),
    );
  }

  keepSynced(): Unsubscribe {
    return onChanceToSync(this.needs, () => this.sync());
  }
}
