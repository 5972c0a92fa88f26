import { onAbort, untilAborted } from '@core/ports/abort';
import { atStage, type StagedError } from '@core/ports/errors';
import { linkLost } from '@core/ports/networkErrors';
import type { Ports } from '@core/ports/ports';
import type { QueryOptions, ServerInfo, SqlClient, SqlRequest } from '@core/ports/sqlClient';
import { NotSentError, noNetwork, requestCancelled } from './linkErrors';

export const LIVENESS_QUERY = 'SELECT 1';
export const LIVENESS_TIMEOUT_MS = 5000;

/**
 * A connected `SqlClient` whose link can be checked. Besides a client's failures, `query` rejects with `offline` or a
 * `NotSentError`, and after either the server has seen nothing of the request.
 */
export class Session implements SqlClient {
  readonly ended: Promise<StagedError | undefined>;
  /** The callers' unfinished requests, oldest first. */
  private readonly requests = new Set<AbortController>();
  private lastCheck: Promise<void> = Promise.resolve();
  private isCheckOwed = false;
  private droppedBy?: StagedError;

  constructor(
    private readonly client: SqlClient,
    readonly server: ServerInfo,
    private readonly networkId: Ports['networkId'],
  ) {
    this.ended = client.ended.then((failure) => failure ?? this.droppedBy);
  }

  get isOpen(): boolean {
    return this.client.isOpen;
  }

  get database(): string {
    return this.client.database;
  }

  get inTransaction(): boolean {
    return this.client.inTransaction;
  }

  async connect(): Promise<ServerInfo> {
    throw new Error('A session is connected already');
  }

  async query(request: SqlRequest, { onEvent, signal }: QueryOptions): Promise<void> {
    const controller = new AbortController();
    const stopListening = onAbort(signal, () => controller.abort());
    this.requests.add(controller);
    try {
      const isAlive = await untilAborted(this.isAlive(), controller.signal, requestCancelled);
      if (this.networkId.current() === null) throw atStage('query', noNetwork());
      if (!isAlive) throw new NotSentError();
      await this.client.query(request, { onEvent, signal: controller.signal });
    } finally {
      stopListening();
      this.requests.delete(controller);
      if (this.isCheckOwed && this.networkId.current() !== null) this.check();
    }
  }

  cancel(): void {
    const [oldest] = this.requests;
    oldest?.abort();
  }

  close(): void {
    this.client.close();
  }

  /** Like `isOpen`, but first waits for a check that is under way. It sends nothing. */
  async isAlive(): Promise<boolean> {
    await this.lastCheck;
    return this.isOpen;
  }

  /**
   * Asks for a sign of life, and drops the session if none comes in time. Later requests wait for the verdict.
   * TDS takes one request at a time, so a busy session is asked once it is idle: its reply may be older than the loss.
   */
  check(): void {
    this.isCheckOwed = this.requests.size > 0;
    if (this.isOpen && !this.isCheckOwed) this.lastCheck = this.askForSignOfLife();
  }

  /** Closes the session, and tells its owner why through `ended`. */
  drop(reason: StagedError): void {
    if (!this.isOpen) return;
    this.droppedBy = reason;
    this.client.close();
  }

  private async askForSignOfLife(): Promise<void> {
    const deadline = new AbortController();
    const timer = setTimeout(() => deadline.abort(), LIVENESS_TIMEOUT_MS);
    try {
      await untilAborted(this.client.query(LIVENESS_QUERY, { onEvent: () => undefined }), deadline.signal, linkLost);
    } catch (error) {
      this.drop(atStage('query', error));
    } finally {
      clearTimeout(timer);
    }
  }
}
