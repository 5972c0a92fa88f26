import { VERSION } from '../product';
import { join, u8, u16 } from './bytes';
import type { Encryption } from './channel';

/** [MS-TDS] 2.2.6.5 */
const OPTION = { version: 0, encryption: 1, instance: 2, threadId: 3, mars: 4, terminator: 0xff };
const OPTION_SIZE = 5;
const ENCRYPTION_CODES: Record<Encryption, number> = { login: 0, all: 1, none: 2 };

export const VERSION_BYTES = u8(VERSION.major, VERSION.minor, VERSION.build >> 8, VERSION.build);

export interface Login {
  packetSize: number;
  host: string;
  user: string;
  password: string;
  program: string;
  database: string;
}

export function requestedEncryption(prelogin: Buffer): Encryption {
  for (let at = 0; prelogin.readUInt8(at) !== OPTION.terminator; at += OPTION_SIZE) {
    if (prelogin[at] !== OPTION.encryption) continue;
    const code = prelogin[prelogin.readUInt16BE(at + 1)];
    if (code === ENCRYPTION_CODES.none) return 'none';
    return code === ENCRYPTION_CODES.login ? 'login' : 'all';
  }
  return 'none';
}

export function preloginReply(encryption: Encryption): Buffer {
  const options = [
    { id: OPTION.version, data: join(VERSION_BYTES, u16(0)) },
    { id: OPTION.encryption, data: u8(ENCRYPTION_CODES[encryption]) },
    { id: OPTION.instance, data: u8(0) },
    { id: OPTION.threadId, data: u8() },
    { id: OPTION.mars, data: u8(0) },
  ];
  let offset = options.length * OPTION_SIZE + 1;
  const headers = options.map(({ id, data }) => {
    const header = u8(id, 0, offset, 0, data.length);
    offset += data.length;
    return header;
  });
  return join(...headers, u8(OPTION.terminator), ...options.map(({ data }) => data));
}

/** [MS-TDS] 2.2.6.4. Each text is found through an offset and a length at a fixed place. */
export function readLogin(payload: Buffer): Login {
  const field = (at: number) => {
    const offset = payload.readUInt16LE(at);
    return payload.subarray(offset, offset + payload.readUInt16LE(at + 2) * 2);
  };
  const text = (bytes: Uint8Array) => Buffer.from(bytes).toString('utf16le');
  const unscramble = (byte: number) => ((byte ^ 0xa5) << 4) | ((byte ^ 0xa5) >> 4);
  return {
    packetSize: payload.readUInt32LE(8),
    host: text(field(36)),
    user: text(field(40)),
    password: text(field(44).map(unscramble)),
    program: text(field(48)),
    database: text(field(68)),
  };
}
