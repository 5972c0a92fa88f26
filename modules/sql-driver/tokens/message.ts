import type { SqlEvent, SqlMessage } from '@core/ports/sqlClient';
import type { ByteReader } from '../bytes/byteReader';

/** ERROR and INFO, [MS-TDS] 2.2.7.10 and 2.2.7.13 */
export function readMessage(input: ByteReader, kind: SqlMessage['kind']): SqlEvent {
  const body = input.section();
  const number = body.int32();
  body.uint8(); // State
  const severity = body.uint8();
  const text = body.usVarchar();
  body.bVarchar(); // ServerName
  const procedure = body.bVarchar();
  const line = body.int32();
  return { kind: 'message', message: { kind, text, number, severity, line, procedure } };
}
