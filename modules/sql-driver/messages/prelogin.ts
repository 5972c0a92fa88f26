import { ByteReader } from '../bytes/byteReader';
import { ByteWriter } from '../bytes/byteWriter';
import { malformed } from '../errors';
import { type Message, PacketType } from '../packets/packet';

// [MS-TDS] 2.2.6.5

export const Encryption = { OFF: 0x00, ON: 0x01, NOT_SUP: 0x02, REQ: 0x03 } as const;

const Option = { VERSION: 0x00, ENCRYPTION: 0x01, INSTOPT: 0x02, THREADID: 0x03, MARS: 0x04 } as const;
const TERMINATOR = 0xff;
const OPTION_HEADER_LENGTH = 5;

export function preloginMessage(encrypt: boolean): Message {
  const options: [token: number, data: number[]][] = [
    [Option.VERSION, [1, 0, 0, 0, 0, 0]],
    [Option.ENCRYPTION, [encrypt ? Encryption.ON : Encryption.OFF]],
    [Option.INSTOPT, [0]],
    [Option.THREADID, [0, 0, 0, 0]],
    [Option.MARS, [0]],
  ];
  const out = new ByteWriter();
  let offset = options.length * OPTION_HEADER_LENGTH + 1;
  for (const [token, data] of options) {
    out.uint8(token).uint16BigEndian(offset).uint16BigEndian(data.length);
    offset += data.length;
  }
  out.uint8(TERMINATOR).bytes(Uint8Array.from(options.flatMap(([, data]) => data)));
  return { type: PacketType.PRELOGIN, payload: out.finish() };
}

/** The server's answer about encryption, which is all that the driver needs of its PRELOGIN. */
export function readPreloginEncryption(reply: Uint8Array): number {
  const input = new ByteReader(reply);
  for (let token = input.uint8(); token !== TERMINATOR; token = input.uint8()) {
    const offset = input.uint16BigEndian();
    const length = input.uint16BigEndian();
    if (token === Option.ENCRYPTION && length > 0 && reply[offset] <= Encryption.REQ) return reply[offset];
  }
  throw malformed('it does not say whether the server can encrypt');
}
