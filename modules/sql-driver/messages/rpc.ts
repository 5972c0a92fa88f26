import { CulvertError, messageOf } from '@core/ports/errors';
import type { SqlCall, SqlParameter } from '@core/ports/sqlClient';
import { formatSqlType, type SqlType } from '@core/ports/sqlType';
import { refuse } from '@core/ports/values/refuse';
import type { ByteWriter } from '../bytes/byteWriter';
import { type Message, PacketType } from '../packets/packet';
import type { Collation } from '../text/collation';
import { parameterType } from '../types/parameterType';
import { writeValue } from '../types/writeValue';
import { startRequest } from './allHeaders';

// [MS-TDS] 2.2.6.6

const PROC_ID_SWITCH = 0xffff;
const SP_EXECUTESQL = 10;
const BATCH_FLAG = 0xff;
const BY_REF_VALUE = 0x01;
const MAX_PARAMETERS = 2100;
const MAX_PROCEDURE_NAME = 523;
/** A name becomes part of the declarations that sp_executesql parses, so it may hold nothing but a name. */
const PARAMETER_NAME = /^@[\w@#$\u00c0-\uffff]{1,127}$/;
const STATEMENT_TYPE: SqlType = { name: 'nvarchar', length: 'max' };

/** An import sends thousands of values with each column's type, which is worked out once. */
const sentTypes = new WeakMap<SqlType, { type: SqlType; text: string }>();

function sentAs(given: SqlType): { type: SqlType; text: string } {
  const known = sentTypes.get(given);
  if (known) return known;
  const type = parameterType(given);
  const sent = { type, text: formatSqlType(type) };
  sentTypes.set(given, sent);
  return sent;
}

function checkParameters(parameters: SqlParameter[], most: number): void {
  if (parameters.length > most)
    refuse(`A call takes at most ${most} parameters, and this one has ${parameters.length}.`);
  const misnamed = parameters.find(({ name }) => !PARAMETER_NAME.test(name) || /\s/.test(name));
  if (misnamed) refuse(`"${misnamed.name}" is not a parameter name.`);
}

function writeParameter(out: ByteWriter, { name, type, value, output }: SqlParameter, collation: Collation): void {
  out.bVarchar(name).uint8(output ? BY_REF_VALUE : 0);
  try {
    writeValue(out, sentAs(type).type, value, collation);
  } catch (cause) {
    throw new CulvertError('invalid', `${name}: ${messageOf(cause)}`, { cause });
  }
}

function declaration({ name, type, output }: SqlParameter): string {
  return `${name} ${sentAs(type).text}${output ? ' OUTPUT' : ''}`;
}

function writeStatement(out: ByteWriter, sql: string, parameters: SqlParameter[], collation: Collation): void {
  const texts = parameters.length === 0 ? [sql] : [sql, parameters.map(declaration).join(', ')];
  checkParameters(parameters, MAX_PARAMETERS - texts.length);
  out.uint16(PROC_ID_SWITCH).uint16(SP_EXECUTESQL).uint16(0); // OptionFlags
  for (const value of texts) {
    writeParameter(out, { name: '', type: STATEMENT_TYPE, value }, collation);
  }
}

function writeProcedure(out: ByteWriter, procedure: string, parameters: SqlParameter[]): void {
  checkParameters(parameters, MAX_PARAMETERS);
  if (procedure.length > MAX_PROCEDURE_NAME) refuse('The name of the procedure is too long.');
  out.usVarchar(procedure).uint16(0); // OptionFlags
}

export function rpcMessage(calls: SqlCall[], collation: Collation, transaction?: bigint): Message {
  if (calls.length === 0) refuse('A request needs at least one call.');
  const out = startRequest(transaction);
  for (const [index, call] of calls.entries()) {
    if (index > 0) out.uint8(BATCH_FLAG);
    if ('sql' in call) writeStatement(out, call.sql, call.parameters, collation);
    else writeProcedure(out, call.procedure, call.parameters);
    for (const parameter of call.parameters) writeParameter(out, parameter, collation);
  }
  return { type: PacketType.RPC, payload: out.finish() };
}
