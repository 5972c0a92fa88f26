import type { SqlColumn, SqlParameter, SqlRow } from '@core/ports/sqlClient';
import type { SqlError } from '../errors';
import { PRODUCT_NAME, SERVER_NAME } from '../product';
import { bVarbyte, bVarchar, integer, join, u8, u16, u32, usVarbyte, usVarchar } from './bytes';
import { writeCell } from './cells';
import type { Channel } from './channel';
import { VERSION_BYTES } from './login';
import { COLLATION, WIRE_TYPES, writeTypeInfo } from './typeInfo';

/** [MS-TDS] 2.2.7 */
const TOKEN = {
  returnStatus: 0x79,
  colMetadata: 0x81,
  error: 0xaa,
  info: 0xab,
  returnValue: 0xac,
  loginAck: 0xad,
  row: 0xd1,
  nbcRow: 0xd2,
  envChange: 0xe3,
  done: 0xfd,
  doneProc: 0xfe,
  doneInProc: 0xff,
};
const DONE = { more: 0x01, error: 0x02, count: 0x10, attention: 0x20 };
const ENV = { database: 1, packetSize: 4, collation: 7, begin: 8, commit: 9, rollback: 10 };
const COMMAND = { other: 0, select: 0xc1, insert: 0xc3, delete: 0xc4, update: 0xc5 };
const SQL_TSQL = 1;
const TDS_7_4 = u8(0x74, 0, 0, 4);
const OUTPUT_PARAMETER = 1;
/** A UserType of 0, and the flag fNullable. */
const NULLABLE = join(u32(0), u16(1));
const LONGEST_MESSAGE = 4000;
export const HIGHEST_INFO_SEVERITY = 10;

export type Command = keyof typeof COMMAND;
type Message = Pick<SqlError, 'number' | 'severity' | 'message' | 'line' | 'procedure'>;

/** The token stream that answers one request. */
export class Reply {
  /** Inside a procedure a statement ends with DONEINPROC. */
  procedureDepth = 0;
  private readonly channel: Channel;
  private parts: Uint8Array[] = [];
  private size = 0;
  private failed = false;
  /** Held back until it is known whether more follows. */
  private heldDone?: { token: number; status: number; command?: Command; count?: number };

  constructor(channel: Channel) {
    this.channel = channel;
  }

  loginAccepted(packetSize: number): void {
    this.sized(TOKEN.envChange, u8(ENV.collation), bVarbyte(COLLATION), u8(0));
    this.sized(TOKEN.loginAck, u8(SQL_TSQL), TDS_7_4, bVarchar(PRODUCT_NAME), VERSION_BYTES);
    this.sized(TOKEN.envChange, u8(ENV.packetSize), bVarchar(`${packetSize}`), bVarchar(`${this.channel.packetSize}`));
  }

  databaseChanged(name: string, previous: string): void {
    this.sized(TOKEN.envChange, u8(ENV.database), bVarchar(name), bVarchar(previous));
    this.message({ number: 5701, severity: 0, message: `Changed database context to '${name}'.` });
  }

  transactionChanged(change: 'begin' | 'commit' | 'rollback'): void {
    const descriptor = bVarbyte(integer(this.channel.spid, 8));
    const newAndOld = change === 'begin' ? [descriptor, u8(0)] : [u8(0), descriptor];
    this.sized(TOKEN.envChange, u8(ENV[change]), ...newAndOld);
  }

  message({ number, severity, message, line = 1, procedure = '' }: Message): void {
    const isError = severity > HIGHEST_INFO_SEVERITY;
    const text = usVarchar(message.slice(0, LONGEST_MESSAGE));
    const origin = join(bVarchar(SERVER_NAME), bVarchar(procedure), u32(line));
    this.sized(isError ? TOKEN.error : TOKEN.info, u32(number), u8(1, severity), text, origin);
    this.failed ||= isError;
  }

  columns(columns: SqlColumn[]): void {
    const described = columns.map(({ name, type }) => {
      const tableName = WIRE_TYPES[type.name].layout === 'long' ? join(u8(1), usVarchar('')) : u8();
      return join(NULLABLE, writeTypeInfo(type), tableName, bVarchar(name));
    });
    this.token(u8(TOKEN.colMetadata), u16(columns.length), ...described);
  }

  row(columns: SqlColumn[], row: SqlRow): void {
    const nulls = Buffer.alloc(Math.ceil(columns.length / 8));
    const cells: Buffer[] = [];
    columns.forEach(({ type }, index) => {
      if (row[index] === null) nulls[index >> 3] |= 1 << (index & 7);
      else cells.push(writeCell(row[index], type));
    });
    this.token(cells.length === columns.length ? u8(TOKEN.row) : join(u8(TOKEN.nbcRow), nulls), ...cells);
  }

  /** NOCOUNT clears a bit, and leaves the count in the token. */
  statementDone(command?: Command, count?: number, isCounted?: boolean): void {
    this.done(this.procedureDepth > 0 ? TOKEN.doneInProc : TOKEN.done, command, count, isCounted);
  }

  returnStatus(status: number): void {
    this.token(u8(TOKEN.returnStatus), u32(status));
  }

  output({ name, type, value }: SqlParameter, ordinal: number): void {
    const header = join(u8(TOKEN.returnValue), u16(ordinal), bVarchar(name), u8(OUTPUT_PARAMETER), NULLABLE);
    this.token(header, writeTypeInfo(type), writeCell(value, type));
  }

  procedureDone(): void {
    this.done(TOKEN.doneProc);
  }

  acknowledgeAttention(): void {
    this.heldDone = { token: TOKEN.done, status: DONE.attention };
  }

  acknowledgeWithdrawal(): void {
    this.heldDone = { token: TOKEN.done, status: DONE.error };
  }

  drain(signal: AbortSignal): Promise<void> {
    return this.channel.drain(signal);
  }

  /** Sends what has been written without waiting for a full packet. */
  flush(isLast = false): void {
    this.channel.send(Buffer.concat(this.parts.splice(0)), isLast);
    this.size = 0;
  }

  end(): void {
    if (!this.heldDone || this.heldDone.token === TOKEN.doneInProc) this.done(TOKEN.done);
    this.releaseDone(0);
    this.flush(true);
  }

  private done(token: number, command?: Command, count?: number, isCounted?: boolean): void {
    this.releaseDone(DONE.more);
    const status = (this.failed ? DONE.error : 0) | (isCounted ? DONE.count : 0);
    this.heldDone = { token, status, command, count };
    this.failed = false;
  }

  private releaseDone(more: number): void {
    if (!this.heldDone) return;
    const { token, status, command = 'other', count = 0 } = this.heldDone;
    this.heldDone = undefined;
    this.write(join(u8(token), u16(status | more), u16(COMMAND[command]), integer(count, 8)));
  }

  private sized(token: number, ...body: Uint8Array[]): void {
    this.token(u8(token), usVarbyte(join(...body)));
  }

  private token(...parts: Uint8Array[]): void {
    this.releaseDone(DONE.more);
    this.write(join(...parts));
  }

  private write(bytes: Buffer): void {
    const { payloadSize } = this.channel;
    this.parts.push(bytes);
    this.size += bytes.length;
    if (this.size <= payloadSize) return;
    let rest = Buffer.concat(this.parts);
    while (rest.length > payloadSize) {
      this.channel.send(rest.subarray(0, payloadSize), false);
      rest = rest.subarray(payloadSize);
    }
    this.parts = [rest];
    this.size = rest.length;
  }
}
