import { CulvertError } from '@core/ports/errors';
import type { ByteReader } from '../bytes/byteReader';

// [MS-TDS] 2.2.7.14

/** Before TDS 7.2, tokens had other layouts. */
const OLDEST_TDS_VERSION = 0x72;

export interface LoginAck {
  kind: 'loginAck';
  product: string;
  version: string;
}

export function readLoginAck(input: ByteReader): LoginAck {
  const body = input.section();
  body.uint8(); // Interface
  const [tdsVersion] = body.bytes(4);
  if (tdsVersion < OLDEST_TDS_VERSION) {
    throw new CulvertError('protocol', 'This server is too old.', { hint: 'Culvert needs SQL Server 2012 or later.' });
  }
  const [product] = body.bVarchar().split('\0');
  return { kind: 'loginAck', product, version: `${body.uint8()}.${body.uint8()}.${body.uint16BigEndian()}` };
}
