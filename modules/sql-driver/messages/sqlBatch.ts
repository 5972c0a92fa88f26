import { type Message, PacketType } from '../packets/packet';
import { encodeUtf16 } from '../text/utf16';
import { startRequest } from './allHeaders';

/** [MS-TDS] 2.2.6.7 */
export function sqlBatchMessage(sql: string, transaction?: bigint): Message {
  return { type: PacketType.SQL_BATCH, payload: startRequest(transaction).bytes(encodeUtf16(sql)).finish() };
}
