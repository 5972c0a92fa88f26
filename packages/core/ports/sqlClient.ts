import type { Stage, StagedError } from './errors';
import type { Address } from './network';
import type { SqlType } from './sqlType';

/** Binary and CLR values are bytes. Every other value is its exact text, so no digit passes through `number` or `Date`. */
export type SqlValue = string | Uint8Array | null;

/** A row is an array, because column names may repeat or be empty. */
export type SqlRow = SqlValue[];

export interface SqlColumn {
  name: string;
  type: SqlType;
}

export interface SqlParameter {
  /** With its `@`. */
  name: string;
  type: SqlType;
  /** In the form that the driver reads it. One that does not fit the type is refused before anything is sent. */
  value: SqlValue;
  output?: boolean;
}

/** A statement, which runs through `sp_executesql`, or a procedure by its quoted name. */
export type SqlCall = { sql: string; parameters: SqlParameter[] } | { procedure: string; parameters: SqlParameter[] };

/** One round trip: text goes as a plain batch, and a list of calls as one RPC request. */
export type SqlRequest = string | SqlCall[];

export interface SqlMessage {
  kind: 'info' | 'error';
  text: string;
  number: number;
  severity: number;
  line: number;
  /** Empty outside a procedure or trigger. */
  procedure: string;
}

/** The parts of a reply, in the order that the server sent them. */
export type SqlEvent =
  | { kind: 'columns'; columns: SqlColumn[] } // starts a result set
  | { kind: 'rows'; rows: SqlRow[] } // more rows of the latest result set
  | { kind: 'rowCount'; count: number } // ends a whole result set, if one is open
  | { kind: 'uncountedEnd'; whole: boolean } // ends a result set under NOCOUNT, or one that was broken off
  | { kind: 'message'; message: SqlMessage }
  | { kind: 'output'; name: string; type: SqlType; value: SqlValue }
  | { kind: 'returnStatus'; value: number };

export interface QueryOptions {
  /** Reading pauses until a returned promise settles. A throw cancels the request, and `query` rethrows it. */
  onEvent(event: SqlEvent): void | Promise<void>;
  /** Cancels this request alone, whether it is running or still waiting its turn. */
  signal?: AbortSignal;
}

export interface SqlConnectOptions {
  host: string;
  /** 1433 when neither it nor an instance is given. */
  port?: number;
  /** Resolved to a port through SQL Browser. */
  instance?: string;
  /** Empty for the login's default database. */
  database: string;
  user: string;
  password: string;
  encrypt: boolean;
  trustCert: boolean;
  /** Where to dial to reach `server`. Asked for every dial, a redirect included; TLS and login keep the real name. */
  route?(server: Address): Promise<Address>;
  /** Called as `reach`, `tls` and `login` begin. */
  onStage?(stage: Stage): void;
  /** Stops connecting, with `cancelled`. The caller owns the timeout. It has no effect once connected. */
  signal?: AbortSignal;
}

/** What the login reply says, so knowing it costs no round trip. */
export interface ServerInfo {
  /** Such as `Microsoft SQL Server`. */
  product: string;
  /** Such as `16.0.4135`. */
  version: string;
  sessionId: number;
}

/** One session on a SQL Server. It connects once and never resends a request. Every failure is a `StagedError`. */
export interface SqlClient {
  connect(options: SqlConnectOptions): Promise<ServerInfo>;
  /**
   * Resolves only once the whole reply has been read. Requests run one at a time, in the order of the calls.
   * An error from the server is a `message` event. It rejects with `cancelled` or `invalid`, which leave the session
   * usable, or with `linkLost`, `protocol` or `tooLarge`, which close it. A fatal error is `linkLost`, with its text.
   */
  query(request: SqlRequest, options: QueryOptions): Promise<void>;
  /** Cancels the running request, if there is one. */
  cancel(): void;
  close(): void;
  readonly isOpen: boolean;
  /** Resolves when the session ends, while idle too: with the failure, or with nothing after `close`. */
  readonly ended: Promise<StagedError | undefined>;
  readonly database: string;
  /** Keeps its last value once the session has ended, which tells whether a transaction was lost. */
  readonly inTransaction: boolean;
}
