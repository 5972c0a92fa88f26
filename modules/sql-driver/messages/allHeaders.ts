import { ByteWriter } from '../bytes/byteWriter';

// [MS-TDS] 2.2.5.3

const TRANSACTION_DESCRIPTOR_HEADER = 0x0002;
const HEADER_LENGTH = 18;
const TOTAL_LENGTH = 4 + HEADER_LENGTH;
const OUTSTANDING_REQUESTS = 1;

/** Every request starts by naming the transaction that the session is in, or 0 for none. */
export function startRequest(transaction = 0n): ByteWriter {
  return new ByteWriter()
    .uint32(TOTAL_LENGTH)
    .uint32(HEADER_LENGTH)
    .uint16(TRANSACTION_DESCRIPTOR_HEADER)
    .integer(transaction, 8)
    .uint32(OUTSTANDING_REQUESTS);
}
