import { unsupported } from '../errors';
import type { Variable } from '../request';
import { Reader } from './bytes';
import { readParameterValue } from './cells';
import { PACKET } from './channel';
import { readTypeInfo } from './typeInfo';

const BY_ID = 0xffff;
const SP_EXECUTESQL = 10;
const NEXT_CALL = 0xff;
const STATUS = { output: 1, useDefault: 2 };

/** [MS-TDS] 2.2.6.9 */
const TRANSACTION_REQUESTS: Record<number, string> = { 5: 'BEGIN TRANSACTION', 7: 'COMMIT', 8: 'ROLLBACK' };

export interface RpcCall {
  procedure: string;
  parameters: Variable[];
}

/** A batch as its text, or an RPC request as its calls. */
export function readRequest(type: number, payload: Buffer): string | RpcCall[] {
  const headersSize = payload.readUInt32LE();
  const reader = new Reader(payload.subarray(headersSize));
  if (type === PACKET.batch) return reader.bytes().toString('utf16le');
  if (type === PACKET.rpc) return readCalls(reader);
  const statement = type === PACKET.transaction && TRANSACTION_REQUESTS[reader.u16()];
  if (!statement) throw unsupported(`this request of TDS type ${type}`);
  return statement;
}

/** [MS-TDS] 2.2.6.6 */
function readCalls(reader: Reader): RpcCall[] {
  const calls: RpcCall[] = [];
  while (reader.peek() !== undefined) {
    const call: RpcCall = { procedure: readProcedureName(reader), parameters: [] };
    reader.u16(); // OptionFlags
    while (reader.peek() !== undefined && reader.peek() !== NEXT_CALL) call.parameters.push(readParameter(reader));
    if (reader.peek() === NEXT_CALL) reader.u8();
    calls.push(call);
  }
  return calls;
}

function readProcedureName(reader: Reader): string {
  const length = reader.u16();
  if (length !== BY_ID) return reader.text(length);
  if (reader.u16() !== SP_EXECUTESQL) throw unsupported('cursors or prepared statements');
  return 'sp_executesql';
}

function readParameter(reader: Reader): Variable {
  const name = reader.bVarchar();
  const status = reader.u8();
  const type = readTypeInfo(reader);
  const value = readParameterValue(reader, type);
  return {
    name,
    type,
    value,
    output: Boolean(status & STATUS.output),
    useDefault: Boolean(status & STATUS.useDefault),
  };
}
