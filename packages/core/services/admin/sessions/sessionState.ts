import type { Gap } from '../gap';

/** The server reuses ids, so it takes the login time too to name a session. */
export interface SessionIdentity {
  id: number;
  loginTime: string;
}

/** The blockers that are no session. */
export const ORPHANED_TRANSACTION = -2;
export const DEFERRED_RECOVERY = -3;

export interface Wait {
  type: string;
  milliseconds: number;
  resource?: string;
  /** Another session's id, `ORPHANED_TRANSACTION` or `DEFERRED_RECOVERY`. */
  blocker?: number;
}

export interface SessionState extends SessionIdentity {
  login?: string;
  host?: string;
  program?: string;
  database?: string;
  status: string;
  /** Empty while it runs nothing. */
  command: string;
  cpuMilliseconds: number;
  /** The age of its oldest open transaction. */
  transactionSeconds?: number;
  /** Parallel workers and MARS requests each wait on their own, so there may be several. */
  waits: Wait[];
  blockedBy: number[];
  isSystem: boolean;
  /** This phone opened it. */
  isOwn: boolean;
  /** It read the list. */
  isMonitor: boolean;
}

export interface PlacedSession {
  session: SessionState;
  /** How many steps below the top of its blocking chain it stands. */
  depth: number;
  /** A `head` blocks others and waits for nobody. The members of a `cycle` wait for one another. */
  role?: 'head' | 'cycle';
}

export interface SessionList {
  /** The blocking chains, longest first. A waiter stands below its blocker. */
  blocking: PlacedSession[];
  /** The other user sessions, busy ones first. */
  others: SessionState[];
  gap?: Gap;
  /** The server's own words for the gap. */
  refusal?: string;
}
