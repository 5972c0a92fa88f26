import type { ByteReader } from '../bytes/byteReader';
import { malformed } from '../errors';
import { type Collation, readCollation } from '../text/collation';

// [MS-TDS] 2.2.7.9

const EnvType = {
  DATABASE: 1,
  PACKET_SIZE: 4,
  SQL_COLLATION: 7,
  BEGIN_TRANSACTION: 8,
  COMMIT_TRANSACTION: 9,
  ROLLBACK_TRANSACTION: 10,
  TRANSACTION_ENDED: 17,
  ROUTING: 20,
} as const;

const PACKET_SIZES = { min: 512, max: 32_767 };
const PROTOCOL_TCP = 0;
const MAX_SERVER_NAME = 1024;

export interface Routing {
  /** A host, or `host\instance`. */
  serverName: string;
  port: number;
}

/** What the server has said about the session. */
export interface Environment {
  database: string;
  packetSize: number;
  collation: Collation;
  /** The descriptor of the open transaction, which every request has to repeat. */
  transaction?: bigint;
  routing?: Routing;
}

export interface EnvChange {
  kind: 'envChange';
  change: Partial<Environment>;
}

function readPacketSize(input: ByteReader): number {
  const size = Number(input.bVarchar());
  if (Number.isInteger(size) && size >= PACKET_SIZES.min && size <= PACKET_SIZES.max) return size;
  throw malformed(`it sets a packet size of ${size}`);
}

function readRouting(input: ByteReader): Routing {
  const protocol = input.uint8();
  const port = input.uint16();
  const serverName = input.usVarchar();
  if (protocol !== PROTOCOL_TCP || port === 0 || !/^[^\\]/.test(serverName) || serverName.length > MAX_SERVER_NAME) {
    throw malformed('it redirects to something that is not a TCP address');
  }
  return { serverName, port };
}

function readChange(input: ByteReader): Partial<Environment> {
  switch (input.uint8()) {
    case EnvType.DATABASE:
      return { database: input.bVarchar() };
    case EnvType.PACKET_SIZE:
      return { packetSize: readPacketSize(input) };
    case EnvType.SQL_COLLATION:
      return input.uint8() === 0 ? {} : { collation: readCollation(input) };
    case EnvType.BEGIN_TRANSACTION:
      input.uint8(); // the descriptor's length, always 8
      return { transaction: input.uint64() };
    case EnvType.COMMIT_TRANSACTION:
    case EnvType.ROLLBACK_TRANSACTION:
    case EnvType.TRANSACTION_ENDED:
      return { transaction: undefined };
    case EnvType.ROUTING:
      return { routing: readRouting(input.section()) };
    default:
      return {};
  }
}

export function readEnvChange(input: ByteReader): EnvChange {
  return { kind: 'envChange', change: readChange(input.section()) };
}
