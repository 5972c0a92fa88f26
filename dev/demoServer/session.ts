import { type Catalog, type CatalogObject, findObject, isTemporary, objectName, sameName, type Table } from './catalog';
import { SqlError } from './errors';
import { SHOP } from './product';
import type { Sqlite } from './storage/sqlite';
import type { Login } from './wire/login';
import type { Reply } from './wire/reply';

/** What the sessions of one server share. */
export interface ServerState {
  catalog: Catalog;
  /** The sessions that are logged in, by spid. */
  sessions: Map<number, Session>;
  startedAt: Date;
  openSqlite(): Sqlite;
}

interface Transaction {
  /** `@@TRANCOUNT` */
  depth: number;
  startedAt: Date;
  hasWritten: boolean;
  /** Steps that take back its changes to the catalog. SQLite takes back the rest. */
  undo: (() => void)[];
}

const FIRST_USER_SPID = 51;

export class Session {
  readonly server: ServerState;
  readonly spid: number;
  readonly login: string;
  readonly host: string;
  readonly program: string;
  readonly loginTime = new Date();
  /** Drops the connection, as KILL does. */
  readonly end: () => void;
  /** The SET options that are on, in capitals. */
  options = new Set<string>();
  /** -1 waits for ever. */
  lockTimeoutMs = -1;
  database = SHOP;
  lastSql = '';
  lastRequestTime = new Date();
  isRunning = false;
  /** The spid whose lock it is waiting for. */
  blockedBy?: number;
  transaction?: Transaction;
  rowCount = 0;
  lastErrorNumber = 0;
  lastIdentity?: string;
  identityInsert?: Table;
  private readonly temporaryObjects: CatalogObject[] = [];
  private connection?: Sqlite;

  constructor(server: ServerState, login: Pick<Login, 'user' | 'host' | 'program'>, disconnect: () => void) {
    this.server = server;
    this.spid = FIRST_USER_SPID;
    while (server.sessions.has(this.spid)) this.spid++;
    this.login = login.user;
    this.host = login.host;
    this.program = login.program;
    this.end = () => {
      this.unlist();
      disconnect();
    };
    server.sessions.set(this.spid, this);
  }

  /** Opened by the first statement that needs it, since a statement can wait for a lock and a login cannot. */
  get sqlite(): Sqlite {
    this.connection ??= this.server.openSqlite();
    return this.connection;
  }

  /** Finds an object by the parts of its name, such as `['dbo', 'Orders']`. */
  find(parts: string[]): CatalogObject | undefined {
    const name = objectName(parts);
    if (isTemporary(name)) return findObject(this.temporaryObjects, name);
    return sameName(parts.at(-3) ?? this.database, SHOP) ? findObject(this.server.catalog.objects, name) : undefined;
  }

  addObject(object: CatalogObject): void {
    this.listFor(object).push(object);
    this.transaction?.undo.push(() => this.removeObject(object));
  }

  removeObject(object: CatalogObject): void {
    const list = this.listFor(object);
    list.splice(list.indexOf(object), 1);
    this.transaction?.undo.push(() => this.addObject(object));
  }

  begin(reply: Reply): void {
    if (!this.transaction) {
      this.sqlite.run('BEGIN');
      this.transaction = { depth: 0, startedAt: new Date(), hasWritten: false, undo: [] };
      reply.transactionChanged('begin');
    }
    this.transaction.depth++;
  }

  commit(reply: Reply): void {
    if (!this.transaction) throw noTransaction(3902, 'COMMIT');
    if (this.transaction.depth > 1) {
      this.transaction.depth--;
      return;
    }
    this.sqlite.run('COMMIT');
    this.transaction = undefined;
    reply.transactionChanged('commit');
  }

  rollback(reply: Reply): void {
    if (!this.transaction) throw noTransaction(3903, 'ROLLBACK');
    const { undo } = this.transaction;
    this.sqlite.run('ROLLBACK');
    this.transaction = undefined;
    for (const step of undo.reverse()) step();
    reply.transactionChanged('rollback');
  }

  /** Rolls back what is still open, and frees the session. */
  dispose(): void {
    const undo = this.transaction?.undo ?? [];
    this.transaction = undefined;
    for (const step of undo.reverse()) step();
    this.connection?.close();
    this.unlist();
  }

  private unlist(): void {
    if (this.server.sessions.get(this.spid) === this) this.server.sessions.delete(this.spid);
  }

  private listFor(object: CatalogObject): CatalogObject[] {
    return isTemporary(object) ? this.temporaryObjects : this.server.catalog.objects;
  }
}

function noTransaction(number: number, verb: string): SqlError {
  return new SqlError(number, `The ${verb} TRANSACTION request has no corresponding BEGIN TRANSACTION.`);
}
