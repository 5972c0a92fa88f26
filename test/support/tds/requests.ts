import type { ClientMessage } from './packets';

const ENCRYPTION_OPTION = 1;
const OPTION_LENGTH = 5;

export function asksForEncryption({ payload }: ClientMessage): boolean {
  let at = 0;
  while (payload.readUInt8(at) !== ENCRYPTION_OPTION) at += OPTION_LENGTH;
  return payload[payload.readUInt16BE(at + 1)] === 1;
}

/** The offsets are those of [MS-TDS] 2.2.6.4. */
export function readLogin({ payload }: ClientMessage) {
  const field = (at: number) =>
    payload.subarray(payload.readUInt16LE(at)).subarray(0, 2 * payload.readUInt16LE(at + 2));
  const password = field(44).map((byte) => ((byte ^ 0xa5) << 4) | ((byte ^ 0xa5) >> 4));
  return {
    user: field(40).toString('utf16le'),
    password: Buffer.from(password).toString('utf16le'),
    serverName: field(52).toString('utf16le'),
    database: field(68).toString('utf16le'),
    asksForAnsiDefaults: (payload[25] & 0x02) !== 0,
    features: payload.subarray(payload.readUInt32LE(payload.readUInt16LE(56))).toString('hex'),
  };
}

export type Login = ReturnType<typeof readLogin>;

/** A batch or an RPC request without its ALL_HEADERS. */
export const bodyOf = ({ payload }: ClientMessage) => payload.subarray(payload.readUInt32LE(0));
export const sqlOf = (batch: ClientMessage) => bodyOf(batch).toString('utf16le');
export const transactionOf = ({ payload }: ClientMessage) => payload.toString('hex', 10, 18);
