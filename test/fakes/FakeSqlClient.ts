import { StagedError } from '@core/ports/errors';
import type { QueryOptions, SqlClient, SqlConnectOptions, SqlEvent, SqlRequest } from '@core/ports/sqlClient';

type Answer = (request: SqlRequest) => SqlEvent[] | Promise<SqlEvent[]>;

/** Answers each request with canned events, and remembers what it was asked. */
export class FakeSqlClient implements SqlClient {
  readonly requests: SqlRequest[] = [];
  connectedWith?: SqlConnectOptions;
  isOpen = false;
  database = '';
  inTransaction = false;
  private running?: AbortController;
  private announceEnd: (failure?: StagedError) => void = () => undefined;
  readonly ended = new Promise<StagedError | undefined>((resolve) => {
    this.announceEnd = resolve;
  });

  constructor(private readonly answer: Answer = () => []) {}

  async connect(options: SqlConnectOptions) {
    this.connectedWith = options;
    this.database = options.database;
    this.isOpen = true;
    return { product: 'Microsoft SQL Server', version: '16.0.1000', sessionId: 51 };
  }

  async query(request: SqlRequest, { onEvent, signal }: QueryOptions) {
    const running = new AbortController();
    const checkStillWanted = () => {
      if (!this.isOpen) throw linkLost();
      if (signal?.aborted || running.signal.aborted) throw new StagedError('query', 'cancelled', 'Cancelled.');
    };
    checkStillWanted();
    this.running = running;
    this.requests.push(request);
    for (const event of await this.answer(request)) {
      checkStillWanted();
      await onEvent(event);
    }
    checkStillWanted();
  }

  cancel() {
    this.running?.abort();
  }

  close() {
    this.isOpen = false;
    this.announceEnd();
  }

  /** Ends the session as a dead network would. */
  loseLink() {
    this.isOpen = false;
    this.announceEnd(linkLost());
  }
}

function linkLost() {
  return new StagedError('query', 'linkLost', 'The connection was lost.');
}
