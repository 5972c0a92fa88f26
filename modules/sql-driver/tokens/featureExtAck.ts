import type { ByteReader } from '../bytes/byteReader';

const TERMINATOR = 0xff;

/** [MS-TDS] 2.2.7.11. The driver asks only for UTF-8, and each collation says by itself whether it uses that. */
export function skipFeatureExtAck(input: ByteReader): void {
  while (input.uint8() !== TERMINATOR) input.skip(input.uint32());
}
